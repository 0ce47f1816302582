import type { PATHS, TAB_PATHS } from '../mobile/src/navigation/paths';
import { publish } from '../server/src/testing/bookings';
import { clientOf } from '../server/src/testing/client';

type Route = keyof typeof PATHS | keyof typeof TAB_PATHS;

// Everyone and everywhere here is invented.
const STUDIO = 'The Llanfairpwllgwyngyllgogerychwyrndrobwll Wellness and Movement Centre';
const TITLE = 'Intermediate dynamic reformer with jumpboard and restorative stretching';
const PERSON = 'Alexandria Featherstonehaugh-Cholmondeley';
const EMAIL = 'alexandria.featherstonehaugh-cholmondeley@accounts.example.test';

async function addAwkwardClasses(instructor) {
  const studio = await instructor.addStudio({
    name: STUDIO,
    defaultRate: '123456.78',
    billingEmail: EMAIL,
  });
  const other = await instructor.addStudio({ name: 'Kiln', colour: '#F97316' });
  const add = (when, fields = {}) =>
    instructor.addClasses(when, { studioId: studio.id, title: TITLE, ...fields });
  const taught = [];
  for (const day of ['2026-11-02', '2026-11-09', '2026-11-16', '2026-12-14', '2027-01-04']) {
    taught.push(...(await add(`${day} 09:00`, { status: 'taught' })));
  }
  await add('2027-01-06 09:00', { until: '2027-01-20', isPublic: true });
  await add('2027-01-06 09:15', { studioId: other.id, type: 'cover', coveredFor: PERSON });
  await add('2027-01-06 09:30', { studioId: null, clientName: PERSON, rate: '9999.99' });
  await add('2027-01-07 18:00', { status: 'cancelled' });
  return { studioId: studio.id, classIds: taught.map(({ id }) => id) };
}

async function addOverdueInvoice(server, instructor, studioId, sessionIds) {
  await server.setClock('2026-12-01 12:00');
  const { id } = await instructor.post('/invoices', { studioId, sessionIds });
  await instructor.post(`/invoices/${id}/send`, { via: 'share' });
  await server.setClock('2027-01-06 12:00');
  await instructor.post('/payments', { invoiceId: id, amount: '100000.00', paidOn: '2027-01-05' });
  return id;
}

async function addClients(server, instructor) {
  await instructor.confirmAddress();
  const host = await publish(server.url, instructor, { displayName: PERSON, bio: TITLE });
  const event = await host.addEvent({ title: TITLE, venue: STUDIO, price: '12345.67' });
  const client = { clientName: PERSON, clientEmail: EMAIL };
  const ticket = await host.buy(event, client);
  await host.hold('2027-01-14 09:00', client);
  await clientOf(server.url).post(`/public/${host.handle}/follow`, { email: EMAIL });
  const mail = await clientOf(server.url).get('/stand-in/mail');
  const [following] = /following\/[\w-]+/.exec(JSON.stringify(mail));
  return { handle: host.handle, eventId: event.id, ticket, following };
}

/**
 * Gives an instructor very long names, large amounts and clashing classes, and returns the links
 * that show them on each route.
 */
export async function prepareTour(server, instructor): Promise<Record<Route, string[]>> {
  const { studioId, classIds } = await addAwkwardClasses(instructor);
  const invoiceId = await addOverdueInvoice(server, instructor, studioId, classIds.slice(0, 3));
  const { handle, eventId, ticket, following } = await addClients(server, instructor);
  return {
    Home: [''],
    Schedule: ['day', 'week', 'month', 'year'].map((view) => `schedule?view=${view}`),
    Invoices: ['invoices'],
    Earnings: ['earnings'],
    More: ['more'],
    ClassSearch: ['search'],
    ClassEditor: [`class-editor?id=${classIds.at(-1)}`],
    ClassDetail: [`classes/${classIds[0]}`],
    Confirm: ['confirm'],
    TimeOff: ['time-off'],
    NewInvoice: [`new-invoice?studioId=${studioId}`],
    MonthEnd: ['month-end'],
    InvoiceDetail: [`invoices/${invoiceId}`],
    AmendInvoice: [`invoices/${invoiceId}/amend`],
    PayerInvoices: [`payer-invoices?studioId=${studioId}`],
    Breakdown: ['breakdown'],
    OtherIncome: ['other-income?from=2027-01-01&to=2027-01-31'],
    Outlook: ['outlook'],
    ComingIn: ['coming-in'],
    WhatIf: ['what-if'],
    Insights: ['insights'],
    TaxYear: ['tax-year'],
    Studios: ['studios'],
    StudioDetail: [`studios/${studioId}`],
    StudioEditor: [`studio-editor?id=${studioId}`],
    ImportCalendar: ['import-calendar'],
    CalendarFeed: ['calendar-link'],
    Settings: ['settings'],
    BusinessDetails: ['settings/business'],
    Password: ['settings/password'],
    DeleteAccount: ['settings/delete-account'],
    Sync: ['sync'],
    ConfirmAddress: ['confirm-address'],
    SignInLink: ['sign-in-link'],
    ProfileEditor: ['profile'],
    Followers: ['followers'],
    Bookings: ['bookings'],
    Events: ['events'],
    EventDetail: [`events/${eventId}`],
    EventEditor: [`event-editor?id=${eventId}`],
    PublicProfile: [`@${handle}`],
    Book: [`book/${handle}`],
    ClientBooking: [`booking/${ticket.id}/${ticket.secret}`],
    Following: [following],
  };
}

/** Follows a link as the browser's forward button would, which is far quicker than loading it. */
export function turnTo(page, link) {
  return page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 50)));
  }, `/app/${link}`);
}
