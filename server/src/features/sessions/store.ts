import { inChunks } from '@classbook/core/collections';
import { missing } from '@classbook/core/refusal';
import { searchKey } from '@classbook/core/sessions/search';
import type { Session, SessionType } from '@classbook/core/sessions/session';
import type { Instant } from '@classbook/core/time/days';
import { sql, type Expression, type SqlBool } from 'kysely';
import { toMembers } from '../../database/columns';
import type { Scope } from '../../database/scope';
import { readInvoiced } from './invoiced';
import { IS_BILLABLE, isInOpenMonth, noteMonthsChanged } from './months';
import { toRow } from './rows';

export interface SessionFilter {
  ids?: readonly string[];
  /** Starting at or after this. */
  start?: Instant;
  /** Starting before this. */
  end?: Instant;
  /** Null for private sessions that have no studio. */
  studioId?: string | null;
  seriesId?: string;
  type?: SessionType;
  /** billable: owed and not yet invoiced. outstanding: that, or still to be confirmed. */
  only?: 'billable' | 'outstanding';
  /** Text in the title or a name, or else any class at one of these studios. */
  search?: { text: string; studioIds: readonly string[] };
  newestFirst?: boolean;
  after?: Pick<Session, 'start' | 'id'>;
  limit?: number;
}

// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_STATEMENT = 1000;

function rowsMatching(scope: Scope, filter: SessionFilter): Expression<unknown> {
  const { ids, start, end, studioId, seriesId, type, only, search, after, limit } = filter;
  const direction = filter.newestFirst ? 'desc' : 'asc';
  let query = scope.db
    .selectFrom('sessions as s')
    .select(['s.record', 's.invoiced'])
    .where('s.instructorId', '=', scope.instructorId)
    // With ids, the plain column would tempt SQLite to walk the whole start index.
    .orderBy(ids ? sql`s."start" || ''` : 's.start', direction)
    .orderBy('s.id', direction);

  if (ids) query = query.where('s.id', 'in', ids);
  if (start) query = query.where('s.start', '>=', start);
  if (end) query = query.where('s.start', '<', end);
  if (studioId !== undefined) query = query.where('s.studioId', studioId ? '=' : 'is', studioId);
  if (seriesId) query = query.where('s.seriesId', '=', seriesId);
  if (type) query = query.where('s.type', '=', type);
  if (only) query = query.where(isInOpenMonth(scope));
  if (only === 'billable') query = query.where(IS_BILLABLE);
  if (only === 'outstanding') {
    const isUnconfirmed = sql`s.status = 'scheduled' and s.start <= ${scope.now}`;
    query = query.where(sql<SqlBool>`(${IS_BILLABLE} or ${isUnconfirmed})`);
  }
  if (search) {
    const pattern = `%${searchKey(search.text).replace(/[!%_]/g, '!$&')}%`;
    query = query.where((row) =>
      row.or([
        sql<SqlBool>`s."searchText" like ${pattern} escape '!'`,
        ...search.studioIds.map((id) => row('s.studioId', '=', id)),
      ]),
    );
  }
  if (after) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('s.start', 's.id'), filter.newestFirst ? '<' : '>', tuple(after.start, after.id)),
    );
  }
  // SQLite plans a statement afresh each time that its limit is a parameter.
  return limit ? query.limit(sql.lit(limit)) : query;
}

/**
 * Classes in order of start, as a JSON array in ASCII, each with any `shared` fields added. The
 * database joins their stored text, which is several times quicker than reading a row for each.
 */
export async function findSessionsAsJson(
  scope: Scope,
  filter: SessionFilter,
  shared?: object,
): Promise<{ json: string; count: number }> {
  if (filter.ids?.length === 0) return { json: '[]', count: 0 };
  const ending = shared ? `,${toMembers(shared)}}` : '}';
  // Both databases keep a subquery's order, so long as nothing else is joined to it.
  const { rows } = await sql<{ joined: string | null; count: number }>`
    select string_agg(record || ',' || invoiced, ${`${ending},{`}) as joined, count(*) as count
    from ${rowsMatching(scope, filter)} as found`.execute(scope.db);
  const { joined, count = 0 } = rows[0] ?? {};
  return { json: joined ? `[{${joined}${ending}]` : '[]', count };
}

/** Classes in order of start, each with its place on a live invoice. */
export async function findSessions(scope: Scope, filter: SessionFilter): Promise<Session[]> {
  return JSON.parse((await findSessionsAsJson(scope, filter)).json) as Session[];
}

export async function getSession(scope: Scope, id: string): Promise<Session> {
  const [session] = await findSessions(scope, { ids: [id] });
  if (!session) throw missing('class');
  return session;
}

/**
 * The only writer of classes. Adds or replaces some and deletes others, unchecked. Nothing has a
 * foreign key to a class, so that it can.
 */
export async function saveSessions(
  scope: Scope,
  sessions: readonly Session[],
  { deleting = [] }: { deleting?: readonly string[] } = {},
): Promise<void> {
  const starts = sessions.map(({ start }) => start);
  for (const ids of inChunks([...deleting, ...sessions.map(({ id }) => id)], ROWS_PER_STATEMENT)) {
    const gone = await scope.db
      .deleteFrom('sessions')
      .where('instructorId', '=', scope.instructorId)
      .where('id', 'in', ids)
      .returning('start')
      .execute();
    starts.push(...gone.map(({ start }) => start));
  }
  for (const chunk of inChunks(sessions, ROWS_PER_STATEMENT)) {
    const invoicedOf = await readInvoiced(
      scope,
      chunk.map(({ id }) => id),
    );
    const rows = chunk.map((each) => toRow(scope.instructorId, each, invoicedOf(each.id)));
    await scope.db.insertInto('sessions').values(rows).execute();
  }
  await noteMonthsChanged(scope, starts);
}
