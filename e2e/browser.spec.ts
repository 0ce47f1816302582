import { expectAccessible, watchConsole } from './checks';
import { button, field, radio, tab, tick } from './controls';
import { expect, test } from './fixtures';
import { expectStored } from './stored';
import { hold } from './touch';

test('the app works by keyboard, and keeps her place through Back and a reload', async ({
  page,
  instructor,
  open,
}) => {
  const complaints = watchConsole(page);
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const press = (key) => page.keyboard.press(key);
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClass('2027-01-13 09:00', { studioId });
  await open();

  await control('tab', 'Home').focus();
  await press('ArrowRight');
  await expect(control('tab', 'Schedule')).toHaveCSS('outline-width', '2px');
  await press('Space');
  await control('radio', 'Week').press('Space');
  await control('button', 'Next').press('Enter');
  await control('checkbox', 'Studio A').press('Space');
  await expect(control('checkbox', 'Studio A')).toBeChecked();
  await expectAccessible(page, 'with Home covered');

  await control('button', 'Help').press('Enter');
  await expect(control('button', 'Close')).toBeVisible();
  for (let tabs = 0; tabs < 3; tabs++) await press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await press('Escape');
  await expect(control('button', 'Help')).toBeFocused();

  const block = page.getByRole('button', { name: /^Flow, Wed 13 Jan/ });
  await block.press('Enter');
  await expect(page).toHaveTitle('Class · Classbook');
  await page.goBack();
  await expect(page).toHaveTitle('Schedule · Classbook');
  await expect(block).toBeFocused();

  await control('tab', 'Earnings').press('Enter');
  await control('radio', 'Month').press('Space');
  await control('button', 'Previous').press('Space');
  await expect(control('heading', 'December 2026')).toBeVisible();
  await page.reload();
  await expect(control('heading', 'December 2026')).toBeVisible();
  await page.goBack();
  await expect(control('radio', 'Week')).toBeChecked();
  await expect(block).toBeVisible();
  expect(complaints).toEqual([]);
});

test('a message follows her back from a save, but not on to another screen', async ({
  page,
  instructor,
  open,
}) => {
  const { id } = await instructor.addStudio();
  const saved = page.getByRole('status').filter({ hasText: 'Saved' });
  await open(`studio-editor?id=${id}`);
  await page.getByRole('textbox', { name: 'Studio name' }).fill('Kiln');
  await page.getByRole('button', { name: 'Save studio' }).click();
  await expect(page).toHaveTitle('Home · Classbook');
  await expect(saved).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveTitle('More · Classbook');
  expect(await saved.count()).toBe(0);
});

test('the app works by touch, and a tap on a control leaves the field she was typing in', async ({
  page,
  instructor,
  open,
}) => {
  const complaints = watchConsole(page);
  await instructor.addClass('2027-01-13 09:00', { studioId: (await instructor.addStudio()).id });
  await open();
  await tab(page, 'Schedule').tap();
  await radio(page, 'Week').tap();
  await button(page, 'Next').tap();
  await tick(page, 'Studio A').tap();
  await expect(tick(page, 'Studio A')).toBeChecked();
  await expect(button(page, /^Flow, Wed 13 Jan/)).toBeVisible();
  await expect(page.locator(':focus')).toHaveCount(0);

  await button(page, 'Add class').tap();
  await field(page, 'Start').tap();
  await expect(field(page, 'Start')).toBeFocused();
  await field(page, 'Start').fill('730');
  await radio(page, 'Cover').tap();
  await expect(field(page, 'Covering for')).toBeVisible();
  await expect(field(page, 'Start')).toHaveValue('07:30');
  expect(complaints).toEqual([]);
});

test('lifting a finger after a hold taps nothing in what the hold opened', async ({
  page,
  instructor,
  open,
}) => {
  await instructor.addClass('2027-01-06 09:00', { studioId: (await instructor.addStudio()).id });
  await open();
  await page.evaluate(() => {
    Object.assign(globalThis, { clicks: 0 });
    addEventListener('click', () => (globalThis.clicks += 1), true);
  });
  await hold(button(page, /^Flow, /), button(page, 'Duplicate'));
  await button(page, 'Mark taught').tap();
  await expectStored(instructor, 'status', ['taught']);

  await tab(page, 'Schedule').tap();
  await hold(button(page, /^Tuesday 12 January/), field(page, 'Title'));
  await radio(page, 'Cover').tap();
  await expect(field(page, 'Covering for')).toBeVisible();
  expect(await page.evaluate(() => globalThis.clicks)).toBe(3);
});

test('the app opens in its own fonts, and without them when they cannot be had', async ({
  page,
  open,
}) => {
  const fontStates = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
  await open();
  await expect.poll(fontStates).toEqual(['loaded', 'loaded', 'loaded']);

  await page.route('**/*.ttf', (route) => route.abort());
  await page.reload();
  await expect.poll(fontStates).toEqual(['error', 'error', 'error']);
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
