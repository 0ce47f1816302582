import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { PASSWORD } from '../../testing/client';
import { allRows } from '../../testing/database';
import { instructorWithRecords } from '../../testing/records';
import { startServer } from '../../testing/server';

describe('deleting an account', async () => {
  const server = await startServer();

  it('takes the password, refunds clients, and leaves no row in any table', async () => {
    const { client } = await instructorWithRecords(server, 'ann');
    const countRows = async () =>
      Object.entries(await allRows(server.db))
        .filter(([, rows]) => rows.length > 0)
        .map(([table]) => table);
    for (const body of [undefined, { password: 'not it' }]) {
      expect((await client.send('DELETE', '/account', body)).status).toBe(400);
    }
    expect(await countRows()).toEqual(
      expect.arrayContaining(['sessions', 'payments', 'bookings', 'links']),
    );
    const { handle } = await client.get('/account');

    await client.delete('/account', { password: PASSWORD });
    expect(await countRows()).toEqual([]);
    expect((await client.send('GET', '/account')).status).toBe(401);
    expect((await server.visitor.send('GET', `/public/${handle}`)).status).toBe(404);
    expect((await server.mailTo('ann@example.test')).at(-1).text).toMatch(/refund/i);
  });

  it('reaches every table, even one that is empty today', async () => {
    const tables = await server.db.introspection.getTables();
    const unowned = tables.filter(
      ({ columns }) => !columns.some(({ name }) => name === 'instructorId'),
    );
    expect(unowned.map(({ name }) => name).sort()).toEqual(['attempts', 'instructors', 'links']);
  });
});

const server = await startServer();

it('exports her own records as JSON and CSV, with each revision’s PDF', async () => {
  await instructorWithRecords(server, 'someone-else');
  const { client } = await instructorWithRecords(server, 'ann');
  const studio = await client.addStudio({ name: '=SUM(A1)' });
  const taught = await client.addClass('2027-01-04 09:00', {
    studioId: studio.id,
    status: 'taught',
    title: 'Йога',
  });
  const invoice = await client.post('/invoices', { studioId: studio.id, sessionIds: [taught.id] });
  await client.post(`/invoices/${invoice.id}/send`, { via: 'share' });
  await client.patch(`/invoices/${invoice.id}`, {
    lines: [...invoice.lines, { description: 'Discount', amount: '-5.00' }],
  });

  const files = unzipSync(await client.get('/account/export'));
  const text = (name) => strFromU8(files[name]);
  for (const noun of ['studios', 'sessions', 'events', 'bookings', 'followers']) {
    const { items } = await client.get(`/${noun}`);
    expect(items).not.toHaveLength(0);
    expect(JSON.parse(text(`json/${noun}.json`))).toEqual(expect.arrayContaining(items));
    for (const { id } of items) expect(text(`csv/${noun}.csv`)).toContain(id);
  }
  expect(text('csv/studios.csv')).toContain("'=SUM(A1)");
  expect(text('csv/sessions.csv')).toContain('Йога');
  expect(text('csv/invoiceLines.csv')).toContain('Discount,-5.00');
  const pdfs = Object.keys(files).filter((name) => name.startsWith(`invoices/${invoice.number}`));
  expect(pdfs.map((name) => text(name).slice(0, 5))).toEqual(['%PDF-', '%PDF-']);
  const everything = Object.keys(files)
    .filter((name) => name.endsWith('.json'))
    .map(text)
    .join('');
  expect(everything).not.toMatch(/someone-else|argon2|Hash|secret/);
});

it('gives a handle to only one of those who claim it at once', async () => {
  const rivals = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const replies = await Promise.all(
    rivals.map((rival) => rival.send('PATCH', '/account', { handle: 'flow' })),
  );
  expect(replies.map(({ status, body }) => body.field ?? status).sort()).toEqual([
    200,
    'handle',
    'handle',
    'handle',
  ]);
});

it('keeps a push token once', async () => {
  const ann = await server.signUp();
  const register = () => ann.post('/push-tokens', { token: 'abc', platform: 'ios' });
  expect(await register()).toEqual({ ...(await register()), token: 'abc', platform: 'ios' });
});
