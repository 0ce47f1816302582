import { clientOf, PASSWORD } from '../server/src/testing/client';
import { expect, test } from './fixtures';

const EMAIL = 'maya@example.test';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const field = (page, label) => page.getByLabel(label, { exact: true });

async function enter(page, button, password = PASSWORD) {
  await field(page, 'E-mail').fill(EMAIL);
  await field(page, 'Password').fill(password);
  await press(page, button);
}

test('sign-up leads through onboarding, which keeps each answer', async ({ page, server }) => {
  await page.goto(`${server.url}/app/`);
  await enter(page, 'Create account', 'short');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await enter(page, 'Create account');

  await field(page, 'Display name').fill('Maya Okafor');
  await press(page, 'Next');
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByText('Euro (EUR)').click();
  await press(page, 'Next');
  await field(page, 'Default rate').fill('lots');
  await press(page, 'Next');
  await expect(page.getByText('Enter an amount such as 37.50.')).toBeVisible();
  await field(page, 'Default rate').fill('37,5');
  await press(page, 'Next');
  await field(page, 'Studio name').fill('Reform House');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await press(page, 'Next');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  const { token } = await clientOf(server.url).post('/auth/sign-in', {
    email: EMAIL,
    password: PASSWORD,
  });
  const maya = clientOf(server.url, token);
  expect(await maya.get('/account')).toMatchObject({
    displayName: 'Maya Okafor',
    currency: 'EUR',
    defaultRate: '37.50',
    onboarded: true,
  });
  await expect
    .poll(async () => (await maya.get('/studios')).items)
    .toMatchObject([{ name: 'Reform House', colour: '#2563EB' }]);
});

test('acceptance 1: a new account has an empty schedule and 0.00 on Home', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/app/`);
  await enter(page, 'Create account');
  for (const step of [1, 2, 3, 4]) {
    await expect(page.getByLabel(`Step ${step} of 4`)).toBeVisible();
    await press(page, 'Skip');
  }
  await expect(page.getByText('£0.00', { exact: true }).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByText('Add your first class').last()).toBeVisible();
});

test('a wrong password says so and keeps what was typed', async ({ page, server }) => {
  await clientOf(server.url).post('/auth/sign-up', { email: EMAIL, password: PASSWORD });
  await page.goto(`${server.url}/app/`);
  await enter(page, 'Sign in', 'not the password');
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(EMAIL);
  await enter(page, 'Sign in');
  await expect(field(page, 'Display name')).toBeVisible();
});

test('Settings asks before losing what was typed, and saves it', async ({
  page,
  open,
  instructor,
}) => {
  await open('more');
  await page.getByRole('button', { name: /^Settings/ }).click();
  await field(page, 'Invoice prefix').fill('AB-');
  await field(page, 'Bank details').fill('Sort code 00-00-00');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(field(page, 'Invoice prefix')).toBeHidden();
  expect(await instructor.get('/account')).toMatchObject({
    invoicePrefix: 'AB-',
    bankDetails: 'Sort code 00-00-00',
    defaultRate: null,
  });
});

test('signing out offers to sync or discard queued edits', async ({ page, open }) => {
  await open('more');
  await page.route('**/edits', (route) => route.abort());
  await page.getByRole('button', { name: /^Studios/ }).click();
  await page.getByRole('button', { name: /^Add/ }).first().click();
  await page.getByRole('textbox').first().fill('Lotus');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('button', { name: /^Save/ })).toBeHidden();
  await press(page, 'Back');

  await press(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Discard and sign out' })).toBeVisible();
  await press(page, 'Sync and sign out');
  await expect(page.getByRole('dialog').getByText(/needs a connection/)).toBeVisible();
  await page.unroute('**/edits');
  await press(page, 'Sync and sign out');
  await expect(field(page, 'E-mail')).toBeVisible();
});
