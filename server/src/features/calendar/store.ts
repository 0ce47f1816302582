import type { FeedStatus } from '@classbook/core/imports/feed';
import type { Session } from '@classbook/core/sessions/session';
import type { Scope } from '../../database/scope';
import type { Db } from '../../database/tables';

/** Enough of every class to tell whether an event is one of them, wherever it has been moved. */
export function listHeadings(scope: Scope): Promise<Pick<Session, 'id' | 'start' | 'title'>[]> {
  return scope.db
    .selectFrom('sessions')
    .select(['id', 'start', 'title'])
    .where('instructorId', '=', scope.instructorId)
    .execute();
}

export async function getFeedStatus({ db, instructorId }: Scope): Promise<FeedStatus> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select(['createdAt', 'lastReadAt'])
    .where('instructorId', '=', instructorId)
    .executeTakeFirst();
  return feed ?? { createdAt: null, lastReadAt: null };
}

export async function deleteFeed({ db, instructorId }: Scope): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('instructorId', '=', instructorId).execute();
}

export async function insertFeed({ db, instructorId, now }: Scope, digest: string): Promise<void> {
  await db
    .insertInto('calendarFeeds')
    .values({ instructorId, digest, createdAt: now, lastReadAt: null })
    .execute();
}

/** Notes that a link was read, and gives its owner's id. */
export async function markFeedRead(db: Db, digest: string, now: string): Promise<string | null> {
  const feed = await db
    .updateTable('calendarFeeds')
    .set({ lastReadAt: now })
    .where('digest', '=', digest)
    .returning('instructorId')
    .executeTakeFirst();
  return feed?.instructorId ?? null;
}
