import { groupBy, sumBy } from '../collections';
import { MAX_AMOUNT, toAmount, type Amount } from '../money/amount';
import { payUnder, ruleOn } from '../studios/payRule';
import type { Studio } from '../studios/studio';
import { minutesBetween, weekdayOf } from '../time/days';
import { dayOf, wallClockOf } from '../time/zones';
import type { Session } from './session';
import { byStart } from './standing';

/** What a class's rate is worked out from. */
export interface PriceList {
  studios: readonly Studio[];
  defaultRate: Amount | null;
  /** Recent classes, whose headcounts give estimates. */
  history: readonly Session[];
}

/** Enough for a change that never alters a rate. */
export const NO_PRICES: PriceList = { studios: [], defaultRate: null, history: [] };

export type Price = Pick<Session, 'rate' | 'rateSource'>;
export type Priceable = Pick<
  Session,
  'type' | 'studioId' | 'start' | 'end' | 'timeZone' | 'headcount'
>;

/** How far back a price list’s history goes. */
export const ESTIMATE_HISTORY_DAYS = 56;
const HEADCOUNTS_AVERAGED = 6;

function slotOf({ studioId, start, timeZone }: Priceable): string {
  const { day, minutes } = wallClockOf(start, timeZone);
  return `${studioId} ${weekdayOf(day)} ${minutes}`;
}

// Pricing a series asks for the same slot every week, so each history is sorted into slots once.
const headcountsByHistory = new WeakMap<readonly Session[], Map<string, Session[]>>();

function countedIn(history: readonly Session[]): Map<string, Session[]> {
  let groups = headcountsByHistory.get(history);
  if (!groups) {
    const counted = history
      .filter(({ status, headcount }) => status === 'taught' && headcount !== null)
      .sort(byStart);
    groups = new Map([
      ...groupBy(counted, ({ studioId }) => String(studioId)),
      ...groupBy(counted, slotOf),
    ]);
    headcountsByHistory.set(history, groups);
  }
  return groups;
}

/** The recent average at that weekday and time, or at the studio when the slot is new. */
function likelyHeadcount(session: Priceable, history: readonly Session[]): number {
  const groups = countedIn(history);
  const counted = groups.get(slotOf(session)) ?? groups.get(String(session.studioId)) ?? [];
  const recent = counted.slice(-HEADCOUNTS_AVERAGED);
  return Math.round(sumBy(recent, (past) => past.headcount ?? 0) / Math.max(1, recent.length));
}

/** The studio's pay on that date, else the instructor's default, else null. */
export function priceOf(session: Priceable, prices: PriceList): Price | null {
  const studio = prices.studios.find(({ id }) => id === session.studioId);
  const rule = ruleOn(studio?.payRules ?? [], dayOf(session.start, session.timeZone));
  if (!rule) {
    const rate = studio?.defaultRate ?? prices.defaultRate;
    return rate === null ? null : { rate, rateSource: 'rule' };
  }
  if (session.type === 'cover' && rule.coverRate !== null) {
    return { rate: rule.coverRate, rateSource: 'rule' };
  }
  const isEstimate = rule.kind === 'perHead' && session.headcount === null;
  const headcount = isEstimate ? likelyHeadcount(session, prices.history) : session.headcount;
  const pay = payUnder(rule, minutesBetween(session.start, session.end), headcount ?? 0);
  return {
    rate: toAmount(Math.min(pay, MAX_AMOUNT)),
    rateSource: isEstimate ? 'estimate' : 'rule',
  };
}

/** Those of these classes whose estimate is out of date, each at its new one. */
export function reestimated(sessions: readonly Session[], prices: PriceList): Session[] {
  const counted = countedIn(prices.history);
  return sessions.flatMap((session) => {
    // With no recent headcount to go by, the last estimate is still the best.
    if (session.rateSource !== 'estimate' || !counted.has(String(session.studioId))) return [];
    const price = priceOf(session, prices);
    const isStale = price?.rateSource === 'estimate' && price.rate !== session.rate;
    return isStale ? { ...session, ...price } : [];
  });
}
