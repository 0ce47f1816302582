import SQLite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely';
import type { Db } from './tables';

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction that meets another writer fails at once instead of waiting its turn.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // Makes a migration all or nothing, as on PostgreSQL.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Opens a file, or ':memory:'. A commit is on the disk before it is acknowledged. */
export function openSqlite(path: string, { alone = false }: { alone?: boolean } = {}): Db {
  const database = new SQLite(path);
  try {
    database.pragma(alone ? 'busy_timeout = 0' : 'busy_timeout = 5000');
    if (alone) database.pragma('locking_mode = EXCLUSIVE');
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('fullfsync = ON');
    database.pragma('foreign_keys = ON');
    // Or a deleted account would stay readable in the file's free pages.
    database.pragma('secure_delete = ON');
  } catch (error) {
    // Left open, it would keep its lock on the file.
    database.close();
    throw error;
  }
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver({ database });
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}

export async function openPostgres(connectionString: string): Promise<Db> {
  const { default: pg } = await import('pg');
  // Amounts, counts and sums are whole numbers far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query, if any, and the pool makes a new one.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
