import { groupBy } from '@classbook/core/collections';
import type { InvoiceEvent, InvoiceFilter, InvoiceLine } from '@classbook/core/invoices/invoice';
import { periodOfLines, totalOf } from '@classbook/core/invoices/lines';
import { payerKeyOf } from '@classbook/core/invoices/payers';
import { toAmount } from '@classbook/core/money/amount';
import { missing } from '@classbook/core/refusal';
import type { Day } from '@classbook/core/time/days';
import type { DayRange } from '@classbook/core/time/periods';
import type { Scope } from '../../database/scope';
import type { Tables } from '../../database/tables';
import { saveLines } from './lineStore';

const LISTED = [
  'id',
  'studioId',
  'payerKey',
  'clientName',
  'clientEmail',
  'clientAddress',
  'serial',
  'number',
  'revision',
  'issueDate',
  'dueDate',
  'status',
  'total',
  'amountPaid',
  'credit',
  'sentAt',
  'sentRevision',
  'remindedAt',
  'paidOn',
  'reference',
  'version',
  'classCount',
  'firstDay',
  'lastDay',
  'extrasTotal',
] as const;

export type InvoiceRow = Pick<Tables['invoices'], (typeof LISTED)[number]>;

export interface StoredInvoice extends InvoiceRow {
  note: string;
  history: InvoiceEvent[];
  lines: InvoiceLine[];
}

type Derived = 'payerKey' | 'total' | 'classCount' | 'firstDay' | 'lastDay' | 'extrasTotal';

/** Fills in the columns that follow from its payer and lines. */
export function withDerived(invoice: Omit<StoredInvoice, Derived>): StoredInvoice {
  const { lines, studioId, clientName } = invoice;
  const extras = lines.filter(({ sessionId }) => sessionId === null);
  const period = periodOfLines(lines);
  return {
    ...invoice,
    payerKey: payerKeyOf({ studioId, payerName: clientName }),
    total: totalOf(lines),
    classCount: lines.length - extras.length,
    firstDay: period?.from ?? null,
    lastDay: period?.to ?? null,
    extrasTotal: totalOf(extras),
  };
}

export interface RowFilter {
  /** Overdue needs today. */
  status?: InvoiceFilter;
  today?: Day;
  payerKey?: string;
  only?: 'credit' | 'clients';
  /** Lets drafts through, since their dates may still follow today's. */
  issued?: Partial<DayRange>;
  beforeSerial?: number;
  limit?: number;
}

/** Newest first. */
export function findInvoiceRows(scope: Scope, filter: RowFilter = {}): Promise<InvoiceRow[]> {
  const { status = 'all', today, payerKey, only, issued, beforeSerial, limit } = filter;
  let query = scope.db
    .selectFrom('invoices')
    .select(LISTED)
    .where('instructorId', '=', scope.instructorId)
    .orderBy('serial', 'desc');
  if (status === 'sent' || status === 'overdue') {
    query = query.where('status', 'in', ['sent', 'partPaid']);
  } else if (status !== 'all') query = query.where('status', '=', status);
  if (status === 'overdue' && today) query = query.where('dueDate', '<', today);
  if (payerKey) query = query.where('payerKey', '=', payerKey);
  if (only === 'credit') query = query.where('credit', '>', 0);
  if (only === 'clients') query = query.where('studioId', 'is', null);
  if (issued) {
    const { from = '0000', to = '9999' } = issued;
    query = query.where((row) => row.between('issueDate', from, to).or('issueDate', 'is', null));
  }
  if (beforeSerial !== undefined) query = query.where('serial', '<', beforeSerial);
  return (limit ? query.limit(limit) : query).execute();
}

export async function hasInvoice(
  { db, instructorId }: Scope,
  column: 'id' | 'number',
  value: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('invoices')
    .select('id')
    .where('instructorId', '=', instructorId)
    .where(column, '=', value)
    .executeTakeFirst();
  return row !== undefined;
}

export const LINE_COLUMNS = [
  'id',
  'sessionId',
  'correctsSessionId',
  'date',
  'time',
  'description',
  'amount',
] as const;

/** One invoice in full, or with no id, all of them, oldest first. */
export async function findStoredInvoices(
  { db, instructorId }: Scope,
  id?: string,
): Promise<StoredInvoice[]> {
  const rows = await db
    .selectFrom('invoices')
    .select([...LISTED, 'note', 'history'])
    .where('instructorId', '=', instructorId)
    .$call((query) => (id ? query.where('id', '=', id) : query.orderBy('serial')))
    .execute();
  const lines = await db
    .selectFrom('invoiceLines')
    .select([...LINE_COLUMNS, 'invoiceId'])
    .where('instructorId', '=', instructorId)
    .$call((query) => (id ? query.where('invoiceId', '=', id) : query))
    .orderBy('position')
    .execute();
  const linesOf = groupBy(lines, ({ invoiceId }) => invoiceId);
  return rows.map((row) => ({
    ...row,
    history: JSON.parse(row.history) as InvoiceEvent[],
    lines: (linesOf.get(row.id) ?? []).map(({ invoiceId, ...line }) => ({
      ...line,
      amount: toAmount(line.amount),
    })),
  }));
}

export async function getStoredInvoice(scope: Scope, id: string): Promise<StoredInvoice> {
  const [invoice] = await findStoredInvoices(scope, id);
  if (!invoice) throw missing('invoice');
  return invoice;
}

export async function saveInvoice(scope: Scope, invoice: StoredInvoice): Promise<void> {
  const { db, instructorId } = scope;
  const { id, lines, history, ...fields } = invoice;
  const columns = { ...fields, version: fields.version + 1, history: JSON.stringify(history) };
  await db
    .insertInto('invoices')
    .values({ instructorId, id, ...columns })
    .onConflict((clash) => clash.columns(['instructorId', 'id']).doUpdateSet(columns))
    .execute();
  await saveLines(scope, invoice);
}

/** Tells devices that what they hold of these invoices is out of date. */
export async function raiseVersions(
  { db, instructorId }: Scope,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await db
    .updateTable('invoices')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('instructorId', '=', instructorId)
    .where('id', 'in', [...new Set(ids)])
    .execute();
}
