import type { Instant } from '@classbook/core/time/days';
import type { Scope } from '../../database/scope';
import type { Db, Tables } from '../../database/tables';

export type Charge = Tables['charges'];
export type ChargeKey = Pick<Charge, 'instructorId' | 'id'>;

export function findCharge({ db, instructorId }: Scope, id: string): Promise<Charge | undefined> {
  return db
    .selectFrom('charges')
    .selectAll()
    .where('instructorId', '=', instructorId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertCharge(
  { db, instructorId }: Scope,
  charge: Pick<Charge, 'id' | 'request' | 'dueAt'>,
): Promise<void> {
  await db
    .insertInto('charges')
    .values({ ...charge, instructorId, state: 'open', tries: 0 })
    .execute();
}

/** Changes a charge only if it is still as expected. False when another process got there first. */
export async function updateCharge(
  { db, instructorId }: Scope,
  id: string,
  set: Partial<Charge>,
  expected: Partial<Pick<Charge, 'state' | 'tries'>> = {},
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('charges')
    .set(set)
    .where((row) => row.and({ ...expected, instructorId, id }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Makes an unpaid charge due. The new count stops a reading already under way from undoing that. */
export async function promptReading({ db, instructorId, now }: Scope, id: string): Promise<void> {
  await db
    .updateTable('charges')
    .set((row) => ({ dueAt: now, tries: row('tries', '+', 1) }))
    .where((row) => row.and({ instructorId, id }))
    .where('state', 'in', ['open', 'closed'])
    .execute();
}

export function findDueCharges(db: Db, now: Instant): Promise<ChargeKey[]> {
  const query = db.selectFrom('charges').select(['instructorId', 'id']).where('dueAt', '<=', now);
  return query.orderBy('dueAt').execute();
}

export function findChargeByRef(db: Db, ref: string): Promise<Charge | undefined> {
  return db.selectFrom('charges').selectAll().where('ref', '=', ref).executeTakeFirst();
}

/** Her charges that owe a refund, or whose checkout a client could still pay. */
export function findUnsettledCharges({ db, instructorId }: Scope): Promise<Charge[]> {
  return db
    .selectFrom('charges')
    .selectAll()
    .where('instructorId', '=', instructorId)
    .where((row) =>
      row('state', '=', 'refundDue').or(row('state', '=', 'open').and('ref', 'is not', null)),
    )
    .execute();
}
