import { groupBy, sumBy } from '../collections';
import { valueOf } from '../earnings/classValue';
import { earningsOf, type Kind } from '../earnings/earnings';
import { startingInEach } from '../earnings/trend';
import type { Hundredths } from '../money/amount';
import { fallsIn } from '../sessions/planTimeOff';
import type { Session } from '../sessions/session';
import { addDays, daysBetween } from '../time/days';
import type { DayRange } from '../time/periods';
import { daysWorking, rateOf, wasDropped, type Habits } from './habits';
import type { Prospects } from './prospects';
import { isRegular } from './regulars';

/** What an expected figure is made of. Deductions are negative, so the parts add up to it. */
export interface Parts extends Record<Kind, Hundredths> {
  /** The month's earnings as they stand. All the others are estimates. */
  scheduled: Hundredths;
  carryingOn: Hundredths;
  cancellations: Hundredths;
  timeOff: Hundredths;
}

export interface Estimate {
  range: DayRange;
  parts: Parts;
  expected: Hundredths;
  /** The likely range, meant to hold eight times in ten. */
  low: Hundredths;
  high: Hundredths;
}

export interface Outlook {
  thisMonth: Estimate;
  /** From next month on. */
  months: Estimate[];
  /** Those months together. */
  year: Estimate;
}

interface Doubt {
  /** Evens out from month to month. A variance. */
  noise: number;
  /** Classes lost or gained, which then stay so. A standard deviation. */
  drift: number;
}

/** A month, how far ahead it is, and its share of the prospects' classes. */
interface MonthAhead {
  month: DayRange;
  ahead: number;
  inSchedule: Session[];
  carried: Session[];
}

const EIGHT_IN_TEN = 1.28;
/** Time off is taken to be planned for this month and next, and not yet for those after. */
const MONTHS_PLANNED = 2;
const DAYS_UNPLANNED = 335;
const DAYS_IN_A_BREAK = 10;
const SHORT_NOTICE = 0.25;
const NO_DOUBT: Doubt = { noise: 0, drift: 0 };
const NO_PARTS: Parts = {
  scheduled: 0,
  carryingOn: 0,
  cancellations: 0,
  timeOff: 0,
  classes: 0,
  covers: 0,
  private: 0,
};

/** An estimate in pence would claim too much. */
const toWhole = (hundredths: number): Hundredths => Math.round(hundredths / 100) * 100 + 0;

export function daysOffUnplanned({ daysOffTaken, daysOffPlanned }: Habits): number {
  return Math.max(0, daysOffTaken - daysOffPlanned);
}

function withRange(range: DayRange, parts: Parts, { noise, drift }: Doubt): Estimate {
  const expected = sumBy(Object.values(parts), Number);
  const margin = toWhole(EIGHT_IN_TEN * Math.sqrt(noise + drift ** 2));
  const low = Math.max(0, Math.floor((expected - margin) / 100) * 100);
  return { range, parts, expected, low, high: Math.ceil((expected + margin) / 100) * 100 };
}

function estimateMonth(
  { habits, timeOff, today, now, zone }: Prospects,
  { month, ahead, inSchedule, carried }: MonthAhead,
): [Parts, Doubt] {
  const scheduled = sumBy(inSchedule, valueOf);
  if (!habits) return [{ ...NO_PARTS, scheduled }, NO_DOUBT];

  const toCome = inSchedule.filter(({ start }) => start > now);
  const absences = timeOff
    .filter(({ from, to }) => from <= month.to && to >= month.from)
    .map((absence) => fallsIn(absence, zone));
  const isAway = (session: Session): boolean => absences.some((covers) => covers(session));
  const missed = absences.length > 0 ? carried.filter(isAway) : [];
  const kept = missed.length > 0 ? carried.filter((one) => !isAway(one)) : carried;
  const regular = toCome.filter(isRegular).concat(kept);
  const bySeries = [...groupBy(regular, ({ seriesId }) => seriesId).values()].map((series) =>
    sumBy(series, valueOf),
  );
  const regularValue = sumBy(bySeries, Number);
  const dropped = sumBy(regular.filter(wasDropped), rateOf);
  const cancellations = Math.max(0, habits.cancelledShare * (regularValue + dropped) - dropped);

  const rest = { from: ahead === 0 ? addDays(today, 1) : month.from, to: month.to };
  const booked = earningsOf(
    toCome.filter((session) => !isRegular(session)),
    now,
  ).all;
  const unbookedOf = (kind: Kind): Hundredths => {
    const typical = sumBy(
      habits.occasional.filter((work) => work.kind === kind),
      ({ perDay, studioId }) => perDay * daysWorking(rest, timeOff, studioId),
    );
    return toWhole(Math.max(0, typical - booked[kind]));
  };
  const unbooked = {
    classes: unbookedOf('classes'),
    covers: unbookedOf('covers'),
    private: unbookedOf('private'),
  };

  const days = daysWorking(rest, timeOff, null);
  const working = regularValue - cancellations + sumBy(Object.values(unbooked), Number);
  const awayShare =
    ahead < MONTHS_PLANNED ? 0 : Math.min(1, daysOffUnplanned(habits) / DAYS_UNPLANNED);
  const weeks = days / 7;
  // A break may still be taken at short notice.
  const awayRisk = ahead === 1 ? (SHORT_NOTICE * habits.daysOffTaken) / 365 : awayShare;
  const monthsOff = Math.max(0, daysBetween(today, rest.from) + days / 2) / 30;
  const squares = sumBy(bySeries, (value) => value ** 2);
  // Rounded down, so that deductions never come to more than there is.
  const deduct = (amount: number): Hundredths => 0 - Math.floor(amount / 100) * 100;
  return [
    {
      scheduled,
      carryingOn: sumBy(carried, valueOf),
      cancellations: deduct(cancellations),
      timeOff: deduct(awayShare * working) - sumBy(missed, valueOf),
      ...unbooked,
    },
    {
      noise:
        habits.weeklyVariance * weeks * (1 + weeks / habits.weeks) +
        (awayRisk * (1 - awayRisk) * working ** 2 * DAYS_IN_A_BREAK) / 30,
      drift: Math.sqrt(habits.turnover * monthsOff * squares),
    },
  ];
}

/** What she can expect to earn from classes. With too little history, only what is scheduled. */
export function outlookOf(prospects: Prospects): Outlook {
  const scheduled = startingInEach(prospects.scheduled, prospects.months, prospects.zone);
  const carried = startingInEach(prospects.carried, prospects.months, prospects.zone);
  const [first, ...ahead] = prospects.months.map((range, index) => {
    const [parts, doubt] = estimateMonth(prospects, {
      month: range,
      ahead: index,
      inSchedule: scheduled[index] ?? [],
      carried: carried[index] ?? [],
    });
    return { doubt, estimate: withRange(range, parts, doubt) };
  });
  if (!first) throw new RangeError('An outlook starts with this month');
  const months = ahead.map(({ estimate }) => estimate);
  const parts = { ...NO_PARTS };
  for (const name of Object.keys(parts) as (keyof Parts)[]) {
    parts[name] = sumBy(months, (month) => month.parts[name]);
  }
  const { to } = first.estimate.range;
  return {
    thisMonth: first.estimate,
    months,
    year: withRange({ from: addDays(to, 1), to: months.at(-1)?.range.to ?? to }, parts, {
      noise: sumBy(ahead, ({ doubt }) => doubt.noise),
      drift: sumBy(ahead, ({ doubt }) => doubt.drift),
    }),
  };
}
