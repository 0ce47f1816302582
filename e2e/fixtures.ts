import { test as base } from '@playwright/test';
import { at, clientOf, signUpAt } from '../server/src/testing/client';
import { startProgram } from '../server/src/testing/program';

export { expect } from '@playwright/test';

export const test = base.extend({
  /** The stand-in, whose clock stands with the page's at noon on Wednesday 6 January 2027. */
  server: async ({ context }, provide) => {
    const { url, stop } = await startProgram('standIn');
    const setClock = async (when) => {
      await clientOf(url).put('/stand-in/clock', { now: at(when) });
      await context.clock.setSystemTime(at(when));
    };
    await setClock('2027-01-06 12:00');
    await provide({ url, setClock });
    await stop();
  },

  instructor: async ({ server }, provide) => {
    await provide(await signUpAt(server.url, { displayName: 'Ann', onboarded: true }));
  },

  /** Opens a screen, signed in as the instructor. */
  open: async ({ page, server, instructor }, provide) => {
    await provide(async (path = '') => {
      await page.goto(`${server.url}/health`);
      const grant = JSON.stringify({ token: instructor.token, accountId: instructor.id });
      await page.evaluate((value) => localStorage.setItem('classbook.grant', value), grant);
      await page.goto(`${server.url}/app/${path}`);
    });
  },
});
