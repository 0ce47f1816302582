import type { Account } from '@classbook/core/account/account';
import { indexById } from '@classbook/core/collections';
import { idSchema, type Page } from '@classbook/core/fields';
import {
  invoiceFilterSchema,
  type Invoice,
  type InvoiceSummary,
  type Revision,
} from '@classbook/core/invoices/invoice';
import { isOverdue } from '@classbook/core/invoices/status';
import { datesFor } from '@classbook/core/invoices/terms';
import { toAmount } from '@classbook/core/money/amount';
import { missing } from '@classbook/core/refusal';
import type { Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { dayOf } from '@classbook/core/time/zones';
import type { z } from 'zod';
import type { Scope } from '../../database/scope';
import { pageQuery, readCursor, toPage } from '../../http/schemas';
import { getAccount } from '../account/store';
import { getStudio, listStudios } from '../studios/store';
import { findPayments } from './paymentStore';
import {
  findInvoiceRows,
  getFrozenRevision,
  getStoredInvoice,
  type InvoiceRow,
  type StoredInvoice,
} from './store';

export const invoiceQuery = pageQuery.extend({
  status: invoiceFilterSchema.default('all').describe('sent includes partPaid'),
  studioId: idSchema.optional(),
});

/** What an invoice takes from outside itself, as things stand now. */
export interface Context {
  account: Account;
  studio: Studio | undefined;
  today: Day;
}

export async function contextOf(scope: Scope, studioId: string | null): Promise<Context> {
  const account = await getAccount(scope);
  const studio = studioId ? await getStudio(scope, studioId) : undefined;
  return { account, studio, today: dayOf(scope.now, account.timeZone) };
}

export function toSummary(row: InvoiceRow, { studio, today }: Context): InvoiceSummary {
  const dates = datesFor(row, studio?.paymentTermsDays ?? null, today);
  return {
    id: row.id,
    studioId: row.studioId,
    payerName: studio?.name ?? row.clientName,
    number: row.number,
    revision: row.revision,
    ...dates,
    status: row.status,
    overdue: isOverdue(row.status, dates.dueDate, today),
    total: toAmount(row.total),
    amountPaid: toAmount(row.amountPaid),
    balance: toAmount(row.status === 'void' ? 0 : row.total - row.amountPaid),
    sentAt: row.sentAt,
  };
}

/** The invoice as it would be issued now, with today's names, addresses and bank details. */
export function composeRevision(invoice: StoredInvoice, context: Context): Revision {
  const { account, studio } = context;
  const { number, revision, issueDate, dueDate, total, amountPaid } = toSummary(invoice, context);
  return {
    number,
    revision,
    issueDate,
    dueDate,
    total,
    amountPaid,
    currency: account.currency,
    lines: invoice.lines,
    sender: {
      name: account.tradingName || account.displayName,
      details: account.businessDetails,
      email: account.email,
      bankDetails: account.bankDetails,
    },
    payer: {
      name: studio ? studio.billingName || studio.name : invoice.clientName,
      address: studio?.address ?? invoice.clientAddress,
      email: studio?.billingEmail ?? invoice.clientEmail,
      reference: studio?.reference ?? '',
    },
  };
}

/** A draft follows the settings. Anything else is read as it was frozen. */
async function latestRevision(
  scope: Scope,
  invoice: StoredInvoice,
  context: Context,
): Promise<Revision> {
  return invoice.status === 'draft'
    ? composeRevision(invoice, context)
    : getFrozenRevision(scope, invoice.id, invoice.revision);
}

export async function getRevision(scope: Scope, id: string, revision?: number): Promise<Revision> {
  const invoice = await getStoredInvoice(scope, id);
  if (revision === undefined || revision === invoice.revision) {
    return latestRevision(scope, invoice, await contextOf(scope, invoice.studioId));
  }
  if (revision > invoice.revision) throw missing('revision');
  return getFrozenRevision(scope, id, revision);
}

export async function getInvoice(scope: Scope, id: string): Promise<Invoice> {
  const invoice = await getStoredInvoice(scope, id);
  const context = await contextOf(scope, invoice.studioId);
  return {
    ...(await latestRevision(scope, invoice, context)),
    ...toSummary(invoice, context),
    pdfPath: `/invoices/${id}/pdf?revision=${invoice.revision}`,
    payments: await findPayments(scope, { invoiceId: id }),
    history: invoice.history,
  };
}

export async function listInvoices(
  scope: Scope,
  { status, studioId, cursor, limit }: z.infer<typeof invoiceQuery>,
): Promise<Page<InvoiceSummary>> {
  const context = await contextOf(scope, studioId ?? null);
  const rows = await findInvoiceRows(scope, {
    status,
    studioId,
    today: context.today,
    beforeSerial: cursor ? Number(readCursor(cursor, /^\d{1,9}$/)[0]) : undefined,
    limit: limit + 1,
  });
  const studios = indexById(await listStudios(scope));
  const { items, nextCursor } = toPage(rows, limit, ({ serial }) => String(serial));
  return {
    items: items.map((row) =>
      toSummary(row, { ...context, studio: studios.get(row.studioId ?? '') }),
    ),
    nextCursor,
  };
}
