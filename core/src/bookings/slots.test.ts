import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMinutes, minutesBetween } from '../time/days';
import { overlaps } from '../time/periods';
import { freeSlots, spansAway } from './slots';
import { formatWhen } from './wording';

const timeZone = 'Europe/London';
const NOW = '2027-03-15T12:00:00.000Z';
const sundays = (from, to, sessionMinutes = 60) => ({
  availability: [{ weekday: 6, from, to }],
  sessionMinutes,
  timeZone,
});
const startsOf = (slots) => slots.map(({ start }) => start.slice(5, 16));

it('keeps her hours on the wall clock across a clock change', () => {
  expect(startsOf(freeSlots(sundays(540, 630), [], NOW))).toEqual([
    '03-21T09:00',
    '03-28T08:00',
    '04-04T08:00',
    '04-11T08:00',
  ]);
});

it('offers no slot in the hour that does not exist', () => {
  const starts = startsOf(freeSlots(sundays(0, 180), [], NOW));
  expect(starts.filter((start) => start.startsWith('03-28'))).toEqual([
    '03-28T00:00',
    '03-28T01:00',
  ]);
});

it('leaves out time off from everywhere, but not from one studio', () => {
  const away = spansAway(
    [
      { id: 'a', from: '2027-03-21', to: '2027-03-28', studioIds: null },
      { id: 'b', from: '2027-04-04', to: '2027-04-04', studioIds: ['studio'] },
    ],
    timeZone,
  );
  expect(startsOf(freeSlots(sundays(540, 600), away, NOW))).toEqual(['04-04T08:00', '04-11T08:00']);
});

it('removes exactly the slots that touch something busy', () => {
  const span = fc
    .tuple(fc.nat(28 * 1440), fc.integer({ min: 1, max: 3000 }))
    .map(([offset, length]) => ({
      start: addMinutes(NOW, offset),
      end: addMinutes(NOW, offset + length),
    }));
  fc.assert(
    fc.property(fc.array(span), fc.integer({ min: 10, max: 480 }), (busy, minutes) => {
      const hours = sundays(0, 1440, minutes);
      const free = freeSlots(hours, busy, NOW);
      for (const slot of freeSlots(hours, [], NOW)) {
        expect(minutesBetween(slot.start, slot.end)).toBe(minutes);
        const isOffered = free.some(({ start }) => start === slot.start);
        expect(isOffered).toBe(!busy.some((other) => overlaps(slot, other)));
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('names the last day of an event that has several', () => {
  const span = { start: '2027-07-02T16:00:00.000Z', end: '2027-07-04T13:00:00.000Z' };
  expect(formatWhen(span, timeZone)).toBe('Fri 2 Jul 2027, 17:00 – Sun 4 Jul, 14:00');
});
