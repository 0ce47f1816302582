import { idSchema, line } from '@classbook/core/fields';
import { studiosNamed } from '@classbook/core/sessions/search';
import { sessionTypeSchema, type Session } from '@classbook/core/sessions/session';
import { addDays } from '@classbook/core/time/days';
import { zoneSchema } from '@classbook/core/time/schemas';
import { instantAt } from '@classbook/core/time/zones';
import { z } from 'zod';
import type { Scope } from '../../database/scope';
import { datesQuery } from '../../http/dates';
import { pageQuery, readCursor, toCursor } from '../../http/schemas';
import { getHomeZone } from '../account/store';
import { getStudio, listStudios } from '../studios/store';
import { findSessions, findSessionsAsJson, type SessionFilter } from './store';

export const billableQuery = datesQuery.safeExtend({
  ...pageQuery.shape,
  timeZone: zoneSchema.optional(),
  studioId: idSchema.optional(),
  seriesId: idSchema.optional(),
  type: sessionTypeSchema.optional(),
  search: line(120).optional().describe('Text in the title, studio, client or instructor covered'),
});

export const sessionQuery = billableQuery.safeExtend({
  only: z
    .enum(['billable', 'outstanding'])
    .optional()
    .describe('billable: owed and not yet invoiced. outstanding: that, or needing confirming'),
  order: z.enum(['oldest', 'newest']).optional(),
});
export type SessionQuery = z.infer<typeof sessionQuery>;

async function boundsOf(
  scope: Scope,
  { from, to, timeZone }: SessionQuery,
): Promise<SessionFilter> {
  if (!from && !to) return {};
  const zone = timeZone ?? (await getHomeZone(scope));
  return { start: from && instantAt(from, 0, zone), end: to && instantAt(addDays(to, 1), 0, zone) };
}

async function searchFor(scope: Scope, text: string): Promise<SessionFilter['search']> {
  return { text, studioIds: studiosNamed(text, await listStudios(scope)) };
}

/** Where a full page ends, if any class follows it. */
async function cursorAfter(
  scope: Scope,
  filter: SessionFilter,
  page: string,
): Promise<string | null> {
  const last = (JSON.parse(page) as Session[]).at(-1);
  const [next] = await findSessions(scope, { ...filter, after: last, limit: 1 });
  return last && next ? toCursor(`${last.start} ${last.id}`) : null;
}

/** A page of classes, as JSON in ASCII. */
export async function listSessions(scope: Scope, query: SessionQuery): Promise<string> {
  const { studioId, seriesId, type, only, search, cursor, limit } = query;
  if (studioId) await getStudio(scope, studioId);
  const [, start, id] = cursor ? readCursor(cursor, /^([\dT:.Z-]{24}) ([\da-f-]{36})$/) : [];
  const filter = {
    ...(await boundsOf(scope, query)),
    studioId,
    seriesId,
    type,
    only,
    search: search ? await searchFor(scope, search) : undefined,
    newestFirst: query.order === 'newest',
    after: start && id ? { start, id } : undefined,
    limit,
  };
  const { instructorId } = scope;
  const { json, count } = await findSessionsAsJson(scope, filter, { instructorId });
  const nextCursor = count < limit ? null : await cursorAfter(scope, filter, json);
  return `{"items":${json},"nextCursor":${JSON.stringify(nextCursor)}}`;
}
