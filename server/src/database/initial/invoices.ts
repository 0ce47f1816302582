import type { InvoiceStatus } from '@classbook/core/invoices/invoice';
import type { Kysely } from 'kysely';
import { instructorsTable, recordsTable, required } from '../columns';

export interface InvoiceTables {
  invoices: {
    instructorId: string;
    id: string;
    studioId: string | null;
    clientName: string;
    clientEmail: string;
    clientAddress: string;
    /** The counter's value in its number, which orders invoices whatever their prefix. */
    serial: number;
    number: string;
    revision: number;
    /** Null on a draft, unless typed. */
    issueDate: string | null;
    dueDate: string | null;
    status: InvoiceStatus;
    total: number;
    amountPaid: number;
    sentAt: string | null;
    history: string;
  };
  /** The lines of each invoice's latest revision. */
  invoiceLines: {
    instructorId: string;
    id: string;
    invoiceId: string;
    position: number;
    sessionId: string | null;
    /** The class that this line keeps off other invoices; null once the invoice is void. */
    heldSessionId: string | null;
    date: string | null;
    description: string;
    amount: number;
    /** How much of the line is covered; null until the invoice is sent. */
    paid: number | null;
  };
  /** Each revision as it was issued, in JSON. Rows are only ever added. */
  invoiceRevisions: { instructorId: string; invoiceId: string; revision: number; content: string };
  payments: {
    instructorId: string;
    id: string;
    invoiceId: string;
    /** Its place in the invoice's history, which orders payments made on one day. */
    position: number;
    amount: number;
    paidOn: string;
    note: string | null;
    reversedAt: string | null;
  };
}

export async function createInvoiceTables(db: Kysely<unknown>): Promise<void> {
  const key = ['instructorId', 'id'];
  const invoiceKey = ['instructorId', 'invoiceId'];

  await recordsTable(db, 'invoices')
    .addColumn('studioId', 'text')
    .addColumn('clientName', 'text', required)
    .addColumn('clientEmail', 'text', required)
    .addColumn('clientAddress', 'text', required)
    .addColumn('serial', 'integer', required)
    .addColumn('number', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('issueDate', 'text')
    .addColumn('dueDate', 'text')
    .addColumn('status', 'text', required)
    .addColumn('total', 'bigint', required)
    .addColumn('amountPaid', 'bigint', required)
    .addColumn('sentAt', 'text')
    .addColumn('history', 'text', required)
    .addUniqueConstraint('invoices_by_serial', ['instructorId', 'serial'])
    .addUniqueConstraint('invoices_by_number', ['instructorId', 'number'])
    .addForeignKeyConstraint('invoices_studio', ['instructorId', 'studioId'], 'studios', key)
    .execute();

  await recordsTable(db, 'invoiceLines')
    .addColumn('invoiceId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('sessionId', 'text')
    .addColumn('heldSessionId', 'text')
    .addColumn('date', 'text')
    .addColumn('description', 'text', required)
    .addColumn('amount', 'bigint', required)
    .addColumn('paid', 'bigint')
    .addUniqueConstraint('one_live_line_per_session', ['instructorId', 'heldSessionId'])
    .addUniqueConstraint('lines_by_invoice', [...invoiceKey, 'position'])
    .addForeignKeyConstraint('lines_invoice', invoiceKey, 'invoices', key)
    .execute();

  await instructorsTable(db, 'invoiceRevisions')
    .addColumn('invoiceId', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('content', 'text', required)
    .addPrimaryKeyConstraint('invoiceRevisions_key', [...invoiceKey, 'revision'])
    .addForeignKeyConstraint('revisions_invoice', invoiceKey, 'invoices', key)
    .execute();

  await recordsTable(db, 'payments')
    .addColumn('invoiceId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('amount', 'bigint', required)
    .addColumn('paidOn', 'text', required)
    .addColumn('note', 'text')
    .addColumn('reversedAt', 'text')
    .addUniqueConstraint('payments_by_invoice', [...invoiceKey, 'position'])
    .addForeignKeyConstraint('payments_invoice', invoiceKey, 'invoices', key)
    .execute();
  await db.schema
    .createIndex('payments_by_date')
    .on('payments')
    .columns(['instructorId', 'paidOn'])
    .execute();
}
