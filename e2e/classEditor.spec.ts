import type { Locator, Page } from '@playwright/test';
import { at } from '../server/src/testing/client';
import { expect, test } from './fixtures';

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
const radio = (page: Page, name: string): Locator => page.getByRole('radio', { name, exact: true });
const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });
const shown = (page: Page, text: string): Locator => page.getByText(text).filter({ visible: true });
const classesOf = async (instructor) => (await instructor.get('/sessions')).items;

async function fillStudio(page: Page, name: string, colour: string): Promise<void> {
  await field(page, 'Studio name').fill(name);
  await radio(page, colour).click();
  await field(page, 'Default rate').fill('30');
  await button(page, 'Save studio').click();
}

async function chooseStudio(page: Page, name: string): Promise<void> {
  await button(page, /^Studio: /).click();
  await radio(page, name).click();
}

async function chooseUntil(page: Page, day: string, monthsOn = 0): Promise<void> {
  await button(page, /^Until: /).click();
  for (let month = 0; month < monthsOn; month++) {
    await page.getByRole('dialog').getByRole('button', { name: 'Next' }).click();
  }
  await page.getByTestId(`calendar.day_${day}`).click();
}

test('acceptance 2: a weekly class at the red studio for 4 weeks is 4 red blocks', async ({
  page,
  open,
}) => {
  await open('studios');
  await button(page, 'Add studio').click();
  await fillStudio(page, 'Studio B', 'Blue');
  await button(page, 'Add studio').click();
  await fillStudio(page, 'Studio A', 'Red');
  await expect(button(page, /^Studio A, £30\.00 a class/)).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Schedule' }).click();
  await button(page, 'Add class').click();
  await chooseStudio(page, 'Studio A');
  await field(page, 'Title').fill('Reformer');
  await radio(page, 'Weekly').click();
  await chooseUntil(page, '2027-01-27');
  await expect(shown(page, 'Every Wednesday: 4 classes.')).toBeVisible();
  await button(page, 'Save class').click();

  await radio(page, 'Month').click();
  const blocks = page.getByTestId('class-block');
  await expect(blocks).toHaveCount(4);
  for (const block of await blocks.all()) {
    await expect(block).toHaveCSS('background-color', 'rgb(220, 38, 38)');
  }
});

test('bad input is named and nothing typed is lost', async ({ page, instructor, open }) => {
  await instructor.addStudio({ defaultRate: null });
  await open('class-editor');
  const expectRefusal = async (message: string): Promise<void> => {
    await button(page, 'Save class').click();
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeInViewport();
  };

  await expectRefusal('Enter a title.');
  await field(page, 'Title').fill('Barre');
  await field(page, 'Start').fill('25:00');
  await expectRefusal('Enter a time such as');
  await field(page, 'Start').fill('1830');
  await expect(field(page, 'End')).toHaveValue('19:30');
  await field(page, 'Rate').fill('3o.5');
  await expectRefusal('Enter an amount such as 37.50.');
  await expect(field(page, 'Rate')).toHaveValue('3o.5');
  await field(page, 'Rate').fill('');
  await expectRefusal('A studio class needs a studio.');
  await chooseStudio(page, 'Studio A');
  await field(page, 'End').fill('6pm');
  await expectRefusal('The end must be after the start.');
  await field(page, 'End').fill('7:15pm');
  await expectRefusal('Enter a rate.');
  await field(page, 'Rate').fill('37,50');
  await radio(page, 'Weekly').click();
  await expectRefusal('Choose the date on which the series ends.');
  await chooseUntil(page, '2029-01-03', 24);
  await expectRefusal('The last possible date is 27 December 2028.');
  await radio(page, 'Once').click();
  await button(page, 'Save class').click();

  await expect
    .poll(() => classesOf(instructor))
    .toMatchObject([
      { title: 'Barre', rate: '37.50', start: at('2027-01-06 18:30'), end: at('2027-01-06 19:15') },
    ]);
});

test('a cover at a studio made on the way, then a private session', async ({
  page,
  instructor,
  open,
}) => {
  await open('class-editor');
  await radio(page, 'Cover').click();
  await field(page, 'Title').fill('Yin');
  await field(page, 'Covering for').fill('Priya');
  await button(page, /^Studio: /).click();
  await button(page, 'Add studio').click();
  await fillStudio(page, 'Loft', 'Green');
  await expect(button(page, 'Studio: Loft')).toBeVisible();
  await button(page, 'Save class').click();

  await button(page, 'Add class').click();
  await radio(page, 'Private').click();
  await field(page, 'Client’s name').fill('Tom');
  await field(page, 'Title').fill('One to one');
  await field(page, 'Start').fill('14:00');
  await field(page, 'Rate').fill('£55');
  await button(page, 'Save class').dblclick();

  await expect
    .poll(() => classesOf(instructor))
    .toMatchObject([
      { type: 'cover', coveredFor: 'Priya', rate: '30.00' },
      { type: 'private', clientName: 'Tom', studioId: null, rate: '55.00' },
    ]);
});

test('an edit reaches this class, or this and the later ones', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const series = await instructor.addClasses('2027-01-07 09:00', { studioId, until: '2027-01-28' });
  const rates = async () => (await classesOf(instructor)).map(({ rate }) => rate);

  await open(`class-editor?id=${series[1].id}`);
  await radio(page, 'This and later').click();
  await field(page, 'Rate').fill('35');
  await button(page, 'Save class').click();
  await expect.poll(rates).toEqual(['30.00', '35.00', '35.00', '35.00']);

  await open(`class-editor?id=${series[2].id}`);
  await field(page, 'Rate').fill('');
  await button(page, 'Save class').click();
  await expect.poll(rates).toEqual(['30.00', '35.00', '30.00', '35.00']);
});

test('editing an invoiced class warns and leaves the invoice alone', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  const { id } = await instructor.addClass('2027-01-04 09:00', { studioId, status: 'taught' });
  const invoice = await instructor.post('/invoices', { studioId, sessionIds: [id] });

  await open(`class-editor?id=${id}`);
  await expect(shown(page, 'This class is on an invoice.')).toBeVisible();
  await field(page, 'Rate').fill('45');
  await button(page, 'Save class').click();
  await expect.poll(() => classesOf(instructor)).toMatchObject([{ rate: '45.00' }]);
  expect((await instructor.get(`/invoices/${invoice.id}`)).total).toBe('30.00');
});

test('leaving unsaved work asks first', async ({ page, open }) => {
  await open('schedule');
  await button(page, 'Add class').click();
  await field(page, 'Title').fill('Half typed');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Half typed');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Add your first class')).toBeVisible();
});

test('a studio pages its history, filters covers, and is edited and archived', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio();
  await instructor.addClasses('2026-07-07 09:00', { studioId, until: '2026-12-01' });
  await instructor.addClass('2027-01-04 09:00', { studioId, type: 'cover', title: 'Yin' });
  await open(`studios/${studioId}`);
  const rows = button(page, /^(Flow|Yin), /);

  await expect(rows).toHaveCount(20);
  await button(page, 'Show earlier classes').click();
  await expect(rows).toHaveCount(23);
  await page.getByRole('checkbox', { name: 'Covers only' }).click();
  await expect(rows).toHaveCount(1);

  await button(page, 'Edit studio').click();
  await field(page, 'Billing e-mail').fill('accounts@');
  await button(page, 'Save studio').click();
  await expect(shown(page, 'Enter an e-mail address such as')).toBeVisible();
  await field(page, 'Billing e-mail').fill('accounts@example.test');
  await button(page, 'Save studio').click();
  await button(page, 'Archive studio').click();
  await button(page, 'Archive').click();
  await expect(button(page, 'Restore studio')).toBeVisible();
  await expect
    .poll(async () => (await instructor.get('/studios')).items)
    .toMatchObject([{ billingEmail: 'accounts@example.test', archived: true }]);
});
