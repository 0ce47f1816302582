import type { Amount } from '../money/amount';
import { formatMoney } from '../money/currency';
import { countClasses } from '../words';
import type { PayRule } from './payRule';
import type { RateChange } from './rateChange';

/** "£35.00 a class", "£32.50 an hour", "£20.00 + £3.00 a head above 4" */
export function describePay(rule: PayRule | null, currency: string): string {
  if (!rule) return 'No rate set';
  const amount = formatMoney(rule.amount, currency);
  if (rule.kind !== 'perHead') return `${amount} ${rule.kind === 'flat' ? 'a class' : 'an hour'}`;
  const above = rule.threshold > 0 ? ` above ${rule.threshold}` : '';
  return `${amount} + ${formatMoney(rule.perHead, currency)} a head${above}`;
}

/** "Minimum £25.00 · Covers £30.00", or '' when a rule has no such terms. */
export function describePayTerms(rule: PayRule, currency: string): string {
  const terms: [string, Amount | null][] = [
    ['Minimum', rule.minimum],
    ['Maximum', rule.maximum],
    ['Covers', rule.coverRate],
  ];
  return terms
    .flatMap(([name, amount]) =>
      amount === null ? [] : `${name} ${formatMoney(amount, currency)}`,
    )
    .join(' · ');
}

/** "12 scheduled classes change: £36.00 more in all." */
export function describeEffect({ repriced, difference }: RateChange, currency: string): string {
  if (repriced.length === 0) return 'No scheduled class changes.';
  const subject = repriced.length === 1 ? 'class changes' : 'classes change';
  const sum =
    difference === 0
      ? 'the same'
      : `${formatMoney(Math.abs(difference), currency)} ${difference > 0 ? 'more' : 'less'}`;
  return `${repriced.length} scheduled ${subject}: ${sum} in all.`;
}

/** "Left alone: 2 classes with a typed rate, 1 class already taught.", or ''. */
export function describeKept({ kept }: RateChange): string {
  const parts = [
    kept.typed > 0 && `${countClasses(kept.typed)} with a typed rate`,
    kept.taught > 0 && `${countClasses(kept.taught)} already taught`,
  ].filter(Boolean);
  return parts.length > 0 ? `Left alone: ${parts.join(', ')}.` : '';
}
