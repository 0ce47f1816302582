import { compareText, sumBy } from '../collections';
import { toHundredths, type Hundredths } from '../money/amount';
import type { Session } from '../sessions/session';
import { formatClock } from '../time/format';
import { wallClockOf } from '../time/zones';
import type { InvoiceLine } from './invoice';

export function totalOf(lines: readonly Pick<InvoiceLine, 'amount'>[]): Hundredths {
  return sumBy(lines, ({ amount }) => toHundredths(amount));
}

function remarkOn({ status, type, coveredFor, clientName, studioId }: Session): string | null {
  if (status === 'cancelled') return 'cancellation fee';
  if (type === 'cover') return coveredFor ? `cover for ${coveredFor}` : 'cover';
  if (type !== 'private' || studioId === null) return null;
  return clientName ? `private session with ${clientName}` : 'private session';
}

/** A copy of what a class is owed, which later edits to the class leave alone. */
export function lineFor(session: Session, homeZone: string): Omit<InvoiceLine, 'id'> {
  const { day, minutes } = wallClockOf(session.start, homeZone);
  const remark = remarkOn(session);
  return {
    sessionId: session.id,
    date: day,
    description: `${session.title}, ${formatClock(minutes)}${remark ? ` (${remark})` : ''}`,
    amount: session.status === 'cancelled' ? (session.cancellationFee ?? '0.00') : session.rate,
  };
}

function oldestFirst(a: InvoiceLine, b: InvoiceLine): number {
  if (a.date === null || b.date === null) return Number(a.date === null) - Number(b.date === null);
  return compareText(a.date, b.date);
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
  for (const line of [...lines].sort(oldestFirst)) {
    const share = Math.min(left, toHundredths(line.amount));
    covered.set(line.id, share);
    left -= Math.max(0, share);
  }
  return covered;
}
