import { resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openDatabase } from './database/open';
import { newAddress, publish } from './testing/bookings';
import { clientOf, PASSWORD, signUpAt } from './testing/client';
import { emptyDatabase } from './testing/database';
import { startMailServer } from './testing/outages';
import { startProgram } from './testing/program';

const countBy = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

describe.runIf(process.env.TEST_DATABASE_URL)('three processes on one PostgreSQL', () => {
  let database, mail, programs, db;
  const newInstructor = () => signUpAt(programs[0].url, { displayName: 'Ann' });
  /** Makes the requests all at once, dealt out among the processes. */
  const atOnce = (count, { token }, request) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        request(clientOf(programs[index % 3].url, token), index),
      ),
    );
  const teach = (ann) =>
    ann.addClass('2020-01-06 09:00', { rate: '100', clientName: 'Cleo', status: 'taught' });

  beforeAll(async () => {
    [database, mail] = await Promise.all([emptyDatabase(), startMailServer()]);
    const settings = {
      DATABASE_URL: database.settings.DATABASE_URL,
      SMTP_URL: mail.url,
      MAIL_FROM: 'classbook@example.test',
      PAYMENT_PROCESSOR: resolve('bench/durability/alwaysPaid.js'),
    };
    // Together, on an empty database: one migrates it and the others wait.
    programs = await Promise.all([1, 2, 3].map(() => startProgram('classbook', settings)));
    db = await openDatabase(database.settings);
  });
  afterAll(async () => {
    await Promise.all([...programs.map(({ stop }) => stop()), mail.close(), db.destroy()]);
    await database.drop();
  });

  it('migrate once however many start together', async () => {
    for (let round = 0; round < 3; round++) {
      const { settings, drop } = await emptyDatabase();
      const opened = await Promise.all(Array.from({ length: 6 }, () => openDatabase(settings)));
      expect(await opened[0].selectFrom('kysely_migration').select('name').execute()).toHaveLength(
        1,
      );
      await Promise.all(opened.map((each) => each.destroy())).then(drop);
    }
  });

  it('number invoices in a row, and bill each class once', async () => {
    const ann = await newInstructor();
    const classes = await atOnce(15, ann, teach);
    const replies = await atOnce(30, ann, (client, index) =>
      client.send('POST', '/invoices', { sessionIds: [classes[index >> 1].id] }),
    );
    expect(countBy(replies)).toEqual({ 201: 15, 409: 15 });
    expect(replies.flatMap(({ body }) => body.number ?? []).sort()).toEqual(
      classes.map((_, index) => `INV-${String(index + 1).padStart(4, '0')}`),
    );
  });

  it('record a payment once for its key, and never past the total', async () => {
    const ann = await newInstructor();
    const { id } = await ann.post('/invoices', { sessionIds: [(await teach(ann)).id] });
    await ann.post(`/invoices/${id}/send`, { via: 'share' });
    const payment = { invoiceId: id, amount: '20' };
    const repeats = await atOnce(12, ann, (client) =>
      client.post('/payments', payment, { 'idempotency-key': 'one' }),
    );
    expect(repeats).toEqual(repeats.map(() => repeats[0]));
    expect(
      countBy(await atOnce(12, ann, (client) => client.send('POST', '/payments', payment))),
    ).toEqual({ 201: 4, 409: 8 });
    expect(await ann.get(`/invoices/${id}`)).toMatchObject({
      amountPaid: '100.00',
      payments: { length: 5 },
    });
  });

  it('sell each seat once, and mail each client once', async () => {
    const ann = await publish(programs[0].url, await newInstructor());
    const event = await ann.addEvent({ when: '2099-01-16 10:00', capacity: 5 });
    const seat = { handle: ann.handle, kind: 'event', eventId: event.id, clientName: 'Cleo' };
    const replies = await atOnce(24, {}, (client) =>
      client.send('POST', '/bookings', { ...seat, clientEmail: newAddress() }),
    );
    expect(countBy(replies)).toEqual({ 201: 5, 409: 19 });

    const held = replies.filter(({ status }) => status === 201).map(({ body }) => body);
    const payments = await atOnce(15, {}, (client, index) =>
      client.post(`/bookings/${held[index % 5].id}/pay`, { secret: held[index % 5].secret }),
    );
    expect(payments).toEqual(payments.map(() => ({ result: 'confirmed' })));
    await atOnce(3, ann, (client) => client.post(`/events/${event.id}/cancel`));

    const waiting = async () => [
      ...(await db.selectFrom('letters').select('id').execute()),
      ...(await db.selectFrom('charges').select('id').where('state', '!=', 'refunded').execute()),
    ];
    await expect.poll(waiting, { timeout: 20_000 }).toEqual([]);
    for (const { clientEmail } of held) {
      expect(
        mail
          .to(clientEmail)
          .map(({ subject }) => subject.split(':')[0])
          .sort(),
      ).toEqual(['Booked', 'Cancelled']);
    }
    expect(await db.selectFrom('charges').select('tries').execute()).toEqual(
      held.map(() => ({ tries: 1 })),
    );
  });

  it('share the limit on wrong passwords', async () => {
    const { email } = await newInstructor();
    const signIn = (client, password) => client.send('POST', '/auth/sign-in', { email, password });
    expect(countBy(await atOnce(18, {}, (client) => signIn(client, 'a wrong guess')))).toEqual({
      401: 10,
      429: 8,
    });
    expect(countBy(await atOnce(3, {}, (client) => signIn(client, PASSWORD)))).toEqual({ 429: 3 });
  });

  it('let a sign-in link be used once', async () => {
    const email = newAddress();
    await clientOf(programs[0].url).post('/auth/magic-link', { email });
    const use = { token: /token=(\S+)/.exec(mail.to(email)[0].text)[1], timeZone: 'Europe/London' };
    expect(
      countBy(await atOnce(9, {}, (client) => client.send('POST', '/auth/magic-link/use', use))),
    ).toEqual({ 200: 1, 409: 8 });
  });
});
