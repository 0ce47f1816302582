import { randomUUID } from 'node:crypto';
import { addMinutes } from '@classbook/core/time/days';
import { at, clientOf, signUpAt } from './client';

export const newAddress = () => `${randomUUID()}@example.test`;

/** Publishes an instructor's profile, bookable on Thursdays from 09:00 to 12:00, and adds helpers. */
export async function publish(url, instructor, fields = {}) {
  const handle = randomUUID().slice(0, 30);
  const availability = [{ weekday: 3, from: 540, to: 720 }];
  const account = await instructor.patch('/account', {
    handle,
    published: true,
    availability,
    ...fields,
  });
  const visitor = clientOf(url);

  /** Asks for a seat at an event, or for the session at a London time. */
  const ask = (what, extra = {}) =>
    visitor.send('POST', '/bookings', {
      handle: account.handle,
      ...(what.id ? { kind: 'event', eventId: what.id } : { kind: 'session', start: at(what) }),
      clientName: 'Cleo',
      clientEmail: newAddress(),
      ...extra,
    });
  async function hold(what, extra = {}) {
    const { status, body } = await ask(what, extra);
    if (status !== 201) throw new Error(`${status} ${JSON.stringify(body)}`);
    return body;
  }
  const pay = ({ id, secret }) => visitor.send('POST', `/bookings/${id}/pay`, { secret });

  return {
    ...instructor,
    handle: account.handle,
    ask,
    hold,
    pay,
    async buy(what, extra = {}) {
      const booking = await hold(what, extra);
      await pay(booking);
      return booking;
    },
    read: ({ id, secret }) => visitor.get(`/bookings/${id}?secret=${secret}`),
    profile: () => visitor.get(`/public/${account.handle}`),
    addEvent: ({ when = '2027-01-16 10:00', ...event } = {}) =>
      instructor.post('/events', {
        title: 'Workshop',
        start: at(when),
        end: addMinutes(at(when), 120),
        capacity: 2,
        price: '25.00',
        published: true,
        ...event,
      }),
  };
}

export async function publishedAt(url, fields = {}) {
  return publish(url, await signUpAt(url, { displayName: 'Ann' }), fields);
}
