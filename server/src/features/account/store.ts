import {
  NEW_ACCOUNT,
  type Account,
  type AccountFields,
  type Availability,
} from '@classbook/core/account/account';
import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { conflict, missing } from '@classbook/core/refusal';
import type { Selectable } from 'kysely';
import { amountOrNull, hundredthsOrNull } from '../../database/columns';
import { lookUp } from '../../database/lookUp';
import type { Scope } from '../../database/scope';
import type { Db, Tables } from '../../database/tables';

type Row = Selectable<Tables['instructors']>;

// As PostgreSQL and SQLite each name it.
const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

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

function toAccount({ passwordHash, changeCount, ...row }: Row): Account {
  return {
    ...row,
    emailConfirmed: row.emailConfirmed === 1,
    hasPassword: passwordHash !== null,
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
  {
    timeZone = NEW_ACCOUNT.timeZone,
    ...credentials
  }: Pick<Row, 'email' | 'passwordHash'> & { timeZone?: string },
): Promise<boolean> {
  const inserted = await db
    .insertInto('instructors')
    .values({
      ...toColumns({ ...NEW_ACCOUNT, timeZone }),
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

const findZone = lookUp((db, id) =>
  db.selectFrom('instructors').select('timeZone').where('id', '=', id),
);

export async function getHomeZone({ db, instructorId }: Scope): Promise<string> {
  const row = await findZone(db, instructorId);
  if (!row) throw missing('account');
  return row.timeZone;
}

export async function saveAccount(
  { db, instructorId }: Scope,
  fields: AccountFields,
): Promise<void> {
  await db
    .updateTable('instructors')
    .set(toColumns(fields))
    .where('id', '=', instructorId)
    .execute()
    .catch((error: { code?: string }) => {
      // Only the index can decide between two accounts that claim a handle at once.
      if (!UNIQUE_VIOLATIONS.includes(error.code ?? '')) throw error;
      throw conflict('handle_taken', 'That handle is taken. Choose another.', 'handle');
    });
}

export async function saveCredentials(
  { db, instructorId }: Scope,
  credentials: Partial<Pick<Row, 'passwordHash' | 'emailConfirmed'>>,
): Promise<void> {
  await db.updateTable('instructors').set(credentials).where('id', '=', instructorId).execute();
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

/** Every other table's rows go with hers. */
export async function eraseAccount({ db, instructorId }: Scope): Promise<void> {
  await db.deleteFrom('instructors').where('id', '=', instructorId).execute();
}
