import fc from 'fast-check';
import { expect, it } from 'vitest';
import { byStart } from '../sessions/standing';
import { aSession, sessionsFrom } from '../testing/samples';
import { add, applyChanges, mergeChange, remove, update } from './change';
import { invertEdit, SESSION_KIND } from './edit';

const seen = aSession('2027-01-04 09:00');
const merge = (stored, change) => mergeChange(stored, change, SESSION_KIND);

it('merges two devices’ edits by field', () => {
  const [rate] = update(seen, { rate: '45.00' });
  expect(merge({ ...seen, status: 'taught' }, rate)).toMatchObject({
    status: 'taught',
    rate: '45.00',
  });
  expect(merge({ ...seen, rate: '45.00' }, rate).rate).toBe('45.00');
});

it('refuses to overrule the same field, or to cross an edit with a delete', () => {
  const [rate] = update(seen, { rate: '45.00' });
  expect(() => merge({ ...seen, rate: '50.00' }, rate)).toThrow('changed on another device');
  expect(() => merge(undefined, rate)).toThrow('deleted on another device');
  expect(() => merge({ ...seen, notes: 'Bring bands' }, remove(seen))).toThrow('changed');
});

it('undoes any edit exactly', () => {
  const before = sessionsFrom('2027-01-04 09:00', { until: '2027-02-08' });
  const step = fc.record({ op: fc.nat(2), index: fc.nat(20), title: fc.string() });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const changes = [];
      for (const { op, index, title } of steps) {
        const target = applyChanges(before, changes)[index];
        if (op === 0 || !target) changes.push(add(aSession('2027-03-01')));
        else changes.push(...(op === 1 ? update(target, { title }) : [remove(target)]));
      }
      const after = applyChanges(before, changes);
      const undone = applyChanges(after, invertEdit({ sessions: changes }).sessions);
      expect(undone.sort(byStart)).toEqual(before);
    }),
  );
});
