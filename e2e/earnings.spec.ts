import { readFile } from 'node:fs/promises';
import { clientOf } from '../server/src/testing/client';
import { expectAccessible, tapsTo } from './checks';
import { press, radio, shown, tab } from './controls';
import { expect, test } from './fixtures';
import { classesOf, sendInvoice } from './stored';

const buttonWith = (page, name) => page.getByRole('button', { name });
const group = (page, name) => page.getByRole('group', { name });

const invoiceFor = (instructor, studioId, sessions) =>
  sendInvoice(instructor, { studioId, sessionIds: sessions.map(({ id }) => id) });

test('acceptance 1 and 3: a new account earns 0.00, and tomorrow’s class is forecast', async ({
  page,
  instructor,
  open,
}) => {
  await open();
  await expect(buttonWith(page, 'This week’s earnings: £0.00')).toBeVisible();
  await expect(buttonWith(page, 'Enter your timetable')).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Schedule').click();
  await expect(shown(page, 'Add your first class')).toBeVisible();

  const studio = await instructor.addStudio();
  await instructor.addClass('2027-01-07 18:00', { studioId: studio.id, rate: '40.00' });
  await open('earnings');
  await expect(radio(page, 'Week')).toBeChecked();
  await expect(buttonWith(page, 'Forecast: £40.00')).toBeVisible();
  await expect(buttonWith(page, 'Actual: £0.00')).toBeVisible();
  await expect(buttonWith(page, 'To confirm')).toBeHidden();

  await buttonWith(page, 'Outlook').click();
  await expect(buttonWith(page, 'Scheduled in February: £0.00')).toBeVisible();
  await expect(shown(page, 'too little history')).toBeVisible();
});

test('Earnings splits any period, and each figure opens what is behind it', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const add = (when, fields) => instructor.addClass(when, { studioId, ...fields });
  const taught = await add('2027-01-04 09:00', { status: 'taught', title: 'Mat' });
  await add('2026-12-28 09:00', { rate: '50.00' });
  await add('2026-12-31 09:00', { rate: '500.00' });
  await add('2027-01-05 09:00', { type: 'cover', rate: '40.00' });
  await add('2027-01-05 11:00', { status: 'cancelled', cancellationFee: '15.00' });
  await instructor.addClass('2027-01-08 09:00', { clientName: 'Priya', rate: '50.00' });
  await instructor.addClasses('2027-01-25 09:00', { studioId, until: '2027-02-01' });
  const invoice = await invoiceFor(instructor, studioId, [taught]);
  await instructor.post('/payments', { invoiceId: invoice.id, amount: '20.00' });
  await open('earnings');

  for (const name of [
    'Total: £120.00',
    'Actual: £30.00',
    'To confirm: £40.00',
    'Forecast: £50.00',
    'Paid: £20.00',
    'Private clients: £50.00',
    'Studio A: £70.00, Studio classes £30.00, Covers £40.00, actual £30.00, to confirm £40.00',
    'Studio classes: £30.00, actual £30.00, to confirm £0.00, forecast £0.00, paid £20.00',
    'Covers: £40.00',
    'Private sessions: £50.00',
    '6 Jan 2027, now: £0.00',
  ]) {
    await expect(buttonWith(page, name)).toBeVisible();
  }
  await expect(shown(page, 'Up £20.00 (40%) on this point last week')).toBeVisible();
  await expectAccessible(page);

  await buttonWith(page, 'Paid: £20.00').click();
  await expect(buttonWith(page, /^Mat,/)).toBeVisible();
  await expect(shown(page, '£20.00 of it is paid')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');

  await radio(page, 'Type').click();
  await buttonWith(page, '5 Jan 2027: £40.00, £0.00 taught, £40.00 from Covers').click();
  await buttonWith(page, 'Covers: £40.00').click();
  await expect(group(page, 'Covers · Total: £40.00, 5 Jan 2027')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');

  await buttonWith(page, 'Other income: £15.00').click();
  await expect(buttonWith(page, 'Flow: £15.00, 5 Jan 2027, Studio A')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');

  await buttonWith(page, 'Previous').click();
  await expect(page.getByRole('heading', { name: '28 Dec 2026 – 3 Jan 2027' })).toBeVisible();
  await expect(buttonWith(page, 'Total: £550.00')).toBeVisible();
  await buttonWith(page, 'Today').click();
  await radio(page, 'Month').click();
  await expect(buttonWith(page, 'Total: £150.00')).toBeVisible();
  await radio(page, 'Year').click();
  await expect(buttonWith(page, 'Total: £180.00')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Use the tax year' }).click();
  await expect(buttonWith(page, 'Total: £730.00')).toBeVisible();

  await buttonWith(page, 'Studio insights').click();
  await expect(
    buttonWith(page, /^Studio A: £100.00.*67%.*3 h.*£33.33.*1, earning £40.00.*1, costing £15.00/),
  ).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');

  await tab(page, 'Home').click();
  await buttonWith(page, 'This week’s earnings').click();
  await expect(buttonWith(page, 'Total: £120.00')).toBeVisible();
});

test('Home leads to what needs attention, and rolls over at midnight on Sunday', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const add = (when, fields) => instructor.addClass(when, { studioId, ...fields });
  await server.setClock('2026-12-10 12:00');
  await invoiceFor(instructor, studioId, [await add('2026-12-07 09:00', { status: 'taught' })]);
  await server.setClock('2027-01-17 20:00');
  await add('2027-01-10 09:00', { status: 'taught' });
  await add('2027-01-11 09:00', { rate: '35.00', status: 'taught', paidDirectlyOn: '2027-01-11' });
  await add('2027-01-17 09:00', { rate: '40.00', title: 'Reformer' });
  await add('2027-01-18 09:00', { rate: '45.00', title: 'Barre' });
  await open();

  await expect(
    buttonWith(page, 'This week’s earnings: £75.00, of which £35.00 is paid'),
  ).toBeVisible();
  await expect(buttonWith(page, 'Next 7 days: £45.00, 1 class')).toBeVisible();
  await expect(buttonWith(page, /^Barre/)).toBeVisible();
  await expect(shown(page, '1 class needs confirming')).toBeVisible();
  await expectAccessible(page);

  await buttonWith(page, /^INV-0001/).click();
  await expect(page).toHaveURL(/invoices\/./);
  await press(page, 'Back');
  await buttonWith(page, 'Ready to invoice: £30.00, 1 class').click();
  await expect(page).toHaveURL(/month-end/);
  await press(page, 'Back');
  await buttonWith(page, /^Reformer/).click({ delay: 700 });
  await buttonWith(page, 'Mark taught').click();
  await expect(buttonWith(page, 'Ready to invoice: £70.00, 2 classes')).toBeVisible();

  await server.setClock('2027-01-18 00:00');
  await expect(buttonWith(page, 'This week’s earnings: £45.00, of which £0.00')).toBeVisible();
});

test('the outlook is a tap from Home, and works offline with series and what-ifs', async ({
  page,
  context,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClasses('2026-06-01 09:00', { studioId, until: '2027-01-18' });
  await open();
  await expect(shown(page, '1 weekly class ends soon')).toBeVisible();

  const taps = await tapsTo(page, async () => {
    await buttonWith(page, 'Outlook').click();
    await expect(
      buttonWith(page, /^Expected in February: £120.00, An estimate. Likely/),
    ).toBeVisible();
  });
  expect(taps).toBe(1);
  await expect(group(page, 'Flow, Studio A, ends Mon 18 Jan, £130.00 a month')).toBeVisible();
  await expect(buttonWith(page, /^December 2026: £120.00, Estimated £120.00.*held/)).toBeVisible();
  await expectAccessible(page);

  await buttonWith(page, 'Let it end').click();
  await expect(buttonWith(page, 'Expected in February: £0.00')).toBeVisible();
  await buttonWith(page, 'Count it').click();
  await expect(group(page, 'Regular classes carrying on: £120.00')).toBeVisible();

  await context.setOffline(true);
  await buttonWith(page, 'Extend 12 weeks').click();
  await expect(buttonWith(page, 'In your schedule: £120.00')).toBeVisible();
  await expect(buttonWith(page, 'Next 12 months: £1,590.00')).toBeVisible();

  await buttonWith(page, 'Try a change').click();
  await buttonWith(page, /^Studio or class/).click();
  await radio(page, 'Studio A').click();
  await expect(group(page, 'The 12 months from February: −£1,590.00')).toBeVisible();
  await radio(page, 'New rate').click();
  await page.getByRole('textbox', { name: 'Rate' }).fill('32,50');
  await expect(group(page, 'February 2027: +£10.00, From £120.00 to £130.00')).toBeVisible();
  await expectAccessible(page);
  await buttonWith(page, 'Make this change').click();
  await expect(buttonWith(page, 'In your schedule: £130.00')).toBeVisible();

  await context.setOffline(false);
  const february = () => instructor.get('/earnings?from=2027-02-01&to=2027-02-28');
  await expect.poll(async () => (await february()).forecast.total).toBe('130.00');
});

test('extending from the outlook skips a week that already has a class', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClasses('2026-12-07 09:00', { studioId, until: '2027-01-18' });
  await instructor.addClass('2027-02-01 09:00', { studioId });
  await open('outlook');

  await press(page, 'Extend 12 weeks');
  const added = async () => (await classesOf(instructor, '?from=2027-01-19&to=2027-12-31')).length;
  await expect.poll(added).toBe(12);
});

test('money is dated by how late a studio pays, and the tax year gives a CSV', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  async function invoiceOn(day, rate) {
    await server.setClock(`${day} 12:00`);
    const session = await instructor.addClass(day, { studioId, rate, status: 'taught' });
    return (await invoiceFor(instructor, studioId, [session])).id;
  }
  const invoiceId = await invoiceOn('2026-11-01', '30.00');
  await invoiceOn('2026-12-01', '45.00');
  await invoiceOn('2027-01-04', '60.00');
  await instructor.post('/payments', { invoiceId, amount: '30.00', paidOn: '2026-11-21' });
  await instructor.addClass('2027-01-20 09:00', { studioId, rate: '25.00' });
  await open('earnings');

  await buttonWith(page, 'Money coming in').click();
  await expect(group(page, 'In the next 30 days: £60.00')).toBeVisible();
  await expect(buttonWith(page, 'INV-0003, About 24 Jan, usually pays 6 days late')).toBeVisible();
  await expect(buttonWith(page, 'Studio A: £45.00, INV-0002, due 15 Dec')).toBeVisible();
  await radio(page, 'By month').click();
  await buttonWith(page, '1 – 28 Feb 2027: £25.00').click();
  await expect(buttonWith(page, '1 class in January, still to teach, About 20 Feb')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');

  await buttonWith(page, /^Tax year/).click();
  await expect(group(page, 'Received: £30.00, 6 Apr 2026 – 5 Apr 2027')).toBeVisible();
  await buttonWith(page, 'Quarter 3: £30.00').click();
  await expect(group(page, 'INV-0001: £30.00, 21 Nov 2026, Studio A')).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    buttonWith(page, 'Share CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('money-received-2026-27.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '2026-11-21,Q3,Studio A,INV-0001,Invoices,30.00,GBP',
  );

  await buttonWith(page, 'Your tax year starts').click();
  await radio(page, '1 January').click();
  await expect(group(page, 'Received: £0.00, 1 Jan – 31 Dec 2027')).toBeVisible();

  await clientOf(server.url).put('/stand-in/faults', { fail: true });
  await buttonWith(page, 'Previous').click();
  await expect(group(page, 'Received: £30.00')).toBeVisible();
  await buttonWith(page, 'Previous').click();
  await expect(buttonWith(page, 'Retry').first()).toBeVisible();
  await expect(group(page, /^Received/)).toBeHidden();
});
