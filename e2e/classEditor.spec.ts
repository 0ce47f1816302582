import { at } from '../server/src/testing/client';
import { expectAccessible, tapsTo } from './checks';
import { controlsOf, expectStored, pickDay } from './classControls';
import { expect, test } from './fixtures';

const classesOf = async (instructor, query = '') => (await instructor.get(`/sessions${query}`)).items;

test('acceptance 2: a weekly class at the red studio for 4 weeks is 4 red blocks', async ({
  page,
  instructor,
  open,
}) => {
  const { button, radio, field, text } = controlsOf(page);
  await instructor.addStudio({ name: 'Studio B', colour: '#2563EB' });
  await open('schedule');
  await button('Add class').click();
  await field('Title').fill('Reformer');
  await button('Back').click();
  await button('Keep editing').click();

  await button(/^Studio: /).click();
  await button('Add studio').click();
  await field('Studio name').fill('Studio A');
  await radio('Red').click();
  await field('Default rate').fill('30');
  await button('Save studio').click();
  await expect(button('Studio: Studio A')).toBeVisible();
  await radio('Weekly').click();
  await field('Weeks').fill('4');
  await expect(text('4 classes, £120.00, last on 27 January')).toBeVisible();
  await expectAccessible(page);
  await button('Save class').dblclick();

  await radio('Month').click();
  const blocks = page.getByTestId('class-block').filter({ visible: true });
  await expect(blocks).toHaveCount(4);
  for (const block of await blocks.all()) {
    await expect(block).toHaveCSS('background-color', 'rgb(220, 38, 38)');
  }
});

test('from Home, a weekly class takes 7 taps and a cover 5', async ({ page, instructor, open }) => {
  const { button, radio, field, tick, text } = controlsOf(page);
  const { id: studioId } = await instructor.addStudio();
  const usual = { studioId, status: 'taught', discipline: 'Pilates' };
  await instructor.addClass('2027-01-04 07:00', { ...usual, title: 'Reformer', minutes: 50 });
  const cover = { type: 'cover', title: 'Barre', coveredFor: 'Priya', rate: '45.00' };
  await instructor.addClass('2026-12-19 10:00', { ...usual, ...cover, minutes: 45 });
  await open();

  const weekly = await tapsTo(page, async () => {
    await button('Add class').click();
    await button(/^Studio: /).click();
    await radio('Studio A').click();
    await field('Start').fill('1830');
    await radio('Weekly').click();
    await tick('Friday').click();
    await expect(text('24 classes, £720.00, last on 26 March')).toBeVisible();
    await button('Save class').click();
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
    await button('Add class').click();
    await button(/^Like Barre/).click();
    await button(/^Date: /).click();
    await pickDay(page, '2027-01-09');
    await button('Save class').click();
  });
  expect(covering).toBeLessThanOrEqual(5);
  await expect
    .poll(() => classesOf(instructor, '?from=2027-01-09&type=cover'))
    .toMatchObject([{ ...cover, start: at('2027-01-09 10:00'), end: at('2027-01-09 10:45') }]);

  await button('Add class').click();
  await button(/^Like Barre/).click();
  await field('Title').fill('Something else');
  await expect(field('Rate'), 'a borrowed rate goes with its title').toHaveValue('');
});

test('bad input is named, clashes only warn, and nothing typed is lost', async ({
  page,
  instructor,
  open,
}) => {
  const { button, radio, field, text } = controlsOf(page);
  await instructor.addStudio({ defaultRate: null });
  const { id: studioId } = await instructor.addStudio({ name: 'Loft' });
  await instructor.addClass('2027-01-07 19:30', { studioId, title: 'Yin' });
  await open('class-editor?day=2027-01-07&minutes=1185');
  const expectRefusal = async (message: string): Promise<void> => {
    await button('Save class').click();
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeInViewport();
  };

  await expect(field('Start')).toHaveValue('19:45');
  await expectRefusal('Enter a title.');
  await field('Title').fill('Barre');
  await field('Start').fill('25:00');
  await expectRefusal('Enter a time such as');
  await button('Pick start time').click();
  await field('Hour').fill('17');
  await field('Minute').fill('27');
  await button('Later hour').click();
  await button('Later minute').click();
  await expectAccessible(page);
  await button('Set time').click();
  await expect(field('End')).toHaveValue('19:30');
  await field('Rate').fill('3o.5');
  await expectRefusal('Enter an amount such as 37.50.');
  await field('Rate').fill('');
  await expectRefusal('A studio class needs a studio.');
  await button(/^Studio: /).click();
  await radio('Studio A').click();
  await field('End').fill('6pm');
  await expectRefusal('The end must be after the start.');
  await field('End').fill('7:45pm');
  await expectRefusal('Enter a rate.');
  await field('Rate').fill('37,50');
  await expect(text('Clashes with Yin (Loft) on Thu 7 Jan, 19:30.')).toBeVisible();
  await field('End').fill('7:15pm');
  await expect(text('Only 15 min to get to Yin (Loft)')).toBeVisible();
  await radio('Weekly').click();
  await field('Weeks').fill('105');
  await expectRefusal('Use at most 104 weeks, which end on 28 December 2028.');
  await radio('Until a date').click();
  await expectRefusal('Choose the date on which the series ends.');
  await button(/^Until: /).click();
  await pickDay(page, '2027-01-14');
  await button('Save class').click();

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
    const { button, radio, field } = controlsOf(page);
    await open('class-editor?day=2027-01-07&minutes=540');
    await expect(radio('London (home)')).toBeChecked();
    await expect(field('Start'), 'the slot was 09:00 in New York').toHaveValue('14:00');
    await radio('Private').click();
    await field('Title').fill('One to one');
    await field('Client’s name').fill('Tom');
    await field('Rate').fill('£55');
    await radio('New York').click();
    await field('Start').fill('23:30');
    await button('Save class').click();
    await expectStored(instructor, 'end', ['2027-01-08T05:30:00.000Z']);
    await expectStored(instructor, 'clientName', ['Tom']);
  });
});
