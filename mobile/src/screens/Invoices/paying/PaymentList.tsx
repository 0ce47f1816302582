import type { Invoice, Payment } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDate } from '@classbook/core/time/format';
import { useState, type ReactElement } from 'react';
import { ConsequenceDialog } from '../../../components/common/ConsequenceDialog';
import { IconButton } from '../../../components/common/IconButton';
import { AmountLine } from '../../../components/invoices/AmountLine';
import { Ledger } from '../../../components/invoices/Ledger';
import { reversePayment } from '../../../data/payments';
import { announce } from '../../../hooks/announcements';

const TITLES = { payment: 'Payment', credit: 'Credit applied', refund: 'Refund' };

function effectOfReversing({ kind }: Payment, { status }: Invoice): string {
  if (status === 'void') {
    return kind === 'refund' ? 'will be their credit again' : 'will come off this invoice’s credit';
  }
  return kind === 'credit'
    ? 'will be owed again, and go back to their credit'
    : 'will be owed again';
}

export function PaymentList({ invoice }: { invoice: Invoice }): ReactElement {
  const [mistake, setMistake] = useState<Payment | null>(null);
  const amountOf = ({ amount }: Payment): string => formatMoney(amount, invoice.currency);
  return (
    <>
      <Ledger title="Payments" items={invoice.payments}>
        {(payment) => (
          <AmountLine
            key={payment.id}
            title={TITLES[payment.kind] + (payment.reversedAt ? ', reversed' : '')}
            detail={[formatDate(payment.paidOn), payment.note].filter(Boolean).join(' · ')}
            amount={amountOf(payment)}
            isStruck={payment.reversedAt !== null}
            action={
              payment.reversedAt === null && (
                <IconButton
                  icon="undo"
                  label={`Reverse the ${payment.kind} of ${amountOf(payment)}`}
                  onPress={() => setMistake(payment)}
                />
              )
            }
          />
        )}
      </Ledger>
      {mistake && (
        <ConsequenceDialog
          title={`Reverse this ${mistake.kind}?`}
          consequence={`${amountOf(mistake)} ${effectOfReversing(mistake, invoice)}. It stays in the history, marked as reversed.`}
          confirmLabel="Reverse it"
          onConfirm={async () => {
            await reversePayment(mistake.id);
            announce({ message: `${amountOf(mistake)} reversed` });
          }}
          onClose={() => setMistake(null)}
        />
      )}
    </>
  );
}
