import { z } from 'zod';
import { idSchema, line, paragraph } from '../fields';
import { amountSchema, totalSchema } from '../money/schemas';
import { conflict, invalid } from '../refusal';
import { DAY_MS, type Instant } from '../time/days';
import { instantSchema } from '../time/schemas';
import { countOf } from '../words';

export const MAX_EVENTS = 2000;
const MAX_EVENT_DAYS = 366;

export const eventFieldsSchema = z.object({
  title: line(120).min(1, 'Enter a title.'),
  description: paragraph(2000),
  venue: line(200),
  start: instantSchema,
  end: instantSchema,
  capacity: z
    .int('Enter a whole number of seats.')
    .min(1, 'An event needs at least one seat.')
    .max(1000, 'An event has at most 1,000 seats.'),
  price: amountSchema,
  clientsPayDirectly: z.boolean(),
  published: z.boolean(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventPatchSchema = eventFieldsSchema.partial();
export type EventPatch = z.infer<typeof eventPatchSchema>;

export const eventInputSchema = eventPatchSchema
  .required({ title: true, start: true, end: true, capacity: true })
  .extend({ id: idSchema.optional() });
export type EventInput = z.infer<typeof eventInputSchema>;

export const NEW_EVENT = {
  description: '',
  venue: '',
  price: '0.00',
  clientsPayDirectly: false,
  published: false,
};

export const eventSchema = eventFieldsSchema.extend({
  id: idSchema,
  instructorId: idSchema,
  cancelled: z.boolean(),
  confirmed: z.int(),
  /** Seats kept for clients who are paying. */
  held: z.int(),
  seatsLeft: z.int(),
  /** Tickets paid by card and not refunded, and those paid directly once checked in. */
  income: totalSchema,
});
export type TicketedEvent = z.infer<typeof eventSchema>;

export type Seats = Pick<TicketedEvent, 'capacity' | 'confirmed' | 'held'>;

export function seatsLeftOf({ capacity, confirmed, held }: Seats): number {
  return Math.max(0, capacity - confirmed - held);
}

export const SOLD_OUT = 'Sold out';
export const SEATS_HELD = 'The last seats are being held. Try again in a few minutes.';

export function checkSeatFree(seats: Seats): void {
  if (seats.confirmed >= seats.capacity) throw conflict('sold_out', SOLD_OUT);
  if (seatsLeftOf(seats) === 0) throw conflict('seats_held', SEATS_HELD);
}

export function checkEvent(event: EventFields & Seats): void {
  const { capacity, confirmed, held } = event;
  if (event.end <= event.start) throw invalid('end', 'The end must be after the start.');
  if (Date.parse(event.end) - Date.parse(event.start) > MAX_EVENT_DAYS * DAY_MS) {
    throw invalid('end', `An event can last at most ${MAX_EVENT_DAYS} days.`);
  }
  if (capacity >= confirmed + held) return;
  const taken = `${countOf(confirmed, 'seat')} booked${held > 0 ? ` and ${held} being held` : ''}`;
  const message = `With ${taken}, the capacity cannot be below ${confirmed + held}.`;
  throw conflict('seats_taken', message, 'capacity');
}

/** Not cancelled, and not yet over. */
export function isUpcoming(event: TicketedEvent, now: Instant): boolean {
  return !event.cancelled && event.end > now;
}
