import { clientOf, lastLinkTo, PASSWORD } from '../server/src/testing/client';
import { expectAccessible } from './checks';
import { field, press, shown } from './controls';
import { expect, test } from './fixtures';

const EMAIL = 'maya@example.test';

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
  await expect(shown(page, /^£0\.00$/).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(shown(page, 'Add your first class')).toBeVisible();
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

test('signing out offers to sync or discard queued edits', async ({ page, open }) => {
  await open('more');
  await page.getByRole('button', { name: /^Studios/ }).click();
  await page.getByRole('button', { name: /^Add/ }).first().click();
  await page.context().setOffline(true);
  await page.getByRole('textbox').first().fill('Lotus');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('button', { name: /^Save/ })).toBeHidden();
  await press(page, 'Back');

  await press(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Discard and sign out' })).toBeVisible();
  await press(page, 'Sync and sign out');
  await expect(page.getByRole('dialog').getByText(/needs a connection/)).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'Sync and sign out');
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('a link outlives a mail scanner, signs in on a press, and works once', async ({
  page,
  server,
  browser,
}) => {
  await page.goto(`${server.url}/app/`);
  await press(page, 'E-mail me a link instead');
  await expect(page.getByText(/^Enter an e-mail address/)).toBeVisible();
  await field(page, 'E-mail').fill(EMAIL);
  await press(page, 'E-mail me a link instead');
  await expect(page.getByText(/A link is on its way/)).toBeVisible();
  await expectAccessible(page);
  const link = (await lastLinkTo(server.url, EMAIL)).href;

  for (const method of ['HEAD', 'GET', 'GET'])
    expect((await fetch(link, { method })).status).toBe(200);
  const scanner = await (await browser.newContext()).newPage();
  await scanner.goto(link);
  await expect(scanner.getByRole('button', { name: 'Continue' })).toBeVisible();

  await page.goto(link);
  await press(page, 'Continue');
  await expect(field(page, 'Display name')).toBeVisible();
  await press(scanner, 'Continue');
  await expect(scanner.getByText(/has been used or has expired/)).toBeVisible();
  await expectAccessible(scanner);
  await scanner.context().close();
});

test('a forgotten password is replaced through a link', async ({ page, server, instructor }) => {
  await page.goto(`${server.url}/app/`);
  await field(page, 'E-mail').fill(instructor.email);
  await press(page, 'Forgotten password');
  await expect(page.getByText(/A link is on its way/)).toBeVisible();
  await page.goto((await lastLinkTo(server.url, instructor.email)).href);
  await press(page, 'Continue');
  await field(page, 'New password').fill('a better password');
  await expectAccessible(page);
  await press(page, 'Save password');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  const credentials = { email: instructor.email, password: 'a better password' };
  expect(await clientOf(server.url).post('/auth/sign-in', credentials)).toHaveProperty('token');
});

test('a confirmation link waits for her to sign in', async ({ page, server, instructor }) => {
  await instructor.post('/auth/confirmation');
  await page.goto((await lastLinkTo(server.url, instructor.email)).href);
  await field(page, 'E-mail').fill(instructor.email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await press(page, 'Confirm');
  await expect(page.getByText('Address confirmed')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Done');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await instructor.get('/account')).emailConfirmed).toBe(true);
});
