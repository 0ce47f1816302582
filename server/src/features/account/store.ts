import type { Account, AccountFields, Availability } from '@classbook/core/account/account';
import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { missing } from '@classbook/core/refusal';
import { amountOrNull, hundredthsOrNull } from '../../database/columns';
import type { Scope } from '../../database/scope';
import type { Db, Tables } from '../../database/tables';

type Row = Tables['instructors'];

function toColumns(fields: AccountFields): Pick<Row, keyof AccountFields> {
  return {
    ...fields,
    defaultRate: hundredthsOrNull(fields.defaultRate),
    onboarded: Number(fields.onboarded),
    published: Number(fields.published),
    disciplines: JSON.stringify(fields.disciplines),
    sessionPrice: toHundredths(fields.sessionPrice),
    clientsPayDirectly: Number(fields.clientsPayDirectly),
    availability: JSON.stringify(fields.availability),
  };
}

function toAccount({ passwordHash, ...row }: Row): Account {
  return {
    ...row,
    emailConfirmed: row.emailConfirmed === 1,
    currencyLocked: row.currencyLocked === 1,
    defaultRate: amountOrNull(row.defaultRate),
    onboarded: row.onboarded === 1,
    published: row.published === 1,
    disciplines: JSON.parse(row.disciplines) as string[],
    sessionPrice: toAmount(row.sessionPrice),
    clientsPayDirectly: row.clientsPayDirectly === 1,
    availability: JSON.parse(row.availability) as Availability[],
  };
}

/** False when the address already has an account. */
export async function insertAccount(
  { db, instructorId, now }: Scope,
  credentials: Pick<Row, 'email' | 'passwordHash'>,
  fields: AccountFields,
): Promise<boolean> {
  const inserted = await db
    .insertInto('instructors')
    .values({
      ...toColumns(fields),
      ...credentials,
      id: instructorId,
      createdAt: now,
      emailConfirmed: 0,
      currencyLocked: 0,
    })
    .onConflict((clash) => clash.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function getAccount({ db, instructorId }: Scope): Promise<Account> {
  const query = db.selectFrom('instructors').selectAll().where('id', '=', instructorId);
  return toAccount(await query.executeTakeFirstOrThrow(() => missing('account')));
}

export async function saveAccount(
  { db, instructorId }: Scope,
  fields: AccountFields,
): Promise<void> {
  await db
    .updateTable('instructors')
    .set(toColumns(fields))
    .where('id', '=', instructorId)
    .execute();
}

/** Once money has been asked for in a currency, it can no longer be changed. */
export async function lockCurrency({ db, instructorId }: Scope): Promise<void> {
  await db
    .updateTable('instructors')
    .set({ currencyLocked: 1 })
    .where('id', '=', instructorId)
    .execute();
}

export function findCredentials(
  db: Db,
  email: string,
): Promise<Pick<Row, 'id' | 'passwordHash'> | undefined> {
  return db
    .selectFrom('instructors')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function ownerOfHandle(db: Db, handle: string): Promise<string | undefined> {
  const query = db.selectFrom('instructors').select('id').where('handle', '=', handle);
  return (await query.executeTakeFirst())?.id;
}
