import { prorate, toAmount, toHundredths } from '@classbook/core/money/amount';
import { optionalTypedAmount } from '@classbook/core/money/typedAmount';
import type { Session } from '@classbook/core/sessions/session';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { AmountField } from '../../../components/form/AmountField';
import { useAccount } from '../../../data/account';
import { decimalMark } from '../../../device/locale';
import { subjectOf } from '../classWords';
import { ChangeDialog } from './ChangeDialog';
import { savePatch } from './savePatch';
import { submitted } from './submitted';

interface Props {
  sessions: readonly Session[];
  onClose: () => void;
  onDone?: () => void;
}

function usualFees({ rate }: Session): { label: string; fee: string }[] {
  return [
    { label: 'No fee', fee: '' },
    { label: 'Half', fee: toAmount(prorate(toHundredths(rate), 1, 2)) },
    { label: 'Full', fee: rate },
  ];
}

/** Cancels classes. One alone can be given a late-cancellation fee, now or afterwards. */
export function CancelDialog({ sessions, ...closing }: Props): ReactElement {
  const { currency } = useAccount();
  const only = sessions.length === 1 ? sessions[0] : undefined;
  const isFeeOnly = only?.status === 'cancelled';
  const form = useForm({
    resolver: zodResolver(z.object({ fee: optionalTypedAmount({ currency, decimalMark }) })),
    defaultValues: { fee: only?.cancellationFee ?? '' },
  });
  const typed = useWatch({ control: form.control, name: 'fee' });

  const save = (): Promise<boolean> =>
    submitted(form, ({ fee }) =>
      savePatch(isFeeOnly ? 'has its fee changed' : 'cancelled', sessions, {
        status: 'cancelled',
        cancellationFee: fee === '0.00' ? null : fee,
      }),
    );

  return (
    <ChangeDialog
      title={isFeeOnly ? `Fee for ${only.title}` : `Cancel ${subjectOf(sessions)}?`}
      sessions={sessions}
      confirmLabel={isFeeOnly ? 'Save fee' : 'Mark cancelled'}
      closeLabel={isFeeOnly ? 'Close' : 'Keep'}
      isDestructive={!isFeeOnly}
      isDirty={form.formState.isDirty}
      onConfirm={save}
      {...closing}
    >
      {!isFeeOnly && (
        <Text tone="secondary">A cancelled class stays in your schedule and can be restored.</Text>
      )}
      {only && (
        <AmountField
          control={form.control}
          name="fee"
          label="Late-cancellation fee"
          hint="A fee counts as other income and can be invoiced."
          placeholder="None"
          currency={currency}
        />
      )}
      {only && only.rate !== '0.00' && (
        <ChipRow label="Usual fees" role="radiogroup">
          {usualFees(only).map(({ label, fee }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              chosen={typed === fee}
              onPress={() => form.setValue('fee', fee, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </ChangeDialog>
  );
}
