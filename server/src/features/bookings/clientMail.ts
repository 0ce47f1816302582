import type { Account } from '@classbook/core/account/account';
import { ENDINGS, type Booking, type ClientBooking } from '@classbook/core/bookings/booking';
import { publicNameOf } from '@classbook/core/bookings/profile';
import { formatWhenInZone, PRIVATE_SESSION } from '@classbook/core/bookings/wording';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { Scope } from '../../database/scope';
import type { Parts } from '../../parts';
import { getAccount } from '../account/store';
import { getEvent } from '../events/store';
import { queueLetters, type Letter } from './letters';
import { getBooking } from './store';

type News = { is: 'confirmed'; secret: string } | { is: 'changed' | 'cancelled' };
type Context = Omit<ClientBooking, keyof Booking>;

const SUBJECTS = { confirmed: 'Booked', changed: 'Changed', cancelled: 'Cancelled' };

export function bookingLinkOf(parts: Parts, id: string, secret: string): string {
  return `${parts.publicUrl()}/app/booking/${id}/${secret}`;
}

async function contextOf(scope: Scope, account: Account, { eventId }: Booking): Promise<Context> {
  const { title, venue } = eventId
    ? await getEvent(scope, eventId)
    : { title: PRIVATE_SESSION, venue: '' };
  const { handle, currency, timeZone } = account;
  return { title, venue, displayName: publicNameOf(account), handle, currency, timeZone };
}

export async function getClientBooking(scope: Scope, id: string): Promise<ClientBooking> {
  const booking = await getBooking(scope, id);
  return { ...booking, ...(await contextOf(scope, await getAccount(scope), booking)) };
}

function linesOf(parts: Parts, booking: ClientBooking, news: News): (string | false)[] {
  const { displayName, amount, payable, currency } = booking;
  const when = formatWhenInZone(booking, booking.timeZone);
  const facts = [booking.title, when, booking.venue].filter(Boolean).join('\n');
  const paid = toHundredths(amount) > 0 && formatMoney(amount, currency);
  switch (news.is) {
    case 'confirmed':
      return [
        `You are booked with ${displayName}.`,
        facts,
        paid && `You paid ${paid} by card.`,
        toHundredths(payable) > 0 &&
          `${formatMoney(payable, currency)} is payable to ${displayName}.`,
        `Your booking: ${bookingLinkOf(parts, booking.id, news.secret)}`,
      ];
    case 'changed':
      return [`${displayName} has changed your booking. It is now:`, facts];
    case 'cancelled':
      return [
        booking.ending === 'late' ? ENDINGS.late : `${displayName} has cancelled your booking.`,
        facts,
        booking.status === 'refunded' && `${paid} is being refunded to your card.`,
      ];
  }
}

/** Mails the clients of one session or one event. Their typed names are left out: anyone can type one. */
export async function tellClients(
  parts: Parts,
  scope: Scope,
  bookings: Booking[],
  news: News,
): Promise<void> {
  if (!bookings[0]) return;
  const account = await getAccount(scope);
  const context = await contextOf(scope, account, bookings[0]);
  const summary = `${context.title} with ${context.displayName}`;
  // Calendars keep whichever copy of an appointment has the higher number.
  const sequence = Math.floor(Date.parse(scope.now) / 60_000);
  const letters = bookings.map((booking): Letter => {
    const { id, start, end } = booking;
    return {
      to: booking.clientEmail,
      replyTo: account.emailConfirmed ? account.email : undefined,
      senderName: context.displayName,
      subject: `${SUBJECTS[news.is]}: ${summary}`,
      text: linesOf(parts, { ...booking, ...context }, news)
        .filter(Boolean)
        .join('\n\n'),
      ...(news.is !== 'cancelled' && {
        appointment: { id, start, end, summary, location: context.venue, sequence },
      }),
    };
  });
  await queueLetters(parts, scope, letters);
}
