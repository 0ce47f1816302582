import ical from 'node-ical';
import { describe, expect, it } from 'vitest';
import { at } from '../../testing/client';
import { rowsOf } from '../../testing/database';
import { startServer } from '../../testing/server';
import { AS_CALENDAR, calendarOf, eventAt } from './testing/calendars';

const server = await startServer();

async function withStudio(fields = {}) {
  const ann = await server.signUp();
  const studio = await ann.addStudio(fields);
  const send = (file, query = '') =>
    ann.send('POST', `/calendar/import?studioId=${studio.id}${query}`, file, AS_CALENDAR);
  const classes = async () => (await ann.get('/sessions')).items;
  return { ann, studio, send, classes };
}

const weekly = (start, fields = {}) => eventAt(start, { RRULE: 'FREQ=WEEKLY', ...fields });

describe('importing', () => {
  it('makes a weekly rule a series with its move, and adds nothing the second time', async () => {
    const { send, classes } = await withStudio();
    const UID = 'tuesdays@calendar.example.test';
    const file = calendarOf(
      weekly('20270202T180000', { UID, RRULE: 'FREQ=WEEKLY;COUNT=3' }),
      eventAt('20270210T190000', { UID, 'RECURRENCE-ID': '20270209T180000Z' }),
      eventAt('20270214', { zone: ';VALUE=DATE', SUMMARY: 'Birthday', DURATION: null }),
    );
    expect((await send(file)).body).toMatchObject({
      added: 3,
      skipped: 1,
      reasons: [{ code: 'allDay', title: 'Birthday', count: 1 }],
    });
    const first = await classes();
    const { seriesId } = first[0];
    expect(seriesId).not.toBeNull();
    expect(first).toMatchObject([
      { start: at('2027-02-02 18:00'), seriesIndex: 0, moved: false, rate: '30.00' },
      { start: at('2027-02-10 19:00'), seriesIndex: 1, moved: true, seriesId },
      { start: at('2027-02-16 18:00'), seriesIndex: 2, status: 'scheduled', seriesId },
    ]);
    expect((await send(file)).body).toMatchObject({ added: 0, skipped: 4 });
    expect(await classes()).toEqual(first);
  });

  it('knows a class that she typed herself, or has since moved and renamed', async () => {
    const { ann, studio, send, classes } = await withStudio();
    await ann.addClass('2027-02-02 18:00', { studioId: studio.id, title: 'Reformer' });
    const file = calendarOf(
      weekly('20270202T180000', { SUMMARY: 'reformer @ Studio A', RRULE: 'FREQ=WEEKLY;COUNT=2' }),
    );
    expect((await send(file)).body).toMatchObject({ added: 1, skipped: 1 });
    const [start, end] = [at('2029-03-01 09:00'), at('2029-03-01 10:00')];
    await ann.patch(`/sessions/${(await classes())[1].id}`, { title: 'Barre', start, end });
    expect((await send(file)).body.added).toBe(0);
  });

  it('clips an endless rule to the start of this month and a year ahead', async () => {
    const { send, classes } = await withStudio();
    await send(calendarOf(weekly('20200102T090000', { RRULE: 'FREQ=DAILY' })));
    const starts = (await classes()).map(({ start }) => start);
    expect([starts[0], starts.at(-1)]).toEqual([at('2027-01-01 9:00'), at('2028-01-06 9:00')]);
  });

  it('makes a series of each weekday, split at 104', async () => {
    const { send, classes } = await withStudio();
    const file = calendarOf(weekly('20270201T090000', { RRULE: 'FREQ=WEEKLY;BYDAY=MO,TH' }));
    await send(file, '&to=2029-02-04');
    const all = await classes();
    const sizes = [...new Set(all.map(({ seriesId }) => seriesId))].map(
      (id) => all.filter(({ seriesId }) => seriesId === id).length,
    );
    expect(sizes).toEqual([104, 104, 1, 1]);
  });

  it('takes past classes as paid unless told otherwise', async () => {
    const file = calendarOf(weekly('20270104T090000', { RRULE: 'FREQ=WEEKLY;COUNT=2' }));
    const paid = await withStudio();
    await paid.send(file);
    expect(await paid.classes()).toMatchObject([
      { status: 'taught', paidDirectlyOn: '2027-01-04' },
      { status: 'scheduled', paidDirectlyOn: null },
    ]);
    expect((await paid.ann.get(`/invoices/billable?studioId=${paid.studio.id}`)).items).toEqual([]);

    const unpaid = await withStudio();
    await unpaid.send(file, '&pastPaid=false');
    expect((await unpaid.classes())[0]).toMatchObject({
      status: 'scheduled',
      paidDirectlyOn: null,
    });
  });

  it('leaves a past per-head class waiting for its headcount, and never bills it', async () => {
    const payRules = [{ kind: 'perHead', amount: '20', perHead: '3', threshold: 4 }];
    const { ann, send, classes } = await withStudio({ payRules });
    await send(calendarOf(eventAt('20270104T090000')));
    const [waiting] = await classes();
    expect(waiting).toMatchObject({ status: 'scheduled', rateSource: 'estimate' });
    await ann.patch(`/sessions/${waiting.id}`, { status: 'taught', headcount: 12 });
    expect(await classes()).toMatchObject([{ rate: '44.00', paidDirectlyOn: '2027-01-04' }]);
  });

  it('asks for a rate where there is none, and never makes one 0.00', async () => {
    const { send, classes } = await withStudio({ defaultRate: null });
    const file = calendarOf(eventAt('20270202T180000'));
    expect(await send(file)).toMatchObject({ status: 400, body: { field: 'rate' } });
    await send(file, '&rate=37.50');
    expect(await classes()).toMatchObject([{ rate: '37.50', rateSource: 'typed' }]);
  });

  it('previews groups, adds the chosen ones, and undoes all but the invoiced', async () => {
    const { ann, studio, classes } = await withStudio();
    await ann.addClass('2027-01-05 09:00', { title: 'Sam', rate: '50' });
    const file = calendarOf(
      weekly('20270104T090000', { LOCATION: 'Studio A', RRULE: 'FREQ=WEEKLY;COUNT=2' }),
      eventAt('20270301T090000', { SUMMARY: 'FLOW ', LOCATION: 'studio a' }),
      eventAt('20270105T090000', { LOCATION: 'The park' }),
    );
    const { groups } = await ann.post('/calendar/preview', file, AS_CALENDAR);
    expect(
      groups.map((one) => [one.title, one.place, one.occurrences.length, one.clashes]),
    ).toEqual([
      ['Flow', 'Studio A', 3, 0],
      ['Flow', 'The park', 1, 1],
    ]);
    expect(await classes()).toHaveLength(1);

    const chosen = [{ ...groups[0], studioId: studio.id, type: 'cover' }];
    const { ids } = await ann.post('/calendar/import/groups', { groups: chosen, pastPaid: false });
    await ann.patch(`/sessions/${ids[0]}`, { status: 'taught' });
    await ann.post('/invoices', { studioId: studio.id, sessionIds: [ids[0]] });
    expect(await ann.post('/calendar/import/undo', { ids })).toEqual({ removed: 2, kept: 1 });
    expect(await classes()).toMatchObject([{ type: 'cover' }, { title: 'Sam' }]);
  });

  it.each([
    ['', 400, 'That file is empty'],
    ['Subject,Start Date', 400, 'not a calendar'],
    ['PK\u0003\u0004', 400, '.zip file'],
    [calendarOf(weekly('20270101T000000', { RRULE: 'FREQ=SECONDLY' })), 413, 'over 10,000'],
  ])('refuses bad file %# with the reason', async (file, status, reason) => {
    const { send, classes } = await withStudio();
    const reply = await send(file);
    expect([reply.status, reply.body.message]).toEqual([status, expect.stringContaining(reason)]);
    expect(await classes()).toEqual([]);
  });

  it('refuses a file over 20 MB', async () => {
    const { send } = await withStudio();
    expect(await send(Buffer.alloc(20 * 2 ** 20 + 1))).toMatchObject({
      status: 413,
      body: { message: 'That is too large. The limit is 20 MB.' },
    });
  });
});

describe('the subscription link', () => {
  const open = ({ url }) => server.visitor.send('GET', new URL(url).pathname);

  it('lists classes without rates, notes, clients or cancellations', async () => {
    const { ann, studio, send } = await withStudio({ name: 'Tŷ Pilates, Bath' });
    const title = 'Flow; END:VEVENT';
    await ann.addClass('2027-07-06 09:30', {
      studioId: studio.id,
      type: 'cover',
      title,
      rate: '47.25',
    });
    await ann.addClass('2027-07-07 09:30', {
      rate: '47.25',
      clientName: 'Secret',
      notes: 'Secret',
    });
    await ann.addClass('2027-07-08 09:30', { studioId: studio.id, status: 'cancelled' });

    const { body, headers } = await open(await ann.post('/calendar/feed'));
    expect(headers.get('content-type')).toContain('text/calendar');
    expect(String(body)).not.toMatch(/47\.25|Secret/);
    const events = Object.values(ical.sync.parseICS(String(body))).filter(({ uid }) => uid);
    expect(events.map(({ summary, start }) => [summary, start.toISOString()])).toEqual([
      ['Flow; END:VEVENT (cover) · Tŷ Pilates, Bath', '2027-07-06T08:30:00.000Z'],
      ['Flow (private)', '2027-07-07T08:30:00.000Z'],
    ]);
    expect((await ann.get('/calendar/feed')).lastReadAt).toBe(at('2027-01-06 12:00'));
    expect((await send(body)).body).toMatchObject({ added: 0, skipped: 2 });
  });

  it('stops working once replaced or revoked, and is not stored', async () => {
    const ann = await server.signUp();
    const first = await ann.post('/calendar/feed');
    const second = await ann.post('/calendar/feed', undefined, { 'idempotency-key': 'once' });
    expect([(await open(first)).status, (await open(second)).status]).toEqual([404, 200]);
    expect(JSON.stringify(await rowsOf(server.db, ann.id))).not.toContain(
      second.url.split('/').at(-2),
    );
    await ann.delete('/calendar/feed');
    expect((await open(second)).status).toBe(404);
    expect(await ann.get('/calendar/feed')).toEqual({ createdAt: null, lastReadAt: null });
  });
});
