import { seatsLeftOf, type EventFields, type TicketedEvent } from '@classbook/core/events/event';
import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { missing } from '@classbook/core/refusal';
import type { Instant } from '@classbook/core/time/days';
import type { Span } from '@classbook/core/time/periods';
import { sql } from 'kysely';
import type { Scope } from '../../database/scope';

interface EventFilter {
  id?: string;
  startsWithin?: Span;
  endsAfter?: Instant;
}

/** Events in order of start, each with its seats and income as they stand now. */
export async function findEvents(scope: Scope, filter: EventFilter = {}): Promise<TicketedEvent[]> {
  const { id, startsWithin, endsAfter } = filter;
  let query = scope.db
    .selectFrom('events as e')
    .leftJoin('bookings as b', (join) =>
      join.onRef('b.instructorId', '=', 'e.instructorId').onRef('b.eventId', '=', 'e.id'),
    )
    .selectAll('e')
    .select([
      sql<number>`count(*) filter (where b.status = 'confirmed')`.as('confirmed'),
      sql<number>`count(*) filter (where b.status = 'pending' and b."holdUntil" > ${scope.now})`.as(
        'held',
      ),
      sql<number | null>`sum(b.amount + b.payable * b."checkedIn")
        filter (where b.status = 'confirmed')`.as('income'),
    ])
    .where('e.instructorId', '=', scope.instructorId)
    .groupBy(['e.instructorId', 'e.id'])
    .orderBy('e.start')
    .orderBy('e.id');
  if (id) query = query.where('e.id', '=', id);
  if (endsAfter) query = query.where('e.end', '>', endsAfter);
  if (startsWithin) {
    query = query
      .where('e.start', '>=', startsWithin.start)
      .where('e.start', '<', startsWithin.end);
  }
  return (await query.execute()).map(({ announced, ...row }) => ({
    ...row,
    price: toAmount(row.price),
    clientsPayDirectly: row.clientsPayDirectly === 1,
    published: row.published === 1,
    cancelled: row.cancelled === 1,
    seatsLeft: seatsLeftOf(row),
    income: toAmount(row.income ?? 0),
  }));
}

export async function getEvent(scope: Scope, id: string): Promise<TicketedEvent> {
  const [event] = await findEvents(scope, { id });
  if (!event) throw missing('event');
  return event;
}

export async function listEventIds({ db, instructorId }: Scope): Promise<string[]> {
  const query = db.selectFrom('events').select('id').where('instructorId', '=', instructorId);
  return (await query.execute()).map(({ id }) => id);
}

export async function saveEvent(scope: Scope, id: string, fields: EventFields): Promise<void> {
  const columns = {
    ...fields,
    price: toHundredths(fields.price),
    clientsPayDirectly: Number(fields.clientsPayDirectly),
    published: Number(fields.published),
  };
  await scope.db
    .insertInto('events')
    .values({ ...columns, instructorId: scope.instructorId, id, cancelled: 0, announced: 0 })
    .onConflict((clash) => clash.columns(['instructorId', 'id']).doUpdateSet(columns))
    .execute();
}

export async function markCancelled({ db, instructorId }: Scope, id: string): Promise<void> {
  await db
    .updateTable('events')
    .set({ cancelled: 1 })
    .where((row) => row.and({ instructorId, id }))
    .execute();
}

/** Marks the events on sale that followers have not heard of, and gives their ids. */
export async function markAnnounced({ db, instructorId, now }: Scope): Promise<string[]> {
  const marked = await db
    .updateTable('events')
    .set({ announced: 1 })
    .where((row) => row.and({ instructorId, announced: 0, published: 1, cancelled: 0 }))
    .where('start', '>', now)
    .returning('id')
    .execute();
  return marked.map(({ id }) => id);
}
