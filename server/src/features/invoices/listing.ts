import { groupBy } from '@classbook/core/collections';
import { idSchema, line, type Page } from '@classbook/core/fields';
import { invoiceFilterSchema, type InvoiceSummary } from '@classbook/core/invoices/invoice';
import type { Client } from '@classbook/core/invoices/client';
import { invoiceMatcher } from '@classbook/core/invoices/search';
import type { z } from 'zod';
import type { Scope } from '../../database/scope';
import { pageQuery, readCursor, toPage } from '../../http/schemas';
import { contextOf, contextsOf, findClassChanges, toSummary } from './reading';
import { findInvoiceRows } from './store';

export const invoiceQuery = pageQuery.extend({
  status: invoiceFilterSchema.default('all').describe('sent includes partPaid'),
  studioId: idSchema.optional(),
  search: line(200).optional().describe('Words in the number, payer, reference, total or month'),
});

export async function listInvoices(
  scope: Scope,
  { status, studioId, search, cursor, limit }: z.infer<typeof invoiceQuery>,
): Promise<Page<InvoiceSummary>> {
  const home = await contextOf(scope, studioId ?? null);
  const contextFor = await contextsOf(scope, home);
  const changes = await findClassChanges(scope, home);
  const rows = await findInvoiceRows(scope, {
    status,
    payerKey: studioId,
    today: home.today,
    beforeSerial: cursor ? Number(readCursor(cursor, /^\d{1,9}$/)[0]) : undefined,
    limit: search ? undefined : limit + 1,
  });
  const all = rows.map((row) => ({
    serial: row.serial,
    summary: toSummary(row, contextFor(row), changes.get(row.id)),
  }));
  const matches = invoiceMatcher(search ?? '');
  const found = search ? all.filter(({ summary }) => matches(summary)) : all;
  const { items, nextCursor } = toPage(found, limit, ({ serial }) => String(serial));
  return { items: items.map(({ summary }) => summary), nextCursor };
}

/** Each private client as on their latest invoice, the most recent first. */
export async function listClients(scope: Scope, payerKey?: string): Promise<Client[]> {
  const rows = await findInvoiceRows(scope, { only: 'clients', payerKey });
  return [...groupBy(rows, (row) => row.payerKey).values()]
    .flatMap((own) => own.slice(0, 1))
    .map(({ clientName, clientEmail, clientAddress }) => ({
      clientName,
      clientEmail,
      clientAddress,
    }));
}
