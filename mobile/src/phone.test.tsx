import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { readFileSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { SIGN_IN } from '../../server/src/stand-in/sample/cast';
import { api } from './data/client/api';
import { GRANT_KEY } from './data/client/grant';
import { SERVER_URL } from './device/addresses';
import { PATHS, TAB_PATHS } from './navigation/paths';
import { goBack, launch, openLink, untilLoaded } from './testing/phone';
import { fill, modals, press } from './testing/user';

// The tests are one story on one phone, each starting the app again.

const pending = Notifications.getAllScheduledNotificationsAsync;
const pendingFor = async (id) => (await pending()).filter(({ content }) => content.data.id === id);
const tapOn = (request) => ({ notification: { request } });
const heading = (name) => screen.findByRole('heading', { name });

async function launchAt(path) {
  launch();
  await screen.findByRole('tab', { name: 'Home' });
  await openLink(`classbook://${path}`);
}

function fileHolding(name, bytes) {
  const file = new File('file:///picked', name);
  file.write(new Uint8Array(bytes));
  return { assets: [{ uri: file.uri, name, size: bytes.length }] };
}

function lastMailed(pattern) {
  return waitFor(async () => {
    const mail = JSON.stringify(await api.get('/stand-in/mail'));
    return [...mail.matchAll(pattern)].at(-1)[1];
  });
}

/** What each route's path needs, from the sample instructor's records. */
async function sampleLinks() {
  const first = async (list, params?) => (await api.get(list, params)).items[0];
  const [session, studio, event, invoices] = await Promise.all([
    first('/sessions', { from: '2027-01-07', to: '2027-01-07' }),
    first('/studios'),
    first('/events'),
    api.getAll('/invoices'),
  ]);
  const invoice = invoices.find(({ status }) => status === 'draft');
  const client = { clientName: 'Jo Bell', clientEmail: 'jo@example.test' };
  const booking = await api.post('/bookings', {
    handle: 'maya',
    kind: 'event',
    eventId: event.id,
    ...client,
  });
  await api.post('/public/maya/follow', { email: client.clientEmail });
  await api.post('/auth/confirmation');
  await api.post('/auth/confirmation/use', { token: await lastMailed(/token=([\w-]+)/g) });
  const following = await lastMailed(/(following\/[\w-]+)/g);
  return {
    PublicProfile: '@maya',
    Book: 'book/maya',
    ClientBooking: `booking/${booking.id}/${booking.secret}`,
    Following: following,
    ClassDetail: `classes/${session.id}`,
    StudioDetail: `studios/${studio.id}`,
    InvoiceDetail: `invoices/${invoice.id}`,
    AmendInvoice: `invoices/${invoice.id}/amend`,
    NewInvoice: `new-invoice?studioId=${studio.id}`,
    PayerInvoices: `payer-invoices?studioId=${studio.id}`,
    EventDetail: `events/${event.id}`,
  };
}

it('opens a share link for a stranger, and keeps a sign-in in the secure store', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`${SERVER_URL}/@maya`);
  launch();
  await screen.findByText(/^Reformer, Pilates and strength/);
  screen.unmount();

  launch();
  await fill('E-mail', SIGN_IN.email);
  await fill('Password', SIGN_IN.password);
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Home' });
  expect(JSON.parse(await getItemAsync(GRANT_KEY))).toHaveProperty('token');
});

it('opens every route with no error or warning', async () => {
  await launchAt('');
  const links = { ...TAB_PATHS, ...PATHS, ...(await sampleLinks()) };
  for (const [name, path] of Object.entries(links)) {
    expect(path).not.toContain(':');
    await openLink(`classbook://${path}`);
    await untilLoaded();
    const isShown = ({ props }) => props.route?.name === name && props.navigation?.isFocused();
    expect([name, screen.UNSAFE_root.findAll(isShown, { deep: false }).length]).toEqual([name, 1]);
    expect([
      name,
      screen.queryAllByText(/could not be loaded|not found|^Not on this/).length,
    ]).toEqual([name, 0]);
    await openLink('classbook://more');
  }
});

it('draws each calendar view, and asks over the quick actions', async () => {
  await launchAt('schedule');
  for (const view of ['Year', 'Month', 'Week', 'Day']) {
    await press(view, 'radio');
    await untilLoaded();
  }
  const [block] = await screen.findAllByTestId('class-block');
  fireEvent(block, 'accessibilityAction');
  await press('Cancel class');
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Mark cancelled');
  await waitFor(() => expect(modals()).toHaveLength(0));
  await screen.findByRole('button', { name: 'Undo' });
});

it('asks before going back loses what was typed', async () => {
  await launchAt('studio-editor');
  await fill('Studio name', 'Half typed');
  await goBack();
  await heading('Discard your changes?');
  await (Platform.OS === 'ios' ? press('Keep editing') : goBack());
  expect(screen.getByLabelText('Studio name')).toHaveDisplayValue('Half typed');
  await goBack();
  await press('Discard');
  await screen.findByRole('tab', { name: 'Home' });
});

it('leaves the avatar alone when photos are denied, and uploads one when allowed', async () => {
  await launchAt('profile');
  await press('Edit', 'radio');
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await press('Add photo');
  await screen.findByText(/may not open your photos/);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(screen.queryByLabelText('Profile photo')).toBeNull();

  const photo = fileHolding('me.png', readFileSync('assets/favicon.png'));
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(photo);
  await press('Add photo');
  await screen.findByRole('button', { name: 'Remove photo' });
});

it('says when the file picker fails, and reads a calendar that it gives', async () => {
  await launchAt('import-calendar');
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Failed to read the document.'));
  await press('Choose an .ics file');
  await screen.findByText('Failed to read the document.');

  const event = 'UID:1\nSUMMARY:Sunrise Barre\nDTSTART:20270110T070000Z\nDTEND:20270110T080000Z';
  const calendar = `BEGIN:VCALENDAR\nVERSION:2.0\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR\n`;
  jest.mocked(getDocumentAsync).mockResolvedValueOnce(fileHolding('a.ics', Buffer.from(calendar)));
  await press('Choose an .ics file');
  await screen.findByText('Sunrise Barre');
});

describe('reminders', () => {
  it('stay off when notifications are denied', async () => {
    await launchAt('settings');
    jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce({ granted: false });
    await press('Before each class', 'switch');
    await screen.findByText(/^Notifications are off/);
    expect(screen.getByRole('switch', { name: 'Before each class' })).not.toBeChecked();
    expect(await pending()).toEqual([]);
  });

  it('stop at 64, open their class when tapped, and follow an edit', async () => {
    await launchAt('settings');
    await press('Before each class', 'switch');
    await waitFor(async () => expect(await pending()).toHaveLength(64));
    const [next] = await pending();
    const { id } = next.content.data;
    const { start, title } = await api.get(`/sessions/${id}`);
    expect(next.trigger.date.getTime()).toBe(Date.parse(start) - 30 * 60_000);

    const [onTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
      .lastCall;
    await act(async () => onTap(tapOn(next)));
    await screen.findByText(title);
    await press('Edit class');
    await fill('Start', '21:00');
    await press('Save class');
    await waitFor(async () => {
      const times = (await pendingFor(id)).map(({ trigger }) => trigger.date.toISOString());
      expect(times).toEqual([`${start.slice(0, 10)}T20:30:00.000Z`]);
    });
    expect(await pending()).toHaveLength(64);
  });

  it('outlive the app, start it at their class, and end at signing out', async () => {
    const [next] = await pending();
    expect(await pending()).toHaveLength(64);
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapOn(next));
    launch();
    await screen.findByRole('button', { name: 'Edit class' });

    // The system goes on offering a link that once started the app.
    jest.mocked(Linking.getInitialURL).mockResolvedValue('classbook://@maya');
    await openLink('classbook://more');
    await press('Sign out');
    await press(/^(Sync and s|S)ign out$/);
    await screen.findByRole('button', { name: 'Create account' });
    await waitFor(async () => expect(await pending()).toEqual([]));
    expect(await getItemAsync(GRANT_KEY)).toBeNull();
  });
});
