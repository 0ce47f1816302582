import { PRIVATE_SESSION } from '@classbook/core/bookings/wording';
import { compareText } from '@classbook/core/collections';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import type { Instant } from '@classbook/core/time/days';
import { isWithin, type Span } from '@classbook/core/time/periods';
import type { Scope } from '../../database/scope';
import { findEvents } from '../events/store';

interface Takings {
  at: Instant;
  title: string;
  /** Negative for a refund. */
  amount: Hundredths;
}

/** Each event's ticket income at its start, less refunds. */
export async function ticketIncomeBetween(scope: Scope, span: Span): Promise<Takings[]> {
  const events = await findEvents(scope, { startsWithin: span });
  return events
    .map(({ start, title, income }) => ({ at: start, title, amount: toHundredths(income) }))
    .filter(({ amount }) => amount !== 0);
}

/** Money by the moment it moved: card payments, tickets paid at check-in, and their refunds. */
export async function bookingReceiptsBetween(
  scope: Scope,
  span: Span,
): Promise<(Takings & { clientName: string })[]> {
  const rows = await scope.db
    .selectFrom('bookings as b')
    .leftJoin('events as e', (join) =>
      join.onRef('e.instructorId', '=', 'b.instructorId').onRef('e.id', '=', 'b.eventId'),
    )
    .select(['title', 'clientName', 'amount', 'payable', 'paidAt', 'refundedAt'])
    .where('b.instructorId', '=', scope.instructorId)
    .where('paidAt', '<', span.end)
    .where((row) => row('paidAt', '>=', span.start).or('refundedAt', '>=', span.start))
    .execute();
  return rows
    .flatMap(({ title, clientName, amount, payable, paidAt, refundedAt }) => {
      const item = { title: title ?? PRIVATE_SESSION, clientName };
      return [
        ...(paidAt ? [{ ...item, at: paidAt, amount: amount + payable }] : []),
        ...(refundedAt ? [{ ...item, at: refundedAt, amount: -(amount + payable) }] : []),
      ];
    })
    .filter(({ at }) => isWithin(at, span))
    .sort((a, b) => compareText(a.at, b.at));
}
