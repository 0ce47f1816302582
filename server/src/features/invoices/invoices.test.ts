import { beforeEach, describe, expect, it } from 'vitest';
import { startServer } from '../../testing/server';
import { receivedBetween } from './paymentStore';
import { textOf } from './testing/pdfText';

const server = await startServer();
let ann, studioId, ids;
beforeEach(async () => {
  ann = await server.signUp({ displayName: 'Ann Lee', bankDetails: 'Sort code 11-22-33' });
  studioId = (await ann.addStudio()).id;
  ids = [];
  for (const [day, rate] of Object.entries({ 14: '30', 21: '30', 28: '45' })) {
    ids.push((await ann.addClass(`2026-12-${day} 09:00`, { studioId, rate, status: 'taught' })).id);
  }
});

const draft = (sessionIds = ids) => ann.post('/invoices', { studioId, sessionIds });
const send = ({ id }) => ann.post(`/invoices/${id}/send`, { via: 'share' });
const sent = async () => send(await draft());
const reload = ({ id }) => ann.get(`/invoices/${id}`);
const amend = ({ id }, patch) => ann.send('PATCH', `/invoices/${id}`, patch);
const discard = ({ id }) => ann.send('POST', `/invoices/${id}/void`);
const pay = ({ id }, amount, paidOn) =>
  ann.send('POST', '/payments', { invoiceId: id, amount, paidOn });
const idsAt = async (path) => (await ann.get(path)).items.map(({ id }) => id);
const billable = () => idsAt(`/invoices/billable?studioId=${studioId}`);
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

  it('gives a class to only one of two devices', async () => {
    const request = () => ann.send('POST', '/invoices', { studioId, sessionIds: ids });
    const replies = await Promise.all([request(), request()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('refuses a class that is not taught, or is another studio’s', async () => {
    const ahead = await ann.addClass('2027-02-01 09:00', { studioId });
    await expect(draft([ahead.id])).rejects.toThrow(/409.*not marked taught/);
    studioId = (await ann.addStudio({ name: 'B' })).id;
    await expect(draft()).rejects.toThrow(/409.*not taught at this studio/);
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
    expect(await bill('2027-01-05 09:00')).toMatchObject({
      studioId: null,
      payerName: 'Jo',
      payer: { address: '1 High St' },
    });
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
    const invoice = await draft();
    await server.setClock('2027-01-08 12:00');
    const fixed = { issueDate: '2027-01-08', dueDate: '2027-01-22', revision: 1, status: 'sent' };
    expect(await send(invoice)).toMatchObject(fixed);
    await server.setClock('2027-01-10 12:00');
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

  it('leaves a draft unsent when it cannot be e-mailed', async () => {
    const invoice = await draft();
    const reply = await ann.send('POST', `/invoices/${invoice.id}/send`, { via: 'email' });
    expect(reply.status).toBe(409);
    expect(await reload(invoice)).toEqual(invoice);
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
    const race = await Promise.all([pay(invoice, '55'), pay(invoice, '55')]);
    expect(race.map(({ status }) => status).sort()).toEqual([201, 409]);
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
    const scope = { db: server.db, instructorId: ann.id };
    expect(await receivedBetween(scope, { from: '2027-01-06', to: '2027-01-06' })).toBe(1500);
    expect(await receivedBetween(scope, { from: '2026-12-01', to: '2027-01-05' })).toBe(0);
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

  it('of an amendment asks only for what was then unpaid', async () => {
    const invoice = await sent();
    await pay(invoice, '50');
    const { body } = await amend(invoice, charging('75'));
    await pay(invoice, '5');
    expect(await textOf(await ann.get(`${body.pdfPath}?revision=2`))).toMatch(
      /£50\.00.*BALANCE DUE.*£25\.00/s,
    );
  });

  it('keeps a letter readable that an earlier PDF drew only under an accent', async () => {
    const invoice = await draft();
    for (const description of ['Ŵ Ĵ', 'W J']) {
      await amend(invoice, { lines: [{ description, amount: '1' }] });
      expect(await textOf(await ann.get(invoice.pdfPath))).toContain(description);
    }
  });

  it('runs over pages and keeps every line, in any script', async () => {
    const names = ['Ẑǒë Łukasz', 'Zoe', 'Йога', 'Γιόγκα', '瑜伽', '요가'];
    const lines = Array.from({ length: 80 }, (_, index) => ({
      description: `${names[index % names.length]} ${index}.`,
      amount: '10',
    }));
    const { body } = await amend(await draft(), { lines });
    const text = await textOf(await ann.get(body.pdfPath));
    for (const { description } of lines) expect(text).toContain(description);
    expect(text).toMatch(/Page 1 of [34].*£800\.00/s);
  }, 30_000);
});
