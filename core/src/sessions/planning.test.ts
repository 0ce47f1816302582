import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyChanges } from '../edits/change';
import { editSchema, invertEdit } from '../edits/edit';
import { payRuleSchema } from '../studios/payRule';
import {
  aSession,
  aStudio,
  at,
  LONDON,
  nextId,
  pricesOf,
  sessionsFrom,
  STUDIO,
  ZONES,
} from '../testing/samples';
import { addDays, addMinutes, weekdayOf } from '../time/days';
import { wallClockOf } from '../time/zones';
import { findClashes } from './clashes';
import { planConfirmation, toConfirm } from './confirm';
import { createOnWeekdays } from './create';
import { extensionOf, endingSeries, planExtension, undecidedSeries } from './extend';
import { classesDuring, planReturn, planTimeOff } from './planTimeOff';
import { recentClasses } from './recent';
import { planRemoval, revised } from './revise';
import { describeSeries } from './seriesWords';

const prices = pricesOf();
const elsewhere = nextId();
const statuses = (sessions) => sessions.map(({ status }) => status);
const away = (from, to, studioIds = null) => ({ id: nextId(), from, to, studioIds });
const onWeekdays = (when, weekdays, untilDate, timeZone = LONDON) => {
  const start = at(when, timeZone);
  const input = { id: nextId(), type: 'studio', studioId: STUDIO.id, title: 'Flow', timeZone };
  return createOnWeekdays(
    { ...input, start, end: addMinutes(start, 60) },
    { weekdays, untilDate },
    prices,
  );
};

describe('a time that the clocks skip', () => {
  const clocks = (sessions) => sessions.map(({ start }) => wallClockOf(start, LONDON).minutes);

  it('moves only that class, even the first', () => {
    const { id, type, studioId, title, start, end, timeZone } = aSession('2027-03-28 01:30');
    const input = { id, type, studioId, title, start, end, timeZone, clock: 90 };
    const series = createOnWeekdays(input, { weekdays: [6, 0], untilDate: '2027-04-05' }, prices);
    expect(clocks(series)).toEqual([150, 90, 90, 90]);
  });

  it('is not carried on when that class is the last', () => {
    const series = sessionsFrom('2027-03-14 01:30', { until: '2027-03-28' });
    expect(clocks(extensionOf(series[2], 2, prices, { series }))).toEqual([90, 90]);
  });
});

describe('several weekdays', () => {
  it('make one series each, of as many classes as weeks, at one wall-clock time', () => {
    const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
    const weeks = fc.integer({ min: 1, max: 20 });
    fc.assert(
      fc.property(
        fc.nat(365),
        weekdays,
        weeks,
        fc.constantFrom(...ZONES),
        (offset, days, count, zone) => {
          const day = addDays('2027-01-01', offset);
          const all = onWeekdays(`${day} 18:30`, days, addDays(day, count * 7 - 1), zone);
          const clocks = all.map(({ start }) => wallClockOf(start, zone));
          expect(new Set(all.map(({ id }) => id)).size).toBe(days.length * count);
          expect(new Set(all.map(({ seriesId }) => seriesId)).size).toBe(days.length);
          expect(new Set(clocks.map((clock) => weekdayOf(clock.day)))).toEqual(new Set(days));
          expect(new Set(clocks.map(({ minutes }) => minutes))).toEqual(new Set([1110]));
        },
      ),
      { numRuns: 40 },
    );
  });

  it('name a weekday that the dates leave out', () => {
    expect(() => onWeekdays('2027-01-06 09:00', [2, 0], '2027-01-08')).toThrow('first Monday');
  });

  it('are previewed by count, worth and last day', () => {
    const series = sessionsFrom('2027-01-12 09:00', { until: '2027-03-30', rate: '35.00' });
    expect(describeSeries(series, 'GBP', '2027-01-06')).toBe(
      '12 classes, £420.00, last on 30 March',
    );
    expect(describeSeries(series, 'GBP', '2026-12-06')).toContain('30 March 2027');
  });
});

describe('time off', () => {
  const week = [
    aSession('2027-08-01 23:30'),
    aSession('2027-08-02 00:00'),
    aSession('2027-08-03 09:00', { status: 'taught' }),
    aSession('2027-08-04 09:00', { status: 'cancelled' }),
    { ...aSession('2027-08-05 09:00'), bookingId: nextId() },
    aSession('2027-08-08 23:30', { type: 'private', studioId: null, rate: '50.00' }),
  ];
  const holiday = away('2027-08-02', '2027-08-08');
  const edit = planTimeOff(holiday, week, LONDON);
  const off = applyChanges(week, edit.sessions);

  it('cancels the scheduled classes of its days, and leaves booked ones to be told', () => {
    expect(edit.sessions.map(({ record }) => record)).toEqual([week[1], week[5]]);
    expect(classesDuring(holiday, week, LONDON).booked).toEqual([week[4]]);
    expect(classesDuring({ ...holiday, studioIds: [STUDIO.id] }, week, LONDON).lost).toEqual([
      week[1],
    ]);
  });

  it('is undone or restored exactly, reviving nothing cancelled for another reason', () => {
    expect(applyChanges(off, invertEdit(edit).sessions)).toEqual(week);
    expect(applyChanges(off, planReturn(holiday, off, [holiday], LONDON).sessions)).toEqual(week);
  });

  it('hands a class to other time off that still covers it', () => {
    const weekend = away('2027-08-07', '2027-08-08');
    const back = applyChanges(off, planReturn(holiday, off, [holiday, weekend], LONDON).sessions);
    expect(back[1].status).toBe('scheduled');
    expect(back[5]).toMatchObject({ status: 'cancelled', timeOffId: weekend.id });
  });
});

describe('extending a series', () => {
  const series = sessionsFrom('2027-03-02 18:30', { until: '2027-03-23' });
  const last = series[3];

  it('is offered in its last three weeks, until it is done', () => {
    expect(endingSeries(series, at('2027-03-01'))).toEqual([]);
    expect(endingSeries(series, at('2027-03-10'))).toEqual([last]);
    expect(endingSeries([...series, ...extensionOf(last, 4, prices)], at('2027-03-10'))).toEqual(
      [],
    );
  });

  it('gives what a longer series would have been, even after its last class was moved', () => {
    const longer = sessionsFrom('2027-03-02 18:30', { until: '2027-04-06', id: series[0].id });
    const moved = {
      ...last,
      start: at('2027-03-24 07:00'),
      end: at('2027-03-24 08:00'),
      moved: true,
    };
    expect(extensionOf(moved, 2, prices, { series: series.with(3, moved) })).toEqual(
      longer.slice(4),
    );
  });

  it('does not repeat a rate, title or length that only its last class had', () => {
    const oneOff = { ...last, title: 'Easter special', rate: '80.00', rateSource: 'typed' };
    expect(extensionOf(oneOff, 1, prices, { series: series.with(3, oneOff) })).toMatchObject([
      { title: 'Flow', rate: '30.00' },
    ]);
  });

  it('keeps time off free', () => {
    const timeOff = [away('2027-04-05', '2027-04-11')];
    const added = extensionOf(last, 3, prices, { timeOff });
    expect(statuses(added)).toEqual(['scheduled', 'cancelled', 'scheduled']);
    expect(describeSeries(added, 'GBP', '2027-03-10')).toContain('1 cancelled for time off');
  });

  it('carries on as a new series past 104 classes', () => {
    const full = sessionsFrom('2027-01-04 09:00', { until: '2028-12-18' });
    const added = editSchema
      .parse(planExtension(full[102], 3, prices))
      .sessions.map(({ record }) => record);
    expect(added.map(({ seriesIndex }) => seriesIndex)).toEqual([103, 0, 1]);
    expect(added[1].seriesId).not.toBe(full[0].seriesId);
    expect(endingSeries([...full, ...added], at('2028-12-10'))).toEqual([]);
    expect(extensionOf(added[0], 2, prices, { later: added })).toEqual([]);
  });
});

it('warns of overlaps, and of under half an hour between two studios', () => {
  const planned = aSession('2027-01-04 09:00');
  const gapsTo = (when, fields = {}) =>
    findClashes([planned], [planned, aSession(when, { rate: '1.00', ...fields })]).map(
      ({ gap }) => gap,
    );
  expect(gapsTo('2027-01-04 09:59')).toEqual([null]);
  expect(gapsTo('2027-01-04 09:30', { status: 'cancelled' })).toEqual([]);
  expect(gapsTo('2027-01-04 10:00')).toEqual([]);
  expect(gapsTo('2027-01-04 10:00', { studioId: elsewhere })).toEqual([0]);
  expect(gapsTo('2027-01-04 07:45', { studioId: elsewhere })).toEqual([15]);
  expect(gapsTo('2027-01-04 10:30', { studioId: elsewhere })).toEqual([]);
});

it('offers one of each recent class, with one-offs first until a studio is chosen', () => {
  const sessions = [
    ...sessionsFrom('2026-12-02 09:00', { until: '2027-01-27' }),
    aSession('2026-12-20 09:00', { type: 'cover', title: 'Barre' }),
    aSession('2027-01-05 09:00', { title: 'Called off', status: 'cancelled' }),
    aSession('2026-12-01 09:00', { type: 'private', studioId: null, title: 'Tom', rate: '55.00' }),
  ];
  const titles = (type, studioId) =>
    recentClasses(sessions, { type, studioId }, at('2027-01-06')).map(({ title }) => title);
  expect(titles('studio', null)).toEqual(['Barre', 'Tom', 'Flow']);
  expect(titles('studio', STUDIO.id)).toEqual(['Flow', 'Barre']);
  expect(titles('cover', STUDIO.id)).toEqual(['Barre', 'Flow']);
  expect(titles('private', null)).toEqual(['Tom']);
});

it('confirms in bulk at the pay that each headcount gives, leaving estimates waiting', () => {
  const rule = payRuleSchema.parse({ kind: 'perHead', amount: '20', perHead: '3', threshold: 4 });
  const perHead = pricesOf([aStudio({ payRules: [rule] })]);
  const week = sessionsFrom('2027-01-04 09:00', { until: '2027-01-18' }, perHead);
  const headcounts = new Map([
    [week[0].id, 12],
    [week[1].id, 0],
  ]);
  expect(applyChanges(week, planConfirmation(week, headcounts, perHead))).toMatchObject([
    { status: 'taught', rate: '44.00' },
    { status: 'taught', rate: '20.00' },
    { status: 'scheduled', rateSource: 'estimate' },
  ]);
});

it('never lets a paid fee stand for a paid class, or the other way round', () => {
  const paidDirectlyOn = '2027-01-04';
  const fee = aSession('2027-01-04', {
    status: 'cancelled',
    cancellationFee: '10.00',
    paidDirectlyOn,
  });
  const paid = aSession('2027-01-04', { status: 'taught', paidDirectlyOn });
  expect(revised(fee, { status: 'taught' }, prices).paidDirectlyOn).toBeNull();
  expect(revised(fee, { cancellationFee: null }, prices).paidDirectlyOn).toBeNull();
  expect(
    revised(paid, { status: 'cancelled', cancellationFee: '10.00' }, prices).paidDirectlyOn,
  ).toBeNull();
});

it('stops offering more weeks of a series that was cut short, until that is undone', () => {
  const series = sessionsFrom('2027-03-01 09:00', { until: '2027-03-22' });
  const offered = (sessions) => undecidedSeries(sessions, at('2027-03-02')).length;
  const removal = (from, week, scope) => planRemoval(from[week], { scope, series: from });
  const cut = applyChanges(series, removal(series, 3, 'later'));
  expect(offered(cut)).toBe(0);
  expect(offered(applyChanges(cut, removal(cut, 2, 'this')))).toBe(0);
  expect(offered(applyChanges(series, removal(series, 3, 'this')))).toBe(1);
  const undo = invertEdit({ sessions: removal(series, 3, 'later') });
  expect(applyChanges(cut, undo.sessions)).toEqual(series);
});

it('lists classes that wait for a headcount before the rest of those to confirm', () => {
  const [first, second, third, ahead] = sessionsFrom('2027-03-01 09:00', { until: '2027-03-22' });
  const uncounted = { ...third, rateSource: 'estimate' };
  const waiting = toConfirm([first, second, uncounted, ahead], at('2027-03-16'));
  expect(waiting).toEqual([uncounted, first, second]);
});
