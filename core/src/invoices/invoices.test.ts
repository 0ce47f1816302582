import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumBy } from '../collections';
import { toAmount, toHundredths } from '../money/amount';
import { aSession, LONDON, nextId } from '../testing/samples';
import { differencesThatFit } from './classChanges';
import { invoiceFileName } from './letters';
import { payerAccounts, usualDaysToPay } from './payers';
import { allocate } from './settling';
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
  const cover = aSession('2027-07-01 00:30', { type: 'cover', coveredFor: 'Mia', headcount: 9 });
  expect(lineFor(cover, LONDON)).toMatchObject({
    date: '2027-07-01',
    time: '00:30',
    description: 'Flow (cover for Mia, 9 attended)',
  });
});

const aSummary = (fields) => ({
  studioId: null,
  payerName: 'Jo',
  payerKey: 'client:jo',
  number: 'INV-0001',
  status: 'sent',
  issueDate: '2027-03-01',
  balance: '10.00',
  credit: '0.00',
  paidOn: null,
  overdue: false,
  ...fields,
});

it('spreads a transfer in full, and reaches an invoice only when those before it are settled', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9000 })), fc.nat(), (balances, choice) => {
      const invoices = balances.map((balance, index) =>
        aSummary({ number: `A${9998 + index}`, balance: toAmount(balance) }),
      );
      const amount = choice % (sumBy(balances, Number) + 1);
      const shares = allocate(amount, [aSummary({ status: 'draft' }), ...invoices.toReversed()]);
      expect(sumBy(shares, (share) => share.amount)).toBe(amount);
      expect(shares.map(({ invoice }) => invoice)).toEqual(invoices.slice(0, shares.length));
      for (const share of shares.slice(0, -1))
        expect(toAmount(share.amount)).toBe(share.invoice.balance);
    }),
  );
});

it('takes the usual wait as the median, so one late payment does not skew it', () => {
  const paidOn = (day) => aSummary({ status: 'paid', paidOn: day });
  expect(usualDaysToPay([aSummary({})])).toBeNull();
  expect(usualDaysToPay(['2027-03-08', '2027-09-01', '2027-03-11'].map(paidOn))).toBe(10);
  expect(usualDaysToPay([paidOn('2027-02-20')])).toBe(0);
});

it('counts only sent invoices as owed', () => {
  const invoices = [
    { status: 'draft' },
    {},
    { status: 'partPaid', overdue: true },
    { status: 'void', credit: '5.00' },
  ];
  expect(payerAccounts(invoices.map(aSummary))).toMatchObject([
    { owed: '20.00', overdue: '10.00', credit: '5.00' },
  ]);
});

it('takes every extra charge, and credits only while the total stays at or above zero', () => {
  const differences = ['-45.00', '-38.00', '8.00', '-0.01'].map((amount) => ({ amount }));
  expect(differencesThatFit(differences, toHundredths('30'))).toEqual(differences.slice(1, 3));
});

it('names a file safely, whatever the payer is called', () => {
  const nameFor = (payerName) => invoiceFileName({ number: '../7', revision: 2, payerName });
  expect(nameFor('A/B: Tŷ?.')).toBe('7 rev 2 A B Tŷ.pdf');
  expect(new TextEncoder().encode(nameFor('🧘'.repeat(60))).length).toBeLessThan(255);
});
