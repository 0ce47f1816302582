import { randomUUID } from 'node:crypto';
import {
  checkEvent,
  eventFieldsSchema,
  MAX_EVENTS,
  NEW_EVENT,
  type EventInput,
  type EventPatch,
  type TicketedEvent,
} from '@classbook/core/events/event';
import { conflict } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import type { Parts } from '../../parts';
import { getAccount } from '../account/store';
import { tellClients } from '../bookings/clientMail';
import { callOff } from '../bookings/outcomes';
import { findBookings, moveTickets } from '../bookings/store';
import { announceEvent } from '../profile/following';
import { getEvent, listEventIds, markAnnounced, markCancelled, saveEvent } from './store';

/** Followers hear of each event once, as soon as both it and the profile are published. */
export async function announceNewEvents(parts: Parts, scope: Scope): Promise<void> {
  const account = await getAccount(scope);
  if (!account.published) return;
  for (const id of await markAnnounced(scope)) {
    await announceEvent(parts, scope, account, await getEvent(scope, id));
  }
}

export async function addEvent(
  parts: Parts,
  scope: Scope,
  input: EventInput,
): Promise<TicketedEvent> {
  const { id = randomUUID(), ...given } = input;
  const fields = { ...NEW_EVENT, ...given };
  checkEvent({ ...fields, confirmed: 0, held: 0 });
  const ids = await listEventIds(scope);
  if (ids.includes(id)) throw conflict('id_taken', 'An event already has this id.', 'id');
  if (ids.length >= MAX_EVENTS)
    throw conflict('too_many', `An account has at most ${MAX_EVENTS} events.`);
  await saveEvent(scope, id, fields);
  await announceNewEvents(parts, scope);
  return getEvent(scope, id);
}

export async function updateEvent(
  parts: Parts,
  scope: Scope,
  id: string,
  patch: EventPatch,
): Promise<TicketedEvent> {
  const before = await getEvent(scope, id);
  if (before.cancelled) throw conflict('event_cancelled', 'A cancelled event cannot be changed.');
  const after = { ...before, ...patch };
  checkEvent(after);
  await saveEvent(scope, id, eventFieldsSchema.parse(after));
  if ((['start', 'end', 'venue'] as const).some((field) => after[field] !== before[field])) {
    await moveTickets(scope, id, after);
    const live = await findBookings(scope, { eventId: id, isLive: true, endsAfter: scope.now });
    const confirmed = live.filter(({ status }) => status === 'confirmed');
    await tellClients(parts, scope, confirmed, { is: 'changed' });
  }
  await announceNewEvents(parts, scope);
  return getEvent(scope, id);
}

export async function cancelEvent(parts: Parts, scope: Scope, id: string): Promise<TicketedEvent> {
  await markCancelled(scope, id);
  await callOff(parts, scope, await findBookings(scope, { eventId: id, isLive: true }));
  return getEvent(scope, id);
}
