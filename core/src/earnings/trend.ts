import { addDays, type Instant } from '../time/days';
import { isWithin, periodOf, spanOf, type DayRange, type PeriodKind } from '../time/periods';
import type { Earner } from './classValue';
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

/** A range's days, weeks or months. The first and last are cut to fit it. */
export function stepsOf(range: DayRange, step: PeriodKind): DayRange[] {
  const steps: DayRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const { to } = periodOf(step, from);
    steps.push({ from, to: to < range.to ? to : range.to });
    from = addDays(to, 1);
  }
  return steps;
}

/** The classes that start on these days. */
export function startingIn<Item extends { start: Instant }>(
  sessions: readonly Item[],
  range: DayRange,
  zone: string,
): Item[] {
  const span = spanOf(range, zone);
  return sessions.filter(({ start }) => isWithin(start, span));
}

export function trendOf(
  sessions: readonly Earner[],
  { range, step, zone, now }: TrendQuery,
): TrendStep[] {
  return stepsOf(range, step).map((part) => ({
    range: part,
    earnings: earningsOf(startingIn(sessions, part, zone), now),
  }));
}
