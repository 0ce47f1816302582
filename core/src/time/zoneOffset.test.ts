import { Temporal } from 'temporal-polyfill';
import { afterEach, expect, it, vi } from 'vitest';
import { exactOffsetMs } from './zoneOffset';
import { instantAt, wallClockOf } from './zones';

afterEach(() => vi.restoreAllMocks());

// With half-hour changes, changes at midnight, the date line's two sides and a skipped day.
it.each([
  ['Europe/London', 2027],
  ['America/St_Johns', 2027],
  ['America/Santiago', 2027],
  ['America/Havana', 2027],
  ['Australia/Lord_Howe', 2027],
  ['Pacific/Chatham', 2027],
  ['Africa/Casablanca', 2024],
  ['Pacific/Apia', 2011],
])('agrees with Temporal around each clock change in %s in %i', (zone, year) => {
  const changes = [];
  const newYear = Temporal.PlainDate.from({ year, month: 1, day: 1 }).toZonedDateTime(zone);
  let change = newYear.getTimeZoneTransition('next');
  for (; change?.year === year; change = change.getTimeZoneTransition('next')) changes.push(change);
  expect(changes.length).toBeGreaterThan(1);

  for (const { epochMilliseconds } of changes) {
    for (let step = -60; step <= 60; step += 1) {
      const moment = Temporal.Instant.fromEpochMilliseconds(epochMilliseconds + step * 1_800_000);
      const there = moment.toZonedDateTimeISO(zone);
      expect(wallClockOf(moment.toString(), zone)).toEqual({
        day: there.toPlainDate().toString(),
        minutes: there.hour * 60 + there.minute,
      });
      const typed = moment.toZonedDateTimeISO('UTC').toPlainDateTime();
      const found = instantAt(typed.toPlainDate().toString(), typed.hour * 60 + typed.minute, zone);
      expect(Date.parse(found)).toBe(typed.toZonedDateTime(zone).epochMilliseconds);
    }
  }
});

it.each([
  ['Thu 00:30:00', 12.5],
  ['Thu, 24:30:00', 12.5],
  ['Thu 12:30:00\u202fAM', 12.5],
  ['Wed 12:00:00 PM', 0],
  ['5:45:00 pm Wed', 5.75],
  ['Wed 01.00.00', -11],
])('reads “%s” at noon UTC on a Wednesday as %f hours ahead', (shown, hours) => {
  vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => shown);
  expect(exactOffsetMs(Date.parse('2027-01-06T12:00:00Z'), 'UTC')).toBe(hours * 3_600_000);
});
