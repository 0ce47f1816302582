import { partsOf, weekdayOf, type ClockMinutes, type Day } from './days';
import { periodOf, type DayRange, type PeriodKind } from './periods';

// Tables, not Intl: Hermes has only part of it, and a formatter per row is slow.
export const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export function weekdayName(day: Day): string {
  return WEEKDAYS[weekdayOf(day)] ?? '';
}

export function monthName(day: Day): string {
  return MONTHS[partsOf(day).month - 1] ?? '';
}

/** "30 Mar" */
export function formatDayMonth(day: Day): string {
  return `${partsOf(day).date} ${monthName(day).slice(0, 3)}`;
}

/** "30 Mar 2027" */
export function formatDate(day: Day): string {
  return `${formatDayMonth(day)} ${partsOf(day).year}`;
}

/** "Tue 30 Mar" */
export function formatShortDay(day: Day): string {
  return `${weekdayName(day).slice(0, 3)} ${formatDayMonth(day)}`;
}

/** "30 March 2027" */
export function formatLongDate(day: Day): string {
  return `${partsOf(day).date} ${monthName(day)} ${partsOf(day).year}`;
}

/** "Tuesday 30 March 2027" */
export function formatLongDay(day: Day): string {
  return `${weekdayName(day)} ${formatLongDate(day)}`;
}

/** "4 – 10 Jan 2027", "28 Dec 2026 – 3 Jan 2027" */
export function formatRange({ from, to }: DayRange): string {
  if (from === to) return formatDate(to);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  const first = sameMonth ? partsOf(from).date : sameYear ? formatDayMonth(from) : formatDate(from);
  return `${first} – ${formatDate(to)}`;
}

export function formatPeriod(kind: PeriodKind, day: Day): string {
  switch (kind) {
    case 'day':
      return `${formatShortDay(day)} ${partsOf(day).year}`;
    case 'week':
      return formatRange(periodOf('week', day));
    case 'month':
      return `${monthName(day)} ${partsOf(day).year}`;
    case 'year':
      return String(partsOf(day).year);
  }
}

/** "18:30", or "6:30 pm" */
export function formatClock(minutes: ClockMinutes, uses24Hours: boolean = true): string {
  const hour = Math.floor(minutes / 60) % 24;
  const minute = String(minutes % 60).padStart(2, '0');
  return uses24Hours
    ? `${String(hour).padStart(2, '0')}:${minute}`
    : `${hour % 12 || 12}:${minute}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

/** "45 min", "1 h 15 min", "2 h" */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** For totals: "5 h 45 min", and from ten hours "96.5 h". */
export function formatHours(minutes: number): string {
  if (minutes === 0) return '0 h';
  return minutes < 600 ? formatDuration(minutes) : `${Math.round(minutes / 6) / 10} h`;
}
