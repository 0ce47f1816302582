import type { Kysely } from 'kysely';

export type CalendarTables = Record<never, never>;

export async function createCalendarTables(_db: Kysely<unknown>): Promise<void> {}
