import { Migrator, sql, type Migration } from 'kysely';
import { createAccountTables } from './initial/accounts';
import { createBookingTables } from './initial/bookings';
import { createCalendarTables } from './initial/calendar';
import { createInvoiceTables } from './initial/invoices';
import { createScheduleTables } from './initial/schedule';
import { guideSqlitePlanner } from './statistics';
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

/** How many of this release's migrations have run. Refuses a database that has had any other. */
async function countApplied(db: Db): Promise<number> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return 0;
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  if (rows.some(({ name }) => !(name in MIGRATIONS))) {
    throw new Error('The database is from a newer release of Classbook, and is left untouched.');
  }
  return rows.length;
}

export async function requireCurrent(db: Db): Promise<void> {
  if ((await countApplied(db)) < Object.keys(MIGRATIONS).length) {
    throw new Error('This release has not served that database. Use the release that has.');
  }
}

export async function migrate(db: Db): Promise<void> {
  if ((await countApplied(db)) === Object.keys(MIGRATIONS).length) return;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  await guideSqlitePlanner(db);
}
