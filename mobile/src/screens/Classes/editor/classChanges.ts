import { add, type Change } from '@classbook/core/edits/change';
import { invalid } from '@classbook/core/refusal';
import { createSessions } from '@classbook/core/sessions/create';
import type { PriceList } from '@classbook/core/sessions/pricing';
import { planUpdate } from '@classbook/core/sessions/revise';
import { isSettled, type Session, type SessionInput } from '@classbook/core/sessions/session';
import { addDays, type ClockMinutes, type Day, type Instant } from '@classbook/core/time/days';
import type { Span } from '@classbook/core/time/periods';
import { instantAt, wallClockOf } from '@classbook/core/time/zones';
import type { ClassEntry } from './classForm';

type Times = Pick<ClassEntry, 'day' | 'start' | 'end' | 'endsNextDay' | 'timeZone'>;

/** A time left as it was keeps its instant, which matters in the hour that the clocks repeat. */
export function spanFrom({ day, start, end, endsNextDay, timeZone }: Times, before?: Span): Span {
  function instantOf(onDay: Day, minutes: ClockMinutes, was: Instant | undefined): Instant {
    const clock = was === undefined ? null : wallClockOf(was, timeZone);
    const isUnchanged = clock?.day === onDay && clock.minutes === minutes;
    return was !== undefined && isUnchanged ? was : instantAt(onDay, minutes, timeZone);
  }
  return {
    start: instantOf(day, start, before?.start),
    end: instantOf(endsNextDay ? addDays(day, 1) : day, end, before?.end),
  };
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

export function planNewClass(id: string, entry: ClassEntry, prices: PriceList): Change<Session>[] {
  const { timeZone, rate, untilDate } = entry;
  const repeat = entry.repeat === 'weekly' ? ({ rule: 'weekly', untilDate } as const) : null;
  return createSessions({ ...detailsFrom(entry), id, timeZone, rate, repeat }, prices).map(add);
}

export function planEditedClass(
  session: Session,
  entry: ClassEntry,
  series: readonly Session[],
  prices: PriceList,
): Change<Session>[] {
  const { rate, scope, includeSettled } = entry;
  const keepsCopiedRate = rate === null && session.rateSource !== 'typed';
  const patch = { ...detailsFrom(entry, session), ...(!keepsCopiedRate && { rate }) };
  const changes = planUpdate(session, patch, { scope, series, includeSettled }, prices);
  if (changes.length === 0 && scope === 'later' && !includeSettled && isSettled(session)) {
    throw invalid('includeSettled', 'Nothing would change. Switch this on to include this class.');
  }
  return changes;
}
