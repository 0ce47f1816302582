import { add, remove, update } from '../edits/change';
import type { Edit } from '../edits/edit';
import { invalid } from '../refusal';
import { isWithin, spanOf } from '../time/periods';
import type { Session } from './session';
import { isSettled } from './standing';
import type { TimeOff } from './timeOff';

type Absence = Omit<TimeOff, 'id'>;

/** A test for the classes that start during some time off, at a studio that it covers. */
export function fallsIn(timeOff: Absence, zone: string): (session: Session) => boolean {
  const span = spanOf(timeOff, zone);
  const { studioIds } = timeOff;
  return ({ start, studioId }) =>
    isWithin(start, span) && (!studioIds || (studioId !== null && studioIds.includes(studioId)));
}

/** What time off would cancel, and the booked sessions that it cannot: a client must be told. */
export function classesDuring(
  timeOff: Absence,
  sessions: readonly Session[],
  zone: string,
): { lost: Session[]; booked: Session[] } {
  const due = sessions
    .filter(fallsIn(timeOff, zone))
    .filter(({ status }) => status === 'scheduled');
  return {
    lost: due.filter((session) => !isSettled(session)),
    booked: due.filter(({ bookingId }) => bookingId !== null),
  };
}

/** Records time off and cancels the scheduled classes in it. */
export function planTimeOff(timeOff: TimeOff, sessions: readonly Session[], zone: string): Edit {
  if (timeOff.to < timeOff.from) throw invalid('to', 'Time off cannot end before it starts.');
  return {
    timeOff: [add(timeOff)],
    sessions: classesDuring(timeOff, sessions, zone).lost.flatMap((session) =>
      update(session, { status: 'cancelled', timeOffId: timeOff.id }),
    ),
  };
}

/** The classes that ending some time off would bring back. One that earns a fee stays cancelled. */
export function cancelledBy({ id }: TimeOff, sessions: readonly Session[]): Session[] {
  return sessions.filter(
    ({ timeOffId, status, cancellationFee }) =>
      timeOffId === id && status === 'cancelled' && cancellationFee === null,
  );
}

/** Removes time off and restores its classes, but for those that other time off still covers. */
export function planReturn(
  timeOff: TimeOff,
  sessions: readonly Session[],
  all: readonly TimeOff[],
  zone: string,
): Edit {
  const standing = standingUnder(
    all.filter(({ id }) => id !== timeOff.id),
    zone,
  );
  return {
    timeOff: [remove(timeOff)],
    sessions: cancelledBy(timeOff, sessions).flatMap((session) =>
      update(session, standing(session)),
    ),
  };
}

/** New classes of a series, with those that fall in time off already cancelled by it. */
export function aroundTimeOff(
  sessions: readonly Session[],
  all: readonly TimeOff[],
  zone: string,
): Session[] {
  const standing = standingUnder(all, zone);
  return sessions.map((session) => ({ ...session, ...standing(session) }));
}

function standingUnder(
  all: readonly TimeOff[],
  zone: string,
): (session: Session) => Pick<Session, 'status' | 'timeOffId'> {
  const tests = all.map((timeOff) => ({ id: timeOff.id, covers: fallsIn(timeOff, zone) }));
  return (session) => {
    const timeOffId = tests.find(({ covers }) => covers(session))?.id ?? null;
    return { status: timeOffId ? 'cancelled' : 'scheduled', timeOffId };
  };
}
