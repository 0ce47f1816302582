import { expect, it } from 'vitest';
import { at } from '../../testing/client';
import { startServer } from '../../testing/server';

const server = await startServer();
const ratesOf = async (client) => (await client.get('/sessions')).items.map(({ rate }) => rate);

it('previews a dated rise, then applies it from that day to all but typed rates', async () => {
  const ann = await server.signUp();
  const { id: studioId } = await ann.addStudio({ defaultRate: '35' });
  await ann.addClass('2027-03-31 23:30', { studioId });
  await ann.addClass('2027-04-01 00:30', { studioId });
  await ann.addClass('2027-04-02 09:00', { studioId, rate: '35' });
  const rise = { payRules: [{ from: '2027-04-01', kind: 'flat', amount: '38' }] };

  expect(await ann.post(`/studios/${studioId}/preview`, rise)).toEqual({
    repriced: 1,
    difference: '3.00',
    kept: { typed: 1, taught: 0 },
  });
  expect(await ratesOf(ann)).toEqual(['35.00', '35.00', '35.00']);
  await ann.patch(`/studios/${studioId}`, rise);
  expect(await ratesOf(ann)).toEqual(['35.00', '38.00', '35.00']);
  await ann.patch(`/studios/${studioId}`, { payRules: [] });
  expect(await ratesOf(ann)).toEqual(['35.00', '35.00', '35.00']);
});

it('applies a new default rate from today, and never to a taught class', async () => {
  const ann = await server.signUp();
  const { id: studioId } = await ann.addStudio();
  await ann.addClass('2027-01-05 09:00', { studioId });
  await ann.addClass('2027-01-06 09:00', { studioId, status: 'taught' });
  await ann.addClass('2027-01-07 09:00', { studioId });
  const studio = await ann.patch(`/studios/${studioId}`, { defaultRate: '40' });
  expect(studio.defaultRate).toBe('40.00');
  expect(await ratesOf(ann)).toEqual(['30.00', '30.00', '40.00']);
});

it('refuses two pay rules that start on one day', async () => {
  const ann = await server.signUp();
  const payRules = ['38', '39'].map((amount) => ({ from: '2027-04-01', kind: 'flat', amount }));
  expect(await ann.send('POST', '/studios', { name: 'A', payRules })).toMatchObject({
    status: 400,
    body: { message: 'Two pay rules cannot start on the same day.' },
  });
});

it('totals what was taught, and keeps it and the debt once archived', async () => {
  const ann = await server.signUp();
  const { id: studioId } = await ann.addStudio();
  const taught = { studioId, status: 'taught' };
  const { id } = await ann.addClass('2026-12-01 09:00', taught);
  await ann.addClass('2026-12-02 09:00', { ...taught, type: 'cover', rate: '40.50' });
  await ann.addClass('2026-12-03 09:00', { studioId, status: 'cancelled' });
  await ann.addClass('2027-02-01 09:00', { studioId });
  await ann.patch(`/studios/${studioId}`, { archived: true });

  expect(await ann.get(`/studios/${studioId}/totals`)).toEqual({
    taught: { count: 2, total: '70.50' },
    covers: { count: 1, total: '40.50' },
    firstTaughtAt: at('2026-12-01 09:00'),
  });
  expect((await ann.post('/invoices', { studioId, sessionIds: [id] })).total).toBe('30.00');
});
