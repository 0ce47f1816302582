import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from './database/open';
import { publish } from './testing/bookings';
import { clientOf, PASSWORD, signUpAt } from './testing/client';
import { emptyDatabase } from './testing/database';
import { startMailServer } from './testing/outages';
import { startProgram } from './testing/program';

async function start(more = {}) {
  const { settings, drop } = await emptyDatabase();
  const program = await startProgram('classbook', { ...settings, ...more });
  const db = await openDatabase(settings);
  onTestFinished(() => Promise.all([program.stop(), db.destroy()]).then(drop));
  return { ...program, settings, db, ann: await signUpAt(program.url, { displayName: 'Ann' }) };
}

it('finishes a request in flight on SIGTERM, and then stops at once', async () => {
  const { url, child, exit, db, ann } = await start();
  const inFlight = request(`${url}/studios`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${ann.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(inFlight, 'continue');
  child.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${url}/health`).then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 10_000 },
    )
    .toBe('closed');
  child.kill('SIGTERM');

  const [reply] = await once(inFlight.end('{"name":"Last"}'), 'response');
  expect(await json(reply)).toMatchObject({ name: 'Last' });
  // Well within the 25 seconds after which connections are cut.
  await expect.poll(() => child.exitCode, { timeout: 10_000 }).toBe(0);
  await exit;
  expect(await db.selectFrom('studios').select('name').execute()).toEqual([{ name: 'Last' }]);
});

it.skipIf(process.env.TEST_DATABASE_URL)(
  'keeps a deleted account in none of its files',
  async () => {
    const { settings, ann } = await start();
    await ann.addStudio({ name: 'Secret Garden' });
    const filesNamingIt = () =>
      readdirSync(settings.DATA_DIR).filter((name) =>
        readFileSync(join(settings.DATA_DIR, name)).includes('Secret Garden'),
      );
    expect(filesNamingIt()).not.toEqual([]);
    await ann.delete('/account', { password: PASSWORD });
    expect(filesNamingIt()).toEqual([]);
  },
);

const canLimitFiles = !process.env.TEST_DATABASE_URL && !spawnSync('prlimit', ['--version']).error;

it.runIf(canLimitFiles)('outlives a disk that takes no writes at all', async () => {
  const { url, child, ann: signedUp } = await start();
  const ann = await publish(url, signedUp);
  const limitFiles = (size) => spawnSync('prlimit', [`--pid=${child.pid}`, `--fsize=${size}:`]);
  await ann.addStudio({ name: 'Before' });
  limitFiles(0);
  expect(await ann.send('POST', '/studios', { name: 'During' })).toMatchObject({
    status: 503,
    body: { code: 'storage_full' },
  });
  expect((await ann.get('/studios')).items).toMatchObject([{ name: 'Before' }]);
  limitFiles('unlimited');
  await ann.addStudio({ name: 'Later' });
  expect((await ann.get('/studios')).items).toMatchObject([{ name: 'Before' }, { name: 'Later' }]);
});

it('logs its faults with no password, token, link or address', async () => {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  const program = await start({
    SMTP_URL: mail.url,
    MAIL_FROM: 'classbook@example.test',
    TRUST_PROXY: '127.0.0.1',
  });
  const { url, db } = program;
  const ann = await publish(url, program.ann);
  const event = await ann.addEvent({ when: '2099-01-16 10:00', price: '0' });
  const booking = await ann.hold(event, { clientEmail: 'nobody@example.test' });
  await ann.post('/auth/confirmation');
  const linkToken = /token=(\S+)/.exec(mail.to(ann.email)[0].text)[1];
  await expect.poll(program.output, { timeout: 10_000 }).toContain('Mail to a client');

  // The parser's error quotes the stored text, and every use of the limits now fails.
  await db.updateTable('instructors').set({ availability: 'cleo@example.test' }).execute();
  await sql`drop table attempts`.execute(db);
  const from = { 'x-forwarded-for': '203.0.113.7' };
  const replies = [
    await ann.send('GET', '/account', undefined, from),
    await ann.send('POST', '/auth/sign-in', { email: ann.email, password: PASSWORD }, from),
    await clientOf(url).send(
      'GET',
      `/bookings/${booking.id}?secret=${booking.secret}`,
      undefined,
      from,
    ),
    await clientOf(url).send('GET', `/following/${linkToken}`, undefined, from),
  ];
  const fault = { code: 'server_error', message: 'The server could not do that. Try again.' };
  expect(replies.map(({ body }) => body)).toEqual(replies.map(() => fault));

  await expect.poll(program.output).toContain('"route":"/following/:token"');
  for (const secret of [
    PASSWORD,
    ann.token,
    booking.secret,
    linkToken,
    'cleo',
    'example.test',
    '203.0.113',
  ]) {
    expect(program.output()).not.toContain(secret);
  }
});
