import type { InvoiceStatus, Payment } from '@classbook/core/invoices/invoice';
import type { CreateTableBuilder, Kysely } from 'kysely';
import { instructorsTable, recordsTable, required } from '../columns';

export interface InvoiceTables {
  invoices: {
    instructorId: string;
    id: string;
    studioId: string | null;
    payerKey: string;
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
    credit: number;
    sentAt: string | null;
    /** The latest revision that has gone out; 0 until one has. */
    sentRevision: number;
    remindedAt: string | null;
    paidOn: string | null;
    reference: string;
    version: number;
    /** These four follow from the lines, so that a list need not read them. */
    classCount: number;
    firstDay: string | null;
    lastDay: string | null;
    extrasTotal: number;
    note: string;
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
    /** The class whose difference this line bills; null once the invoice is void. */
    correctsSessionId: string | null;
    date: string | null;
    time: string | null;
    description: string;
    amount: number;
    /** How much of the line is covered; null until the invoice is sent. */
    paid: number | null;
  };
  /** Each revision as it was issued, in JSON. Rows are only ever added. */
  invoiceRevisions: { instructorId: string; invoiceId: string; revision: number; content: string };
  /** A revision as it was first drawn. */
  invoicePdfs: { instructorId: string; invoiceId: string; revision: number; pdf: Buffer };
  /** An invoiced class as it was before its first edit, in JSON. */
  editedClasses: { instructorId: string; sessionId: string; invoiceId: string; was: string };
  /** E-mails on their way to the mail server, and those whose fate is unknown. */
  invoiceMails: {
    instructorId: string;
    key: string;
    invoiceId: string;
    /** Until then the invoice cannot change. After it, the mail may or may not have gone. */
    busyUntil: string;
  };
  payments: {
    instructorId: string;
    id: string;
    invoiceId: string;
    kind: Payment['kind'];
    fromInvoiceId: string | null;
    /** Its place in the invoice's history, which orders payments made on one day. */
    position: number;
    amount: number;
    paidOn: string;
    note: string | null;
    reversedAt: string | null;
  };
}

const key = ['instructorId', 'id'];
const invoiceKey = ['instructorId', 'invoiceId'];

function ownedByInvoice(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  return instructorsTable(db, name)
    .addColumn('invoiceId', 'text', required)
    .addForeignKeyConstraint(`${name}_invoice`, invoiceKey, 'invoices', key);
}

export async function createInvoiceTables(db: Kysely<unknown>): Promise<void> {
  await recordsTable(db, 'invoices')
    .addColumn('studioId', 'text')
    .addColumn('payerKey', 'text', required)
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
    .addColumn('credit', 'bigint', required)
    .addColumn('sentAt', 'text')
    .addColumn('sentRevision', 'integer', required)
    .addColumn('remindedAt', 'text')
    .addColumn('paidOn', 'text')
    .addColumn('reference', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('classCount', 'integer', required)
    .addColumn('firstDay', 'text')
    .addColumn('lastDay', 'text')
    .addColumn('extrasTotal', 'bigint', required)
    .addColumn('note', 'text', required)
    .addColumn('history', 'text', required)
    .addUniqueConstraint('invoices_by_serial', ['instructorId', 'serial'])
    .addUniqueConstraint('invoices_by_payer', ['instructorId', 'payerKey', 'serial'])
    .addUniqueConstraint('invoices_by_number', ['instructorId', 'number'])
    .addForeignKeyConstraint('invoices_studio', ['instructorId', 'studioId'], 'studios', key)
    .execute();

  await recordsTable(db, 'invoiceLines')
    .addColumn('invoiceId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('sessionId', 'text')
    .addColumn('heldSessionId', 'text')
    .addColumn('correctsSessionId', 'text')
    .addColumn('date', 'text')
    .addColumn('time', 'text')
    .addColumn('description', 'text', required)
    .addColumn('amount', 'bigint', required)
    .addColumn('paid', 'bigint')
    .addUniqueConstraint('one_live_line_per_session', ['instructorId', 'heldSessionId'])
    .addUniqueConstraint('lines_by_correction', ['instructorId', 'correctsSessionId', 'invoiceId'])
    .addUniqueConstraint('lines_by_invoice', [...invoiceKey, 'position'])
    .addForeignKeyConstraint('lines_invoice', invoiceKey, 'invoices', key)
    .execute();

  await db.schema
    .createIndex('lines_by_date')
    .on('invoiceLines')
    // With the last, lines whose class is gone are found from indexes alone.
    .columns(['instructorId', 'date', 'heldSessionId'])
    .execute();

  await ownedByInvoice(db, 'invoiceRevisions')
    .addColumn('revision', 'integer', required)
    .addColumn('content', 'text', required)
    .addPrimaryKeyConstraint('invoiceRevisions_key', [...invoiceKey, 'revision'])
    .execute();

  await ownedByInvoice(db, 'invoicePdfs')
    .addColumn('revision', 'integer', required)
    .addColumn('pdf', 'bytea', required)
    .addPrimaryKeyConstraint('invoicePdfs_key', [...invoiceKey, 'revision'])
    .execute();

  await ownedByInvoice(db, 'editedClasses')
    .addColumn('sessionId', 'text', required)
    .addColumn('was', 'text', required)
    .addPrimaryKeyConstraint('editedClasses_key', ['instructorId', 'sessionId'])
    .execute();

  await ownedByInvoice(db, 'invoiceMails')
    .addColumn('key', 'text', required)
    .addColumn('busyUntil', 'text', required)
    .addPrimaryKeyConstraint('invoiceMails_key', ['instructorId', 'key'])
    .execute();

  await recordsTable(db, 'payments')
    .addColumn('invoiceId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('fromInvoiceId', 'text')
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
