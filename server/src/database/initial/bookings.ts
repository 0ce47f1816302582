import type { Kysely } from 'kysely';

export type BookingTables = Record<never, never>;

export async function createBookingTables(_db: Kysely<unknown>): Promise<void> {}
