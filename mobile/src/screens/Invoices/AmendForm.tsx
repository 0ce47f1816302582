import type { Invoice } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Dialog } from '../../components/common/Dialog';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { DateField } from '../../components/form/DateField';
import { amendInvoice } from '../../data/invoices';
import { describeProblem } from '../../data/problems';
import { decimalMark } from '../../device/locale';
import { ActionFooter } from './ActionFooter';
import { AmendLine } from './AmendLine';
import { amendmentOf, amendmentSchema, EXTRA_LINE, typedTotal, type Amendment } from './amendment';
import { RunningTotal } from './RunningTotal';

interface Props {
  invoice: Invoice;
  onClose: () => void;
}

export function AmendForm({ invoice, onClose }: Props): ReactElement {
  const { currency } = invoice;
  const style = { currency, decimalMark };
  const { control, handleSubmit, setError, formState } = useForm<Amendment>({
    resolver: zodResolver(amendmentSchema(style)),
    defaultValues: amendmentOf(invoice),
  });
  const { isDirty, isSubmitting, errors } = formState;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const total = typedTotal(useWatch({ control, name: 'lines' }), style);
  const [isAsking, setAsking] = useState(false);

  const leave = (): void => (isDirty ? setAsking(true) : onClose());
  // The form stands in for the invoice on one route, so the system's Back returns to the invoice.
  usePreventRemove(true, leave);

  const save = handleSubmit(async ({ dueDate, lines }) => {
    try {
      await amendInvoice(invoice.id, {
        lines: lines.map(({ date, ...line }) => line),
        // An untouched due date on a draft has to go on following the day of sending.
        ...(dueDate !== invoice.dueDate && { dueDate }),
      });
      onClose();
    } catch (error) {
      const { message, field } = describeProblem(error);
      setError(field === 'dueDate' ? field : 'root', { message });
    }
  });
  const hasFieldErrors = Boolean(errors.lines ?? errors.dueDate);

  return (
    <Screen
      title={`Amend ${invoice.number}`}
      onBack={leave}
      footer={
        <ActionFooter
          problem={hasFieldErrors ? 'Check the fields marked in red.' : errors.root?.message}
        >
          <RunningTotal caption="Total" total={formatMoney(total, currency)} />
          <Button
            grow
            label="Save changes"
            disabled={!isDirty}
            busy={isSubmitting}
            onPress={() => void save()}
          />
        </ActionFooter>
      }
    >
      <Text variant="body" tone="secondary">
        {invoice.status !== 'draft' &&
          `Saving makes revision ${invoice.revision + 1}, under the same number. `}
        A class that you remove can be invoiced again.
      </Text>
      {fields.map(({ id, date }, index) => (
        <AmendLine
          key={id}
          control={control}
          index={index}
          date={date}
          currency={currency}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button kind="outlined" label="Add a line" onPress={() => append(EXTRA_LINE)} />
      <Card>
        <DateField control={control} name="dueDate" label="Due date" />
      </Card>
      <Dialog
        visible={isAsking}
        title="Discard your changes?"
        onClose={() => setAsking(false)}
        actions={
          <>
            <Button kind="text" label="Keep editing" onPress={() => setAsking(false)} />
            <Button kind="danger" label="Discard" onPress={onClose} />
          </>
        }
      >
        <Text variant="body" tone="secondary">
          The invoice will stay as it was.
        </Text>
      </Dialog>
    </Screen>
  );
}
