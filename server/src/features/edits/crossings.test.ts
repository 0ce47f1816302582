import { randomUUID } from 'node:crypto';
import { update } from '@classbook/core/edits/change';
import { planConfirmation } from '@classbook/core/sessions/confirm';
import { planReturn, planTimeOff } from '@classbook/core/sessions/planTimeOff';
import { LONDON, pricesOf } from '@classbook/core/testing/samples';
import { beforeEach, describe, expect, it } from 'vitest';
import { publish } from '../../testing/bookings';
import { at } from '../../testing/client';
import { startServer } from '../../testing/server';
import { openBooks } from '../invoices/testing/books';

const server = await startServer();
let books, ann;
beforeEach(async () => {
  await server.setClock('2027-01-06 12:00');
  books = await openBooks(server);
  ann = books.ann;
});
const classes = (query = '') => books.list(`/sessions?${query}`);
const earnings = (from, to) => ann.get(`/earnings?from=${from}&to=${to}`);

/** Sends edits as a device does, and fails unless every one is applied. */
async function sync(...edits) {
  const queued = edits.map((edit) => ({ id: randomUUID(), edit }));
  const reply = await ann.post('/sync', { edits: queued, since: null, from: '2027-01', tags: {} });
  expect(reply.refusal).toBeNull();
}

describe('a per-head series', () => {
  const payRules = [{ kind: 'perHead', amount: '20', perHead: '3', threshold: 4 }];
  let studio, series;
  const prices = async () =>
    (await classes(`studioId=${studio.id}`)).map(({ rate, rateSource }) => `${rate} ${rateSource}`);
  const confirming = (week, heads) => ({
    sessions: planConfirmation(
      [series[week]],
      new Map([[series[week].id, heads]]),
      pricesOf([studio]),
    ),
  });
  beforeEach(async () => {
    studio = await ann.addStudio({ name: 'Pulse', payRules });
    series = await ann.addClasses('2026-12-29 18:30', { studioId: studio.id, until: '2027-01-19' });
  });

  it('is estimated afresh as headcounts come in, but for a typed rate', async () => {
    await ann.patch(`/sessions/${series[3].id}`, { rate: '25' });
    await sync(confirming(0, 12));
    expect(await prices()).toEqual([
      '44.00 rule',
      '44.00 estimate',
      '44.00 estimate',
      '25.00 typed',
    ]);
    await ann.patch(`/sessions/${series[0].id}`, { headcount: 6 });
    expect((await earnings('2027-01-07', '2027-01-31')).forecast.total).toBe('51.00');
  });

  it.each([
    [8, ['44.00 rule', '32.00 rule', '38.00 estimate', '38.00 estimate']],
    [4, ['44.00 rule', '20.00 rule', '32.00 estimate', '32.00 estimate']],
  ])('takes %i heads from a device that still has the old estimate', async (heads, expected) => {
    await sync(confirming(0, 12), confirming(1, heads));
    expect(await prices()).toEqual(expected);
  });

  it('takes a rise by the day that a moved class is now on, and spares a taught one', async () => {
    await sync(confirming(0, 12));
    const moved = { start: at('2027-01-15 18:30'), end: at('2027-01-15 19:30') };
    await ann.patch(`/sessions/${series[2].id}`, moved);
    const rise = { ...payRules[0], from: '2027-01-14', perHead: '4' };
    await ann.patch(`/studios/${studio.id}`, { payRules: [...payRules, rise] });
    expect(await prices()).toEqual([
      '44.00 rule',
      '44.00 estimate',
      '52.00 estimate',
      '52.00 estimate',
    ]);
  });
});

it('takes time off around invoiced and booked classes, and gives it back', async () => {
  const invoice = await books.sent();
  await (await publish(server.url, ann, { sessionPrice: '60' })).buy('2027-01-07 09:00');
  await ann.addClass('2027-01-08 09:00', { clientName: 'Jo', rate: '50' });
  const forecast = async () => (await earnings('2027-01-04', '2027-01-10')).forecast.private;
  expect(await forecast()).toBe('110.00');

  const away = { id: randomUUID(), from: '2026-12-01', to: '2027-01-31', studioIds: null };
  await sync(planTimeOff(away, await classes(), LONDON));
  expect(await forecast()).toBe('60.00');
  expect(await books.reload(invoice)).toEqual(invoice);
  await sync(planReturn(away, await classes(), [away], LONDON));
  expect(await forecast()).toBe('110.00');
});

it('refuses an undo of Mark taught from a device that has not heard of the invoice', async () => {
  const [seen] = await classes();
  await books.draft();
  const edits = [{ id: randomUUID(), edit: { sessions: update(seen, { status: 'scheduled' }) } }];
  const { refusal } = await ann.post('/sync', { edits, since: null, from: '2027-01', tags: {} });
  expect(JSON.stringify(refusal)).toContain('This class is on an invoice');
  expect((await classes())[0].status).toBe('taught');
});

it('receives credit in the tax year that it was paid in, and its refund in the next', async () => {
  await server.setClock('2027-04-05 12:00');
  const first = await books.sent();
  await books.pay(first, '50');
  await server.setClock('2027-04-06 00:10');
  await books.act(first, 'void');
  await books.act(await books.sent([books.ids[0]]), 'apply-credit');
  await books.act(first, 'refund-credit');
  expect(await books.received('2026-04-06', '2027-04-05')).toBe('50.00');
  expect(await books.received('2027-04-06', '2028-04-05')).toBe('-20.00');
  expect((await earnings('2026-12-01', '2026-12-31')).paid.total).toBe('30.00');
});
