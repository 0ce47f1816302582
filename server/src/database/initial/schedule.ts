import type { Session } from '@classbook/core/sessions/session';
import type { Kysely } from 'kysely';
import { recordsTable, required, type Flag } from '../columns';

export interface ScheduleTables {
  studios: {
    instructorId: string;
    id: string;
    name: string;
    colour: string;
    defaultRate: number | null;
    payRules: string;
    billingName: string;
    billingEmail: string;
    copyEmail: string;
    address: string | null;
    paymentTermsDays: number | null;
    reference: string;
    archived: Flag;
  };
  timeOff: { instructorId: string; id: string; from: string; to: string; studioIds: string | null };
  sessions: {
    instructorId: string;
    id: string;
    type: Session['type'];
    studioId: string | null;
    title: string;
    discipline: string;
    start: string;
    end: string;
    timeZone: string;
    rate: number;
    rateSource: Session['rateSource'];
    headcount: number | null;
    status: Session['status'];
    coveredFor: string | null;
    clientName: string | null;
    isPublic: Flag;
    notes: string;
    cancellationFee: number | null;
    paidDirectlyOn: string | null;
    seriesId: string | null;
    seriesIndex: number | null;
    moved: Flag;
    timeOffId: string | null;
    bookingId: string | null;
    bookedAmount: number | null;
    searchText: string;
  };
}

export async function createScheduleTables(db: Kysely<unknown>): Promise<void> {
  await recordsTable(db, 'studios')
    .addColumn('name', 'text', required)
    .addColumn('colour', 'text', required)
    .addColumn('defaultRate', 'bigint')
    .addColumn('payRules', 'text', required)
    .addColumn('billingName', 'text', required)
    .addColumn('billingEmail', 'text', required)
    .addColumn('copyEmail', 'text', required)
    .addColumn('address', 'text')
    .addColumn('paymentTermsDays', 'integer')
    .addColumn('reference', 'text', required)
    .addColumn('archived', 'integer', required)
    .execute();

  await recordsTable(db, 'timeOff')
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('studioIds', 'text')
    .execute();

  await recordsTable(db, 'sessions')
    .addColumn('type', 'text', required)
    .addColumn('studioId', 'text')
    .addColumn('title', 'text', required)
    .addColumn('discipline', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('rate', 'bigint', required)
    .addColumn('rateSource', 'text', required)
    .addColumn('headcount', 'integer')
    .addColumn('status', 'text', required)
    .addColumn('coveredFor', 'text')
    .addColumn('clientName', 'text')
    .addColumn('isPublic', 'integer', required)
    .addColumn('notes', 'text', required)
    .addColumn('cancellationFee', 'bigint')
    .addColumn('paidDirectlyOn', 'text')
    .addColumn('seriesId', 'text')
    .addColumn('seriesIndex', 'integer')
    .addColumn('moved', 'integer', required)
    .addColumn('timeOffId', 'text')
    .addColumn('bookingId', 'text')
    .addColumn('bookedAmount', 'bigint')
    .addColumn('searchText', 'text', required)
    .addForeignKeyConstraint('sessions_studio', ['instructorId', 'studioId'], 'studios', [
      'instructorId',
      'id',
    ])
    .execute();

  const indexes = {
    sessions_by_start: ['start', 'id'],
    sessions_by_studio: ['studioId', 'start', 'id'],
    sessions_by_series: ['seriesId', 'start', 'id'],
    sessions_by_direct_payment: ['paidDirectlyOn'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema
      .createIndex(name)
      .on('sessions')
      .columns(['instructorId', ...columns])
      .execute();
  }
}
