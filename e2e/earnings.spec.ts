import { clientOf } from '../server/src/testing/client';
import { expect, test } from './fixtures';

const group = (page, name) => page.getByRole('group', { name });
const button = (page, name) => page.getByRole('button', { name });

async function sendInvoice(instructor, studioId, sessions) {
  const sessionIds = sessions.map(({ id }) => id);
  const { id } = await instructor.post('/invoices', { studioId, sessionIds });
  return instructor.post(`/invoices/${id}/send`, { via: 'share' });
}

test('acceptance 3: tomorrow’s class is forecast and not actual', async ({
  page,
  instructor,
  open,
}) => {
  const studio = await instructor.addStudio();
  await instructor.addClass('2027-01-07 18:00', { studioId: studio.id, rate: '40.00' });
  await open('earnings');

  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  await expect(group(page, 'Forecast: £40.00')).toBeVisible();
  await expect(group(page, 'Actual: £0.00')).toBeVisible();
});

test('Earnings splits any period by studio and kind of work', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const taught = await instructor.addClass('2027-01-04 09:00', { studioId, status: 'taught' });
  await instructor.addClass('2027-01-05 09:00', { studioId, type: 'cover', rate: '40.00' });
  await instructor.addClass('2027-01-08 09:00', { clientName: 'Priya', rate: '50.00' });
  await instructor.addClasses('2027-01-25 09:00', { studioId, until: '2027-02-01' });
  const invoice = await sendInvoice(instructor, studioId, [taught]);
  await instructor.post('/payments', { invoiceId: invoice.id, amount: '20.00' });
  await open('earnings');

  for (const name of [
    'Total: £120.00',
    'Actual: £30.00',
    'To confirm: £40.00',
    'Forecast: £50.00',
    'Paid: £20.00',
    'Private clients: £50.00',
    'Studio classes: £30.00, actual £30.00, forecast £0.00, paid £20.00',
    'Covers: £40.00',
    'Private sessions: £50.00',
  ]) {
    await expect(group(page, name)).toBeVisible();
  }
  await expect(button(page, 'Studio A: £70.00')).toContainText('Covers £40.00');

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(group(page, 'Total: £180.00')).toBeVisible();
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(group(page, 'Total: £150.00')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
  await expect(group(page, 'Total: £30.00')).toBeVisible();
  await button(page, 'Today').click();
  await expect(group(page, 'Total: £150.00')).toBeVisible();
});

test('Home shows the week and what needs attention', async ({ page, server, instructor, open }) => {
  const { id: studioId } = await instructor.addStudio();
  await server.setClock('2026-12-10 12:00');
  const old = await instructor.addClass('2026-12-07 09:00', { studioId, status: 'taught' });
  await sendInvoice(instructor, studioId, [old]);
  await server.setClock('2027-01-06 12:00');
  await instructor.addClass('2026-12-14 09:00', { studioId });
  await instructor.addClass('2027-01-04 09:00', {
    studioId,
    status: 'taught',
    paidDirectlyOn: '2027-01-04',
  });
  await instructor.addClass('2027-01-06 18:00', { studioId, title: 'Reformer' });
  await open();

  await expect(button(page, 'This week’s earnings: £60.00, of which £30.00 is paid')).toBeVisible();
  await expect(button(page, /^Reformer/)).toBeVisible();
  await expect(button(page, /INV-0001/)).toBeVisible();
  await expect(page.getByText('1 class needs confirming')).toBeVisible();
});

test('a period that cannot be loaded does not read as zero', async ({ page, server, open }) => {
  await open('earnings');
  await expect(group(page, 'Total: £0.00')).toBeVisible();

  await clientOf(server.url).put('/stand-in/faults', { fail: true });
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(group(page, 'Total')).toBeHidden();

  await clientOf(server.url).put('/stand-in/faults', {});
  await button(page, 'Retry').click();
  await expect(group(page, 'Total: £0.00')).toBeVisible();
});
