import { groupBy } from '@classbook/core/collections';
import { DAY_MS } from '@classbook/core/time/days';
import type { CalendarEvent, Heading, Timing } from './events';
import type { Pace } from './pace';
import { readRule, startsUnder, type Window } from './rules';
import { localIn, midnightOf, Unreadable, type Local, type Written } from './times';

/** One happening of an event, before it is judged as a class. */
export interface Happening {
  heading: Heading;
  timing: Timing;
  /** Where it stands in its event's rule; null for an event that happens once. */
  due: { at: Local; zone: string; isWeekly: boolean; isAloneOnItsDay: boolean } | null;
}

export type Finding = Happening | { heading: Heading; problem: Unreadable };

/** Of several versions of one event, those with the highest sequence number. */
function latest(versions: readonly CalendarEvent[]): CalendarEvent[] {
  const highest = versions.reduce((top, { sequence }) => Math.max(top, sequence), -Infinity);
  return versions.filter(({ sequence }) => sequence === highest);
}

/** The event that the others of its UID are changes to. A careless export can have several. */
export function mastersOf(family: readonly CalendarEvent[]): CalendarEvent[] {
  return latest(
    family.filter(({ replaces, timing }) => !replaces && !(timing instanceof Unreadable)),
  );
}

function findingOf(event: CalendarEvent, due: Happening['due'], model?: Heading): Finding {
  const title = event.title || (model?.title ?? '');
  const heading = { ...event, title, place: event.place || (model?.place ?? '') };
  const { timing } = event;
  return timing instanceof Unreadable ? { heading, problem: timing } : { heading, timing, due };
}

async function expand(
  master: CalendarEvent,
  timing: Timing,
  overrides: readonly CalendarEvent[],
  window: Window,
  pace: Pace,
): Promise<Finding[]> {
  const { zone, isAllDay } = timing;
  const rule = timing.rule === null ? null : readRule(timing.rule, zone);
  const timeOfDay = timing.start - midnightOf(timing.start);
  // A bare date means that day's occurrence, and an all-day event has no time to match.
  const slotOf = (time: Written): Local =>
    time.isDate || isAllDay ? midnightOf(time.local) + timeOfDay : localIn(zone, time);

  const ruled = rule ? await startsUnder(rule, timing.start, window, pace) : [timing.start];
  const starts = new Set([...ruled, ...timing.extraDates.map(slotOf)]);
  const excluded = new Set(timing.exclusions.map(slotOf));
  const perDay = groupBy(starts, midnightOf);
  const repeats = rule !== null || timing.extraDates.length > 0;
  const isWeekly = rule?.frequency === 'WEEKLY';
  const dueAt = (at: Local): Happening['due'] =>
    repeats
      ? { at, zone, isWeekly, isAloneOnItsDay: (perDay.get(midnightOf(at))?.length ?? 1) === 1 }
      : null;

  // Overrides are listed apart from the rule, since one may have moved in from outside the window.
  const replaced = groupBy(overrides, ({ replaces }) => (replaces ? slotOf(replaces) : NaN));
  const moved = [...replaced].flatMap(([at, versions]) =>
    latest(versions)
      .slice(-1)
      .map((override) => {
        const isCancelled = override.isCancelled || master.isCancelled;
        return findingOf({ ...override, isCancelled }, dueAt(at), master);
      }),
  );
  const regular = [...starts]
    .filter((at) => !excluded.has(at) && !replaced.has(at))
    .map((at) => ({ heading: master, timing: { ...timing, start: at }, due: dueAt(at) }));
  return [...regular, ...moved];
}

/** Every happening near a window of the events that share one UID. */
export async function* happeningsOf(
  family: readonly CalendarEvent[],
  wanted: Window,
  pace: Pace,
): AsyncGenerator<Finding> {
  // Each event is expanded on its own zone's clock, which is at most a day or so from the window's.
  const window = { from: wanted.from - 2 * DAY_MS, to: wanted.to + 2 * DAY_MS };
  const overrides = family.filter(({ replaces }) => replaces);
  const masters = mastersOf(family);
  const broken = family.filter(({ replaces, timing }) => !replaces && timing instanceof Unreadable);

  if (masters.length === 0) {
    for (const versions of groupBy(overrides, ({ replaces }) => replaces?.local).values()) {
      for (const event of latest(versions).slice(-1)) {
        const zone = event.timing instanceof Unreadable ? 'UTC' : event.timing.zone;
        const at = event.replaces ? localIn(zone, event.replaces) : 0;
        yield findingOf(event, { at, zone, isWeekly: false, isAloneOnItsDay: true });
      }
    }
  }
  for (const master of [...masters, ...broken]) {
    await pace();
    try {
      if (master.timing instanceof Unreadable) throw master.timing;
      yield* await expand(
        master,
        master.timing,
        master === masters.at(-1) ? overrides : [],
        window,
        pace,
      );
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      yield { heading: master, problem: error };
    }
  }
}
