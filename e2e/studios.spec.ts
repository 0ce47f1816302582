import { calendarOf, eventAt } from '../server/src/features/calendar/testing/calendars';
import { expectAccessible } from './checks';
import { button, field, press, radio, shown } from './controls';
import { expect, test } from './fixtures';
import { classesOf } from './stored';

test('a studio is added with per-head pay and its billing terms', async ({
  page,
  instructor,
  open,
}) => {
  await open('studios');
  await press(page, 'Add studio');
  await field(page, 'Studio name').fill('Core Collective');
  await radio(page, 'Per head').click();
  await field(page, 'Base pay').fill('£20');
  await field(page, 'Plus, a head').fill('3,00');
  await field(page, 'Heads in the base').fill('4');
  await expect(shown(page, '£44.00 for 12 people')).toBeVisible();
  await field(page, 'Minimum').fill('25');
  await field(page, 'Maximum').fill('24');
  await field(page, 'Copy invoices to').fill('manager@');
  await press(page, 'Save studio');
  await expect(shown(page, 'The maximum cannot be below the minimum.')).toBeVisible();
  await expect(shown(page, 'Enter an e-mail address such as')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Maximum').fill('');
  await field(page, 'Copy invoices to').fill('manager@example.test');
  await field(page, 'Days to pay').fill('30');
  await field(page, 'Reference').fill('SUP-7');
  await press(page, 'Save studio');
  await expect(shown(page, '£20.00 + £3.00 a head above 4')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await instructor.get('/studios')).items)
    .toMatchObject([
      {
        payRules: [{ from: null, perHead: '3.00', threshold: 4, minimum: '25.00', maximum: null }],
        copyEmail: 'manager@example.test',
        paymentTermsDays: 30,
        reference: 'SUP-7',
      },
    ]);
});

test('a rise is previewed, made offline from its date, and taken back', async ({
  page,
  context,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio({ defaultRate: '35' });
  await instructor.addClasses('2027-01-25 09:00', { studioId, until: '2027-02-08' });
  await instructor.addClass('2027-02-09 09:00', { studioId, rate: '50' });
  const rates = async () => (await classesOf(instructor)).map(({ rate }) => rate).join(' ');
  await open(`studios/${studioId}`);
  await expect(page.getByRole('group', { name: 'Forecast £155.00' })).toBeVisible();

  await context.setOffline(true);
  await press(page, 'Edit studio');
  await field(page, 'Default rate').fill('38');
  await radio(page, '1 Feb').click();
  await expect(shown(page, '2 scheduled classes change: £6.00 more in all.')).toBeVisible();
  await expect(shown(page, '1 class with a typed rate')).toBeVisible();
  await press(page, 'Save studio');
  await expect(page.getByRole('group', { name: 'Forecast £161.00' })).toBeVisible();
  await context.setOffline(false);
  await expect.poll(rates).toBe('35.00 38.00 38.00 50.00');

  await radio(page, 'Pay terms').click();
  await expectAccessible(page);
  await press(page, 'Remove the pay from 1 Feb 2027');
  await expect(shown(page, '£6.00 less in all.')).toBeVisible();
  await press(page, 'Remove');
  await expect.poll(rates).toBe('35.00 35.00 35.00 50.00');
});

test('a studio pages its history, filters covers, and is archived', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClasses('2026-07-07 09:00', { studioId, until: '2026-12-01' });
  const cover = { studioId, type: 'cover', title: 'Yin', status: 'taught' };
  await instructor.addClass('2027-01-04 09:00', cover);
  await instructor.addClasses('2027-02-01 09:00', { studioId, until: '2027-02-08' });
  await open(`studios/${studioId}`);
  const rows = button(page, /^(Flow|Yin), /);

  await expect(shown(page, '1 class since January 2027 Including 1 cover, £30.00')).toBeVisible();
  await expect(rows).toHaveCount(20);
  await press(page, 'Show earlier classes');
  await expect(rows).toHaveCount(23);
  await page.getByRole('checkbox', { name: 'Covers only' }).click();
  await expect(rows).toHaveCount(1);
  await expectAccessible(page);

  await press(page, 'Archive studio');
  await expect(shown(page, 'Still ahead: 2 classes, £60.00')).toBeVisible();
  await radio(page, 'Delete them').click();
  await press(page, 'Archive');
  await expect(button(page, 'Restore studio')).toBeVisible();
  await expect(page.getByRole('group', { name: 'To invoice £30.00' })).toBeVisible();
  await expect.poll(() => classesOf(instructor)).toHaveLength(23);
  await press(page, 'Undo');
  await expect.poll(() => classesOf(instructor)).toHaveLength(25);
});

test('a calendar is previewed, mapped, added once and undone', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio({ name: 'Core' });
  const weekly = { RRULE: 'FREQ=WEEKLY;COUNT=4' };
  const calendar = calendarOf(
    eventAt('20270104T090000', { ...weekly, SUMMARY: 'Reformer', LOCATION: 'Core\\, 1 High St' }),
    eventAt('20270112T180000', { ...weekly, SUMMARY: 'Yin', LOCATION: 'Lotus Loft\\, Bath' }),
    eventAt('20270113T120000', { SUMMARY: 'Sam' }),
    eventAt('20270114T120000', { SUMMARY: 'Dentist' }),
    eventAt('20270214', { SUMMARY: 'Birthday' }),
    eventAt('20270230T120000', { SUMMARY: 'Barre' }),
  );
  async function choose(text) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose an .ics file');
    await (
      await chooser
    ).setFiles({ name: 'me.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
  }
  await open('import-calendar');
  await choose('Subject,Start Date');
  await expect(shown(page, 'That is not a calendar.')).toBeVisible();
  await expectAccessible(page);

  await choose(calendar);
  await expect(shown(page, 'Barre: “20270230T120000” is not a date or time.')).toBeVisible();
  await expect(shown(page, 'All-day events (1)')).toBeVisible();
  await expect(page.getByRole('switch', { name: '1 past class was already paid' })).toBeChecked();
  await press(page, /^Studio for Yin/);
  await press(page, 'Add studio');
  await expect(field(page, 'Studio name')).toHaveValue('Lotus Loft');
  await field(page, 'Default rate').fill('28');
  await press(page, 'Save studio');
  await press(page, /^Studio for Sam/);
  await radio(page, 'Private sessions').click();
  await press(page, 'Add 9 classes');
  await expect(shown(page, 'Check the rate for Sam.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Rate for Sam').fill('55,50');
  await press(page, 'Add 9 classes');
  await expect(shown(page, '9 classes added')).toBeVisible();
  await press(page, 'Undo');
  await expect.poll(() => classesOf(instructor)).toEqual([]);

  await press(page, 'Add 9 classes');
  await press(page, 'See my schedule');
  expect((await classesOf(instructor)).slice(0, 4)).toMatchObject([
    { title: 'Reformer', studioId, status: 'taught', paidDirectlyOn: '2027-01-04' },
    { title: 'Reformer', status: 'scheduled', seriesIndex: 1 },
    { title: 'Yin', rate: '28.00' },
    { title: 'Sam', type: 'private', rate: '55.50' },
  ]);
  await open('import-calendar');
  await choose(calendar);
  await expect(shown(page, 'Already in your schedule (9)')).toBeVisible();
});

test('the calendar link is made, copied and turned off', async ({
  page,
  context,
  instructor,
  open,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await instructor.addClass('2027-01-11 09:00', { rate: '50' });
  await open('calendar-link');
  await press(page, 'Make my link');
  await press(page, 'Copy link');
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(link)).text()).toContain('SUMMARY:Flow (private)');
  await expectAccessible(page);

  await press(page, 'Turn off the link');
  await press(page, 'Turn off');
  await expect(button(page, 'Make my link')).toBeVisible();
  expect((await fetch(link)).status).toBe(404);
});
