import { ENDINGS, type ClientBooking, type PaymentResult } from '@classbook/core/bookings/booking';
import { BEING_CHECKED, CARDS_OFF, SLOT_GONE } from '@classbook/core/bookings/wording';
import { toHundredths } from '@classbook/core/money/amount';
import { conflict, invalid, missing } from '@classbook/core/refusal';
import { addMinutes } from '@classbook/core/time/days';
import type { CheckoutRequest, Processor } from '../../adapters/processor';
import { withLock, type Scope } from '../../database/scope';
import { scopeOf, type Parts } from '../../parts';
import { getAccount } from '../account/store';
import { hasPlace } from './availability';
import { findCharge, findChargeByRef, insertCharge, promptReading } from './chargeStore';
import { advanceCharge } from './charging';
import { bookingLinkOf, getClientBooking } from './clientMail';
import { callOff } from './outcomes';
import { getBooking, ownerOfBooking } from './store';

interface BookingLink {
  id: string;
  secret: string;
}

async function ownerOfLink(parts: Parts, { id, secret }: BookingLink): Promise<string> {
  const instructorId = await ownerOfBooking(parts.db, id, secret);
  if (!instructorId) throw missing('booking');
  return instructorId;
}

/** Stores the attempt before the processor hears of it. False when the held slot has been filled. */
async function startCharge(
  parts: Parts,
  scope: Scope,
  { id, secret }: BookingLink,
): Promise<boolean> {
  const booking = await getClientBooking(scope, id);
  if (booking.status !== 'pending' || (await findCharge(scope, id))) return true;
  if (!parts.processor) throw conflict('cards_off', CARDS_OFF);
  if (!(await hasPlace(scope, booking))) {
    await callOff(parts, scope, [booking]);
    return false;
  }
  const { paymentAccountId } = await getAccount(scope);
  const request: CheckoutRequest = {
    idempotencyKey: id,
    amount: toHundredths(booking.amount),
    currency: booking.currency,
    description: `${booking.title} with ${booking.displayName}`,
    clientEmail: booking.clientEmail,
    payee: { instructorId: scope.instructorId, paymentAccountId },
    returnUrl: bookingLinkOf(parts, id, secret),
  };
  await insertCharge(scope, {
    id,
    request: JSON.stringify(request),
    dueAt: addMinutes(scope.now, 1),
  });
  return true;
}

export async function pay(parts: Parts, link: BookingLink): Promise<PaymentResult> {
  const { id } = link;
  const instructorId = await ownerOfLink(parts, link);
  const isFree = await withLock(scopeOf(parts, instructorId), (scope) =>
    startCharge(parts, scope, link),
  );
  if (!isFree) throw conflict('slot_gone', SLOT_GONE);
  await advanceCharge(parts, { instructorId, id }, 'now');

  const scope = scopeOf(parts, instructorId);
  const { status, ending, awaitsProcessor } = await getBooking(scope, id);
  if (status === 'confirmed') return { result: 'confirmed' };
  if (ending === 'declined') return { result: 'declined', message: ENDINGS.declined };
  if (ending && !(ending === 'expired' && awaitsProcessor)) {
    const code = { expired: 'hold_expired', late: 'paid_late', calledOff: 'cancelled' }[ending];
    throw conflict(code, ENDINGS[ending]);
  }
  const checkoutUrl = status === 'pending' && (await findCharge(scope, id))?.url;
  return checkoutUrl
    ? { result: 'pending', checkoutUrl }
    : { result: 'pending', message: BEING_CHECKED };
}

/** Asks the processor first if a checkout is open, since a client may be back before its webhook. */
export async function readOwnBooking(parts: Parts, link: BookingLink): Promise<ClientBooking> {
  const instructorId = await ownerOfLink(parts, link);
  const charge = await findCharge(scopeOf(parts, instructorId), link.id);
  if (charge?.state === 'open') await advanceCharge(parts, charge, 'now');
  return getClientBooking(scopeOf(parts, instructorId), link.id);
}

/** Webhooks repeat and arrive out of order, so one only prompts a fresh reading of its checkout. */
export async function hearWebhook(
  parts: Parts,
  webhook: Parameters<Processor['verifyWebhook']>[0],
): Promise<void> {
  if (!parts.processor) throw missing('route');
  let ref: string | null;
  try {
    ref = await parts.processor.verifyWebhook(webhook);
  } catch {
    throw invalid('signature', 'That webhook could not be verified.');
  }
  const charge = ref ? await findChargeByRef(parts.db, ref) : undefined;
  if (!charge) return;
  // Made due first, so that the reading is tried again if this one fails.
  await promptReading(scopeOf(parts, charge.instructorId), charge.id);
  await advanceCharge(parts, charge, 'now');
}
