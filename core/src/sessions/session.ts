import { z } from 'zod';
import { idSchema, line, paragraph } from '../fields';
import { amountSchema } from '../money/schemas';
import { headcountSchema } from '../studios/payRule';
import { daySchema, instantSchema, zoneSchema } from '../time/schemas';

export const MAX_SERIES_LENGTH = 104;

export const sessionTypeSchema = z.enum(['studio', 'cover', 'private']);
export type SessionType = z.infer<typeof sessionTypeSchema>;

const sessionStatusSchema = z.enum(['scheduled', 'taught', 'cancelled']);

/** What an instructor types or chooses. */
const detailsSchema = z.object({
  type: sessionTypeSchema,
  studioId: idSchema.nullable(),
  title: line(120).min(1, 'Enter a title.'),
  discipline: line(60),
  start: instantSchema,
  end: instantSchema,
  /** The zone in which a series keeps its wall-clock time. */
  timeZone: zoneSchema,
  rate: amountSchema,
  headcount: headcountSchema.nullable(),
  status: sessionStatusSchema,
  coveredFor: line(120).nullable(),
  clientName: line(120).nullable(),
  isPublic: z.boolean(),
  notes: paragraph(2000),
  cancellationFee: amountSchema.nullable(),
  /** Set when it was paid without an invoice: cash, payroll, an old system. */
  paidDirectlyOn: daySchema.nullable(),
});

/** Everything that an edit can change. */
export const sessionFieldsSchema = detailsSchema.extend({
  rateSource: z.enum(['typed', 'rule', 'estimate']),
  seriesId: idSchema.nullable(),
  /** Its week in the series, from 0. */
  seriesIndex: z.int().min(0).lt(MAX_SERIES_LENGTH).nullable(),
  /** Moved on its own, so that a change to the series' time leaves it where it is. */
  moved: z.boolean(),
  /** Its series is meant to end here, so it is neither offered more weeks nor forecast to go on. */
  isFinal: z.boolean(),
  /** The time off that cancelled it. */
  timeOffId: idSchema.nullable(),
});
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

/** What invoices and bookings add. Only the server sets these. */
const billingSchema = z.object({
  invoiceId: idSchema.nullable(),
  invoiceLineId: idSchema.nullable(),
  invoicedAmount: z.string().max(20).nullable(),
  /** How much of its line is covered; null until the invoice is sent. */
  invoicedPaid: z.string().max(20).nullable(),
  bookingId: idSchema.nullable(),
  /** What a client paid for it online. */
  bookedAmount: z.string().max(20).nullable(),
});

export const UNBILLED: z.infer<typeof billingSchema> = {
  invoiceId: null,
  invoiceLineId: null,
  invoicedAmount: null,
  invoicedPaid: null,
  bookingId: null,
  bookedAmount: null,
};

export const sessionSchema = sessionFieldsSchema.extend({ id: idSchema, ...billingSchema.shape });
export type Session = z.infer<typeof sessionSchema>;

/** A null rate asks for the studio's pay rule, or else the instructor's default. */
export const sessionPatchSchema = detailsSchema.extend({ rate: amountSchema.nullable() }).partial();
export type SessionPatch = z.infer<typeof sessionPatchSchema>;

const repeatSchema = z.discriminatedUnion('rule', [
  z.object({ rule: z.literal('none') }),
  z.object({ rule: z.literal('weekly'), untilDate: daySchema }),
]);

export const sessionInputSchema = sessionPatchSchema
  .required({ type: true, title: true, start: true, end: true })
  .extend({ id: idSchema.optional(), repeat: repeatSchema.nullish() });
export type SessionInput = z.infer<typeof sessionInputSchema>;
