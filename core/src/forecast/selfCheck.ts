import { sumBy } from '../collections';
import { valueOf } from '../earnings/classValue';
import { startingIn } from '../earnings/trend';
import type { Hundredths } from '../money/amount';
import { addDays, addMonths } from '../time/days';
import { periodOf, type DayRange } from '../time/periods';
import { dayOf, instantAt } from '../time/zones';
import { outlookOf, type Estimate } from './outlook';
import { prospectsOf, type Books } from './prospects';

const MONTHS_CHECKED = 3;

export interface Check {
  estimate: Estimate;
  earned: Hundredths;
  wasInRange: boolean;
}

/**
 * What the outlook would have said of a month on the 15th of the month before, beside what it came
 * to. When a class was entered is not recorded, so it is shown no class after that day.
 */
function checkMonth(books: Books, month: DayRange): Check | null {
  const now = instantAt(addDays(addMonths(month.from, -1), 14), 0, books.zone);
  const prospects = prospectsOf(
    {
      ...books,
      now,
      sessions: books.sessions.filter(({ start }) => start < now),
      studios: books.studios.map((studio) => ({ ...studio, archived: false })),
    },
    1,
  );
  const [estimate] = outlookOf(prospects).months;
  if (!prospects.habits || !estimate) return null;
  const earned = sumBy(startingIn(books.sessions, month, books.zone), valueOf);
  return { estimate, earned, wasInRange: earned >= estimate.low && earned <= estimate.high };
}

/** Her last three whole months, latest first, but for any with too little history before it. */
export function selfCheck(books: Books): Check[] {
  const today = dayOf(books.now, books.zone);
  return Array.from({ length: MONTHS_CHECKED }, (_, back) =>
    periodOf('month', addMonths(today, -1 - back)),
  ).flatMap((month) => checkMonth(books, month) ?? []);
}
