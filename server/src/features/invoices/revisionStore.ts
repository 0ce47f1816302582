import type { Revision } from '@classbook/core/invoices/invoice';
import { missing } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';

export async function insertRevision(
  { db, instructorId }: Scope,
  invoiceId: string,
  content: Revision,
): Promise<void> {
  const { revision } = content;
  await db
    .insertInto('invoiceRevisions')
    .values({ instructorId, invoiceId, revision, content: JSON.stringify(content) })
    .execute();
}

export async function getFrozenRevision(
  { db, instructorId }: Scope,
  invoiceId: string,
  revision: number,
): Promise<Revision> {
  const { content } = await db
    .selectFrom('invoiceRevisions')
    .select('content')
    .where('instructorId', '=', instructorId)
    .where('invoiceId', '=', invoiceId)
    .where('revision', '=', revision)
    .executeTakeFirstOrThrow(() => missing('revision'));
  return JSON.parse(content) as Revision;
}

/** The latest revision of each invoice that is not a draft, by invoice id. */
export async function latestFrozenRevisions({
  db,
  instructorId,
}: Scope): Promise<Map<string, Revision>> {
  const rows = await db
    .selectFrom('invoiceRevisions')
    .select(['invoiceId', 'content'])
    .where('instructorId', '=', instructorId)
    .orderBy('revision')
    .execute();
  return new Map(
    rows.map(({ invoiceId, content }) => [invoiceId, JSON.parse(content) as Revision]),
  );
}

export async function findKeptPdf(
  { db, instructorId }: Scope,
  invoiceId: string,
  revision: number,
): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('invoicePdfs')
    .select('pdf')
    .where('instructorId', '=', instructorId)
    .where('invoiceId', '=', invoiceId)
    .where('revision', '=', revision)
    .executeTakeFirst();
  return row?.pdf;
}

/** Needs no lock: whoever draws a revision draws the same, and the first is kept. */
export async function keepPdf(
  { db, instructorId }: Scope,
  kept: { invoiceId: string; revision: number; pdf: Buffer },
): Promise<void> {
  await db
    .insertInto('invoicePdfs')
    .values({ instructorId, ...kept })
    .onConflict((clash) => clash.doNothing())
    .execute();
}
