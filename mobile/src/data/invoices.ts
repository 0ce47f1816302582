import type {
  Invoice,
  InvoiceFilter,
  InvoiceInput,
  InvoicePatch,
  InvoiceSummary,
  PaymentInput,
} from '@classbook/core/invoices/invoice';
import { isOpen } from '@classbook/core/invoices/status';
import type { FileName } from '../device/fileKinds';
import { shareFile } from '../device/shareFile';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { refresh, useRead } from './client/useRead';
import { sendQueuedEdits } from './edits';

export interface InvoiceQuery {
  status?: InvoiceFilter;
  studioId?: string;
}

export function matchesFilter(invoice: InvoiceSummary, filter: InvoiceFilter): boolean {
  if (filter === 'all') return true;
  if (filter === 'overdue') return invoice.overdue;
  return filter === 'sent' ? isOpen(invoice.status) : invoice.status === filter;
}

/** One cached list serves every filter, so that each of them works offline. */
export function useInvoices({ status = 'all', studioId }: InvoiceQuery = {}): Loadable<
  InvoiceSummary[]
> {
  const all = useRead(['invoices', 'list'], () => api.getAll<InvoiceSummary>('/invoices'));
  const data = all.data?.filter(
    (invoice) => matchesFilter(invoice, status) && (!studioId || invoice.studioId === studioId),
  );
  return { ...all, data };
}

export function useInvoice(id: string): Loadable<Invoice> {
  return useRead(['invoices', 'detail', id], () => api.get<Invoice>(`/invoices/${id}`));
}

function readAgain(): Promise<void> {
  return refresh('invoices', 'sessions', 'earnings', 'account');
}

/** Reads again after a failure too: the reply may have been lost, or another device got in first. */
async function refreshingAfter<Result>(write: Promise<Result>): Promise<Result> {
  try {
    const result = await write;
    await readAgain();
    return result;
  } catch (error) {
    void readAgain();
    throw error;
  }
}

/** The id doubles as the idempotency key, so trying again cannot use up a second number. */
export async function draftInvoice(input: InvoiceInput & { id: string }): Promise<Invoice> {
  await sendQueuedEdits();
  // Not waited for: the form would empty itself before the draft opened.
  return api.post<Invoice>('/invoices', input, input.id).finally(() => void readAgain());
}

export function amendInvoice(id: string, patch: InvoicePatch): Promise<Invoice> {
  return refreshingAfter(api.patch<Invoice>(`/invoices/${id}`, patch));
}

export function voidInvoice(id: string): Promise<Invoice> {
  return refreshingAfter(api.post<Invoice>(`/invoices/${id}/void`));
}

export async function recordPayment(input: PaymentInput & { id: string }): Promise<void> {
  await refreshingAfter(api.post('/payments', input, input.id));
}

export async function reversePayment(id: string): Promise<void> {
  await refreshingAfter(api.post(`/payments/${id}/reverse`));
}

function fileNameOf({ number, revision }: InvoiceSummary): FileName {
  // A prefix may hold a slash, or anything else that a file name cannot.
  const name = number.replace(/[^\w-]+/g, '-');
  return revision > 1 ? `${name}-rev${revision}.pdf` : `${name}.pdf`;
}

/** Hands over the PDF as it stands, and changes nothing. */
export async function openInvoicePdf(invoice: InvoiceSummary): Promise<void> {
  await shareFile(fileNameOf(invoice), await api.getBytes(`/invoices/${invoice.id}/pdf`));
}

/** Marks it sent first, since that fixes the dates which the PDF prints. */
export async function sendInvoice(id: string): Promise<void> {
  const sent = await refreshingAfter(api.post<Invoice>(`/invoices/${id}/send`, { via: 'share' }));
  await openInvoicePdf(sent);
}
