import { expectAccessible, tapsTo } from './checks';
import { field, press, radio, returnToApp, shown } from './controls';
import { expect, test } from './fixtures';
import { alertOf, downloadWith, figure, mailFrom } from './invoicing';

/** Each has a £30 class in December, and one in January that month end leaves for next time. */
async function teachAtFive(instructor) {
  await instructor.confirmAddress();
  for (const letter of 'ABCDE') {
    const billingEmail = `${letter.toLowerCase()}@studio.test`;
    const { id: studioId } = await instructor.addStudio({ name: `Studio ${letter}`, billingEmail });
    await instructor.addClass('2026-12-14 09:00', { studioId, status: 'taught' });
    await instructor.addClass('2027-01-04 09:00', { studioId, status: 'taught' });
  }
}

test('five studios are invoiced by e-mail in 5 taps, and paid in 11', async ({
  page,
  server,
  instructor,
  open,
}) => {
  await teachAtFive(instructor);
  await open();
  const toInvoice = await tapsTo(page, async () => {
    await press(page, /^Ready to invoice/);
    await expectAccessible(page);
    await press(page, 'Draft 5 invoices');
    await press(page, 'E-mail 5');
    await press(page, 'Go on without');
    await field(page, 'Add to each message (optional)').fill('Happy new year!');
    await press(page, 'Send 5 e-mails');
    await expect(page.getByText('5 invoices sent')).toBeVisible();
  });
  expect(toInvoice).toBeLessThanOrEqual(5);
  const mail = await mailFrom(server);
  expect(mail.map(({ to }) => to[0]).join('')).toBe('abcde');
  for (const { text } of mail) expect(text).toMatch(/£30\.00.*Happy new year!/s);

  await press(page, 'Done');
  const toRecord = await tapsTo(page, async () => {
    await page.getByRole('tab', { name: 'Invoices' }).click();
    await expect(figure(page, 'Owed £150.00')).toBeVisible();
    for (const letter of 'ABCDE') {
      await press(page, `Record payment from Studio ${letter}, £30.00 owed`);
      await press(page, 'Save payment');
    }
    await expect(figure(page, 'Owed £0.00')).toBeVisible();
  });
  expect(toRecord).toBeLessThanOrEqual(11);
  expect((await instructor.get('/invoices?status=paid')).items).toHaveLength(5);
});

test('at month end, one failure neither stops nor repeats the others', async ({
  page,
  server,
  instructor,
  open,
}) => {
  await teachAtFive(instructor);
  await instructor.patch('/account', { businessDetails: '1 High St', bankDetails: '00-00-00' });
  await open('month-end');
  await press(page, 'Draft 5 invoices');

  // The second never reaches the server. The third does, and its reply is lost.
  let sends = 0;
  await page.route('**/send', async (route) => {
    const turn = ++sends;
    if (turn === 3) await route.fetch();
    await (turn === 2 || turn === 3 ? route.abort() : route.continue());
  });
  await press(page, 'E-mail 5');
  await press(page, 'Send 5 e-mails');
  await expect(alertOf(page, '1 not sent')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/Studio B/]);
  await expectAccessible(page);

  await page.route('**/pdf*', (route) => route.abort(), { times: 1 });
  await press(page, 'Share next');
  await expect(page.getByText(/INV-0002 is marked sent/)).toBeVisible();
  expect((await downloadWith(page, 'Try again')).fileName).toBe('INV-0002 Studio B.pdf');
  await expect(page.getByText('5 invoices sent')).toBeVisible();
  expect((await mailFrom(server)).map(({ to }) => to[0]).join('')).toBe('acde');
});

test('Month end and New invoice take in classes that sync after they open', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  async function openBeforeSync(path, wordsBefore, day) {
    await open(path);
    await expect(shown(page, wordsBefore).first()).toBeVisible();
    await instructor.addClass(day, { studioId, status: 'taught' });
    await returnToApp(page);
  }

  await openBeforeSync('new-invoice', 'Choose who to invoice', '2027-01-04 09:00');
  await expect(page.getByRole('status', { name: 'Total £30.00' })).toBeVisible();

  await openBeforeSync('month-end', '1 of 1 ticked', '2026-12-14 09:00');
  await expect(radio(page, 'Up to 31 Dec')).toBeChecked();
});
