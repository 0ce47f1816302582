import { publish } from '../server/src/testing/bookings';
import { at } from '../server/src/testing/client';
import { expectAccessible, tapsTo } from './checks';
import { controlsOf, expectStored, pickDay } from './classControls';
import { expect, test } from './fixtures';

const times = (count, value) => Array(count).fill(value);

test('a week of 20 is confirmed in 2 taps, and exceptions get headcounts and fees', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { button, radio, field, tick, text } = controlsOf(page);
  const { id: studioId } = await instructor.addStudio();
  for (const day of ['01', '02', '04', '05']) {
    for (const hour of [7, 9, 12, 17, 19]) {
      await instructor.addClass(`2027-01-${day} ${hour}:00`, { studioId });
    }
  }
  await open();
  const taps = await tapsTo(page, async () => {
    await button('Confirm').click();
    await button('Mark 20 taught').click();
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
  await tick(/^Barre/).click();
  await button('Cancel class').click();
  await radio('Half').click();
  await button('Mark cancelled').click();
  await field(/^Headcount for Spin/).fill('1.5');
  await expect(text('Enter a whole number.')).toBeVisible();
  await field(/^Headcount for Spin/).fill('12');
  await expect(text('1 class will wait for a headcount.')).toBeVisible();
  await expectAccessible(page);
  await button('Mark 1 taught').click();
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
  const { button, text } = controlsOf(page);
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClasses('2027-01-19 09:00', { studioId, until: '2027-02-09' });
  await open();
  await expect(button('Add class')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  const taps = await tapsTo(page, async () => {
    await page.getByRole('tab', { name: 'Schedule' }).click();
    await button('Time off').click();
    await pickDay(page, '2027-01-25');
    await button('Next').click();
    await pickDay(page, '2027-02-07');
    await expect(text('25 Jan – 7 Feb 2027 · costs £60.00')).toBeVisible();
    await expectAccessible(page);
    await button('Cancel 2 classes').click();
  });
  expect(taps).toBeLessThanOrEqual(7);
  await context.setOffline(false);
  await expectStored(instructor, 'status', ['scheduled', 'cancelled', 'cancelled', 'scheduled']);

  await button('Time off').click();
  await button('Restore').click();
  await expectStored(instructor, 'status', times(4, 'scheduled'));
  await button('Undo').click();
  await expect(text('Everywhere · 2 classes cancelled')).toBeVisible();
});

test('a series is edited, extended and deleted offline, sparing what was taught', async ({
  page,
  context,
  instructor,
  open,
}) => {
  const { button, radio, field, text } = controlsOf(page);
  const { id: studioId } = await instructor.addStudio();
  const series = await instructor.addClasses('2027-01-05 09:00', { studioId, until: '2027-01-26' });
  await instructor.patch(`/sessions/${series[0].id}`, { status: 'taught' });
  await open(`classes/${series[2].id}`);

  await test.step('acceptance 12: the cover request is disabled and labelled Coming soon', async () => {
    await expect(button(/^Request a cover/)).toBeDisabled();
    await expect(button(/^Request a cover/)).toContainText('Coming soon');
  });
  await expect(button('Mark taught')).toBeDisabled();
  await expectAccessible(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await button('Edit class').click();
  await radio('This and later').click();
  await field('Rate').fill('35');
  await expect(text('2 classes, £70.00, last on 26 January')).toBeVisible();
  await button('Save class').click();
  await button('Extend series').click();
  await radio('1 week').click();
  await button('Extend').click();
  await context.setOffline(false);
  const rates = ['30.00', '30.00', '35.00', '35.00', '35.00'];
  await expectStored(instructor, 'rate', rates);

  await button('Delete class').click();
  await radio('This and later').click();
  await expect(text('3 classes worth £105.00 will leave')).toBeVisible();
  await radio('Whole series').click();
  await button('Delete').click();
  await expectStored(instructor, 'status', ['taught']);
  await button('Undo').click();
  await expectStored(instructor, 'rate', rates);
});

test('a long press marks taught, cancels and duplicates', async ({ page, instructor, open }) => {
  const { button, field } = controlsOf(page);
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClass('2027-01-06 09:00', { studioId, notes: 'Bring bands' });
  await open('schedule');
  const hold = () => button(/^Flow, /).click({ delay: 700 });

  await hold();
  await expect(button('Delete class')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button('Mark taught').click();
  await expectStored(instructor, 'status', ['taught']);
  await button('Undo').click();
  await expectStored(instructor, 'status', ['scheduled']);

  await hold();
  await button('Cancel class').click();
  await button('Mark cancelled').click();
  await hold();
  await button('Duplicate').click();
  await field('Start').fill('11:00');
  await page.getByRole('switch', { name: 'Already taught' }).click();
  await button('Save class').click();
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
  const { button, field, tick, text } = controlsOf(page);
  const { id: studioId } = await instructor.addStudio();
  const { id } = await instructor.addClass('2027-01-04 09:00', { studioId, status: 'taught' });
  await open(`classes/${id}`);
  await button('Paid directly').click();
  await button('Mark paid').click();
  await expectStored(instructor, 'paidDirectlyOn', ['2027-01-06']);
  await button('Mark unpaid').click();
  await expectStored(instructor, 'paidDirectlyOn', [null]);

  const invoice = await instructor.post('/invoices', { studioId, sessionIds: [id] });
  await page.reload();
  await expect(button('Undo taught')).toBeDisabled();
  await button('Edit class').click();
  await expect(text('The invoice will not change until you amend it.')).toBeVisible();
  await field('Rate').fill('45');
  await button('Save class').click();
  await expect(text('Invoiced at £30.00, but worth £45.00 now.')).toBeVisible();

  await button('Delete class').click();
  await tick('Then amend the invoice').click();
  await button('Delete').click();
  await expect(page).toHaveURL(new RegExp(invoice.id));
  await expectStored(instructor, 'id', []);
  await button('Undo').click();
  await expectStored(instructor, 'invoiceId', [invoice.id]);
  expect((await instructor.get(`/invoices/${invoice.id}`)).total).toBe('30.00');
});

test('a booked session is cancelled through its booking', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { button, text } = controlsOf(page);
  const profile = await publish(server.url, instructor, { sessionPrice: '60.00' });
  const booking = await profile.buy('2027-01-07 09:00');
  const [{ id }] = (await instructor.get('/sessions')).items;
  await open(`classes/${id}`);
  await expect(button('Delete class')).toBeDisabled();
  await button('Cancel class').click();
  await expect(text('They are refunded £60.00.')).toBeVisible();
  await button('Cancel booking').click();
  await expect(button('Restore class')).toBeVisible();
  await expect.poll(async () => (await profile.read(booking)).status).toBe('refunded');
});
