import { inChunks } from '@classbook/core/collections';
import { spanOfMonth, type Month } from '@classbook/core/edits/months';
import { missing } from '@classbook/core/refusal';
import { searchKey } from '@classbook/core/sessions/search';
import type { Session, SessionType } from '@classbook/core/sessions/session';
import type { Instant } from '@classbook/core/time/days';
import { sql, type SqlBool } from 'kysely';
import type { Scope } from '../../database/scope';
import { toRow, toSession } from './rows';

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

const IS_BILLABLE = sql<SqlBool>`(
  (s.status = 'taught' or s.status = 'cancelled' and s."cancellationFee" is not null)
  and s."paidDirectlyOn" is null and s."bookedAmount" is null
  and not exists (
    select 1 from "invoiceLines" held
    where held."instructorId" = s."instructorId" and held."heldSessionId" = s.id
  )
)`;

/** Classes in order of start, each with its place on a live invoice. */
export async function findSessions(scope: Scope, filter: SessionFilter): Promise<Session[]> {
  const { ids, start, end, studioId, seriesId, type, only, search, after, limit } = filter;
  if (ids?.length === 0) return [];
  const direction = filter.newestFirst ? 'desc' : 'asc';
  let query = scope.db
    .selectFrom('sessions as s')
    .leftJoin('invoiceLines as line', (join) =>
      join
        .onRef('line.instructorId', '=', 's.instructorId')
        .onRef('line.heldSessionId', '=', 's.id'),
    )
    .selectAll('s')
    .select([
      'line.invoiceId',
      'line.id as invoiceLineId',
      'line.amount as invoicedAmount',
      'line.paid as invoicedPaid',
    ])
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
  if (limit) query = query.limit(limit);
  return (await query.execute()).map(toSession);
}

/** The months that hold a class or, given `openBefore`, one still to confirm or invoice. */
export async function listMonths(
  { db, instructorId }: Scope,
  { openBefore }: { openBefore?: Month } = {},
): Promise<Month[]> {
  let query = db
    .selectFrom('sessions as s')
    .select(sql<Month>`substr(s.start, 1, 7)`.as('month'))
    .distinct()
    .where('s.instructorId', '=', instructorId);
  if (openBefore) {
    query = query
      .where('s.start', '<', spanOfMonth(openBefore).start)
      .where(sql<SqlBool>`(s.status = 'scheduled' or ${IS_BILLABLE})`);
  }
  return (await query.execute()).map(({ month }) => month).sort();
}

export async function getSession(scope: Scope, id: string): Promise<Session> {
  const [session] = await findSessions(scope, { ids: [id] });
  if (!session) throw missing('class');
  return session;
}

export async function deleteSessions(scope: Scope, ids: readonly string[]): Promise<void> {
  for (const chunk of inChunks(ids, ROWS_PER_STATEMENT)) {
    await scope.db
      .deleteFrom('sessions')
      .where('instructorId', '=', scope.instructorId)
      .where('id', 'in', chunk)
      .execute();
  }
}

/** Adds or replaces classes, unchecked. Nothing has a foreign key to a class, so that it can. */
export async function saveSessions(scope: Scope, sessions: readonly Session[]): Promise<void> {
  await deleteSessions(
    scope,
    sessions.map(({ id }) => id),
  );
  for (const chunk of inChunks(sessions, ROWS_PER_STATEMENT)) {
    const rows = chunk.map((session) => toRow(scope.instructorId, session));
    await scope.db.insertInto('sessions').values(rows).execute();
  }
}
