import { randomUUID } from 'node:crypto';
import type { PushToken, PushTokenInput } from '@classbook/core/account/pushToken';
import type { Scope } from '../../database/scope';

const MAX_DEVICES = 50;

/** Newest first. */
export function listPushTokens({ db, instructorId }: Scope): Promise<PushToken[]> {
  return db
    .selectFrom('pushTokens')
    .select(['id', 'instructorId', 'token', 'platform'])
    .where('instructorId', '=', instructorId)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Keeps a token once. Past the limit, the oldest device gives way. */
export async function registerPushToken(scope: Scope, input: PushTokenInput): Promise<PushToken> {
  const { db, instructorId, now } = scope;
  const kept = await listPushTokens(scope);
  const known = kept.find(({ token }) => token === input.token);
  if (known) return known;
  for (const { id } of kept.slice(MAX_DEVICES - 1)) {
    await db
      .deleteFrom('pushTokens')
      .where((row) => row.and({ instructorId, id }))
      .execute();
  }
  const added = { id: randomUUID(), instructorId, ...input };
  await db
    .insertInto('pushTokens')
    .values({ ...added, createdAt: now })
    .execute();
  return added;
}
