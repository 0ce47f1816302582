import type { Instant } from '@classbook/core/time/days';
import { Refusal } from '@classbook/core/refusal';
import type { Db } from './tables';

/** One instructor's view of the database at one moment. Every store call takes one. */
export interface Scope {
  db: Db;
  instructorId: string;
  now: Instant;
}

const accountGone = (): Refusal =>
  new Refusal('unauthorised', 'no_account', 'That account is gone.');

/**
 * Runs work in a transaction that holds the instructor's row. Her writes therefore happen one at a
 * time, across processes too, which is what keeps numbers, balances and seats right. Each is
 * counted, which is how a device learns that it has missed one.
 */
export function withLock<Result>(
  scope: Scope,
  work: (locked: Scope) => Promise<Result>,
): Promise<Result> {
  return scope.db.transaction().execute(async (db) => {
    const { numUpdatedRows } = await db
      .updateTable('instructors')
      .set((row) => ({ changeCount: row('changeCount', '+', 1) }))
      .where('id', '=', scope.instructorId)
      .executeTakeFirst();
    if (!numUpdatedRows) throw accountGone();
    return work({ ...scope, db });
  });
}

/** Runs reads that must all see the database at one moment. */
export function inSnapshot<Result>(
  scope: Scope,
  work: (frozen: Scope) => Promise<Result>,
): Promise<Result> {
  return scope.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => work({ ...scope, db }));
}

export async function changeCountOf({ db, instructorId }: Scope): Promise<number> {
  const { changeCount } = await db
    .selectFrom('instructors')
    .select('changeCount')
    .where('id', '=', instructorId)
    .executeTakeFirstOrThrow(accountGone);
  return changeCount;
}
