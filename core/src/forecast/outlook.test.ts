import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../collections';
import { valueOf } from '../earnings/classValue';
import { startingIn } from '../earnings/trend';
import { applyChanges } from '../edits/change';
import { planExtension } from '../sessions/extend';
import { planTimeOff } from '../sessions/planTimeOff';
import { flatRule } from '../studios/payRule';
import { aSession, at, LONDON, nextId, sessionsFrom, STUDIO, ZONES } from '../testing/samples';
import { addDays } from '../time/days';
import { outlookOf } from './outlook';
import { prospectsOf } from './prospects';
import { worthAMonth } from './regulars';
import { selfCheck } from './selfCheck';
import { supposing } from './whatIf';

const NOW = at('2027-01-06 12:00');
/** £30 each Monday. February 2027 has four, March five, and the twelve months from February 53. */
const MONDAYS = sessionsFrom('2026-06-01 09:00', { until: '2027-02-08' });
const LAST = MONDAYS.at(-1);

const booksOf = (sessions, fields = {}) => ({
  sessions,
  studios: [STUDIO],
  timeOff: [],
  defaultRate: null,
  now: NOW,
  zone: LONDON,
  ...fields,
});
const outlook = (...books) => outlookOf(prospectsOf(booksOf(...books)));
const february = (...books) => outlook(...books).months[0];
const away = (from, to, studioIds = null) => ({ id: nextId(), from, to, studioIds });
const withTimeOff = (sessions, timeOff) => [
  applyChanges(sessions, planTimeOff(timeOff, sessions, LONDON).sessions),
  { timeOff: [timeOff] },
];

describe('the outlook', () => {
  it('carries a regular class on after its series ends', () => {
    const { months, year } = outlook(MONDAYS);
    expect(months[0]).toMatchObject({
      expected: 12000,
      parts: { scheduled: 6000, carryingOn: 6000 },
    });
    expect([months[1].expected, year.expected]).toEqual([15000, 53 * 3000]);
    expect(year.range).toEqual({ from: '2027-02-01', to: '2028-01-31' });
    expect(worthAMonth(LAST)).toBe(13000);
  });

  it('is unchanged by extending a series, but for how much is scheduled', () => {
    const { sessions } = planExtension(LAST, 12, prospectsOf(booksOf(MONDAYS)).prices);
    const { year } = outlook(applyChanges(MONDAYS, sessions));
    expect([year.expected, year.parts.scheduled]).toEqual([53 * 3000, 14 * 3000]);
  });

  it('follows a pay rise that starts after the series ends', () => {
    const studios = [{ ...STUDIO, payRules: [flatRule('40.00', '2027-03-10')] }];
    expect(outlook(MONDAYS, { studios }).months[1].expected).toBe(2 * 3000 + 3 * 4000);
  });

  it.each([
    ['she has said it ends', MONDAYS.with(-1, { ...LAST, isFinal: true }), {}],
    ['its studio is archived', MONDAYS, { studios: [{ ...STUDIO, archived: true }] }],
    ['it has missed a week', MONDAYS.filter(({ start }) => start < '2026-12-30'), {}],
    ['it is a weekly cover', MONDAYS.map((one) => ({ ...one, type: 'cover' })), {}],
  ])('carries nothing on when %s', (_, sessions, fields) => {
    expect(outlook(sessions, fields).year.parts.carryingOn).toBe(0);
  });

  it('counts a slot once when a new series takes it over, or its last class was moved', () => {
    const sequel = sessionsFrom('2027-02-15 09:00', { until: '2027-03-01' });
    expect(outlook([...MONDAYS, ...sequel]).year.expected).toBe(53 * 3000);
    const moved = { ...LAST, ...aSession('2027-02-11 18:00'), moved: true };
    const { seriesId, seriesIndex } = LAST;
    const sessions = [...MONDAYS.slice(0, -1), { ...moved, seriesId, seriesIndex }];
    expect(outlook(sessions).year.expected).toBe(53 * 3000);
  });

  it('takes off her usual cancellations, and those already made only once', () => {
    const cancel = (isOff) =>
      MONDAYS.map((one, week) => (isOff(one, week) ? { ...one, status: 'cancelled' } : one));
    const everyOther = ({ start }, week) => start < NOW && week % 2 === 0;
    expect(february(cancel(everyOther)).parts.cancellations).toBe(-6000);
    const oneKnown = cancel((one, week) => everyOther(one, week) || one === LAST);
    expect(february(oneKnown)).toMatchObject({ expected: 6000, parts: { cancellations: -3000 } });
  });

  it('takes off planned time off, at the studios that it covers', () => {
    const fortnight = withTimeOff(MONDAYS, away('2027-02-08', '2027-02-21'));
    expect(february(...fortnight)).toMatchObject({ expected: 6000, parts: { timeOff: -3000 } });
    const elsewhere = withTimeOff(MONDAYS, away('2027-02-08', '2027-02-21', [nextId()]));
    expect(february(...elsewhere).expected).toBe(12000);
  });

  it('allows for as much time off as last year, after next month and not as cancellations', () => {
    const { months, year } = outlook(...withTimeOff(MONDAYS, away('2026-08-03', '2026-08-30')));
    expect([months[0].expected, year.parts.cancellations]).toEqual([12000, 0]);
    expect(year.parts.timeOff).toBeLessThan(-3.5 * 3000);
    expect(year.parts.timeOff).toBeGreaterThan(-4.5 * 3000);
  });

  it('adds typical covers and private sessions, less those already booked', () => {
    const weekly = (fields) =>
      Array.from({ length: 26 }, (_, week) => aSession(addDays('2026-07-09', week * 7), fields));
    const sessions = [
      ...weekly({ type: 'cover', rate: '35.00' }),
      ...weekly({ type: 'private', studioId: null, rate: '50.00' }),
      aSession('2027-02-03', { type: 'cover', rate: '35.00' }),
    ];
    expect(february(sessions).parts).toMatchObject({
      scheduled: 3500,
      covers: 10500,
      private: 20000,
    });
  });

  it('does not guess from too little history', () => {
    const books = booksOf(MONDAYS.filter(({ start }) => start > '2026-11-20'));
    expect(prospectsOf(books).habits).toBeNull();
    expect(outlook(books.sessions).year).toMatchObject({ expected: 6000, low: 6000, high: 6000 });
    expect(selfCheck(books)).toEqual([]);
  });

  it('is tried on past months without seeing them', () => {
    const lost = MONDAYS.filter(({ start }) => start < '2026-12');
    const checks = selfCheck(booksOf(lost)).map(({ estimate, earned, wasInRange }) => [
      estimate.range.from,
      estimate.expected,
      earned,
      wasInRange,
    ]);
    expect(checks).toEqual([
      ['2026-12-01', 12000, 0, false],
      ['2026-11-01', 15000, 15000, true],
      ['2026-10-01', 12000, 12000, true],
    ]);
  });

  it('adds up for any history, in every zone', () => {
    const anyOneOff = fc
      .tuple(fc.nat(300), fc.constantFrom('studio', 'cover', 'private'), fc.nat(99))
      .map(([day, type, rate]) =>
        aSession(addDays('2026-07-01', day), { type, rate: `${rate}.25` }),
      );
    const anyBooks = fc
      .tuple(fc.array(anyOneOff), fc.subarray(MONDAYS), fc.nat(400), fc.constantFrom(...ZONES))
      .map(([oneOffs, dropped, day, zone]) => {
        const from = addDays('2026-03-01', day);
        const mondays = MONDAYS.map((one) =>
          dropped.includes(one) ? { ...one, status: 'cancelled' } : one,
        );
        return booksOf([...mondays, ...oneOffs], {
          zone,
          timeOff: [away(from, addDays(from, 40))],
        });
      });
    fc.assert(
      fc.property(anyBooks, (books) => {
        const { thisMonth, months, year } = outlookOf(prospectsOf(books));
        expect(sumBy(months, ({ expected }) => expected)).toBe(year.expected);
        for (const { range, parts, low, expected, high } of [thisMonth, ...months, year]) {
          expect(parts.scheduled).toBe(
            sumBy(startingIn(books.sessions, range, books.zone), valueOf),
          );
          expect(sumBy(Object.values(parts), Number)).toBe(expected);
          expect(
            Number.isInteger(expected) && 0 <= low && low <= expected && expected <= high,
          ).toBe(true);
        }
      }),
      { numRuns: 40 },
    );
  });
});

describe('a what-if', () => {
  const prospects = prospectsOf(booksOf(MONDAYS));
  const [studio, series] = [{ studio: STUDIO }, { seriesId: LAST.seriesId }];

  it.each([
    [{ kind: 'drop', target: series, from: '2027-02-02' }, 3000, 3000],
    [{ kind: 'drop', target: studio, from: '2027-03-02' }, 12000, 15000],
    [
      { kind: 'rate', target: series, from: '2027-02-02', amount: '35.00' },
      13500,
      3000 + 52 * 3500,
    ],
    [
      { kind: 'rate', target: studio, from: '2027-03-01', amount: '35.00' },
      12000,
      12000 + 49 * 3500,
    ],
    [{ kind: 'timeOff', timeOff: away('2027-02-08', '2027-02-21') }, 6000, 51 * 3000],
  ])(
    'reaches scheduled and carried-on classes alike, and saves nothing: %#',
    (scenario, month, total) => {
      const { months, year } = outlookOf(supposing(scenario, prospects));
      expect([months[0].expected, year.expected]).toEqual([month, total]);
      expect(outlookOf(prospects).year.expected).toBe(53 * 3000);
    },
  );

  it('drops a studio’s covers with the studio', () => {
    const covers = MONDAYS.map((one) => ({ ...one, id: nextId(), type: 'cover' }));
    const before = prospectsOf(booksOf(covers));
    const scenario = { kind: 'drop', target: studio, from: '2027-01-06' };
    expect(outlookOf(before).year.expected).toBeGreaterThan(150000);
    expect(outlookOf(supposing(scenario, before)).year.expected).toBe(0);
  });
});
