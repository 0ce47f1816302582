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

async function connect({ DATA_DIR, DATABASE_URL }: Location): Promise<Db> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(embeddedFile({ DATA_DIR }));
}

/** The database that the settings name, brought up to date. */
export async function openDatabase(location: Location): Promise<Db> {
  try {
    const db = await connect(location);
    await migrate(db);
    return db;
  } catch (error) {
    const place = location.DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${location.DATA_DIR})`;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot open the database ${place}: ${message || code}`);
  }
}
