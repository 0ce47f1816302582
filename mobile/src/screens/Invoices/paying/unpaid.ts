import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { allocate } from '@classbook/core/invoices/settling';

/** A payer's unpaid invoices, in the order that a transfer would settle them. */
export function unpaidOf(invoices: readonly InvoiceSummary[], payerKey: string): InvoiceSummary[] {
  const own = invoices.filter((invoice) => invoice.payerKey === payerKey);
  return allocate(Infinity, own).map(({ invoice }) => invoice);
}
