import type SQLite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

const MAX_STATEMENTS = 500;
// Longer ones list many rows or ids: they seldom come again, and each holds much memory.
const MAX_LENGTH = 2000;

/** Reads rows as arrays and names their values here, which takes half the binding's own time. */
function readingQuickly(statement: SQLite.Statement): SqliteStatement {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name): [string, unknown] => [name, null]));
  const toRow = (values: unknown): unknown => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  statement.raw();
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** The same database, but preparing a statement once instead of each time that it is run. */
export function reusingStatements(database: SQLite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    prepare(text) {
      const known = statements.get(text);
      if (known) return known;
      const prepared = database.prepare(text);
      const statement = prepared.reader ? readingQuickly(prepared) : prepared;
      // A change of schema changes the columns of "select *", and a pragma acts when prepared.
      const isData = /^\s*(select|insert|update|delete|with|begin|commit|rollback)\b/.test(text);
      if (!isData || statements.size >= MAX_STATEMENTS) statements.clear();
      if (isData && text.length <= MAX_LENGTH) statements.set(text, statement);
      return statement;
    },
  };
}
