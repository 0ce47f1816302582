import { beforeEach, describe, expect, it } from 'vitest';
import { startServer } from '../../testing/server';
import { openBooks } from './testing/books';
import { textOf } from './testing/pdfText';

const server = await startServer();
let ann, studioId, ids, teach, draft, send, sent, reload;
let amend, act, pay, idsAt, billable, received;
beforeEach(async () => {
  const books = await openBooks(server);
  ({ ann, studioId, ids, teach, draft, send, sent, reload } = books);
  ({ amend, act, pay, idsAt, billable, received } = books);
});

const discard = (invoice) => act(invoice, 'void');
const covered = async () => (await ann.get('/sessions')).items.map((each) => each.invoicedPaid);
const charging = (amount) => ({ lines: [{ sessionId: ids[0], description: 'Flow', amount }] });

describe('drafting', () => {
  it('copies taught classes into lines, oldest first, and fixes the currency', async () => {
    const invoice = await draft(ids.toReversed());
    expect(invoice).toMatchObject({ number: 'INV-0001', status: 'draft', total: '105.00' });
    expect(invoice.lines.map(({ sessionId }) => sessionId)).toEqual(ids);
    expect(await billable()).toEqual([]);
    expect(await covered()).toEqual([null, null, null]);
    expect((await ann.send('PATCH', '/account', { currency: 'EUR' })).status).toBe(409);
  });

  it('refuses a class that is not taught, or is another studio’s', async () => {
    const ahead = await ann.addClass('2027-02-01 09:00', { studioId });
    await expect(draft([ahead.id])).rejects.toThrow(/409.*not marked taught/);
    const other = await ann.addStudio({ name: 'B' });
    await expect(draft(ids, { studioId: other.id })).rejects.toThrow(
      /409.*not taught at this studio/,
    );
  });

  it('bills a cancellation fee', async () => {
    await ann.patch(`/sessions/${ids[0]}`, { status: 'cancelled', cancellationFee: '20' });
    expect((await draft([ids[0]])).total).toBe('20.00');
  });

  it('bills a private client by name and remembers her details', async () => {
    const bill = async (when, details) => {
      const { id } = await ann.addClass(when, { clientName: 'Jo', rate: '50', status: 'taught' });
      return ann.post('/invoices', { sessionIds: [id], ...details });
    };
    await bill('2027-01-04 09:00', { clientAddress: '1 High St' });
    expect(await bill('2027-01-05 09:00', { clientName: ' JO ' })).toMatchObject({
      studioId: null,
      payer: { address: '1 High St' },
    });
    expect((await ann.get('/invoices/clients')).items).toEqual([
      { clientName: 'JO', clientEmail: '', clientAddress: '1 High St' },
    ]);
  });

  it('goes on from a raised number, and past a discarded draft', async () => {
    await ann.patch('/account', { nextInvoiceNo: 7 });
    expect((await discard(await draft())).body.number).toBe('INV-0007');
    expect((await draft()).number).toBe('INV-0008');
  });

  it('never gives a number twice', async () => {
    await ann.patch('/account', { invoicePrefix: 'A1' });
    expect((await discard(await draft())).body).toMatchObject({ number: 'A10001', status: 'void' });
    await ann.patch('/account', { invoicePrefix: 'A', nextInvoiceNo: 10001 });
    expect((await draft()).number).toBe('A10002');
  });
});

describe('sending', () => {
  it('dates an invoice from its first sending', async () => {
    await server.setClock('2027-03-31 12:00');
    const invoice = await draft();
    await server.setClock('2027-04-05 12:00');
    const fixed = { issueDate: '2027-04-05', dueDate: '2027-04-19', revision: 1, status: 'sent' };
    expect(await send(invoice)).toMatchObject(fixed);
    await server.setClock('2027-04-08 12:00');
    expect(await send(invoice)).toMatchObject(fixed);
  });

  it('is overdue from the day after the studio’s terms end', async () => {
    await ann.patch(`/studios/${studioId}`, { paymentTermsDays: 7 });
    const invoice = await sent();
    await server.setClock('2027-01-13 23:59');
    expect(await idsAt('/invoices?status=overdue')).toEqual([]);
    await server.setClock('2027-01-14 00:00');
    expect(await idsAt('/invoices?status=overdue')).toEqual([invoice.id]);
    expect((await reload(invoice)).overdue).toBe(true);
  });

  it('is not overdue until midnight at home, also in summer time', async () => {
    await server.setClock('2027-03-31 12:00');
    const draftInMarch = await draft();
    await server.setClock('2027-06-01 12:00');
    const invoice = await send(draftInMarch);
    await server.setClock('2027-06-15 23:59');
    expect((await reload(invoice)).overdue).toBe(false);
    await server.setClock('2027-06-16 00:00');
    expect((await reload(invoice)).overdue).toBe(true);
  });

  it('counts an invoice for nothing as paid', async () => {
    const { body } = await amend(await draft(), charging('0'));
    expect(await send(body)).toMatchObject({ status: 'paid', revision: 1 });
  });
});

it('lists by status, newest first, a page at a time', async () => {
  const partPaid = await send(await draft([ids[0]]));
  await pay(partPaid, '10');
  const voided = (await discard(await draft([ids[1]]))).body;
  const unsent = await draft([ids[2]]);
  expect(await idsAt('/invoices?status=sent')).toEqual([partPaid.id]);
  expect(await idsAt(`/invoices?status=draft&studioId=${studioId}`)).toEqual([unsent.id]);
  const { items, nextCursor } = await ann.get('/invoices?limit=2');
  expect(items.map(({ id }) => id)).toEqual([unsent.id, voided.id]);
  expect(await idsAt(`/invoices?cursor=${nextCursor}`)).toEqual([partPaid.id]);
});

it('searches by number, payer, reference, month and total, a page at a time', async () => {
  const first = await draft([ids[0]], { reference: 'PO-77' });
  const second = await draft([ids[2]]);
  const found = (search) => idsAt(`/invoices?${new URLSearchParams({ search })}`);
  expect(await found('po-77')).toEqual([first.id]);
  expect(await found('inv-0002')).toEqual([second.id]);
  expect(await found(' STÚDIO dec £45,00')).toEqual([second.id]);
  expect(await found('%')).toEqual([]);
  const { nextCursor } = await ann.get('/invoices?search=studio&limit=1');
  expect(await idsAt(`/invoices?search=studio&cursor=${nextCursor}`)).toEqual([first.id]);
});

describe('payments', () => {
  it('fill the oldest lines first, and never pass the total', async () => {
    const invoice = await sent();
    await pay(invoice, '50');
    expect(await reload(invoice)).toMatchObject({ status: 'partPaid', balance: '55.00' });
    expect(await covered()).toEqual(['30.00', '20.00', '0.00']);
    expect(await pay(invoice, '60')).toMatchObject({
      status: 409,
      body: { message: expect.stringMatching(/over-payment.*£55\.00/) },
    });
  });

  it('are positive, not in the future, and only on a sent invoice', async () => {
    const invoice = await draft();
    expect((await pay(invoice, '10')).status).toBe(409);
    await send(invoice);
    expect((await pay(invoice, '0')).body.field).toBe('amount');
    expect((await pay(invoice, '10', '2027-01-07')).body.field).toBe('paidOn');
  });

  it('can be reversed once, which stays in the history and out of what is received', async () => {
    const invoice = await sent();
    const { body: mistake } = await pay(invoice, '105');
    await ann.post(`/payments/${mistake.id}/reverse`);
    expect((await ann.send('POST', `/payments/${mistake.id}/reverse`)).status).toBe(409);
    await pay(invoice, '15');
    const statuses = (await reload(invoice)).history.map(({ status }) => status);
    expect(statuses).toEqual(['draft', 'sent', 'paid', 'sent', 'partPaid']);
    expect(await received('2027-01-06', '2027-01-06')).toBe('15.00');
    expect(await received('2026-12-01', '2027-01-05')).toBe('0.00');
  });
});

describe('amending', () => {
  it.each([
    ['75', 200, { revision: 2, status: 'partPaid' }],
    ['50', 200, { revision: 2, status: 'paid' }],
    ['45', 409, { revision: 1, total: '105.00' }],
  ])('to %s with 50 paid gives %i', async (amount, status, outcome) => {
    const invoice = await sent();
    await pay(invoice, '50');
    expect((await amend(invoice, charging(amount))).status).toBe(status);
    expect(await reload(invoice)).toMatchObject({ number: invoice.number, ...outcome });
    expect(await billable()).toEqual(status === 200 ? ids.slice(1) : []);
  });

  it('says what changed, and that the new revision has not gone out', async () => {
    const invoice = await sent();
    const [first, second] = invoice.lines;
    const lines = [{ description: 'Discount', amount: '-5' }, second, { ...first, amount: '35' }];
    const { body } = await amend(invoice, { lines, reference: 'PO 7', dueDate: '2027-02-01' });
    expect(body.lines.map(({ amount }) => amount)).toEqual(['35.00', '30.00', '-5.00']);
    expect(body).toMatchObject({ hasUnsentRevision: true, classCount: 2, extrasTotal: '-5.00' });
    expect(body.history.at(-1).changes).toEqual([
      'Flow on 14 Dec 2026 changed from £30.00 to £35.00',
      'Added Discount, −£5.00',
      'Removed Flow on 28 Dec 2026, £45.00',
      'Total changed from £105.00 to £60.00',
      'Due date changed from 20 Jan 2027 to 1 Feb 2027',
      'Reference changed from none to PO 7',
    ]);
    expect((await send(invoice)).hasUnsentRevision).toBe(false);
  });

  it('picks up corrected bank details', async () => {
    const invoice = await sent();
    await ann.patch('/account', { bankDetails: 'Sort code 44-55-66' });
    expect((await reload(invoice)).sender).toEqual(invoice.sender);
    expect((await amend(invoice, {})).body.history.at(-1).changes).toEqual([
      'Bank details changed',
    ]);
  });

  it('does not write over another device’s change', async () => {
    const invoice = await draft();
    await amend(invoice, { note: 'First', baseVersion: invoice.version });
    expect((await amend(invoice, { note: 'Second', baseVersion: invoice.version })).status).toBe(
      409,
    );
    expect((await reload(invoice)).note).toBe('First');
  });

  it('takes 1,000 of the longest lines, and no more', async () => {
    const invoice = await sent();
    const lines = Array.from({ length: 1000 }, () => ({
      description: '瑜'.repeat(300),
      amount: '9999999.99',
    }));
    expect((await amend(invoice, { lines })).body.total).toBe('9999999990.00');
    expect((await amend(invoice, { lines: [...lines, lines[0]] })).body.message).toMatch(
      /1,000 lines/,
    );
  });

  it('makes no revision when nothing changes', async () => {
    const invoice = await sent();
    const { lines, dueDate } = invoice;
    expect((await amend(invoice, { lines, dueDate })).body).toEqual(invoice);
  });

  it('names the field that is wrong', async () => {
    const invoice = await sent();
    const fieldOf = async (patch) => (await amend(invoice, patch)).body.field;
    expect(await fieldOf({ dueDate: '2027-01-05' })).toBe('dueDate');
    expect(await fieldOf({ lines: [] })).toBe('lines');
    expect(await fieldOf({ lines: [{ description: 'Discount', amount: '-1' }] })).toBe('lines');
    expect(await fieldOf(charging('-1'))).toBe('lines.0.amount');
    expect(await fieldOf({ lines: [invoice.lines[0], invoice.lines[0]] })).toMatch(/^lines.1/);
  });
});

describe('voiding', () => {
  it('frees the classes and ends the invoice', async () => {
    const invoice = await sent();
    expect((await discard(invoice)).body).toMatchObject({ status: 'void', balance: '0.00' });
    expect(await billable()).toEqual(ids);
    expect((await amend(invoice, charging('1'))).status).toBe(409);
    expect((await pay(invoice, '1')).status).toBe(409);
    await expect(send(invoice)).rejects.toThrow(/409/);
  });

  it('is refused once paid', async () => {
    const invoice = await sent();
    await pay(invoice, '105');
    expect((await discard(invoice)).status).toBe(409);
  });
});

describe('the PDF', () => {
  it('of a revision stays the same, byte for byte', async () => {
    const invoice = await sent();
    const first = await ann.get(invoice.pdfPath);
    expect(await textOf(first)).toMatch(/INV-0001.*Ann Lee.*Studio A.*£105\.00.*11-22-33/s);
    await ann.patch('/account', { bankDetails: 'Sort code 44-55-66' });
    await ann.patch(`/studios/${studioId}`, { name: 'Renamed' });
    await amend(invoice, charging('75'));
    const latest = await ann.get(`/invoices/${invoice.id}/pdf`);
    expect(await textOf(latest)).toMatch(/revision 2.*Renamed.*£75\.00.*44-55-66/s);
    expect((await ann.get(`${invoice.pdfPath}?revision=1`)).equals(first)).toBe(true);
    expect((await ann.send('GET', `/invoices/${invoice.id}/pdf?revision=3`)).status).toBe(404);
  });

  it('shows what was paid at its issue, or with no revision named, today', async () => {
    const invoice = await sent();
    await pay(invoice, '50');
    const { body } = await amend(invoice, charging('75'));
    await pay(invoice, '5');
    expect(await textOf(await ann.get(`${body.pdfPath}?revision=2`))).toMatch(
      /Paid −£50\.00\sBalance due £25\.00/,
    );
    expect(await textOf(await ann.get(body.pdfPath))).toMatch(/Paid −£55\.00\sBalance due £20\.00/);
  });

  it('marks a draft and a void, and previewing changes nothing', async () => {
    const invoice = await draft();
    expect(await textOf(await ann.get(invoice.pdfPath))).toContain('DRAFT');
    expect(await reload(invoice)).toEqual(invoice);
    await send(invoice);
    expect(await textOf(await ann.get(invoice.pdfPath))).not.toContain('DRAFT');
    await discard(invoice);
    for (const query of ['', '?revision=1']) {
      const text = await textOf(await ann.get(invoice.pdfPath + query));
      expect(text).toContain('VOID');
      expect(text).not.toContain('11-22-33');
    }
  });

  it('is named after number and payer', async () => {
    await ann.patch('/account', { invoicePrefix: '27/' });
    await ann.patch(`/studios/${studioId}`, { name: 'Йога: "Core"' });
    const { headers } = await ann.send('GET', (await draft()).pdfPath);
    expect(decodeURIComponent(headers.get('content-disposition'))).toContain(
      '27 0001 Йога Core.pdf',
    );
  });

  it('rounds as the screen does', async () => {
    await ann.patch(`/studios/${studioId}`, { payRules: [{ kind: 'hourly', amount: '32.50' }] });
    const short = [];
    for (const day of [15, 16, 17]) short.push(await teach(day, undefined, { minutes: 50 }));
    const invoice = await sent(short);
    expect(invoice.total).toBe('81.24');
    expect(await textOf(await ann.get(invoice.pdfPath))).toMatch(/(£27\.08.*){3}Total £81\.24/s);
  });
});
