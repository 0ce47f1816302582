import type { Booking } from '@classbook/core/bookings/booking';
import { toAmount } from '@classbook/core/money/amount';
import { missing } from '@classbook/core/refusal';
import type { Session } from '@classbook/core/sessions/session';
import type { Instant } from '@classbook/core/time/days';
import type { Scope } from '../../database/scope';
import type { Db, Tables } from '../../database/tables';
import { digestOf } from '../../secrets';

type Row = Tables['bookings'];

interface BookingFilter {
  id?: string;
  kind?: Booking['kind'];
  eventId?: string;
  /** Confirmed, or held while its client pays. */
  isLive?: boolean;
  endsAfter?: Instant;
}

/** Bookings by start and then by age. A hold that has lapsed reads as cancelled. */
export async function findBookings(scope: Scope, filter: BookingFilter = {}): Promise<Booking[]> {
  let query = scope.db
    .selectFrom('bookings as b')
    .leftJoin('charges as c', (join) =>
      join.onRef('c.instructorId', '=', 'b.instructorId').onRef('c.id', '=', 'b.id'),
    )
    .select(['b.id', 'kind', 'eventId', 'sessionId', 'start', 'end', 'clientName', 'clientEmail'])
    .select(['status', 'ending', 'amount', 'payable', 'checkedIn', 'holdUntil', 'createdAt'])
    .select(['b.instructorId', 'c.ref as paymentRef', 'c.state'])
    .where('b.instructorId', '=', scope.instructorId)
    .orderBy('start')
    .orderBy('createdAt')
    .orderBy('b.id');
  if (filter.id) query = query.where('b.id', '=', filter.id);
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.eventId) query = query.where('eventId', '=', filter.eventId);
  if (filter.endsAfter) query = query.where('end', '>', filter.endsAfter);
  if (filter.isLive) {
    query = query.where((row) =>
      row('status', '=', 'confirmed').or(
        row('status', '=', 'pending').and('holdUntil', '>', scope.now),
      ),
    );
  }
  return (await query.execute()).map(({ state, ...row }) => ({
    ...row,
    ...(row.status === 'pending' &&
      row.holdUntil <= scope.now && { status: 'cancelled', ending: 'expired' }),
    amount: toAmount(row.amount),
    payable: toAmount(row.payable),
    checkedIn: row.checkedIn === 1,
    awaitsProcessor: state === 'open' || state === 'refundDue',
  }));
}

export async function getBooking(scope: Scope, id: string): Promise<Booking> {
  const [booking] = await findBookings(scope, { id });
  if (!booking) throw missing('booking');
  return booking;
}

/** False when the id is taken. */
export async function insertBooking(
  scope: Scope,
  row: Omit<Row, 'instructorId' | 'isMoved'>,
): Promise<boolean> {
  const inserted = await scope.db
    .insertInto('bookings')
    .values({ ...row, instructorId: scope.instructorId, isMoved: 0 })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function updateBooking(scope: Scope, id: string, set: Partial<Row>): Promise<void> {
  await scope.db
    .updateTable('bookings')
    .set(set)
    .where('instructorId', '=', scope.instructorId)
    .where('id', '=', id)
    .execute();
}

export async function moveTickets(
  scope: Scope,
  eventId: string,
  set: Pick<Row, 'start' | 'end'>,
): Promise<void> {
  await scope.db
    .updateTable('bookings')
    .set({ start: set.start, end: set.end })
    .where('instructorId', '=', scope.instructorId)
    .where('eventId', '=', eventId)
    .execute();
}

/** Whose booking a client's secret opens. */
export async function ownerOfBooking(
  db: Db,
  id: string,
  secret: string,
): Promise<string | undefined> {
  const hash = digestOf(secret);
  const row = await db
    .selectFrom('bookings')
    .select('instructorId')
    .where('id', '=', id)
    .where((booking) => booking('secretHash', '=', hash).or('linkHash', '=', hash))
    .executeTakeFirst();
  return row?.instructorId;
}

export async function countHolds(
  scope: Scope,
  visitor: Pick<Row, 'visitorHash' | 'clientEmail'>,
): Promise<number> {
  const holds = await scope.db
    .selectFrom('bookings')
    .select('id')
    .where('instructorId', '=', scope.instructorId)
    .where('status', '=', 'pending')
    .where('holdUntil', '>', scope.now)
    .where((row) =>
      row('visitorHash', '=', visitor.visitorHash).or('clientEmail', '=', visitor.clientEmail),
    )
    .execute();
  return holds.length;
}

/** Flags the bookings whose sessions an edit has moved, for the background work to follow up. */
export async function noteMovedSessions(
  scope: Scope,
  before: readonly Session[],
  after: ReadonlyMap<string, Session>,
): Promise<void> {
  for (const { id, bookingId, start, end } of before) {
    const now = after.get(id);
    if (bookingId && now && (now.start !== start || now.end !== end)) {
      await updateBooking(scope, bookingId, { isMoved: 1 });
    }
  }
}

export function findMovedBookings(db: Db): Promise<Pick<Row, 'instructorId' | 'id'>[]> {
  return db
    .selectFrom('bookings')
    .select(['instructorId', 'id'])
    .where('isMoved', '=', 1)
    .execute();
}
