import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startServer } from '../../testing/server';
import { openBooks } from './testing/books';

const server = await startServer();
const atOnce = (count, request) =>
  Promise.all(Array.from({ length: count }, (_, index) => request(index)));
const successes = (replies) => {
  expect(replies.filter(({ status }) => status >= 400 && status !== 409)).toEqual([]);
  return replies.filter(({ status }) => status < 400).length;
};

it('gives ten simultaneous drafts ten numbers in a row', async () => {
  const { ann, teach, draft } = await openBooks(server);
  await ann.patch('/account', { nextInvoiceNo: 7 });
  const ids = await atOnce(10, (index) => teach(10 + index, '30'));
  const numbers = (await atOnce(10, (index) => draft([ids[index]]))).map(({ number }) => number);
  expect(numbers.sort()).toEqual(
    ids.map((_, index) => `INV-${String(7 + index).padStart(4, '0')}`),
  );
});

it('gives a class to one of several devices, and spends one number', async () => {
  const { ann, studioId, ids } = await openBooks(server);
  expect(
    successes(await atOnce(6, () => ann.send('POST', '/invoices', { studioId, sessionIds: ids }))),
  ).toBe(1);
  expect((await ann.get('/account')).nextInvoiceNo).toBe(2);
});

it('never lets simultaneous payments and transfers pass the total', async () => {
  const { ann, studioId, sent, pay, reload } = await openBooks(server);
  const invoice = await sent();
  const transfer = () => ann.send('POST', '/payments/transfer', { studioId, amount: '20' });
  expect(
    successes(await atOnce(10, (index) => (index % 2 ? transfer() : pay(invoice, '20')))),
  ).toBe(5);
  expect(await reload(invoice)).toMatchObject({ amountPaid: '100.00', payments: { length: 5 } });
});

it('spends credit once when it is applied and refunded together', async () => {
  const { sent, pay, act } = await openBooks(server);
  const first = await sent();
  await pay(first, '50');
  await act(first, 'void');
  const second = await sent();
  const spend = (index) => (index % 2 ? act(first, 'refund-credit') : act(second, 'apply-credit'));
  expect(successes(await atOnce(6, spend))).toBe(1);
});

it('keeps a payment that races a void, or refuses it', async () => {
  const { sent, pay, act, reload } = await openBooks(server);
  const invoice = await sent();
  const replies = await Promise.all([pay(invoice, '10'), act(invoice, 'void'), pay(invoice, '10')]);
  const credit = `${10 * (successes(replies) - 1)}.00`;
  expect(await reload(invoice)).toMatchObject({ status: 'void', credit });
});

it('leaves nothing billed when the write fails, and one draft after retries', async () => {
  const { ann, studioId, ids, billable, list } = await openBooks(server);
  const request = () =>
    ann.send('POST', '/invoices', { studioId, sessionIds: ids }, { 'idempotency-key': 'a' });
  const rename = (from, to) =>
    sql`alter table "invoiceLines" rename column ${sql.id(from)} to ${sql.id(to)}`.execute(
      server.db,
    );
  await rename('time', 'gone');
  expect((await request()).status).toBe(500);
  await rename('gone', 'time');
  expect([await list('/invoices'), await billable()]).toEqual([[], ids]);
  expect(successes(await atOnce(3, request))).toBe(3);
  expect(await list('/invoices')).toMatchObject([{ number: 'INV-0001' }]);
});
