import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../collections';
import { toAmount, toHundredths } from '../money/amount';
import { aSession, at, LONDON, nextId, STUDIO, ZONES } from '../testing/samples';
import { addMinutes } from '../time/days';
import { isWithin, periodOf, spanOf, stepPeriod } from '../time/periods';
import { dayOf } from '../time/zones';
import { paidOf, valueOf } from './classValue';
import { earningsOf, isBehind } from './earnings';
import { startingIn, trendOf } from './trend';

const NOW = at('2027-01-06 12:00');
const TEMPLATE = aSession('2027-01-04 09:00');
const aClass = (when, rate, fields = {}) => ({ ...TEMPLATE, start: at(when), rate, ...fields });
const taught = (rate, fields = {}) =>
  aClass('2027-01-04 09:00', rate, { status: 'taught', ...fields });

describe('earnings', () => {
  it('are actual, to confirm and forecast together, without cancelled classes', () => {
    const earnings = earningsOf(
      [
        taught('90.00'),
        aClass('2027-01-06 12:00', '40.00'),
        aClass('2027-01-06 12:01', '120.00'),
        taught('30.00', { status: 'cancelled', cancellationFee: '20.00' }),
      ],
      NOW,
    );
    expect(earnings).toMatchObject({
      all: { total: 25000 },
      actual: { total: 9000 },
      toConfirm: { total: 4000 },
      forecast: { total: 12000 },
      paid: { total: 0, byStudio: [] },
    });
  });

  it('count a cover toward its studio, and give private sessions without one a row', () => {
    const { actual } = earningsOf(
      [
        taught('50.00', { type: 'private', studioId: null }),
        taught('300.00'),
        taught('40.00', { type: 'cover' }),
      ],
      NOW,
    );
    expect(actual.byStudio).toEqual([
      { studioId: STUDIO.id, total: 34000, classes: 30000, covers: 4000, private: 0 },
      { studioId: null, total: 5000, classes: 0, covers: 0, private: 5000 },
    ]);
  });

  it('value a session booked online at its booking, which is paid', () => {
    const booked = { type: 'private', bookedAmount: '60.00' };
    const { forecast, paid } = earningsOf(
      [aClass('2027-01-08', '0.00', booked), aClass('2027-01-09', '50.00', { type: 'private' })],
      NOW,
    );
    expect([forecast.private, paid.private]).toEqual([11000, 6000]);
  });

  it.each([
    ['on a draft', { invoicedAmount: '30.00' }, 0],
    ['part paid', { invoicedAmount: '30.00', invoicedPaid: '20.00' }, 2000],
    ['settled for less than its rate', { invoicedAmount: '25.00', invoicedPaid: '25.00' }, 3000],
    ['part paid above its rate', { invoicedAmount: '50.00', invoicedPaid: '40.00' }, 3000],
    ['paid directly', { paidDirectlyOn: '2027-01-05' }, 3000],
    ['awaiting its headcount', { paidDirectlyOn: '2027-01-05', rateSource: 'estimate' }, 0],
  ])('know how much is paid of a £30 class that is %s', (_, fields, paid) => {
    expect(earningsOf([taught('30.00', fields)], NOW).paid.total).toBe(paid);
  });
});

describe('a period', () => {
  const totalIn = (sessions, range) =>
    earningsOf(startingIn(sessions, range, LONDON), NOW).all.total;

  it('is still this week on its Sunday evening', () => {
    const sessions = [
      aClass('2027-01-10 09:00', '30.00'),
      aClass('2027-01-11 09:00', '35.00'),
      aClass('2027-01-17 21:00', '40.00'),
      aClass('2027-01-18 00:00', '45.00'),
    ];
    expect(totalIn(sessions, periodOf('week', '2027-01-17'))).toBe(7500);
    expect(totalIn(sessions, periodOf('week', stepPeriod('week', '2027-01-17', -1)))).toBe(3000);
  });

  it('can be a week that two years share', () => {
    const sessions = [aClass('2026-12-31 09:00', '40.00'), aClass('2027-01-02 09:00', '40.00')];
    const week = periodOf('week', stepPeriod('week', '2026-12-21', 1));
    expect([week, totalIn(sessions, week)]).toEqual([
      { from: '2026-12-28', to: '2027-01-03' },
      8000,
    ]);
    expect(totalIn(sessions, periodOf('year', '2026-12-31'))).toBe(4000);
    expect(totalIn(sessions, periodOf('year', '2027-01-02'))).toBe(4000);
  });
});

describe('a trend', () => {
  it('cuts a month’s weeks at its ends, and places a class by the zone’s date', () => {
    const steps = trendOf([aClass('2027-04-05 00:30', '30.00')], {
      range: periodOf('month', '2027-04-10'),
      step: 'week',
      zone: LONDON,
      now: NOW,
    });
    expect(steps.map(({ range, earnings }) => [range.from, range.to, earnings.all.total])).toEqual([
      ['2027-04-01', '2027-04-04', 0],
      ['2027-04-05', '2027-04-11', 3000],
      ['2027-04-12', '2027-04-18', 0],
      ['2027-04-19', '2027-04-25', 0],
      ['2027-04-26', '2027-04-30', 0],
    ]);
  });
});

describe('for any classes', () => {
  const anyAmount = fc.nat(20_000).map(toAmount);
  const anyClasses = fc.array(
    fc
      .record({
        start: fc.integer({ min: -20_000, max: 60_000 }).map((gap) => addMinutes(NOW, gap)),
        type: fc.constantFrom('studio', 'cover', 'private'),
        studioId: fc.constantFrom(STUDIO.id, nextId(), null),
        status: fc.constantFrom('scheduled', 'taught', 'cancelled'),
        rate: anyAmount,
        invoicedPaid: fc.option(anyAmount),
      })
      .map((fields) => ({ ...TEMPLATE, invoicedAmount: '200.00', ...fields })),
    { maxLength: 40 },
  );

  it('each is counted once, however the total is split', () => {
    fc.assert(
      fc.property(anyClasses, (sessions) => {
        const earnings = earningsOf(sessions, NOW);
        const { all, actual, toConfirm, forecast, paid } = earnings;
        const live = sessions.filter(({ status }) => status !== 'cancelled');
        expect(all.total).toBe(sumBy(live, ({ rate }) => toHundredths(rate)));
        expect(actual.total + toConfirm.total + forecast.total).toBe(all.total);
        expect(paid.total).toBeLessThanOrEqual(all.total);
        for (const split of Object.values(earnings)) {
          expect(split.classes + split.covers + split.private).toBe(split.total);
          expect(sumBy(split.byStudio, ({ total }) => total)).toBe(split.total);
        }
      }),
    );
  });

  it('those behind a figure add up to it', () => {
    fc.assert(
      fc.property(anyClasses, (sessions) => {
        for (const [measure, { total }] of Object.entries(earningsOf(sessions, NOW))) {
          const behind = sessions.filter((session) => isBehind(measure, session, NOW));
          expect(sumBy(behind, measure === 'paid' ? paidOf : valueOf)).toBe(total);
        }
      }),
    );
  });

  it('months add up to their year in every zone, also for classes close to midnight', () => {
    const nearAnEdge = fc
      .tuple(fc.nat(12), fc.integer({ min: -900, max: 900 }), anyAmount)
      .map(([month, gap, rate]) => {
        const start = addMinutes(new Date(Date.UTC(2027, month)).toISOString(), gap);
        return { ...TEMPLATE, start, rate };
      });
    const range = periodOf('year', '2027-01-06');
    fc.assert(
      fc.property(fc.array(nearAnEdge), fc.constantFrom(...ZONES), (sessions, zone) => {
        for (const step of trendOf(sessions, { range, step: 'month', zone, now: NOW })) {
          const month = step.range.from.slice(0, 7);
          const own = sessions.filter(({ start }) => dayOf(start, zone).startsWith(month));
          expect(step.earnings.all.total).toBe(sumBy(own, valueOf));
        }
        const inYear = sessions.filter(({ start }) => dayOf(start, zone).startsWith('2027'));
        expect(startingIn(sessions, range, zone)).toEqual(inYear);
      }),
      { numRuns: 60 },
    );
  });

  it('their order changes nothing', () => {
    fc.assert(
      fc.property(anyClasses, (sessions) => {
        expect(earningsOf([...sessions].reverse(), NOW)).toEqual(earningsOf(sessions, NOW));
      }),
    );
  });

  it('time passing confirms nothing and leaves the total alone', () => {
    fc.assert(
      fc.property(anyClasses, fc.nat(100_000), (sessions, minutes) => {
        const before = earningsOf(sessions, NOW);
        const after = earningsOf(sessions, addMinutes(NOW, minutes));
        expect([after.all, after.actual]).toEqual([before.all, before.actual]);
        expect(after.forecast.total).toBeLessThanOrEqual(before.forecast.total);
      }),
    );
  });

  it('a trend’s steps add up to its range in every zone', () => {
    const range = periodOf('month', '2027-01-06');
    const anyStep = fc.constantFrom('day', 'week', 'month');
    fc.assert(
      fc.property(anyClasses, anyStep, fc.constantFrom(...ZONES), (sessions, step, zone) => {
        const span = spanOf(range, zone);
        const within = sessions.filter(({ start }) => isWithin(start, span));
        const steps = trendOf(sessions, { range, step, zone, now: NOW });
        expect(sumBy(steps, ({ earnings }) => earnings.all.total)).toBe(
          earningsOf(within, NOW).all.total,
        );
      }),
    );
  });
});
