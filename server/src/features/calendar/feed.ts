import { indexById } from '@classbook/core/collections';
import { FEED_HISTORY_DAYS, type NewFeed } from '@classbook/core/imports/feed';
import { missing } from '@classbook/core/refusal';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { addMinutes, MINUTES_PER_DAY } from '@classbook/core/time/days';
import type { Scope } from '../../database/scope';
import { spend, type Limit } from '../../http/limits';
import type { Parts } from '../../parts';
import { digestOf, newSecret } from '../../secrets';
import { findSessions } from '../sessions/store';
import { listStudios } from '../studios/store';
import { uidOf } from './feedUid';
import { writeCalendar, type Appointment, type Property } from './ics/writeCalendar';
import { deleteFeed, insertFeed, markFeedRead } from './store';

const READS: Limit = { of: 'reads of this calendar', max: 120, minutes: 10 };

// The standard's name and refresh time, each beside the form that older calendar apps read.
const HEADING: Property[] = [
  ['name', {}, 'unknown', 'Classbook'],
  ['x-wr-calname', {}, 'unknown', 'Classbook'],
  ['refresh-interval', {}, 'duration', 'PT1H'],
  ['x-published-ttl', {}, 'unknown', 'PT1H'],
];

/** Makes a link, and so revokes any earlier one. */
export async function replaceFeed(scope: Scope, publicUrl: string): Promise<NewFeed> {
  const secret = newSecret();
  await deleteFeed(scope);
  await insertFeed(scope, digestOf(secret));
  const url = `${publicUrl}/calendar/feeds/${secret}/classbook.ics`;
  return { url, createdAt: scope.now, lastReadAt: null };
}

function summaryOf({ title, type }: Session, studio: Studio | undefined): string {
  const kind = type === 'studio' ? '' : ` (${type})`;
  return `${title}${kind}${studio ? ` · ${studio.name}` : ''}`;
}

/** Titles, times and places only: no rate, note or client leaves for another company's server. */
function appointmentOf(session: Session, studio: Studio | undefined): Appointment {
  const { id, start, end } = session;
  return { id: uidOf(id), start, end, summary: summaryOf(session, studio), location: studio?.name };
}

export async function drawFeed(parts: Parts, secret: string): Promise<string> {
  const now = parts.now();
  const instructorId = await markFeedRead(parts.db, digestOf(secret), now);
  if (!instructorId) throw missing('calendar');
  await spend(parts, READS, instructorId);

  const scope = { db: parts.db, instructorId, now };
  const studios = indexById(await listStudios(scope));
  const start = addMinutes(now, -FEED_HISTORY_DAYS * MINUTES_PER_DAY);
  const sessions = await findSessions(scope, { start });
  const appointments = sessions
    .filter(({ status }) => status !== 'cancelled')
    .map((session) => appointmentOf(session, studios.get(session.studioId ?? '')));
  return writeCalendar(appointments, now, HEADING);
}
