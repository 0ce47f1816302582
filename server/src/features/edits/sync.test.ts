import { randomUUID } from 'node:crypto';
import { add, remove, update } from '@classbook/core/edits/change';
import { unpackSessions } from '@classbook/core/edits/months';
import { sessionsFrom } from '@classbook/core/testing/samples';
import { expect, it } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const PRIVATE = { type: 'private', studioId: null, rate: '30.00' };

const sync = (instructor, fields = {}) =>
  instructor.post('/sync', { edits: [], since: null, from: '2025-01', tags: {}, ...fields });
const queued = (sessions) => ({ id: randomUUID(), edit: { sessions } });
const tagsIn = ({ copies }) => Object.fromEntries(copies.map(({ month, tag }) => [month, tag]));
const classesOf = async (instructor) => (await instructor.get('/sessions')).items;

it('applies a series once when its reply is lost, also when the repeats race', async () => {
  const instructor = await server.signUp();
  const edits = [
    queued(sessionsFrom('2027-01-07 09:00', { ...PRIVATE, until: '2027-01-28' }).map(add)),
  ];
  await server.visitor.put('/stand-in/faults', { loseReply: true });
  await Promise.allSettled([sync(instructor, { edits }), sync(instructor, { edits })]);
  await server.visitor.put('/stand-in/faults', {});
  const [first] = await classesOf(instructor);
  await instructor.delete(`/sessions/${first.id}`);

  expect(await sync(instructor, { edits })).toMatchObject({ accepted: 1, refusal: null });
  expect(await classesOf(instructor)).toHaveLength(3);
});

it('merges by field, and stops at a clash with the record as it is stored', async () => {
  const instructor = await server.signUp();
  const { instructorId, ...seen } = await instructor.addClass('2027-01-05 09:00', PRIVATE);
  await instructor.patch(`/sessions/${seen.id}`, { status: 'taught' });
  const edits = [{ rate: '45.00' }, { status: 'cancelled' }, { notes: 'Late' }].map((set) =>
    queued(update(seen, set)),
  );
  const merged = { ...seen, status: 'taught', rate: '45.00', notes: '' };
  expect(await sync(instructor, { edits })).toMatchObject({
    accepted: 1,
    refusal: { code: 'changed_elsewhere', stored: { sessions: [merged] } },
  });
});

it('sends a month again when its class is invoiced, and keeps the line through an undone delete', async () => {
  const instructor = await server.signUp();
  const { id: studioId } = await instructor.addStudio();
  const { id } = await instructor.addClass('2026-12-07 09:00', { studioId, status: 'taught' });
  await instructor.addClass('2027-02-01 09:00', { studioId });
  const first = await sync(instructor);
  const invoice = await instructor.post('/invoices', { studioId, sessionIds: [id] });

  const { copies, changedElsewhere } = await sync(instructor, {
    since: first.changeCount,
    tags: tagsIn(first),
  });
  expect([changedElsewhere, copies.length]).toEqual([true, 1]);
  const [invoiced] = unpackSessions(copies[0].packed);
  await sync(instructor, { edits: [queued([remove(invoiced)]), queued([add(invoiced)])] });
  expect(await instructor.get(`/sessions/${id}`)).toMatchObject({ invoiceId: invoice.id });
});

it('sends only the months that a payment reaches, and none for a reminder', async () => {
  const instructor = await server.signUp();
  const { id: studioId } = await instructor.addStudio();
  const taught = { studioId, status: 'taught', rate: '30.00' };
  const sessionIds = [];
  for (const start of ['2026-11-02 09:00', '2026-12-07 09:00']) {
    sessionIds.push((await instructor.addClass(start, taught)).id);
  }
  const { id } = await instructor.post('/invoices', { studioId, sessionIds });
  await instructor.post(`/invoices/${id}/send`, { via: 'share' });
  const tags = tagsIn(await sync(instructor));

  await instructor.post(`/invoices/${id}/remind`, { via: 'share' });
  expect((await sync(instructor, { tags })).copies).toEqual([]);
  await instructor.post('/payments', { invoiceId: id, amount: '30.00' });
  const { copies } = await sync(instructor, { tags });
  expect(copies.flatMap(({ packed }) => unpackSessions(packed))).toMatchObject([
    { id: sessionIds[0], invoicedPaid: '30.00' },
  ]);
});

it('forgets an ordinary write’s receipt after 30 days, but not a queued edit’s', async () => {
  const instructor = await server.signUp();
  const edit = queued(sessionsFrom('2027-01-07 09:00', PRIVATE).map(add));
  await sync(instructor, { edits: [edit] });
  await instructor.post('/studios', { name: 'Old' }, { 'idempotency-key': 'old' });
  await server.setClock('2027-02-06 12:00');
  await instructor.post('/studios', { name: 'New' }, { 'idempotency-key': 'new' });
  const receipts = await server.db
    .selectFrom('receipts')
    .select('key')
    .where('instructorId', '=', instructor.id)
    .execute();
  expect(new Set(receipts.map(({ key }) => key))).toEqual(new Set([edit.id, 'new']));
});

it('sends both months of a class that is moved, and an old month only while it is open', async () => {
  const instructor = await server.signUp();
  const old = await instructor.addClass('2020-03-02 09:00', PRIVATE);
  const moving = await instructor.addClass('2027-01-07 09:00', PRIVATE);
  await instructor.addClass('2027-01-08 09:00', PRIVATE);
  await instructor.addClass('2027-02-08 09:00', PRIVATE);
  const first = await sync(instructor);
  expect(Object.keys(tagsIn(first))).toEqual(['2020-03', '2027-01', '2027-02']);

  const march = { start: '2027-03-04T09:00:00Z', end: '2027-03-04T10:00:00Z' };
  await instructor.patch(`/sessions/${moving.id}`, march);
  const second = await sync(instructor, { tags: tagsIn(first) });
  expect(Object.keys(tagsIn(second))).toEqual(['2027-01', '2027-03']);

  await instructor.patch(`/sessions/${old.id}`, { status: 'taught', paidDirectlyOn: '2020-03-02' });
  await instructor.delete(`/sessions/${moving.id}`);
  const fresh = await sync(instructor);
  expect(Object.keys(tagsIn(fresh))).toEqual(['2027-01', '2027-02']);
  expect(fresh.outline.months).toEqual(['2020-03', '2027-01', '2027-02']);
});

it('lists a class in any script just as it reads it alone', async () => {
  const instructor = await server.signUp();
  const text = { title: 'Inês’ 瑜伽 🧘', notes: 'A "quote", a \\u0041 and\na {brace}' };
  const { id } = await instructor.addClass('2027-01-07 09:00', { ...PRIVATE, ...text });
  const alone = await instructor.get(`/sessions/${id}`);
  expect(alone).toMatchObject(text);
  expect(await classesOf(instructor)).toEqual([alone]);
});
