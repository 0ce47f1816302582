import { accountFieldsSchema } from '@classbook/core/account/account';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { updateAccount, useAccount } from '../../../data/account';
import { currencyChoices } from '../currencyChoices';
import { StepPage, type StepProps } from './StepPage';

const schema = accountFieldsSchema.pick({ currency: true });

export function CurrencyStep({ progress }: StepProps): ReactElement {
  const { currency } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currency },
  });
  const next = handleSubmit((patch) => progress.advance(() => updateAccount(patch)));
  return (
    <StepPage
      progress={progress}
      icon="money"
      title="What are you paid in?"
      text="You can change this until you make your first invoice."
      onNext={next}
    >
      <ChoiceField
        control={control}
        name="currency"
        label="Currency"
        options={currencyChoices(currency)}
      />
    </StepPage>
  );
}
