import type { Kysely } from 'kysely';

export type BookingTables = object;

export async function createBookingTables(_db: Kysely<unknown>): Promise<void> {}
