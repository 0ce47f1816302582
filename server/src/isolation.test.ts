import { describe, expect, it } from 'vitest';
import { checkpoint, rowsOf } from './testing/database';
import { features, instructorWithRecords } from './testing/records';
import { startServer } from './testing/server';

/*
 * Each feature's *.isolation.ts exports `seed`, which gives an instructor some records and returns
 * them, and `probes`: for each route, the requests by which one instructor might reach another's.
 * A probe is [path, body, status]; the status is 404 unless given. Seeds put `mark` in their text.
 */
const probes = Object.assign({}, ...features.map((feature) => feature.probes));

const server = await startServer();
const nameOf = ({ method, url }) => `${method} ${url}`;
const routes = server.routes.filter(
  ({ method, url }) => method !== 'HEAD' && !url.startsWith('/stand-in/'),
);
const guarded = routes.filter(({ schema }) => schema?.security);

const victim = await instructorWithRecords(server, 'victims-own');
const intruder = await instructorWithRecords(server, 'intruders-own');

// Probes change the intruder's own records, and some sign her out or delete her.
const restoreIntruder = await checkpoint(server.db, intruder.client);

it('leaves a route open only where a feature says so', () => {
  const declared = ['GET /health', 'GET /openapi.json', ...features.flatMap((f) => f.open ?? [])];
  const open = routes.filter((route) => !guarded.includes(route)).map(nameOf);
  expect(open.sort()).toEqual(declared.sort());
});

it('has probes for every signed-in route, and for no other', () => {
  expect(Object.keys(probes).sort()).toEqual(guarded.map(nameOf).sort());
});

describe.each(guarded.map((route) => [nameOf(route), route]))('%s', (name, { method, url }) => {
  it('needs a token', async () => {
    const path = url.replace(/:\w+/g, victim.client.id);
    expect((await server.visitor.send(method, path)).status).toBe(401);
  });

  it('cannot read, change or refer to another instructor’s records', async () => {
    await restoreIntruder();
    const before = await rowsOf(server.db, victim.client.id);
    const requests = probes[name](victim.records, intruder.records);
    expect(requests).not.toHaveLength(0);

    for (const [path, body, status = 404, headers] of requests) {
      const reply = await intruder.client.send(method, path, body, headers);
      const text = Buffer.isBuffer(reply.body) ? reply.body.toString() : JSON.stringify(reply.body);
      expect(reply.status, `${path} ${text.slice(0, 200)}`).toBe(status);
      expect(text).not.toMatch(/victims-own/);
    }
    expect(await rowsOf(server.db, victim.client.id)).toEqual(before);
  });
});
