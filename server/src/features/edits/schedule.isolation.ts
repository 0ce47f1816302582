import { randomUUID } from 'node:crypto';

export async function seed(client, mark) {
  const studio = await client.addStudio({ name: mark });
  const fields = { studioId: studio.id, title: mark, until: '2027-01-18' };
  const session = await client.addClass('2027-01-04 09:00', fields);
  const timeOff = {
    id: randomUUID(),
    from: '2027-08-02',
    to: '2027-08-15',
    studioIds: [studio.id],
  };
  await client.post('/edits', { timeOff: [{ op: 'add', record: timeOff }] });
  return { studio, session, timeOff };
}

const newClass = (fields) => ({
  type: 'private',
  title: 'Mine',
  rate: '10',
  start: '2027-02-01T09:00:00Z',
  end: '2027-02-01T10:00:00Z',
  ...fields,
});

export const probes = {
  'GET /studios': () => [['/studios', undefined, 200]],
  'POST /studios': ({ studio }) => [['/studios', { id: studio.id, name: 'Mine' }, 201]],
  'GET /studios/:id': ({ studio }) => [[`/studios/${studio.id}`]],
  'PATCH /studios/:id': ({ studio }) => [[`/studios/${studio.id}`, { name: 'Mine' }]],
  'GET /time-off': () => [['/time-off', undefined, 200]],
  'GET /sessions': ({ studio, session }) => [
    ['/sessions', undefined, 200],
    ['/sessions?search=own', undefined, 200],
    [`/sessions?seriesId=${session.seriesId}`, undefined, 200],
    [`/sessions?studioId=${studio.id}`],
  ],
  'POST /sessions': ({ studio, session }) => [
    ['/sessions', newClass({ studioId: studio.id })],
    ['/sessions', newClass({ id: session.id }), 201],
  ],
  'GET /sessions/:id': ({ session }) => [[`/sessions/${session.id}`]],
  'PATCH /sessions/:id': ({ studio, session }, own) => [
    [`/sessions/${session.id}?scope=later`, { title: 'Mine' }],
    [`/sessions/${own.session.id}`, { studioId: studio.id }],
  ],
  'DELETE /sessions/:id': ({ session }) => [[`/sessions/${session.id}?scope=series`]],
  'POST /sync': ({ session }) => {
    const edit = { sessions: [{ op: 'update', record: session, set: { title: 'Mine' } }] };
    const request = { since: null, from: '2026-01', tags: { '2027-01': null } };
    return [['/sync', { ...request, edits: [{ id: randomUUID(), edit }] }, 200]];
  },
  'POST /edits': ({ studio, session, timeOff }, own) => [
    ['/edits', { studios: [{ op: 'update', record: studio, set: { name: 'Mine' } }] }],
    ['/edits', { sessions: [{ op: 'update', record: own.session, set: { studioId: studio.id } }] }],
    ['/edits', { sessions: [{ op: 'update', record: session, set: { title: 'Mine' } }] }, 409],
    ['/edits', { sessions: [{ op: 'remove', record: session }] }, 204],
    ['/edits', { timeOff: [{ op: 'add', record: timeOff }] }],
    ['/edits', { timeOff: [{ op: 'remove', record: timeOff }] }, 204],
  ],
};
