import type { Invoice } from '@classbook/core/invoices/invoice';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Text } from '../../components/common/Text';
import { voidInvoice } from '../../data/invoices';
import { useAction } from '../../hooks/useAction';
import { ProblemText } from './ProblemText';

interface Props {
  invoice: Invoice;
  onClose: () => void;
}

export function VoidDialog({ invoice, onClose }: Props): ReactElement {
  const { run, busy, problem } = useAction();

  async function confirm(): Promise<void> {
    await voidInvoice(invoice.id);
    onClose();
  }

  return (
    <Dialog
      visible
      title={`Void ${invoice.number}?`}
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label="Keep it" onPress={onClose} />
          <Button kind="danger" label="Void it" busy={busy} onPress={() => void run(confirm)} />
        </>
      }
    >
      <Text variant="body" tone="secondary">
        Its classes can then be invoiced again, under a new number. This cannot be undone.
        {toHundredths(invoice.amountPaid) > 0 &&
          ` The ${formatMoney(invoice.amountPaid, invoice.currency)} already paid stays on record.`}
      </Text>
      <ProblemText problem={problem} />
    </Dialog>
  );
}
