import { randomUUID } from 'node:crypto';
import { at } from '../server/src/testing/client';
import { expectAccessible } from './checks';
import { button, press, returnToApp, shown } from './controls';
import { expect, test } from './fixtures';
import { boxOf, stroke } from './touch';

const shownExactly = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const drawn = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const showView = (page, name) => page.getByRole('radio', { name }).click();

test('the four views share one selected day, total their period and follow the legend', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio({ name: 'Blue Room', colour: '#2563EB' });
  await instructor.addClasses('2027-01-07 09:00', { studioId, until: '2027-02-04' });
  await instructor.addClass('2027-01-14 11:00', { studioId, type: 'cover', title: 'Barre' });
  await instructor.addClass('2027-01-14 13:00', { title: 'One to one', rate: '50.00' });
  await instructor.addClass('2027-01-14 18:00', { studioId, status: 'cancelled' });
  await open('schedule');
  const totals = page.getByTestId('period-totals');

  await expect(totals).toHaveText('6 classes · 6 h · £200.00');
  await expect(drawn(page, 'class-block').first()).toHaveCSS(
    'background-color',
    'rgb(37, 99, 235)',
  );
  const busyDay = button(page, 'Thursday 14 January 2027, 3 classes');
  await expect(busyDay.getByTestId('badge')).toHaveText(['C', 'P']);
  await expect(busyDay).toContainText('+1');
  await busyDay.click();
  await expect(button(page, /^Barre, /)).toBeVisible();
  await expectAccessible(page, 'month');

  await page.getByRole('checkbox', { name: 'Blue Room' }).click();
  await expect(totals).toHaveText('5 classes · 5 h · £150.00');
  await page.getByRole('checkbox', { name: 'Covers' }).click();
  await expect(drawn(page, 'class-block')).toHaveCount(1);
  await press(page, 'Show all classes');

  await showView(page, 'Week');
  await expect(shownExactly(page, '11 – 17 Jan 2027')).toBeVisible();
  await expect(drawn(page, 'class-block')).toHaveCount(4);
  await expectAccessible(page, 'week');
  await showView(page, 'Day');
  await expect(totals).toHaveText('3 classes · 3 h · £110.00');
  await expect(button(page, /^Flow, 09:00/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'day');
  await showView(page, 'Year');
  await expect(totals).toContainText('£230.00');
  await expectAccessible(page, 'year');
  await press(page, 'February 2027, 1 class, £30.00');
  await expect(drawn(page, 'class-block')).toHaveCount(1);

  await press(page, 'Next');
  await expect(totals).toContainText('0 classes');
  await expect(shownExactly(page, 'Add your first class')).toBeHidden();
  await press(page, 'Today');
  await expect(button(page, /^Today, Wednesday 6 January/)).toHaveAttribute('aria-pressed', 'true');
});

test('a view that was drawn out of sight opens on the classes as they are now', async ({
  page,
  instructor,
  open,
}) => {
  await instructor.addClass('2027-01-07 19:00', { title: 'Late Flow', rate: '30.00' });
  await open('schedule?day=2027-01-07');
  await expect(page.getByTestId('timeline')).toHaveCount(2);

  await instructor.addClass('2027-01-07 05:30', { title: 'Sunrise', rate: '30.00' });
  await returnToApp(page);
  await expect(page.getByTestId('timeline').getByLabel(/^Sunrise/)).toHaveCount(2);
  await showView(page, 'Day');
  await expect(button(page, /^Sunrise, 05:30/)).toBeInViewport({ ratio: 1 });
  await showView(page, 'Year');
  await expect(button(page, /^January 2027, 2 classes/)).toBeVisible();
});

test('weeks hold on a Sunday, through week 53 and across a clock change', async ({
  page,
  server,
  instructor,
  open,
}) => {
  await server.setClock('2027-01-17 20:00');
  const rates = {
    '2026-10-26': '25.00',
    '2026-12-31': '40.00',
    '2027-01-02': '40.00',
    '2027-01-10': '30.00',
    '2027-01-11': '35.00',
    '2027-01-17': '40.00',
    '2027-01-18': '45.00',
  };
  for (const [day, rate] of Object.entries(rates)) {
    await instructor.addClass(`${day} 09:00`, { rate });
  }
  await open('schedule?view=week');
  const totals = page.getByTestId('period-totals');
  const swipe = async (x) => (await stroke(drawn(page, 'timeline'), { x }))();

  await expect(totals).toContainText('£75.00');
  await swipe(260);
  await expect(totals).toContainText('£30.00');
  await press(page, 'Previous');
  await press(page, 'Previous');
  await expect(shownExactly(page, '21 – 27 Dec 2026')).toBeVisible();
  await swipe(-260);
  await expect(shownExactly(page, '28 Dec 2026 – 3 Jan 2027')).toBeVisible();
  await expect(totals).toContainText('£80.00');
  await expect(button(page, /^Flow, Thu 31 Dec/)).toBeInViewport();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(button(page, /^Flow, Thu 31 Dec/)).toBeInViewport();

  await showView(page, 'Month');
  await page.getByTestId('jump').click();
  const dialog = page.getByRole('dialog');
  await press(dialog, 'Month and year');
  await press(dialog, 'Previous');
  await press(dialog, 'Oct');
  await dialog.getByRole('button', { name: /26 October 2026/ }).click();
  await expect(dialog).toBeHidden();
  await expect(button(page, /day \d+ October 2026, /)).toHaveCount(31);
  const monday = await boxOf(button(page, 'Monday 26 October 2026, 1 class'));
  expect(monday.x).toBeCloseTo((await shownExactly(page, 'Mon').boundingBox()).x, 0);
});

test('the timeline shows overlaps, midnight and each state, and adds where it is tapped', async ({
  page,
  context,
  instructor,
  open,
}) => {
  const add = (when, title, fields) =>
    instructor.addClass(when, { title, rate: '40.00', ...fields });
  await add('2027-01-05 23:30', 'Night');
  await add('2027-01-06 10:00', 'Done', { status: 'taught' });
  await add('2027-01-06 10:30', 'Open');
  await add('2027-01-06 13:00', 'Dropped', { status: 'cancelled' });
  await open('schedule?view=day');

  await expect(drawn(page, 'now-line')).toBeInViewport();
  const [done, unconfirmed] = [button(page, /^Done, /), button(page, /^Open, /)];
  await expect(done).toContainText(/^✓.*Taught/);
  await expect(unconfirmed).toContainText(/!P.*Needs confirming/);
  await expect(shown(page, 'Dropped')).toHaveCSS('text-decoration-line', 'line-through');
  const [left, right] = [await boxOf(done), await boxOf(unconfirmed)];
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);

  await expect(button(page, /^Night, /)).toHaveCount(1);
  await expect(page.getByTestId('period-totals')).toContainText('£80.00');
  await press(page, 'Tuesday 5 January 2027, 1 class');
  await expect(button(page, /^Night, /)).toBeInViewport();

  await press(page, 'Today');
  const dropped = await boxOf(button(page, /^Dropped, /));
  await context.setOffline(true);
  await page.touchscreen.tap(150, dropped.y + dropped.height * 1.75);
  await expect(page.getByRole('textbox', { name: 'Start' })).toHaveValue('14:30');
  await page.getByRole('radio', { name: /^Private/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Walk-in');
  await page.getByRole('textbox', { name: 'Rate' }).fill('20');
  await press(page, /^Save/);
  await expect(button(page, /^Walk-in, 14:30.*Pending sync$/)).toHaveCSS('border-style', 'dashed');
});

test('holding a class offers quick actions, and dragging moves it', async ({
  page,
  instructor,
  open,
}) => {
  const { id } = await instructor.addClass('2027-01-07 09:40', { rate: '40.00' });
  const startOf = async () => (await instructor.get(`/sessions/${id}`)).start;
  await open('schedule?view=week');
  const block = button(page, /^Flow, /);
  const drag = async (by) => (await stroke(block, { ...by, until: page.getByTestId('landing') }))();

  await drag({ x: 100 });
  await expect.poll(startOf).toBe(at('2027-01-09 09:40'));
  await press(page, 'Undo');
  await expect.poll(startOf).toBe(at('2027-01-07 09:40'));

  await press(page, /^Thursday 7 January/);
  await drag({ y: (await boxOf(block)).height * 1.85 });
  await expect.poll(startOf).toBe(at('2027-01-07 11:30'));

  const letGo = await stroke(block, {
    y: 770 - (await boxOf(block)).y,
    until: page.getByTestId('landing'),
  });
  await expect(page.getByTestId('landing')).toContainText(/2\d:\d\d/);
  await letGo();
  await expect.poll(async () => (await startOf()) >= at('2027-01-07 20:00')).toBe(true);

  await drag({});
  await expect(button(page, 'Duplicate')).toBeVisible();
  await expect(page).toHaveURL(/schedule/);
});

test('search finds classes by title, studio, client and the instructor covered', async ({
  page,
  instructor,
  open,
}) => {
  const { id: studioId } = await instructor.addStudio({ name: 'Tŷ Pilates' });
  await instructor.addClass('2026-11-03 09:00', { studioId, title: 'Mat' });
  await instructor.addClass('2027-02-02 09:00', {
    studioId,
    type: 'cover',
    title: 'Barre',
    coveredFor: 'Zoë',
  });
  await instructor.addClass('2027-02-03 09:00', {
    title: 'Rehab',
    clientName: 'Sam Ford',
    rate: '50.00',
  });
  await open('schedule');
  await press(page, 'Search classes');
  const results = button(page, /^(Mat|Barre|Rehab), /);

  const searches = { mat: /Mat/, zoe: /Barre/, ' FORD ': /Rehab/, 'ty pil': /Barre/ };
  for (const [text, title] of Object.entries(searches)) {
    await page.getByRole('searchbox').fill(text);
    await expect(results).toHaveText([title]);
  }
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Past (1)' }).click();
  await press(page, /^Mat, /);
  await expect(page).toHaveURL(/classes\//);
});

test.describe('abroad, with reduced motion', () => {
  test.use({ timezoneId: 'America/New_York', contextOptions: { reducedMotion: 'reduce' } });

  test('the calendar names the zone, shows time off and offers to extend a series', async ({
    page,
    instructor,
    open,
  }) => {
    await instructor.patch('/account', { timeZone: 'Europe/London' });
    await instructor.addClasses('2027-01-08 03:00', { rate: '40.00', until: '2027-01-15' });
    const record = { id: randomUUID(), from: '2027-01-25', to: '2027-01-26', studioIds: null };
    await instructor.post('/edits', { timeOff: [{ op: 'add', record }] });
    await open('schedule');

    await expect(
      shownExactly(page, 'Showing New York time, 5 h behind home (London).'),
    ).toBeVisible();
    await press(page, 'Thursday 7 January 2027, 1 class');
    await expect(button(page, /^Flow, 22:00/)).toBeVisible();
    await press(page, /^Extend Flow/);
    await expect(page.getByRole('dialog')).toContainText('Extend');
    await page.keyboard.press('Escape');

    await press(page, 'Next');
    const shift = await drawn(page, 'slide-in').evaluate((view) => view.getBoundingClientRect().x);
    expect(shift).toBe(0);

    await press(page, 'Previous');
    await press(page, 'Monday 25 January 2027, 0 classes, time off');
    await press(page, 'Time off, 25 – 26 Jan 2027');
    await expect(page).toHaveURL(/time-off/);
  });
});
