import { z } from 'zod';
import { MAX_AMOUNT, toAmount, toHundredths } from './amount';

export const signedAmountSchema = z
  .string({ error: 'Give the amount as text, such as "37.50".' })
  .regex(/^-?\d+(\.\d{1,2})?$/, {
    error: 'Enter an amount such as 37.50, with at most two decimal places.',
    abort: true,
  })
  .refine((amount) => Math.abs(toHundredths(amount)) <= MAX_AMOUNT, {
    error: 'The largest amount is 9,999,999.99.',
    abort: true,
  })
  .overwrite((amount) => toAmount(toHundredths(amount)));

export const amountSchema = signedAmountSchema.refine(
  (amount) => toHundredths(amount) >= 0,
  'The amount cannot be negative.',
);

/** A sum in a reply, which may pass the limit on a single amount. */
export const totalSchema = z.string().regex(/^-?\d+\.\d\d$/);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code such as GBP.');
