import type { Booking } from '@classbook/core/bookings/booking';
import { compareText, sumBy } from '@classbook/core/collections';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import type { Instant } from '@classbook/core/time/days';
import { isWithin, type Span } from '@classbook/core/time/periods';
import type { Scope } from '../../database/scope';
import { findEvents } from '../events/store';

/** Ticket income by the event's date, less refunds. */
export async function ticketIncomeBetween(scope: Scope, span: Span): Promise<Hundredths> {
  const events = await findEvents(scope, { startsWithin: span });
  return sumBy(events, ({ income }) => toHundredths(income));
}

export interface BookingReceipt extends Pick<Booking, 'kind' | 'clientName'> {
  at: Instant;
  /** Negative for a refund. */
  amount: Hundredths;
}

/** Money by the moment it moved: card payments, tickets paid at check-in, and their refunds. */
export async function bookingReceiptsBetween(scope: Scope, span: Span): Promise<BookingReceipt[]> {
  const rows = await scope.db
    .selectFrom('bookings')
    .select(['kind', 'clientName', 'amount', 'payable', 'paidAt', 'refundedAt'])
    .where('instructorId', '=', scope.instructorId)
    .where('paidAt', '<', span.end)
    .where((row) => row('paidAt', '>=', span.start).or('refundedAt', '>=', span.start))
    .execute();
  return rows
    .flatMap(({ amount, payable, paidAt, refundedAt, ...row }) => [
      ...(paidAt ? [{ ...row, at: paidAt, amount: amount + payable }] : []),
      ...(refundedAt ? [{ ...row, at: refundedAt, amount: -(amount + payable) }] : []),
    ])
    .filter(({ at }) => isWithin(at, span))
    .sort((a, b) => compareText(a.at, b.at));
}
