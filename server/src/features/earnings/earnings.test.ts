import { beforeEach, expect, it } from 'vitest';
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

async function invoiceAndPay(sessions, amount) {
  const { id } = await ann.post('/invoices', { studioId, sessionIds: sessions.map((s) => s.id) });
  await ann.post(`/invoices/${id}/send`, { via: 'share' });
  await ann.post('/payments', { invoiceId: id, amount, paidOn: '2027-01-06' });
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

it('holds nothing of another instructor’s', async () => {
  await invoiceAndPay([await teach('2027-01-04 09:00', '30.00')], '30.00');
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
