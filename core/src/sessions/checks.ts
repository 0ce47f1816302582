import { conflict, invalid } from '../refusal';
import { DAY_MS, type Instant } from '../time/days';
import type { Session } from './session';

type Shape = Pick<Session, 'type' | 'studioId' | 'start' | 'end'>;

export function checkShape({ type, studioId, start, end }: Shape): void {
  if (type !== 'private' && studioId === null) {
    throw invalid('studioId', `A ${type === 'cover' ? 'cover' : 'studio class'} needs a studio.`);
  }
  if (end <= start) throw invalid('end', 'The end must be after the start.');
  if (Date.parse(end) - Date.parse(start) > DAY_MS) {
    throw invalid('end', 'A class can last at most 24 hours.');
  }
}

function checkTaught(before: Session | null, after: Session, now: Instant): void {
  const isNewClaim = before?.status !== 'taught' || before.start !== after.start;
  if (isNewClaim && after.start > now) {
    throw conflict('not_started', 'A class cannot be marked taught before it starts.', 'start');
  }
  if (after.rateSource === 'estimate') {
    throw conflict(
      'needs_headcount',
      'This class is paid per head. Give its headcount, or type its rate.',
      'headcount',
    );
  }
}

/** Throws a Refusal unless a class may go from `before` to `after`. Null stands for no class. */
export function checkSessionChange(
  before: Session | null,
  after: Session | null,
  now: Instant,
): void {
  const isCalledOff = !after || (after.status === 'cancelled' && before?.status !== 'cancelled');
  if (before?.bookingId && isCalledOff) {
    throw conflict(
      'booked',
      'A client booked this session. Cancel the booking, so that they are told and refunded.',
    );
  }
  if (!after) return;
  checkShape(after);
  if (after.status === 'taught') checkTaught(before, after, now);
  if (before?.invoiceId && before.status === 'taught' && after.status === 'scheduled') {
    throw conflict('invoiced', 'This class is on an invoice, so it cannot go back to scheduled.');
  }
  if (after.paidDirectlyOn === null || before?.paidDirectlyOn) return;
  if (after.invoiceId !== null) {
    throw conflict('invoiced', 'This class is on an invoice. Record the payment there.');
  }
  if (after.status !== 'taught' && after.cancellationFee === null) {
    throw conflict('not_taught', 'Mark the class taught before marking it paid.');
  }
}
