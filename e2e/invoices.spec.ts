import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { textOf } from '../server/src/features/invoices/testing/pdfText';
import type { signUpAt } from '../server/src/testing/client';
import { expect, test } from './fixtures';

type Instructor = Awaited<ReturnType<typeof signUpAt>>;

/** Three taught classes at Studio A, for £30, £30 and £45. */
async function teachThree(instructor: Instructor) {
  const { id: studioId } = await instructor.addStudio();
  const taught = { studioId, status: 'taught' };
  const sessions = [
    await instructor.addClass('2027-01-04 09:00', { ...taught, title: 'Mat Pilates' }),
    await instructor.addClass('2027-01-05 09:00', { ...taught, title: 'Barre' }),
    await instructor.addClass('2027-01-05 18:00', { ...taught, title: 'Reformer', rate: '45.00' }),
  ];
  return { studioId, sessionIds: sessions.map(({ id }) => id) };
}

async function sentInvoice(instructor: Instructor) {
  const { id } = await instructor.post('/invoices', await teachThree(instructor));
  return instructor.post(`/invoices/${id}/send`, { via: 'share' });
}

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const linesOn = (page: Page) => page.getByRole('list', { name: 'Lines' }).getByRole('listitem');
const amountIn = (scope: Page | Locator) => scope.getByRole('textbox', { name: 'Amount' });

async function downloadWith(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  const text = await textOf(await readFile(await download.path()));
  return { name: download.suggestedFilename(), text };
}

test('acceptance 4: three taught classes make a draft of three lines and £105.00', async ({
  page,
  instructor,
  open,
}) => {
  await teachThree(instructor);
  await open('invoices');
  await button(page, 'Invoice Studio A, 3 classes, £105.00').click();
  await page.getByRole('checkbox', { name: /Reformer/ }).click();
  await expect(page.getByRole('status', { name: 'Total £60.00' })).toBeVisible();
  await button(page, 'Tick all').click();
  await button(page, 'Create draft').click();

  await expect(linesOn(page)).toHaveCount(3);
  await expect(figure(page, 'Total £105.00')).toBeVisible();
  expect((await downloadWith(page, 'Preview PDF')).text).toContain('£105.00');
  await expect(page.getByTestId('invoice-status')).toHaveText('Draft');

  const pdf = await downloadWith(page, 'Send');
  expect(pdf.name).toBe('INV-0001.pdf');
  expect(pdf.text).toContain('Reformer');
  await expect(page.getByTestId('invoice-status')).toHaveText('Sent');
});

test('acceptance 5: £50 part pays £105, and £60 more is refused', async ({
  page,
  instructor,
  open,
}) => {
  const { id } = await sentInvoice(instructor);
  await open(`invoices/${id}`);
  await button(page, 'Record payment').click();
  await amountIn(page).fill('50');
  await button(page, 'Save payment').click();
  await expect(page.getByTestId('invoice-status')).toHaveText('Part paid');
  await expect(figure(page, 'Balance £55.00')).toBeVisible();

  await button(page, 'Record payment').click();
  await amountIn(page).fill('60');
  await button(page, 'Save payment').click();
  await expect(page.getByRole('alert')).toContainText('£55.00');
  await expect(amountIn(page)).toHaveValue(/^60/);
  expect(await instructor.get(`/invoices/${id}`)).toMatchObject({
    status: 'partPaid',
    amountPaid: '50.00',
  });
});

test('acceptance 6: amending keeps the number, makes revision 2 and resends its PDF', async ({
  page,
  instructor,
  open,
}) => {
  const { id } = await sentInvoice(instructor);
  await open(`invoices/${id}`);
  await button(page, 'Amend').click();
  await amountIn(page.getByRole('group', { name: 'Line 3' })).fill('52,50');
  await button(page, 'Save changes').click();

  await expect(page.getByText('Revision 2', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'INV-0001', exact: true })).toBeVisible();
  await expect(page.getByText(/Amended since you last sent it/)).toBeVisible();
  const pdf = await downloadWith(page, 'Resend');
  expect(pdf.name).toBe('INV-0001-rev2.pdf');
  expect(pdf.text).toContain('INV-0001');
  expect(pdf.text).toContain('£112.50');
  await expect(page.getByText(/Amended since you last sent it/)).toBeHidden();
});

test('acceptance 7: a class that is already on an invoice is not listed', async ({
  page,
  instructor,
  open,
}) => {
  const { studioId, sessionIds } = await teachThree(instructor);
  await instructor.post('/invoices', { studioId, sessionIds: sessionIds.slice(0, 1) });
  await open('invoices');
  await button(page, 'New invoice').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Barre/, /Reformer/]);
});

test('an overdue invoice is counted and filtered, and voiding it frees its classes', async ({
  page,
  server,
  instructor,
  open,
}) => {
  await sentInvoice(instructor);
  await server.setClock('2027-01-21 09:00');
  await open('invoices');
  await expect(figure(page, 'Overdue £105.00')).toBeVisible();
  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(page.getByText('No paid invoices')).toBeVisible();
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await page.getByRole('button', { name: /^INV-0001/ }).click();
  await button(page, 'Void invoice').click();
  await button(page, 'Void it').click();
  await expect(page.getByTestId('invoice-status')).toHaveText('Void');

  await button(page, 'Back').click();
  await expect(figure(page, 'Owed £0.00')).toBeVisible();
  await expect(button(page, 'Invoice Studio A, 3 classes, £105.00')).toBeVisible();
});

test('a mistaken payment is reversed, and is owed again', async ({ page, instructor, open }) => {
  const { id } = await sentInvoice(instructor);
  await instructor.post('/payments', { invoiceId: id, amount: '105.00' });
  await open(`invoices/${id}`);
  await button(page, 'Reverse the payment of £105.00').click();
  await button(page, 'Reverse it').click();
  await expect(page.getByTestId('invoice-status')).toHaveText('Sent');
  await expect(page.getByRole('list', { name: 'History' })).toContainText('Payment reversed');
});

test('a private session without a studio is invoiced to its client', async ({
  page,
  instructor,
  open,
}) => {
  await teachThree(instructor);
  await instructor.addClass('2027-01-04 11:00', {
    status: 'taught',
    clientName: 'Priya Shah',
    rate: '60.00',
  });
  await open('invoices');
  await button(page, 'Invoice Priya Shah, 1 class, £60.00').click();
  await button(page, 'Create draft').click();
  expect((await downloadWith(page, 'Send')).text).toContain('Priya Shah');
});

test('a malformed amendment is explained, and is not dropped without a question', async ({
  page,
  instructor,
  open,
}) => {
  const { id } = await sentInvoice(instructor);
  await open(`invoices/${id}`);
  await button(page, 'Amend').click();
  const line = page.getByRole('group', { name: 'Line 1' });
  await amountIn(line).fill('3o');
  await button(page, 'Save changes').click();
  await expect(line).toContainText('Enter an amount such as 37.50.');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Revision 1', { exact: true })).toBeVisible();
});

test('sending offline says that it needs a connection', async ({
  page,
  context,
  instructor,
  open,
}) => {
  const { id } = await instructor.post('/invoices', await teachThree(instructor));
  await open(`invoices/${id}`);
  await expect(linesOn(page)).toHaveCount(3);
  await context.setOffline(true);
  await button(page, 'Send').click();
  await expect(
    page
      .getByRole('alert')
      .filter({ hasText: /connection/ })
      .last(),
  ).toBeVisible();
  await expect(page.getByTestId('invoice-status')).toHaveText('Draft');
});
