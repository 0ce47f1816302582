import { sql } from 'kysely';
import { isSqlite } from './connection';
import type { Db } from './tables';

/** Rows in a table, then rows that share each longer prefix of an index. */
const TYPICAL = [100_000, 10_000, 20, 2];

/**
 * Left to guess, SQLite takes an instructor to have ten rows, and so walks all of hers sooner than
 * look up twenty by id. Fixed statistics give every database the same plans, however new it is.
 */
export async function guideSqlitePlanner(db: Db): Promise<void> {
  if (!isSqlite(db)) return;
  const { rows } = await sql<{ table: string; name: string; width: number; isUnique: number }>`
    select t.name as "table", i.name, i."unique" as "isUnique",
      (select count(*) from pragma_index_info(i.name)) as width
    from sqlite_schema t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    where t.type = 'table' and c.seqno = 0 and c.name = 'instructorId'`.execute(db);
  // The first makes the table, and the second reads it.
  await sql`analyze sqlite_schema`.execute(db);
  await sql`delete from sqlite_stat1`.execute(db);
  for (const { table, name, width, isUnique } of rows) {
    const counts = Array.from({ length: width + 1 }, (_, columns) =>
      isUnique && columns === width ? 1 : (TYPICAL[columns] ?? 1),
    );
    await sql`insert into sqlite_stat1 values (${table}, ${name}, ${counts.join(' ')})`.execute(db);
  }
  await sql`analyze sqlite_schema`.execute(db);
}
