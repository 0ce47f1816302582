import { expectAccessible } from './checks';
import { expect, test } from './fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens meet WCAG 2.2 AA in ${colorScheme} mode`, async ({
    page,
    instructor,
    open,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { id: studioId } = await instructor.addStudio();
    const [taught] = await instructor.addClasses('2026-12-28 09:00', {
      studioId,
      status: 'taught',
      until: '2027-01-18',
    });
    const invoice = await instructor.post('/invoices', { studioId, sessionIds: [taught.id] });
    const paths = [
      '',
      'schedule',
      'invoices',
      'earnings',
      'more',
      'class-editor',
      `classes/${taught.id}`,
      `invoices/${invoice.id}`,
    ];

    for (const path of paths) {
      await open(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expectAccessible(page, path);
    }
  });
}
