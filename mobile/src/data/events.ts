import type { EventFields, EventPatch, TicketedEvent } from '@classbook/core/events/event';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { refreshingAfter } from './bookings';
import { useRead } from './client/useRead';
import { codeOf } from './refusals';

/** Every event, by start. */
export function useEvents(): Loadable<TicketedEvent[]> {
  return useRead(['events'], () => api.getAll<TicketedEvent>('/events'));
}

export function updateEvent(id: string, patch: EventPatch): Promise<void> {
  return refreshingAfter(api.patch(`/events/${id}`, patch));
}

export async function addEvent(id: string, fields: EventFields): Promise<void> {
  try {
    await refreshingAfter(api.post('/events', { id, ...fields }));
  } catch (error) {
    if (codeOf(error) !== 'id_taken') throw error;
    // An earlier try got through, and its reply was lost.
    await updateEvent(id, fields);
  }
}

export function cancelEvent(id: string): Promise<void> {
  return refreshingAfter(api.post(`/events/${id}/cancel`));
}
