import type { Booking } from '@classbook/core/bookings/booking';
import { spansAway } from '@classbook/core/bookings/slots';
import { addMinutes, MINUTES_PER_DAY } from '@classbook/core/time/days';
import { overlaps, type Span } from '@classbook/core/time/periods';
import type { Scope } from '../../database/scope';
import { getHomeZone } from '../account/store';
import { findEvents, getEvent } from '../events/store';
import { findSessions } from '../sessions/store';
import { listTimeOff } from '../timeOff/store';
import { findBookings } from './store';

/** Everything around a span that keeps her from a client: classes, events, time off and holds. */
export async function findBusySpans(
  scope: Scope,
  within: Span,
  { timeZone, exceptId }: { timeZone: string; exceptId?: string },
): Promise<Span[]> {
  const endsAfter = within.start;
  // A class lasts a day at most.
  const start = addMinutes(within.start, -MINUTES_PER_DAY);
  const classes = await findSessions(scope, { start, end: within.end });
  const events = await findEvents(scope, { endsAfter });
  const bookings = await findBookings(scope, { kind: 'session', isLive: true, endsAfter });
  return [
    ...classes.filter(({ status }) => status !== 'cancelled'),
    ...events.filter(({ cancelled }) => !cancelled),
    ...bookings.filter(({ id, status }) => status === 'pending' && id !== exceptId),
    ...spansAway(await listTimeOff(scope), timeZone),
  ];
}

/** Whether an unconfirmed booking's seat or slot can still be given to it. */
export async function hasPlace(scope: Scope, booking: Booking): Promise<boolean> {
  const isHeld = booking.status === 'pending';
  if (!isHeld && booking.start <= scope.now) return false;
  if (booking.eventId) {
    const { cancelled, capacity, confirmed, held } = await getEvent(scope, booking.eventId);
    return !cancelled && confirmed + held - Number(isHeld) < capacity;
  }
  const timeZone = await getHomeZone(scope);
  const busy = await findBusySpans(scope, booking, { timeZone, exceptId: booking.id });
  return !busy.some((span) => overlaps(span, booking));
}
