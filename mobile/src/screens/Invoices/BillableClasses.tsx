import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { formatClock, formatShortDay } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { SectionLabel } from '../../components/common/SectionLabel';
import { TickRow } from '../../components/form/TickRow';
import { AmountLine } from '../../components/invoices/AmountLine';
import { useAccount } from '../../data/account';
import { uses24Hours } from '../../device/locale';
import { chargeOf } from './payers';
import type { InvoiceDraft } from './useInvoiceDraft';

function detailOf(session: Session, zone: string): string {
  const { day, minutes } = wallClockOf(session.start, zone);
  return [
    formatShortDay(day),
    formatClock(minutes, uses24Hours),
    session.type === 'cover' && 'Cover',
    session.type === 'private' && 'Private',
    session.status === 'cancelled' && 'Cancellation fee',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function BillableClasses({ draft }: { draft: InvoiceDraft }): ReactElement {
  const { currency, timeZone } = useAccount();
  const { payer, payers, listed, ticked, setTicked } = draft;
  if (!payer && payers.length > 0) {
    return (
      <EmptyState
        icon="studio"
        title="Choose who to invoice"
        hint="Their taught classes will be listed here."
      />
    );
  }
  if (listed.length === 0) {
    return (
      <EmptyState
        icon="invoices"
        title="Nothing to invoice"
        hint="Only taught classes that are not already on an invoice are listed. Try other dates, or mark some classes taught."
      />
    );
  }
  const areAllTicked = ticked.length === listed.length;
  return (
    <>
      <SectionLabel title="Classes" detail={`${ticked.length} of ${listed.length} ticked`} />
      <Card>
        {listed.map((session) => {
          const detail = detailOf(session, timeZone);
          const amount = formatMoney(chargeOf(session), currency);
          const isTicked = ticked.includes(session);
          return (
            <TickRow
              key={session.id}
              label={`${session.title}, ${detail}, ${amount}`}
              checked={isTicked}
              onChange={() => setTicked([session], !isTicked)}
            >
              <AmountLine title={session.title} detail={detail} amount={amount} />
            </TickRow>
          );
        })}
      </Card>
      {listed.length > 1 && (
        <Button
          kind="text"
          label={areAllTicked ? 'Untick all' : 'Tick all'}
          onPress={() => setTicked(listed, !areAllTicked)}
        />
      )}
    </>
  );
}
