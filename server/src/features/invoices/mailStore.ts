import { conflict } from '@classbook/core/refusal';
import type { Instant } from '@classbook/core/time/days';
import type { Scope } from '../../database/scope';

/** Refuses while the invoice is being e-mailed, so that what is recorded is what went out. */
export async function checkNotMailing(
  { db, instructorId, now }: Scope,
  invoiceId: string,
): Promise<void> {
  const mail = await db
    .selectFrom('invoiceMails')
    .select('key')
    .where('instructorId', '=', instructorId)
    .where('invoiceId', '=', invoiceId)
    .where('busyUntil', '>', now)
    .executeTakeFirst();
  if (mail) throw conflict('being_sent', 'This invoice is being e-mailed. Try again in a moment.');
}

/** False if the key already belongs to a mail that may have gone. */
export async function claimMail(
  { db, instructorId }: Scope,
  claim: { key: string; invoiceId: string; busyUntil: Instant },
): Promise<boolean> {
  const claimed = await db
    .insertInto('invoiceMails')
    .values({ instructorId, ...claim })
    .onConflict((clash) => clash.doNothing())
    .returning('key')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** For a mail known to have gone, or known not to have. */
export async function dropClaim({ db, instructorId }: Scope, key: string): Promise<void> {
  await db
    .deleteFrom('invoiceMails')
    .where('instructorId', '=', instructorId)
    .where('key', '=', key)
    .execute();
}

/** For a mail whose fate is unknown: the invoice is free again, but the key stays spent. */
export async function abandonClaim({ db, instructorId, now }: Scope, key: string): Promise<void> {
  await db
    .updateTable('invoiceMails')
    .set({ busyUntil: now })
    .where('instructorId', '=', instructorId)
    .where('key', '=', key)
    .execute();
}
