import { toHundredths } from '../money/amount';
import { formatMoney } from '../money/currency';
import { formatClock, formatShortDay } from '../time/format';
import type { Span } from '../time/periods';
import { zoneName } from '../time/zoneGap';
import { wallClockOf } from '../time/zones';
import type { Booking, Priced } from './booking';

/** "Sat 16 Jan 2027, 10:00 – 12:00", naming the last day too when it is another. */
export function formatWhen(span: Span, zone: string, uses24Hours: boolean = true): string {
  const start = wallClockOf(span.start, zone);
  const end = wallClockOf(span.end, zone);
  const firstDay = `${formatShortDay(start.day)} ${start.day.slice(0, 4)}`;
  const lastDay = end.day === start.day ? '' : `${formatShortDay(end.day)}, `;
  const [from, to] = [start, end].map(({ minutes }) => formatClock(minutes, uses24Hours));
  return `${firstDay}, ${from} – ${lastDay}${to}`;
}

/** "London time" */
export function formatZoneTime(zone: string): string {
  return `${zoneName(zone)} time`;
}

/** For mail, whose reader may be anywhere: "Sat 16 Jan 2027, 10:00 – 12:00 (London time)". */
export function formatWhenInZone(span: Span, zone: string): string {
  return `${formatWhen(span, zone)} (${formatZoneTime(zone)})`;
}

export function priceOfBooking({ amount, payable }: Booking): Priced {
  const clientsPayDirectly = toHundredths(payable) > 0;
  return { price: clientsPayDirectly ? payable : amount, clientsPayDirectly };
}

/** "Free", "£25.00" or "£25.00, payable to Maya". */
export function formatPrice(item: Priced, currency: string, payee: string): string {
  if (toHundredths(item.price) === 0) return 'Free';
  const price = formatMoney(item.price, currency);
  return item.clientsPayDirectly ? `${price}, payable to ${payee}` : price;
}

export const PRIVATE_SESSION = 'Private session';
export const SLOT_GONE = 'That time is no longer free. Choose another.';
export const CARDS_OFF = 'This cannot be booked online yet, since card payments are not set up.';
export const BEING_CHECKED = 'Your payment is being checked';
