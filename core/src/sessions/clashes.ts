import { addMinutes, minutesBetween } from '../time/days';
import { overlaps } from '../time/periods';
import type { Session } from './session';

/** The least time between classes at two studios that passes without a warning. */
const TRAVEL_MINUTES = 30;

export interface Clash {
  session: Session;
  other: Session;
  /** Minutes to get from one studio to the other, or null when the two classes overlap. */
  gap: number | null;
}

/** Where planned classes overlap others, or leave too little time to change studio. */
export function findClashes(planned: readonly Session[], existing: readonly Session[]): Clash[] {
  const plannedIds = new Set(planned.map(({ id }) => id));
  const others = existing.filter(({ id, status }) => status !== 'cancelled' && !plannedIds.has(id));
  return planned
    .filter(({ status }) => status !== 'cancelled')
    .flatMap((session) => {
      const reach = {
        start: addMinutes(session.start, -TRAVEL_MINUTES),
        end: addMinutes(session.end, TRAVEL_MINUTES),
      };
      return others
        .filter((other) => overlaps(reach, other))
        .flatMap((other) => clashOf(session, other));
    });
}

function clashOf(session: Session, other: Session): Clash[] {
  if (overlaps(session, other)) return [{ session, other, gap: null }];
  if (!session.studioId || !other.studioId || session.studioId === other.studioId) return [];
  const [first, second] = session.start < other.start ? [session, other] : [other, session];
  return [{ session, other, gap: minutesBetween(first.end, second.start) }];
}
