import type { Kysely } from 'kysely';
import { instructorsTable, required } from '../columns';

export interface CalendarTables {
  calendarFeeds: {
    instructorId: string;
    digest: string;
    createdAt: string;
    lastReadAt: string | null;
  };
}

export async function createCalendarTables(db: Kysely<unknown>): Promise<void> {
  await instructorsTable(db, 'calendarFeeds')
    .addColumn('digest', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .addColumn('lastReadAt', 'text')
    .addPrimaryKeyConstraint('calendarFeeds_key', ['instructorId'])
    .execute();
}
