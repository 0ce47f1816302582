import type { Grant } from '@classbook/core/account/credentials';
import { addMinutes, MINUTES_PER_DAY, type Instant } from '@classbook/core/time/days';
import type { Scope } from '../../database/scope';
import type { Db } from '../../database/tables';
import { digestOf, newSecret } from '../../secrets';

const LIFETIME_MINUTES = 90 * MINUTES_PER_DAY;

export async function issueToken({ db, instructorId, now }: Scope): Promise<Grant> {
  const token = newSecret();
  await db
    .deleteFrom('tokens')
    .where('instructorId', '=', instructorId)
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .insertInto('tokens')
    .values({ instructorId, hash: digestOf(token), expiresAt: addMinutes(now, LIFETIME_MINUTES) })
    .execute();
  return { token, accountId: instructorId };
}

/** A token lapses 90 days after its last use. It is renewed at most once a day. */
export async function ownerOfToken(db: Db, token: string, now: Instant): Promise<string | null> {
  const hash = digestOf(token);
  const row = await db
    .selectFrom('tokens')
    .select(['instructorId', 'expiresAt'])
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (!row || row.expiresAt <= now) return null;
  if (row.expiresAt < addMinutes(now, LIFETIME_MINUTES - MINUTES_PER_DAY)) {
    const expiresAt = addMinutes(now, LIFETIME_MINUTES);
    await db.updateTable('tokens').set({ expiresAt }).where('hash', '=', hash).execute();
  }
  return row.instructorId;
}

export async function revokeToken({ db, instructorId }: Scope, token: string): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('instructorId', '=', instructorId)
    .where('hash', '=', digestOf(token))
    .execute();
}
