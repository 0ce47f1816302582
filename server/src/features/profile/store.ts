import { randomUUID } from 'node:crypto';
import type { PublicClass } from '@classbook/core/bookings/profile';
import type { Scope } from '../../database/scope';
import type { Db } from '../../database/tables';

const MAX_PUBLIC_CLASSES = 200;

export async function ownerOfPublished(db: Db, handle: string): Promise<string | undefined> {
  const query = db.selectFrom('instructors').select('id').where('handle', '=', handle);
  return (await query.where('published', '=', 1).executeTakeFirst())?.id;
}

export async function unpublish({ db, instructorId }: Scope): Promise<void> {
  await db
    .updateTable('instructors')
    .set({ published: 0 })
    .where('id', '=', instructorId)
    .execute();
}

/** Selects only what the public may see, so that nothing else can slip into a reply. */
export function findPublicClasses({ db, instructorId, now }: Scope): Promise<PublicClass[]> {
  return db
    .selectFrom('sessions as s')
    .innerJoin('studios', (join) =>
      join
        .onRef('studios.instructorId', '=', 's.instructorId')
        .onRef('studios.id', '=', 's.studioId'),
    )
    .select(['title', 'discipline', 'start', 'end', 'studios.name as studioName'])
    .where('s.instructorId', '=', instructorId)
    .where('start', '>', now)
    .where('isPublic', '=', 1)
    .where('type', '!=', 'private')
    .where('status', '=', 'scheduled')
    .orderBy('start')
    .limit(MAX_PUBLIC_CLASSES)
    .execute();
}

/** Each photo has a new address that cannot be guessed, so it can be cached and previewed. */
export async function replacePhoto(
  { db, instructorId }: Scope,
  jpeg: Buffer | null,
): Promise<void> {
  const id = randomUUID();
  await db.deleteFrom('photos').where('instructorId', '=', instructorId).execute();
  if (jpeg)
    await db
      .insertInto('photos')
      .values({ instructorId, id, base64: jpeg.toString('base64') })
      .execute();
  const photoUrl = jpeg && `/photos/${id}`;
  await db.updateTable('instructors').set({ photoUrl }).where('id', '=', instructorId).execute();
}

export async function findPhoto(
  db: Db,
  by: { id: string } | { instructorId: string },
): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('photos')
    .select('base64')
    .where((photo) => photo.and(by))
    .executeTakeFirst();
  return row && Buffer.from(row.base64, 'base64');
}
