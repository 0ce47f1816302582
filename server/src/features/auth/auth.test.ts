import { expect, it } from 'vitest';
import { PASSWORD } from '../../testing/client';
import { rowsOf } from '../../testing/database';
import { startServer } from '../../testing/server';
import { changePassword } from './passwords';

const server = await startServer();
const signIn = (email, password) =>
  server.visitor.send('POST', '/auth/sign-in', { email, password });

it('signs in whatever the case or spacing of the address', async () => {
  const { email } = await server.signUp();
  expect((await signIn(` ${email.toUpperCase()} `, PASSWORD)).status).toBe(200);
});

it('answers the same for a wrong password and an unknown address', async () => {
  const { email } = await server.signUp();
  const [wrong, unknown] = [await signIn(email, 'not it'), await signIn('no@example.test', 'x')];
  expect(wrong.status).toBe(401);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

it('refuses a second account for an address, and a short password', async () => {
  const { email } = await server.signUp();
  const signUp = (body) => server.visitor.send('POST', '/auth/sign-up', body);
  expect((await signUp({ email, password: PASSWORD })).status).toBe(409);
  expect((await signUp({ email: 'new@example.test', password: 'short' })).body).toEqual({
    code: 'invalid',
    field: 'password',
    message: 'Use at least 8 characters.',
  });
});

it('stores an argon2id hash, and neither the password nor the token', async () => {
  const { id, token } = await server.signUp();
  const stored = JSON.stringify(await rowsOf(server.db, id));
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(token);
});

it('keeps a token alive while it is used, and lets it lapse after 90 idle days', async () => {
  const ann = await server.signUp();
  for (const [day, status] of [
    ['2027-04-01', 200],
    ['2027-06-25', 200],
    ['2027-09-25', 401],
  ]) {
    await server.setClock(day);
    expect((await ann.send('GET', '/account')).status).toBe(status);
  }
});

it('ends a token on signing out', async () => {
  const ann = await server.signUp();
  await ann.post('/auth/sign-out');
  expect((await ann.send('GET', '/account')).status).toBe(401);
});

it('allows ten wrong passwords in fifteen minutes, even when sent at once', async () => {
  const { email } = await server.signUp();
  await server.visitor.put('/stand-in/limits', { on: true });
  const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'a guess')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(email, PASSWORD)).body.message).toMatch(/Try again in 15 minutes/);
  await server.setClock('2027-01-06 12:15');
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});

it('drops a password change whose token was revoked after the guard passed it', async () => {
  const ann = await server.signUp();
  const scope = { db: server.db, instructorId: ann.id, now: server.parts.now() };
  await ann.post('/auth/sign-out');
  const change = { password: PASSWORD, newPassword: 'another password' };
  await expect(
    changePassword(server.parts, { scope, token: ann.token }, change),
  ).rejects.toMatchObject({ code: 'signed_out' });
  expect((await signIn(ann.email, PASSWORD)).status).toBe(200);
});
