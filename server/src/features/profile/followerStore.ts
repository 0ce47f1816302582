import type { Follower } from '@classbook/core/bookings/profile';
import type { Scope } from '../../database/scope';
import type { Db, Tables } from '../../database/tables';

export type FollowerRow = Tables['followers'];

export function findFollowerRows(
  db: Db,
  by: { token: string } | ({ instructorId: string } & Partial<FollowerRow>),
): Promise<FollowerRow[]> {
  const query = db
    .selectFrom('followers')
    .selectAll()
    .where((row) => row.and(by));
  return query.orderBy('createdAt', 'desc').orderBy('id').execute();
}

/** Newest first. */
export async function listFollowers({ db, instructorId }: Scope): Promise<Follower[]> {
  const rows = await findFollowerRows(db, { instructorId });
  return rows.map(({ id, email, confirmed, createdAt }) => ({
    id,
    instructorId,
    email,
    confirmed: confirmed === 1,
    createdAt,
  }));
}

export async function saveFollower({ db }: Scope, row: FollowerRow): Promise<void> {
  await db
    .insertInto('followers')
    .values(row)
    .onConflict((clash) => clash.columns(['instructorId', 'id']).doUpdateSet(row))
    .execute();
}

export async function deleteFollower({ db, instructorId }: Scope, id: string): Promise<void> {
  await db
    .deleteFrom('followers')
    .where((row) => row.and({ instructorId, id }))
    .execute();
}
