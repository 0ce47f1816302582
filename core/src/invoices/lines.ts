import { compareText, sumBy } from '../collections';
import { toHundredths, type Amount, type Hundredths } from '../money/amount';
import type { Session } from '../sessions/session';
import { formatClock, formatDate } from '../time/format';
import type { DayRange } from '../time/periods';
import { wallClockOf } from '../time/zones';
import type { InvoiceLine } from './invoice';

export function totalOf(lines: readonly Pick<InvoiceLine, 'amount'>[]): Hundredths {
  return sumBy(lines, ({ amount }) => toHundredths(amount));
}

/** All that an invoice takes from a class. */
export type BilledFacts = Pick<
  Session,
  | 'id'
  | 'start'
  | 'title'
  | 'type'
  | 'status'
  | 'studioId'
  | 'coveredFor'
  | 'clientName'
  | 'headcount'
  | 'rate'
  | 'cancellationFee'
>;

export type NewLine = Omit<InvoiceLine, 'id'>;

function remarksOn(session: BilledFacts): string[] {
  const { status, type, coveredFor, clientName, studioId, headcount } = session;
  if (status === 'cancelled') return ['cancellation fee'];
  const remarks = [];
  if (type === 'cover') remarks.push(coveredFor ? `cover for ${coveredFor}` : 'cover');
  if (type === 'private' && studioId !== null) {
    remarks.push(clientName ? `private session with ${clientName}` : 'private session');
  }
  if (headcount !== null) remarks.push(`${headcount} attended`);
  return remarks;
}

/** Its rate, or its fee if it was cancelled. */
export function chargeOf({ status, cancellationFee, rate }: BilledFacts): Amount {
  return status === 'cancelled' ? (cancellationFee ?? '0.00') : rate;
}

/** A copy of what a class is owed, which later edits to the class leave alone. */
export function lineFor(session: BilledFacts, homeZone: string): NewLine {
  const { day, minutes } = wallClockOf(session.start, homeZone);
  const remarks = remarksOn(session).join(', ');
  return {
    sessionId: session.id,
    correctsSessionId: null,
    date: day,
    time: formatClock(minutes),
    description: remarks ? `${session.title} (${remarks})` : session.title,
    amount: chargeOf(session),
  };
}

/** "Flow on 14 Dec 2026", or for a line with no class, its description. */
export function nameOfLine({ description, date }: NewLine): string {
  return date ? `${description} on ${formatDate(date)}` : description;
}

/** Classes by start, then the other lines as they were typed. */
export function inDateOrder<Line extends NewLine>(lines: readonly Line[]): Line[] {
  const keyOf = ({ date, time }: Line): string => (date ? date + time : '~');
  return [...lines].sort((a, b) => compareText(keyOf(a), keyOf(b)));
}

/** The days of the first and last class. */
export function periodOfLines(lines: readonly NewLine[]): DayRange | null {
  const days = lines.flatMap(({ date }) => date ?? []).sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : null;
}

/**
 * How much of each line is covered, by line id. Discounts count as paid from the start, and money
 * fills the oldest lines first and undated ones last.
 */
export function coverLines(
  lines: readonly InvoiceLine[],
  amountPaid: Hundredths,
): Map<string, Hundredths> {
  let left = amountPaid - sumBy(lines, ({ amount }) => Math.min(0, toHundredths(amount)));
  const covered = new Map<string, Hundredths>();
  for (const line of inDateOrder(lines)) {
    const share = Math.min(left, toHundredths(line.amount));
    covered.set(line.id, share);
    left -= Math.max(0, share);
  }
  return covered;
}
