import type { Kysely } from 'kysely';
import type { AccountTables } from './initial/accounts';
import type { InvoiceTables } from './initial/invoices';
import type { ScheduleTables } from './initial/schedule';

export type Tables = AccountTables & ScheduleTables & InvoiceTables;

export type Db = Kysely<Tables>;
