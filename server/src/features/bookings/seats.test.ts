import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { newAddress, publishedAt } from '../../testing/bookings';
import { at } from '../../testing/client';
import { startServer } from '../../testing/server';

const server = await startServer();
const { visitor, setClock, mailTo } = server;
const setPayments = (result, down = false) => visitor.put('/stand-in/payments', { result, down });
const chargesOf = async (...bookings) =>
  (await visitor.get('/stand-in/payments')).items.filter(({ bookingId }) =>
    bookings.some(({ id }) => id === bookingId),
  );
const landPayment = ({ id }) => visitor.send('POST', `/stand-in/checkout/test-${id}/confirmed`);
const subjectsTo = async ({ clientEmail }) =>
  (await mailTo(clientEmail)).map(({ subject }) => subject);

const ann = await publishedAt(server.url);
const stateOf = (event) => ann.get(`/events/${event.id}`);
beforeEach(() => setPayments('confirmed'));

describe('seats', () => {
  it('sells exactly 20 seats to 200 simultaneous buyers', { timeout: 60_000 }, async () => {
    const event = await ann.addEvent({ capacity: 20 });
    const replies = await Promise.all(
      Array.from({ length: 200 }, async () => {
        const reply = await ann.ask(event);
        if (reply.status === 201) await ann.pay(reply.body);
        return reply;
      }),
    );
    const bookings = replies.filter(({ status }) => status === 201).map(({ body }) => body);
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(180);
    expect(await stateOf(event)).toMatchObject({ confirmed: 20, seatsLeft: 0, income: '500.00' });
    expect((await chargesOf(...bookings)).map(({ status }) => status)).toEqual(
      Array(20).fill('paid'),
    );
  });

  it('tells held seats from sold ones, and frees a hold after ten minutes', async () => {
    const event = await ann.addEvent();
    await ann.buy(event);
    const lapsing = await ann.hold(event);
    await setClock('2027-01-06 12:09');
    expect((await ann.ask(event)).body.message).toMatch('last seats are being held');
    await setClock('2027-01-06 12:10');
    expect((await ann.pay(lapsing)).body.code).toBe('hold_expired');
    expect(await chargesOf(lapsing)).toEqual([]);
    await ann.buy(event);
    expect(await ann.ask(event)).toMatchObject({ status: 409, body: { message: 'Sold out' } });
    const shrunk = await ann.send('PATCH', `/events/${event.id}`, { capacity: 1 });
    expect(shrunk).toMatchObject({ status: 409, body: { field: 'capacity' } });
  });

  it('books once when the same request is sent again', async () => {
    const event = await ann.addEvent({ price: '0' });
    const same = { id: randomUUID(), secret: randomUUID(), clientEmail: newAddress() };
    await Promise.all([ann.hold(event, same), ann.hold(event, same)]);
    expect((await ann.ask(event, { id: same.id })).body.code).toBe('id_taken');
    expect((await stateOf(event)).confirmed).toBe(1);
    expect(await subjectsTo(same)).toEqual(['Booked: Workshop with Ann']);
  });

  it('refuses a draft, started or cancelled event', async () => {
    const cancelled = await ann.addEvent();
    await ann.post(`/events/${cancelled.id}/cancel`);
    const events = [
      await ann.addEvent({ published: false }),
      await ann.addEvent({ when: '2027-01-06 11:00' }),
      cancelled,
    ];
    const replies = await Promise.all(events.map((event) => ann.ask(event)));
    expect(replies.map(({ body }) => body.code)).toEqual([
      'not_found',
      'event_started',
      'event_cancelled',
    ]);
  });

  it('caps the holds of one visitor', async () => {
    const bea = await publishedAt(server.url);
    const event = await bea.addEvent({ capacity: 20 });
    await visitor.put('/stand-in/limits', { on: true });
    for (let count = 0; count < 6; count++) await bea.hold(event);
    expect(await bea.ask(event)).toMatchObject({ status: 429, body: { code: 'too_many_holds' } });
  });

  it('counts a ticket paid directly as income at check-in', async () => {
    const event = await ann.addEvent({ clientsPayDirectly: true });
    const ticket = await ann.hold(event);
    expect(ticket).toMatchObject({ status: 'confirmed', amount: '0.00', payable: '25.00' });
    expect((await mailTo(ticket.clientEmail))[0].text).toMatch('£25.00 is payable to Ann');
    expect((await stateOf(event)).income).toBe('0.00');
    await ann.patch(`/bookings/${ticket.id}`, { checkedIn: true });
    expect((await stateOf(event)).income).toBe('25.00');
  });

  it('tells ticket holders of a new time, but not of a new description', async () => {
    const event = await ann.addEvent();
    const ticket = await ann.buy(event);
    await ann.patch(`/events/${event.id}`, { description: 'Bring a mat' });
    await ann.patch(`/events/${event.id}`, { start: at('2027-01-16 11:00') });
    expect((await subjectsTo(ticket)).sort()).toEqual([
      'Booked: Workshop with Ann',
      'Changed: Workshop with Ann',
    ]);
    expect((await ann.read(ticket)).start).toBe(at('2027-01-16 11:00'));
  });
});

describe('paying', () => {
  it('charges the server’s price once, however often it is paid, and fixes the currency', async () => {
    const booking = await ann.hold(await ann.addEvent(), { amount: '0.01' });
    const replies = await Promise.all([ann.pay(booking), ann.pay(booking), ann.pay(booking)]);
    expect(replies.map(({ body }) => body.result)).toEqual(Array(3).fill('confirmed'));
    expect(await chargesOf(booking)).toMatchObject([{ amount: '25.00', status: 'paid' }]);
    const [mail, ...others] = await mailTo(booking.clientEmail);
    expect([mail.attachments, others]).toEqual([['booking.ics'], []]);
    const secret = /booking\/\S+\/(\S+)/.exec(mail.text)[1];
    expect((await ann.read({ id: booking.id, secret })).status).toBe('confirmed');
    expect((await ann.pay({ id: booking.id, secret: 'a guess' })).status).toBe(404);
    expect((await ann.send('PATCH', '/account', { currency: 'EUR' })).status).toBe(409);
  });

  it('frees the seat on a decline', async () => {
    const event = await ann.addEvent();
    const booking = await ann.hold(event);
    await setPayments('declined');
    expect((await ann.pay(booking)).body).toEqual({
      result: 'declined',
      message: 'Payment failed, no charge made',
    });
    expect(await stateOf(event)).toMatchObject({ confirmed: 0, seatsLeft: 2 });
    expect(await subjectsTo(booking)).toEqual([]);
  });

  it('cancels the checkout when the hold ends, and confirms a late payment if a seat is free', async () => {
    const booking = await ann.hold(await ann.addEvent());
    await setPayments('pending');
    expect((await ann.pay(booking)).body).toEqual({
      result: 'pending',
      checkoutUrl: expect.stringMatching('/stand-in/checkout/'),
    });
    await setClock('2027-01-06 12:10');
    expect(await chargesOf(booking)).toMatchObject([{ status: 'cancelled' }]);
    await landPayment(booking);
    expect((await ann.read(booking)).status).toBe('confirmed');
  });

  it('refunds a late payment, once, when the seat was resold', async () => {
    const event = await ann.addEvent({ capacity: 1 });
    await setPayments('pending');
    const first = await ann.buy(event);
    await setClock('2027-01-06 12:11');
    const second = await ann.buy(event);
    await landPayment(second);
    await setClock('2027-01-06 12:12');
    await Promise.all([landPayment(first), landPayment(first)]);
    expect(await ann.read(first)).toMatchObject({ status: 'refunded', ending: 'late' });
    expect((await ann.read(second)).status).toBe('confirmed');
    expect(await chargesOf(first, second)).toMatchObject([{ refunds: 1 }, { refunds: 0 }]);
    expect(await subjectsTo(first)).toEqual(['Cancelled: Workshop with Ann']);
    expect((await stateOf(event)).income).toBe('25.00');
  });

  it('believes no webhook that is not signed', async () => {
    await setPayments('pending');
    const booking = await ann.buy(await ann.addEvent());
    const reply = await visitor.send('POST', '/card-payments/webhook', `test-${booking.id}`);
    expect(reply.status).toBe(400);
    expect((await ann.read(booking)).status).toBe('pending');
  });

  it('refunds once and frees one seat when Refund is pressed twice', async () => {
    const event = await ann.addEvent();
    const [ticket] = [await ann.buy(event), await ann.buy(event)];
    await Promise.all([1, 2].map(() => ann.post(`/bookings/${ticket.id}/cancel`)));
    expect(await chargesOf(ticket)).toMatchObject([{ refunds: 1 }]);
    expect(await stateOf(event)).toMatchObject({ confirmed: 1, seatsLeft: 1, income: '25.00' });
    expect(await subjectsTo(ticket)).toHaveLength(2);
  });

  it('refunds every ticket of a cancelled event, and one that was being paid for', async () => {
    const event = await ann.addEvent();
    const paid = await ann.buy(event);
    await setPayments('pending');
    const paying = await ann.buy(event);
    await ann.post(`/events/${event.id}/cancel`);
    await ann.post(`/events/${event.id}/cancel`);
    await landPayment(paying);
    expect(await chargesOf(paid, paying)).toMatchObject([{ refunds: 1 }, { refunds: 1 }]);
    expect((await stateOf(event)).income).toBe('0.00');
  });
});

describe('private sessions', () => {
  const THURSDAY = '2027-01-07 10:00';
  const earningsOf = (instructor) => instructor.get('/earnings?from=2027-01-04&to=2027-01-10');

  it('puts a paid session in her calendar and forecast, and takes it out when cancelled', async () => {
    const bea = await publishedAt(server.url, { sessionPrice: '60' });
    await bea.addClass('2027-01-08 10:00', { rate: '50' });
    const booking = await bea.buy(THURSDAY);
    const { sessionId } = await bea.read(booking);
    expect(await bea.get(`/sessions/${sessionId}`)).toMatchObject({
      rate: '0.00',
      bookedAmount: '60.00',
      clientName: 'Cleo',
    });
    expect(await earningsOf(bea)).toMatchObject({
      forecast: { private: '110.00' },
      paid: { total: '60.00' },
      received: '60.00',
    });
    await bea.post(`/bookings/${booking.id}/cancel`);
    expect(await earningsOf(bea)).toMatchObject({ total: '50.00', received: '0.00' });
    expect((await bea.ask(THURSDAY)).status).toBe(201);
  });

  it('makes a session paid directly an ordinary one at her price', async () => {
    const bea = await publishedAt(server.url, { sessionPrice: '60', clientsPayDirectly: true });
    const { sessionId } = await bea.hold(THURSDAY);
    expect(await bea.get(`/sessions/${sessionId}`)).toMatchObject({
      rate: '60.00',
      bookedAmount: null,
    });
  });

  it('gives a slot to one of ten simultaneous clients', async () => {
    const bea = await publishedAt(server.url, { sessionPrice: '60' });
    const replies = await Promise.all(Array.from({ length: 10 }, () => bea.ask(THURSDAY)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  });

  it('checks the slot again on booking and on paying, and says nothing of what filled it', async () => {
    const bea = await publishedAt(server.url, { sessionPrice: '60' });
    const held = await bea.hold('2027-01-07 11:00');
    await bea.addClass('2027-01-07 10:30', { title: 'Dentist', rate: '0' });
    const gone = { status: 409, body: { message: 'That time is no longer free. Choose another.' } };
    expect(await bea.ask(THURSDAY)).toMatchObject(gone);
    expect(await bea.pay(held)).toMatchObject(gone);
    expect(await bea.ask('2027-01-08 10:00')).toMatchObject(gone);
    expect(await chargesOf(held)).toEqual([]);
  });

  it('tells the client once when she moves their session', async () => {
    const bea = await publishedAt(server.url);
    const booking = await bea.hold(THURSDAY);
    const moved = { start: at('2027-01-08 14:00'), end: at('2027-01-08 15:00') };
    await bea.patch(`/sessions/${booking.sessionId}`, moved);
    await setClock('2027-01-06 12:01');
    const changes = (await mailTo(booking.clientEmail)).filter(({ subject }) =>
      subject.startsWith('Changed'),
    );
    expect(changes).toMatchObject([
      { text: expect.stringMatching('Fri 8 Jan 2027, 14:00 – 15:00') },
    ]);
    expect(await bea.read(booking)).toMatchObject(moved);
  });
});
