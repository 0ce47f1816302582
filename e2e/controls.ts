import type { Locator, Page } from '@playwright/test';

type Find = (scope: Page | Locator, name: string | RegExp) => Locator;

// Each finds a control by its exact name.
export const button: Find = (scope, name) => scope.getByRole('button', { name, exact: true });
export const radio: Find = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const tick: Find = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const field: Find = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const tab: Find = (scope, name) => scope.getByRole('tab', { name, exact: true });

/** Text in view that holds these words. Screens beneath the top one keep theirs, hidden. */
export const shown: Find = (scope, words) => scope.getByText(words).filter({ visible: true });

export const press = (scope: Page | Locator, name: string | RegExp) => button(scope, name).click();

export const pickDay = (page: Page, day: string) => page.getByTestId(`calendar.day_${day}`).click();

/** As when she comes back from another app, which starts a sync. */
export const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
