import { compareText } from '../collections';
import type { Instant } from '../time/days';
import type { Session } from './session';

export function byStart(a: Session, b: Session): number {
  return compareText(a.start, b.start) || compareText(a.id, b.id);
}

export function needsConfirming(session: Session, now: Instant): boolean {
  return session.status === 'scheduled' && session.start <= now;
}

/** Taught, or cancelled for a fee, and not yet invoiced or paid any other way. */
export function isBillable(session: Session): boolean {
  const isOwed =
    session.status === 'taught' ||
    (session.status === 'cancelled' && session.cancellationFee !== null);
  const isAccountedFor =
    session.invoiceId !== null || session.paidDirectlyOn !== null || session.bookedAmount !== null;
  return isOwed && !isAccountedFor;
}

/** Taught, invoiced or booked: a change to its series leaves it alone unless asked. */
export function isSettled(session: Session): boolean {
  return session.status === 'taught' || session.invoiceId !== null || session.bookingId !== null;
}
