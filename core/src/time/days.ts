import { z } from 'zod';

/** A calendar date with no zone: "2027-03-28". */
export type Day = string;
/** A moment in UTC, always as toISOString writes it, so that text order is time order. */
export type Instant = string;
/** Wall-clock time as minutes after midnight. */
export type ClockMinutes = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MINUTES_PER_DAY = 1440;

const OUT_OF_RANGE = 'Choose a date between 1900 and 2999.';
const inRange = (text: string): boolean => text >= '1900' && text < '3000';

export const daySchema = z.iso
  .date({ error: 'Enter a real date as YYYY-MM-DD.', abort: true })
  .refine(inRange, OUT_OF_RANGE);

export const instantSchema = z
  .string()
  // ISO 8601 lets the seconds be left out.
  .overwrite((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Enter a time with its zone, such as 2027-03-16T18:30:00Z.',
      abort: true,
    }),
  )
  .overwrite((text) => toInstant(Date.parse(text)))
  // Checked in UTC, or an offset could carry a time past the end that it was accepted within.
  .refine(inRange, { error: OUT_OF_RANGE, abort: true });

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function minutesBetween(start: Instant, end: Instant): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
}

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** The date in UTC. Several times faster than cutting it from toISOString. */
export function utcDayAt(epochMs: number): Day {
  const date = new Date(epochMs);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export function addDays(day: Day, count: number): Day {
  return utcDayAt(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function partsOf(day: Day): { year: number; month: number; date: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    date: Number(day.slice(8, 10)),
  };
}

/** Keeps the date within the month: 31 January and a month is 28 February. */
export function addMonths(day: Day, count: number): Day {
  const { year, month, date } = partsOf(day);
  const sameDate = Date.UTC(year, month - 1 + count, date);
  const lastDate = Date.UTC(year, month + count, 0);
  return utcDayAt(Math.min(sameDate, lastDate));
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}
