import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../collections';
import { valueOf } from '../earnings/classValue';
import { applyChanges } from '../edits/change';
import { invertEdit } from '../edits/edit';
import { likelyStudio } from '../imports/planImport';
import { toAmount } from '../money/amount';
import { priceOf } from '../sessions/pricing';
import { aSession, aStudio, at, pricesOf, sessionsFrom } from '../testing/samples';
import { addDays } from '../time/days';
import { classesAhead, planArchive } from './archive';
import { flatRule, payRuleSchema } from './payRule';
import { describeEffect, describeKept, describePay } from './payWords';
import { firstDayRepriced, payPatch, planRateChange } from './rateChange';

const studio = aStudio({ defaultRate: '35.00' });
const prices = pricesOf([studio]);
const classAt = (when, fields = {}) => aSession(when, fields, prices);
const ratesAfter = (sessions, { edit }) =>
  applyChanges(sessions, edit.sessions).map(({ rate }) => rate);
const RISE = flatRule('38.00', '2027-04-01');

describe('a rate change', () => {
  it('reaches back no further than the first date that pays differently', () => {
    const today = '2027-01-06';
    const risen = { ...studio, payRules: [RISE] };
    expect(firstDayRepriced(studio, { name: 'Renamed' }, today)).toBeUndefined();
    expect(firstDayRepriced(studio, { defaultRate: '36.00' }, today)).toBe(today);
    expect(firstDayRepriced(studio, { payRules: [RISE] }, today)).toBe('2027-04-01');
    expect(firstDayRepriced(risen, { payRules: [] }, '2027-06-01')).toBe('2027-04-01');
    expect(firstDayRepriced(studio, { payRules: [flatRule('38.00')] }, today)).toBe('');
  });

  it('starts on its date, and skips typed, taught and other studios’ classes', () => {
    const sessions = [
      classAt('2027-03-31 23:30'),
      classAt('2027-04-01 00:30'),
      classAt('2027-04-02 09:00', { rate: '35.00' }),
      classAt('2027-04-03 09:00', { status: 'taught' }),
      aSession('2027-04-04 09:00'),
    ];
    const change = planRateChange(studio, RISE, sessions, prices);
    expect(ratesAfter(sessions, change)).toEqual(['35.00', '38.00', '35.00', '35.00', '30.00']);
    expect(describeEffect(change, 'GBP')).toBe('1 scheduled class changes: £3.00 more in all.');
    expect(describeKept(change)).toBe(
      'Left alone: 1 class with a typed rate, 1 class already taught.',
    );
  });

  it('reaches a cancelled class without counting it, so that it is right when restored', () => {
    const sessions = [classAt('2027-04-05 09:00', { status: 'cancelled' })];
    const change = planRateChange(studio, RISE, sessions, prices);
    expect([ratesAfter(sessions, change), change.difference]).toEqual([['38.00'], 0]);
  });

  it('lasts until the next change', () => {
    const rising = { ...studio, payRules: [RISE] };
    const sessions = sessionsFrom('2027-03-22 09:00', { until: '2027-04-05' }, pricesOf([rising]));
    const change = planRateChange(rising, flatRule('36.00', '2027-03-29'), sessions, prices);
    expect(ratesAfter(sessions, change)).toEqual(['35.00', '36.00', '38.00']);
  });

  it('prices by the hour, by the head and for covers', () => {
    const sessions = [
      classAt('2027-04-05 09:00', { minutes: 30, headcount: 12 }),
      classAt('2027-04-06 09:00', { type: 'cover' }),
    ];
    const ratesUnder = (rule) =>
      ratesAfter(sessions, planRateChange(studio, payRuleSchema.parse(rule), sessions, prices));
    expect(ratesUnder({ kind: 'hourly', amount: '32.05' })).toEqual(['16.03', '32.05']);
    const perHead = { kind: 'perHead', amount: '20', perHead: '3', threshold: 4, coverRate: '28' };
    expect(ratesUnder(perHead)).toEqual(['44.00', '28.00']);
    expect(ratesUnder({ ...perHead, maximum: '40' })[0]).toBe('40.00');
    expect(describePay(payRuleSchema.parse(perHead), 'GBP')).toBe('£20.00 + £3.00 a head above 4');
  });

  it('in any order leaves each class at the rate of a new one, as previewed, and can be undone', () => {
    const anyRule = fc
      .tuple(fc.integer({ min: 0, max: 60 }), fc.integer({ min: 0, max: 9000 }), fc.boolean())
      .map(([days, pence, isHourly]) => ({
        ...flatRule(toAmount(pence), addDays('2027-03-01', days)),
        kind: isHourly ? 'hourly' : 'flat',
      }));
    const series = sessionsFrom('2027-03-01 09:00', { minutes: 50, until: '2027-05-03' }, prices);
    const property = fc.property(fc.array(anyRule, { maxLength: 4 }), (rules) => {
      let [current, sessions] = [studio, series];
      for (const rule of rules) {
        const { edit, difference } = planRateChange(current, rule, sessions, prices);
        const next = applyChanges(sessions, edit.sessions);
        expect(sumBy(next, valueOf) - sumBy(sessions, valueOf)).toBe(difference);
        expect(applyChanges(next, invertEdit(edit).sessions)).toEqual(sessions);
        [[current], sessions] = [applyChanges([current], edit.studios), next];
      }
      for (const one of sessions) expect(one).toMatchObject(priceOf(one, pricesOf([current])));
    });
    fc.assert(property, { numRuns: 60 });
  });

  it('makes a first flat rate the default, and no rule of the same pay', () => {
    expect(payPatch({ ...studio, defaultRate: null }, RISE)).toEqual({ defaultRate: '38.00' });
    expect(payPatch(studio, RISE)).toEqual({ payRules: [RISE] });
    expect(payPatch(studio, { ...RISE, amount: '35.00' })).toEqual({});
  });
});

it('archives without touching past or booked classes', () => {
  const booked = { ...classAt('2027-01-20 09:00'), bookingId: studio.id };
  const sessions = [classAt('2027-01-04 09:00'), classAt('2027-01-11 09:00'), booked];
  const ahead = classesAhead(studio, sessions, at('2027-01-06 12:00'));
  const statusesAfter = (choice) =>
    applyChanges(sessions, planArchive(studio, ahead, choice).sessions).map((one) => one.status);
  expect(statusesAfter('keep')).toEqual(['scheduled', 'scheduled', 'scheduled']);
  expect(statusesAfter('cancel')).toEqual(['scheduled', 'cancelled', 'scheduled']);
  expect(statusesAfter('delete')).toEqual(['scheduled', 'scheduled']);
});

it.each([
  ['Flow', 'CORE, 1 High St', 'Core'],
  ['Flow @ Core Café', '', 'Core Cafe'],
  ['Core strength', 'Core Cafe', 'Core Cafe'],
  ['Hardcore abs', '', undefined],
])('guesses the studio of %s at “%s”', (title, place, name) => {
  const studios = ['Core', 'Core Cafe'].map((one) => aStudio({ name: one }));
  expect(likelyStudio({ title, place }, studios)?.name).toBe(name);
});
