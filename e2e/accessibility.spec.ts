import { createRequire } from 'node:module';
import { expectAccessible, expectLegible, expectNoOverflow, watchConsole } from './checks';
import { expect, test } from './fixtures';
import { prepareTour, turnTo } from './tour';

// To Node the app's modules are CommonJS.
const { PATHS, TAB_PATHS } = createRequire(import.meta.url)('../mobile/src/navigation/paths.ts');
const ROUTES = Object.keys({ ...TAB_PATHS, ...PATHS });
const PARTS = 2;

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

async function expectSound(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page).toHaveTitle(/\w.* Classbook/);
  await expectAccessible(page, name);
  await expectNoOverflow(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectLegible(page, `${name}, dark`);
  await page.emulateMedia({ colorScheme: 'light' });
}

for (let part = 0; part < PARTS; part++) {
  test(`every route is accessible, titled, quiet and fits 320 points (${part + 1} of ${PARTS})`, async ({
    page,
    server,
    instructor,
    open,
  }) => {
    test.slow();
    const tour = await prepareTour(server, instructor);
    expect(Object.keys(tour).sort()).toEqual([...ROUTES].sort());
    const complaints = watchConsole(page);
    await open();
    await expect(page).toHaveTitle('Home · Classbook');

    const links = ROUTES.flatMap((route) => tour[route]);
    for (const link of links.filter((_, index) => index % PARTS === part)) {
      await turnTo(page, link);
      await expectSound(page, `/${link}`);
      // A link that no route answers would leave the last screen showing.
      expect(new URL(page.url()).pathname).toContain(
        `/app/${link.split('?')[0]}`.replace(/\/$/, ''),
      );
    }
    expect(complaints).toEqual([]);
  });
}
