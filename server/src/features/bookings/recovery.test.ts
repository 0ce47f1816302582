import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { MailFailure } from '../../adapters/mail';
import { createTestProcessor } from '../../stand-in/testProcessor';
import { publishedAt } from '../../testing/bookings';
import { rowsOf } from '../../testing/database';
import { startServer } from '../../testing/server';
import { refundFutureBookings } from './closing';
import { runErrands } from './errands';

const sent = [];
const send = vi.fn();
const processor = createTestProcessor(() => 'https://checkout.example');
const refund = vi.spyOn(processor, 'refund');
const server = await startServer({ mailer: { send }, processor });
const { parts, setClock } = server;
const mailFor = ({ clientEmail }) => sent.filter(({ to }) => to === clientEmail);
const refundsOf = ({ id }) => refund.mock.calls.filter(([{ ref }]) => ref.endsWith(id));
const mailIsUp = () => send.mockImplementation(async (mail) => void sent.push(mail));

const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
afterAll(() => log.mockRestore());
beforeEach(() => {
  mailIsUp();
  Object.assign(processor, { isDown: false, result: 'confirmed' });
});

/** Four more processes on the same database, all doing what is due at a London time. */
const othersRunAt = (now, replace = {}) =>
  Promise.all(
    [1, 2, 3, 4].map(() =>
      runErrands({ ...parts, now: () => `2027-01-06T${now}:00.000Z`, ...replace }),
    ),
  );

const ann = await publishedAt(server.url);

it('says that a payment is being checked while the processor is down, then finishes it unasked', async () => {
  const booking = await ann.hold(await ann.addEvent());
  processor.isDown = true;
  expect((await ann.pay(booking)).body).toEqual({
    result: 'pending',
    message: 'Your payment is being checked',
  });
  processor.isDown = false;
  await othersRunAt('12:02');
  expect((await ann.get(`/bookings?eventId=${booking.eventId}`)).items[0].status).toBe('confirmed');
  expect(mailFor(booking)).toHaveLength(1);
});

it('makes a refund and sends its mail once, whichever process is there when both come back', async () => {
  const booking = await ann.buy(await ann.addEvent());
  await runErrands(parts);
  processor.isDown = true;
  send.mockRejectedValue(new Error('down'));
  expect(await ann.post(`/bookings/${booking.id}/cancel`)).toMatchObject({
    status: 'refunded',
    awaitsProcessor: true,
  });
  await runErrands(parts);

  processor.isDown = false;
  mailIsUp();
  refund.mockClear();
  await othersRunAt('12:05');
  await othersRunAt('13:00');
  expect(refundsOf(booking)).toHaveLength(1);
  expect(mailFor(booking).map(({ subject }) => subject)).toEqual([
    'Booked: Workshop with Ann',
    'Cancelled: Workshop with Ann',
  ]);
  expect((await ann.read(booking)).awaitsProcessor).toBe(false);
});

it('takes over the mail of a process that died sending it, under the same message id', async () => {
  send.mockRejectedValue(new Error('down'));
  const booking = await ann.hold(await ann.addEvent({ price: '0', title: 'A; B, "C"' }));
  await runErrands(parts);
  const lost = await new Promise((resolve) => {
    void othersRunAt('12:01', { mailer: { send: (mail) => new Promise(() => resolve(mail)) } });
  });
  mailIsUp();
  await othersRunAt('12:02');
  expect(mailFor(booking)).toEqual([]);
  await othersRunAt('12:06');
  expect(mailFor(booking)).toMatchObject([
    { headers: { 'Message-ID': lost.headers['Message-ID'] } },
  ]);
  const file = mailFor(booking)[0].attachments[0].content.toString();
  expect(file).toContain('DTSTART:20270116T100000Z');
  expect(file).toContain('SUMMARY:A\\; B\\, "C" with Ann');
});

it('does not lose a payment that lands while its checkout is being cancelled', async () => {
  processor.result = 'pending';
  const booking = await ann.buy(await ann.addEvent());
  await runErrands(parts);
  const readStatus = vi.spyOn(processor, 'readStatus');
  readStatus.mockImplementationOnce(async (ref) => {
    const { body, headers } = await processor.payInTest(ref, 'confirmed');
    readStatus.mockRejectedValueOnce(new Error('down'));
    await server.visitor.post('/card-payments/webhook', body, headers);
    return 'cancelled';
  });
  await setClock('2027-01-06 12:10');
  await setClock('2027-01-06 12:11');
  expect((await ann.get(`/events/${booking.eventId}`)).confirmed).toBe(1);
});

it('gives up on an address that the mail server refuses for good', async () => {
  const bea = await publishedAt(server.url);
  send.mockRejectedValue(new MailFailure('refused', 'No such user'));
  await bea.hold('2027-01-07 10:00');
  await runErrands(parts);
  expect((await rowsOf(server.db, bea.id)).letters).toEqual([]);
});

it('lets an account go only once future clients are refunded and told', async () => {
  const bea = await publishedAt(server.url, { sessionPrice: '60' });
  const past = await bea.buy(await bea.addEvent({ when: '2027-01-06 13:00' }));
  const ahead = [await bea.buy(await bea.addEvent()), await bea.buy('2027-01-07 10:00')];
  await setClock('2027-01-06 18:00');
  processor.isDown = true;
  await expect(refundFutureBookings(parts, bea.id)).rejects.toMatchObject({ kind: 'unavailable' });
  expect((await bea.ask('2027-01-07 11:00')).status).toBe(404);

  processor.isDown = false;
  refund.mockClear();
  await refundFutureBookings(parts, bea.id);
  expect(
    [past, ...ahead].map((booking) => [refundsOf(booking).length, mailFor(booking).length]),
  ).toEqual([
    [0, 1],
    [1, 2],
    [1, 2],
  ]);
});

it('takes free and directly paid bookings, and no priced one, without a processor', async () => {
  const bea = await publishedAt(server.url, { sessionPrice: '60' });
  vi.spyOn(parts, 'processor', 'get').mockReturnValue(null);
  expect((await bea.get('/profile/setup')).takesCards).toBe(false);
  expect((await bea.profile()).session.bookable).toBe(false);
  expect(await bea.ask('2027-01-07 10:00')).toMatchObject({
    status: 409,
    body: { code: 'cards_off' },
  });
  expect((await bea.hold(await bea.addEvent({ price: '0' }))).status).toBe('confirmed');
  await bea.patch('/account', { clientsPayDirectly: true });
  expect((await bea.hold('2027-01-07 10:00')).status).toBe('confirmed');
});
