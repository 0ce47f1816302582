import type { Booking } from '@classbook/core/bookings/booking';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { prefetchAfresh, refresh, useRead, type Read } from './client/useRead';

type BookingFilter = { eventId: string } | { kind: 'session' };

export function readOfBookings(filter: BookingFilter): Read<Booking[]> {
  return [['bookings', filter], () => api.getAll<Booking>('/bookings', filter)];
}

export function useBookings(filter: BookingFilter): Loadable<Booking[]> {
  return useRead(...readOfBookings(filter));
}

export async function keepSessionBookings(): Promise<void> {
  await prefetchAfresh(...readOfBookings({ kind: 'session' }));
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
