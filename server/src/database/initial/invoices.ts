import type { Kysely } from 'kysely';
import { recordsTable, required } from '../columns';

export interface InvoiceTables {
  invoiceLines: {
    instructorId: string;
    id: string;
    invoiceId: string;
    /** The class that this line keeps off other invoices; null once the invoice is void. */
    heldSessionId: string | null;
    amount: number;
    /** How much of the line is covered; null until the invoice is sent. */
    paid: number | null;
  };
}

export async function createInvoiceTables(db: Kysely<unknown>): Promise<void> {
  await recordsTable(db, 'invoiceLines')
    .addColumn('invoiceId', 'text', required)
    .addColumn('heldSessionId', 'text')
    .addColumn('amount', 'bigint', required)
    .addColumn('paid', 'bigint')
    .addUniqueConstraint('one_live_line_per_session', ['instructorId', 'heldSessionId'])
    .execute();
}
