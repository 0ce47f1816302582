import { beforeEach, expect, it } from 'vitest';
import { at } from '../../testing/client';
import { startServer } from '../../testing/server';

const server = await startServer();
let ann, studioId;
beforeEach(async () => {
  ann = await server.signUp();
  studioId = (await ann.addStudio()).id;
});

const WEEK = 'from=2027-01-04&to=2027-01-10';
const DECEMBER = 'from=2026-12-01&to=2026-12-31';
const report = (query) => ann.get(`/earnings?${query}`);
const teach = (when, rate, fields = {}) =>
  ann.addClass(when, { studioId, rate, status: 'taught', ...fields });

async function invoiceAndPay(sessions, amount, extras = []) {
  const sessionIds = sessions.map(({ id }) => id);
  const { id, lines } = await ann.post('/invoices', { studioId, sessionIds });
  await ann.patch(`/invoices/${id}`, { lines: [...lines, ...extras] });
  await ann.post(`/invoices/${id}/send`, { via: 'share' });
  await ann.post('/payments', { invoiceId: id, amount, paidOn: '2027-01-06' });
  return id;
}

it('splits a week by stage, kind of work and studio', async () => {
  await teach('2027-01-04 09:00', '90.00');
  await teach('2027-01-04 11:00', '25.00', { status: 'cancelled' });
  await ann.addClass('2027-01-05 09:00', { studioId, type: 'cover', rate: '40.00' });
  await ann.addClass('2027-01-07 09:00', { studioId, rate: '70.00' });
  await ann.addClass('2027-01-10 23:30', { rate: '50.00', clientName: 'Priya' });
  await ann.addClass('2027-01-11 00:00', { studioId });

  expect(await report(WEEK)).toMatchObject({
    total: '250.00',
    actual: { total: '90.00', classes: '90.00' },
    toConfirm: { total: '40.00', covers: '40.00', byStudio: [{ studioId, total: '40.00' }] },
    forecast: {
      total: '120.00',
      classes: '70.00',
      covers: '0.00',
      private: '50.00',
      byStudio: [
        { studioId, total: '70.00' },
        { studioId: null, total: '50.00' },
      ],
    },
    paid: { total: '0.00' },
    received: '0.00',
  });
});

it('takes its days in the home zone unless another is given', async () => {
  await ann.addClass('2027-01-10 23:30', { studioId });
  expect((await report(WEEK)).total).toBe('30.00');
  expect((await report(`${WEEK}&timeZone=Europe/Paris`)).total).toBe('0.00');
});

it('dates paid by the class and received by the payment', async () => {
  const sessions = [
    await teach('2026-12-21 09:00', '30.00'),
    await teach('2026-12-28 09:00', '30.00'),
    await teach('2027-01-04 09:00', '45.00'),
  ];
  await invoiceAndPay(sessions, '50.00');
  await teach('2026-12-29 09:00', '12.50', { paidDirectlyOn: '2027-01-05' });

  expect(await report(DECEMBER)).toMatchObject({ paid: { total: '62.50' }, received: '0.00' });
  expect(await report(WEEK)).toMatchObject({ paid: { total: '0.00' }, received: '62.50' });
});

it('shows a class paid in full at its own value, and a discount as other income', async () => {
  const sessions = [
    await teach('2027-01-04 09:00', '30.00'),
    await teach('2027-01-04 11:00', '30.00'),
    await teach('2027-01-05 09:00', '45.00'),
  ];
  await invoiceAndPay(sessions, '95.00', [{ description: 'Goodwill', amount: '-10.00' }]);
  await teach('2027-01-05 11:00', '30.00', { status: 'cancelled', cancellationFee: '20.00' });
  expect(await report(WEEK)).toMatchObject({
    total: '105.00',
    paid: { total: '105.00' },
    received: '95.00',
    otherIncome: { total: '10.00', extras: '-10.00', fees: '20.00', differences: '0.00' },
  });
});

it('loses no invoiced money when a class is repriced or deleted afterwards', async () => {
  const [repriced, deleted] = [
    await teach('2026-12-21', '30.00'),
    await teach('2026-12-22', '45.00'),
  ];
  const invoiceId = await invoiceAndPay([repriced, deleted], '50.00');
  await ann.patch(`/sessions/${repriced.id}`, { rate: '35.00' });
  await ann.delete(`/sessions/${deleted.id}`);
  expect(await report(DECEMBER)).toMatchObject({
    total: '35.00',
    otherIncome: { total: '40.00', extras: '45.00', differences: '-5.00' },
  });

  await ann.post(`/invoices/${invoiceId}/void`);
  expect((await report(DECEMBER)).otherIncome.total).toBe('0.00');
  expect((await report(WEEK)).received).toBe('50.00');
});

it('dates tickets by their event, receives them when paid, and takes off refunds', async () => {
  await ann.patch('/account', { handle: 'ann-tickets', published: true });
  const { id: eventId } = await ann.post('/events', {
    title: 'Workshop',
    start: at('2027-03-06 10:00'),
    end: at('2027-03-06 12:00'),
    capacity: 5,
    price: '20.00',
    published: true,
  });
  async function buy(clientName) {
    const clientEmail = `${clientName}@example.test`;
    const ticket = { handle: 'ann-tickets', kind: 'event', eventId, clientName, clientEmail };
    const { id, secret } = await server.visitor.post('/bookings', ticket);
    await server.visitor.post(`/bookings/${id}/pay`, { secret });
    return id;
  }
  await buy('Priya');
  const refunded = await buy('Tom');
  await server.setClock('2027-03-01 12:00');
  await ann.post(`/bookings/${refunded}/cancel`);

  expect(await report(WEEK)).toMatchObject({ received: '40.00', otherIncome: { total: '0.00' } });
  expect(await report('from=2027-03-01&to=2027-03-31')).toMatchObject({
    total: '0.00',
    received: '-20.00',
    otherIncome: { tickets: '20.00' },
  });
});

it('writes a tax year’s receipts as a CSV in which names stay text', async () => {
  await invoiceAndPay([await teach('2026-12-21 09:00', '30.00')], '12.50');
  const directly = (day, clientName) =>
    ann.addClass(day, { clientName, rate: '50.00', status: 'taught', paidDirectlyOn: day });
  await directly('2026-04-05', 'Too early');
  await directly('2026-04-06', '=SUM(A1), Zoë');

  const csv = await ann.get('/earnings/receipts.csv?from=2026-04-06&to=2027-04-05');
  expect(csv.toString().split('\r\n')).toEqual([
    '\ufeffDate,Tax quarter,From,For,Source,Amount,Currency',
    `2026-04-06,Q1,"'=SUM(A1), Zoë",Flow,Paid directly,50.00,GBP`,
    '2027-01-06,Q4,Studio A,INV-0001,Invoices,12.50,GBP',
    '',
  ]);
});

it('holds nothing of another instructor’s', async () => {
  const extra = { description: 'Travel', amount: '5.00' };
  await invoiceAndPay([await teach('2027-01-04 09:00', '30.00')], '30.00', [extra]);
  await teach('2027-01-05 09:00', '30.00', { paidDirectlyOn: '2027-01-05' });

  const other = await server.signUp();
  const none = { total: '0.00', classes: '0.00', covers: '0.00', private: '0.00', byStudio: [] };
  expect(await other.get(`/earnings?${WEEK}`)).toEqual({
    total: '0.00',
    actual: none,
    toConfirm: none,
    forecast: none,
    paid: none,
    received: '0.00',
    otherIncome: {
      total: '0.00',
      tickets: '0.00',
      fees: '0.00',
      extras: '0.00',
      differences: '0.00',
    },
  });
});

it.each([
  ['from=2027-01-10&to=2027-01-04', 'to'],
  ['from=2027-02-30&to=2027-03-01', 'from'],
  ['from=2027-01-04', 'to'],
  [`${WEEK}&timeZone=Mars/Olympus`, 'timeZone'],
])('refuses %s and names the field', async (query, field) => {
  const { status, body } = await ann.send('GET', `/earnings?${query}`);
  expect([status, body.field]).toEqual([400, field]);
});
