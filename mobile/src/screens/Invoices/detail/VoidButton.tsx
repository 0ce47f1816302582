import type { Invoice } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { ConsequenceDialog } from '../../../components/common/ConsequenceDialog';
import { voidInvoice } from '../../../data/invoiceWrites';

export function VoidButton({ invoice }: { invoice: Invoice }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const { id, number, status, amountPaid, currency } = invoice;
  const credit =
    status === 'partPaid'
      ? ` The ${formatMoney(amountPaid, currency)} already paid becomes their credit, to apply or refund.`
      : '';
  return (
    <>
      <Button
        kind="danger"
        label={status === 'draft' ? 'Void draft' : 'Void invoice'}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConsequenceDialog
          title={`Void ${number}?`}
          consequence={`Its classes can then be invoiced again, under a new number.${credit} This cannot be undone.`}
          confirmLabel="Void it"
          onConfirm={() => voidInvoice(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
