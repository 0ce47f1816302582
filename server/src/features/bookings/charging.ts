import type { Booking } from '@classbook/core/bookings/booking';
import { toHundredths } from '@classbook/core/money/amount';
import { addMinutes } from '@classbook/core/time/days';
import type { CheckoutRequest, CheckoutStatus, Processor } from '../../adapters/processor';
import { withLock, type Scope } from '../../database/scope';
import { scopeOf, type Parts } from '../../parts';
import { hasPlace } from './availability';
import { findCharge, updateCharge, type Charge, type ChargeKey } from './chargeStore';
import { tellClients } from './clientMail';
import { confirmBooking, oweRefund } from './outcomes';
import { nextTryAt, reportFailure } from './retries';
import { getBooking, updateBooking } from './store';

// Two calls fit within the 15 seconds that the app waits.
const CALL_TIMEOUT_MS = 6000;
const MAX_TRIES_TO_OPEN = 10;

function inTime<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(Object.assign(new Error('No answer in time'), { code: 'ETIMEDOUT' })),
      CALL_TIMEOUT_MS,
    );
    Promise.resolve(call)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function awaitsPayment(charge: Charge | undefined): charge is Charge {
  return charge?.state === 'open' || charge?.state === 'closed';
}

async function takePayment(parts: Parts, scope: Scope, booking: Booking): Promise<void> {
  const isWanted = booking.status === 'pending' || booking.ending === 'expired';
  if (isWanted && (await hasPlace(scope, booking))) {
    await updateCharge(scope, booking.id, { state: 'paid', dueAt: null });
    return confirmBooking(parts, scope, booking);
  }
  const ended = { status: 'refunded', ending: 'late' } as const;
  await updateBooking(scope, booking.id, ended);
  await oweRefund(scope, booking.id);
  await tellClients(parts, scope, [{ ...booking, ...ended }], { is: 'cancelled' });
}

/** Acts on what the processor said, unless another process already has. Needs a locked scope. */
async function record(
  parts: Parts,
  scope: Scope,
  { id, tries }: Charge,
  status: CheckoutStatus,
): Promise<void> {
  if (!awaitsPayment(await findCharge(scope, id))) return;
  const booking = await getBooking(scope, id);
  if (status === 'paid') return takePayment(parts, scope, booking);
  await updateCharge(scope, id, { state: 'closed', request: null });
  // A webhook since this reading began may mean that it is out of date.
  await updateCharge(scope, id, { dueAt: null }, { tries });
  if (booking.status !== 'pending') return;
  const ending = status === 'declined' ? 'declined' : 'calledOff';
  await updateBooking(scope, id, { status: 'cancelled', ending });
}

async function openCheckout(processor: Processor, scope: Scope, charge: Charge): Promise<string> {
  const request = JSON.parse(charge.request ?? '') as CheckoutRequest;
  const { ref, url } = await inTime(processor.createCheckout(request));
  await updateCharge(scope, charge.id, { ref, url, request: null });
  return ref;
}

async function readPayment(parts: Parts, processor: Processor, charge: Charge): Promise<void> {
  const scope = scopeOf(parts, charge.instructorId);
  const isOver = (await getBooking(scope, charge.id)).status !== 'pending';
  // No client was ever given a checkout that never opened.
  if (!charge.ref && (!charge.request || (isOver && charge.tries > MAX_TRIES_TO_OPEN))) {
    return withLock(scope, (locked) => record(parts, locked, charge, 'cancelled'));
  }
  const ref = charge.ref ?? (await openCheckout(processor, scope, charge));
  if (isOver && charge.state === 'open') {
    // It may have been paid meanwhile, which only reading it will show.
    await inTime(processor.cancelCheckout(ref)).catch((error: unknown) =>
      reportFailure('Cancelling a checkout', error),
    );
  }
  const status = await inTime(processor.readStatus(ref));
  if (!['paid', 'declined', 'cancelled'].includes(status)) return;
  await withLock(scopeOf(parts, charge.instructorId), (locked) =>
    record(parts, locked, charge, status),
  );
}

/** Books the next try before this one is made, so that a process which dies loses nothing. */
async function claim(scope: Scope, { id, state, tries, dueAt }: Charge): Promise<boolean> {
  if (!dueAt || dueAt > scope.now) return false;
  const { status } = await getBooking(scope, id);
  const nextAt = status === 'pending' ? addMinutes(scope.now, 1) : nextTryAt(scope.now, tries);
  return updateCharge(scope, id, { dueAt: nextAt, tries: tries + 1 }, { state, tries });
}

async function refundIfDue(parts: Parts, processor: Processor, key: ChargeKey): Promise<void> {
  const scope = scopeOf(parts, key.instructorId);
  const charge = await findCharge(scope, key.id);
  if (charge?.state !== 'refundDue' || !charge.ref || !(await claim(scope, charge))) return;
  const amount = toHundredths((await getBooking(scope, key.id)).amount);
  await inTime(processor.refund({ ref: charge.ref, amount, idempotencyKey: `refund-${key.id}` }));
  await updateCharge(scope, key.id, { state: 'refunded', dueAt: null });
}

/**
 * Moves a charge on as far as the processor allows: opens, cancels and reads its checkout, and
 * refunds it. A failure is left for the next try. Call it outside any lock.
 */
export async function advanceCharge(
  parts: Parts,
  key: ChargeKey,
  when: 'now' | 'ifDue',
): Promise<void> {
  const { processor } = parts;
  if (!processor) return;
  try {
    const scope = scopeOf(parts, key.instructorId);
    const charge = await findCharge(scope, key.id);
    if (awaitsPayment(charge) && (when === 'now' || (await claim(scope, charge)))) {
      await readPayment(parts, processor, {
        ...charge,
        tries: charge.tries + Number(when === 'ifDue'),
      });
    }
    await refundIfDue(parts, processor, key);
  } catch (error) {
    reportFailure('A call to the card processor', error);
  }
}
