import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { byStart } from '../sessions/standing';
import { aSession, aStudio, LONDON, nextId } from '../testing/samples';
import { endsWithLastMonth, lastMonthOf, planMonthEnd, splitByRange } from './ranges';
import { gatherUnbilled, planDraft } from './ready';

const studios = [
  aStudio({ id: 'b', name: 'Zen Den' }),
  aStudio({ id: 'a', name: 'Älska Yoga' }),
  aStudio({ id: 'gone', name: 'Closed', archived: true }),
];
const template = aSession('2027-06-10 09:00');
const taught = (start, fields = {}) => ({
  ...template,
  id: nextId(),
  start,
  status: 'taught',
  studioId: 'a',
  rate: '30.00',
  ...fields,
});
const privately = (clientName) => ({ type: 'private', studioId: null, clientName });
const JUNE = '2027-06-10T09:00:00.000Z';

describe('what is ready to invoice', () => {
  it('lists studios in use by name, then clients, however their names were typed', () => {
    const sessions = [taught(JUNE, privately('ana lópez')), taught(JUNE, privately('Ana López'))];
    const payers = gatherUnbilled(studios, sessions, []);
    expect(payers.map(({ payerName, billable }) => [payerName, billable.length])).toEqual([
      ['Älska Yoga', 0],
      ['Zen Den', 0],
      ['Ana López', 2],
    ]);
  });

  it('keeps an archived studio for as long as it has classes to invoice', () => {
    const payers = gatherUnbilled(studios, [taught(JUNE, { studioId: 'gone' })], []);
    expect(payers.map(({ payerName }) => payerName)).toContain('Closed');
  });

  it('charges a cancelled class its fee, and holds back a credit that does not fit', () => {
    const sessions = [
      taught(JUNE),
      taught(JUNE, { status: 'cancelled', cancellationFee: '20.00' }),
    ];
    const [small, large] = [{ amount: '-5.00' }, { amount: '-60.00' }];
    expect(planDraft({}, sessions, [large, small])).toMatchObject({
      total: 4500,
      differences: [small],
    });
  });

  it('fills an invoice to 1,000 lines and counts the rest', () => {
    const plan = planDraft(
      {},
      Array.from({ length: 1003 }, () => taught(JUNE)),
      [{ amount: '5.00' }],
    );
    expect(plan).toMatchObject({ total: 3_000_000, overflow: 3, differences: [] });
  });
});

describe('month end', () => {
  it('ends a month at midnight in the home zone', () => {
    const [may, june] = [taught('2027-05-31T22:59:00.000Z'), taught('2027-05-31T23:00:00.000Z')];
    const split = splitByRange([may, june], lastMonthOf('2027-06-30'), LONDON);
    expect(split).toEqual({ earlier: [], within: [may], later: [june] });
  });

  it('means last month until the 20th, unless nothing is left from it', () => {
    const payers = gatherUnbilled(studios, [taught(JUNE)], []);
    const days = ['2027-06-11', '2027-07-20', '2027-07-21'];
    expect(days.map((day) => endsWithLastMonth(payers, day, LONDON))).toEqual([false, true, false]);
  });

  it('puts every class on one invoice or says why not', () => {
    const anyClass = fc
      .record({
        day: fc.integer({ min: 1, max: 90 }),
        status: fc.constantFrom('taught', 'scheduled'),
        payer: fc.constantFrom(
          { studioId: 'a' },
          { studioId: 'gone' },
          privately('Bo'),
          privately(null),
        ),
      })
      .map(({ day, status, payer }) =>
        taught(new Date(Date.UTC(2027, 3, day, 23)).toISOString(), { status, ...payer }),
      );
    fc.assert(
      fc.property(fc.array(anyClass), fc.constantFrom(null, '2027-05-31'), (sessions, lastDay) => {
        const payers = gatherUnbilled(studios, sessions.sort(byStart), []);
        const { plans, unnamed, later, unconfirmed } = planMonthEnd(payers, lastDay, LONDON);
        const placed = [...plans.flatMap((plan) => plan.sessions), ...unnamed, ...later];
        expect(placed.sort(byStart)).toEqual(sessions.filter(({ status }) => status === 'taught'));
        expect(unconfirmed.every(({ status }) => status === 'scheduled')).toBe(true);
      }),
      { seed: 4 },
    );
  });
});
