import { expect, it } from 'vitest';
import { readSettings } from './settings';
import { startServer } from './testing/server';

const server = await startServer();

it('describes its routes in OpenAPI', async () => {
  const { paths } = await server.visitor.get('/openapi.json');
  const { schema } = paths['/sessions'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['type', 'title', 'start', 'end']);
});

it('gives every error one shape', async () => {
  const ann = await server.signUp();
  const json = { 'content-type': 'application/json' };
  const replies = [
    await ann.send('POST', '/studios', '{"name":', json),
    await ann.send('GET', '/studios/%zz'),
    await ann.send('GET', '/nowhere'),
    await ann.send('POST', '/studios', { name: 'x'.repeat(1_100_000) }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 404, 413]);
  for (const { body } of replies) {
    expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
  }
});

it('names a bad or missing setting', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT must be a whole number');
  expect(() => readSettings({ SMTP_URL: 'smtp://localhost' })).toThrow('MAIL_FROM is needed');
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
  });
});
