import { expect } from '@playwright/test';

/** Where something is once the calendar has stopped sliding. */
export async function boxOf(locator) {
  await locator.hover();
  return locator.boundingBox();
}

/** A real touch, so that the browser's own scrolling competes for it. It rests `until` that shows. */
export async function stroke(locator, { x: right = 0, y: down = 0, until }) {
  const page = locator.page();
  const { x, y, width, height } = await boxOf(locator);
  const browser = await page.context().newCDPSession(page);
  const touch = (type, part) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [{ x: x + width / 2 + right * part, y: y + Math.min(height / 2, 20) + down * part }],
    });
  await touch('touchStart', 0);
  if (until) await expect(until).toBeVisible();
  if (right || down) for (let step = 1; step <= 6; step++) await touch('touchMove', step / 6);
  return () => touch('touchEnd');
}

/** Keeps a finger on a control until something shows, then lifts it. */
export const hold = async (locator, until) => (await stroke(locator, { until }))();
