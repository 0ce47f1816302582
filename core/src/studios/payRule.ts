import { z } from 'zod';
import { changedFields } from '../edits/change';
import { prorate, toHundredths, type Amount, type Hundredths } from '../money/amount';
import { amountSchema } from '../money/schemas';
import type { Day } from '../time/days';
import { daySchema } from '../time/schemas';

export const headcountSchema = z
  .int('Enter a whole number of people.')
  .min(0, 'The headcount cannot be negative.')
  .max(9999, 'The largest headcount is 9,999.');

export const payRuleSchema = z
  .object({
    /** The first day it applies; null for "from the beginning". */
    from: daySchema.nullable().default(null),
    kind: z.enum(['flat', 'hourly', 'perHead']),
    /** Per class, per hour, or the base before heads are counted. */
    amount: amountSchema,
    perHead: amountSchema.default('0.00'),
    /** Heads up to this many are included in the base. */
    threshold: headcountSchema.default(0),
    minimum: amountSchema.nullable().default(null),
    maximum: amountSchema.nullable().default(null),
    /** A flat amount paid for a cover in place of all the above. */
    coverRate: amountSchema.nullable().default(null),
  })
  .refine(
    ({ minimum, maximum }) =>
      minimum === null || maximum === null || toHundredths(minimum) <= toHundredths(maximum),
    { error: 'The maximum cannot be below the minimum.', path: ['maximum'] },
  );
export type PayRule = z.infer<typeof payRuleSchema>;

export function ruleOn(rules: readonly PayRule[], day: Day): PayRule | null {
  let latest: PayRule | null = null;
  for (const rule of rules) {
    const from = rule.from ?? '';
    if (from <= day && from >= (latest?.from ?? '')) latest = rule;
  }
  return latest;
}

export function payUnder(rule: PayRule, minutes: number, headcount: number): Hundredths {
  const amount = toHundredths(rule.amount);
  const pay = {
    flat: amount,
    hourly: prorate(amount, minutes, 60),
    perHead: amount + toHundredths(rule.perHead) * Math.max(0, headcount - rule.threshold),
  }[rule.kind];
  const capped = rule.maximum === null ? pay : Math.min(pay, toHundredths(rule.maximum));
  return Math.max(capped, toHundredths(rule.minimum ?? '0'));
}

export function flatRule(amount: Amount, from: Day | null = null): PayRule {
  return {
    from,
    kind: 'flat',
    amount,
    perHead: '0.00',
    threshold: 0,
    minimum: null,
    maximum: null,
    coverRate: null,
  };
}

/** Whether two rules pay alike, whenever each starts. */
export function isSamePay(a: PayRule | null, b: PayRule | null): boolean {
  return a && b ? Object.keys(changedFields(a, { ...b, from: a.from })).length === 0 : a === b;
}
