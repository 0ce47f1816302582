import {
  closeSync,
  existsSync,
  fsyncSync,
  mkdtempSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import SQLite from 'better-sqlite3';
import { openPostgres, openSqlite } from '../database/connection';
import { batchesFromPostgres, batchesFromSqlite, fillTables, tablesOf } from '../database/copy';
import { migrate, requireCurrent } from '../database/migrate';
import { embeddedFile, openDatabase, type Location } from '../database/open';
import type { Db } from '../database/tables';
import { StartupError } from '../settings';

async function using<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  return work(db).finally(() => db.destroy());
}

/** Only its owner can enter it, and it goes whatever happens. */
async function inScratchFolder(
  parent: string,
  work: (file: string) => Promise<void>,
): Promise<void> {
  const folder = mkdtempSync(join(parent, '.classbook-'));
  const file = join(folder, 'copy.sqlite');
  closeSync(openSync(file, 'w', 0o600));
  await work(file).finally(() => rmSync(folder, { recursive: true }));
}

/** A consistent copy, made without holding up a server that is writing to the file. */
function snapshotSqlite(source: string, copy: string): void {
  if (!existsSync(source)) throw new StartupError(`There is no database at ${source}.`);
  const database = new SQLite(source, { readonly: true });
  try {
    database.prepare('vacuum into ?').run(copy);
  } finally {
    database.close();
  }
}

async function snapshotPostgres(url: string, copy: string): Promise<void> {
  await using(await openPostgres(url), async (source) => {
    await requireCurrent(source);
    await using(openSqlite(copy), async (target) => {
      await migrate(target);
      const tables = await tablesOf(target);
      await source
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((frozen) =>
          fillTables(target, tables, (table) => batchesFromPostgres(frozen, table)),
        );
    });
  });
}

/** Writes one SQLite file, whichever database is in use. It has its name only once it is whole. */
export async function backUp(location: Location, file: string): Promise<void> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose a new name.`);
  if (!existsSync(dirname(file))) throw new StartupError(`There is no folder ${dirname(file)}.`);
  await inScratchFolder(dirname(file), async (copy) => {
    if (location.DATABASE_URL) await snapshotPostgres(location.DATABASE_URL, copy);
    else snapshotSqlite(embeddedFile(location), copy);
    const written = openSync(copy, 'r+');
    fsyncSync(written);
    closeSync(written);
    renameSync(copy, file);
  });
}

async function fillFrom(source: Db, location: Location): Promise<void> {
  const tables = await tablesOf(source);
  if (!tables.includes('instructors')) throw new StartupError('That is not a Classbook database.');
  await migrate(source);
  await using(await openDatabase(location), async (target) => {
    if (await target.selectFrom('instructors').select('id').limit(1).executeTakeFirst()) {
      const setting = location.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
      throw new StartupError(`The database at ${setting} already has accounts. Name an empty one.`);
    }
    await fillTables(target, await tablesOf(source), (table) => batchesFromSqlite(source, table));
  });
}

/** Fills an empty database. An older backup is brought up to date in a copy, never in itself. */
export async function restore(location: Location, file: string): Promise<void> {
  await inScratchFolder(tmpdir(), async (copy) => {
    snapshotSqlite(file, copy);
    await using(openSqlite(copy), (source) => fillFrom(source, location));
  });
}

/** Copies the embedded database into an empty PostgreSQL one. */
export async function moveToPostgres(location: Location): Promise<void> {
  if (!location.DATABASE_URL)
    throw new StartupError('Set DATABASE_URL to the database to move to.');
  const file = embeddedFile(location);
  if (!existsSync(file)) throw new StartupError(`There is no database at ${file}.`);
  // Held alone, since whatever a server wrote from now on would be left behind.
  await using(openSqlite(file, { alone: true }), (source) => fillFrom(source, location));
}
