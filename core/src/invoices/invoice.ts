import { z } from 'zod';
import { idSchema } from '../fields';
import { totalSchema } from '../money/schemas';
import { daySchema, instantSchema } from '../time/schemas';

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'partPaid', 'paid', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

/** `sent` includes part-paid invoices. `all` includes void ones, and is the default. */
export const invoiceFilterSchema = z.enum([...invoiceStatusSchema.options, 'overdue', 'all']);
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

export const invoiceLineSchema = z.object({
  id: idSchema,
  sessionId: idSchema.nullable(),
  /** On a line for a difference: the class that changed after its own invoice was paid. */
  correctsSessionId: idSchema.nullable(),
  /** The day and "18:30" of its class in the home zone; null on any other line. */
  date: daySchema.nullable(),
  time: z.string().nullable(),
  description: z.string(),
  amount: totalSchema,
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  /** payment: money in. credit: moved from a void invoice. refund: credit paid back. */
  kind: z.enum(['payment', 'credit', 'refund']),
  /** The void invoice that credit came from. */
  fromInvoiceId: idSchema.nullable(),
  amount: totalSchema,
  paidOn: daySchema,
  note: z.string().nullable(),
  /** Set once it is taken back as a mistake. It then counts for nothing. */
  reversedAt: instantSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const invoiceEventSchema = z.object({
  kind: z.enum([
    'drafted',
    'sent',
    'resent',
    'reminded',
    'amended',
    'payment',
    'credit',
    'creditMoved',
    'refund',
    'reversal',
    'voided',
  ]),
  at: instantSchema,
  /** The invoice's status and revision just afterwards. */
  status: invoiceStatusSchema,
  revision: z.int(),
  /** The money that moved. On a void, what became credit. */
  amount: totalSchema.nullable(),
  /** The address that it was e-mailed to; absent when it was shared. */
  to: z.string().optional(),
  /** A copy address that the mail server turned down, though it took the e-mail itself. */
  refusedCopy: z.string().optional(),
  /** The number of the invoice that credit came from or went to. */
  otherNumber: z.string().optional(),
  /** How an amendment differs from the revision before, a sentence each. */
  changes: z.array(z.string()).optional(),
});
export type InvoiceEvent = z.infer<typeof invoiceEventSchema>;

/** A name, address and so on, as printed at the head of an invoice. */
export const partiesSchema = z.object({
  sender: z.object({
    name: z.string(),
    tradingName: z.string(),
    details: z.string(),
    email: z.string(),
    bankDetails: z.string(),
  }),
  payer: z.object({
    name: z.string(),
    address: z.string(),
    email: z.string(),
    /** The studio's standing reference. */
    reference: z.string(),
  }),
});
export type Parties = z.infer<typeof partiesSchema>;

export const invoiceSummarySchema = z.object({
  id: idSchema,
  instructorId: idSchema,
  /** Null when a private client pays. */
  studioId: idSchema.nullable(),
  /** The studio's own name, or the client's. */
  payerName: z.string(),
  /** The same on all of one payer's invoices. */
  payerKey: z.string(),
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
  /** The PDF as it stands today. Add ?revision=1 for a revision as it was issued. */
  pdfPath: z.string(),
  /** When it was first sent. */
  sentAt: instantSchema.nullable(),
  remindedAt: instantSchema.nullable(),
  /** The date of the payment that settled it. */
  paidOn: daySchema.nullable(),
  /** On a void invoice, what was paid and is not yet applied elsewhere or refunded. */
  credit: totalSchema,
  /** Its own reference or purchase order number. */
  reference: z.string(),
  classCount: z.int(),
  /** The days of its first and last class. */
  period: z.object({ from: daySchema, to: daySchema }).nullable(),
  /** The sum of the lines that are not classes. */
  extrasTotal: totalSchema,
  /** A class on it has changed since it was invoiced. */
  hasChanges: z.boolean(),
  /** Amended since it last went out. */
  hasUnsentRevision: z.boolean(),
  /** Rises with every change to the invoice or to a class on it. */
  version: z.int(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

/** A class that no longer matches its line. */
export const classChangeSchema = z.object({
  sessionId: idSchema,
  /** moved: to another payer. */
  kind: z.enum(['changed', 'cancelled', 'deleted', 'moved']),
  /** "Flow on 14 Dec 2026 is now £35.00, not £30.00." */
  message: z.string(),
  /** What the line should become; null if it should go. */
  suggested: invoiceLineSchema.nullable(),
  /** What the payer has been billed too little, or if negative, too much. */
  difference: totalSchema,
});
export type ClassChange = z.infer<typeof classChangeSchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  ...partiesSchema.shape,
  currency: z.string(),
  note: z.string(),
  /** Where e-mail would go now; '' for no address. */
  recipient: z.object({ to: z.string(), cc: z.string() }),
  /** The payer's credit from all void invoices. */
  payerCredit: totalSchema,
  classChanges: z.array(classChangeSchema),
  lines: z.array(invoiceLineSchema.extend({ invoiceId: idSchema })),
  payments: z.array(paymentSchema),
  /** Oldest first. */
  history: z.array(invoiceEventSchema),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** Everything that a PDF is drawn from. Once sent, a revision never changes. */
export type Revision = Parties &
  Pick<
    Invoice,
    | 'number'
    | 'revision'
    | 'issueDate'
    | 'dueDate'
    | 'currency'
    | 'total'
    | 'amountPaid'
    | 'reference'
    | 'note'
  > & {
    lines: InvoiceLine[];
    /** How it differs from the revision before. */
    changes: string[];
  };
