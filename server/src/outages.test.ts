import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { smtpMailer } from './adapters/mail';
import { openPostgres } from './database/connection';
import { openDatabase } from './database/open';
import { newAddress, publish } from './testing/bookings';
import { at, signUpAt } from './testing/client';
import { emptyDatabase, rowsOf } from './testing/database';
import { relayTo, startMailServer } from './testing/outages';
import { startProgram } from './testing/program';
import { startServer } from './testing/server';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const server = await startServer();
const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);

const SERIES = {
  type: 'private',
  title: 'Flow',
  rate: '30',
  notes: 'x'.repeat(500),
  start: at('2027-02-01 09:00'),
  end: at('2027-02-01 10:00'),
  repeat: { rule: 'weekly', untilDate: '2029-01-01' },
};

/** SQLite really runs out of pages. PostgreSQL is made to raise what it would on a full disk. */
async function fillDisk() {
  const run = (text) => sql.raw(text).execute(server.db);
  if (!onPostgres) {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room after insert on sessions execute function no_room();
    create trigger no_room after update on tokens execute function no_room()`);
  return () => run('drop function no_room cascade');
}

describe('a full disk', () => {
  it('refuses a write whole, serves reads, and takes the write once there is room', async () => {
    const ann = await server.signUp();
    const before = await rowsOf(server.db, ann.id);
    const add = () => ann.send('POST', '/sessions', SERIES, { 'idempotency-key': 'one' });
    const makeRoom = await fillDisk();
    const refused = await add();
    const after = await rowsOf(server.db, ann.id);
    // By now her token is due to be renewed, which is a write.
    await server.setClock('2027-01-09 12:00');
    const read = await ann.send('GET', '/sessions');
    await makeRoom();

    expect(refused).toMatchObject({ status: 503, body: { code: 'storage_full' } });
    expect(after).toEqual(before);
    expect(read).toMatchObject({ status: 200, body: { items: [] } });
    expect(await add()).toMatchObject({ status: 201, body: { items: { length: 101 } } });
  });

  it('is not passed to a device as a verdict on its queued edits', async () => {
    const ann = await server.signUp();
    const { items } = await ann.post('/sessions', SERIES);
    const sessions = items.map((record) => ({
      op: 'add',
      record: { ...record, id: randomUUID() },
    }));
    const request = {
      edits: [{ id: randomUUID(), edit: { sessions } }],
      since: null,
      from: '2999-01',
      tags: {},
    };
    const makeRoom = await fillDisk();
    const refused = await ann.send('POST', '/sync', request).finally(makeRoom);
    expect(refused).toMatchObject({ status: 503, body: { code: 'storage_full' } });
    expect(await ann.post('/sync', request)).toMatchObject({ accepted: 1, refusal: null });
  });
});

describe('a database that goes away', () => {
  it.runIf(onPostgres)('is named in each reply, and is used again once it is back', async () => {
    const { settings, drop } = await emptyDatabase();
    const relay = await relayTo(settings.DATABASE_URL);
    const program = await startProgram('classbook', { DATABASE_URL: relay.url });
    onTestFinished(() => program.stop().then(drop));
    const ann = await signUpAt(program.url);
    const add = (key) => ann.send('POST', '/sessions', SERIES, { 'idempotency-key': key });
    const keys = ['a', 'b', 'c', 'd', 'e', 'f'];

    const writes = keys.map(add);
    await Promise.race(writes);
    relay.set('down');
    const cutOff = (await Promise.all(writes)).filter(({ status }) => status !== 201);
    expect(cutOff).not.toEqual([]);
    for (const reply of [...cutOff, await add('a'), await ann.send('GET', '/health')]) {
      expect(reply).toMatchObject({ status: 503, body: { code: 'database_away' } });
    }

    relay.set('up');
    for (const key of keys) expect((await add(key)).status).toBe(201);
    expect((await ann.get('/sessions')).items).toHaveLength(keys.length * 101);
  });

  it.runIf(onPostgres)('is given up on when silent, and her lock is freed', async () => {
    const { settings, drop } = await emptyDatabase();
    const direct = await openDatabase(settings);
    const relay = await relayTo(settings.DATABASE_URL);
    const db = await openPostgres(relay.url, { patienceMs: 500 });
    onTestFinished(() => Promise.all([db.destroy(), direct.destroy()]).then(drop));
    const note = (to, key) =>
      to.insertInto('attempts').values({ key, count: 1, resetsAt: '' }).execute();

    const stalled = db.transaction().execute(async (locked) => {
      await note(locked, 'stalled');
      relay.set('silent');
      await note(locked, 'unheard');
    });
    await expect(stalled).rejects.toMatchObject({ code: 'CONNECTION_LOST' });
    relay.set('up');
    await note(db, 'stalled');
    expect(await direct.selectFrom('attempts').select('key').execute()).toEqual([
      { key: 'stalled' },
    ]);

    // A process that falls silent itself, with a row locked.
    const frozen = db.transaction().execute(async (locked) => {
      await locked.updateTable('attempts').set({ count: 2 }).execute();
      await direct.updateTable('attempts').set({ count: 3 }).execute();
    });
    await expect(frozen).rejects.toThrow();
    expect(await db.selectFrom('attempts').select('count').execute()).toEqual([{ count: 3 }]);
  });

  it.skipIf(onPostgres)('is named while SQLite cannot be written to', async () => {
    const ann = await server.signUp();
    const setReadOnly = (flag) => sql.raw(`pragma query_only = ${flag}`).execute(server.db);
    await setReadOnly(1);
    await server.setClock('2027-01-09 12:00');
    const [write, read] = [
      await ann.send('POST', '/sessions', SERIES),
      await ann.send('GET', '/sessions'),
    ];
    await setReadOnly(0);
    expect(write).toMatchObject({ status: 503, body: { code: 'database_away' } });
    expect(read.status).toBe(200);
    expect((await ann.send('POST', '/sessions', SERIES)).status).toBe(201);
  });
});

describe('a mail server that is down', async () => {
  const mail = await startMailServer();
  afterAll(mail.close);
  server.parts.mailer = await smtpMailer(mail.url, 'classbook@example.test');

  it('is named for a sign-in link, and costs her none of her attempts', async () => {
    await server.visitor.put('/stand-in/limits', { on: true });
    const email = newAddress();
    const ask = () => server.visitor.send('POST', '/auth/magic-link', { email });
    mail.isDown = true;
    for (let attempt = 0; attempt < 6; attempt++) {
      expect(await ask()).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
    }
    mail.isDown = false;
    expect((await ask()).status).toBe(202);
    expect(mail.to(email)).toHaveLength(1);
  });

  it('holds up no booking, whose mail goes once when it is back', async () => {
    const ann = await publish(server.url, await server.signUp({ displayName: 'Ann' }));
    const event = await ann.addEvent({ price: '0' });
    const [known, unknown] = [newAddress(), `nobody-${newAddress()}`];
    mail.isDown = true;
    for (const clientEmail of [known, unknown]) {
      expect(await ann.hold(event, { clientEmail })).toMatchObject({ status: 'confirmed' });
    }
    await server.setClock('2027-01-06 12:10');
    expect(mail.to(known)).toEqual([]);
    mail.isDown = false;
    await server.setClock('2027-01-06 12:30');
    expect(mail.to(known)).toHaveLength(1);
    // Nothing is left to try, not even for the address that was refused.
    expect((await rowsOf(server.db, ann.id)).letters).toEqual([]);
    expect(log.mock.calls.join()).not.toContain('example.test');
  });
});
