import { describe, expect, it } from 'vitest';
import { sumBy } from '../collections';
import { paidOf, valueOf } from '../earnings/classValue';
import { applyChanges } from '../edits/change';
import { payRuleSchema } from '../studios/payRule';
import { aSession, aStudio, at, pricesOf, sessionsFrom } from '../testing/samples';
import { checkSessionChange } from './checks';
import { planRemoval, planUpdate, revised } from './revise';

const prices = pricesOf();
const paying = (...rules) =>
  pricesOf([aStudio({ defaultRate: '35.00', payRules: rules.map((r) => payRuleSchema.parse(r)) })]);
const edit = (series, index, patch, scope, includeSettled = false) =>
  applyChanges(series, planUpdate(series[index], patch, { scope, series, includeSettled }, prices));
const starts = (sessions) => sessions.map(({ start }) => start);

describe('a weekly series', () => {
  it('keeps its wall-clock time across a clock change, until its last date inclusive', () => {
    expect(starts(sessionsFrom('2027-03-16 18:30', { until: '2027-04-06' }))).toEqual([
      '2027-03-16T18:30:00.000Z',
      '2027-03-23T18:30:00.000Z',
      '2027-03-30T17:30:00.000Z',
      '2027-04-06T17:30:00.000Z',
    ]);
  });

  it('is at 09:00 on the Sunday of the clock change too', () => {
    expect(starts(sessionsFrom('2027-03-21 09:00', { until: '2027-03-28' }))).toEqual([
      '2027-03-21T09:00:00.000Z',
      '2027-03-28T08:00:00.000Z',
    ]);
  });

  it('stops at 104 classes and offers the last possible date', () => {
    expect(sessionsFrom('2027-01-04 09:00', { until: '2028-12-25' })).toHaveLength(104);
    expect(() => sessionsFrom('2027-01-04 09:00', { until: '2029-01-01' })).toThrow(
      'The last possible date is 25 December 2028',
    );
  });

  it('does not bring back deleted weeks when later ones move', () => {
    const series = sessionsFrom('2027-02-01 09:00', { until: '2027-03-01' }).toSpliced(3, 1);
    const times = { start: at('2027-02-15 10:00'), end: at('2027-02-15 11:00') };
    const moved = edit(series, 2, times, 'later');
    expect(starts(moved)).toEqual(
      ['02-01 09:00', '02-08 09:00', '02-15 10:00', '03-01 10:00'].map((day) => at(`2027-${day}`)),
    );
    expect(moved.map(({ id }) => id)).toEqual(series.map(({ id }) => id));
  });

  it('keeps a one-off move when the series changes day', () => {
    const series = sessionsFrom('2027-03-15 09:00', { until: '2027-03-29' });
    const oneOff = { start: at('2027-03-24 12:00'), end: at('2027-03-24 13:00') };
    const tuesday = { start: at('2027-03-16 09:30'), end: at('2027-03-16 10:30') };
    expect(starts(edit(edit(series, 1, oneOff, 'this'), 0, tuesday, 'later'))).toEqual([
      tuesday.start,
      oneOff.start,
      at('2027-03-30 09:30'),
    ]);
  });

  it('leaves taught classes alone unless they are ticked in', () => {
    const series = sessionsFrom('2027-01-04 09:00', { until: '2027-03-08' }).map((session, week) =>
      week < 4 ? { ...session, status: 'taught' } : session,
    );
    expect(sumBy(edit(series, 0, { rate: '35.00' }, 'later'), valueOf)).toBe(33000);
    expect(sumBy(edit(series, 0, { rate: '35.00' }, 'later', true), valueOf)).toBe(35000);
    expect(applyChanges(series, planRemoval(series[7], { scope: 'series', series }))).toEqual(
      series.slice(0, 4).with(3, { ...series[3], isFinal: true }),
    );
  });
});

describe('a class’s rate', () => {
  const perHead = paying({ kind: 'perHead', amount: '20', perHead: '3', threshold: 4 });

  it('is the typed one, else the studio’s, else the default, else asked for', () => {
    const unpaid = [aStudio({ defaultRate: null })];
    expect(aSession('2027-01-04', { rate: '0.00' }).rate).toBe('0.00');
    expect(aSession('2027-01-04').rate).toBe('30.00');
    expect(aSession('2027-01-04', {}, pricesOf(unpaid, { defaultRate: '25.00' })).rate).toBe(
      '25.00',
    );
    expect(() => aSession('2027-01-04', {}, pricesOf(unpaid))).toThrow('Enter a rate');
  });

  it('follows hourly, per-head, capped and cover rules', () => {
    const hourly = paying({ kind: 'hourly', amount: '32.50', minimum: '20', coverRate: '45' });
    const capped = paying({ kind: 'perHead', amount: '20', perHead: '3', maximum: '50' });
    expect(aSession('2027-01-04', { minutes: 50 }, hourly).rate).toBe('27.08');
    expect(aSession('2027-01-04', { minutes: 15 }, hourly).rate).toBe('20.00');
    expect(aSession('2027-01-04', { type: 'cover' }, hourly).rate).toBe('45.00');
    expect(aSession('2027-01-04', { headcount: 12 }, perHead).rate).toBe('44.00');
    expect(aSession('2027-01-04', { headcount: 30 }, capped).rate).toBe('50.00');
  });

  it('changes on the rule’s date', () => {
    const rising = paying({ from: '2027-04-01', kind: 'flat', amount: '38' });
    const series = sessionsFrom('2027-03-31 23:30', { until: '2027-04-07' }, rising);
    expect(series.map(({ rate }) => rate)).toEqual(['35.00', '38.00']);
  });

  it('is estimated from the slot’s headcounts, and cannot be taught until one is given', () => {
    const history = [
      ['2027-01-04 09:00', 8],
      ['2027-01-11 09:00', 10],
      ['2027-01-12 19:00', 30],
    ].map(([when, headcount]) => aSession(when, { headcount, status: 'taught' }, perHead));
    const known = { ...perHead, history };
    const next = aSession('2027-01-18 09:00', {}, known);
    const now = at('2027-01-19');
    expect(next).toMatchObject({ rate: '35.00', rateSource: 'estimate' });
    expect(() => checkSessionChange(next, revised(next, { status: 'taught' }, known), now)).toThrow(
      'headcount',
    );
    expect(revised(next, { headcount: 9 }, known)).toMatchObject({ rateSource: 'rule' });
  });

  it('stays as copied when the studio’s rate changes and the class is then moved', () => {
    const session = aSession('2027-01-04 09:00');
    const dearer = pricesOf([{ ...prices.studios[0], defaultRate: '99.00' }]);
    const times = { start: at('2027-01-04 10:00'), end: at('2027-01-04 11:00') };
    expect(revised(session, times, dearer).rate).toBe('30.00');
  });
});

describe('checks', () => {
  const session = aSession('2027-01-04 09:00');
  const taught = { ...session, status: 'taught' };

  it('name what is wrong', () => {
    expect(() => aSession('2027-01-04', { minutes: 0 })).toThrow('end must be after');
    expect(() => aSession('2027-01-04', { studioId: null })).toThrow('studio class needs a studio');
    expect(() => checkSessionChange(session, taught, at('2027-01-04 08:59'))).toThrow('before it');
  });

  it('let taught be undone until the class is invoiced', () => {
    const now = at('2027-01-05');
    expect(() => checkSessionChange(taught, session, now)).not.toThrow();
    expect(() => checkSessionChange({ ...taught, invoiceId: 'x' }, session, now)).toThrow(
      'invoice',
    );
  });
});

it('counts a class as paid by its line, its booking or directly', () => {
  const session = aSession('2027-01-04', { rate: '35.00', status: 'taught' });
  expect(paidOf(session)).toBe(0);
  expect(paidOf({ ...session, invoicedAmount: '30.00', invoicedPaid: '20.00' })).toBe(2000);
  expect(paidOf({ ...session, invoicedAmount: '30.00', invoicedPaid: '30.00' })).toBe(3500);
  expect(paidOf({ ...session, paidDirectlyOn: '2027-01-04' })).toBe(3500);
  expect(paidOf({ ...session, rate: '0.00', bookedAmount: '60.00' })).toBe(6000);
});
