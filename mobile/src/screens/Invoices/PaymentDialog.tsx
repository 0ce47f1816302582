import { paymentInputSchema, type Invoice } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { typedAmount } from '@classbook/core/money/typedAmount';
import { daySchema } from '@classbook/core/time/days';
import { dayOf } from '@classbook/core/time/zones';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Text } from '../../components/common/Text';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../data/account';
import { recordPayment } from '../../data/invoices';
import { describeProblem } from '../../data/problems';
import { useNow } from '../../device/clock';
import { decimalMark } from '../../device/locale';
import { newId } from '../../device/newId';
import { ProblemText } from '../../components/common/ProblemText';

interface Props {
  invoice: Invoice;
  onClose: () => void;
}

export function PaymentDialog({ invoice, onClose }: Props): ReactElement {
  const { currency } = invoice;
  const today = dayOf(useNow(), useAccount().timeZone);
  const [id] = useState(newId);
  const schema = paymentInputSchema.pick({ note: true }).extend({
    amount: typedAmount({ currency, decimalMark }, paymentInputSchema.shape.amount),
    paidOn: daySchema,
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: invoice.balance, paidOn: today, note: '' },
  });

  const save = handleSubmit(async ({ amount, paidOn, note }) => {
    try {
      await recordPayment({ id, invoiceId: invoice.id, amount, paidOn, note: note || null });
      onClose();
    } catch (error) {
      const { message, field } = describeProblem(error);
      setError(field === 'amount' || field === 'paidOn' ? field : 'root', { message });
    }
  });

  return (
    <Dialog
      visible
      title="Record a payment"
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label="Cancel" onPress={onClose} />
          <Button
            kind="solid"
            label="Save payment"
            busy={formState.isSubmitting}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Text variant="body" tone="secondary">
        {formatMoney(invoice.balance, currency)} is left to pay on {invoice.number}.
      </Text>
      <AmountField control={control} name="amount" label="Amount" currency={currency} />
      <DateField control={control} name="paidOn" label="Paid on" />
      <TextField control={control} name="note" label="Note (optional)" />
      <ProblemText problem={formState.errors.root?.message} />
    </Dialog>
  );
}
