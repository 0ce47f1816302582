import { DAY_MS } from '@classbook/core/time/days';
import type { Local } from './times';

export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

export interface DayRule {
  frequency: string;
  interval: number;
  /** BYDAY, WKST and the like, as written. */
  parts: Map<string, string>;
}

/** Days since 1970, from `first` up to but not including `end`. */
interface Stretch {
  first: number;
  end: number;
}

const weekdayAt = (day: number): number => (((day + 3) % 7) + 7) % 7;
const dateAt = (day: number): Date => new Date(day * DAY_MS);

function monthsFrom(year: number, month: number, count: number): Stretch {
  return { first: Date.UTC(year, month) / DAY_MS, end: Date.UTC(year, month + count) / DAY_MS };
}

/** The day, week, month or year that holds a day, and its number among them. */
function periodAt({ frequency, parts }: DayRule, day: number): Stretch & { index: number } {
  if (frequency === 'DAILY') return { first: day, end: day + 1, index: day };
  if (frequency === 'WEEKLY') {
    const first = day - weekdayAt(day - WEEKDAY_CODES.indexOf(parts.get('WKST') ?? 'MO'));
    return { first, end: first + 7, index: Math.floor(first / 7) };
  }
  const [year, month] = [dateAt(day).getUTCFullYear(), dateAt(day).getUTCMonth()];
  return frequency === 'MONTHLY'
    ? { ...monthsFrom(year, month, 1), index: year * 12 + month }
    : { ...monthsFrom(year, 0, 12), index: year };
}

/** Whether a day is the nth of a stretch, counting in steps. A negative n counts from the end. */
function isNth(n: number, day: number, { first, end }: Stretch, step: number = 1): boolean {
  return n === Math.floor((day - first) / step) + 1 || -n === Math.ceil((end - day) / step);
}

function testOf({ frequency, parts }: DayRule, start: number): (day: number) => boolean {
  const numbers = (name: string): number[] | undefined => parts.get(name)?.split(',').map(Number);
  const yearDays = numbers('BYYEARDAY');
  let [months, monthDays] = [numbers('BYMONTH'), numbers('BYMONTHDAY')];
  let weekdays = parts
    .get('BYDAY')
    ?.split(',')
    .map((text) => ({ n: Number(text.slice(0, -2)), is: WEEKDAY_CODES.indexOf(text.slice(-2)) }));
  const countsInMonth = frequency === 'MONTHLY' || months !== undefined;

  // A rule that names no days takes them from its start.
  if (!yearDays && !monthDays && !weekdays) {
    if (frequency === 'WEEKLY') weekdays = [{ n: 0, is: weekdayAt(start) }];
    else if (frequency !== 'DAILY') monthDays = [dateAt(start).getUTCDate()];
    if (frequency === 'YEARLY') months ??= [dateAt(start).getUTCMonth() + 1];
  }

  return (day) => {
    const sameWeekday = weekdays?.filter(({ is }) => is === weekdayAt(day));
    if (sameWeekday?.length === 0) return false;
    const [year, month] = [dateAt(day).getUTCFullYear(), dateAt(day).getUTCMonth()];
    if (months && !months.includes(month + 1)) return false;
    const [inMonth, inYear] = [monthsFrom(year, month, 1), monthsFrom(year, 0, 12)];
    return (
      (monthDays?.some((n) => isNth(n, day, inMonth)) ?? true) &&
      (yearDays?.some((n) => isNth(n, day, inYear)) ?? true) &&
      (sameWeekday?.some(({ n }) => !n || isNth(n, day, countsInMonth ? inMonth : inYear, 7)) ??
        true)
    );
  };
}

/**
 * The midnights from `from` to `to` on which a rule falls, were it endless. The work is bounded by
 * those dates, whereas node-ical searches on for minutes when a rule never falls at all.
 */
export function daysUnder(rule: DayRule, start: Local, from: Local, to: Local): Local[] {
  const isDue = testOf(rule, start / DAY_MS);
  const firstIndex = periodAt(rule, start / DAY_MS).index;
  const positions = rule.parts.get('BYSETPOS')?.split(',').map(Number);
  const days: Local[] = [];

  let period = periodAt(rule, from / DAY_MS);
  for (; period.first * DAY_MS <= to; period = periodAt(rule, period.end)) {
    if ((period.index - firstIndex) % rule.interval !== 0) continue;
    const due: number[] = [];
    for (let day = period.first; day < period.end; day++) if (isDue(day)) due.push(day);
    const all = { first: 0, end: due.length };
    const picked = due.filter((_, index) => positions?.some((n) => isNth(n, index, all)) ?? true);
    days.push(...picked.map((day) => day * DAY_MS));
  }
  return days.filter((day) => day >= from && day <= to);
}
