import type { Account } from '@classbook/core/account/account';
import { groupBy, indexById, sumBy } from '@classbook/core/collections';
import { changeOf } from '@classbook/core/invoices/classChanges';
import type {
  ClassChange,
  Invoice,
  InvoiceSummary,
  Payment,
  Revision,
} from '@classbook/core/invoices/invoice';
import { isOpen, isOverdue } from '@classbook/core/invoices/status';
import { datesFor } from '@classbook/core/invoices/terms';
import { toAmount, type Hundredths } from '@classbook/core/money/amount';
import type { Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { dayOf } from '@classbook/core/time/zones';
import type { Scope } from '../../database/scope';
import { getAccount } from '../account/store';
import { getStudio, listStudios } from '../studios/store';
import { findEditedClasses } from './editedClasses';
import { findPayments } from './paymentStore';
import { getFrozenRevision, latestFrozenRevisions } from './revisionStore';
import {
  findInvoiceRows,
  findStoredInvoices,
  getStoredInvoice,
  type InvoiceRow,
  type StoredInvoice,
} from './store';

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

/** Gives the context of any invoice, for reading many. */
export async function contextsOf(
  scope: Scope,
  context: Context,
): Promise<(row: InvoiceRow) => Context> {
  const studios = indexById(await listStudios(scope));
  return ({ studioId }) => ({ ...context, studio: studios.get(studioId ?? '') });
}

/** The flags of one invoice, or of all, by invoice id. */
export async function findClassChanges(
  scope: Scope,
  { account }: Context,
  invoiceId?: string,
): Promise<Map<string, ClassChange[]>> {
  const edited = groupBy(await findEditedClasses(scope, invoiceId), ({ invoice }) => invoice.id);
  return new Map(
    [...edited].map(([id, own]) => [id, own.flatMap((each) => changeOf(each, account) ?? [])]),
  );
}

export function toSummary(
  row: InvoiceRow,
  { account, studio, today }: Context,
  changes: readonly ClassChange[] = [],
): InvoiceSummary {
  const { issueDate, dueDate } = datesFor(row, studio?.paymentTermsDays ?? null, today);
  return {
    id: row.id,
    instructorId: account.id,
    studioId: row.studioId,
    payerName: studio?.name ?? row.clientName,
    payerKey: row.payerKey,
    number: row.number,
    revision: row.revision,
    issueDate,
    dueDate,
    status: row.status,
    overdue: isOverdue(row.status, dueDate, today),
    total: toAmount(row.total),
    amountPaid: toAmount(row.amountPaid),
    balance: toAmount(row.status === 'void' ? 0 : row.total - row.amountPaid),
    pdfPath: `/invoices/${row.id}/pdf`,
    sentAt: row.sentAt,
    remindedAt: row.remindedAt,
    paidOn: row.paidOn,
    credit: toAmount(row.credit),
    reference: row.reference,
    classCount: row.classCount,
    period: row.firstDay && row.lastDay ? { from: row.firstDay, to: row.lastDay } : null,
    extrasTotal: toAmount(row.extrasTotal),
    hasChanges: changes.length > 0,
    hasUnsentRevision:
      row.sentRevision < row.revision && (isOpen(row.status) || row.status === 'paid'),
    version: row.version,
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
    reference: invoice.reference,
    note: invoice.note,
    lines: invoice.lines,
    changes: [],
    sender: {
      name: account.displayName,
      tradingName: account.tradingName,
      details: account.businessDetails,
      email: account.email,
      bankDetails: account.bankDetails,
    },
    payer: {
      name: studio ? studio.billingName || studio.name : invoice.clientName,
      address: studio ? (studio.address ?? '') : invoice.clientAddress,
      email: studio?.billingEmail ?? invoice.clientEmail,
      reference: studio?.reference ?? '',
    },
  };
}

/** A draft follows the settings. Anything else is read as it was frozen. */
export async function latestRevision(
  scope: Scope,
  invoice: StoredInvoice,
  context: Context,
): Promise<Revision> {
  return invoice.status === 'draft'
    ? composeRevision(invoice, context)
    : getFrozenRevision(scope, invoice.id, invoice.revision);
}

interface Related {
  revision: Revision;
  payments: Payment[];
  classChanges: ClassChange[];
  payerCredit: Hundredths;
}

function toInvoice(invoice: StoredInvoice, context: Context, related: Related): Invoice {
  const { revision, payments, classChanges, payerCredit } = related;
  const { changes, ...content } = revision;
  const { studio } = context;
  return {
    ...content,
    ...toSummary(invoice, context, classChanges),
    lines: content.lines.map((line) => ({ ...line, invoiceId: invoice.id })),
    recipient: { to: studio?.billingEmail ?? invoice.clientEmail, cc: studio?.copyEmail ?? '' },
    payerCredit: toAmount(payerCredit),
    classChanges,
    payments,
    history: invoice.history,
  };
}

export async function getInvoice(scope: Scope, id: string): Promise<Invoice> {
  const invoice = await getStoredInvoice(scope, id);
  const context = await contextOf(scope, invoice.studioId);
  const credits = await findInvoiceRows(scope, { payerKey: invoice.payerKey, only: 'credit' });
  return toInvoice(invoice, context, {
    revision: await latestRevision(scope, invoice, context),
    payments: await findPayments(scope, { invoiceId: id }),
    classChanges: (await findClassChanges(scope, context, id)).get(id) ?? [],
    payerCredit: sumBy(credits, ({ credit }) => credit),
  });
}

/** Every invoice in full, oldest first. */
export async function getAllInvoices(scope: Scope): Promise<Invoice[]> {
  const home = await contextOf(scope, null);
  const contextFor = await contextsOf(scope, home);
  const invoices = await findStoredInvoices(scope);
  const frozen = await latestFrozenRevisions(scope);
  const payments = groupBy(await findPayments(scope, {}), ({ invoiceId }) => invoiceId);
  const changes = await findClassChanges(scope, home);
  const credits = groupBy(
    invoices.filter(({ credit }) => credit > 0),
    ({ payerKey }) => payerKey,
  );
  return invoices.map((invoice) =>
    toInvoice(invoice, contextFor(invoice), {
      revision: frozen.get(invoice.id) ?? composeRevision(invoice, contextFor(invoice)),
      payments: payments.get(invoice.id) ?? [],
      classChanges: changes.get(invoice.id) ?? [],
      payerCredit: sumBy(credits.get(invoice.payerKey) ?? [], ({ credit }) => credit),
    }),
  );
}
