import type { Instant } from '@classbook/core/time/days';
import { Refusal } from '@classbook/core/refusal';
import type { Db } from './tables';

/** One instructor's view of the database at one moment. Every store call takes one. */
export interface Scope {
  db: Db;
  instructorId: string;
  now: Instant;
}

/**
 * Runs work in a transaction that holds the instructor's row. Her writes therefore happen one at a
 * time, across processes too, which is what keeps numbers, balances and seats right.
 */
export function withLock<Result>(
  scope: Scope,
  work: (locked: Scope) => Promise<Result>,
): Promise<Result> {
  return scope.db.transaction().execute(async (db) => {
    const { numUpdatedRows } = await db
      .updateTable('instructors')
      .set((row) => ({ createdAt: row.ref('createdAt') }))
      .where('id', '=', scope.instructorId)
      .executeTakeFirst();
    if (!numUpdatedRows) throw new Refusal('unauthorised', 'no_account', 'That account is gone.');
    return work({ ...scope, db });
  });
}
