import SQLite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type PostgresPoolClient,
} from 'kysely';
import { DatabaseAway } from './outages';
import { reusingStatements } from './statements';
import type { Db } from './tables';

class ImmediateDriver extends SqliteDriver {
  constructor(private readonly database: SQLite.Database) {
    super({ database: reusingStatements(database) });
  }

  // A deferred transaction that meets another writer fails at once instead of waiting its turn.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk, and a second rollback's error would hide the first.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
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
    // Copying the log into the file holds up a write, and takes little longer for four times as much.
    database.pragma('wal_autocheckpoint = 4000');
    database.pragma('foreign_keys = ON');
    // Or a deleted account would stay readable in the file's free pages.
    database.pragma('secure_delete = ON');
  } catch (error) {
    // Left open, it would keep its lock on the file.
    database.close();
    throw error;
  }
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver(database);
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** SQLite's log keeps earlier copies of pages, and so of rows that have since been deleted. */
export async function emptySqliteLog(db: Db): Promise<void> {
  if (isSqlite(db)) await db.executeQuery(CompiledQuery.raw('pragma wal_checkpoint(truncate)'));
}

/** With `patienceMs`, a statement that has no answer by then fails, as does a stalled transaction. */
export async function openPostgres(
  connectionString: string,
  { patienceMs }: { patienceMs?: number } = {},
): Promise<Db> {
  const { default: pg } = await import('pg');
  // Amounts, counts and sums are whole numbers far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    query_timeout: patienceMs,
    async onConnect(client) {
      // A dropped connection fails its own query, if any, and the pool makes a new one.
      client.on('error', () => undefined);
      // Or a process whose machine has vanished would keep an instructor's lock for hours.
      await client.query(`set idle_in_transaction_session_timeout = ${(patienceMs ?? 0) * 2}`);
    },
  });
  pool.on('error', () => undefined);

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((error) => Promise.reject(new DatabaseAway(error)));
    let lost: DatabaseAway | undefined;
    async function query(text: string, values: unknown[]): Promise<unknown> {
      // After a time-out its state is unknown: used again, it could be inside a dead transaction.
      if (lost) throw lost;
      return client.query(text, values).catch((error: unknown) => {
        if (error instanceof pg.DatabaseError && error.severity !== 'FATAL') throw error;
        throw (lost = new DatabaseAway(error));
      });
    }
    return { query: query as PostgresPoolClient['query'], release: () => client.release(lost) };
  }
  return new Kysely({ dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }) });
}
