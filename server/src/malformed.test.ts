import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkpoint } from './testing/database';
import { damaged, jsonSchemaOf, unboundedIn, valuesFor } from './testing/malformed';
import { features, instructorWithRecords } from './testing/records';
import { startServer } from './testing/server';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const numRuns = Number(process.env.FUZZ_RUNS ?? 24);

const server = await startServer();
const probes = Object.assign({}, ...features.map((feature) => feature.probes));
const nameOf = ({ method, url }) => `${method} ${url}`;
const routes = server.routes.filter(
  ({ method, url }) => method !== 'HEAD' && !/^\/(stand-in\/|openapi)/.test(url),
);

const { client, records } = await instructorWithRecords(server, 'own');
const { handle } = await client.get('/account');
const known = { ...records, account: { id: client.id, handle } };
const restoreInstructor = await checkpoint(server.db, client);

/** Requests that the route's isolation probes make, aimed at her own records so that they get far. */
function examplesFor(route) {
  const { booking, event, account } = known;
  const visitor = { clientName: 'Cleo', clientEmail: 'cleo@example.test', handle: account.handle };
  const open = {
    'POST /bookings': () => [['/bookings', { ...visitor, kind: 'event', eventId: event.id }]],
    'POST /bookings/:id/pay': () => [[`/bookings/${booking.id}/pay`, { secret: booking.secret }]],
  };
  return (probes[nameOf(route)] ?? open[nameOf(route)])?.(records, records) ?? [];
}

function requestsFor(route) {
  const part = (name) => valuesFor(jsonSchemaOf(route.schema?.[name]), known);
  const text = (value) =>
    new URLSearchParams({ '': typeof value === 'string' ? value : JSON.stringify(value) })
      .toString()
      .slice(1);
  const generated = fc
    .tuple(part('params'), part('querystring'), part('body'))
    .map(([params, query, body]) => ({ params, query, body }));
  const examples = examplesFor(route).map(([path, body, , headers]) => ({
    path: path.split('?')[0],
    body,
    headers,
  }));
  // An example that works, with one generated field laid over it.
  const mixed = fc
    .tuple(generated, fc.constantFrom(...examples, {}), fc.nat())
    .map(([made, example, pick]) => {
      const fields = Object.entries(made.body ?? {});
      const isJson = example.body?.constructor === Object;
      const field = Object.fromEntries(fields.slice(pick % fields.length).slice(0, 1));
      const body = isJson
        ? { ...example.body, id: undefined, ...field }
        : (example.body?.toString() ?? made.body);
      return { ...made, ...example, body };
    });
  return fc
    .oneof(generated, mixed, mixed)
    .chain(({ path, headers, ...parts }) =>
      fc.tuple(fc.constant({ path, headers }), damaged(parts)),
    )
    .map(([{ path, headers }, { params, query, body }]) => {
      const pairs = Object.entries(Object(query))
        .slice(0, 30)
        .map(([name, value]) => `${text(name)}=${text(value).slice(0, 3000)}`);
      const filled =
        path ??
        route.url.replace(/:(\w+)/g, (_, name) => text(params?.[name] ?? '-').slice(0, 300));
      return {
        path: `${filled}?${pairs.join('&')}`,
        body:
          route.method === 'GET'
            ? undefined
            : headers && typeof body === 'string'
              ? body
              : JSON.stringify(body),
        headers: headers ?? { 'content-type': 'application/json' },
      };
    });
}

describe.each(routes.map((route) => [nameOf(route), route]))('%s', (_name, route) => {
  it('bounds every text and list that it takes', () => {
    const taken = ['querystring', 'body'].map((part) => jsonSchemaOf(route.schema?.[part]));
    expect(taken.flatMap((schema) => unboundedIn(schema))).toEqual([]);
  });

  it('answers malformed input with a clear refusal, and never a fault', async () => {
    // Fresh records, since an earlier route may have voided or cancelled them.
    if (route.schema?.body) await restoreInstructor();
    const takesInput = route.schema?.params || route.schema?.querystring || route.method !== 'GET';
    for (const { path, body, headers } of fc.sample(requestsFor(route), {
      seed,
      numRuns: takesInput ? numRuns : 1,
    })) {
      const reply = await client.send(route.method, path, body, headers);
      const sent = `${path.slice(0, 600)} ${body?.slice(0, 1500)}`;
      expect(reply.status, sent).toBeLessThan(500);
      if (reply.status < 400 || route.schema?.hide) continue;
      expect(reply.body, sent).toMatchObject({
        code: expect.any(String),
        message: expect.any(String),
      });
      expect(reply.body.message, sent).not.toMatch(/\n\s+at |node_modules|\.[jt]s:\d|SQLITE/);
    }
    if ((await client.send('GET', '/account')).status === 401) {
      await restoreInstructor();
    } else if (route.schema?.body) {
      // Whatever was accepted must not have spoiled the account for reading.
      for (const path of [
        '/earnings?from=1900-01-01&to=2999-12-31',
        '/invoices.csv',
        known.invoice.pdfPath,
      ])
        await client.get(path);
      await client.post('/profile/preview', {});
    }
  });
});

describe('a request past a limit', () => {
  const json = { 'content-type': 'application/json' };

  it.each([
    ['a list of millions', `{"sessions":[${'0,'.repeat(3_000_000)}0]}`, 400, 'at most 10,000'],
    [
      'many faulty entries',
      JSON.stringify({ sessions: Array(10_000).fill({ op: 'add', record: {} }) }),
      400,
      'at most 2,000',
    ],
    ['deep nesting', `{"sessions":${'['.repeat(500_000)}${']'.repeat(500_000)}}`, 400, 'sessions'],
  ])('is refused for %s', async (_name, body, status, message) => {
    const reply = await client.send('POST', '/edits', body, json);
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(message) } });
  });

  it('is refused for an overlong address', async () => {
    const reply = await client.send('GET', `/sessions?search=${'x'.repeat(20_000)}`);
    expect(reply).toMatchObject({
      status: 431,
      body: { message: expect.stringContaining('16 kB') },
    });
  });
});
