import { describe, expect, it } from 'vitest';
import { clientOf, lastLinkTo, PASSWORD } from '../../testing/client';
import { startServer } from '../../testing/server';

const server = await startServer();
const { visitor } = server;

async function linkFor(email) {
  await visitor.post('/auth/magic-link', { email });
  return (await lastLinkTo(server.url, email)).searchParams.get('token');
}
const spend = (token, more = {}) =>
  visitor.send('POST', '/auth/magic-link/use', { token, ...more });
const enterByLink = async (email) =>
  clientOf(server.url, (await spend(await linkFor(email))).body.token);
const signIn = async (email, password) =>
  (await visitor.send('POST', '/auth/sign-in', { email, password })).status;
const isSignedIn = async (client) => (await client.send('GET', '/account')).status === 200;

describe('a sign-in link', () => {
  it('gets the same reply for any address, and is never in it', async () => {
    const { email } = await server.signUp();
    for (const address of [email, 'stranger@example.test']) {
      const { status, body } = await visitor.send('POST', '/auth/magic-link', { email: address });
      expect([status, body]).toEqual([202, { via: 'mail' }]);
    }
  });

  it('makes an account for a new address', async () => {
    const { body } = await spend(await linkFor('new@example.test'), { timeZone: 'Europe/Paris' });
    expect(await clientOf(server.url, body.token).get('/account')).toMatchObject({
      email: 'new@example.test',
      emailConfirmed: true,
      hasPassword: false,
      onboarded: false,
      timeZone: 'Europe/Paris',
    });
  });

  it('works once, also when pressed many times at once', async () => {
    const token = await linkFor('once@example.test');
    const replies = await Promise.all([1, 2, 3, 4].map(() => spend(token)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('lasts 15 minutes', async () => {
    const [first, second] = [await linkFor('a@example.test'), await linkFor('b@example.test')];
    await server.setClock('2027-01-06 12:14');
    expect((await spend(first)).status).toBe(200);
    await server.setClock('2027-01-06 12:15');
    expect((await spend(second)).body.message).toMatch(/expired/);
  });

  it('shuts out whoever registered the address without confirming it', async () => {
    const squatter = await server.signUp();
    const owner = await enterByLink(squatter.email);
    expect([await isSignedIn(owner), await isSignedIn(squatter)]).toEqual([true, false]);
    expect(await signIn(squatter.email, PASSWORD)).toBe(401);
  });

  it('leaves a confirmed account’s password and devices alone', async () => {
    const ann = await server.signUp();
    await ann.confirmAddress();
    await enterByLink(ann.email);
    expect([await isSignedIn(ann), await signIn(ann.email, PASSWORD)]).toEqual([true, 200]);
  });

  it('is refused past five for one address', async () => {
    await visitor.put('/stand-in/limits', { on: true });
    const ask = () => visitor.send('POST', '/auth/magic-link', { email: 'keen@example.test' });
    for (let asked = 0; asked < 5; asked++) expect((await ask()).status).toBe(202);
    expect((await ask()).status).toBe(429);
  });
});

describe('a new password', () => {
  const change = (client, body) =>
    client.send('POST', '/auth/password', { newPassword: 'a new password', ...body });

  it('needs the old one, and signs out other devices', async () => {
    const ann = await server.signUp();
    const { token } = await visitor.post('/auth/sign-in', { email: ann.email, password: PASSWORD });
    expect((await change(ann, {})).status).toBe(400);
    expect((await change(ann, { password: 'not it' })).body.field).toBe('password');
    expect((await change(ann, { password: PASSWORD })).status).toBe(204);
    expect([await isSignedIn(ann), await isSignedIn(clientOf(server.url, token))]).toEqual([
      true,
      false,
    ]);
    expect([await signIn(ann.email, PASSWORD), await signIn(ann.email, 'a new password')]).toEqual([
      401, 200,
    ]);
  });

  it('needs none for 15 minutes after signing in with a link', async () => {
    const ann = await enterByLink('forgetful@example.test');
    expect((await change(ann, {})).status).toBe(204);
    await server.setClock('2027-01-06 12:15');
    expect((await change(ann, {})).status).toBe(400);
  });
});

describe('confirming an address', () => {
  it('takes both the link and the account’s own sign-in', async () => {
    const [ann, other] = [await server.signUp(), await server.signUp()];
    await ann.post('/auth/confirmation');
    const body = { token: await ann.lastLinkToken() };
    expect((await spend(body.token)).status).toBe(409);
    expect((await visitor.send('POST', '/auth/confirmation/use', body)).status).toBe(401);
    expect((await other.send('POST', '/auth/confirmation/use', body)).status).toBe(409);
    expect((await ann.get('/account')).emailConfirmed).toBe(false);
    await ann.post('/auth/confirmation/use', body);
    expect(await ann.get('/account')).toMatchObject({ emailConfirmed: true, hasPassword: true });
  });
});

describe('without a mail server', async () => {
  const shown = [];
  const attended = await startServer({ mailer: null, tellOperator: (line) => shown.push(line) });
  const unattended = await startServer({ mailer: null });
  const ask = (host) => host.visitor.post('/auth/magic-link', { email: 'ann@example.test' });

  it('shows the link in the operator’s terminal', async () => {
    expect(await ask(attended)).toEqual({ via: 'terminal' });
    const token = /token=(\S+)/.exec(shown[0])[1];
    expect(await attended.visitor.post('/auth/magic-link/use', { token })).toHaveProperty('token');
  });

  it('says that links are off when there is no terminal either', async () => {
    expect(await ask(unattended)).toEqual({ via: 'off' });
    expect((await (await unattended.signUp()).get('/account')).canMail).toBe(false);
  });
});
