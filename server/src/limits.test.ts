import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { QUOTAS } from './database/quotas';
import { AS_CALENDAR, calendarOf, eventAt } from './features/calendar/testing/calendars';
import { spend } from './http/limits';
import { newAddress } from './testing/bookings';
import { rowsOf } from './testing/database';
import { instructorWithRecords } from './testing/records';
import { startServer } from './testing/server';

const server = await startServer();
const { client: ann, records } = await instructorWithRecords(server, 'own');
const { handle } = await ann.get('/account');
const { studio, session, timeOff, unbilled, event, invoice } = records;
const another = (record) => [{ op: 'add', record: { ...record, id: randomUUID() } }];

it.each([
  ['sessions', '/edits', { sessions: another(session) }],
  [
    'sessions',
    `/calendar/import?studioId=${studio.id}`,
    calendarOf(eventAt('20270202T180000')),
    AS_CALENDAR,
  ],
  ['timeOff', '/edits', { timeOff: another(timeOff) }],
  ['invoices', '/invoices', { studioId: unbilled.studioId, sessionIds: [unbilled.id] }],
  [
    'bookings',
    '/bookings',
    { handle, kind: 'event', eventId: event.id, clientName: 'Cleo', clientEmail: newAddress() },
  ],
  ['followers', `/public/${handle}/follow`, { email: newAddress() }],
])('refuses %s past the quota, and takes the last that fits', async (table, ...request) => {
  const before = await rowsOf(server.db, ann.id);
  const { max } = QUOTAS[table];
  onTestFinished(() => void (QUOTAS[table].max = max));
  QUOTAS[table].max = before[table].length;
  expect(await ann.send('POST', ...request)).toMatchObject({
    status: 409,
    body: {
      code: 'too_many',
      message: expect.stringContaining(`at most ${before[table].length} `),
    },
  });
  expect(await rowsOf(server.db, ann.id)).toEqual(before);
  QUOTAS[table].max += 1;
  expect((await ann.send('POST', ...request)).status).toBeLessThan(300);
});

it.each([
  ['an event of years', { end: '2030-01-01T00:00:00Z' }, 'at most 366 days'],
  [
    'a time that its offset takes out of range',
    { end: '2999-12-31T23:00:00-05:00' },
    'between 1900 and 2999',
  ],
])('refuses %s', async (_name, patch, message) => {
  await expect(ann.patch(`/events/${event.id}`, patch)).rejects.toThrow(message);
});

it('takes no payment on an invoice with 1,000 changes, but voids it', async () => {
  const { history } = await ann.get(`/invoices/${invoice.id}`);
  const full = JSON.stringify(Array(1000).fill(history[0]));
  await server.db
    .updateTable('invoices')
    .set({ history: full })
    .where('id', '=', invoice.id)
    .execute();
  const reply = await ann.send('POST', '/payments', { invoiceId: invoice.id, amount: '1' });
  expect(reply).toMatchObject({ status: 409, body: { code: 'too_many' } });
  expect(await ann.post(`/invoices/${invoice.id}/void`)).toMatchObject({ status: 'void' });
});

it.each([
  ['2001:db8::1', '2001:0db8:0:0:ffff::2', '2001:db8:0:1::1'],
  ['::ffff:192.0.2.1', '::ffff:c000:201', '::ffff:192.0.2.2'],
])('counts %s and %s as one network, and %s as another', async (first, same, other) => {
  await server.visitor.put('/stand-in/limits', { on: true });
  const use = (address) => spend(server.parts, { of: 'tries', max: 1, minutes: 1 }, address);
  await use(first);
  await use(other);
  await expect(use(same)).rejects.toThrow('Too many tries');
});
