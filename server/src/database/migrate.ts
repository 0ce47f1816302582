import { Migrator, type Migration } from 'kysely';
import { createAccountTables } from './initial/accounts';
import { createBookingTables } from './initial/bookings';
import { createCalendarTables } from './initial/calendar';
import { createInvoiceTables } from './initial/invoices';
import { createScheduleTables } from './initial/schedule';
import type { Db } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '0001-initial': {
    async up(db) {
      await createAccountTables(db);
      await createScheduleTables(db);
      await createCalendarTables(db);
      await createInvoiceTables(db);
      await createBookingTables(db);
    },
  },
};

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
