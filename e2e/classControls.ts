import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

type Find = (name: string | RegExp) => Locator;

/** The page's controls by role and exact name. */
export function controlsOf(page: Page): Record<'button' | 'radio' | 'field' | 'tick' | 'text', Find> {
  return {
    button: (name) => page.getByRole('button', { name, exact: true }),
    radio: (name) => page.getByRole('radio', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    tick: (name) => page.getByRole('checkbox', { name, exact: true }),
    text: (words) => page.getByText(words).filter({ visible: true }),
  };
}

export const pickDay = (page: Page, day: string) => page.getByTestId(`calendar.day_${day}`).click();

/** Waits until the server's classes, earliest first, have these values of one field. */
export const expectStored = (instructor, key, values) =>
  expect
    .poll(async () => (await instructor.get('/sessions')).items.map((session) => session[key]))
    .toEqual(values);
