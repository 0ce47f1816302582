import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyInstant, LONDON, ZONES } from '../testing/samples';
import { addMonths } from './days';
import { instantSchema, zoneSchema } from './schemas';
import { formatClock, formatHours, formatRange } from './format';
import { daysIn, periodOf, stepPeriod } from './periods';
import { readTypedClock } from './typedClock';
import { describeZoneGap } from './zoneGap';
import { instantAt, wallClockOf } from './zones';

describe('zones', () => {
  it('moves a missing time forward and takes the first of a repeated one', () => {
    expect(wallClockOf(instantAt('2027-03-28', 90, LONDON), LONDON).minutes).toBe(150);
    expect(instantAt('2026-10-25', 90, LONDON)).toBe('2026-10-25T00:30:00.000Z');
  });

  it('agrees with Intl about the wall clock', () => {
    fc.assert(
      fc.property(anyInstant, fc.constantFrom(...ZONES), (instant, timeZone) => {
        const { day, minutes } = wallClockOf(instant, timeZone);
        const expected = new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
        expect(`${day} ${formatClock(minutes)}`).toBe(expected);
      }),
    );
  });

  it('says how far the device is from home', () => {
    const gapTo = (zone) => describeZoneGap(zone, LONDON, '2027-01-06T23:00:00.000Z');
    expect(gapTo(LONDON)).toBeNull();
    expect(gapTo('Asia/Kathmandu')).toBe(
      'Showing Kathmandu time, 5 h 45 min ahead of home (London).',
    );
    expect(gapTo('Europe/Lisbon')).toBe('Showing Lisbon time, the same for now as home (London).');
  });

  it('accepts only real zone names', () => {
    expect(zoneSchema.safeParse('Etc/GMT+5').success).toBe(true);
    expect(zoneSchema.safeParse('Mars/Olympus').success).toBe(false);
  });
});

describe('periods', () => {
  it('keep Sunday in the week that is ending, and page through week 53', () => {
    expect(periodOf('week', '2027-01-17')).toEqual({ from: '2027-01-11', to: '2027-01-17' });
    const week53 = periodOf('week', stepPeriod('week', '2026-12-21', 1));
    expect(formatRange(week53)).toBe('28 Dec 2026 – 3 Jan 2027');
  });

  it('give a month with a 25-hour day 31 different dates', () => {
    expect(new Set(daysIn(periodOf('month', '2026-10-26'))).size).toBe(31);
  });

  it('keep a date inside a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

it('writes every instant one way', () => {
  expect(instantSchema.parse('2027-07-06T09:30+01:00')).toBe('2027-07-06T08:30:00.000Z');
  expect(instantSchema.safeParse('2027-07-06T09:30:00').success).toBe(false);
  expect(instantSchema.safeParse('2027-02-30T09:30:00Z').success).toBe(false);
});

it('reads times as people type them', () => {
  const typed = ['18:30', '1830', '18.30', '6:30pm', ' 6.30 P.M. ', formatClock(1110, false)];
  expect(typed.map(readTypedClock)).toEqual(typed.map(() => 1110));
  expect(['930', '12am', '12 pm'].map(readTypedClock)).toEqual([570, 0, 720]);
  expect(['24:00', '9:60', '13pm', ''].map(readTypedClock)).toEqual([null, null, null, null]);
});

it('shortens long totals of hours', () => {
  expect([0, 345, 5790].map(formatHours)).toEqual(['0 h', '5 h 45 min', '96.5 h']);
});
