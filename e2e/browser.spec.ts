import { expectAccessible, watchConsole } from './checks';
import { expect, test } from './fixtures';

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
