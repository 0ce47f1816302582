import type { Booking } from '@classbook/core/bookings/booking';
import type { Kysely } from 'kysely';
import { recordsTable, required, type Flag } from '../columns';

interface Owned {
  instructorId: string;
  id: string;
}

export interface BookingTables {
  events: Owned & {
    title: string;
    description: string;
    venue: string;
    start: string;
    end: string;
    capacity: number;
    price: number;
    clientsPayDirectly: Flag;
    published: Flag;
    cancelled: Flag;
    announced: Flag;
  };
  bookings: Owned & {
    kind: Booking['kind'];
    eventId: string | null;
    sessionId: string | null;
    /** The time that the client was last told. */
    start: string;
    end: string;
    clientName: string;
    clientEmail: string;
    /** Stays pending when the hold lapses: the clock alone ends a hold. */
    status: Booking['status'];
    ending: Booking['ending'];
    amount: number;
    payable: number;
    checkedIn: Flag;
    /** Its session has been moved, and the booking has yet to follow. */
    isMoved: Flag;
    holdUntil: string;
    createdAt: string;
    paidAt: string | null;
    refundedAt: string | null;
    secretHash: string;
    /** Of the secret in the confirmation's link. */
    linkHash: string | null;
    visitorHash: string;
  };
  /** A booking's card payment, under the booking's id. */
  charges: Owned & {
    state: 'open' | 'closed' | 'paid' | 'refundDue' | 'refunded';
    /** What the processor is asked for, kept until it has answered. */
    request: string | null;
    ref: string | null;
    url: string | null;
    /** When the processor should next be called; null while nothing is awaited. */
    dueAt: string | null;
    tries: number;
  };
  followers: Owned & {
    email: string;
    confirmed: Flag;
    /** Kept as it is, since every mail repeats it. It only confirms or ends this follow. */
    token: string;
    askedAt: string;
    createdAt: string;
  };
  /** Mail waiting to be sent. */
  letters: Owned & { followerId: string | null; mail: string; dueAt: string; tries: number };
  photos: Owned & { base64: string };
}

async function createEventsAndBookings(db: Kysely<unknown>): Promise<void> {
  await recordsTable(db, 'events')
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('venue', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('price', 'bigint', required)
    .addColumn('clientsPayDirectly', 'integer', required)
    .addColumn('published', 'integer', required)
    .addColumn('cancelled', 'integer', required)
    .addColumn('announced', 'integer', required)
    .execute();

  await recordsTable(db, 'bookings')
    .addColumn('kind', 'text', required)
    .addColumn('eventId', 'text')
    .addColumn('sessionId', 'text')
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('clientName', 'text', required)
    .addColumn('clientEmail', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('ending', 'text')
    .addColumn('amount', 'bigint', required)
    .addColumn('payable', 'bigint', required)
    .addColumn('checkedIn', 'integer', required)
    .addColumn('isMoved', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('holdUntil', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('paidAt', 'text')
    .addColumn('refundedAt', 'text')
    .addColumn('secretHash', 'text', required)
    .addColumn('linkHash', 'text')
    .addColumn('visitorHash', 'text', required)
    .addUniqueConstraint('bookings_id', ['id'])
    .execute();

  await recordsTable(db, 'charges')
    .addColumn('state', 'text', required)
    .addColumn('request', 'text')
    .addColumn('ref', 'text')
    .addColumn('url', 'text')
    .addColumn('dueAt', 'text')
    .addColumn('tries', 'integer', required)
    .execute();
}

const INDEXES = {
  bookings_by_event: ['bookings', 'instructorId', 'eventId'],
  bookings_by_end: ['bookings', 'instructorId', 'end'],
  bookings_moved: ['bookings', 'isMoved'],
  charges_by_due: ['charges', 'dueAt'],
  charges_by_ref: ['charges', 'ref'],
  letters_by_due: ['letters', 'dueAt'],
  photos_by_id: ['photos', 'id'],
} as const;

export async function createBookingTables(db: Kysely<unknown>): Promise<void> {
  await createEventsAndBookings(db);

  await recordsTable(db, 'followers')
    .addColumn('email', 'text', required)
    .addColumn('confirmed', 'integer', required)
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('askedAt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('followers_email', ['instructorId', 'email'])
    .execute();

  await recordsTable(db, 'letters')
    .addColumn('followerId', 'text')
    .addColumn('mail', 'text', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('tries', 'integer', required)
    .execute();

  await recordsTable(db, 'photos').addColumn('base64', 'text', required).execute();

  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
}
