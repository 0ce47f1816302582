import type { Booking } from '@classbook/core/bookings/booking';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { refresh, useRead } from './client/useRead';

export function useAttendees(eventId: string): Loadable<Booking[]> {
  return useRead(['bookings', eventId], () => api.getAll<Booking>('/bookings', { eventId }));
}

export function useSessionBookings(): Loadable<Booking[]> {
  return useRead(['bookings', 'sessions'], () =>
    api.getAll<Booking>('/bookings', { kind: 'session' }),
  );
}

export function refreshBookings(): Promise<void> {
  return refresh('bookings', 'events', 'earnings');
}

/** Reads again after a failure too, since only the reply may have been lost. */
export async function refreshingAfter(write: Promise<unknown>): Promise<void> {
  await write.catch((error: unknown) => {
    void refreshBookings();
    throw error;
  });
  await refreshBookings();
}

export function setCheckedIn(id: string, checkedIn: boolean): Promise<void> {
  return refreshingAfter(api.patch(`/bookings/${id}`, { checkedIn }));
}

/** Tells the client, refunds any card payment, and frees the place. */
export async function cancelBooking(id: string): Promise<void> {
  await refreshingAfter(api.post(`/bookings/${id}/cancel`));
  await refresh('sessions');
}
