import { at } from '../server/src/testing/client';
import { expectAccessible, tapsTo } from './checks';
import { button, field, pickDay, press, radio, shown, tick } from './controls';
import { expect, test } from './fixtures';
import { classesOf, expectStored } from './stored';

test('acceptance 2: a weekly class at the red studio for 4 weeks is 4 red blocks', async ({
  page,
  instructor,
  open,
}) => {
  await instructor.addStudio({ name: 'Studio B', colour: '#2563EB' });
  await open('schedule');
  await press(page, 'Add class');
  await field(page, 'Title').fill('Reformer');
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await press(page, /^Studio: /);
  await press(page, 'Add studio');
  await field(page, 'Studio name').fill('Studio A');
  await radio(page, 'Red').click();
  await field(page, 'Default rate').fill('30');
  await press(page, 'Save studio');
  await expect(button(page, 'Studio: Studio A')).toBeVisible();
  await radio(page, 'Weekly').click();
  await field(page, 'Weeks').fill('4');
  await expect(shown(page, '4 classes, £120.00, last on 27 January')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save class').dblclick();

  await radio(page, 'Month').click();
  const blocks = page.getByTestId('class-block').filter({ visible: true });
  await expect(blocks).toHaveCount(4);
  for (const block of await blocks.all()) {
    await expect(block).toHaveCSS('background-color', 'rgb(220, 38, 38)');
  }
});

test('from Home, a weekly class takes 7 taps and a cover 5', async ({ page, instructor, open }) => {
  const { id: studioId } = await instructor.addStudio();
  const usual = { studioId, status: 'taught', discipline: 'Pilates' };
  await instructor.addClass('2027-01-04 07:00', { ...usual, title: 'Reformer', minutes: 50 });
  const cover = { type: 'cover', title: 'Barre', coveredFor: 'Priya', rate: '45.00' };
  await instructor.addClass('2026-12-19 10:00', { ...usual, ...cover, minutes: 45 });
  await open();

  const weekly = await tapsTo(page, async () => {
    await press(page, 'Add class');
    await press(page, /^Studio: /);
    await radio(page, 'Studio A').click();
    await field(page, 'Start').fill('1830');
    await radio(page, 'Weekly').click();
    await tick(page, 'Friday').click();
    await expect(shown(page, '24 classes, £720.00, last on 26 March')).toBeVisible();
    await press(page, 'Save class');
  });
  expect(weekly).toBeLessThanOrEqual(7);
  const like = { title: 'Reformer', discipline: 'Pilates', rate: '30.00', rateSource: 'rule' };
  await expect
    .poll(() => classesOf(instructor, '?from=2027-01-06&to=2027-01-08'))
    .toMatchObject([
      { ...like, start: at('2027-01-06 18:30'), end: at('2027-01-06 19:20') },
      { ...like, start: at('2027-01-08 18:30') },
    ]);

  await page.getByRole('tab', { name: 'Home' }).click();
  const covering = await tapsTo(page, async () => {
    await press(page, 'Add class');
    await press(page, /^Like Barre/);
    await press(page, /^Date: /);
    await pickDay(page, '2027-01-09');
    await press(page, 'Save class');
  });
  expect(covering).toBeLessThanOrEqual(5);
  await expect
    .poll(() => classesOf(instructor, '?from=2027-01-09&type=cover'))
    .toMatchObject([{ ...cover, start: at('2027-01-09 10:00'), end: at('2027-01-09 10:45') }]);

  await press(page, 'Add class');
  await press(page, /^Like Barre/);
  await field(page, 'Title').fill('Something else');
  await expect(field(page, 'Rate'), 'a borrowed rate goes with its title').toHaveValue('');
});

test('bad input is named, clashes only warn, and nothing typed is lost', async ({
  page,
  instructor,
  open,
}) => {
  await instructor.addStudio({ defaultRate: null });
  const { id: studioId } = await instructor.addStudio({ name: 'Loft' });
  await instructor.addClass('2027-01-07 19:30', { studioId, title: 'Yin' });
  await open('class-editor?day=2027-01-07&minutes=1185');
  const expectRefusal = async (message: string): Promise<void> => {
    await press(page, 'Save class');
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeInViewport();
  };

  await expect(field(page, 'Start')).toHaveValue('19:45');
  await expectRefusal('Enter a title.');
  await field(page, 'Title').fill('Barre');
  await field(page, 'Start').fill('25:00');
  await expectRefusal('Enter a time such as');
  await press(page, 'Pick start time');
  await field(page, 'Hour').fill('17');
  await field(page, 'Minute').fill('27');
  await press(page, 'Later hour');
  await press(page, 'Later minute');
  await expectAccessible(page);
  await press(page, 'Set time');
  await expect(field(page, 'End')).toHaveValue('19:30');
  await field(page, 'Rate').fill('3o.5');
  await expectRefusal('Enter an amount such as 37.50.');
  await field(page, 'Rate').fill('');
  await expectRefusal('A studio class needs a studio.');
  await press(page, /^Studio: /);
  await radio(page, 'Studio A').click();
  await field(page, 'End').fill('6pm');
  await expectRefusal('The end must be after the start.');
  await field(page, 'End').fill('7:45pm');
  await expectRefusal('Enter a rate.');
  await field(page, 'Rate').fill('37,50');
  await expect(shown(page, 'Clashes with Yin (Loft) on Thu 7 Jan, 19:30.')).toBeVisible();
  await field(page, 'End').fill('7:15pm');
  await expect(shown(page, 'Only 15 min to get to Yin (Loft)')).toBeVisible();
  await radio(page, 'Weekly').click();
  await field(page, 'Weeks').fill('105');
  await expectRefusal('Use at most 104 weeks, which end on 28 December 2028.');
  await radio(page, 'Until a date').click();
  await expectRefusal('Choose the date on which the series ends.');
  await press(page, /^Until: /);
  await pickDay(page, '2027-01-14');
  await press(page, 'Save class');

  await expect
    .poll(() => classesOf(instructor))
    .toMatchObject([
      { title: 'Barre', rate: '37.50', start: at('2027-01-07 18:30'), end: at('2027-01-07 19:15') },
      { title: 'Yin' },
      { title: 'Barre', start: at('2027-01-14 18:30') },
    ]);
});

test.describe('abroad', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('times are taken at home unless she says otherwise', async ({ page, instructor, open }) => {
    await open('class-editor?day=2027-01-07&minutes=540');
    await expect(radio(page, 'London (home)')).toBeChecked();
    await expect(field(page, 'Start'), 'the slot was 09:00 in New York').toHaveValue('14:00');
    await radio(page, 'Private').click();
    await field(page, 'Title').fill('One to one');
    await field(page, 'Client’s name').fill('Tom');
    await field(page, 'Rate').fill('£55');
    await radio(page, 'New York').click();
    await field(page, 'Start').fill('23:30');
    await press(page, 'Save class');
    await expectStored(instructor, 'end', ['2027-01-08T05:30:00.000Z']);
    await expectStored(instructor, 'clientName', ['Tom']);
  });
});
