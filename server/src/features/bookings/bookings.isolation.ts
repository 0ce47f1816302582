import { randomUUID } from 'node:crypto';
import { at } from '../../testing/client';

const WHEN = { start: at('2027-03-06 10:00'), end: at('2027-03-06 12:00') };

export async function seed(client, mark, server) {
  const handle = randomUUID().slice(0, 30);
  await client.patch('/account', { handle, published: true });
  const fields = { ...WHEN, title: mark, capacity: 5, price: '20.00', published: true };
  const event = await client.post('/events', fields);
  const booking = await server.visitor.post('/bookings', {
    handle,
    kind: 'event',
    eventId: event.id,
    clientName: mark,
    clientEmail: `${mark}@example.test`,
  });
  await server.visitor.post(`/bookings/${booking.id}/pay`, { secret: booking.secret });
  await server.visitor.post(`/public/${handle}/follow`, { email: `${mark}@example.test` });
  await server.mailTo('');
  return { event, booking };
}

export const open = [
  'GET /@:handle',
  'GET /public/:handle',
  'GET /photos/:id',
  'POST /public/:handle/follow',
  'GET /following/:token',
  'POST /following/:token',
  'DELETE /following/:token',
  'POST /bookings',
  'GET /bookings/:id',
  'POST /bookings/:id/pay',
  'POST /card-payments/webhook',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
];

export const probes = {
  'GET /events': () => [['/events', undefined, 200]],
  'POST /events': ({ event }) => [
    ['/events', { ...WHEN, id: event.id, title: 'Mine', capacity: 1 }, 201],
  ],
  'GET /events/:id': ({ event }) => [[`/events/${event.id}`]],
  'PATCH /events/:id': ({ event }) => [[`/events/${event.id}`, { title: 'Mine' }]],
  'POST /events/:id/cancel': ({ event }) => [[`/events/${event.id}/cancel`]],
  'GET /bookings': ({ event }) => [
    ['/bookings', undefined, 200],
    [`/bookings?eventId=${event.id}`],
  ],
  'PATCH /bookings/:id': ({ booking }) => [[`/bookings/${booking.id}`, { checkedIn: true }]],
  'POST /bookings/:id/cancel': ({ booking }) => [[`/bookings/${booking.id}/cancel`]],
  'GET /followers': () => [['/followers', undefined, 200]],
  'GET /profile/setup': () => [['/profile/setup', undefined, 200]],
  'POST /profile/preview': ({ accountId }) => [['/profile/preview', { id: accountId }, 200]],
  'POST /profile/photo': () => [['/profile/photo', Buffer.from('no photo'), 400]],
  'DELETE /profile/photo': () => [['/profile/photo', undefined, 200]],
};
