import { sumBy } from '../collections';
import type { Hundredths } from '../money/amount';
import { addDays, daysBetween, type Instant } from '../time/days';
import type { DayRange } from '../time/periods';
import { instantAt, wallClockOf } from '../time/zones';
import { valueOf, type Earner } from './classValue';

interface Period {
  range: DayRange;
  sessions: readonly Earner[];
}

export interface Comparison {
  /** The period is under way, so both are counted only as far as it has got. */
  isSoFar: boolean;
  before: Hundredths;
  change: Hundredths;
}

function valueUpTo({ sessions }: Period, limit: Instant | null): Hundredths {
  return sumBy(sessions, (session) => (limit && session.start > limit ? 0 : valueOf(session)));
}

/** The change on the previous period, like with like: never half of one against all of the other. */
export function compareWith(
  current: Period,
  previous: Period,
  { now, zone }: { now: Instant; zone: string },
): Comparison {
  const { day, minutes } = wallClockOf(now, zone);
  const isSoFar = day >= current.range.from && day <= current.range.to;
  const sameDay = addDays(previous.range.from, daysBetween(current.range.from, day));
  const before = valueUpTo(previous, isSoFar ? instantAt(sameDay, minutes, zone) : null);
  return { isSoFar, before, change: valueUpTo(current, isSoFar ? now : null) - before };
}
