import {
  addDays,
  addMonths,
  daysBetween,
  partsOf,
  weekdayOf,
  type Day,
  type Instant,
} from './days';
import { instantAt } from './zones';

export type PeriodKind = 'day' | 'week' | 'month' | 'year';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** The start is included and the end is not. */
export interface Span {
  start: Instant;
  end: Instant;
}

/** The period that holds a day. Weeks run from Monday to Sunday. */
export function periodOf(kind: PeriodKind, day: Day): DayRange {
  switch (kind) {
    case 'day':
      return { from: day, to: day };
    case 'week': {
      const from = addDays(day, -weekdayOf(day));
      return { from, to: addDays(from, 6) };
    }
    case 'month': {
      const from = `${day.slice(0, 7)}-01`;
      return { from, to: addDays(addMonths(from, 1), -1) };
    }
    case 'year':
      return { from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` };
  }
}

/** The matching day, some periods later or earlier. */
export function stepPeriod(kind: PeriodKind, day: Day, count: number): Day {
  switch (kind) {
    case 'day':
      return addDays(day, count);
    case 'week':
      return addDays(day, count * 7);
    case 'month':
      return addMonths(day, count);
    case 'year':
      return addMonths(day, count * 12);
  }
}

const A_MONDAY = '1900-01-01';

/** Numbers the periods of one kind in order, with no gaps. */
export function periodNumber(kind: PeriodKind, day: Day): number {
  const { year, month } = partsOf(day);
  switch (kind) {
    case 'day':
      return daysBetween(A_MONDAY, day);
    case 'week':
      return Math.floor(daysBetween(A_MONDAY, day) / 7);
    case 'month':
      return year * 12 + month;
    case 'year':
      return year;
  }
}

export function daysIn({ from, to }: DayRange): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function spanOf({ from, to }: DayRange, zone: string): Span {
  return { start: instantAt(from, 0, zone), end: instantAt(addDays(to, 1), 0, zone) };
}

export function isWithin(instant: Instant, span: Span): boolean {
  return instant >= span.start && instant < span.end;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}
