import { deriveId } from '@classbook/core/ids';
import type { SendInput } from '@classbook/core/invoices/inputs';
import type { Invoice, InvoiceSummary } from '@classbook/core/invoices/invoice';
import { invoiceFileName } from '@classbook/core/invoices/letters';
import type { DayRange } from '@classbook/core/time/periods';
import { shareFile } from '../device/shareFile';
import { api } from './client/api';
import { changeInvoice } from './invoiceWrites';
import { refusalIn } from './problems';

export type Purpose = 'send' | 'remind';

/** By invoice, how often she has been told that an e-mail may or may not have gone. */
const doubts = new Map<string, number>();

export function mayHaveGone(error: unknown): boolean {
  return refusalIn(error)?.code === 'mail_uncertain';
}

/** The same words about the same state of an invoice go out once, however often she retries. */
export async function dispatch(
  purpose: Purpose,
  { id, version }: Invoice,
  input: SendInput,
): Promise<Invoice> {
  const doubt = doubts.get(id) ?? 0;
  const key = deriveId(purpose, id, version, doubt, JSON.stringify(input));
  try {
    return await changeInvoice(api.post(`/invoices/${id}/${purpose}`, input, key));
  } catch (error) {
    if (mayHaveGone(error)) doubts.set(id, doubt + 1);
    throw error;
  }
}

/** Hands over the PDF as it stands, or a revision as it was issued. Changes nothing. */
export async function sharePdf(invoice: InvoiceSummary, revision?: number): Promise<void> {
  const bytes = await api.getBytes(`/invoices/${invoice.id}/pdf`, { revision });
  await shareFile(invoiceFileName({ ...invoice, revision: revision ?? invoice.revision }), bytes);
}

export async function shareCsv(
  records: 'invoices' | 'payments',
  range: DayRange | undefined,
): Promise<void> {
  const name = range ? `${records} ${range.from} to ${range.to}` : records;
  await shareFile(`${name}.csv`, await api.getBytes(`/${records}.csv`, range));
}
