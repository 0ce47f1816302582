import { idSchema, line, type Page } from '@classbook/core/fields';
import { studiosNamed } from '@classbook/core/sessions/search';
import { sessionTypeSchema } from '@classbook/core/sessions/session';
import { addDays } from '@classbook/core/time/days';
import { instantAt, zoneSchema } from '@classbook/core/time/zones';
import { z } from 'zod';
import type { Scope } from '../../database/scope';
import { datesQuery } from '../../http/dates';
import { pageQuery, readCursor, toPage } from '../../http/schemas';
import { getAccount } from '../account/store';
import { getStudio, listStudios } from '../studios/store';
import { toJson, toSession } from './rows';
import { findSessionRows, type SessionFilter } from './store';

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
  const zone = timeZone ?? (await getAccount(scope)).timeZone;
  return { start: from && instantAt(from, 0, zone), end: to && instantAt(addDays(to, 1), 0, zone) };
}

async function searchFor(scope: Scope, text: string): Promise<SessionFilter['search']> {
  return { text, studioIds: studiosNamed(text, await listStudios(scope)) };
}

/** A page of classes, each as JSON in ASCII. */
export async function listSessions(scope: Scope, query: SessionQuery): Promise<Page<string>> {
  const { studioId, seriesId, type, only, search, cursor, limit } = query;
  if (studioId) await getStudio(scope, studioId);
  const [, start, id] = cursor ? readCursor(cursor, /^([\dT:.Z-]{24}) ([\da-f-]{36})$/) : [];
  const rows = await findSessionRows(scope, {
    ...(await boundsOf(scope, query)),
    studioId,
    seriesId,
    type,
    only,
    search: search ? await searchFor(scope, search) : undefined,
    newestFirst: query.order === 'newest',
    after: start && id ? { start, id } : undefined,
    limit: limit + 1,
  });
  const { items, nextCursor } = toPage(rows, limit, (row) => {
    const last = toSession(row);
    return `${last.start} ${last.id}`;
  });
  return { items: items.map(toJson), nextCursor };
}
