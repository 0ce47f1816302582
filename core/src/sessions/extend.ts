import { groupBy } from '../collections';
import { add } from '../edits/change';
import type { Edit } from '../edits/edit';
import { deriveId } from '../ids';
import { invalid } from '../refusal';
import { addMinutes, minutesBetween, MINUTES_PER_DAY, type Instant } from '../time/days';
import { wallClockOf } from '../time/zones';
import { nextInSeries, weeksLater } from './create';
import { aroundTimeOff } from './planTimeOff';
import type { PriceList } from './pricing';
import { MAX_SERIES_LENGTH, type Session } from './session';
import { byStart } from './standing';
import type { TimeOff } from './timeOff';

const ENDING_WITHIN_DAYS = 21;

const weekOf = ({ seriesIndex }: Session): number => seriesIndex ?? 0;

function isFilled({ start, studioId }: Session, sessions: readonly Session[]): boolean {
  return sessions.some((other) => other.start === start && other.studioId === studioId);
}

function inWeekOrder(series: readonly Session[]): Session[] {
  return [...series].sort((a, b) => weekOf(a) - weekOf(b));
}

export function lastOf(series: readonly Session[]): Session | undefined {
  return inWeekOrder(series).at(-1);
}

/**
 * The last class of each series that ends in the next three weeks, soonest first. `sessions` must
 * hold every class from `now` on. A series that another takes over a week later is not ending.
 */
export function endingSeries(sessions: readonly Session[], now: Instant): Session[] {
  const horizon = addMinutes(now, ENDING_WITHIN_DAYS * MINUTES_PER_DAY);
  const weekly = sessions.filter(({ seriesId }) => seriesId !== null);
  return [...groupBy(weekly, ({ seriesId }) => seriesId).values()]
    .flatMap((series) => lastOf(series) ?? [])
    .filter(({ start }) => start > now && start <= horizon)
    .filter((last) => !isFilled({ ...last, ...weeksLater(last, 1) }, weekly))
    .sort(byStart);
}

/** Those of them that she has not said are meant to end. */
export function undecidedSeries(sessions: readonly Session[], now: Instant): Session[] {
  return endingSeries(sessions, now).filter(({ isFinal }) => !isFinal);
}

function patternOf(session: Session): string {
  const { type, studioId, title, rate, rateSource, start, end, timeZone } = session;
  const times = [wallClockOf(start, timeZone).minutes, minutesBetween(start, end)];
  return [type, studioId, title, rateSource === 'typed' && rate, ...times].join();
}

/** The latest class that is no one-off: not moved, and like the one before it. */
function usualOf(series: readonly Session[]): Session | undefined {
  const steady = inWeekOrder(series.filter(({ moved }) => !moved));
  const patterns = steady.map(patternOf);
  return (
    steady.filter((_, index) => patterns[index] === patterns[index - 1]).at(-1) ?? steady.at(-1)
  );
}

interface Surroundings {
  /** The whole series, so that a one-off change to its last class is not repeated. */
  series?: readonly Session[];
  /** New classes that fall in it start cancelled. */
  timeOff?: readonly TimeOff[];
  /** Later classes. A week that one of them already fills is not added again. */
  later?: readonly Session[];
}

/** The classes that follow the last of a series. Past its 104th week they start a new series. */
export function extensionOf(
  last: Session,
  weeks: number,
  prices: PriceList,
  { series = [], timeOff = [], later = [] }: Surroundings = {},
): Session[] {
  if (!Number.isInteger(weeks) || weeks < 1 || weeks > MAX_SERIES_LENGTH) {
    throw invalid('weeks', `Extend by 1 to ${MAX_SERIES_LENGTH} weeks.`);
  }
  const usual = usualOf(series) ?? last;
  const model = { ...usual, notes: '' };
  const sequelId = deriveId(last.seriesId ?? last.id, 'sequel');
  const added = Array.from({ length: weeks }, (_, step) => {
    const next = nextInSeries(model, weekOf(last) - weekOf(usual) + step + 1, prices);
    const seriesIndex = weekOf(next) - MAX_SERIES_LENGTH;
    return seriesIndex < 0 ? next : { ...next, seriesId: sequelId, seriesIndex };
  });
  return aroundTimeOff(
    added.filter((next) => !isFilled(next, later)),
    timeOff,
    last.timeZone,
  );
}

export function planExtension(
  last: Session,
  weeks: number,
  prices: PriceList,
  surroundings?: Surroundings,
): Edit {
  return { sessions: extensionOf(last, weeks, prices, surroundings).map(add) };
}
