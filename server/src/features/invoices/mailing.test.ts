import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { smtpMailer } from '../../adapters/mail';
import { startServer } from '../../testing/server';
import { openBooks } from './testing/books';
import { textOf } from './testing/pdfText';

const accept = (done) => done();
const answer = (responseCode) => (done) => done(Object.assign(new Error('No'), { responseCode }));
const stall = () => undefined;

let delivered, steps, timeoutMs;
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 1,
  onConnect: (_, done) => steps.connect(done),
  onRcptTo: ({ address }, _, done) => steps.recipient(done, address),
  onData: (stream, { envelope }, done) =>
    simpleParser(stream).then((mail) => {
      delivered.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      steps.data(done);
    }),
}).on('error', () => undefined);
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
const server = await startServer();
const captured = server.parts.mailer;

let books, invoice;
const email = (key, fields = {}, action = 'send') =>
  books.act(invoice, action, { via: 'email', ...fields }, { 'idempotency-key': key });

beforeEach(async () => {
  [delivered, timeoutMs] = [[], 10_000];
  steps = { connect: accept, recipient: accept, data: accept };
  server.parts.mailer = captured;
  books = await openBooks(server, { billingEmail: 'pay@example.test' });
  await books.ann.confirmAddress();
  invoice = await books.draft();
  server.parts.mailer = {
    send: async (mail) =>
      (await smtpMailer(url, 'Classbook <mail@example.test>', timeoutMs)).send(mail),
  };
});

it('mails the issued PDF to the studio and its copy address, once for a key', async () => {
  await books.ann.patch(`/studios/${books.studioId}`, { copyEmail: 'boss@example.test' });
  const reply = await email('a');
  expect(reply.body).toMatchObject({
    status: 'sent',
    history: [{}, { kind: 'sent', to: 'pay@example.test' }],
  });
  expect((await email('a')).body).toEqual(reply.body);
  expect((await email('a', { message: 'Other' })).body.code).toBe('key_reused');
  expect(delivered).toMatchObject([
    {
      recipients: ['pay@example.test', 'boss@example.test'],
      from: { value: [{ name: 'Ann Lee', address: 'mail@example.test' }] },
      replyTo: { text: books.ann.email },
      subject: 'Invoice INV-0001 from Ann Lee',
      text: expect.stringContaining('£105.00, due by 20 January 2027'),
      attachments: [{ filename: 'INV-0001 Studio A.pdf' }],
    },
  ]);
  const [{ content }] = delivered[0].attachments;
  expect(await textOf(content)).not.toContain('DRAFT');
  expect(content.equals(await books.ann.get(invoice.pdfPath))).toBe(true);
});

it('keeps her words as text', async () => {
  await email('a', { subject: 'Hi\r\nBcc: spy@example.test', message: '<b>Diolch</b>\n.\nŵ' });
  expect(delivered).toMatchObject([
    {
      recipients: ['pay@example.test'],
      subject: 'Hi Bcc: spy@example.test',
      html: false,
      text: expect.stringContaining('<b>Diolch</b>\n.\nŵ'),
    },
  ]);
});

it('logs a reminder, which asks for the balance', async () => {
  expect((await email('a', {}, 'remind')).body.code).toBe('not_sent');
  await books.pay(await books.send(invoice), '50');
  await server.setClock('2027-01-25 09:00');
  const { body } = await email('b', {}, 'remind');
  expect(body).toMatchObject({
    revision: 1,
    dueDate: '2027-01-20',
    remindedAt: '2027-01-25T09:00:00.000Z',
  });
  expect(body.history.at(-1).kind).toBe('reminded');
  expect(delivered[0].text).toContain('£55.00 left to pay, was due on 20 January 2027');
  expect(await textOf(delivered[0].attachments[0].content)).toMatch(/Balance due.*£55\.00/);
});

it.each([
  ['recipient', 'refused', 409, 'mail_refused', answer(550)],
  ['data', 'refused', 409, 'mail_refused', answer(554)],
  ['recipient', 'put off', 503, 'mail_failed', answer(451)],
  ['connect', 'refused', 503, 'mail_failed', answer(554)],
  ['connect', 'never answered', 503, 'mail_failed', stall],
  ['recipient', 'never answered', 503, 'mail_failed', stall],
])(
  'stays a draft when the %s step is %s, and can be retried',
  async (step, _, status, code, reply) => {
    steps[step] = reply;
    if (reply === stall) timeoutMs = 250;
    expect(await email('a')).toMatchObject({ status, body: { code } });
    expect(await books.reload(invoice)).toEqual(invoice);
    [steps[step], timeoutMs] = [accept, 10_000];
    expect((await email('a')).body.status).toBe('sent');
  },
);

it('is not sent when only the copy address is accepted', async () => {
  await books.ann.patch(`/studios/${books.studioId}`, { copyEmail: 'boss@example.test' });
  steps.recipient = (done, address) => (address.startsWith('pay') ? answer(550) : accept)(done);
  expect((await email('a')).body.code).toBe('mail_refused');
  expect((await books.reload(invoice)).status).toBe('draft');
});

it('is sent, and says so, when only the copy address is refused', async () => {
  await books.ann.patch(`/studios/${books.studioId}`, { copyEmail: 'boss@example.test' });
  steps.recipient = (done, address) => (address.startsWith('boss') ? answer(550) : accept)(done);
  const { history } = (await email('a')).body;
  expect(history.at(-1)).toMatchObject({ kind: 'sent', refusedCopy: 'boss@example.test' });
  steps.recipient = accept;
  expect((await email('b')).body.history.at(-1).refusedCopy).toBeUndefined();
});

it('never repeats a mail that was handed over but not confirmed', async () => {
  steps.data = () => smtp.connections.forEach((connection) => connection.close());
  expect((await email('a')).body.code).toBe('mail_uncertain');
  steps.data = accept;
  expect((await email('a')).body.code).toBe('mail_uncertain');
  expect(delivered).toHaveLength(1);
  expect(await books.reload(invoice)).toEqual(invoice);
  expect((await email('b')).body.status).toBe('sent');
});

it('holds only that invoice while the mail server is slow', async () => {
  const reached = new Promise((resolve) => (steps.data = resolve));
  const sending = email('a');
  const finish = await reached;
  await books.ann.patch('/account', { bankDetails: 'Changed meanwhile' });
  const tries = [
    email('a'),
    email('b'),
    books.act(invoice, 'void'),
    books.amend(invoice, { note: 'Late' }),
  ];
  for (const { body } of await Promise.all(tries)) expect(body.code).toBe('being_sent');
  finish();
  expect((await sending).body).toMatchObject({ status: 'sent', sender: invoice.sender });
  expect(delivered).toHaveLength(1);
});

it('says what is missing: a recipient, her confirmed address or a mail server', async () => {
  await books.ann.patch(`/studios/${books.studioId}`, { billingEmail: '' });
  expect((await email('a')).body.field).toBe('to');
  books = await openBooks(server, { billingEmail: 'pay@example.test' });
  invoice = await books.draft();
  expect((await email('a')).body.code).toBe('address_unconfirmed');
  server.parts.mailer = null;
  expect((await email('a')).body.code).toBe('mail_off');
  expect(await books.reload(invoice)).toEqual(invoice);
  expect(delivered).toEqual([]);
});

it('stops at the daily limit, and starts again the next day', async () => {
  await server.visitor.put('/stand-in/limits', { on: true });
  await email('a');
  await server.db.updateTable('attempts').set({ count: 200 }).execute();
  expect((await email('b')).status).toBe(429);
  await server.setClock('2027-01-07 12:00');
  expect((await email('b')).status).toBe(200);
  expect(delivered).toHaveLength(2);
});
