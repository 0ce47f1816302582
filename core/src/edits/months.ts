import type { Session } from '../sessions/session';
import { isBillable } from '../sessions/standing';
import { addMinutes, addMonths, type Instant } from '../time/days';
import type { Span } from '../time/periods';
import { changedFields } from './change';

/** "2027-03". Classes are synced by the UTC month of their start, so a change of zone moves none. */
export type Month = string;

export const monthOf = (instant: Instant): Month => instant.slice(0, 7);

export function spanOfMonth(month: Month): Span {
  const midnight = 'T00:00:00.000Z';
  return { start: `${month}-01${midnight}`, end: addMonths(`${month}-01`, 1) + midnight };
}

export function monthsIn({ start, end }: Span): Month[] {
  const last = monthOf(addMinutes(end, -1));
  const months = [];
  for (let day = `${monthOf(start)}-01`; monthOf(day) <= last; day = addMonths(day, 1)) {
    months.push(monthOf(day));
  }
  return months;
}

/** Devices keep every month from this one on, which takes in the whole of any running series. */
export function firstKeptMonth(now: Instant): Month {
  return monthOf(addMonths(now.slice(0, 10), -25));
}

/** From when some of these classes need confirming or invoicing: '' for already, null for never. */
export function outstandingFrom(inOrder: readonly Session[]): Instant | null {
  if (inOrder.some(isBillable)) return '';
  return inOrder.find(({ status }) => status === 'scheduled')?.start ?? null;
}

/**
 * A digest of the fields of a class and a studio, which a test keeps true. A device whose copy was
 * stored under another fetches it afresh.
 */
export const RECORDS_FORMAT = 'e2b5c308';

type Packed = [like: number, differences: Partial<Session>][];

/** Writes each class as its differences from the last of its series, or else from the one before. */
export function packSessions(sessions: readonly Session[]): string {
  const lastOfSeries = new Map<string | null, number>();
  const packed: Packed = sessions.map((session, index) => {
    const like = lastOfSeries.get(session.seriesId) ?? index - 1;
    lastOfSeries.set(session.seriesId, index);
    const model = sessions[like];
    return [like, model ? changedFields(model, session) : session];
  });
  return JSON.stringify(packed);
}

export function unpackSessions(text: string): Session[] {
  const sessions: Session[] = [];
  for (const [like, differences] of JSON.parse(text) as Packed) {
    sessions.push({ ...sessions[like], ...differences } as Session);
  }
  return sessions;
}
