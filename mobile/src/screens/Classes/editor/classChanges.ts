import { add, type Change } from '@classbook/core/edits/change';
import { invalid } from '@classbook/core/refusal';
import {
  createOnWeekdays,
  createSessions,
  firstDaysOn,
  lastPossibleDate,
} from '@classbook/core/sessions/create';
import { aroundTimeOff } from '@classbook/core/sessions/planTimeOff';
import type { PriceList } from '@classbook/core/sessions/pricing';
import { planUpdate } from '@classbook/core/sessions/revise';
import {
  MAX_SERIES_LENGTH,
  type Session,
  type SessionInput,
} from '@classbook/core/sessions/session';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import {
  addDays,
  addMinutes,
  weekdayOf,
  type ClockMinutes,
  type Day,
  type Instant,
} from '@classbook/core/time/days';
import { formatLongDate } from '@classbook/core/time/format';
import type { Span } from '@classbook/core/time/periods';
import { instantAt, wallClockOf } from '@classbook/core/time/zones';
import { z } from 'zod';
import { optionalTypedCount } from '../../../components/form/typedCount';
import type { ClassEntry } from './classForm';

type Times = Pick<ClassEntry, 'day' | 'start' | 'end' | 'endsNextDay' | 'timeZone'>;
type Days = Pick<ClassEntry, 'day' | 'weekdays'>;

/** A time left as it was keeps its instant, which matters in the hour that the clocks repeat. */
export function spanFrom({ day, start, end, endsNextDay, timeZone }: Times, before?: Span): Span {
  function instantOf(onDay: Day, minutes: ClockMinutes, was: Instant | undefined): Instant {
    const clock = was === undefined ? null : wallClockOf(was, timeZone);
    const isUnchanged = clock?.day === onDay && clock.minutes === minutes;
    return was !== undefined && isUnchanged ? was : instantAt(onDay, minutes, timeZone);
  }
  const from = instantOf(day, start, before?.start);
  // A start in the hour that the clocks skip moves forward, and takes its end along.
  if (wallClockOf(from, timeZone).minutes !== start && !endsNextDay) {
    return { start: from, end: addMinutes(from, end - start) };
  }
  return { start: from, end: instantOf(endsNextDay ? addDays(day, 1) : day, end, before?.end) };
}

/** Drops what was typed into fields that the chosen type hides. */
function detailsFrom(entry: ClassEntry, before?: Session): Omit<SessionInput, 'id' | 'repeat'> {
  const { type, title, discipline, notes } = entry;
  return {
    type,
    title,
    discipline,
    notes,
    studioId: entry.studioId || null,
    coveredFor: (type === 'cover' && entry.coveredFor) || null,
    clientName: (type === 'private' && entry.clientName) || null,
    isPublic: type !== 'private' && entry.isPublic,
    ...spanFrom(entry, before),
  };
}

export function weekdaysOf({ day, weekdays }: Days): number[] {
  return weekdays.length > 0 ? weekdays : [weekdayOf(day)];
}

export function latestEndOf(days: Days): Day {
  return lastPossibleDate(firstDaysOn(weekdaysOf(days), days.day)[0] ?? days.day);
}

function untilDateOf(entry: ClassEntry): Day {
  if (entry.ends === 'onDate') {
    if (entry.untilDate) return entry.untilDate;
    throw invalid('untilDate', 'Choose the date on which the series ends.');
  }
  const weeks = optionalTypedCount(z.number()).safeParse(entry.weeks).data;
  if (!weeks) throw invalid('weeks', 'Enter how many weeks, such as 12.');
  if (weeks > MAX_SERIES_LENGTH) {
    const last = formatLongDate(latestEndOf(entry));
    throw invalid('weeks', `Use at most ${MAX_SERIES_LENGTH} weeks, which end on ${last}.`);
  }
  return addDays(entry.day, weeks * 7 - 1);
}

export function planNewClass(
  id: string,
  entry: ClassEntry,
  prices: PriceList,
  timeOff: readonly TimeOff[],
): Change<Session>[] {
  const { timeZone, rate, headcount } = entry;
  const input = { ...detailsFrom(entry), id, timeZone, rate };
  if (entry.repeat === 'none') {
    const status = entry.isTaught ? 'taught' : 'scheduled';
    return createSessions({ ...input, status, headcount }, prices).map(add);
  }
  const repeat = { weekdays: weekdaysOf(entry), untilDate: untilDateOf(entry) };
  const series = createOnWeekdays({ ...input, clock: entry.start }, repeat, prices);
  return aroundTimeOff(series, timeOff, timeZone).map(add);
}

export function planEditedClass(
  session: Session,
  entry: ClassEntry,
  series: readonly Session[],
  prices: PriceList,
): Change<Session>[] {
  const { rate, headcount, scope, includeSettled } = entry;
  const keepsCopiedRate = rate === null && session.rateSource !== 'typed';
  const patch = { ...detailsFrom(entry, session), headcount, ...(!keepsCopiedRate && { rate }) };
  return planUpdate(session, patch, { scope, series, includeSettled }, prices);
}
