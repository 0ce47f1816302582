import type { Kysely } from 'kysely';
import type { AccountTables } from './initial/accounts';
import type { BookingTables } from './initial/bookings';
import type { CalendarTables } from './initial/calendar';
import type { InvoiceTables } from './initial/invoices';
import type { ScheduleTables } from './initial/schedule';

export type Tables = AccountTables &
  ScheduleTables &
  CalendarTables &
  InvoiceTables &
  BookingTables;

export type Db = Kysely<Tables>;
