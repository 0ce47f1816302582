import { groupBy } from '../collections';
import type { Session } from '../sessions/session';
import type { TimeOff } from '../sessions/timeOff';
import type { Day } from '../time/days';
import { dayOf } from '../time/zones';

/** A class belongs to the day on which it starts, however late it ends. */
export function groupByDay(sessions: readonly Session[], zone: string): Map<Day, Session[]> {
  return groupBy(sessions, ({ start }) => dayOf(start, zone));
}

export function timeOffOn(day: Day, timeOff: readonly TimeOff[]): TimeOff[] {
  return timeOff.filter(({ from, to }) => from <= day && day <= to);
}
