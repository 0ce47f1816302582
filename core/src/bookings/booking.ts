import { z } from 'zod';
import { handleSchema } from '../account/account';
import { emailSchema, idSchema, line } from '../fields';
import { toHundredths, type Amount } from '../money/amount';
import { amountSchema } from '../money/schemas';
import { instantSchema } from '../time/schemas';

export const HOLD_MINUTES = 10;

export const bookingKindSchema = z.enum(['session', 'event']);

/** Why a booking came to nothing. late: paid for once its place had gone. */
const endingSchema = z.enum(['declined', 'expired', 'late', 'calledOff']);
export type Ending = z.infer<typeof endingSchema>;

export const ENDINGS: Record<Ending, string> = {
  declined: 'Payment failed, no charge made',
  expired: `Your place was held for ${HOLD_MINUTES} minutes and has been released.`,
  late: 'Your payment arrived after the place had gone, so it is refunded in full.',
  calledOff: 'This booking was cancelled.',
};

export const bookingSchema = z.object({
  id: idSchema,
  instructorId: idSchema,
  kind: bookingKindSchema,
  eventId: idSchema.nullable(),
  sessionId: idSchema.nullable(),
  start: instantSchema,
  end: instantSchema,
  clientName: z.string(),
  clientEmail: z.string(),
  status: z.enum(['pending', 'confirmed', 'cancelled', 'refunded']),
  ending: endingSchema.nullable(),
  /** What is charged by card. */
  amount: amountSchema,
  /** What the client pays the instructor directly. */
  payable: amountSchema,
  paymentRef: z.string().nullable(),
  /** Its checkout is open, or its refund has yet to be accepted by the card processor. */
  awaitsProcessor: z.boolean(),
  checkedIn: z.boolean(),
  holdUntil: instantSchema,
  createdAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

/** A booking as its own client sees it. */
export const clientBookingSchema = bookingSchema.extend({
  title: z.string(),
  venue: z.string(),
  displayName: z.string(),
  handle: z.string().nullable(),
  currency: z.string(),
  timeZone: z.string(),
});
export type ClientBooking = z.infer<typeof clientBookingSchema>;

export const secretSchema = z.string().max(200);

/** A handle as it may arrive in a link, where capitals mean nothing. */
export const typedHandleSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^@/, '').toLowerCase())
  .pipe(handleSchema);

export const clientSchema = z.object({
  clientName: line(120).min(1, 'Enter your name.'),
  clientEmail: emailSchema,
});

export const bookingInputSchema = clientSchema.extend({
  handle: z.string().max(100),
  kind: bookingKindSchema,
  eventId: idSchema.nullish(),
  start: instantSchema.nullish(),
  id: idSchema.optional(),
  secret: secretSchema
    .regex(/^[\w-]{32,}$/, 'A secret has at least 32 letters, digits or hyphens.')
    .optional()
    .describe('Sent with an id, it makes a repeat return the first booking'),
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

export const paymentResultSchema = z.object({
  result: z.enum(['confirmed', 'declined', 'pending']),
  checkoutUrl: z.string().optional(),
  message: z.string().optional(),
});
export type PaymentResult = z.infer<typeof paymentResultSchema>;

export interface Priced {
  price: Amount;
  clientsPayDirectly: boolean;
}

export function needsCard({ price, clientsPayDirectly }: Priced): boolean {
  return toHundredths(price) > 0 && !clientsPayDirectly;
}
