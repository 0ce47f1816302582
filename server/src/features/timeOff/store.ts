import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Scope } from '../../database/scope';

export async function listTimeOff({ db, instructorId }: Scope): Promise<TimeOff[]> {
  const rows = await db
    .selectFrom('timeOff')
    .select(['id', 'from', 'to', 'studioIds'])
    .where('instructorId', '=', instructorId)
    .orderBy('from')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    studioIds: row.studioIds === null ? null : (JSON.parse(row.studioIds) as string[]),
  }));
}

export async function deleteTimeOff({ db, instructorId }: Scope, id: string): Promise<void> {
  await db
    .deleteFrom('timeOff')
    .where('instructorId', '=', instructorId)
    .where('id', '=', id)
    .execute();
}

export async function insertTimeOff({ db, instructorId }: Scope, timeOff: TimeOff): Promise<void> {
  const studioIds = timeOff.studioIds && JSON.stringify(timeOff.studioIds);
  await db
    .insertInto('timeOff')
    .values({ ...timeOff, instructorId, studioIds })
    .execute();
}
