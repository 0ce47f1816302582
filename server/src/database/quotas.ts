import { conflict } from '@classbook/core/refusal';
import type { Scope } from './scope';

/** The most that one account may hold: each is many times a whole career's worth. */
export const QUOTAS = {
  sessions: { max: 200_000, noun: 'classes' },
  timeOff: { max: 2000, noun: 'periods of time off' },
  invoices: { max: 50_000, noun: 'invoices' },
  bookings: { max: 500_000, noun: 'bookings' },
  followers: { max: 50_000, noun: 'followers' },
};

/** Call it under her lock once rows are added, so that going past the quota undoes the write. */
export async function checkQuota(
  { db, instructorId }: Scope,
  table: keyof typeof QUOTAS,
): Promise<void> {
  const { max, noun } = QUOTAS[table];
  const { count } = await db
    .selectFrom(table)
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('instructorId', '=', instructorId)
    .executeTakeFirstOrThrow();
  if (count > max)
    throw conflict('too_many', `An account has at most ${max.toLocaleString('en-GB')} ${noun}.`);
}
