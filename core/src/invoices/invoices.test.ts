import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toAmount } from '../money/amount';
import { aSession, LONDON, nextId } from '../testing/samples';
import { coverLines, lineFor, totalOf } from './lines';

const aLine = (amount, date = null) => ({ id: nextId(), amount, date });
const coverOf = (lines, paid) => lines.map(({ id }) => coverLines(lines, paid).get(id));

it('fills the oldest lines first and undated ones last', () => {
  const lines = [aLine('5.00'), aLine('45.00', '2027-03-09'), aLine('30.00', '2027-03-02')];
  expect(coverOf(lines, 5000)).toEqual([0, 2000, 3000]);
});

it('counts a discount as paid from the start', () => {
  const lines = [aLine('30.00', '2027-03-02'), aLine('75.00', '2027-03-09'), aLine('-10.00')];
  expect(coverOf(lines, 0)).toEqual([1000, 0, -1000]);
  expect(coverOf(lines, 9500)).toEqual([3000, 7500, -1000]);
});

it('spreads exactly what was paid', () => {
  const amounts = fc.array(fc.integer({ min: -2000, max: 9000 }));
  fc.assert(
    fc.property(amounts, fc.nat(), (hundredths, choice) => {
      const lines = hundredths.map((amount) => aLine(toAmount(amount)));
      fc.pre(totalOf(lines) >= 0);
      const paid = choice % (totalOf(lines) + 1);
      expect(coverOf(lines, paid).reduce((a, b) => a + b, 0)).toBe(paid);
    }),
  );
});

it('dates and describes a line in the home zone', () => {
  const cover = aSession('2027-07-01 00:30', { type: 'cover', coveredFor: 'Mia' });
  expect(lineFor(cover, LONDON)).toMatchObject({
    date: '2027-07-01',
    time: '00:30',
    description: 'Flow (cover for Mia)',
  });
});
