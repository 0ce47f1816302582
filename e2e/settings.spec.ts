import { PASSWORD } from '../server/src/testing/client';
import { expectAccessible } from './checks';
import { field, press } from './controls';
import { expect, test } from './fixtures';

/** Stands in for the browser's notifications, which headless Chromium cannot show or tap. */
const fakeNotifications = (page, permission) =>
  page.addInitScript((answer) => {
    globalThis.shown = [];
    globalThis.Notification = class {
      static permission = answer;
      static requestPermission = async () => answer;
      constructor(title, { body }) {
        globalThis.shown.push(Object.assign(this, { text: `${title}: ${body}` }));
      }
    };
  }, permission);

test('business details are kept, and so are the theme and accent', async ({
  page,
  open,
  instructor,
}) => {
  await instructor.patch('/account', { nextInvoiceNo: 7 });
  await fakeNotifications(page, 'denied');
  await open('settings');
  await page.getByRole('button', { name: /^Business details/ }).click();
  await field(page, 'Invoice prefix').fill('AB-');
  await field(page, 'Next invoice number').fill('3');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByText('Invoice numbers only rise. The next is 7 or more.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Next invoice number').fill('0120');
  await press(page, 'Save');
  await expect(field(page, 'Invoice prefix')).toBeHidden();
  expect(await instructor.get('/account')).toMatchObject({
    invoicePrefix: 'AB-',
    nextInvoiceNo: 120,
    defaultRate: null,
  });

  await page.getByRole('switch', { name: 'Overdue invoices' }).click();
  await expect(page.getByText(/Notifications are off for Classbook/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Overdue invoices' })).not.toBeChecked();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toHaveCSS(
    'background-color',
    'rgb(0, 125, 138)',
  );
  await expectAccessible(page);
});

test('a reminder follows its class, and opens it', async ({ page, open, instructor, server }) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClass('2027-01-06 13:00', {
    studioId,
    title: 'Dropped',
    status: 'cancelled',
  });
  await instructor.addClass('2027-01-06 13:00', { studioId, title: 'Reformer' });
  await fakeNotifications(page, 'granted');
  await open('settings');
  const registered = page.waitForResponse('**/push-tokens');
  await page.getByRole('switch', { name: 'Before each class' }).click();
  await page.getByRole('radio', { name: '15 min' }).click();
  expect((await registered).ok()).toBe(true);
  await page.waitForLoadState('networkidle');

  await server.setClock('2027-01-06 12:45');
  await expect
    .poll(() => page.evaluate(() => globalThis.shown.map(({ text }) => text)))
    .toEqual(['Reformer: In 15 minutes · Studio A']);
  await page.evaluate(() => globalThis.shown[0].onclick());
  await expect(page).toHaveURL(/\/classes\//);
});

test('deleting the account offers the export, takes the password and clears the device', async ({
  page,
  open,
  instructor,
}) => {
  await instructor.addStudio({ name: 'Lotus Rooms' });
  await open('settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  const download = page.waitForEvent('download');
  await press(page, 'Export my data');
  expect((await download).suggestedFilename()).toBe('classbook-export.zip');
  await expectAccessible(page);

  await field(page, 'Password').fill('not it');
  await press(page, 'Delete my account');
  await press(page, 'Delete everything');
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await press(page, 'Keep it');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Delete my account');
  await press(page, 'Delete everything');
  await expect(field(page, 'E-mail')).toBeVisible();
  expect((await instructor.send('GET', '/account')).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Lotus|example.test/);
});
