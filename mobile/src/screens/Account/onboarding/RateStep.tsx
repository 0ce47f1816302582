import { optionalTypedAmount } from '@classbook/core/money/typedAmount';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AmountField } from '../../../components/form/AmountField';
import { updateAccount, useAccount } from '../../../data/account';
import { decimalMark } from '../../../device/locale';
import { StepPage, type StepProps } from './StepPage';

export function RateStep({ progress }: StepProps): ReactElement {
  const { currency, defaultRate } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ defaultRate: optionalTypedAmount({ currency, decimalMark }) }),
    ),
    defaultValues: { defaultRate: defaultRate ?? '' },
  });
  const next = handleSubmit((patch) => progress.advance(() => updateAccount(patch)));
  return (
    <StepPage
      progress={progress}
      icon="earnings"
      title="Your usual rate"
      text="What you earn for one class. Each studio and each class can have its own instead."
      onNext={next}
    >
      <AmountField
        control={control}
        name="defaultRate"
        label="Default rate"
        currency={currency}
        onSubmitEditing={() => void next()}
      />
    </StepPage>
  );
}
