import type { Invoice, Payment } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDate } from '@classbook/core/time/format';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { Ledger } from '../../components/invoices/Ledger';
import { reversePayment } from '../../data/invoices';
import { ConsequenceDialog } from '../../components/common/ConsequenceDialog';

export function PaymentList({
  invoice: { payments, currency },
}: {
  invoice: Invoice;
}): ReactElement {
  const [mistake, setMistake] = useState<Payment | null>(null);
  const entries = payments.map((payment) => {
    const amount = formatMoney(payment.amount, currency);
    return {
      title: formatDate(payment.paidOn),
      detail: [payment.reversedAt && 'Reversed', payment.note].filter(Boolean).join(' · '),
      amount,
      action: payment.reversedAt ? null : (
        <IconButton
          icon="delete"
          label={`Reverse the payment of ${amount}`}
          onPress={() => setMistake(payment)}
        />
      ),
    };
  });
  return (
    <>
      <Ledger title="Payments" entries={entries} />
      {mistake && (
        <ConsequenceDialog
          title="Reverse this payment?"
          consequence={`${formatMoney(mistake.amount, currency)} will be owed again. The payment stays in the history, marked as reversed.`}
          confirmLabel="Reverse it"
          onConfirm={() => reversePayment(mistake.id)}
          onClose={() => setMistake(null)}
        />
      )}
    </>
  );
}
