import { randomUUID } from 'node:crypto';
import { addMinutes } from '@classbook/core/time/days';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { instantAt } from '@classbook/core/time/zones';

export const PASSWORD = 'correct horse battery';

/** at('2027-03-16 18:30') is that wall-clock time in London. */
export const at = (text) =>
  instantAt(text.slice(0, 10), readTypedClock(text.slice(11) || '0:00'), 'Europe/London');

/** `send` gives status, headers and body. get, post and the rest give the body, or throw. */
export function clientOf(url, token = null) {
  async function send(method, path, body = undefined, headers = {}) {
    const isJson = body?.constructor === Object;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const repliedJson = bytes.length && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliedJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  const succeeding =
    (method) =>
    async (path, ...rest) => {
      const { status, body } = await send(method, path, ...rest);
      if (status >= 400) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      return body;
    };
  const [get, post, put, patch, del] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(succeeding);

  /** Adds a class at a London time, or a series with `until`, and gives all that were made. */
  async function addClasses(when, { minutes = 60, until, ...fields } = {}) {
    const { items } = await post('/sessions', {
      type: fields.studioId ? 'studio' : 'private',
      title: 'Flow',
      start: at(when),
      end: addMinutes(at(when), minutes),
      ...(until && { repeat: { rule: 'weekly', untilDate: until } }),
      ...fields,
    });
    return items;
  }

  return {
    send,
    get,
    post,
    put,
    patch,
    delete: del,
    addClasses,
    addClass: async (when, fields = {}) => (await addClasses(when, fields))[0],
    addStudio: (fields = {}) =>
      post('/studios', { name: 'Studio A', defaultRate: '30.00', ...fields }),
  };
}

/** The link in the latest mail that the stand-in captured for an address. */
export async function lastLinkTo(url, email) {
  const { items } = await clientOf(url).get('/stand-in/mail');
  return new URL(/http\S+/.exec(items.findLast(({ to }) => to === email).text)[0]);
}

/** A new instructor in London, and a client signed in as her. */
export async function signUpAt(url, accountFields = undefined) {
  const email = `${randomUUID()}@example.test`;
  const { token, accountId } = await clientOf(url).post('/auth/sign-up', {
    email,
    password: PASSWORD,
    timeZone: 'Europe/London',
  });
  const client = { ...clientOf(url, token), email, token, id: accountId };
  if (accountFields) await client.patch('/account', accountFields);
  const lastLinkToken = async () => (await lastLinkTo(url, email)).searchParams.get('token');
  return {
    ...client,
    lastLinkToken,
    /** Needs the stand-in's own captured mail. */
    async confirmAddress() {
      await client.post('/auth/confirmation');
      await client.post('/auth/confirmation/use', { token: await lastLinkToken() });
    },
  };
}
