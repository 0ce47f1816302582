import { expect, it } from 'vitest';
import { aSession, at, sessionsFrom } from '../testing/samples';
import { mergeChange, remove, update } from './change';
import { clashesIn, settleEdit } from './clashes';
import { SESSION_KIND } from './edit';

const seen = aSession('2027-01-04 09:00');
const storing = (...sessions) => ({ studios: [], timeOff: [], sessions });

/** The stored classes once the server has merged the edit, as settled for one side. */
function outcome(changes, stored, side) {
  const byId = new Map(stored.map((session) => [session.id, session]));
  for (const change of settleEdit({ sessions: changes }, storing(...stored), side).sessions) {
    byId.set(change.record.id, mergeChange(byId.get(change.record.id), change, SESSION_KIND));
  }
  return [...byId.values()].filter(Boolean);
}

it('asks only about the contested field, and keeps the rest of the edit either way', () => {
  const mine = update(seen, { rate: '45.00', notes: 'Bands' });
  const theirs = { ...seen, rate: '50.00', title: 'Barre' };
  expect(clashesIn({ sessions: mine }, storing(theirs)).sessions).toMatchObject([
    { mine: { rate: '45.00' }, theirs: { rate: '50.00' } },
  ]);
  expect(outcome(mine, [theirs], 'mine')).toEqual([{ ...theirs, rate: '45.00', notes: 'Bands' }]);
  expect(outcome(mine, [theirs], 'theirs')).toEqual([{ ...theirs, notes: 'Bands' }]);
});

it('decides fields that belong together as one', () => {
  const cancelled = { ...seen, status: 'cancelled', cancellationFee: '20.00' };
  expect(outcome(update(seen, { status: 'taught' }), [cancelled], 'mine')).toEqual([
    { ...seen, status: 'taught' },
  ]);

  const moved = update(seen, { start: at('2027-01-04 14:00'), end: at('2027-01-04 15:00') });
  const longer = { ...seen, end: at('2027-01-04 10:30') };
  expect(outcome(moved, [longer], 'theirs')).toEqual([longer]);
});

it('settles an edit against a delete, whichever device deleted', () => {
  const edited = { ...seen, notes: 'Bands' };
  expect(outcome(update(seen, edited), [], 'mine')).toEqual([edited]);
  expect(outcome(update(seen, edited), [], 'theirs')).toEqual([]);
  expect(outcome([remove(seen)], [edited], 'mine')).toEqual([]);
  expect(outcome([remove(seen)], [edited], 'theirs')).toEqual([edited]);
});

it('changes the rest of a series when one week is left to the other device', () => {
  const series = sessionsFrom('2027-01-04 09:00', { until: '2027-01-18' });
  const raise = series.flatMap((session) => update(session, { rate: '35.00' }));
  const stored = series.with(1, { ...series[1], rate: '60.00' });
  expect(outcome(raise, stored, 'theirs').map(({ rate }) => rate)).toEqual([
    '35.00',
    '60.00',
    '35.00',
  ]);
});
