import { publish } from '../server/src/testing/bookings';
import { at } from '../server/src/testing/client';
import { expectAccessible, tapsTo } from './checks';
import { button, field, pickDay, press, radio, shown, tick } from './controls';
import { expect, test } from './fixtures';
import { expectStored } from './stored';

const times = (count, value) => Array(count).fill(value);

test('a week of 20 is confirmed in 2 taps, and exceptions get headcounts and fees', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  for (const day of ['01', '02', '04', '05']) {
    for (const hour of [7, 9, 12, 17, 19]) {
      await instructor.addClass(`2027-01-${day} ${hour}:00`, { studioId });
    }
  }
  await open();
  const taps = await tapsTo(page, async () => {
    await press(page, 'Confirm');
    await press(page, 'Mark 20 taught');
  });
  expect(taps).toBe(2);
  await expectStored(instructor, 'status', times(20, 'taught'));

  const payRules = [{ kind: 'perHead', amount: '20', perHead: '3', threshold: 4 }];
  const perHead = await instructor.addStudio({ name: 'Loft', payRules });
  await instructor.addClass('2027-01-06 07:00', { studioId: perHead.id, title: 'Spin' });
  await instructor.addClass('2027-01-06 08:00', { studioId: perHead.id, title: 'Yin' });
  await instructor.addClass('2027-01-06 09:00', { studioId, title: 'Barre' });
  await server.setClock('2027-01-06 13:00');
  await open('confirm');
  await tick(page, /^Barre/).click();
  await press(page, 'Cancel class');
  await radio(page, 'Half').click();
  await press(page, 'Mark cancelled');
  await field(page, /^Headcount for Spin/).fill('1.5');
  await expect(shown(page, 'Enter a whole number.')).toBeVisible();
  await field(page, /^Headcount for Spin/).fill('12');
  await expect(shown(page, '1 class will wait for a headcount.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Mark 1 taught');
  await expect
    .poll(async () => (await instructor.get('/sessions?from=2027-01-06')).items)
    .toMatchObject([
      { status: 'taught', headcount: 12, rate: '44.00' },
      { status: 'scheduled', rateSource: 'estimate' },
      { status: 'cancelled', cancellationFee: '15.00' },
    ]);
});

test('a fortnight off takes 7 taps at most, offline too, and is restored at once', async ({
  page,
  context,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClasses('2027-01-19 09:00', { studioId, until: '2027-02-09' });
  await open();
  await expect(button(page, 'Add class')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  const taps = await tapsTo(page, async () => {
    await page.getByRole('tab', { name: 'Schedule' }).click();
    await press(page, 'Time off');
    await pickDay(page, '2027-01-25');
    await press(page, 'Next');
    await pickDay(page, '2027-02-07');
    await expect(shown(page, '25 Jan – 7 Feb 2027 · costs £60.00')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Cancel 2 classes');
  });
  expect(taps).toBeLessThanOrEqual(7);
  await context.setOffline(false);
  await expectStored(instructor, 'status', ['scheduled', 'cancelled', 'cancelled', 'scheduled']);

  await press(page, 'Time off');
  await press(page, 'Restore');
  await expectStored(instructor, 'status', times(4, 'scheduled'));
  await press(page, 'Undo');
  await expect(shown(page, 'Everywhere · 2 classes cancelled')).toBeVisible();
});

test('a series is edited, extended and deleted offline, sparing what was taught', async ({
  page,
  context,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const series = await instructor.addClasses('2027-01-05 09:00', { studioId, until: '2027-01-26' });
  await instructor.patch(`/sessions/${series[0].id}`, { status: 'taught' });
  await open(`classes/${series[2].id}`);

  await test.step('acceptance 12: the cover request is disabled and labelled Coming soon', async () => {
    await expect(button(page, /^Request a cover/)).toBeDisabled();
    await expect(button(page, /^Request a cover/)).toContainText('Coming soon');
  });
  await expect(button(page, 'Mark taught')).toBeDisabled();
  await expectAccessible(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await press(page, 'Edit class');
  await radio(page, 'This and later').click();
  await field(page, 'Rate').fill('35');
  await expect(shown(page, '2 classes, £70.00, last on 26 January')).toBeVisible();
  await press(page, 'Save class');
  await press(page, 'Extend series');
  await radio(page, '1 week').click();
  await press(page, 'Extend');
  await context.setOffline(false);
  const rates = ['30.00', '30.00', '35.00', '35.00', '35.00'];
  await expectStored(instructor, 'rate', rates);

  await press(page, 'Delete class');
  await radio(page, 'This and later').click();
  await expect(shown(page, '3 classes worth £105.00 will leave')).toBeVisible();
  await radio(page, 'Whole series').click();
  await press(page, 'Delete');
  await expectStored(instructor, 'status', ['taught']);
  await press(page, 'Undo');
  await expectStored(instructor, 'rate', rates);
});

test('a long press marks taught, cancels and duplicates', async ({ page, instructor, open }) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClass('2027-01-06 09:00', { studioId, notes: 'Bring bands' });
  await open('schedule');
  const hold = () => button(page, /^Flow, /).click({ delay: 700 });

  await hold();
  await expect(button(page, 'Delete class')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await press(page, 'Mark taught');
  await expectStored(instructor, 'status', ['taught']);
  await press(page, 'Undo');
  await expectStored(instructor, 'status', ['scheduled']);

  await hold();
  await press(page, 'Cancel class');
  await press(page, 'Mark cancelled');
  await hold();
  await press(page, 'Duplicate');
  await field(page, 'Start').fill('11:00');
  await page.getByRole('switch', { name: 'Already taught' }).click();
  await press(page, 'Save class');
  await expect
    .poll(async () => (await instructor.get('/sessions')).items)
    .toMatchObject([
      { status: 'cancelled' },
      { status: 'taught', notes: 'Bring bands', end: at('2027-01-06 12:00') },
    ]);
});

test('a class is paid directly or invoiced, and a change then leaves the invoice alone', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const { id } = await instructor.addClass('2027-01-04 09:00', { studioId, status: 'taught' });
  await open(`classes/${id}`);
  await press(page, 'Paid directly');
  await press(page, 'Mark paid');
  await expectStored(instructor, 'paidDirectlyOn', ['2027-01-06']);
  await press(page, 'Mark unpaid');
  await expectStored(instructor, 'paidDirectlyOn', [null]);

  const invoice = await instructor.post('/invoices', { studioId, sessionIds: [id] });
  await page.reload();
  await expect(button(page, 'Undo taught')).toBeDisabled();
  await press(page, 'Edit class');
  await expect(shown(page, 'The invoice will not change until you amend it.')).toBeVisible();
  await field(page, 'Rate').fill('45');
  await press(page, 'Save class');
  await expect(shown(page, 'Invoiced at £30.00, but worth £45.00 now.')).toBeVisible();

  await press(page, 'Delete class');
  await tick(page, 'Then amend the invoice').click();
  await press(page, 'Delete');
  await expect(page).toHaveURL(new RegExp(invoice.id));
  await expectStored(instructor, 'id', []);
  await press(page, 'Undo');
  await expectStored(instructor, 'invoiceId', [invoice.id]);
  expect((await instructor.get(`/invoices/${invoice.id}`)).total).toBe('30.00');
});

test('a booked session is cancelled through its booking', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const profile = await publish(server.url, instructor, { sessionPrice: '60.00' });
  const booking = await profile.buy('2027-01-07 09:00');
  const [{ id }] = (await instructor.get('/sessions')).items;
  await open(`classes/${id}`);
  await expect(button(page, 'Delete class')).toBeDisabled();
  await press(page, 'Cancel class');
  await expect(shown(page, 'They are refunded £60.00.')).toBeVisible();
  await press(page, 'Cancel booking');
  await expect(button(page, 'Restore class')).toBeVisible();
  await expect.poll(async () => (await profile.read(booking)).status).toBe('refunded');
});

test('a double tap marks a class taught without undoing it', async ({ page, instructor, open }) => {
  const { id: studioId } = await instructor.addStudio();
  const { id } = await instructor.addClass('2027-01-05 09:00', { studioId });
  await open(`classes/${id}`);

  await button(page, 'Mark taught').dblclick({ delay: 60 });
  await expectStored(instructor, 'status', ['taught']);
  await press(page, 'Undo taught');
  await expectStored(instructor, 'status', ['scheduled']);
});
