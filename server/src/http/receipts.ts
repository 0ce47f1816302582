import { conflict } from '@classbook/core/refusal';
import { addMinutes, MINUTES_PER_DAY } from '@classbook/core/time/days';
import type { Scope } from '../database/scope';
import { digestOf } from '../secrets';

/** Keeps a write's answer in the same transaction, so that a repeat gets it and changes nothing. */
export async function onlyOnce<Result>(
  scope: Scope,
  { key, request, days = 30 }: { key: string; request: string; days?: number },
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const { db, instructorId, now } = scope;
  const fingerprint = digestOf(request);
  const receipt = await db
    .selectFrom('receipts')
    .select(['fingerprint', 'answer'])
    .where('instructorId', '=', instructorId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (receipt && receipt.fingerprint !== fingerprint) {
    throw conflict('key_reused', 'That Idempotency-Key was used for a different request.');
  }
  if (receipt) return (JSON.parse(receipt.answer) as { result: Result }).result;

  const result = await work(scope);
  await db
    .deleteFrom('receipts')
    .where('instructorId', '=', instructorId)
    .where('expiresAt', '<', now)
    .execute();
  const expiresAt = addMinutes(now, days * MINUTES_PER_DAY);
  await db
    .insertInto('receipts')
    .values({ instructorId, key, fingerprint, expiresAt, answer: JSON.stringify({ result }) })
    .execute();
  return result;
}

/** Those of these keys whose writes have succeeded. */
export async function usedKeys({ db, instructorId }: Scope, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const rows = await db
    .selectFrom('receipts')
    .select('key')
    .where('instructorId', '=', instructorId)
    .where('key', 'in', keys)
    .execute();
  return rows.map(({ key }) => key);
}
