import { randomUUID } from 'node:crypto';
import type { Booking } from '@classbook/core/bookings/booking';
import { PRIVATE_SESSION } from '@classbook/core/bookings/wording';
import { toHundredths } from '@classbook/core/money/amount';
import { conflict } from '@classbook/core/refusal';
import { createSessions } from '@classbook/core/sessions/create';
import type { Scope } from '../../database/scope';
import type { Parts } from '../../parts';
import { digestOf, newSecret } from '../../secrets';
import { getHomeZone } from '../account/store';
import { findSessions, saveSessions } from '../sessions/store';
import { promptReading, updateCharge } from './chargeStore';
import { tellClients } from './clientMail';
import { getBooking, updateBooking } from './store';

// Everything here needs a locked scope, and calls nothing outside the database.

const isPaidByCard = (booking: Booking): boolean => toHundredths(booking.amount) > 0;

async function addToCalendar(scope: Scope, booking: Booking): Promise<string> {
  const { start, end, clientName, payable: rate } = booking;
  const timeZone = await getHomeZone(scope);
  const id = randomUUID();
  const sessions = createSessions(
    { id, type: 'private', title: PRIVATE_SESSION, start, end, timeZone, clientName, rate },
    { studios: [], defaultRate: null, history: [] },
  );
  const link = {
    bookingId: booking.id,
    bookedAmount: isPaidByCard(booking) ? booking.amount : null,
  };
  await saveSessions(
    scope,
    sessions.map((session) => ({ ...session, ...link })),
  );
  return id;
}

export async function confirmBooking(parts: Parts, scope: Scope, booking: Booking): Promise<void> {
  const secret = newSecret();
  await updateBooking(scope, booking.id, {
    status: 'confirmed',
    ending: null,
    sessionId: booking.kind === 'session' ? await addToCalendar(scope, booking) : null,
    paidAt: isPaidByCard(booking) ? scope.now : null,
    linkHash: digestOf(secret),
  });
  await tellClients(parts, scope, [booking], { is: 'confirmed', secret });
}

export async function oweRefund(scope: Scope, id: string): Promise<void> {
  await updateCharge(scope, id, { state: 'refundDue', dueAt: scope.now, tries: 0 });
}

/** A session that was taught stays so, but no longer counts the money that went back. */
async function takeOutOfCalendar(scope: Scope, sessionId: string): Promise<void> {
  const sessions = await findSessions(scope, { ids: [sessionId] });
  await saveSessions(
    scope,
    sessions.map((session) =>
      session.status === 'taught'
        ? { ...session, bookingId: null, bookedAmount: session.bookedAmount && '0.00' }
        : { ...session, bookingId: null, bookedAmount: null, status: 'cancelled' },
    ),
  );
}

/** Cancels the bookings of one session or event. One that is already off is left as it is. */
export async function callOff(parts: Parts, scope: Scope, bookings: Booking[]): Promise<void> {
  const told: Booking[] = [];
  for (const booking of bookings) {
    const { id, sessionId } = booking;
    if (booking.status === 'pending') {
      await updateBooking(scope, id, { status: 'cancelled', ending: 'calledOff' });
      await promptReading(scope, id);
    } else if (booking.status === 'confirmed') {
      const status = isPaidByCard(booking) ? 'refunded' : 'cancelled';
      await updateBooking(scope, id, { status, ending: 'calledOff', refundedAt: scope.now });
      if (status === 'refunded') await oweRefund(scope, id);
      if (sessionId) await takeOutOfCalendar(scope, sessionId);
      told.push({ ...booking, status });
    }
  }
  await tellClients(parts, scope, told, { is: 'cancelled' });
}

export async function setCheckedIn(scope: Scope, id: string, checkedIn: boolean): Promise<Booking> {
  const booking = await getBooking(scope, id);
  if (booking.kind !== 'event' || booking.status !== 'confirmed') {
    throw conflict('no_ticket', 'Only a confirmed ticket can be checked in.');
  }
  if (booking.checkedIn === checkedIn) return booking;
  await updateBooking(scope, id, {
    checkedIn: Number(checkedIn),
    ...(toHundredths(booking.payable) > 0 && { paidAt: checkedIn ? scope.now : null }),
  });
  return { ...booking, checkedIn };
}

/** Brings a booking to its session's time, and tells the client if that is still ahead. */
export async function followSession(parts: Parts, scope: Scope, id: string): Promise<void> {
  await updateBooking(scope, id, { isMoved: 0 });
  const booking = await getBooking(scope, id);
  const [session] = await findSessions(scope, {
    ids: booking.sessionId ? [booking.sessionId] : [],
  });
  if (!session || booking.status !== 'confirmed') return;
  const { start, end } = session;
  if (start === booking.start && end === booking.end) return;
  await updateBooking(scope, id, { start, end });
  if (start > scope.now)
    await tellClients(parts, scope, [{ ...booking, start, end }], { is: 'changed' });
}
