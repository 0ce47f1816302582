import { lineInputSchema } from '@classbook/core/invoices/inputs';
import type { InvoiceLine } from '@classbook/core/invoices/invoice';
import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { amountSchema } from '@classbook/core/money/schemas';
import { typedAmount } from '@classbook/core/money/typedAmount';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { AmountField } from '../../../components/form/AmountField';
import { TextField } from '../../../components/form/TextField';
import { FormDialog } from '../../../components/invoices/FormDialog';
import { decimalMark } from '../../../device/locale';
import { wordsFor } from '../lineWords';

export interface LineTask {
  line: InvoiceLine;
  /** Its amount is typed without a sign, since the decimal keypad has none on iOS. */
  isDiscount: boolean;
}

interface Props extends LineTask {
  currency: string;
  onDone: (line: InvoiceLine) => void;
  /** Left out for a line that is not on the invoice yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function LineDialog(props: Props): ReactElement {
  const { line, isDiscount, currency, onDone, onRemove, onClose } = props;
  const rules = line.sessionId ? amountSchema : lineInputSchema.shape.amount;
  const schema = lineInputSchema
    .pick({ description: true })
    .extend({ amount: typedAmount({ currency, decimalMark }, rules) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { description: line.description, amount: line.amount.replace('-', '') },
  });

  const done = handleSubmit(({ description, amount: typed }) => {
    const amount = isDiscount ? toAmount(-Math.abs(toHundredths(typed))) : typed;
    if (description !== line.description || amount !== line.amount) {
      onDone({ ...line, description, amount });
    }
    onClose();
  });

  function remove(): void {
    onRemove?.();
    onClose();
  }

  const noun = isDiscount ? 'discount' : 'line';
  return (
    <FormDialog
      title={onRemove ? `Change this ${noun}` : `Add a ${noun}`}
      form={formState}
      submitLabel="Done"
      onSubmit={done}

      onClose={onClose}
    >
      {line.date && (
        <Text tone="secondary">
          {wordsFor(line, currency).detail}. If you remove it, this class can be invoiced again.
        </Text>
      )}
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder={isDiscount ? undefined : 'Travel, parking, equipment'}
      />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint={isDiscount ? 'Comes off the total.' : undefined}
        currency={currency}
        selectTextOnFocus
      />
      {onRemove && <Button kind="danger" label={`Remove ${noun}`} onPress={remove} />}
    </FormDialog>
  );
}
