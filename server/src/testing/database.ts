import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { compareText } from '@classbook/core/collections';
import type { Kysely } from 'kysely';
import pg from 'pg';
import type { Location } from '../database/open';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: a file, or a new one on TEST_DATABASE_URL's PostgreSQL. */
export async function emptyDatabase(): Promise<{ settings: Location; drop: () => unknown }> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'classbook-'));
  const removeFolder = () => rmSync(DATA_DIR, { recursive: true });
  if (!process.env.TEST_DATABASE_URL) return { settings: { DATA_DIR }, drop: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    settings: { DATA_DIR, DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`).then(removeFolder),
  };
}

type Rows = Record<string, Record<string, unknown>[]>;

// Rows that others refer to come first.
const REFERRED_TO = ['instructors', 'studios', 'invoices'];
const ownedTables = new WeakMap<AnyDb, string[]>();

async function ownedTablesOf(db: AnyDb): Promise<string[]> {
  const owned = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'instructorId'))
    .map(({ name }) => name);
  return [...new Set([...REFERRED_TO, ...owned])];
}

/** Every row of every table that belongs to one instructor. */
export async function rowsOf(db: AnyDb, instructorId: string): Promise<Rows> {
  const tables = ownedTables.get(db) ?? (await ownedTablesOf(db));
  ownedTables.set(db, tables);
  const rows: Rows = {};
  for (const table of tables) {
    const owner = table === 'instructors' ? 'id' : 'instructorId';
    const found = await db.selectFrom(table).selectAll().where(owner, '=', instructorId).execute();
    rows[table] = found.sort((a, b) => compareText(JSON.stringify(a), JSON.stringify(b)));
  }
  return rows;
}

/** Gives a way to put an instructor back as she is now, which is far quicker than seeding another. */
export async function checkpoint(
  db: AnyDb,
  { id, email }: { id: string; email: string },
): Promise<() => Promise<void>> {
  const links = await db.selectFrom('links').selectAll().where('email', '=', email).execute();
  const tables = Object.entries({ ...(await rowsOf(db, id)), links });
  return () =>
    db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('instructors').where('id', '=', id).execute();
      await transaction.deleteFrom('links').where('email', '=', email).execute();
      for (const [table, rows] of tables) {
        if (rows.length > 0) await transaction.insertInto(table).values(rows).execute();
      }
    });
}

/** Every row of every table, in a form that is the same on both databases. */
export async function allRows(db: AnyDb) {
  const rows: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const found = await db.selectFrom(name).selectAll().execute();
    rows[name] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}
