import { conflict } from '@classbook/core/refusal';
import type { Scope } from '../database/scope';
import { digestOf } from '../secrets';

/** Keeps a write's answer in the same transaction, so that a repeat gets it and changes nothing. */
export async function onlyOnce<Result>(
  scope: Scope,
  { key, request }: { key: string; request: string },
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const { db, instructorId } = scope;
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
    .insertInto('receipts')
    .values({ instructorId, key, fingerprint, answer: JSON.stringify({ result }) })
    .execute();
  return result;
}
