import { addMinutes, type Instant } from '@classbook/core/time/days';
import type { Db, Tables } from '../../database/tables';
import { digestOf, newSecret } from '../../secrets';

type Link = Pick<Tables['links'], 'email' | 'purpose'>;

export async function issueLink(
  db: Db,
  now: Instant,
  link: Link,
  minutes: number,
): Promise<string> {
  const token = newSecret();
  await db.deleteFrom('links').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('links')
    .values({ ...link, hash: digestOf(token), expiresAt: addMinutes(now, minutes) })
    .execute();
  return token;
}

/** The address that a live link was sent to. One statement, so that only one use can succeed. */
export async function spendLink(
  db: Db,
  now: Instant,
  token: string,
  expected: Partial<Link>,
): Promise<string | undefined> {
  const link = await db
    .deleteFrom('links')
    .where((row) => row.and({ ...expected, hash: digestOf(token) }))
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return link?.email;
}

export async function revokeLinks(db: Db, email: string): Promise<void> {
  await db.deleteFrom('links').where('email', '=', email).execute();
}
