import type { Grant } from '@classbook/core/account/credentials';
import { LINK_MINUTES } from '@classbook/core/account/links';
import { Refusal } from '@classbook/core/refusal';
import {
  addMinutes,
  minutesBetween,
  MINUTES_PER_DAY,
  type Instant,
} from '@classbook/core/time/days';
import { lookUp } from '../../database/lookUp';
import type { Scope } from '../../database/scope';
import type { Db } from '../../database/tables';
import { digestOf, newSecret } from '../../secrets';

const LIFETIME_MINUTES = 90 * MINUTES_PER_DAY;

export async function issueToken(
  { db, instructorId, now }: Scope,
  { byLink = false }: { byLink?: boolean } = {},
): Promise<Grant> {
  const token = newSecret();
  await db
    .deleteFrom('tokens')
    .where('instructorId', '=', instructorId)
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .insertInto('tokens')
    .values({
      instructorId,
      hash: digestOf(token),
      expiresAt: addMinutes(now, LIFETIME_MINUTES),
      byLinkAt: byLink ? now : null,
    })
    .execute();
  return { token, accountId: instructorId };
}

const findToken = lookUp((db, hash) =>
  db.selectFrom('tokens').select(['instructorId', 'expiresAt']).where('hash', '=', hash),
);

/** A token lapses 90 days after its last use. It is renewed at most once a day. */
export async function ownerOfToken(db: Db, token: string, now: Instant): Promise<string | null> {
  const hash = digestOf(token);
  const row = await findToken(db, hash);
  if (!row || row.expiresAt <= now) return null;
  if (minutesBetween(now, row.expiresAt) < LIFETIME_MINUTES - MINUTES_PER_DAY) {
    const expiresAt = addMinutes(now, LIFETIME_MINUTES);
    const renewal = db.updateTable('tokens').set({ expiresAt }).where('hash', '=', hash);
    // On a full disk she can still read, and a later request renews it.
    await renewal.execute().catch(() => undefined);
  }
  return row.instructorId;
}

export const signedOut = (): Refusal =>
  new Refusal('unauthorised', 'signed_out', 'Sign in to continue.');

export async function revokeToken({ db, instructorId }: Scope, token: string): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('instructorId', '=', instructorId)
    .where('hash', '=', digestOf(token))
    .execute();
}

export async function revokeTokens(
  { db, instructorId }: Scope,
  { except = '' }: { except?: string } = {},
): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('instructorId', '=', instructorId)
    .where('hash', '!=', digestOf(except))
    .execute();
}

export async function cameByFreshLink({ db, now }: Scope, token: string): Promise<boolean> {
  const fresh = await db
    .selectFrom('tokens')
    .select('hash')
    .where('hash', '=', digestOf(token))
    .where('byLinkAt', '>', addMinutes(now, -LINK_MINUTES))
    .executeTakeFirst();
  return fresh !== undefined;
}
