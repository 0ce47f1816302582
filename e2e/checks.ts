import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Counts the taps that a routine takes. `fill` makes none, so typing is left aside. */
export async function tapsTo(page, routine) {
  await page.evaluate(() => {
    Object.assign(globalThis, { taps: 0 });
    globalThis.countTap ??= () => (globalThis.taps += 1);
    addEventListener('pointerdown', globalThis.countTap, true);
  });
  await routine();
  return page.evaluate(() => globalThis.taps);
}

/** Holds what is on the screen now to WCAG 2.2 AA. */
export async function expectAccessible(page, name = page.url()) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(found, name).toEqual([]);
}
