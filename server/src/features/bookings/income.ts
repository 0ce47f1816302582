import { PRIVATE_SESSION } from '@classbook/core/bookings/wording';
import { compareText } from '@classbook/core/collections';
import type { Hundredths } from '@classbook/core/money/amount';
import type { Instant } from '@classbook/core/time/days';
import { isWithin, type Span } from '@classbook/core/time/periods';
import type { Scope } from '../../database/scope';

export interface BookingReceipt {
  at: Instant;
  title: string;
  clientName: string;
  /** Negative for a refund. */
  amount: Hundredths;
}

/** Money by the moment it moved: card payments, tickets paid at check-in, and their refunds. */
export async function bookingReceiptsBetween(scope: Scope, span: Span): Promise<BookingReceipt[]> {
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
