/** A calendar date with no zone: "2027-03-28". */
export type Day = string;
/** A moment in UTC, always as toISOString writes it, so that text order is time order. */
export type Instant = string;
/** Wall-clock time as minutes after midnight. */
export type ClockMinutes = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MINUTES_PER_DAY = 1440;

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

const MAX_NAMED_DAYS = 50_000;
const namedDays = new Map<number, Day>();

/** The date in UTC. Each is spelt out once, since every class asks for its own. */
export function utcDayAt(epochMs: number): Day {
  const number = Math.floor(epochMs / DAY_MS);
  let day = namedDays.get(number);
  if (day === undefined) {
    if (namedDays.size >= MAX_NAMED_DAYS) namedDays.clear();
    const date = new Date(epochMs);
    day = `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
    namedDays.set(number, day);
  }
  return day;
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
