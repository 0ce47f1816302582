import { sql } from 'kysely';
import type { Db } from './tables';

type Rows = Record<string, unknown>[];

// Keeps a statement under both databases' limits on parameters.
const BATCH = 500;

/** In the order in which they were made, which puts each after those that it refers to. */
export async function tablesOf(sqlite: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master
    where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
}

export async function* batchesFromSqlite(db: Db, table: string): AsyncGenerator<Rows> {
  for (let after = 0; ;) {
    const { rows } = await sql<{ _rowid: number }>`
      select rowid as _rowid, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${BATCH}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map(({ _rowid, ...row }) => row);
    after = last._rowid;
  }
}

/** Needs a transaction, which holds the cursor. */
export async function* batchesFromPostgres(db: Db, table: string): AsyncGenerator<Rows> {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Rows[number]>`fetch ${sql.lit(BATCH)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

/** Fills tables in one transaction, so that a failure leaves them as they were. */
export async function fillTables(
  target: Db,
  tables: readonly string[],
  batchesOf: (table: string) => AsyncIterable<Rows>,
): Promise<void> {
  await target.transaction().execute(async (transaction) => {
    // No table is known by name here, so that a new one cannot be forgotten.
    const db = transaction.withTables<Record<string, Rows[number]>>();
    for (const table of tables) {
      for await (const rows of batchesOf(table)) await db.insertInto(table).values(rows).execute();
    }
  });
}
