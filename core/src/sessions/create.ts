import { deriveId } from '../ids';
import { invalid } from '../refusal';
import type { Amount } from '../money/amount';
import {
  addDays,
  addMinutes,
  daysBetween,
  minutesBetween,
  weekdayOf,
  type ClockMinutes,
  type Day,
} from '../time/days';
import { formatLongDate, weekdayName } from '../time/format';
import type { Span } from '../time/periods';
import { instantAt, wallClockOf } from '../time/zones';
import { checkShape } from './checks';
import { priceOf, type Price, type Priceable, type PriceList } from './pricing';
import { MAX_SERIES_LENGTH, UNBILLED, type Session, type SessionInput } from './session';
import { byStart } from './standing';

const UNTOUCHED = {
  status: 'scheduled',
  headcount: null,
  cancellationFee: null,
  paidDirectlyOn: null,
  moved: false,
  isFinal: false,
  timeOffId: null,
} as const;

/** The typed rate, else the price list's. A class that ends up with none is refused. */
export function requirePrice(
  session: Priceable,
  typedRate: Amount | null | undefined,
  prices: PriceList,
): Price {
  if (typeof typedRate === 'string') return { rate: typedRate, rateSource: 'typed' };
  const price = priceOf(session, prices);
  if (!price) throw invalid('rate', 'Enter a rate. There is no studio or default rate to use.');
  return price;
}

export function lastPossibleDate(firstDay: Day): Day {
  return addDays(firstDay, (MAX_SERIES_LENGTH - 1) * 7);
}

function countWeeks(firstDay: Day, untilDate: Day): number {
  if (untilDate < firstDay) throw invalid('untilDate', 'The series cannot end before it starts.');
  const weeks = Math.floor(daysBetween(firstDay, untilDate) / 7) + 1;
  if (weeks > MAX_SERIES_LENGTH) {
    const last = formatLongDate(lastPossibleDate(firstDay));
    throw invalid(
      'untilDate',
      `A series has at most ${MAX_SERIES_LENGTH} classes. The last possible date is ${last}.`,
    );
  }
  return weeks;
}

/** `clock` is the time that was asked for, which differs from its start if the clocks skip it. */
type Timed = Span & { timeZone: string; clock?: ClockMinutes };

function daysLater(session: Timed, days: number): Span {
  const { day, minutes } = wallClockOf(session.start, session.timeZone);
  const start = instantAt(addDays(day, days), session.clock ?? minutes, session.timeZone);
  return { start, end: addMinutes(start, minutesBetween(session.start, session.end)) };
}

/** The same wall-clock start and length, some weeks on. */
export function weeksLater(session: Timed, weeks: number): Span {
  return daysLater(session, weeks * 7);
}

/** A series' class as it would be some weeks on, untouched and priced for its day, but with no id yet. */
export function repeatOf(
  model: Session,
  weeks: number,
  prices: PriceList,
  clock?: ClockMinutes,
): Omit<Session, 'id'> & { seriesIndex: number } {
  const seriesIndex = (model.seriesIndex ?? 0) + weeks;
  const next = {
    ...model,
    ...UNTOUCHED,
    ...UNBILLED,
    ...weeksLater({ ...model, clock }, weeks),
    seriesIndex,
  };
  return model.rateSource === 'typed' ? next : { ...next, ...priceOf(next, prices) };
}

/** A fresh class in a series, some weeks after one of its others. */
export function nextInSeries(
  model: Session,
  weeks: number,
  prices: PriceList,
  clock?: ClockMinutes,
): Session {
  const next = repeatOf(model, weeks, prices, clock);
  return { ...next, id: deriveId(model.seriesId ?? model.id, next.seriesIndex) };
}

type NewSession = SessionInput & Timed & { id: string };

/** One class, or every class of a weekly series. The first has the input's id. */
export function createSessions(
  { repeat, rate, clock, ...input }: NewSession,
  prices: PriceList,
): Session[] {
  const isSeries = repeat?.rule === 'weekly';
  const unpriced = {
    ...UNTOUCHED,
    ...UNBILLED,
    studioId: null,
    discipline: '',
    coveredFor: null,
    clientName: null,
    isPublic: false,
    notes: '',
    seriesId: isSeries ? deriveId(input.id, 'series') : null,
    seriesIndex: isSeries ? 0 : null,
    ...input,
  };
  checkShape(unpriced);
  const first: Session = { ...unpriced, ...requirePrice(unpriced, rate, prices) };
  if (!isSeries) return [first];
  const weeks = countWeeks(wallClockOf(first.start, first.timeZone).day, repeat.untilDate);
  return Array.from({ length: weeks }, (_, week) =>
    week === 0 ? first : nextInSeries(first, week, prices, clock),
  );
}

/** The first day that falls on each weekday (0 is Monday) from a day on, earliest first. */
export function firstDaysOn(weekdays: readonly number[], from: Day): Day[] {
  return weekdays.map((weekday) => addDays(from, (weekday - weekdayOf(from) + 7) % 7)).sort();
}

/** One series for each weekday, at the input's time of day, from its date on. */
export function createOnWeekdays(
  input: Omit<NewSession, 'repeat'>,
  { weekdays, untilDate }: { weekdays: readonly number[]; untilDate: Day },
  prices: PriceList,
): Session[] {
  const { day } = wallClockOf(input.start, input.timeZone);
  const repeat = { rule: 'weekly', untilDate } as const;
  return firstDaysOn(weekdays, day)
    .flatMap((firstDay) => {
      if (untilDate >= day && untilDate < firstDay) {
        throw invalid('untilDate', `The series ends before its first ${weekdayName(firstDay)}.`);
      }
      const first = { ...daysLater(input, daysBetween(day, firstDay)), repeat };
      return createSessions({ ...input, ...first, id: deriveId(input.id, firstDay) }, prices);
    })
    .sort(byStart);
}
