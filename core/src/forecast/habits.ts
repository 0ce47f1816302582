import { timeOffOn } from '../calendar/days';
import { groupBy, sumBy } from '../collections';
import { valueOf } from '../earnings/classValue';
import { KIND_OF, type Kind } from '../earnings/earnings';
import { startingIn } from '../earnings/trend';
import { toHundredths } from '../money/amount';
import type { Session } from '../sessions/session';
import type { TimeOff } from '../sessions/timeOff';
import { addDays, DAY_MS, daysBetween, type Day } from '../time/days';
import { daysIn, type DayRange } from '../time/periods';
import { dayOf } from '../time/zones';
import { isRegular, slotOf } from './regulars';

export const WEEKS_NEEDED = 8;
const WEEKS_LOOKED_AT = 26;
const DAYS_PER_YEAR = 365;
/** Stands in for her own turnover until she has shown one: three changes in 50 months of a class. */
const ASSUMED = { changes: 3, classMonths: 50 };

/** What one studio usually brings of one type of work, outside any regular class. */
export interface Occasional {
  kind: Kind;
  studioId: string | null;
  /** In hundredths, for each day that is not time off. */
  perDay: number;
}

/** What her recent weeks say about the weeks to come. */
export interface Habits {
  weeks: number;
  /** Of regular classes by value, from 0 to 1. Her own time off is not in it. */
  cancelledShare: number;
  occasional: Occasional[];
  /** Of a week's occasional work less its cancellations, in hundredths squared. */
  weeklyVariance: number;
  /** Regular classes lost or gained in a month, for each one that she has. */
  turnover: number;
  daysOffTaken: number;
  daysOffPlanned: number;
}

/** The days on which she is away from a studio. Null asks for those away from everywhere. */
function daysOff(range: DayRange, timeOff: readonly TimeOff[], studioId: string | null): number {
  const relevant = timeOff.filter(
    ({ from, to, studioIds }) =>
      from <= range.to && to >= range.from && (studioIds?.includes(studioId ?? '') ?? true),
  );
  if (relevant.length === 0) return 0;
  return daysIn(range).filter((day) => timeOffOn(day, relevant).length > 0).length;
}

export function daysWorking(
  range: DayRange,
  timeOff: readonly TimeOff[],
  studioId: string | null,
): number {
  return daysBetween(range.from, range.to) + 1 - daysOff(range, timeOff, studioId);
}

export const rateOf = ({ rate }: Session): number => toHundredths(rate);

/** Cancelled by the studio or at short notice, not by time off. */
export function wasDropped({ status, timeOffId }: Session): boolean {
  return status === 'cancelled' && timeOffId === null;
}

function weeklyVariance(sessions: readonly Session[], end: Day, weeks: number): number {
  const surprises = new Array<number>(weeks).fill(0);
  const endMs = Date.parse(end) + DAY_MS;
  for (const session of sessions) {
    const lost = wasDropped(session) ? -rateOf(session) : 0;
    const surprise = isRegular(session) ? lost : valueOf(session);
    if (surprise === 0) continue;
    const ago = Math.floor((endMs - Date.parse(session.start)) / (7 * DAY_MS));
    const week = Math.min(weeks - 1, Math.max(0, ago));
    surprises[week] = (surprises[week] ?? 0) + surprise;
  }
  const mean = sumBy(surprises, (surprise) => surprise) / weeks;
  return sumBy(surprises, (surprise) => (surprise - mean) ** 2) / (weeks - 1);
}

function turnover(sessions: readonly Session[], { from, to }: DayRange): number {
  const regular = sessions.filter((session) => isRegular(session) && !session.moved);
  const series = [...groupBy(regular, ({ seriesId }) => seriesId).values()];
  const slots = [...groupBy(series, ([first]) => first && slotOf(first)).values()];
  const [early, late] = [addDays(from, 14), addDays(to, -7)];
  const changes = sumBy(slots, (slot) => {
    const starts = slot.flat().map(({ start }) => start);
    const isGained = starts.every((start) => start > early);
    return Number(isGained) + Number(starts.every((start) => start < late));
  });
  return (changes + ASSUMED.changes) / ((regular.length * 12) / 52 + ASSUMED.classMonths);
}

/** Null with too little history: fewer than eight weeks, or fewer classes than that. */
export function habitsOf(
  sessions: readonly Session[],
  timeOff: readonly TimeOff[],
  { today, zone }: { today: Day; zone: string },
): Habits | null {
  const to = addDays(today, -1);
  const seen = startingIn(sessions, { from: addDays(today, -7 * WEEKS_LOOKED_AT), to }, zone);
  if (seen.length < WEEKS_NEEDED) return null;
  const first = seen.reduce((a, b) => (b.start < a.start ? b : a));
  // Rounded up: a first class on Friday still shows that the days before it were empty.
  const days = daysBetween(dayOf(first.start, zone), today);
  const weeks = Math.ceil(days / 7);
  if (weeks < WEEKS_NEEDED) return null;

  const range = { from: addDays(today, -7 * weeks), to };
  const due = seen.filter((session) => isRegular(session) && session.timeOffId === null);
  const oneOffs = groupBy(
    seen.filter((session) => !isRegular(session)),
    ({ type, studioId }) => `${type} ${studioId}`,
  );
  return {
    weeks,
    cancelledShare: sumBy(due.filter(wasDropped), rateOf) / Math.max(1, sumBy(due, rateOf)),
    occasional: [...oneOffs.values()].map((own) => {
      const { type, studioId } = own[0] ?? first;
      const perDay = sumBy(own, valueOf) / Math.max(1, daysWorking(range, timeOff, studioId));
      return { kind: KIND_OF[type], studioId, perDay };
    }),
    weeklyVariance: weeklyVariance(seen, to, weeks),
    turnover: turnover(seen, range),
    daysOffTaken: daysOff({ from: addDays(today, -DAYS_PER_YEAR), to }, timeOff, null),
    daysOffPlanned: daysOff({ from: today, to: addDays(to, DAYS_PER_YEAR) }, timeOff, null),
  };
}
