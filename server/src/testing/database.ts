import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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

/** Every row of every table that belongs to one instructor. */
export async function rowsOf(db: AnyDb, instructorId: string) {
  const rows: Record<string, string[]> = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    const owner = name === 'instructors' ? 'id' : 'instructorId';
    if (!columns.some((column) => column.name === owner)) continue;
    const found = await db.selectFrom(name).selectAll().where(owner, '=', instructorId).execute();
    rows[name] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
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
