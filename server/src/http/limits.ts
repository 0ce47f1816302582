import { isIPv6 } from 'node:net';
import { Refusal } from '@classbook/core/refusal';
import { addMinutes, minutesBetween } from '@classbook/core/time/days';
import { countOf } from '@classbook/core/words';
import type { Parts } from '../parts';
import { digestOf } from '../secrets';

export interface Limit {
  /** Completes "Too many …": "sign-in attempts". */
  of: string;
  max: number;
  minutes: number;
}

/** One IPv6 subscriber has a whole /64 to draw addresses from, so that is what is counted. */
function networkOf(address: string): string {
  const url = `http://[${address.split('%')[0]}]`;
  const [head = [], tail = []] = new URL(url).hostname
    .slice(1, -1)
    .split('::')
    .map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  const isIPv4 = groups.slice(0, 6).join(':') === '0:0:0:0:0:ffff';
  return groups.slice(0, isIPv4 ? 8 : 4).join(':');
}

function keyOf(limit: Limit, subject: string): string {
  return digestOf(`${limit.of}\n${isIPv6(subject) ? networkOf(subject) : subject}`);
}

/**
 * Counts one attempt by a subject (an address, an e-mail) and refuses it past the limit. The count
 * is in the database so that all processes share it. Call it outside any transaction.
 */
export async function spend(parts: Parts, limit: Limit, subject: string): Promise<void> {
  if (!parts.limitsApply()) return;
  const now = parts.now();
  await parts.db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
  const { count, resetsAt } = await parts.db
    .insertInto('attempts')
    .values({ key: keyOf(limit, subject), count: 1, resetsAt: addMinutes(now, limit.minutes) })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count <= limit.max) return;
  const wait = countOf(Math.max(1, minutesBetween(now, resetsAt)), 'minute');
  throw new Refusal('tooOften', 'too_often', `Too many ${limit.of}. Try again in ${wait}.`);
}

/** Takes back an attempt that turned out to be honest. */
export async function refund(parts: Parts, limit: Limit, subject: string): Promise<void> {
  await parts.db
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', keyOf(limit, subject))
    .where('count', '>', 0)
    .execute();
}
