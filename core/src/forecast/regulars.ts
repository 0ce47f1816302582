import { groupBy } from '../collections';
import { prorate, toHundredths, type Hundredths } from '../money/amount';
import { repeatOf } from '../sessions/create';
import { lastOf } from '../sessions/extend';
import type { PriceList } from '../sessions/pricing';
import type { Session } from '../sessions/session';
import { byStart } from '../sessions/standing';
import { ruleOn } from '../studios/payRule';
import {
  addMinutes,
  DAY_MS,
  MINUTES_PER_DAY,
  utcDayAt,
  weekdayOf,
  type Instant,
} from '../time/days';
import { wallClockOf } from '../time/zones';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** A weekly class that is still running. */
export interface Regular {
  last: Session;
  /** Its latest class at the usual time. */
  usual: Session;
}

/** Covers stop when the other instructor is back, even weekly ones. */
export function isRegular({ seriesId, type }: Session): boolean {
  return seriesId !== null && type !== 'cover';
}

export function worthAMonth({ rate }: Session): Hundredths {
  return prorate(toHundredths(rate), 52, 12);
}

/** The same for series that follow one another at one time and place. */
export function slotOf({ start, timeZone, studioId, clientName }: Session): string {
  const { day, minutes } = wallClockOf(start, timeZone);
  return [weekdayOf(day), minutes, studioId, clientName].join();
}

/** Series that have not yet missed a week. Of several in one slot, the latest has taken over. */
export function regularsOf(sessions: readonly Session[], now: Instant): Regular[] {
  const since = addMinutes(now, -MINUTES_PER_WEEK);
  const running = sessions.filter((session) => session.start > since && isRegular(session));
  const regulars = [...groupBy(running, ({ seriesId }) => seriesId).values()]
    .flatMap((series) => {
      const last = lastOf(series);
      return last ? [{ last, usual: lastOf(series.filter(({ moved }) => !moved)) ?? last }] : [];
    })
    .sort((a, b) => byStart(a.last, b.last));
  return [...new Map(regulars.map((regular) => [slotOf(regular.usual), regular])).values()];
}

/** Moves an instant on by whole weeks. It is read once, since it is moved many times. */
function weeklyFrom(instant: Instant): (weeks: number) => Instant {
  const [epochMs, time] = [Date.parse(instant), instant.slice(10)];
  return (weeks) => utcDayAt(epochMs + 7 * weeks * DAY_MS) + time;
}

/**
 * The classes that would follow a series' last, never to be saved. They are priced only when the
 * pay rule changes and keep their UTC time, which is close enough and many times faster.
 */
export function carryOn({ last, usual }: Regular, until: Instant, prices: PriceList): Session[] {
  const rules = prices.studios.find(({ id }) => id === usual.studioId)?.payRules ?? [];
  const [startAfter, endAfter] = [weeklyFrom(usual.start), weeklyFrom(usual.end)];
  const classes: Session[] = [];
  let priced: Omit<Session, 'id'> | undefined;
  let pricedBy: unknown;
  for (let weeks = (last.seriesIndex ?? 0) - (usual.seriesIndex ?? 0) + 1; ; weeks++) {
    const start = startAfter(weeks);
    if (start >= until) return classes;
    const rule = ruleOn(rules, start.slice(0, 10));
    if (!priced || rule !== pricedBy) [priced, pricedBy] = [repeatOf(usual, weeks, prices), rule];
    classes.push({ ...priced, id: `${last.id}+${weeks}`, start, end: endAfter(weeks) });
  }
}
