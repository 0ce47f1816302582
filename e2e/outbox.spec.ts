import { once } from 'node:events';
import { createServer } from 'node:http';
import { clientOf, PASSWORD } from '../server/src/testing/client';
import { expectAccessible } from './checks';
import { button, press, returnToApp, shown, tab } from './controls';
import { expect, test } from './fixtures';
import { classesOf } from './stored';

const status = (page) => page.getByRole('region', { name: 'Sync status' });
const setFaults = (server, faults) => clientOf(server.url).put('/stand-in/faults', faults);
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage).join());
const isInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function fillClass(page, title) {
  await press(page, 'Add class');
  await press(page, /^Studio: /);
  await page.getByRole('radio', { name: 'Studio A' }).click();
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await press(page, 'Save class');
}

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: from a cold start offline, she reads everything and adds a class', async ({
    page,
    context,
    server,
    instructor,
    open,
  }) => {
    const { id: studioId } = await instructor.addStudio();
    const taught = { studioId, status: 'taught' };
    const billed = await instructor.addClass('2026-02-02 09:00', {
      ...taught,
      title: 'Last winter',
    });
    const longAgo = await instructor.addClass('2020-03-02 09:00', taught);
    const invoice = await instructor.post('/invoices', {
      studioId,
      sessionIds: [billed.id, longAgo.id],
    });
    await instructor.addClasses('2027-01-07 09:00', { studioId, until: '2028-12-28' });
    await open();
    await isInstalled(page);
    await expect.poll(() => storedKeys(page)).toContain(invoice.id);

    await context.setOffline(true);
    await page.reload();
    await expect(shown(page, '£30.00').first()).toBeVisible();
    await expect(status(page)).toContainText('Offline');
    await tab(page, 'Earnings').click();
    await expect(button(page, 'Forecast: £30.00')).toBeVisible();
    await tab(page, 'Invoices').click();
    await shown(page, invoice.number).first().click();
    await expect(shown(page, 'Last winter').first()).toBeVisible();
    await page.goto(`${server.url}/app/schedule?view=day&day=2026-02-02`);
    await expect(shown(page, 'Last winter').first()).toBeVisible();
    await page.goto(`${server.url}/app/schedule?view=day&day=2020-03-02`);
    await expect(shown(page, 'Not on this device').first()).toBeVisible();

    await page.goto(`${server.url}/app/`);
    await fillClass(page, 'In the basement');
    await expect(status(page)).toContainText('Offline · 1 change waiting');
    await page.goto(`${server.url}/app/`);
    const added = page.getByRole('button', { name: /In the basement/ }).first();
    await expect(added).toHaveAccessibleName(/Pending sync/);
    await expect(shown(page, '£60.00').first()).toBeVisible();

    await context.setOffline(false);
    await expect(added).not.toHaveAccessibleName(/Pending sync/);
    await expect(status(page)).toBeHidden();
    expect((await instructor.get('/sessions?search=basement')).items).toHaveLength(1);
    const cached = await page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
    });
    expect(cached.filter((url) => !url.includes('/app/'))).toEqual([]);
  });

  test('a new release is taken up by itself, but not while a form is open', async ({
    page,
    server,
    instructor,
  }) => {
    let release = 'first';
    // Stands between the two, and marks the page and its entry in the worker with the release.
    const front = createServer(async (request, response) => {
      const body = request.method === 'POST' ? Buffer.concat(await request.toArray()) : undefined;
      const type = body && { 'content-type': 'application/json' };
      const reply = await clientOf(server.url, instructor.token)
        .send(request.method, request.url, body, type)
        .catch(() => null);
      if (!reply) return void response.destroy();
      const contentType = reply.headers.get('content-type') ?? '';
      response.writeHead(reply.status, {
        'content-type': contentType,
        'service-worker-allowed': '/app',
      });
      if (request.url.endsWith('sw.js')) {
        response.end(`${reply.body}`.replace(/(index\.html"?,"?revision"?:")/, `$1${release}`));
      } else if (contentType.includes('html')) {
        response.end(`${reply.body}`.replace('<html', `<html data-release="${release}"`));
      } else response.end(Buffer.isBuffer(reply.body) ? reply.body : JSON.stringify(reply.body));
    }).listen(0, '127.0.0.1');
    await once(front, 'listening');
    try {
      const grant = JSON.stringify({ token: instructor.token, accountId: instructor.id });
      await page.addInitScript((value) => localStorage.setItem('classbook.grant', value), grant);
      await page.goto(`http://127.0.0.1:${front.address().port}/app/`);
      await isInstalled(page);
      await press(page, 'Add class');
      await expect(button(page, 'Save class')).toBeVisible();

      release = 'second';
      await page.evaluate(() => {
        document.dispatchEvent(new Event('visibilitychange'));
        return new Promise(
          (done) => (navigator.serviceWorker.oncontrollerchange = () => done(null)),
        );
      });
      await returnToApp(page);
      await press(page, 'Back');
      await expect(button(page, 'Save class')).toHaveCount(0);
      await expect(page.locator('html')).toHaveAttribute('data-release', 'first');
      await returnToApp(page);
      await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
    } finally {
      front.closeAllConnections();
      front.close();
    }
  });
});

test('two devices: other changes arrive, a clash shows both values, and a 401 loses nothing', async ({
  page,
  context,
  server,
  instructor,
  open,
}) => {
  const { id } = await instructor.addClass('2027-01-05 09:00', { rate: '40.00' });
  await open(`classes/${id}`);
  await expect(shown(page, '£40.00').first()).toBeVisible();
  await instructor.patch(`/sessions/${id}`, { rate: '45.00' });
  await returnToApp(page);
  await expect(shown(page, '£45.00').first()).toBeVisible();

  await context.setOffline(true);
  await press(page, 'Mark taught');
  await expect(status(page)).toContainText('1 change waiting');
  await instructor.patch(`/sessions/${id}`, { status: 'cancelled', cancellationFee: '20.00' });
  await setFaults(server, { refuse: 401 });
  await context.setOffline(false);
  await page.getByLabel('E-mail', { exact: true }).fill(instructor.email);
  await setFaults(server, {});
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');

  await expect(status(page)).toContainText('1 change needs attention');
  await page.reload();
  await press(page, 'Review');
  await expect(page.getByRole('group', { name: /^Mine/ })).toContainText('Status: taught');
  await expect(page.getByRole('group', { name: /^Theirs/ })).toContainText('Late fee: £20.00');
  await expectAccessible(page);
  await press(page, 'Keep mine');
  await expect(shown(page, 'Everything is synced').first()).toBeVisible();
  expect(await classesOf(instructor)).toMatchObject([
    { status: 'taught', rate: '45.00', cancellationFee: null },
  ]);
});

test('two tabs share one outbox, through a lost reply, a hotspot’s page and a full device', async ({
  page,
  context,
  server,
  instructor,
  open,
}) => {
  await instructor.addStudio();
  await open();
  const other = await context.newPage();
  await other.goto(page.url());
  await expect(shown(other, '£0.00').first()).toBeVisible();

  await context.route('**/sync', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Join our Wi-Fi' }),
  );
  for (const each of [page, other]) {
    await each.bringToFront();
    await fillClass(each, 'Barre');
  }
  for (const each of [page, other])
    await expect(status(each)).toContainText('Offline · 2 changes waiting');
  await page.bringToFront();
  await setFaults(server, { loseReply: true });
  await context.unroute('**/sync');
  await Promise.all([page.waitForEvent('requestfailed'), button(status(page), 'Retry').click()]);
  await setFaults(server, {});
  await other.close();
  await expect(status(page)).toBeHidden();
  expect(await classesOf(instructor)).toHaveLength(2);

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await fillClass(page, 'No room for this');
  await expect(shown(page, 'storage is full').first()).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toHaveValue(
    'No room for this',
  );
});

test('a write in flight outlives a restart, and a slow server times out over the saved copy', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { id } = await instructor.addClass('2027-01-05 09:00', { rate: '40.00' });
  await open(`classes/${id}`);
  await expect(button(page, 'Mark taught')).toBeEnabled();
  await setFaults(server, { delayMs: 60_000 });
  await Promise.all([
    page.waitForRequest((request) => request.postData()?.includes('taught') ?? false),
    button(page, 'Mark taught').click(),
  ]);
  await page.reload();
  await expect(shown(page, 'Pending sync').first()).toBeVisible();
  await expect(status(page)).toContainText('Syncing 1 change');
  await setFaults(server, {});
  await expect(status(page)).toContainText('Offline', { timeout: 20_000 });
  await expect(shown(page, '£40.00').first()).toBeVisible();
  await expect(status(page)).toBeHidden();
  expect(await classesOf(instructor)).toMatchObject([{ status: 'taught' }]);
});
