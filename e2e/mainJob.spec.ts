import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { textOf } from '../server/src/features/invoices/testing/pdfText';
import { at, PASSWORD } from '../server/src/testing/client';
import { emptyDatabase } from '../server/src/testing/database';
import { startProgram } from '../server/src/testing/program';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const fill = (page, name, text) => page.getByLabel(name, { exact: true }).fill(text);
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function enter(page, url, action) {
  await page.clock.setSystemTime(at('2026-03-11 12:00'));
  await page.goto(url);
  await fill(page, 'E-mail', 'maya@example.test');
  await fill(page, 'Password', PASSWORD);
  await button(page, action).click();
}

async function addClass(page, { type, studio, title, start, rate }, more = async () => {}) {
  await button(page, 'Add class').click();
  await choose(page, type);
  if (studio) {
    await button(page, /^Studio: /).click();
    await choose(page, studio);
  }
  await fill(page, 'Title', title);
  await fill(page, 'Start', start);
  await fill(page, 'Rate', rate);
  await more();
  await button(page, 'Save class').click();
  await expect(button(page, 'Save class')).toBeHidden();
}

async function expectFigures(page) {
  await openTab(page, 'Earnings');
  await choose(page, 'Month');
  for (const name of ['Actual: £125.00', 'Forecast: £60.00', 'Paid: £50.00']) {
    await expect(button(page, name)).toBeVisible();
  }
}

test('the main job runs on the real server, and is all there after it is killed', async ({
  page,
  browser,
}) => {
  test.slow();
  const { settings, drop } = await emptyDatabase();
  let server = await startProgram('classbook', settings);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  try {
    await enter(page, server.url, 'Create account');
    for (const step of [1, 2, 3, 4]) {
      await expect(page.getByLabel(`Step ${step} of 4`)).toBeVisible();
      await button(page, 'Skip').click();
    }

    await openTab(page, 'More');
    await button(page, /^Studios/).click();
    for (const [name, colour] of [
      ['Studio A', 'Red'],
      ['Studio B', 'Blue'],
    ]) {
      await button(page, 'Add studio').click();
      await fill(page, 'Studio name', name);
      await choose(page, colour);
      await button(page, 'Save studio').click();
      await expect(button(page, 'Save studio')).toBeHidden();
    }
    await button(page, 'Back').click();

    await openTab(page, 'Schedule');
    const weekly = {
      type: 'Studio class',
      studio: 'Studio A',
      title: 'Mat',
      start: '7',
      rate: '30',
    };
    await addClass(page, weekly, async () => {
      await choose(page, 'Weekly');
      await choose(page, 'Until a date');
      await button(page, /^Until: /).click();
      await page.getByTestId('calendar.day_2026-03-25').click();
    });
    await addClass(page, {
      type: 'Cover',
      studio: 'Studio A',
      title: 'Barre',
      start: '9',
      rate: '45',
    });
    await addClass(page, { type: 'Private', title: 'One to one', start: '11', rate: '50' });
    await expect(page.getByTestId('class-block').filter({ visible: true })).toHaveCount(5);

    await openTab(page, 'Home');
    await button(page, /^Confirm/).click();
    await button(page, 'Mark 3 taught').click();
    await openTab(page, 'Invoices');
    await button(page, 'Invoice Studio A, 2 classes, £75.00').click();
    await button(page, 'Create draft').click();
    await button(page, 'Send').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Go on without').click(),
    ]);
    const pdf = new Uint8Array(await readFile(await download.path()));
    expect(await textOf(pdf)).toContain('£75.00');
    await button(page, 'Record payment').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('50');
    await button(page, 'Save payment').click();
    await expect(page.getByTestId('invoice-status')).toHaveText('Part paid');
    await button(page, 'Back').click();
    await expectFigures(page);
    expect(errors).toEqual([]);

    await server.stop();
    server = await startProgram('classbook', settings);
    const otherDevice = await browser.newPage();
    await enter(otherDevice, server.url, 'Sign in');
    await expectFigures(otherDevice);
    await otherDevice.close();
  } finally {
    await server.stop();
    await drop();
  }
});
