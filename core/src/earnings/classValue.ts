import { toHundredths, type Hundredths } from '../money/amount';
import type { Session } from '../sessions/session';
import type { Instant } from '../time/days';

/** Each class that is not cancelled is in exactly one of these. */
export type Stage = 'actual' | 'toConfirm' | 'forecast';

/** All that earnings need to know of a class. */
export type Earner = Pick<
  Session,
  | 'type'
  | 'studioId'
  | 'start'
  | 'status'
  | 'rate'
  | 'rateSource'
  | 'cancellationFee'
  | 'paidDirectlyOn'
  | 'invoicedAmount'
  | 'invoicedPaid'
  | 'bookedAmount'
>;

export function stageOf(session: Earner, now: Instant): Stage | null {
  if (session.status === 'cancelled') return null;
  if (session.status === 'taught') return 'actual';
  return session.start <= now ? 'toConfirm' : 'forecast';
}

/** What a class adds to earnings: its rate and any online booking, or nothing once cancelled. */
export function valueOf(session: Earner): Hundredths {
  if (session.status === 'cancelled') return 0;
  const { rate, bookedAmount } = session;
  return toHundredths(rate) + (bookedAmount ? toHundredths(bookedAmount) : 0);
}

/** How much of a class's value is paid. A covered line pays the class in full, at its own value. */
export function paidOf(session: Earner): Hundredths {
  // A guess at a class's pay is never money in hand.
  if (session.rateSource === 'estimate' && session.bookedAmount === null) return 0;
  const value = valueOf(session);
  if (session.paidDirectlyOn !== null) return value;
  const { invoicedAmount, invoicedPaid, bookedAmount } = session;
  if (invoicedPaid !== null && invoicedPaid === invoicedAmount) return value;
  return Math.min(value, toHundredths(invoicedPaid ?? bookedAmount ?? '0'));
}
