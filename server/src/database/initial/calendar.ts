import type { Kysely } from 'kysely';

export type CalendarTables = object;

export async function createCalendarTables(_db: Kysely<unknown>): Promise<void> {}
