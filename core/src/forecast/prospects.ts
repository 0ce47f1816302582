import { startingIn } from '../earnings/trend';
import type { Amount } from '../money/amount';
import { ESTIMATE_HISTORY_DAYS, type PriceList } from '../sessions/pricing';
import type { Session } from '../sessions/session';
import type { TimeOff } from '../sessions/timeOff';
import type { Studio } from '../studios/studio';
import { addDays, addMonths, type Day, type Instant } from '../time/days';
import { periodOf, spanOf, type DayRange } from '../time/periods';
import { dayOf } from '../time/zones';
import { habitsOf, type Habits } from './habits';
import { carryOn, regularsOf, type Regular } from './regulars';

const MONTHS_AHEAD = 12;
/** How far back an outlook and its check on itself look. */
export const MONTHS_BEHIND = 11;

/** Her records, as they stand at one moment. */
export interface Books {
  /** Every class from `MONTHS_BEHIND` months ago on. */
  sessions: readonly Session[];
  studios: readonly Studio[];
  timeOff: readonly TimeOff[];
  defaultRate: Amount | null;
  now: Instant;
  zone: string;
}

/** All that an outlook is added up from. A what-if changes this and adds it up again. */
export interface Prospects extends Pick<Books, 'timeOff' | 'now' | 'zone'> {
  today: Day;
  /** This month, then those ahead. */
  months: DayRange[];
  /** The classes in the schedule from the start of this month. */
  scheduled: readonly Session[];
  regulars: Regular[];
  /** Regular classes after their series end. None with too little history. */
  carried: readonly Session[];
  habits: Habits | null;
  prices: PriceList;
}

export function prospectsOf(books: Books, monthsAhead: number = MONTHS_AHEAD): Prospects {
  const { sessions, studios, timeOff, defaultRate, now, zone } = books;
  const today = dayOf(now, zone);
  const months = Array.from({ length: monthsAhead + 1 }, (_, ahead) =>
    periodOf('month', addMonths(today, ahead)),
  );
  const lastMonth = periodOf('month', addMonths(today, monthsAhead));
  const range = { from: periodOf('month', today).from, to: lastMonth.to };
  const recent = { from: addDays(today, -ESTIMATE_HISTORY_DAYS), to: today };
  const prices = { studios, defaultRate, history: startingIn(sessions, recent, zone) };
  const isInUse = (studioId: string | null): boolean =>
    !studios.some(({ id, archived }) => archived && id === studioId);

  const seen = habitsOf(sessions, timeOff, { today, zone });
  const regulars = regularsOf(sessions, now);
  const continuing = regulars.filter(({ last }) => seen && isInUse(last.studioId) && !last.isFinal);
  const { end } = spanOf(range, zone);
  return {
    timeOff,
    now,
    zone,
    today,
    months,
    scheduled: startingIn(sessions, range, zone),
    regulars,
    carried: continuing.flatMap((regular) => carryOn(regular, end, prices)),
    habits: seen && {
      ...seen,
      occasional: seen.occasional.filter(({ studioId }) => isInUse(studioId)),
    },
    prices,
  };
}
