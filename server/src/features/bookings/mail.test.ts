import { afterAll, expect, it } from 'vitest';
import { smtpMailer } from '../../adapters/mail';
import { newAddress, publishedAt } from '../../testing/bookings';
import { startMailServer } from '../../testing/outages';
import { startServer } from '../../testing/server';
import { runErrands } from './errands';

const smtp = await startMailServer();
afterAll(smtp.close);
const server = await startServer();

it('reaches a client and a follower through a real mail server, with her words as text', async () => {
  const displayName = 'Zoë "Z" <zoe@evil.test>, Йога';
  const title = '<b>Yin</b>; 瑜伽, END:VEVENT';
  const ann = await publishedAt(server.url, { displayName });
  await ann.confirmAddress();
  server.parts.mailer = await smtpMailer(smtp.url, 'Classbook <mail@example.test>');
  const mailTo = (address) => runErrands(server.parts).then(() => smtp.to(address));
  const [client, follower] = [newAddress(), newAddress()];

  await server.visitor.post(`/public/${ann.handle}/follow`, { email: follower });
  const [request] = await mailTo(follower);
  await server.visitor.post(/\/following\/\S+/.exec(request.text)[0]);
  const event = await ann.addEvent({ title });
  const booking = await ann.buy(event, { clientEmail: client });
  await ann.post(`/bookings/${booking.id}/cancel`);

  const [, news] = await mailTo(follower);
  expect(news.subject).toBe(`New from ${displayName}: ${title}`);
  expect(news.headers.get('list').unsubscribe.url).toContain('/app/following/');
  const [booked, cancelled] = await mailTo(client);
  expect(booked).toMatchObject({
    subject: `Booked: ${title} with ${displayName}`,
    from: { value: [{ name: displayName, address: 'mail@example.test' }] },
    replyTo: { value: [{ address: ann.email }] },
    messageId: expect.stringMatching(/^<[\da-f-]{36}@127\.0\.0\.1>$/),
    html: false,
    attachments: [{ filename: 'booking.ics', contentType: 'text/calendar' }],
  });
  const appointment = booked.attachments[0].content.toString();
  expect(appointment).toContain('DTSTART:20270116T100000Z');
  expect(appointment.match(/^END:VEVENT/gm)).toHaveLength(1);
  const [, secret] = /\/app\/booking\/[\w-]+\/(\S+)/.exec(booked.text);
  expect(await ann.read({ id: booking.id, secret })).toMatchObject({ status: 'refunded' });
  expect(cancelled.text).toContain('£25.00 is being refunded');
});
