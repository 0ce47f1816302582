import type { Invoice, InvoiceEvent } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { formatClock, formatDate } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { AmountLine } from '../../../components/invoices/AmountLine';
import { Ledger } from '../../../components/invoices/Ledger';
import { useAccount } from '../../../data/account';
import { uses24Hours } from '../../../device/locale';

function titleOf({ kind, revision, status, amount, to, otherNumber }: InvoiceEvent): string {
  const way = to ? `to ${to}` : 'by share sheet';
  const titles: Record<InvoiceEvent['kind'], string> = {
    drafted: 'Drafted',
    sent: `Sent ${way}`,
    resent: revision > 1 ? `Revision ${revision} sent ${way}` : `Resent ${way}`,
    reminded: `Reminder sent ${way}`,
    amended: revision > 1 ? `Amended to revision ${revision}` : 'Draft changed',
    payment: status === 'paid' ? 'Paid in full' : 'Part payment',
    credit: `Credit applied from ${otherNumber}`,
    creditMoved: `Credit moved to ${otherNumber}`,
    refund: 'Credit refunded',
    reversal: 'Reversed',
    voided: amount ? 'Voided, leaving credit' : 'Voided',
  };
  return titles[kind];
}

export function History({ invoice }: { invoice: Invoice }): ReactElement {
  const { timeZone } = useAccount();
  return (
    <Ledger title="History" items={[...invoice.history].reverse()}>
      {(event, index) => {
        const { day, minutes } = wallClockOf(event.at, timeZone);
        return (
          <AmountLine
            key={index}
            title={titleOf(event)}
            detail={`${formatDate(day)} · ${formatClock(minutes, uses24Hours)}`}
            amount={event.amount ? formatMoney(event.amount, invoice.currency) : undefined}
          />
        );
      }}
    </Ledger>
  );
}
