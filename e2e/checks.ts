import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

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

async function expectNoViolations(page, name, choose) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // The legacy mode differs only across frames, and saves opening a page for each run.
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await choose(axe).analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(found, name).toEqual([]);
}

/** Holds what is on the screen now to WCAG 2.2 AA. */
export const expectAccessible = (page, name = page.url()) =>
  expectNoViolations(page, name, (axe) => axe.withTags(WCAG));

/** The rules that a change of theme can break. */
export const expectLegible = (page, name) =>
  expectNoViolations(page, name, (axe) => axe.withRules(['color-contrast', 'link-in-text-block']));

/** Finds text that runs out of its box or the window, other than in a row made to scroll. */
export async function expectNoOverflow(page, name) {
  const spilt = await page.evaluate(() => {
    const spills = (text) => {
      const { left, right } = text.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        const frame = box.getBoundingClientRect();
        if (getComputedStyle(box).overflowX === 'auto') return false;
        if (frame.width > 0 && (left < frame.left - 1 || right > frame.right + 1)) {
          // A chart's row is pulled out to its card's edges, so only a box that clips counts.
          if (getComputedStyle(box).overflowX === 'hidden') return true;
        }
      }
      return false;
    };
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }))
      .filter(spills)
      .map((text) => text.textContent);
  });
  expect.soft(spilt, name).toEqual([]);
}

/** Collects the app's errors and warnings from now on. */
export function watchConsole(page) {
  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.message));
  page.on('console', (message) => {
    const isOurs = page.url().includes('/app') && !message.text().includes('by Playwright');
    if (isOurs && ['error', 'warning'].includes(message.type())) complaints.push(message.text());
  });
  return complaints;
}
