import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { clientOf, PASSWORD } from './testing/client';
import { startServer } from './testing/server';

// What outside programs rely on, asked for with only the fields that have no default.

const MODEL = {
  instructor:
    'id displayName handle bio disciplines photoUrl currency defaultRate invoicePrefix nextInvoiceNo businessDetails paymentAccountId createdAt timeZone published',
  studio: 'id instructorId name colour defaultRate billingName billingEmail address archived',
  session:
    'id instructorId studioId seriesId type title discipline start end rate status coveredFor clientName isPublic invoiceLineId',
  invoice:
    'id instructorId studioId number revision issueDate dueDate status total amountPaid sentAt pdfPath overdue',
  line: 'id invoiceId sessionId description amount',
  payment: 'id invoiceId amount paidOn note',
  event: 'id instructorId title description venue start end capacity price published',
  booking:
    'id instructorId kind eventId sessionId clientName clientEmail status amount paymentRef checkedIn createdAt',
  follower: 'id instructorId email createdAt',
  pushToken: 'id instructorId token platform',
  split: 'total classes covers private byStudio',
};

function expectModel(noun, ...records) {
  for (const record of records) {
    expect(Object.keys(record)).toEqual(expect.arrayContaining(MODEL[noun].split(' ')));
  }
}

const server = await startServer();
const { visitor } = server;
const statusOf = async (reply) => (await reply).status;
const hourOn = (day) => ({ start: `${day}T09:00:00Z`, end: `${day}T10:00:00Z` });
const keyed = (key) => ({ 'idempotency-key': key });

async function withClasses() {
  const ann = await server.signUp({ defaultRate: '35.00' });
  const studio = await ann.post('/studios', { name: 'A' });
  const fields = { type: 'studio', title: 'Flow', studioId: studio.id, ...hourOn('2026-12-21') };
  const repeat = { rule: 'weekly', untilDate: '2027-01-11' };
  const { items } = await ann.post('/sessions', { ...fields, repeat });
  return { ann, studio, fields, series: items };
}

it('signs up, signs in, changes the account, exports it and deletes it', async () => {
  expect(await statusOf(visitor.send('GET', '/health'))).toBe(200);
  const credentials = { email: 'contract@example.test', password: PASSWORD };
  await visitor.post('/auth/sign-up', credentials);
  const ann = clientOf(server.url, (await visitor.post('/auth/sign-in', credentials)).token);
  expect(await statusOf(visitor.send('POST', '/auth/magic-link', credentials))).toBe(202);

  const fields = { handle: 'contract', published: true, paymentAccountId: 'acct_1', bio: 'Hello' };
  const account = await ann.patch('/account', fields);
  expectModel('instructor', account);
  expect(account).toMatchObject({ ...fields, currency: 'GBP', invoicePrefix: 'INV-' });
  expect(await ann.patch('/account', account)).toEqual(await ann.get('/account'));
  expectModel('pushToken', await ann.post('/push-tokens', { token: 'a', platform: 'ios' }));
  expect((await ann.get('/account/export')).toString('latin1', 0, 2)).toBe('PK');

  expect(await statusOf(ann.send('DELETE', '/account', { password: PASSWORD }))).toBe(204);
  expect(await statusOf(ann.send('GET', '/account'))).toBe(401);
  expect(await statusOf(visitor.send('GET', '/public/contract'))).toBe(404);
});

it('lists, pages, changes, deletes and imports classes', async () => {
  const { ann, studio, series } = await withClasses();
  const listed = async (query) => (await ann.get(`/sessions?${query}`)).items;
  const renamed = await ann.patch(`/studios/${studio.id}`, { name: 'B' });
  expectModel('studio', studio, renamed);
  expect(await ann.get('/studios')).toEqual({ items: [renamed], nextCursor: null });
  expectModel('session', ...series);
  expect(series[0]).toMatchObject({ instructorId: ann.id, rate: '35.00', isPublic: false });

  const first = await ann.get('/sessions?limit=3');
  const rest = await ann.get(`/sessions?limit=3&cursor=${first.nextCursor}`);
  expect([[...first.items, ...rest.items], rest.nextCursor]).toEqual([series, null]);
  expect(await listed('from=2026-12-28&to=2027-01-04')).toEqual(series.slice(1, 3));
  expect(await listed(`studioId=${studio.id}&type=cover`)).toEqual([]);

  const patch = (query, body) => ann.send('PATCH', `/sessions/${series[2].id}${query}`, body);
  const later = await patch('?scope=later', { rate: '40.00', base: { rate: '35.00' } });
  expect(later.body.items).toEqual(
    series.slice(2).map((session) => ({ ...session, rate: '40.00', rateSource: 'typed' })),
  );
  for (const rate of ['45.00', '40.00']) {
    expect(await statusOf(patch('', { rate, base: { rate: '35.00' } }))).toBe(409);
  }
  expect(await statusOf(patch('?scope=series', { title: 'Yin' }))).toBe(400);
  for (const [index, query, left] of [
    [1, '', 3],
    [2, '?scope=later', 1],
    [0, '?scope=series', 0],
  ]) {
    expect(await statusOf(ann.send('DELETE', `/sessions/${series[index].id}${query}`))).toBe(204);
    expect(await listed('')).toHaveLength(left);
  }

  const event = 'UID:1\r\nSUMMARY:Yin\r\nDTSTART:20270202T180000Z\r\nDTEND:20270202T190000Z';
  const file = `BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\n${event}\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n`;
  const path = `/calendar/import?studioId=${studio.id}&from=2027-02-01&to=2027-02-28`;
  const upload = () => ann.post(path, file, { 'content-type': 'text/calendar' });
  expect([await upload(), await upload()]).toMatchObject([
    { added: 1, skipped: 0 },
    { added: 0, skipped: 1 },
  ]);
});

it('drafts, amends, sends, pays and voids an invoice, and reports earnings', async () => {
  const { ann, studio, series } = await withClasses();
  const sessionIds = series.slice(0, 2).map(({ id }) => id);
  for (const id of sessionIds) await ann.patch(`/sessions/${id}`, { status: 'taught' });
  const range = 'from=2026-12-01&to=2027-01-31';
  const billable = await ann.get(`/invoices/billable?studioId=${studio.id}&${range}`);
  expect(billable.items).toMatchObject(sessionIds.map((id) => ({ id, instructorId: ann.id })));

  const { id } = await ann.post('/invoices', { studioId: studio.id, sessionIds });
  await ann.post(`/invoices/${id}/send`, { via: 'share' });
  const lines = [
    { sessionId: sessionIds[0], description: 'Flow', amount: '35.00' },
    { description: 'Travel', amount: '5.00' },
  ];
  await ann.patch(`/invoices/${id}`, { lines, dueDate: '2027-02-01' });
  const payment = await ann.post('/payments', { invoiceId: id, amount: '20.00' });
  const invoice = await ann.get(`/invoices/${id}`);
  expectModel('invoice', invoice, (await ann.get('/invoices?status=sent')).items[0]);
  expectModel('line', ...invoice.lines);
  expectModel('payment', payment, (await ann.get('/payments')).items[0]);
  expect(invoice).toMatchObject({ revision: 2, status: 'partPaid', lines, payments: [payment] });
  expect((await ann.get(`/invoices/${id}/pdf?revision=1`)).toString('latin1', 0, 4)).toBe('%PDF');

  const earnings = await ann.get(`/earnings?${range}`);
  const { actual, toConfirm, forecast, paid } = earnings;
  expectModel('split', actual, toConfirm, forecast, paid);
  expect(earnings).toMatchObject({ total: '140.00', received: '20.00', paid: { total: '20.00' } });
  expect(actual.byStudio).toEqual([{ studioId: studio.id, total: '70.00' }]);
  expect(await ann.post(`/invoices/${id}/void`)).toMatchObject({ status: 'void' });
});

it('sells a seat to a visitor, whatever the payment switch is set to', async () => {
  const ann = await server.signUp({ handle: 'seats', published: true });
  const draft = await ann.post('/events', { title: 'Yin', capacity: 2, ...hourOn('2027-02-01') });
  const event = await ann.patch(`/events/${draft.id}`, { price: '25.00', published: true });
  expectModel('event', draft, event, (await ann.get('/events')).items[0]);
  const client = { clientName: 'Cleo', clientEmail: 'cleo@example.test' };
  const book = () =>
    visitor.send('POST', '/bookings', {
      handle: 'seats',
      kind: 'event',
      eventId: event.id,
      ...client,
    });

  for (const [result, seatsLeft] of [
    ['declined', 2],
    ['confirmed', 1],
    ['pending', 0],
  ]) {
    await visitor.put('/stand-in/payments', { result });
    const { body: booking } = await book();
    expectModel('booking', booking);
    const paid = await visitor.post(`/bookings/${booking.id}/pay`, { secret: booking.secret });
    expect([paid.result, 'checkoutUrl' in paid]).toEqual([result, result === 'pending']);
    const profile = await visitor.get('/public/seats');
    expect(profile).toMatchObject({ classes: [], events: [{ seatsLeft }], slots: [] });
  }
  expect(await statusOf(book())).toBe(409);
  expectModel('booking', (await ann.get(`/bookings?eventId=${event.id}`)).items[0]);
  const follow = visitor.send('POST', '/public/seats/follow', { email: client.clientEmail });
  expect(await statusOf(follow)).toBe(202);
  expectModel('follower', (await ann.get('/followers')).items[0]);

  const first = await visitor.get('/stand-in/mail?limit=1');
  const text = expect.any(String);
  expect(first.items).toMatchObject([{ to: text, subject: text, text }]);
});

it('takes a create’s own id, and gives a repeated key its first answer', async () => {
  const { ann, studio, fields } = await withClasses();
  async function create(path, body) {
    const id = randomUUID();
    const send = (key) => ann.send('POST', path, { id, ...body }, keyed(key));
    const [first, repeat] = [await send(id), await send(id)];
    expect([repeat.status, repeat.body]).toEqual([201, first.body]);
    expect((first.body.items?.[0] ?? first.body).id).toBe(id);
    return id;
  }
  await create('/studios', { name: 'B' });
  await create('/events', { title: 'Yin', capacity: 1, ...hourOn('2027-02-01') });
  const sessionIds = [await create('/sessions', { ...fields, status: 'taught' })];
  const invoiceId = await create('/invoices', { studioId: studio.id, sessionIds });
  await ann.post(`/invoices/${invoiceId}/send`);
  await create('/payments', { invoiceId, amount: '10.00' });
  expect(await ann.get(`/invoices/${invoiceId}`)).toMatchObject({ amountPaid: '10.00' });
});

it('keeps a key to its account, also where a write holds no lock', async () => {
  const [ann, bea] = [await server.signUp(), await server.signUp()];
  const change = { password: PASSWORD, newPassword: 'another password' };
  for (const client of [ann, ann, bea]) {
    await client.post('/auth/confirmation', undefined, keyed('mail'));
    expect(await server.mailTo(client.email)).toHaveLength(1);
    expect(await statusOf(client.send('POST', '/auth/password', change, keyed('a')))).toBe(204);
  }
});

it('gives each refusal its status, a code and a message', async () => {
  const ann = await server.signUp();
  const refusals = [
    [400, await ann.send('GET', '/studios?limit=1001')],
    [400, await ann.send('GET', '/earnings?from=2027-01-02&to=2027-01-01')],
    [401, await visitor.send('GET', '/studios')],
    [404, await ann.send('GET', `/invoices/${randomUUID()}`)],
    [409, await visitor.send('POST', '/auth/sign-up', { email: ann.email, password: PASSWORD })],
  ];
  for (const [status, faults] of [
    [503, { fail: true }],
    [401, { refuse: true, delayMs: 1 }],
  ]) {
    await visitor.put('/stand-in/faults', faults);
    refusals.push([status, await ann.send('GET', '/studios')]);
  }
  for (const [status, reply] of refusals) {
    const body = { code: expect.any(String), message: expect.any(String) };
    expect(reply).toMatchObject({ status, body });
  }
  await visitor.put('/stand-in/faults', { loseReply: true });
  await expect(ann.post('/studios', { name: 'A' })).rejects.toThrow('fetch failed');
  await visitor.put('/stand-in/faults', {});
  expect((await ann.get('/studios')).items).toHaveLength(1);
});
