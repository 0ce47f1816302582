import type { Session } from '@classbook/core/sessions/session';
import type { Kysely } from 'kysely';
import { instructorsTable, recordsTable, required, type Flag } from '../columns';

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
  /** A class is its record. The other columns repeat the fields that queries sort, pick or add up. */
  sessions: {
    instructorId: string;
    id: string;
    type: Session['type'];
    studioId: string | null;
    title: string;
    discipline: string;
    start: string;
    end: string;
    rate: number;
    rateSource: Session['rateSource'];
    status: Session['status'];
    clientName: string | null;
    isPublic: Flag;
    cancellationFee: number | null;
    paidDirectlyOn: string | null;
    seriesId: string | null;
    bookedAmount: number | null;
    invoicedAmount: number | null;
    invoicedPaid: number | null;
    searchText: string;
    /** As the members of a JSON object, without what its invoice line adds. */
    record: string;
    /** What its line on a live invoice adds, likewise. */
    invoiced: string;
  };
  /** Each UTC month that holds a class, so that no request has to read a whole history. */
  sessionMonths: {
    instructorId: string;
    month: string;
    /** New whenever one of its classes, or the invoice line of one, is written. */
    tag: string;
    /** Whether a class in it is still to be confirmed or invoiced. */
    isOpen: Flag;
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
    .addColumn('rate', 'bigint', required)
    .addColumn('rateSource', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('clientName', 'text')
    .addColumn('isPublic', 'integer', required)
    .addColumn('cancellationFee', 'bigint')
    .addColumn('paidDirectlyOn', 'text')
    .addColumn('seriesId', 'text')
    .addColumn('bookedAmount', 'bigint')
    .addColumn('invoicedAmount', 'bigint')
    .addColumn('invoicedPaid', 'bigint')
    .addColumn('searchText', 'text', required)
    .addColumn('record', 'text', required)
    .addColumn('invoiced', 'text', required)
    .addForeignKeyConstraint('sessions_studio', ['instructorId', 'studioId'], 'studios', [
      'instructorId',
      'id',
    ])
    .execute();

  await instructorsTable(db, 'sessionMonths')
    .addColumn('month', 'text', required)
    .addColumn('tag', 'text', required)
    .addColumn('isOpen', 'integer', required)
    .addPrimaryKeyConstraint('sessionMonths_key', ['instructorId', 'month'])
    .execute();

  const indexes = {
    // With the last two, a search reads the index alone.
    sessions_by_start: ['start', 'id', 'studioId', 'searchText'],
    sessions_by_studio: ['studioId', 'start', 'id'],
    sessions_by_series: ['seriesId', 'start', 'id'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema
      .createIndex(name)
      .on('sessions')
      .columns(['instructorId', ...columns])
      .execute();
  }
  // Without the nulls, which are nearly all, so that no search for unpaid classes is drawn to it.
  await db.schema
    .createIndex('sessions_by_direct_payment')
    .on('sessions')
    .columns(['instructorId', 'paidDirectlyOn'])
    .where('paidDirectlyOn', 'is not', null)
    .execute();
}
