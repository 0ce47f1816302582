import { sumBy } from '@classbook/core/collections';
import { valueOf } from '@classbook/core/earnings/classValue';
import type { Hundredths } from '@classbook/core/money/amount';
import type { Session } from '@classbook/core/sessions/session';
import { minutesBetween } from '@classbook/core/time/days';

export interface Tally {
  count: number;
  minutes: number;
  earnings: Hundredths;
}

/** Cancelled classes stay on the calendar but count for nothing. */
export function tallyOf(sessions: readonly Session[]): Tally {
  const held = sessions.filter(({ status }) => status !== 'cancelled');
  return {
    count: held.length,
    minutes: sumBy(held, ({ start, end }) => minutesBetween(start, end)),
    earnings: sumBy(held, valueOf),
  };
}
