import type { Session } from '../sessions/session';
import { byStart } from '../sessions/standing';
import { addMonths, partsOf, type Day } from '../time/days';
import { periodOf, spanOf, type DayRange } from '../time/periods';
import { lineCountOf, planDraft, type DraftPlan, type Unbilled } from './ready';

/** From this date in a month, "month end" means the end of this one. */
const TURNING_DATE = 21;

export interface SplitByRange {
  earlier: Session[];
  within: Session[];
  later: Session[];
}

export interface MonthEndPlan {
  plans: DraftPlan[];
  /** The rest is what the plans leave out: no client's name, not yet taught, past the last day. */
  unnamed: Session[];
  unconfirmed: Session[];
  later: Session[];
}

export function lastMonthOf(today: Day): DayRange {
  return periodOf('month', addMonths(today, -1));
}

/** With no range, everything is within. */
export function splitByRange(
  sessions: readonly Session[],
  range: DayRange | null,
  homeZone: string,
): SplitByRange {
  const span = range && spanOf(range, homeZone);
  const split: SplitByRange = { earlier: [], within: [], later: [] };
  for (const session of sessions) {
    if (span && session.start < span.start) split.earlier.push(session);
    else if (span && session.start >= span.end) split.later.push(session);
    else split.within.push(session);
  }
  return split;
}

/** Whether month end should leave this month's classes for next time. */
export function endsWithLastMonth(
  payers: readonly Unbilled[],
  today: Day,
  homeZone: string,
): boolean {
  const waiting = payers.flatMap(({ billable, unconfirmed }) => [...billable, ...unconfirmed]);
  const { earlier } = splitByRange(waiting, periodOf('month', today), homeZone);
  return earlier.length > 0 && partsOf(today).date < TURNING_DATE;
}

/** One invoice for each payer, with everything up to the last day however old. Null is no limit. */
export function planMonthEnd(
  payers: readonly Unbilled[],
  lastDay: Day | null,
  homeZone: string,
): MonthEndPlan {
  const end = lastDay && spanOf({ from: lastDay, to: lastDay }, homeZone).end;
  const isDue = ({ start }: Session): boolean => !end || start < end;
  const all = payers
    .map((payer) => planDraft(payer, payer.billable.filter(isDue), payer.differences))
    .filter((plan) => lineCountOf(plan) > 0);
  return {
    plans: all.filter(({ payer }) => payer.payerName !== ''),
    unnamed: all.flatMap(({ payer, sessions }) => (payer.payerName === '' ? sessions : [])),
    unconfirmed: payers.flatMap(({ unconfirmed }) => unconfirmed.filter(isDue)).sort(byStart),
    later: payers.flatMap(({ billable }) => billable.filter((session) => !isDue(session))),
  };
}
