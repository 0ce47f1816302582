import type { Scope } from '../../database/scope';
import { Figure, toCsv, type Cell } from '../../http/files';
import { ownedBy } from '../../http/owned';
import { zipOf, type ZipEntry } from '../../http/zip';
import { findBookings } from '../bookings/store';
import { findEvents } from '../events/store';
import { everyRevisionPdf } from '../invoices/documents';
import { getAllInvoices } from '../invoices/reading';
import { listFollowers } from '../profile/followerStore';
import { findPhoto } from '../profile/store';
import { findSessions } from '../sessions/store';
import { listStudios } from '../studios/store';
import { listTimeOff } from '../timeOff/store';
import { listPushTokens } from './pushTokens';
import { getAccount } from './store';

/** In the forms that the API gives, so with no password, token or link secret. */
async function recordsOf(scope: Scope): Promise<Record<string, object[]>> {
  const invoices = await getAllInvoices(scope);
  return {
    account: [await getAccount(scope)],
    studios: (await listStudios(scope)).map(ownedBy(scope)),
    sessions: (await findSessions(scope, {})).map(ownedBy(scope)),
    timeOff: await listTimeOff(scope),
    invoices: invoices.map(({ lines, payments, ...invoice }) => invoice),
    invoiceLines: invoices.flatMap(({ lines }) => lines),
    payments: invoices.flatMap(({ payments }) => payments),
    events: await findEvents(scope),
    bookings: await findBookings(scope),
    followers: await listFollowers(scope),
    pushTokens: await listPushTokens(scope),
  };
}

function toCell(value: unknown): Cell {
  if (typeof value === 'string') return /^-\d+\.\d\d$/.test(value) ? new Figure(value) : value;
  if (typeof value === 'number' || typeof value === 'boolean') return value;
  return value ? JSON.stringify(value) : null;
}

function csvOf(records: object[]): string {
  const fields = Object.keys(records[0] ?? {});
  return toCsv(
    fields,
    records.map((record) => fields.map((field) => toCell(Reflect.get(record, field)))),
  );
}

async function* filesOf(scope: Scope): AsyncGenerator<ZipEntry> {
  for (const [name, records] of Object.entries(await recordsOf(scope))) {
    yield { name: `json/${name}.json`, content: JSON.stringify(records, null, 1) };
    yield { name: `csv/${name}.csv`, content: csvOf(records) };
  }
  for await (const { name, content } of everyRevisionPdf(scope)) {
    yield { name: `invoices/${name}`, content };
  }
  const photo = await findPhoto(scope.db, { instructorId: scope.instructorId });
  if (photo) yield { name: 'photo.jpg', content: photo };
}

/** One ZIP with every record as JSON and CSV, every revision's PDF, and her photo. */
export function exportAccount(scope: Scope): Promise<Uint8Array> {
  return zipOf(filesOf(scope));
}
