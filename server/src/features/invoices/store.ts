import type {
  InvoiceEvent,
  InvoiceFilter,
  InvoiceLine,
  Revision,
} from '@classbook/core/invoices/invoice';
import { coverLines } from '@classbook/core/invoices/lines';
import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { missing } from '@classbook/core/refusal';
import type { Day } from '@classbook/core/time/days';
import type { Scope } from '../../database/scope';
import type { Tables } from '../../database/tables';

export type InvoiceRow = Omit<Tables['invoices'], 'instructorId' | 'history'>;

export interface StoredInvoice extends InvoiceRow {
  history: InvoiceEvent[];
  lines: InvoiceLine[];
}

export type ClientDetails = Pick<InvoiceRow, 'clientName' | 'clientEmail' | 'clientAddress'>;

export interface RowFilter {
  status: InvoiceFilter;
  today: Day;
  studioId?: string;
  beforeSerial?: number;
  limit: number;
}

/** Newest first. */
export function findInvoiceRows(scope: Scope, filter: RowFilter): Promise<InvoiceRow[]> {
  const { status, today, studioId, beforeSerial, limit } = filter;
  let query = scope.db
    .selectFrom('invoices')
    .selectAll()
    .where('instructorId', '=', scope.instructorId)
    .orderBy('serial', 'desc')
    .limit(limit);
  if (status === 'sent' || status === 'overdue') {
    query = query.where('status', 'in', ['sent', 'partPaid']);
  } else if (status !== 'all') query = query.where('status', '=', status);
  if (status === 'overdue') query = query.where('dueDate', '<', today);
  if (studioId) query = query.where('studioId', '=', studioId);
  if (beforeSerial !== undefined) query = query.where('serial', '<', beforeSerial);
  return query.execute();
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

/** A private client's details as on their latest invoice. */
export function findClient(
  { db, instructorId }: Scope,
  name: string,
): Promise<ClientDetails | undefined> {
  return db
    .selectFrom('invoices')
    .select(['clientName', 'clientEmail', 'clientAddress'])
    .where('instructorId', '=', instructorId)
    .where('clientName', '=', name)
    .orderBy('serial', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function getStoredInvoice(scope: Scope, id: string): Promise<StoredInvoice> {
  const { instructorId, history, ...row } = await scope.db
    .selectFrom('invoices')
    .selectAll()
    .where('instructorId', '=', scope.instructorId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('invoice'));
  const lines = await scope.db
    .selectFrom('invoiceLines')
    .select(['id', 'sessionId', 'date', 'description', 'amount'])
    .where('instructorId', '=', instructorId)
    .where('invoiceId', '=', id)
    .orderBy('position')
    .execute();
  return {
    ...row,
    history: JSON.parse(history) as InvoiceEvent[],
    lines: lines.map((line) => ({ ...line, amount: toAmount(line.amount) })),
  };
}

/** The only writer of lines, so that what each holds and has covered always fits its invoice. */
export async function saveInvoice(scope: Scope, invoice: StoredInvoice): Promise<void> {
  const { db, instructorId } = scope;
  const { id, lines, history, ...fields } = invoice;
  const columns = { ...fields, history: JSON.stringify(history) };
  await db
    .insertInto('invoices')
    .values({ instructorId, id, ...columns })
    .onConflict((clash) => clash.columns(['instructorId', 'id']).doUpdateSet(columns))
    .execute();

  const isVoid = invoice.status === 'void';
  const covered = isVoid || !invoice.sentAt ? null : coverLines(lines, invoice.amountPaid);
  await db
    .deleteFrom('invoiceLines')
    .where('instructorId', '=', instructorId)
    .where('invoiceId', '=', id)
    .execute();
  const rows = lines.map((line, position) => ({
    ...line,
    instructorId,
    invoiceId: id,
    position,
    heldSessionId: isVoid ? null : line.sessionId,
    amount: toHundredths(line.amount),
    paid: covered?.get(line.id) ?? null,
  }));
  await db.insertInto('invoiceLines').values(rows).execute();
}

export async function insertRevision(
  { db, instructorId }: Scope,
  invoiceId: string,
  content: Revision,
): Promise<void> {
  const { revision } = content;
  await db
    .insertInto('invoiceRevisions')
    .values({ instructorId, invoiceId, revision, content: JSON.stringify(content) })
    .execute();
}

export async function getFrozenRevision(
  { db, instructorId }: Scope,
  invoiceId: string,
  revision: number,
): Promise<Revision> {
  const { content } = await db
    .selectFrom('invoiceRevisions')
    .select('content')
    .where('instructorId', '=', instructorId)
    .where('invoiceId', '=', invoiceId)
    .where('revision', '=', revision)
    .executeTakeFirstOrThrow(() => missing('revision'));
  return JSON.parse(content) as Revision;
}
