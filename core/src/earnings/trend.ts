import { groupBy } from '../collections';
import type { Session } from '../sessions/session';
import type { Day, Instant } from '../time/days';
import { daysIn, periodOf, type DayRange, type PeriodKind } from '../time/periods';
import { dayOf } from '../time/zones';
import { earningsOf, type Earnings } from './earnings';

export interface TrendStep {
  range: DayRange;
  earnings: Earnings;
}

interface TrendQuery {
  range: DayRange;
  step: PeriodKind;
  zone: string;
  now: Instant;
}

/** A range's earnings by day, week or month. The first and last steps are cut to fit the range. */
export function trendOf(
  sessions: readonly Session[],
  { range, step, zone, now }: TrendQuery,
): TrendStep[] {
  const byDay = groupBy(sessions, ({ start }) => dayOf(start, zone));
  const steps: TrendStep[] = [];
  let last: Day = '';
  for (const from of daysIn(range)) {
    if (from <= last) continue;
    const { to } = periodOf(step, from);
    last = to < range.to ? to : range.to;
    const part = { from, to: last };
    const within = daysIn(part).flatMap((day) => byDay.get(day) ?? []);
    steps.push({ range: part, earnings: earningsOf(within, now) });
  }
  return steps;
}
