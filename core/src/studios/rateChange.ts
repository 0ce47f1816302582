import { compareText, sumBy } from '../collections';
import { update } from '../edits/change';
import type { Edit } from '../edits/edit';
import { toHundredths, type Amount, type Hundredths } from '../money/amount';
import { priceOf, type PriceList } from '../sessions/pricing';
import type { Session } from '../sessions/session';
import type { Day } from '../time/days';
import { dayOf } from '../time/zones';
import { flatRule, isSamePay, ruleOn, type PayRule } from './payRule';
import { payOn, type Studio, type StudioFields } from './studio';

export interface RateChange {
  edit: Edit;
  /** The scheduled classes whose rate changes, as they were, each with its new rate. */
  repriced: { session: Session; rate: Amount }[];
  /** What that adds to, or takes from, their value. */
  difference: Hundredths;
  /** How many classes on the same dates keep their rate, and why. */
  kept: { typed: number; taught: number };
}

function isRepriceable({ status, rateSource, invoiceId, paidDirectlyOn }: Session): boolean {
  // Cancelled classes follow too, so that one restored later has the right rate.
  return status !== 'taught' && rateSource !== 'typed' && !invoiceId && !paidDirectlyOn;
}

function paysDifferently(before: Studio, after: Studio, day: Day, defaultFrom: Day): boolean {
  const hasRule = [before, after].some(({ payRules }) => ruleOn(payRules, day));
  return (hasRule || day >= defaultFrom) && !isSamePay(payOn(before, day), payOn(after, day));
}

/** The first date whose pay a change alters: '' for all along, and nothing if it alters none. */
export function firstDayRepriced(
  studio: Studio,
  patch: Partial<StudioFields>,
  defaultFrom: Day,
): Day | undefined {
  const after = { ...studio, ...patch };
  const ruleDays = [...studio.payRules, ...after.payRules].map(({ from }) => from ?? '');
  return ['', defaultFrom, ...ruleDays]
    .sort()
    .find((day) => paysDifferently(studio, after, day, defaultFrom));
}

/**
 * Changes a studio, and with it the rate of its classes on the dates whose pay is now different.
 * The default rate has no date of its own, so a new one reaches the classes from `defaultFrom` on.
 */
export function planStudioChange(
  studio: Studio,
  patch: Partial<StudioFields>,
  sessions: readonly Session[],
  prices: PriceList,
  defaultFrom: Day,
): RateChange {
  const after = { ...studio, ...patch };
  const reached = sessions.filter(
    (session) =>
      session.studioId === studio.id &&
      paysDifferently(studio, after, dayOf(session.start, session.timeZone), defaultFrom),
  );
  const newPrices = { ...prices, studios: [after] };
  const priced = reached
    .filter(isRepriceable)
    .map((session) => ({ session, price: priceOf(session, newPrices) ?? session }));
  const repriced = priced
    .filter(({ session, price }) => session.status === 'scheduled' && price.rate !== session.rate)
    .map(({ session, price }) => ({ session, rate: price.rate }));

  return {
    edit: {
      studios: update(studio, patch),
      sessions: priced.flatMap(({ session, price }) => update(session, price)),
    },
    repriced,
    difference: sumBy(
      repriced,
      ({ session, rate }) => toHundredths(rate) - toHundredths(session.rate),
    ),
    kept: {
      typed: reached.filter((one) => one.status === 'scheduled' && one.rateSource === 'typed')
        .length,
      taught: reached.filter(({ status }) => status === 'taught').length,
    },
  };
}

/** The rules in date order with one added. It replaces any that starts on the same day. */
function withRule(rules: readonly PayRule[], rule: PayRule): PayRule[] {
  return [...rules.filter(({ from }) => from !== rule.from), rule].sort((a, b) =>
    compareText(a.from ?? '', b.from ?? ''),
  );
}

/** What to change for a studio to pay by a rule from its date. A first flat rate needs no rule. */
export function payPatch(studio: Studio, rule: PayRule | null): Partial<StudioFields> {
  if (!rule) return { defaultRate: null };
  if (isSamePay(payOn(studio, rule.from ?? ''), rule)) return {};
  const isFirst = studio.defaultRate === null && studio.payRules.length === 0;
  return isFirst && isSamePay(rule, flatRule(rule.amount))
    ? { defaultRate: rule.amount }
    : { payRules: withRule(studio.payRules, rule) };
}

/** A studio pays by a new rule from that rule's date. Nothing is saved: `edit` does that. */
export function planRateChange(
  studio: Studio,
  rule: PayRule,
  sessions: readonly Session[],
  prices: PriceList,
): RateChange {
  const payRules = withRule(studio.payRules, rule);
  return planStudioChange(studio, { payRules }, sessions, prices, rule.from ?? '');
}
