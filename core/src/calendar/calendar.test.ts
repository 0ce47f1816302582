import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { groupBy, sumBy } from '../collections';
import { aSession, anyInstant, at, LONDON, nextId, STUDIO, ZONES } from '../testing/samples';
import { addDays, addMinutes, weekdayOf } from '../time/days';
import { daysIn, isWithin, periodNumber, periodOf, spanOf, stepPeriod } from '../time/periods';
import { dayOf } from '../time/zones';
import { groupByDay, timeOffOn } from './days';
import { filterSessions, filterTimeOff, NO_FILTER } from './filter';
import { fitHours, minutesAt, offsetOf, openingTime, showsTime } from './hours';
import { pieceAt, piecesIn } from './pieces';
import { draggedStart, slotAt } from './slots';
import { tallyOf } from './tally';

const KINDS = ['day', 'week', 'month', 'year'];
const MODEL = aSession('2027-01-06 09:00');
const lasting = (start, minutes) => ({
  ...MODEL,
  id: nextId(),
  start,
  end: addMinutes(start, minutes),
});
const inPeriod = (sessions, kind, day, zone = LONDON) => {
  const span = spanOf(periodOf(kind, day), zone);
  return sessions.filter(({ start }) => isWithin(start, span));
};
const piecesOn = (day, sessions) => piecesIn({ from: day, to: day }, sessions, LONDON);

/** Clock changes in the sample zones, and a new year inside a week. */
const AWKWARD_DAYS =
  '2027-03-28 2026-10-25 2026-09-06 2027-04-04 2026-11-01 2027-03-14 2026-10-04 2027-01-01';
const nearbyClasses = fc
  .tuple(
    fc.oneof(
      anyInstant,
      fc.constantFrom(...AWKWARD_DAYS.split(' ')).map((day) => `${day}T00:00:00.000Z`),
    ),
    fc.array(fc.tuple(fc.integer({ min: -100, max: 100 }), fc.integer({ min: 5, max: 1440 })), {
      minLength: 1,
      maxLength: 8,
    }),
  )
  .map(([middle, classes]) =>
    classes.map(([quarters, minutes]) => lasting(addMinutes(middle, quarters * 15), minutes)),
  );
const anyZone = fc.constantFrom(...ZONES);

describe('across zones and clock changes', () => {
  it('every class is counted and listed in exactly one day, week, month and year', () => {
    fc.assert(
      fc.property(nearbyClasses, anyZone, (sessions, zone) => {
        const middle = dayOf(sessions[0].start, zone);
        for (const kind of KINDS) {
          const listed = [-4, -3, -2, -1, 0, 1, 2, 3, 4].flatMap((step) => {
            const day = stepPeriod(kind, middle, step);
            const held = inPeriod(sessions, kind, day, zone);
            const { from, to } = periodOf(kind, day);
            const days = [...groupByDay(held, zone).keys()];
            expect(days.filter((each) => each < from || each > to)).toEqual([]);
            return held;
          });
          expect(listed.map(({ id }) => id).sort()).toEqual(sessions.map(({ id }) => id).sort());
        }
      }),
    );
  });

  it('every class is drawn on its own day, inside it, and under no other', () => {
    fc.assert(
      fc.property(nearbyClasses, anyZone, (sessions, zone) => {
        const middle = dayOf(sessions[0].start, zone);
        const pieces = piecesIn(
          { from: addDays(middle, -5), to: addDays(middle, 5) },
          sessions,
          zone,
        );
        const bySession = groupBy(pieces, ({ session }) => session);
        for (const session of sessions) {
          const days = bySession
            .get(session)
            .map(({ day }) => day)
            .sort();
          expect(days[0]).toBe(dayOf(session.start, zone));
          expect(new Set(days).size).toBe(days.length);
        }
        for (const piece of pieces) {
          const { day, from, to, lane, lanes } = piece;
          expect(from >= 0 && from < to && to <= 1440 && lane < lanes).toBe(true);
          for (const minutes of [from, to - 1]) {
            expect(pieceAt(pieces, { day, minutes, across: (lane + 0.5) / lanes })).toBe(piece);
          }
        }
      }),
    );
  });

  it('paging moves one period at a time', () => {
    fc.assert(
      fc.property(anyInstant, fc.constantFrom(...KINDS), (instant, kind) => {
        const { from, to } = periodOf(kind, instant.slice(0, 10));
        const number = periodNumber(kind, from);
        const others = [to, addDays(to, 1), stepPeriod(kind, to, -1)];
        expect(others.map((day) => periodNumber(kind, day) - number)).toEqual([0, 1, -1]);
      }),
    );
  });
});

describe('totals', () => {
  const priced = (rates) =>
    Object.entries(rates).map(([day, rate]) => aSession(`${day} 09:00`, { rate }));
  const earned = (...period) => tallyOf(inPeriod(...period)).earnings;

  it('keep a Sunday evening in the week that is ending', () => {
    const sessions = priced({
      '2027-01-10': '30.00',
      '2027-01-11': '35.00',
      '2027-01-17': '40.00',
      '2027-01-18': '45.00',
    });
    const today = dayOf(at('2027-01-17 20:00'), LONDON);
    expect(earned(sessions, 'week', today)).toBe(7500);
    expect(earned(sessions, 'week', stepPeriod('week', today, -1))).toBe(3000);
  });

  it('give week 53 both its classes, and each year one', () => {
    const sessions = priced({ '2026-12-31': '40.00', '2027-01-02': '40.00' });
    expect(earned(sessions, 'week', stepPeriod('week', '2026-12-21', 1))).toBe(8000);
    expect(['2026-06-01', '2027-06-01'].map((day) => earned(sessions, 'year', day))).toEqual([
      4000, 4000,
    ]);
  });

  it('leave out cancelled classes, and say when they hold an estimate', () => {
    const guess = { ...MODEL, rateSource: 'estimate' };
    expect(tallyOf([MODEL, { ...guess, status: 'cancelled' }])).toEqual({
      count: 1,
      minutes: 60,
      earnings: 3000,
      isEstimate: false,
    });
    expect(tallyOf([MODEL, guess]).isEstimate).toBe(true);
  });
});

it('puts the class after a 25-hour day under Monday', () => {
  const [day] = groupByDay([aSession('2026-10-26 00:15')], LONDON).keys();
  expect([daysIn(periodOf('month', day)).indexOf(day), weekdayOf(day)]).toEqual([25, 0]);
});

describe('a timeline', () => {
  const classAt = (clock, minutes = 60) => lasting(at(`2027-01-06 ${clock}`), minutes);

  it('shares the width among overlapping classes only', () => {
    const sessions = [
      classAt('09:00', 120),
      classAt('09:30', 30),
      classAt('10:00'),
      classAt('11:00'),
    ];
    const places = piecesOn('2027-01-06', sessions).map(
      ({ lane, lanes }) => `${lane + 1}/${lanes}`,
    );
    expect(places).toEqual(['1/2', '2/2', '2/2', '1/1']);
  });

  it('shows a class on both sides of midnight, unless it ends there', () => {
    const sessions = [classAt('23:00', 120), classAt('23:00', 60)];
    expect(piecesOn('2027-01-06', sessions)).toHaveLength(2);
    expect(piecesOn('2027-01-07', sessions)).toMatchObject([{ from: 0, to: 60 }]);
  });

  it('fits a split shift to the room by shrinking the afternoon', () => {
    const pieces = piecesOn('2027-01-06', [classAt('07:00', 240), classAt('18:00', 180)]);
    const scale = fitHours(pieces, 480);
    const heightOf = (hour) => offsetOf(scale, (hour + 1) * 60) - offsetOf(scale, hour * 60);
    expect([5, 6, 21, 22].map((hour) => showsTime(scale, hour * 60))).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect(scale.height).toBeLessThanOrEqual(480);
    expect(heightOf(8)).toBeGreaterThanOrEqual(44);
    expect(heightOf(14)).toBeLessThan(heightOf(8) / 2);
  });

  it('fits every class in, and reads a height back as its time', () => {
    fc.assert(
      fc.property(nearbyClasses, fc.integer({ min: 0, max: 1200 }), (sessions, room) => {
        const pieces = piecesIn(
          periodOf('week', dayOf(sessions[0].start, LONDON)),
          sessions,
          LONDON,
        );
        const scale = fitHours(pieces, room);
        expect(sumBy(scale.rows, ({ height }) => height)).toBe(scale.height);
        for (const minutes of pieces.flatMap(({ from, to }) => [from, to - 1])) {
          expect(minutesAt(scale, offsetOf(scale, minutes))).toBeCloseTo(minutes);
        }
      }),
    );
  });

  it('opens before the first class, or today before now', () => {
    const pieces = piecesOn('2027-01-06', [classAt('07:00'), classAt('18:00')]);
    expect([null, 510, 840].map((now) => openingTime(pieces, now))).toEqual([390, 390, 810]);
    expect(openingTime([], null)).toBe(450);
  });

  it('does not open on the end of last night’s class', () => {
    const pieces = piecesOn('2027-01-07', [classAt('23:30'), lasting(at('2027-01-07 18:00'), 60)]);
    expect(openingTime(pieces, null)).toBe(1050);
  });

  it('takes a tap to the half hour and a drag to the quarter', () => {
    const start = { day: '2027-01-06', minutes: 580 };
    expect(slotAt(899)).toBe(870);
    expect(draggedStart(start, { days: 2, minutes: 6 })).toEqual({
      day: '2027-01-08',
      minutes: 580,
    });
    expect(draggedStart(start, { days: 0, minutes: 55 }).minutes).toBe(630);
    expect(draggedStart({ ...start, minutes: 1410 }, { days: 0, minutes: 60 })).toEqual({
      day: '2027-01-07',
      minutes: 30,
    });
  });
});

describe('the legend', () => {
  const cover = { ...MODEL, type: 'cover' };
  const atHome = { ...MODEL, type: 'private', studioId: null };
  const shown = (filter) => filterSessions([MODEL, cover, atHome], { ...NO_FILTER, ...filter });

  it('shows any of the studios chosen, and any of the types', () => {
    expect(shown({})).toHaveLength(3);
    expect(shown({ types: ['cover', 'private'] })).toEqual([cover, atHome]);
    expect(shown({ studioIds: [STUDIO.id], types: ['cover', 'private'] })).toEqual([cover]);
  });

  it('hides time off from other studios only', () => {
    const everywhere = { id: nextId(), from: '2027-01-04', to: '2027-01-06', studioIds: null };
    const elsewhere = { ...everywhere, studioIds: [nextId()] };
    const kept = filterTimeOff([everywhere, elsewhere], { ...NO_FILTER, studioIds: [STUDIO.id] });
    expect(['2027-01-06', '2027-01-07'].map((day) => timeOffOn(day, kept))).toEqual([
      [everywhere],
      [],
    ]);
  });
});
