import { clientOf, PASSWORD } from '../server/src/testing/client';
import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const pending = (page) => page.getByText('Pending sync').filter({ visible: true });
const setFaults = (server, faults) => clientOf(server.url).put('/stand-in/faults', faults);

async function openPastClass({ page, instructor, open }) {
  const { id } = await instructor.addClass('2027-01-05 09:00', { rate: '40.00' });
  await open(`classes/${id}`);
  await expect(button(page, 'Mark taught')).toBeEnabled();
  return { id, status: async () => (await instructor.get(`/sessions/${id}`)).status };
}

test('an edit survives a restart while the server is out of reach', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const session = await openPastClass({ page, instructor, open });
  await setFaults(server, { fail: true });
  await button(page, 'Mark taught').click();
  await expect(pending(page)).toBeVisible();
  await page.reload();
  await expect(button(page, 'Undo taught')).toBeVisible();
  await expect(pending(page)).toBeVisible();

  await setFaults(server, {});
  await expect(pending(page)).toBeHidden({ timeout: 40_000 });
  expect(await session.status()).toBe('taught');
});

test('a 401 returns to Sign in and keeps the edit for afterwards', async ({
  page,
  instructor,
  open,
  server,
}) => {
  const session = await openPastClass({ page, instructor, open });
  await setFaults(server, { refuse: 401 });
  await button(page, 'Mark taught').click();
  await page.getByLabel('E-mail', { exact: true }).fill(instructor.email);
  await setFaults(server, {});
  expect(await session.status()).toBe('scheduled');

  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect.poll(session.status).toBe('taught');
});

test('a refused edit stays in view with the server’s reason', async ({
  page,
  instructor,
  open,
}) => {
  const session = await openPastClass({ page, instructor, open });
  await instructor.patch(`/sessions/${session.id}`, { status: 'cancelled' });
  await button(page, 'Mark taught').click();
  await expect(page.getByText('1 change needs attention')).toBeVisible();
  await page.reload();
  await button(page, 'Review').click();
  await expect(page.getByText('This class was changed on another device.')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(page.getByText('1 change needs attention')).toBeHidden();
  expect(await session.status()).toBe('cancelled');
});
