import { sumBy } from '../collections';
import { valueOf } from '../earnings/classValue';
import type { Hundredths } from '../money/amount';
import type { Session } from '../sessions/session';
import { minutesBetween } from '../time/days';

export interface Tally {
  count: number;
  minutes: number;
  earnings: Hundredths;
  /** Some of the earnings wait for a headcount. */
  isEstimate: boolean;
}

/** Cancelled classes stay on the calendar but count for nothing. */
export function counted(sessions: readonly Session[]): Session[] {
  return sessions.filter(({ status }) => status !== 'cancelled');
}

export function tallyOf(sessions: readonly Session[]): Tally {
  const held = counted(sessions);
  return {
    count: held.length,
    minutes: sumBy(held, ({ start, end }) => minutesBetween(start, end)),
    earnings: sumBy(held, valueOf),
    isEstimate: held.some(({ rateSource }) => rateSource === 'estimate'),
  };
}
