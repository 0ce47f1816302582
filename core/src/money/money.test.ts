import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import '../testing/samples';
import { MAX_AMOUNT, prorate, toAmount, toHundredths } from './amount';
import { amountSchema } from './schemas';
import { formatMoney } from './currency';
import { optionalTypedAmount, typedAmount } from './typedAmount';

const british = { currency: 'GBP', decimalMark: '.' };
const german = { currency: 'EUR', decimalMark: ',' };
const problem = (schema, text) => schema.safeParse(text).error?.issues[0].message;

describe('amounts', () => {
  it('survive the trip to text and back', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e12, max: 1e12 }), (hundredths) => {
        expect(toHundredths(toAmount(hundredths))).toBe(hundredths);
      }),
    );
  });

  it('round halves up, once', () => {
    expect(prorate(3205, 30, 60)).toBe(1603);
    expect(prorate(3250, 50, 60)).toBe(2708);
  });

  it('are made canonical, and refused when malformed', () => {
    expect(['40', '40.5', '0'].map((text) => amountSchema.parse(text))).toEqual([
      '40.00',
      '40.50',
      '0.00',
    ]);
    expect(problem(amountSchema, '1.005')).toMatch(/two decimal places/);
    expect(problem(amountSchema, '-1')).toMatch(/negative/);
    expect(problem(amountSchema, '1e3')).toMatch(/such as/);
    expect(problem(amountSchema, '9'.repeat(400))).toMatch(/largest/);
  });

  it('print with pence and groups', () => {
    expect(formatMoney(125000, 'GBP')).toBe('£1,250.00');
    expect(formatMoney('-10.00', 'GBP')).toBe('−£10.00');
    expect(formatMoney(0, 'CHF')).toBe('CHF\u00a00.00');
  });
});

describe('typed amounts', () => {
  it.each([
    ['37.5', '37.50'],
    ['37,50', '37.50'],
    [' £37.50 ', '37.50'],
    ['37.50 gbp', '37.50'],
    ['３７．５', '37.50'],
    ['1,250.00', '1250.00'],
    ['1.250,00', '1250.00'],
    ['1\u202f250,00', '1250.00'],
    ['1,250', '1250.00'],
    ['1,25,000', '125000.00'],
    ['.5', '0.50'],
    ['37.', '37.00'],
    ['0', '0.00'],
  ])('reads %s as %s', (text, amount) => {
    expect(typedAmount(british).parse(text)).toBe(amount);
  });

  it('refuses what could mean two things on that device', () => {
    expect(problem(typedAmount(british), '1.250')).toMatch(/could mean 1250 or about 1.25/);
    expect(problem(typedAmount(german), '1,250')).toMatch(/could mean/);
    expect(typedAmount(german).parse('1.250')).toBe('1250.00');
  });

  it.each(['abc', '37 50', '50p', '€40', '1,250,00', '3.7.5', '.', '0,250', '-5'])(
    'refuses %s',
    (text) => expect(typedAmount(british).safeParse(text).success).toBe(false),
  );

  it('takes blank as not set', () => {
    expect(optionalTypedAmount(british).parse('  ')).toBeNull();
    expect(problem(typedAmount(british), '')).toBe('Enter an amount.');
  });

  it('reads back whatever the app prints, with either decimal mark', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT }),
        fc.constantFrom(british, german),
        (hundredths, style) => {
          const amount = toAmount(hundredths);
          const forms = [amount, amount.replace('.', ','), formatMoney(amount, style.currency)];
          for (const form of forms) expect(typedAmount(style).parse(form)).toBe(amount);
        },
      ),
    );
  });
});
