import { addDays, addMonths, type Day } from '../time/days';
import type { DayRange } from '../time/periods';

/** The tax year that holds a day. `start` is a month and date, such as "04-06". */
export function taxYearOf(day: Day, start: string): DayRange {
  const sameYear = `${day.slice(0, 4)}-${start}`;
  const from = sameYear <= day ? sameYear : addMonths(sameYear, -12);
  return { from, to: addDays(addMonths(from, 12), -1) };
}

export function quartersOf({ from }: DayRange): DayRange[] {
  return [0, 3, 6, 9].map((months) => ({
    from: addMonths(from, months),
    to: addDays(addMonths(from, months + 3), -1),
  }));
}

/** "2026–27", or "2027" when it is the calendar year. */
export function nameTaxYear({ from, to }: DayRange): string {
  const year = from.slice(0, 4);
  return to.startsWith(year) ? year : `${year}–${to.slice(2, 4)}`;
}

/** From 1 to 4. */
export function quarterOf(day: Day, start: string): number {
  return quartersOf(taxYearOf(day, start)).findIndex(({ to }) => day <= to) + 1;
}
