import type { ReactElement } from 'react';
import { AmountField } from '../../../components/form/AmountField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { useAccount } from '../../../data/account';
import type { RemittanceForm } from './useRemittance';

interface Props {
  form: RemittanceForm['form'];
  dateLabel: string;
}

export function RemittanceFields({ form: { control }, dateLabel }: Props): ReactElement {
  const { currency } = useAccount();
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        currency={currency}
        selectTextOnFocus
      />
      <DateField control={control} name="paidOn" label={dateLabel} />
      <TextField control={control} name="note" label="Note (optional)" />
    </>
  );
}
