import { groupBy, sumBy } from '../collections';
import { prorate, toHundredths, type Hundredths } from '../money/amount';
import type { Session } from '../sessions/session';
import { minutesBetween, type Instant } from '../time/days';
import { earningsOf, partAt } from './earnings';
import { feeOf } from './otherIncome';

export interface StudioInsight {
  /** Null for private sessions that have no studio. */
  studioId: string | null;
  income: Hundredths;
  /** Of all class earnings in the period, from 0 to 1. */
  share: number;
  classCount: number;
  minutes: number;
  /** Null with no time taught. */
  perHour: Hundredths | null;
  covers: { count: number; income: Hundredths };
  /** `cost` is what they would have paid, less any fees. */
  cancellations: { count: number; cost: Hundredths };
  /** Classes cancelled by her own time off, which are not among the cancellations. */
  timeOff: { count: number; cost: Hundredths };
}

function lossOf(cancelled: readonly Session[]): { count: number; cost: Hundredths } {
  const costOf = (session: Session): Hundredths => toHundredths(session.rate) - feeOf(session);
  return { count: cancelled.length, cost: sumBy(cancelled, costOf) };
}

/** What each studio is worth to her over these classes, the largest income first. */
export function insightsOf(sessions: readonly Session[], now: Instant): StudioInsight[] {
  const { all } = earningsOf(sessions, now);
  const insights = [...groupBy(sessions, ({ studioId }) => studioId)].map(([studioId, own]) => {
    const { total, covers } = partAt(all, studioId);
    const held = own.filter(({ status }) => status !== 'cancelled');
    const cancelled = own.filter(({ status }) => status === 'cancelled');
    const minutes = sumBy(held, ({ start, end }) => minutesBetween(start, end));
    return {
      studioId,
      income: total,
      share: all.total > 0 ? total / all.total : 0,
      classCount: held.length,
      minutes,
      perHour: minutes > 0 ? prorate(total, 60, minutes) : null,
      covers: { count: held.filter(({ type }) => type === 'cover').length, income: covers },
      cancellations: lossOf(cancelled.filter(({ timeOffId }) => timeOffId === null)),
      timeOff: lossOf(cancelled.filter(({ timeOffId }) => timeOffId !== null)),
    };
  });
  return insights.sort((a, b) => b.income - a.income);
}
