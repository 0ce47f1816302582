import { randomUUID } from 'node:crypto';
import { inChunks } from '@classbook/core/collections';
import { addMinutes } from '@classbook/core/time/days';
import { sql } from 'kysely';
import { MailFailure, type Mail } from '../../adapters/mail';
import type { Scope } from '../../database/scope';
import type { Tables } from '../../database/tables';
import type { Parts } from '../../parts';
import { writeCalendar, type Appointment } from '../calendar/ics/writeCalendar';
import { nextTryAt, reportFailure } from './retries';

type Row = Tables['letters'];

export interface Letter extends Omit<Mail, 'attachments'> {
  followerId?: string;
  /** Attached as a calendar file. */
  appointment?: Appointment;
}

// Far longer than any send, so that no other process takes a letter that is on its way.
const CLAIM_MINUTES = 5;
// About five days of trying.
const MAX_TRIES = 500;

/** Queues mail in the caller's transaction, so that it goes if and only if that commits. */
export async function queueLetters(parts: Parts, scope: Scope, letters: Letter[]): Promise<void> {
  if (!parts.mailer) return;
  const rows = letters.map(({ followerId = null, ...letter }) => ({
    instructorId: scope.instructorId,
    id: randomUUID(),
    followerId,
    mail: JSON.stringify(letter),
    dueAt: scope.now,
    tries: 0,
  }));
  for (const chunk of inChunks(rows, 1000)) {
    await scope.db.insertInto('letters').values(chunk).execute();
  }
}

export async function dropLettersTo(
  { db, instructorId }: Scope,
  followerId: string,
): Promise<void> {
  await db
    .deleteFrom('letters')
    .where((row) => row.and({ instructorId, followerId }))
    .execute();
}

export function findLettersToClients({ db, instructorId }: Scope): Promise<Row[]> {
  const query = db.selectFrom('letters').selectAll().where('instructorId', '=', instructorId);
  return query.where('followerId', 'is', null).orderBy('dueAt').execute();
}

async function compose(parts: Parts, row: Row): Promise<Mail> {
  const { appointment, ...mail } = JSON.parse(row.mail) as Letter;
  // Should a process die between sending and recording it, the repeat is the same message.
  const messageId = `<${row.id}@${new URL(parts.publicUrl()).hostname}>`;
  const headers = { ...mail.headers, 'Message-ID': messageId };
  if (!appointment) return { ...mail, headers };
  const content = Buffer.from(await writeCalendar([appointment], parts.now()));
  const file = { filename: 'booking.ics', content, contentType: 'text/calendar' };
  return { ...mail, headers, attachments: [file] };
}

/** When it may have arrived, a client had better have it twice, and a follower not. */
function isWorthRetrying({ followerId, tries }: Row, error: unknown): boolean {
  const outcome = error instanceof MailFailure ? error.outcome : 'failed';
  return tries < MAX_TRIES && (outcome === 'failed' || (outcome === 'uncertain' && !followerId));
}

/** Sends a letter unless another process has claimed it. */
export async function sendLetter(parts: Parts, row: Row): Promise<void> {
  const { instructorId, id, tries } = row;
  const update = parts.db
    .updateTable('letters')
    .where((letter) => letter.and({ instructorId, id }));
  const claim = await update
    .set({ dueAt: addMinutes(parts.now(), CLAIM_MINUTES), tries: tries + 1 })
    .where('tries', '=', tries)
    .executeTakeFirst();
  if (!claim.numUpdatedRows) return;
  try {
    await parts.mailer?.send(await compose(parts, row));
  } catch (error) {
    reportFailure('Mail to a client or follower', error);
    if (isWorthRetrying(row, error)) {
      await update.set({ dueAt: nextTryAt(parts.now(), tries) }).execute();
      return;
    }
  }
  await parts.db
    .deleteFrom('letters')
    .where((letter) => letter.and({ instructorId, id }))
    .execute();
}

/** Clients come first. Followers wait until the instructor has confirmed her own address. */
export function findNextLetter({ db, now }: Parts): Promise<Row | undefined> {
  return db
    .selectFrom('letters')
    .innerJoin('instructors', 'instructors.id', 'letters.instructorId')
    .selectAll('letters')
    .where('dueAt', '<=', now())
    .where((row) => row('followerId', 'is', null).or('emailConfirmed', '=', 1))
    .orderBy(sql`"followerId" is not null`)
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
}
