import { describe, expect, it } from 'vitest';
import { startServer } from '../../testing/server';
import { openBooks } from './testing/books';

const server = await startServer();

/** £105 with £50 paid on 2 January, then voided. */
async function withCredit() {
  const books = await openBooks(server);
  const first = await books.sent();
  const payment = (await books.pay(first, '50', '2027-01-02')).body;
  const reverse = ({ id }) => books.ann.send('POST', `/payments/${id}/reverse`);
  return { ...books, payment, reverse, voided: (await books.act(first, 'void')).body };
}

describe('credit', () => {
  it('moves to a new invoice, and is received once, on its first date', async () => {
    const { voided, ids, draft, amend, send, act, reload, received } = await withCredit();
    expect(voided).toMatchObject({ status: 'void', amountPaid: '0.00', credit: '50.00' });
    const again = await draft();
    await amend(again, { lines: [{ sessionId: ids[0], description: 'Flow', amount: '90' }] });
    expect((await act(again, 'apply-credit')).body.code).toBe('not_sent');
    expect((await send(again)).payerCredit).toBe('50.00');
    expect((await act(again, 'apply-credit')).body).toMatchObject({
      status: 'partPaid',
      balance: '40.00',
      payerCredit: '0.00',
    });
    expect((await act(again, 'apply-credit')).body.code).toBe('no_credit');
    expect((await reload(voided)).history.at(-1)).toMatchObject({
      kind: 'creditMoved',
      otherNumber: again.number,
    });
    expect(await received('2027-01-02', '2027-01-02')).toBe('50.00');
    expect(await received('2027-01-01', '2027-01-31')).toBe('50.00');
  });

  it('fills a smaller invoice, and the rest can be refunded once', async () => {
    const { voided, ids, sent, act, received } = await withCredit();
    expect((await act(await sent([ids[0]]), 'apply-credit')).body).toMatchObject({
      status: 'paid',
      payerCredit: '20.00',
    });
    expect((await act(voided, 'refund-credit', { amount: '20.01' })).body.message).toMatch(
      /only £20\.00/,
    );
    expect((await act(voided, 'refund-credit')).body).toMatchObject({
      status: 'void',
      credit: '0.00',
    });
    expect((await act(voided, 'refund-credit')).status).toBe(409);
    expect(await received('2027-01-06', '2027-01-06')).toBe('-20.00');
  });

  it('belongs to one payer', async () => {
    const { ann, teach, sent, act } = await withCredit();
    const studioId = (await ann.addStudio({ name: 'B' })).id;
    const other = await sent([await teach(15, '30', { studioId })], { studioId });
    expect((await act(other, 'apply-credit')).body.code).toBe('no_credit');
  });

  it('is unwound in order', async () => {
    const { voided, payment, reverse, sent, act, reload } = await withCredit();
    const again = (await act(await sent(), 'apply-credit')).body;
    expect((await reverse(payment)).body.code).toBe('credit_used');
    await reverse(again.payments[0]);
    expect(await reload(again)).toMatchObject({ status: 'sent', payerCredit: '50.00' });
    await reverse(payment);
    expect(await reload(voided)).toMatchObject({ status: 'void', credit: '0.00' });
  });
});

it('spreads one transfer over a payer’s invoices, oldest first, or not at all', async () => {
  const { ann, studioId, ids, sent, reload } = await openBooks(server);
  const newer = await sent([ids[0]]);
  const older = await sent([ids[2]], { issueDate: '2027-01-01' });
  const transfer = (amount, fields = {}) =>
    ann.send('POST', '/payments/transfer', { studioId, amount, paidOn: '2027-01-05', ...fields });
  expect((await transfer('75.01')).body.message).toMatch(/over-payment.*£75\.00/);
  expect((await transfer('31', { invoiceIds: [newer.id] })).body.message).toMatch(/£30\.00/);
  expect((await transfer('50')).body.items).toMatchObject([
    { invoiceId: older.id, amount: '45.00' },
    { invoiceId: newer.id, amount: '5.00' },
  ]);
  expect(await reload(older)).toMatchObject({ status: 'paid', paidOn: '2027-01-05' });
  expect(await reload(newer)).toMatchObject({ balance: '25.00', paidOn: null });
});

it('exports CSV whose columns can be summed and whose text is never a formula', async () => {
  const { ann, studioId, voided, act, sent } = await withCredit();
  await ann.patch(`/studios/${studioId}`, { name: '=Tŷ, "A"' });
  await act(voided, 'refund-credit', { amount: '5' });
  await act(await sent(), 'apply-credit');
  const rowsAt = async (path) => String(await ann.get(path)).split('\r\n');
  const payer = `"'=Tŷ, ""A"""`;
  expect(await rowsAt('/payments.csv')).toEqual([
    '\ufeffDate,Invoice,Payer,Kind,Currency,Amount,Received,Note',
    `2027-01-02,INV-0001,${payer},Payment,GBP,50.00,50.00,`,
    `2027-01-06,INV-0001,${payer},Refund,GBP,5.00,-5.00,`,
    `2027-01-06,INV-0002,${payer},Credit applied,GBP,45.00,0.00,`,
    '',
  ]);
  expect((await rowsAt('/invoices.csv')).slice(1, -1)).toEqual([
    `INV-0001,1,${payer},,Void,2027-01-06,2027-01-20,,3,GBP,105.00,0.00,0.00,0.00,0.00`,
    `INV-0002,1,${payer},,Part paid,2027-01-06,2027-01-20,,3,GBP,105.00,105.00,45.00,60.00,0.00`,
  ]);
  expect(await rowsAt('/invoices.csv?to=2027-01-05')).toHaveLength(2);
  expect(await rowsAt('/payments.csv?to=2027-01-05')).toHaveLength(3);
});
