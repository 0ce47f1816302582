import { z } from 'zod';
import { emailSchema, idSchema, line, optionalEmailSchema, paragraph } from '../fields';
import { toHundredths } from '../money/amount';
import { signedAmountSchema } from '../money/schemas';
import { daySchema } from '../time/schemas';

export const MAX_INVOICE_LINES = 1000;
export const TOO_MANY_LINES = 'An invoice holds at most 1,000 lines.';

export const lineInputSchema = z.object({
  /** The line that this one replaces, where it has no class. */
  id: idSchema.nullish(),
  sessionId: idSchema.nullish(),
  correctsSessionId: idSchema.nullish(),
  description: line(300).min(1, 'Describe this line.'),
  /** Negative for a discount. */
  amount: signedAmountSchema,
});
export type LineInput = z.infer<typeof lineInputSchema>;

const detailsSchema = z
  .object({
    /** By default, the client named on the sessions, with the details from their last invoice. */
    clientName: line(120),
    clientEmail: optionalEmailSchema,
    clientAddress: paragraph(400),
    /** On a draft, null leaves a date to follow from the day of sending. */
    issueDate: daySchema.nullable(),
    dueDate: daySchema.nullable(),
    reference: line(80),
    note: paragraph(1000),
  })
  .partial();

const sessionIdsSchema = z.array(idSchema).max(MAX_INVOICE_LINES, TOO_MANY_LINES);

export const invoiceInputSchema = detailsSchema.extend({
  id: idSchema.optional(),
  /** Leave out to invoice a private client. */
  studioId: idSchema.nullish(),
  sessionIds: sessionIdsSchema,
  /** The classes whose differences, from /invoices/differences, are to be lines too. */
  differenceIds: sessionIdsSchema.optional(),
});
export type InvoiceInput = z.infer<typeof invoiceInputSchema>;

export const invoicePatchSchema = detailsSchema.extend({
  /** All of the lines that the invoice is to have. Classes come first, in date order. */
  lines: z
    .array(lineInputSchema)
    .min(1, 'An invoice needs at least one line. Void it instead.')
    .max(MAX_INVOICE_LINES, TOO_MANY_LINES)
    .optional(),
  /** The version that was being amended. A later one makes this a conflict. */
  baseVersion: z.int().optional(),
});
export type InvoicePatch = z.infer<typeof invoicePatchSchema>;

/** For sending and reminding. An e-mail's parts are the prepared ones unless given. */
export const sendInputSchema = z.object({
  via: z.enum(['share', 'email']).default('share'),
  to: emailSchema.optional(),
  subject: line(200).optional(),
  message: paragraph(4000).optional(),
});
export type SendInput = z.infer<typeof sendInputSchema>;

export const paymentInputSchema = z.object({
  id: idSchema.optional(),
  invoiceId: idSchema,
  amount: signedAmountSchema.refine(
    (amount) => toHundredths(amount) > 0,
    'A payment must be more than zero.',
  ),
  /** Today in the home zone, unless given. */
  paidOn: daySchema.optional(),
  note: line(200).nullish(),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;
