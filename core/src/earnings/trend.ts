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

/** The same for each of some ranges, which are in order and do not overlap, in one pass. */
export function startingInEach<Item extends { start: Instant }>(
  sessions: readonly Item[],
  ranges: readonly DayRange[],
  zone: string,
): Item[][] {
  const bins = ranges.map((range) => ({ span: spanOf(range, zone), items: [] as Item[] }));
  let latest: (typeof bins)[number] | undefined;
  for (const session of sessions) {
    // A class is nearly always in the same range as the one before it.
    if (!latest || !isWithin(session.start, latest.span))
      latest = bins.find(({ span }) => isWithin(session.start, span));
    latest?.items.push(session);
  }
  return bins.map(({ items }) => items);
}

export function trendOf(
  sessions: readonly Earner[],
  { range, step, zone, now }: TrendQuery,
): TrendStep[] {
  const steps = stepsOf(range, step);
  const classes = startingInEach(sessions, steps, zone);
  return steps.map((part, index) => ({
    range: part,
    earnings: earningsOf(classes[index] ?? [], now),
  }));
}
