import {
  isUpcoming,
  type EventFields,
  type EventPatch,
  type TicketedEvent,
} from '@classbook/core/events/event';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { readOfBookings, refreshingAfter } from './bookings';
import { prefetchAfresh, useRead } from './client/useRead';
import { refusalIn } from './problems';

const LISTS_KEPT = 3;
const KEY = ['events'];
const fetchEvents = (): Promise<TicketedEvent[]> => api.getAll<TicketedEvent>('/events');

/** Keeps the events, and who is coming to the next few, for a venue with no signal. */
export async function keepEvents(): Promise<void> {
  const now = new Date().toISOString();
  const events = await prefetchAfresh(KEY, fetchEvents);
  const next = events.filter((event) => isUpcoming(event, now) && event.confirmed > 0);
  await Promise.all(
    next.slice(0, LISTS_KEPT).map(({ id }) => prefetchAfresh(...readOfBookings({ eventId: id }))),
  );
}

/** Every event, by start. */
export function useEvents(): Loadable<TicketedEvent[]> {
  return useRead(KEY, fetchEvents);
}

export function updateEvent(id: string, patch: EventPatch): Promise<void> {
  return refreshingAfter(api.patch(`/events/${id}`, patch));
}

export async function addEvent(id: string, fields: EventFields): Promise<void> {
  try {
    await refreshingAfter(api.post('/events', { id, ...fields }));
  } catch (error) {
    if (refusalIn(error)?.code !== 'id_taken') throw error;
    // An earlier try got through, and its reply was lost.
    await updateEvent(id, fields);
  }
}

export function cancelEvent(id: string): Promise<void> {
  return refreshingAfter(api.post(`/events/${id}/cancel`));
}
