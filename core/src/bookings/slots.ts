import type { AccountFields } from '../account/account';
import { compareText } from '../collections';
import type { TimeOff } from '../sessions/timeOff';
import { addDays, addMinutes, weekdayOf, type Instant } from '../time/days';
import { daysIn, overlaps, spanOf, type DayRange, type Span } from '../time/periods';
import { dayOf, instantAt } from '../time/zones';

export const BOOKABLE_DAYS = 28;

type Hours = Pick<AccountFields, 'availability' | 'sessionMinutes' | 'timeZone'>;

export function bookableDays(now: Instant, zone: string): DayRange {
  const from = dayOf(now, zone);
  return { from, to: addDays(from, BOOKABLE_DAYS - 1) };
}

/** Time off from everywhere. Time off from one studio leaves her free for clients. */
export function spansAway(timeOff: readonly TimeOff[], zone: string): Span[] {
  return timeOff.filter(({ studioIds }) => studioIds === null).map((days) => spanOf(days, zone));
}

/** Her weekly hours cut into sessions, less those that have started or touch anything busy. */
export function freeSlots(hours: Hours, busy: readonly Span[], now: Instant): Span[] {
  const { availability, sessionMinutes, timeZone } = hours;
  const slots = new Map<Instant, Span>();
  for (const day of daysIn(bookableDays(now, timeZone))) {
    const weekday = weekdayOf(day);
    for (const { from, to } of availability.filter((stretch) => stretch.weekday === weekday)) {
      const closes = instantAt(day, to, timeZone);
      let start = instantAt(day, from, timeZone);
      let end = addMinutes(start, sessionMinutes);
      while (end <= closes) {
        if (start > now) slots.set(start, { start, end });
        [start, end] = [end, addMinutes(end, sessionMinutes)];
      }
    }
  }
  return [...slots.values()]
    .filter((slot) => !busy.some((span) => overlaps(slot, span)))
    .sort((a, b) => compareText(a.start, b.start));
}
