import { describe, expect, it } from 'vitest';
import { aSession, at, LONDON, nextId, STUDIO } from '../testing/samples';
import { periodOf } from '../time/periods';
import { compareWith } from './comparison';
import { insightsOf } from './insights';
import { otherIncomeOf } from './otherIncome';
import { nameTaxYear, quarterOf, quartersOf, taxYearOf } from './taxYear';

const NOW = at('2027-01-06 12:00');
const aClass = (when, rate, fields = {}, minutes = 60) => ({
  ...aSession(when, { rate, minutes }),
  ...fields,
});

describe('the change on the previous period', () => {
  const last = {
    range: periodOf('week', '2026-12-28'),
    sessions: [aClass('2026-12-30 09:00', '30.00'), aClass('2026-12-30 18:00', '200.00')],
  };
  const current = {
    range: periodOf('week', '2027-01-06'),
    sessions: [aClass('2027-01-04 09:00', '40.00'), aClass('2027-01-08 09:00', '50.00')],
  };

  it('stops both at the same point while the period is under way', () => {
    const comparison = compareWith(current, last, { now: NOW, zone: LONDON });
    expect(comparison).toEqual({ isSoFar: true, before: 3000, change: 1000 });
  });

  it.each(['2026-12-01 12:00', '2027-01-11 00:00'])('takes both whole on %s', (when) => {
    const comparison = compareWith(current, last, { now: at(when), zone: LONDON });
    expect(comparison).toEqual({ isSoFar: false, before: 23000, change: -14000 });
  });
});

describe('other income', () => {
  const sent = (invoicedAmount) => ({ invoicedAmount, invoicedPaid: '0.00' });
  const cancelled = { status: 'cancelled', cancellationFee: '20.00' };

  it.each([
    ['cancelled for a fee', cancelled, { total: 2000, fees: 2000 }],
    ['whose fee is invoiced', { ...cancelled, ...sent('20.00') }, { total: 2000, differences: 0 }],
    ['restored after a fee', { cancellationFee: '20.00' }, { total: 0 }],
    ['invoiced for less', sent('25.00'), { total: -500, differences: -500 }],
    ['on a draft for less', { invoicedAmount: '25.00' }, { total: 0 }],
    ['cancelled after invoicing', { status: 'cancelled', ...sent('30.00') }, { total: 3000 }],
  ])('is right for a £30 class %s', (_, fields, income) => {
    expect(otherIncomeOf([aClass('2027-01-04', '30.00', fields)], [])).toMatchObject(income);
  });
});

it('weighs a studio by its hours, covers and cancellations', () => {
  const sessions = [
    aClass('2027-01-04 09:00', '32.50', {}, 50),
    aClass('2027-01-05 09:00', '42.50', { type: 'cover' }, 45),
    aClass('2027-01-06 09:00', '30.00', { status: 'cancelled', cancellationFee: '20.00' }),
    aClass('2027-01-07 09:00', '30.00', { status: 'cancelled', timeOffId: nextId() }),
    aClass('2027-01-08 09:00', '25.00', { type: 'private', studioId: null }),
  ];
  expect(insightsOf(sessions, NOW)).toMatchObject([
    {
      studioId: STUDIO.id,
      income: 7500,
      share: 0.75,
      classCount: 2,
      minutes: 95,
      perHour: 4737,
      covers: { count: 1, income: 4250 },
      cancellations: { count: 1, cost: 1000 },
      timeOff: { count: 1, cost: 3000 },
    },
    { studioId: null, share: 0.25, perHour: 2500 },
  ]);
});

describe('a tax year', () => {
  it.each([
    ['2027-04-05', '04-06', '2026-04-06', '2027-04-05', '2026–27', 4],
    ['2027-04-06', '04-06', '2027-04-06', '2028-04-05', '2027–28', 1],
    ['2028-02-29', '03-01', '2027-03-01', '2028-02-29', '2027–28', 4],
    ['2027-07-01', '01-01', '2027-01-01', '2027-12-31', '2027', 3],
  ])('holds %s when it starts on %s', (day, start, from, to, name, quarter) => {
    const year = taxYearOf(day, start);
    expect([year, nameTaxYear(year), quarterOf(day, start)]).toEqual([{ from, to }, name, quarter]);
  });

  it('has quarters with no gap, also from the 31st', () => {
    expect(quartersOf(taxYearOf('2027-01-06', '08-31'))).toEqual([
      { from: '2026-08-31', to: '2026-11-29' },
      { from: '2026-11-30', to: '2027-02-27' },
      { from: '2027-02-28', to: '2027-05-30' },
      { from: '2027-05-31', to: '2027-08-30' },
    ]);
  });
});
