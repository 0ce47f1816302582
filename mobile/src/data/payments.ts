import type { Invoice, InvoiceSummary, Payment } from '@classbook/core/invoices/invoice';
import type { Amount } from '@classbook/core/money/amount';
import type { Day } from '@classbook/core/time/days';
import { api } from './client/api';
import { reloadInvoice } from './invoices';
import { changeInvoice, followUp } from './invoiceWrites';

/** Money that changed hands. Its id is also the idempotency key, so a retry cannot double it. */
export interface Remittance {
  id: string;
  amount: Amount;
  paidOn: Day;
  note: string | null;
}

/** The payment stands whether or not its invoices can be read again. */
async function showOnInvoices(payments: readonly Payment[]): Promise<void> {
  await Promise.allSettled(payments.map(({ invoiceId }) => reloadInvoice(invoiceId)));
}

/** Settles one payer's invoices, oldest first. */
export async function recordPayment(
  invoices: readonly InvoiceSummary[],
  remittance: Remittance,
): Promise<void> {
  const [first, second] = invoices;
  if (!first) throw new Error('Tick at least one invoice.');
  if (!second) {
    const input = { ...remittance, invoiceId: first.id };
    return showOnInvoices([await followUp(api.post<Payment>('/payments', input, input.id))]);
  }
  const input = {
    ...remittance,
    ...(first.studioId ? { studioId: first.studioId } : { clientName: first.payerName }),
    invoiceIds: invoices.map(({ id }) => id),
  };
  const transfer = api.post<{ items: Payment[] }>('/payments/transfer', input, input.id);
  return showOnInvoices((await followUp(transfer)).items);
}

export async function reversePayment(id: string): Promise<void> {
  const payment = await followUp(api.post<Payment>(`/payments/${id}/reverse`, {}, `reverse-${id}`));
  await showOnInvoices([payment]);
}

/** Uses as much of the payer's credit as the invoice can take. */
export function applyCredit(id: string): Promise<Invoice> {
  return changeInvoice(api.post(`/invoices/${id}/apply-credit`, {}));
}

export function refundCredit(voidId: string, remittance: Remittance): Promise<Invoice> {
  return changeInvoice(api.post(`/invoices/${voidId}/refund-credit`, remittance, remittance.id));
}
