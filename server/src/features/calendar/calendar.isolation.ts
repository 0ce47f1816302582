import { AS_CALENDAR, calendarOf, eventAt } from './testing/calendars';

export const open = ['GET /calendar/feeds/:secret/classbook.ics'];

export async function seed(client) {
  await client.post('/calendar/feed');
  return {};
}

// The UID under which the subscription link would publish the other instructor's class.
const fileNaming = ({ id }) => calendarOf(eventAt('20270202T180000', { UID: `${id}@classbook` }));
const groupAt = (studio, { id, start, end }) => ({
  groups: [{ title: 'Mine', studioId: studio.id, occurrences: [{ id, start, end, weekly: null }] }],
});

export const probes = {
  'POST /calendar/preview': ({ session }) => [
    ['/calendar/preview', fileNaming(session), 200, AS_CALENDAR],
  ],
  'POST /calendar/import': ({ studio, session }, own) => [
    [`/calendar/import?studioId=${studio.id}`, fileNaming(session), 404, AS_CALENDAR],
    [`/calendar/import?studioId=${own.studio.id}`, fileNaming(session), 200, AS_CALENDAR],
  ],
  'POST /calendar/import/groups': ({ studio, session }, own) => [
    ['/calendar/import/groups', groupAt(studio, session)],
    ['/calendar/import/groups', groupAt(own.studio, session), 200],
  ],
  'POST /calendar/import/undo': ({ session }) => [
    ['/calendar/import/undo', { ids: [session.id] }, 200],
  ],
  'GET /calendar/feed': () => [['/calendar/feed', undefined, 200]],
  'POST /calendar/feed': () => [['/calendar/feed', undefined, 201]],
  'DELETE /calendar/feed': () => [['/calendar/feed', undefined, 204]],
};
