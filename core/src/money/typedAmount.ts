import { z } from 'zod';
import type { Amount } from './amount';
import { amountSchema } from './schemas';
import { symbolOf } from './currency';

export interface AmountStyle {
  currency: string;
  /** The device's decimal mark: '.' or ','. */
  decimalMark: string;
}

type Reading = { amount: string } | { problem: string };

const MALFORMED: Reading = { problem: 'Enter an amount such as 37.50.' };

function readDigits(digits: string, decimalMark: string): Reading {
  const plain = /^(\d*)(?:[.,](\d{0,2}))?$/.exec(digits);
  if (plain) {
    const [, whole, fraction] = plain;
    return whole || fraction ? { amount: `${whole || '0'}.${fraction || '0'}` } : MALFORMED;
  }
  // Groups of three, or India's twos before the last three.
  const grouped = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{0,2}))?$/.exec(digits);
  if (!grouped) {
    return /^\d*[.,]\d+$/.test(digits) ? { problem: 'Use at most two decimal places.' } : MALFORMED;
  }
  const [, whole = '', groupMark, fractionMark, fraction] = grouped;
  if (groupMark === fractionMark) return MALFORMED;
  const ungrouped = whole.replace(/\D/g, '');
  if (groupMark === decimalMark && !fractionMark && ungrouped.length === whole.length - 1) {
    return {
      problem: `${digits} could mean ${ungrouped} or about ${digits.slice(0, -1)}. Type one of those.`,
    };
  }
  return { amount: `${ungrouped}.${fraction || '0'}` };
}

function readTyped(text: string, { currency, decimalMark }: AmountStyle): Reading {
  const bare = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(symbolOf(currency).toUpperCase(), '')
    .replace(/[−–]/, '-')
    .replace(/’/g, "'")
    .trim();
  const isNegative = bare.startsWith('-');
  const reading = readDigits(isNegative ? bare.slice(1).trim() : bare, decimalMark);
  return isNegative && 'amount' in reading ? { amount: `-${reading.amount}` } : reading;
}

/** Reads an amount as people type it. Blank is null, never zero. */
export function optionalTypedAmount(
  style: AmountStyle,
  rules: z.ZodType<Amount, string> = amountSchema,
): z.ZodType<Amount | null, string> {
  return z
    .string()
    .transform((text, context) => {
      if (text.trim() === '') return null;
      const reading = readTyped(text, style);
      if ('amount' in reading) return reading.amount;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(rules.nullable());
}

export function typedAmount(
  style: AmountStyle,
  rules: z.ZodType<Amount, string> = amountSchema,
): z.ZodType<Amount, string> {
  return optionalTypedAmount(style, rules).pipe(z.string({ error: 'Enter an amount.' }));
}
