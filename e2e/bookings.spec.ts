import jsQR from 'jsqr';
import sharp from 'sharp';
import { publish, publishedAt } from '../server/src/testing/bookings';
import { at, clientOf, lastLinkTo } from '../server/src/testing/client';
import { expectAccessible } from './checks';
import { field, press, shown } from './controls';
import { expect, test as base } from './fixtures';

/** A client on another device, signed out. */
const test = base.extend({
  client: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await context.clock.setSystemTime(at('2027-01-06 12:00'));
    await provide(await context.newPage());
    await context.close();
  },
});

async function fillInClient(page) {
  await field(page, 'Your name').fill('Cleo <i>Lee</i>');
  await field(page, 'Your e-mail').fill(' Cleo@Example.test ');
}

test('she publishes a profile, and a client follows its QR code, books and follows', async ({
  page,
  client,
  server,
  instructor,
  open,
}) => {
  const studio = await instructor.addStudio();
  await instructor.addClass('2027-01-11 09:00', {
    studioId: studio.id,
    title: 'Open flow',
    isPublic: true,
  });
  await instructor.confirmAddress();
  await clientOf(server.url).put('/stand-in/payments', { result: 'pending' });
  await publishedAt(server.url, { handle: 'taken' });

  await open('profile');
  await field(page, 'Handle').fill('taken');
  await page.getByRole('switch', { name: 'Published' }).click();
  await field(page, 'Bio').fill('<b>Strong</b> & calm');
  await field(page, 'Session price').fill('£60');
  await press(page, 'Add hours');
  const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add photo')]);
  await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer: photo });
  await expect(page.getByRole('img', { name: 'Profile photo' })).toBeVisible();
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(shown(page, '<b>Strong</b> & calm')).toBeVisible();
  await press(page, 'Save profile');
  await expect(shown(page, 'That handle is taken')).toBeVisible();
  await expectAccessible(page, 'Profile editor');
  await field(page, 'Handle').fill(' @Ann-Moves');
  await press(page, 'Save profile');

  const code = await page.getByRole('img', { name: 'QR code of your link' }).screenshot();
  const { data, info } = await sharp(code)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const link = jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
  expect(link).toBe(`${server.url}/@ann-moves`);
  await expectAccessible(page, 'Share');

  await client.goto(link);
  await expect(shown(client, 'Open flow')).toBeVisible();
  await expect(shown(client, '<b>Strong</b> & calm')).toBeVisible();
  await expectAccessible(client, 'Public profile');
  await press(client, 'Follow');
  await field(client, 'Your e-mail').fill('fan@example.test');
  await client.keyboard.press('Enter');
  await expect(shown(client, 'Thank you')).toBeVisible();
  await press(client, 'Close');

  await press(client, 'Book session');
  await expect(client.getByRole('radio', { name: /^\d\d:00/ })).toHaveText(['10:00', '11:00']);
  await client.getByRole('radio', { name: '10:00' }).click();
  await fillInClient(client);
  await expectAccessible(client, 'Booking form');
  await instructor.addClass('2027-01-11 10:30', { rate: '0', minutes: 15 });
  await press(client, 'Continue to pay');
  await expect(shown(client, 'That time is no longer free')).toBeVisible();
  await client.getByRole('radio', { name: '11:00' }).click();
  await press(client, 'Continue to pay');
  await press(client, 'Pay £60.00');
  await expect(client).toHaveTitle('Test checkout');
  await press(client, 'Pay £60.00');
  await expect(shown(client, 'You are booked')).toBeVisible();
  await expectAccessible(client, 'Confirmation');

  await client.goto((await lastLinkTo(server.url, 'fan@example.test')).href);
  await press(client, 'Confirm');
  await expect(shown(client, 'You follow Ann')).toBeVisible();
  await expectAccessible(client, 'Following');
  await open('followers');
  await expect(shown(page, 'fan@example.test')).toBeVisible();
  await expectAccessible(page, 'Followers');

  await open('bookings');
  await expect(page.getByRole('group', { name: 'Cleo <i>Lee</i>' })).toContainText(
    'Mon 11 Jan 2027, 11:00',
  );
  await expectAccessible(page, 'Session bookings');
  await press(page, 'Refund');
  await press(page, 'Cancel and refund');
  await expect(shown(page, 'Refunded')).toBeVisible();
  await client.goto((await lastLinkTo(server.url, 'fan@example.test')).href);
  await press(client, 'Unsubscribe');
  await expect(shown(client, 'You are unsubscribed')).toBeVisible();
});

test('a share link fetches one script, and nothing of the sign-in page', async ({
  client,
  server,
}) => {
  await publishedAt(server.url, { handle: 'ann' });
  const fetched = [];
  client.on('request', (request) => fetched.push(request.url()));
  await client.goto(`${server.url}/@ann`, { waitUntil: 'networkidle' });
  await expect(client.getByRole('button', { name: 'Book session' })).toBeVisible();
  expect(fetched.filter((url) => /\.(js|png)$/.test(url))).toEqual([
    expect.stringMatching(/index-\w+\.js$/),
  ]);
  await expect(client.locator('input')).toHaveCount(0);
});

test('an event survives a declined card, sells out, and frees a refunded seat', async ({
  page,
  client,
  server,
  instructor,
  open,
}) => {
  const ann = await publish(server.url, instructor);
  const setPayments = (result) => clientOf(server.url).put('/stand-in/payments', { result });

  await open('events');
  await press(page, 'Add event');
  await field(page, 'Title').fill('Breath workshop');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('button', { name: /16 January/ }).click();
  await field(page, 'Start').fill('10');
  await field(page, 'End').fill('9');
  await field(page, 'Capacity').fill('2');
  await field(page, 'Ticket price').fill('25');
  await press(page, 'Save event');
  await expect(shown(page, 'The end must be after the start.')).toBeVisible();
  await expectAccessible(page, 'Event editor');
  await field(page, 'End').fill('12:30');
  await press(page, 'Save event');
  await press(page, 'Publish');
  await expect(page.getByRole('group', { name: /Breath workshop.*Published/ })).toBeVisible();
  const [event] = (await ann.get('/events')).items;

  await setPayments('declined');
  await client.goto(`${server.url}/@${ann.handle}`);
  await press(client, 'Book a seat');
  await fillInClient(client);
  await client.context().setOffline(true);
  await press(client, 'Continue to pay');
  await expect(shown(client, 'needs a connection').first()).toBeVisible();
  await client.context().setOffline(false);
  await press(client, 'Continue to pay');
  await press(client, 'Pay £25.00');
  await expect(shown(client, 'Payment failed, no charge made')).toBeVisible();
  expect(await ann.get(`/events/${event.id}`)).toMatchObject({ confirmed: 0, seatsLeft: 2 });

  await press(client, 'Book again');
  await expect(field(client, 'Your name')).toHaveValue('Cleo <i>Lee</i>');
  await setPayments('confirmed');
  await ann.buy(event, { clientName: 'Bo' });
  await ann.buy(event, { clientName: 'Di' });
  await press(client, 'Continue to pay');
  await expect(client.getByRole('alert')).toHaveText('Sold out');
  await press(client, 'Back');
  await expect(shown(client, 'Sold out')).toBeVisible();
  await expect(client.getByRole('button', { name: 'Book a seat' })).toHaveCount(0);

  const listKept = page.waitForEvent('requestfinished', (sent) =>
    sent.url().includes('/bookings?eventId'),
  );
  await open();
  await listKept;
  await clientOf(server.url).put('/stand-in/faults', { fail: true });
  await page.getByRole('button', { name: /Breath workshop.*2 of 2 booked/ }).click();
  await expect(shown(page, '0 of 2 checked in')).toBeVisible();
  await clientOf(server.url).put('/stand-in/faults', {});
  await page.getByRole('checkbox', { name: 'Check in Bo' }).click();
  await expect(shown(page, '1 of 2 checked in')).toBeVisible();
  await expectAccessible(page, 'Event detail');
  await press(page.getByRole('group', { name: 'Di', exact: true }), 'Refund');
  await press(page, 'Cancel and refund');
  await expect(page.getByRole('group', { name: /1 of 2 booked/ })).toBeVisible();
  await open('events');
  await expect(page.getByRole('button', { name: /Breath workshop/ })).toBeVisible();
  await expectAccessible(page, 'Events');
});
