import { z } from 'zod';
import { idSchema, line, optionalEmailSchema, paragraph } from '../fields';
import { signedAmountSchema, toHundredths, totalSchema } from '../money/amount';
import { daySchema, instantSchema } from '../time/days';

export const MAX_INVOICE_LINES = 1000;
const TOO_MANY_LINES = 'An invoice holds at most 1,000 lines.';

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'partPaid', 'paid', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

/** `sent` includes part-paid invoices. `all` includes void ones, and is the default. */
export const invoiceFilterSchema = z.enum([...invoiceStatusSchema.options, 'overdue', 'all']);
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

export const invoiceLineSchema = z.object({
  id: idSchema,
  sessionId: idSchema.nullable(),
  /** The day of its class in the home zone; null for an extra line or a discount. */
  date: daySchema.nullable(),
  description: z.string(),
  amount: totalSchema,
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  amount: totalSchema,
  paidOn: daySchema,
  note: z.string().nullable(),
  /** Set once it is taken back as a mistake. It then counts for nothing. */
  reversedAt: instantSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const invoiceEventSchema = z.object({
  kind: z.enum(['drafted', 'sent', 'resent', 'amended', 'payment', 'reversal', 'voided']),
  at: instantSchema,
  /** The invoice's status and revision just afterwards. */
  status: invoiceStatusSchema,
  revision: z.int(),
  /** What was paid or reversed. */
  amount: totalSchema.nullable(),
});
export type InvoiceEvent = z.infer<typeof invoiceEventSchema>;

/** A name, address and so on, as printed at the head of an invoice. */
export const partiesSchema = z.object({
  sender: z.object({
    name: z.string(),
    details: z.string(),
    email: z.string(),
    bankDetails: z.string(),
  }),
  payer: z.object({
    name: z.string(),
    address: z.string(),
    email: z.string(),
    reference: z.string(),
  }),
});
export type Parties = z.infer<typeof partiesSchema>;

export const invoiceSummarySchema = z.object({
  id: idSchema,
  /** Null when a private client pays. */
  studioId: idSchema.nullable(),
  /** The studio's own name, or the client's. */
  payerName: z.string(),
  number: z.string(),
  revision: z.int(),
  /** Unless typed, a draft's dates are those that it would get if sent today. */
  issueDate: daySchema,
  dueDate: daySchema,
  status: invoiceStatusSchema,
  overdue: z.boolean(),
  total: totalSchema,
  amountPaid: totalSchema,
  /** The total less what is paid; 0.00 once void. */
  balance: totalSchema,
  /** When it was first sent. */
  sentAt: instantSchema.nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  ...partiesSchema.shape,
  currency: z.string(),
  pdfPath: z.string(),
  lines: z.array(invoiceLineSchema),
  payments: z.array(paymentSchema),
  /** Oldest first. */
  history: z.array(invoiceEventSchema),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** Everything that a PDF is drawn from. Once sent, a revision never changes. */
export type Revision = Parties &
  Pick<
    Invoice,
    'number' | 'revision' | 'issueDate' | 'dueDate' | 'currency' | 'lines' | 'total' | 'amountPaid'
  >;

export const invoiceInputSchema = z.object({
  id: idSchema.optional(),
  /** Leave out to invoice a private client. */
  studioId: idSchema.nullish(),
  /** By default, the client named on the sessions. */
  clientName: line(120).optional(),
  clientEmail: optionalEmailSchema.optional(),
  clientAddress: paragraph(400).optional(),
  sessionIds: z
    .array(idSchema)
    .min(1, 'Tick at least one class.')
    .max(MAX_INVOICE_LINES, TOO_MANY_LINES),
  issueDate: daySchema.optional(),
  dueDate: daySchema.optional(),
});
export type InvoiceInput = z.infer<typeof invoiceInputSchema>;

export const lineInputSchema = z.object({
  sessionId: idSchema.nullish(),
  description: line(300).min(1, 'Describe this line.'),
  /** Negative for a discount. */
  amount: signedAmountSchema,
});
export type LineInput = z.infer<typeof lineInputSchema>;

export const invoicePatchSchema = z
  .object({
    /** All of the lines that the invoice is to have. */
    lines: z
      .array(lineInputSchema)
      .min(1, 'An invoice needs at least one line. Void it instead.')
      .max(MAX_INVOICE_LINES, TOO_MANY_LINES),
    issueDate: daySchema,
    dueDate: daySchema,
  })
  .partial();
export type InvoicePatch = z.infer<typeof invoicePatchSchema>;

export const sendInputSchema = z.object({ via: z.enum(['share', 'email']).default('share') });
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
