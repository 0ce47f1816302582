import { groupBy } from '@classbook/core/collections';
import { Refusal } from '@classbook/core/refusal';
import { withLock } from '../../database/scope';
import { scopeOf, type Parts } from '../../parts';
import { unpublish } from '../profile/store';
import { findUnsettledCharges, updateCharge } from './chargeStore';
import { advanceCharge } from './charging';
import { runErrands } from './errands';
import { findLettersToClients } from './letters';
import { callOff, followSession } from './outcomes';
import { findBookings, updateBooking } from './store';

function notYet(reason: string): Refusal {
  const message = `${reason} Your profile is unpublished and its bookings are cancelled. Try deleting your account again in a few minutes.`;
  return new Refusal('unavailable', 'clients_waiting', message);
}

/**
 * Unpublishes the profile, then cancels, refunds and announces every booking still ahead. Throws
 * while any client is owed money or news, since erasing the account would lose that. Call it
 * outside any lock.
 */
export async function refundFutureBookings(parts: Parts, instructorId: string): Promise<void> {
  await withLock(scopeOf(parts, instructorId), async (scope) => {
    await unpublish(scope);
    for (const { id } of await findBookings(scope, { kind: 'session', isLive: true })) {
      await followSession(parts, scope, id);
    }
    // Calling off a lapsed hold too means that a payment which lands now is refunded.
    for (const { id, state } of await findUnsettledCharges(scope)) {
      if (state === 'open')
        await updateBooking(scope, id, { status: 'cancelled', ending: 'calledOff' });
    }
    const live = await findBookings(scope, { isLive: true });
    const ahead = live.filter(({ start, status }) => start > scope.now || status === 'pending');
    for (const bookings of groupBy(ahead, ({ id, eventId }) => eventId ?? id).values()) {
      await callOff(parts, scope, bookings);
    }
  });

  const scope = scopeOf(parts, instructorId);
  for (const charge of await findUnsettledCharges(scope)) {
    await updateCharge(scope, charge.id, { dueAt: scope.now }, { state: charge.state });
    await advanceCharge(parts, charge, 'ifDue');
  }
  await runErrands(parts);
  if ((await findUnsettledCharges(scope)).length > 0) {
    throw notYet('The card processor has not yet settled your clients’ payments.');
  }
  if (parts.mailer && (await findLettersToClients(scope)).length > 0) {
    throw notYet('The e-mail to your clients has not gone yet.');
  }
}
