import { randomUUID } from 'node:crypto';
import {
  HOLD_MINUTES,
  needsCard,
  type BookingInput,
  type ClientBooking,
  type Priced,
} from '@classbook/core/bookings/booking';
import { freeSlots } from '@classbook/core/bookings/slots';
import { CARDS_OFF, SLOT_GONE } from '@classbook/core/bookings/wording';
import { checkSeatFree } from '@classbook/core/events/event';
import { toHundredths } from '@classbook/core/money/amount';
import { conflict, invalid, missing, Refusal } from '@classbook/core/refusal';
import { addMinutes } from '@classbook/core/time/days';
import type { Span } from '@classbook/core/time/periods';
import { checkQuota } from '../../database/quotas';
import type { Scope } from '../../database/scope';
import type { Parts } from '../../parts';
import { digestOf, newSecret } from '../../secrets';
import { getAccount, lockCurrency } from '../account/store';
import { getEvent } from '../events/store';
import { withProfileLock } from '../profile/reading';
import { findBusySpans } from './availability';
import { getClientBooking } from './clientMail';
import { confirmBooking } from './outcomes';
import { countHolds, getBooking, insertBooking, ownerOfBooking } from './store';

const MAX_HOLDS = 6;

type Place = Span & Priced & { eventId: string | null };

async function findSeat(scope: Scope, { eventId }: BookingInput): Promise<Place> {
  if (!eventId) throw invalid('eventId', 'Choose an event.');
  const event = await getEvent(scope, eventId);
  if (!event.published) throw missing('event');
  if (event.cancelled) throw conflict('event_cancelled', 'This event has been cancelled.');
  if (event.start <= scope.now) throw conflict('event_started', 'This event has already started.');
  checkSeatFree(event);
  return { ...event, eventId };
}

async function findSlot(scope: Scope, { start }: BookingInput): Promise<Place> {
  if (!start) throw invalid('start', 'Choose a time.');
  const account = await getAccount(scope);
  const wanted = { start, end: addMinutes(start, account.sessionMinutes) };
  const slots = freeSlots(account, await findBusySpans(scope, wanted, account), scope.now);
  if (!slots.some((slot) => slot.start === start)) throw conflict('slot_gone', SLOT_GONE, 'start');
  const { sessionPrice: price, clientsPayDirectly } = account;
  return { ...wanted, price, clientsPayDirectly, eventId: null };
}

async function reserve(
  parts: Parts,
  scope: Scope,
  input: BookingInput & { id: string; secret: string; visitorHash: string },
): Promise<void> {
  const { id, kind, clientName, clientEmail, visitorHash } = input;
  const place = await (kind === 'event' ? findSeat : findSlot)(scope, input);
  const isByCard = needsCard(place);
  if (isByCard && !parts.processor) throw conflict('cards_off', CARDS_OFF);
  if (isByCard && parts.limitsApply() && (await countHolds(scope, input)) >= MAX_HOLDS) {
    const message = `You are holding ${MAX_HOLDS} places. Pay for one, or try again in ${HOLD_MINUTES} minutes.`;
    throw new Refusal('tooOften', 'too_many_holds', message);
  }
  const price = toHundredths(place.price);
  const isNew = await insertBooking(scope, {
    id,
    kind,
    eventId: place.eventId,
    sessionId: null,
    start: place.start,
    end: place.end,
    clientName,
    clientEmail,
    status: 'pending',
    ending: null,
    amount: isByCard ? price : 0,
    payable: isByCard ? 0 : price,
    checkedIn: 0,
    holdUntil: addMinutes(scope.now, HOLD_MINUTES),
    createdAt: scope.now,
    paidAt: null,
    refundedAt: null,
    secretHash: digestOf(input.secret),
    linkHash: null,
    visitorHash,
  });
  if (!isNew) throw conflict('id_taken', 'A different booking already has this id.', 'id');
  await checkQuota(scope, 'bookings');
  if (price > 0) await lockCurrency(scope);
  if (!isByCard) await confirmBooking(parts, scope, await getBooking(scope, id));
}

/** Holds a place that must be paid for by card, and confirms any other at once. */
export async function book(
  parts: Parts,
  input: BookingInput,
  visitorAddress: string,
): Promise<ClientBooking & { secret: string }> {
  const { id = randomUUID(), secret = newSecret() } = input;
  return withProfileLock(parts, input.handle, async (scope) => {
    const visitorHash = digestOf(`${scope.instructorId} ${visitorAddress}`);
    const isRepeat = (await ownerOfBooking(scope.db, id, secret)) === scope.instructorId;
    if (!isRepeat) await reserve(parts, scope, { ...input, id, secret, visitorHash });
    return { ...(await getClientBooking(scope, id)), secret };
  });
}
