import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError, type Settings } from '../settings';
import { openPostgres, openSqlite } from './connection';
import { migrate } from './migrate';
import type { Db } from './tables';

export type Location = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

export function embeddedFile({ DATA_DIR }: Location): string {
  return join(DATA_DIR, 'classbook.sqlite');
}

// Below the app's 15 seconds, so that it hears the real reason.
const PATIENCE_MS = 12_000;

async function migrated(db: Db): Promise<Db> {
  await migrate(db).catch((error: unknown) => db.destroy().then(() => Promise.reject(error)));
  return db;
}

async function connect({ DATA_DIR, DATABASE_URL }: Location): Promise<Db> {
  if (DATABASE_URL) {
    // A migration, or the wait for another process's, may take as long as it needs.
    await (await migrated(await openPostgres(DATABASE_URL))).destroy();
    return openPostgres(DATABASE_URL, { patienceMs: PATIENCE_MS });
  }
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return migrated(openSqlite(embeddedFile({ DATA_DIR })));
}

/** The database that the settings name, brought up to date. */
export async function openDatabase(location: Location): Promise<Db> {
  try {
    return await connect(location);
  } catch (error) {
    const place = location.DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${location.DATA_DIR})`;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot open the database ${place}: ${message || code}`);
  }
}
