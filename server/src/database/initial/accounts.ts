import type { Generated, Kysely } from 'kysely';
import { instructorsTable, recordsTable, required, type Flag } from '../columns';

export interface AccountTables {
  instructors: {
    id: string;
    email: string;
    emailConfirmed: Flag;
    passwordHash: string | null;
    createdAt: string;
    /** Rises with each write, so that a device can tell whether it has missed one. */
    changeCount: Generated<number>;
    displayName: string;
    currency: string;
    currencyLocked: Flag;
    timeZone: string;
    defaultRate: number | null;
    onboarded: Flag;
    taxYearStart: string;
    invoicePrefix: string;
    nextInvoiceNo: number;
    tradingName: string;
    businessDetails: string;
    bankDetails: string;
    handle: string | null;
    published: Flag;
    bio: string;
    disciplines: string;
    photoUrl: string | null;
    paymentAccountId: string | null;
    sessionMinutes: number;
    sessionPrice: number;
    clientsPayDirectly: Flag;
    availability: string;
  };
  tokens: { instructorId: string; hash: string; expiresAt: string; byLinkAt: string | null };
  /** Keyed by address, since a link may come before its account. */
  links: { hash: string; email: string; purpose: 'signIn' | 'confirm'; expiresAt: string };
  pushTokens: {
    instructorId: string;
    id: string;
    token: string;
    platform: string;
    createdAt: string;
  };
  attempts: { key: string; count: number; resetsAt: string };
  receipts: {
    instructorId: string;
    key: string;
    fingerprint: string;
    answer: string;
    expiresAt: string | null;
  };
}

export async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('instructors')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('emailConfirmed', 'integer', required)
    .addColumn('passwordHash', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('changeCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('displayName', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('currencyLocked', 'integer', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('defaultRate', 'bigint')
    .addColumn('onboarded', 'integer', required)
    .addColumn('taxYearStart', 'text', required)
    .addColumn('invoicePrefix', 'text', required)
    .addColumn('nextInvoiceNo', 'integer', required)
    .addColumn('tradingName', 'text', required)
    .addColumn('businessDetails', 'text', required)
    .addColumn('bankDetails', 'text', required)
    .addColumn('handle', 'text', (column) => column.unique())
    .addColumn('published', 'integer', required)
    .addColumn('bio', 'text', required)
    .addColumn('disciplines', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('paymentAccountId', 'text')
    .addColumn('sessionMinutes', 'integer', required)
    .addColumn('sessionPrice', 'bigint', required)
    .addColumn('clientsPayDirectly', 'integer', required)
    .addColumn('availability', 'text', required)
    .execute();

  await instructorsTable(db, 'tokens')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('expiresAt', 'text', required)
    .addColumn('byLinkAt', 'text')
    .execute();
  await db.schema.createIndex('tokens_by_instructor').on('tokens').column('instructorId').execute();

  await db.schema
    .createTable('links')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await db.schema.createIndex('links_by_expiry').on('links').column('expiresAt').execute();
  await db.schema.createIndex('links_by_email').on('links').column('email').execute();

  await recordsTable(db, 'pushTokens')
    .addColumn('token', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();
  await db.schema.createIndex('attempts_by_reset').on('attempts').column('resetsAt').execute();

  await instructorsTable(db, 'receipts')
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('answer', 'text', required)
    .addColumn('expiresAt', 'text')
    .addPrimaryKeyConstraint('receipts_key', ['instructorId', 'key'])
    .execute();
  await db.schema
    .createIndex('receipts_by_expiry')
    .on('receipts')
    .columns(['instructorId', 'expiresAt'])
    .execute();
}
