import type { Locator, Page } from '@playwright/test';
import { expect, test } from './fixtures';

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const statusesOf = async (instructor) =>
  (await instructor.get('/sessions')).items.map(({ status }) => status);

test('the four views share one selected day and total their period', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio({ colour: '#2563EB' });
  await instructor.addClasses('2027-01-07 09:00', { studioId, until: '2027-02-04' });
  await instructor.addClass('2027-01-14 11:00', { studioId, type: 'cover', title: 'Barre' });
  await instructor.addClass('2027-01-14 13:00', { title: 'One to one', rate: '50.00' });
  await instructor.addClass('2027-01-14 18:00', { studioId, status: 'cancelled' });
  await open('schedule');
  const totals = page.getByTestId('period-totals');

  await expect(totals).toHaveText(/^6 classes6 h£200\.00$/);
  await expect(page.getByTestId('class-block').first()).toHaveCSS(
    'background-color',
    'rgb(37, 99, 235)',
  );
  const busyDay = button(page, 'Thursday 14 January 2027, 3 classes');
  await expect(busyDay.getByTestId('cover-badge')).toBeVisible();
  await expect(busyDay.getByTestId('private-badge')).toBeVisible();
  await expect(busyDay).toContainText('+1');

  await busyDay.click();
  await expect(button(page, /^Barre, /)).toBeVisible();
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(shown(page, '11 – 17 Jan 2027')).toBeVisible();
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(totals).toContainText('£110.00');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(totals).toContainText('£230.00');
  await button(page, 'February 2027, 1 class, £30.00').click();
  await expect(page.getByTestId('class-block')).toHaveCount(1);

  await button(page, 'Next').click();
  await expect(totals).toContainText('0 classes');
  await expect(shown(page, 'Add your first class')).toBeHidden();
  await button(page, 'Today').click();
  await expect(shown(page, 'January 2027')).toBeVisible();
});

test('acceptance 12: the cover request is disabled and labelled Coming soon', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClass('2027-01-06 18:00', { studioId });
  await open('schedule');
  await button(page, /^Flow, /).click();

  await expect(button(page, /^Request a cover/)).toBeDisabled();
  await expect(button(page, /^Request a cover/)).toContainText('Coming soon');
});

test('a class cannot be marked taught before it starts, but can be cancelled', async ({
  page,
  instructor,
  open,
}) => {
  const { id } = await instructor.addClass('2027-01-06 18:00', { rate: '40.00' });
  await open(`classes/${id}`);
  await expect(button(page, 'Mark taught')).toBeDisabled();
  await expect(shown(page, 'You can mark this class taught once it starts.')).toBeVisible();

  await button(page, 'Cancel class').click();
  await button(page, 'Mark cancelled').click();
  await expect.poll(() => statusesOf(instructor)).toEqual(['cancelled']);
  await button(page, 'Restore class').click();
  await expect.poll(() => statusesOf(instructor)).toEqual(['scheduled']);
});

test('marking a class taught can be undone until it is invoiced', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const { id } = await instructor.addClass('2027-01-05 09:00', { studioId });
  await open(`classes/${id}`);
  for (const [action, status] of [
    ['Mark taught', 'taught'],
    ['Undo taught', 'scheduled'],
    ['Mark taught', 'taught'],
  ] as const) {
    await button(page, action).click();
    await expect.poll(() => statusesOf(instructor)).toEqual([status]);
  }

  const invoice = await instructor.post('/invoices', { studioId, sessionIds: [id] });
  await page.reload();
  await expect(button(page, 'Undo taught')).toBeDisabled();
  await button(page, 'View invoice').click();
  await expect(page).toHaveURL(new RegExp(`invoices/${invoice.id}`));
});

test('past classes are confirmed together, leaving out any unticked', async ({
  page,
  instructor,
  open,
}) => {
  await instructor.addClasses('2026-12-22 09:00', { rate: '40.00', until: '2027-01-12' });
  await open('confirm');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);

  await page.getByRole('checkbox', { name: /29 Dec/ }).click();
  await button(page, 'Mark 2 taught').click();
  await expect
    .poll(() => statusesOf(instructor))
    .toEqual(['taught', 'scheduled', 'taught', 'scheduled']);

  await page.getByRole('checkbox', { name: /29 Dec/ }).click();
  await button(page, 'Not taught').click();
  await button(page, 'Mark cancelled').click();
  await expect(shown(page, 'Nothing to confirm')).toBeVisible();
  await expect
    .poll(() => statusesOf(instructor))
    .toEqual(['taught', 'cancelled', 'taught', 'scheduled']);
});

test('deleting a series keeps its taught classes', async ({ page, instructor, open }) => {
  const [first, second] = await instructor.addClasses('2027-01-05 09:00', {
    rate: '40.00',
    until: '2027-01-26',
  });
  await instructor.patch(`/sessions/${first.id}`, { status: 'taught' });
  await open(`classes/${second.id}`);

  await button(page, 'Delete class').click();
  await page.getByRole('radio', { name: 'Whole series' }).click();
  await button(page, 'Delete').click();
  await expect.poll(() => statusesOf(instructor)).toEqual(['taught']);
  await expect(page).not.toHaveURL(/classes/);
});

test('acceptance 11: a class added offline is pending, then syncs', async ({
  page,
  context,
  instructor,
  open,
}) => {
  await open('schedule');
  await expect(shown(page, 'Add your first class')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Add class').click();
  await page.getByRole('radio', { name: /^Private/ }).click();
  const typed = { Title: 'Sunrise flow', Start: '14:00', End: '15:00', Rate: '40' };
  for (const [name, text] of Object.entries(typed)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await button(page, /^Save/).click();
  const row = button(page, /^Sunrise flow, /);
  await expect(row).toContainText('Pending sync');
  expect(await statusesOf(instructor)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => statusesOf(instructor)).toEqual(['scheduled']);
  await expect(row).not.toContainText('Pending sync');
});
