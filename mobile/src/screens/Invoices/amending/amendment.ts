import { changedFields } from '@classbook/core/edits/change';
import { invoicePatchSchema, type InvoicePatch } from '@classbook/core/invoices/inputs';
import type { Invoice, InvoiceLine } from '@classbook/core/invoices/invoice';
import { z } from 'zod';

/** The amend form apart from its lines. A blank date on a draft follows the day of sending. */
export const detailsSchema = invoicePatchSchema
  .pick({ reference: true, note: true, clientName: true, clientEmail: true, clientAddress: true })
  .required()
  .extend({ issueDate: z.string(), dueDate: z.string() });
export type Details = z.infer<typeof detailsSchema>;

export function detailsOf({ reference, note, payer, issueDate, dueDate }: Invoice): Details {
  const client = { clientName: payer.name, clientEmail: payer.email, clientAddress: payer.address };
  return { reference, note, issueDate, dueDate, ...client };
}

/** Only what she changed, so that a draft's untouched dates go on following the day of sending. */
export function patchFor(invoice: Invoice, details: Details, lines: InvoiceLine[]): InvoicePatch {
  const { issueDate, dueDate, ...changed } = changedFields(detailsOf(invoice), details);
  return {
    ...changed,
    ...(issueDate !== undefined && { issueDate: issueDate || null }),
    ...(dueDate !== undefined && { dueDate: dueDate || null }),
    ...(lines !== invoice.lines && { lines: lines.map(({ date, time, ...line }) => line) }),
  };
}
