import type { Session, SessionType } from '../sessions/session';
import type { TimeOff } from '../sessions/timeOff';

/** An empty list lets everything through. A class has to pass both lists. */
export interface CalendarFilter {
  studioIds: readonly string[];
  types: readonly SessionType[];
}

export const NO_FILTER: CalendarFilter = { studioIds: [], types: [] };

export function isFiltering({ studioIds, types }: CalendarFilter): boolean {
  return studioIds.length + types.length > 0;
}

function allows<Value>(chosen: readonly Value[], value: Value): boolean {
  return chosen.length === 0 || chosen.includes(value);
}

export function filterSessions(sessions: readonly Session[], filter: CalendarFilter): Session[] {
  return sessions.filter(
    ({ studioId, type }) => allows(filter.studioIds, studioId) && allows(filter.types, type),
  );
}

/** Time off everywhere, or at one of the studios shown. */
export function filterTimeOff(timeOff: readonly TimeOff[], filter: CalendarFilter): TimeOff[] {
  return timeOff.filter(
    ({ studioIds }) => studioIds?.some((id) => allows(filter.studioIds, id)) ?? true,
  );
}
