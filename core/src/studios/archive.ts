import { remove, update } from '../edits/change';
import type { Edit } from '../edits/edit';
import type { Session } from '../sessions/session';
import { isSettled } from '../sessions/standing';
import type { Instant } from '../time/days';
import type { Studio } from './studio';

export type FutureChoice = 'keep' | 'cancel' | 'delete';

export function classesAhead(
  studio: Studio,
  sessions: readonly Session[],
  now: Instant,
): Session[] {
  return sessions.filter(
    ({ studioId, status, start }) =>
      studioId === studio.id && status === 'scheduled' && start > now,
  );
}

/** Past classes and invoices always stay, and so does a class that a client has booked. */
export function planArchive(studio: Studio, ahead: readonly Session[], choice: FutureChoice): Edit {
  const free = choice === 'keep' ? [] : ahead.filter((session) => !isSettled(session));
  return {
    studios: update(studio, { archived: true }),
    sessions:
      choice === 'delete'
        ? free.map(remove)
        : free.flatMap((session) => update(session, { status: 'cancelled' })),
  };
}
