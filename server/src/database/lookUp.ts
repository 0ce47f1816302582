import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

/**
 * Finds a row by one key, with a query that is built once for each database. For those that most
 * requests make, since building one takes several times as long as running it.
 */
export function lookUp<Row>(
  build: (db: Db, key: string) => Compilable<Row>,
): (db: Db, key: string) => Promise<Row | undefined> {
  const built = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, key) => {
    const { adapter } = db.getExecutor();
    const query = built.get(adapter) ?? build(db, '').compile();
    built.set(adapter, query);
    return (await db.executeQuery<Row>({ ...query, parameters: [key] })).rows[0];
  };
}
