import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { at } from '../../testing/client';
import { startServer } from '../../testing/server';

const server = await startServer();
let ann, studioId;
beforeEach(async () => {
  ann = await server.signUp();
  studioId = (await ann.addStudio()).id;
});
const list = async (query = '') => (await ann.get(`/sessions?${query}`)).items;
const aClass = (fields = {}) => ({
  type: 'studio',
  studioId,
  title: 'Flow',
  start: at('2027-01-04 09:00'),
  end: at('2027-01-04 10:00'),
  ...fields,
});

describe('adding', () => {
  it('stores a series just as it answered, at the studio’s rate', async () => {
    const series = await ann.addClasses('2027-03-16 18:30', { studioId, until: '2027-04-06' });
    expect(series.map(({ rate }) => rate)).toEqual(['30.00', '30.00', '30.00', '30.00']);
    expect(await list()).toEqual(series);
  });

  it.each([
    [{ end: at('2027-01-04 08:00') }, 'end', /after the start/],
    [{ studioId: null }, 'studioId', /needs a studio/],
    [{ repeat: { rule: 'weekly', untilDate: '2029-01-01' } }, 'untilDate', /at most 104/],
    [{ rate: '12.345' }, 'rate', /two decimal places/],
    [{ title: undefined }, 'title', /required/],
    [{ type: 'party' }, 'type', /one of: studio, cover, private/],
  ])('refuses %j and names the cause', async (fields, field, message) => {
    const { status, body } = await ann.send('POST', '/sessions', aClass(fields));
    expect([status, body.field]).toEqual([400, field]);
    expect(body.message).toMatch(message);
    expect(await list()).toEqual([]);
  });

  it('applies a write once when its reply was lost', async () => {
    const series = aClass({ repeat: { rule: 'weekly', untilDate: '2027-01-25' } });
    const post = (body) => ann.send('POST', '/sessions', body, { 'idempotency-key': 'k1' });
    await server.visitor.put('/stand-in/faults', { loseReply: true });
    await expect(post(series)).rejects.toThrow();
    await server.visitor.put('/stand-in/faults', {});
    const repeats = await Promise.all([post(series), post(series)]);
    expect(await list()).toHaveLength(4);
    for (const { body } of repeats) expect(body.items).toEqual(await list());
    expect((await post(aClass())).status).toBe(409);
  });
});

describe('listing', () => {
  it('takes inclusive dates in the home zone, or the one asked for', async () => {
    await ann.addClass('2027-07-01 00:30', { studioId });
    expect(await list('from=2027-07-01&to=2027-07-01')).toHaveLength(1);
    expect(await list('from=2027-07-01&to=2027-07-01&timeZone=UTC')).toHaveLength(0);
  });

  it.each(['oldest', 'newest'])('pages through equal starts, %s first', async (order) => {
    for (let count = 0; count < 5; count++) await ann.addClass('2027-01-04 09:00', { studioId });
    const seen = [];
    let cursor = '';
    do {
      const page = await ann.get(
        `/sessions?limit=2&order=${order}${cursor && `&cursor=${cursor}`}`,
      );
      seen.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen).toEqual(await list(`order=${order}`));
    expect(seen).toHaveLength(5);
  });

  it('searches titles, names and studios, whatever the case or accents', async () => {
    await ann.addClass('2027-01-04', { studioId, type: 'cover', coveredFor: 'Zoë', title: '100%' });
    await ann.addClass('2027-01-05', { rate: '50', clientName: 'Émile\u0000' });
    const found = async (text) => (await list(`search=${encodeURIComponent(text)}`)).length;
    expect(await Promise.all(['ZOE', 'emile', 'studio a', '%', '_'].map(found))).toEqual([
      1, 1, 1, 1, 0,
    ]);
  });

  it('finds what is outstanding', async () => {
    const [taught, unconfirmed] = await ann.addClasses('2026-12-28', {
      studioId,
      until: '2027-01-11',
    });
    await ann.patch(`/sessions/${taught.id}`, { status: 'taught' });
    await ann.addClass('2026-12-01', { studioId, status: 'taught', paidDirectlyOn: '2026-12-01' });
    const ids = async (only) => (await list(`only=${only}`)).map(({ id }) => id);
    expect(await ids('billable')).toEqual([taught.id]);
    expect(await ids('outstanding')).toEqual([taught.id, unconfirmed.id]);
  });
});

describe('changing', () => {
  it('will not mark a class taught before it starts', async () => {
    const { id } = await ann.addClass('2027-01-06 12:01', { studioId });
    expect((await ann.send('PATCH', `/sessions/${id}`, { status: 'taught' })).status).toBe(409);
  });

  it('merges by field and refuses a stale base', async () => {
    const { id } = await ann.addClass('2027-01-04 09:00', { studioId });
    const patch = (body) => ann.send('PATCH', `/sessions/${id}`, body);
    await patch({ status: 'taught', base: { status: 'scheduled' } });
    await patch({ rate: '45', base: { rate: '30.00' } });
    expect((await patch({ rate: '50', base: { rate: '30.00' } })).status).toBe(409);
    expect(await list()).toMatchObject([{ status: 'taught', rate: '45.00' }]);
  });

  it('changes and deletes later classes, leaving taught ones', async () => {
    const series = await ann.addClasses('2027-01-04 09:00', { studioId, until: '2027-01-25' });
    await ann.patch(`/sessions/${series[0].id}`, { status: 'taught' });
    await ann.patch(`/sessions/${series[2].id}?scope=later`, { rate: '35' });
    expect((await list()).map(({ rate }) => rate)).toEqual(['30.00', '30.00', '35.00', '35.00']);
    await ann.delete(`/sessions/${series[2].id}?scope=series`);
    expect(await list()).toMatchObject([{ id: series[0].id }]);
  });
});

describe('an edit', () => {
  it('is applied whole or not at all', async () => {
    const [past, future] = await ann.addClasses('2027-01-04 09:00', {
      studioId,
      until: '2027-01-11',
    });
    const sessions = [past, future].map((record) => ({
      op: 'update',
      record,
      set: { status: 'taught' },
    }));
    expect((await ann.send('POST', '/edits', { sessions })).status).toBe(409);
    expect(await list()).toEqual([past, future]);
  });

  it('cannot claim that a class was booked and paid', async () => {
    const model = await ann.addClass('2027-01-04 09:00', { studioId });
    const record = { ...model, id: randomUUID(), bookedAmount: '99.00' };
    await ann.post('/edits', { sessions: [{ op: 'add', record }] });
    expect((await ann.get(`/sessions/${record.id}`)).bookedAmount).toBeNull();
  });
});
