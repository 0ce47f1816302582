import { expectAccessible } from './checks';
import { button, field, press } from './controls';
import { expect, test } from './fixtures';
import { alertOf, downloadWith, figure, list, mailFrom, statusOn } from './invoicing';
import { sendInvoice } from './stored';

/** Three taught classes at Studio A, for £30, £30 and £45. */
async function teachThree(instructor, studio = {}) {
  const { id: studioId } = await instructor.addStudio(studio);
  const taught = { studioId, status: 'taught' };
  const sessions = [
    await instructor.addClass('2026-12-30 09:00', { ...taught, title: 'Mat Pilates' }),
    await instructor.addClass('2027-01-05 09:00', { ...taught, title: 'Barre' }),
    await instructor.addClass('2027-01-05 18:00', { ...taught, title: 'Reformer', rate: '45.00' }),
  ];
  return { studioId, sessionIds: sessions.map(({ id }) => id) };
}

test('acceptance 4 to 7: an invoice is drafted, sent, part paid, amended and resent', async ({
  page,
  instructor,
  open,
}) => {
  const { studioId } = await teachThree(instructor);
  await open('invoices');

  await test.step('4: three taught classes make a draft of three lines and £105.00', async () => {
    await press(page, 'New invoice');
    await page.getByRole('checkbox', { name: /Reformer/ }).click();
    await expect(page.getByRole('status', { name: 'Total £60.00' })).toBeVisible();
    await press(page, 'Tick all');
    await press(page, 'Create draft');
    await expect(list(page, 'Lines').getByRole('listitem')).toHaveCount(3);
    await expect(figure(page, 'Total £105.00')).toBeVisible();
    expect((await downloadWith(page, 'Preview PDF')).text).toContain('£105.00');
    await expect(statusOn(page)).toHaveText('Draft');
  });

  await test.step('her missing details are asked for, and printed', async () => {
    await press(page, 'Send');
    await expect(field(page, 'Your name')).toBeHidden();
    await field(page, 'Bank details').fill('Sort code 00-00-00');
    const { fileName, text } = await downloadWith(page, 'Save and go on');
    expect(fileName).toBe('INV-0001 Studio A.pdf');
    expect(text).toContain('Sort code 00-00-00');
    await expect(statusOn(page)).toHaveText('Sent');
  });

  await test.step('5: £50 part pays it, and £60 more is refused', async () => {
    await press(page, 'Record payment');
    await expect(field(page, 'Amount')).toHaveValue('105.00');
    await field(page, 'Amount').fill('50');
    await press(page, 'Save payment');
    await expect(statusOn(page)).toHaveText('Part paid');
    await press(page, 'Record payment');
    await field(page, 'Amount').fill('60');
    await press(page, 'Save payment');
    await expect(alertOf(page, /over-payment.*£55\.00/)).toBeVisible();
    await press(page, 'Cancel');
    await press(page, 'Discard');
    await expect(figure(page, 'Balance £55.00')).toBeVisible();
  });

  await test.step('6: amending keeps the number, makes revision 2 and resends', async () => {
    await press(page, 'Amend');
    await press(page, /^Change Reformer/);
    await field(page, 'Amount').fill('3o');
    await press(page, 'Done');
    await expect(alertOf(page, 'Enter an amount such as 37.50.')).toBeVisible();
    await field(page, 'Amount').fill('52,50');
    await press(page, 'Done');
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await expectAccessible(page);
    await press(page, 'Save changes');

    await expect(page.getByText('Revision 2', { exact: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'INV-0001', exact: true })).toBeVisible();
    await expect(list(page, 'Revisions')).toContainText('from £45.00 to £52.50');
    await expect(alertOf(page, 'Amended since you last sent it')).toBeVisible();
    await expectAccessible(page);
    const resent = await downloadWith(page, 'Resend');
    expect(resent.fileName).toBe('INV-0001 rev 2 Studio A.pdf');
    expect(resent.text).toContain('£112.50');
    await expect(alertOf(page, 'Amended since you last sent it')).toBeHidden();
    const first = await downloadWith(page, /^Open the PDF of Revision 1/);
    expect(first.text).toContain('£105.00');
  });

  await test.step('7: a class that is already on an invoice is not listed', async () => {
    await instructor.addClass('2027-01-06 09:00', { studioId, status: 'taught', title: 'Stretch' });
    await open('new-invoice');
    await expect(page.getByRole('checkbox')).toHaveText([/Stretch/]);
  });
});

test('New invoice points out what its dates would miss, and invoices a client by name', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { studioId } = await teachThree(instructor);
  await instructor.addClass('2027-01-04 12:00', { studioId, title: 'Lunch Flow' });
  const privately = { status: 'taught', rate: '60.00' };
  await instructor.addClass('2027-01-04 15:00', { ...privately, clientName: 'priya shah' });
  await instructor.addClass('2027-01-05 15:00', { ...privately, clientName: 'Priya Shah' });
  await open('invoices');

  await press(page, 'Invoice Studio A, 3 classes, £105.00');
  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(alertOf(page, 'before these dates: 1 class, £30.00')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Include');
  await press(page, 'Mark 1 taught');
  await press(page, 'Create draft');
  await expect(figure(page, 'Total £135.00')).toBeVisible();

  await press(page, 'Amend');
  await press(page, 'Add a discount');
  await field(page, 'Amount').fill('200');
  await press(page, 'Done');
  await press(page, 'Save changes');
  await expect(alertOf(page, 'The total cannot be less than zero.')).toBeVisible();
  await press(page, /^Change Discount/);
  await field(page, 'Amount').fill('10');
  await press(page, 'Done');
  await press(page, /^Change Barre/);
  await press(page, 'Remove line');
  await field(page, 'Reference or PO number').fill('PO 77');
  await press(page, 'Save changes');
  await expect(figure(page, 'Total £95.00')).toBeVisible();
  await expect(page.getByText('PO 77', { exact: true })).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, 'Invoice Studio A, 1 class, £30.00')).toBeVisible();

  await press(page, 'Invoice Priya Shah, 2 classes, £120.00');
  await press(page, 'Create draft');
  await press(page, 'Send by e-mail');
  await press(page, 'Go on without');
  await expect(button(page, 'Send confirmation link')).toBeVisible();
  await instructor.confirmAddress();
  await page.reload();
  await expect(statusOn(page)).toHaveText('Draft');
  await press(page, 'Send by e-mail');
  await press(page, 'Go on without');
  await field(page, 'To').fill(' Priya@Client.test ');
  await field(page, 'Message').fill('Thanks, Priya!');
  await press(page, 'Send e-mail');
  await expect(list(page, 'History')).toContainText('Sent to priya@client.test');
  expect(await mailFrom(server)).toMatchObject([
    { text: expect.stringContaining('Thanks, Priya!') },
  ]);
});

test('one transfer settles two invoices, and a void leaves credit to apply or refund', async ({
  page,
  instructor,
  open,
}) => {
  const { studioId, sessionIds } = await teachThree(instructor);
  await sendInvoice(instructor, {
    studioId,
    sessionIds: sessionIds.slice(0, 1),
    issueDate: '2026-12-31',
  });
  await sendInvoice(instructor, { studioId, sessionIds: sessionIds.slice(1) });
  await open('invoices');

  await press(page, 'Record payment from Studio A, £105.00 owed');
  await field(page, 'Amount').fill('80');
  await expect(page.getByRole('checkbox')).toHaveText([/will be settled/, /will get £50\.00/]);
  await expectAccessible(page);
  await page.route('**/transfer', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save payment');
  await expect(alertOf(page, 'needs a connection')).toBeVisible();
  await press(page, 'Save payment');
  await expect(figure(page, 'Owed £25.00')).toBeVisible();
  await press(page, 'Dismiss');
  await expectAccessible(page);

  await press(page, /^Invoices for Studio A/);
  await expect(page.getByText('Usually pays in 6 days')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^INV-0002/);
  await press(page, 'Void invoice');
  await press(page, 'Void it');
  await press(page, 'Mark refunded');
  await field(page, 'Amount').fill('10');
  await press(page, 'Save refund');
  await expect(figure(page, '£40.00 of credit')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'New invoice');
  await press(page, 'Create draft');
  await downloadWith(page, 'Send');
  await press(page, 'Apply credit');
  await expect(figure(page, 'Balance £35.00')).toBeVisible();
  await press(page, 'Record payment');
  await press(page, 'Save payment');
  await press(page, 'Dismiss');
  await press(page, 'Reverse the payment of £35.00');
  await press(page, 'Reverse it');
  await expect(statusOn(page)).toHaveText('Part paid');

  await open('invoices');
  await page.getByRole('searchbox').fill('0003');
  await expect(button(page, /^INV-/)).toHaveText([/INV-0003/]);
  await press(page, 'Export CSV');
  const { fileName, text } = await downloadWith(page, /^Payments/);
  expect(fileName).toBe('payments.csv');
  expect(text).toMatch(/INV-0002.*-10\.00/);
});

test('a changed class is amended, or once paid, goes on the next invoice', async ({
  page,
  instructor,
  open,
}) => {
  const { studioId, sessionIds } = await teachThree(instructor);
  const paid = await sendInvoice(instructor, { studioId, sessionIds: sessionIds.slice(0, 1) });
  await instructor.post('/payments', { invoiceId: paid.id, amount: '30.00' });
  const unpaid = await sendInvoice(instructor, { studioId, sessionIds: sessionIds.slice(1) });
  for (const id of sessionIds.slice(0, 2))
    await instructor.patch(`/sessions/${id}`, { rate: '35.00' });
  await open('invoices');

  await press(page, /^INV-0002.*A class has changed/);
  await expect(page.getByText(/is now £35\.00, not £30\.00/)).toBeVisible();
  await press(page, 'Amend to match');
  await expect(page.getByRole('status', { name: 'Total £80.00' })).toBeVisible();
  await instructor.patch(`/invoices/${unpaid.id}`, { note: 'From another device' });
  await press(page, 'Save changes');
  await expect(alertOf(page, 'changed while you were amending')).toBeVisible();
  await press(page, 'Save mine anyway');
  await expect(page.getByText('From another device')).toBeVisible();
  await expect(figure(page, 'Total £80.00')).toBeVisible();
  await expect(button(page, 'Amend to match')).toBeHidden();

  await press(page, 'Back');
  await press(page, /^INV-0001/);
  await press(page, 'Next invoice');
  await press(page, 'Create draft');
  await expect(figure(page, 'Total £5.00')).toBeVisible();
});

test('Amend starts from the server’s invoice, not one that has been open a while', async ({
  page,
  server,
  instructor,
  open,
}) => {
  const { id } = await sendInvoice(instructor, await teachThree(instructor));
  await open(`invoices/${id}`);
  await expect(figure(page, 'Total £105.00')).toBeVisible();
  await instructor.patch(`/invoices/${id}`, { note: 'From another device' });
  await server.setClock('2027-01-06 12:05');
  await press(page, 'Amend');
  await expect(field(page, 'Note on the invoice')).toHaveValue('From another device');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('an unopened invoice is readable offline, falls overdue there, and is chased', async ({
    page,
    context,
    server,
    instructor,
    open,
  }) => {
    await instructor.confirmAddress();
    const { id } = await sendInvoice(
      instructor,
      await teachThree(instructor, { billingEmail: 'a@studio.test' }),
    );
    await server.setClock('2027-01-20 23:50');
    await open();
    await expect
      .poll(() => page.evaluate((key) => Object.keys(localStorage).join().includes(key), id))
      .toBe(true);
    await page.evaluate(() => navigator.serviceWorker.ready);

    await context.setOffline(true);
    await server.setClock('2027-01-21 00:01');
    await page.goto(`${server.url}/app/invoices?filter=overdue`);
    await expect(figure(page, 'Overdue £105.00')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Overdue' })).toBeChecked();
    await press(page, /^INV-0001/);
    await expect(list(page, 'Lines')).toContainText('Reformer');
    await press(page, 'Resend');
    await expect(alertOf(page, 'This needs a connection')).toBeVisible();

    await context.setOffline(false);
    await press(page, 'Remind');
    await expect(field(page, 'Message')).toHaveValue(/friendly reminder.*£105\.00/s);
    await expectAccessible(page);
    await press(page, 'Send e-mail');
    await expect(alertOf(page, '1 day overdue. Reminded on 21 Jan.')).toBeVisible();
    expect(await mailFrom(server)).toMatchObject([{ to: 'a@studio.test' }]);

    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await press(page, 'Remind');
    await press(page, /^Share reminder/);
    await expect(list(page, 'History')).toContainText('Reminder sent by share sheet');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('INV-0001');
  });
});
