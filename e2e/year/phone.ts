import { readFile } from 'node:fs/promises';
import { returnToApp } from '../controls';
import { expect } from '../fixtures';
import { Ledger } from './ledger';

const named = (day, parts) =>
  new Date(day).toLocaleDateString('en-GB', { timeZone: 'UTC', ...parts }).replace('Sept', 'Sep');

/** "Tue 2 Mar" */
export const shortDay = (day) =>
  `${named(day, { weekday: 'short' })} ${named(day, { day: 'numeric', month: 'short' })}`;
/** "2 Mar 2027" */
export const dated = (day) => named(day, { day: 'numeric', month: 'short', year: 'numeric' });

/** What a person can do with a page, by the names that they see on it. */
export function handsOn(page) {
  const find = (role) => (name) => page.getByRole(role, { name, exact: true });
  const [button, field] = [find('button'), find('textbox')];
  return {
    page,
    button,
    field,
    figure: find('group'),
    press: (name) => button(name).click(),
    choose: (name) => find('radio')(name).click(),
    tick: (name) => find('checkbox')(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    sees: (words) => expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible(),
    async fill(texts) {
      for (const [name, text] of Object.entries(texts)) await field(name).fill(text);
    },
    /** Presses the button that closes a form or dialog, and waits for it to go. */
    async submit(name) {
      await button(name).click();
      await expect(button(name)).toBeHidden();
    },
    async download(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), button(name).click()]);
      return readFile(await download.path());
    },
  };
}

/** Her phone, on which the app stays open all year, and the ledger that she keeps beside it. */
export function phoneOf(page, server) {
  const ledger = new Ledger();
  const hands = handsOn(page);
  return {
    ...hands,
    server,
    ledger,
    /** Takes the phone out again at a London time. */
    async wake(when) {
      await server.setClock(when);
      ledger.now = when;
      await returnToApp(page);
    },
    /** Turns the open date picker to a day's month, and taps the day. */
    async pickDay(day) {
      const days = page.getByTestId(/^calendar\.day_/).filter({ visible: true });
      const monthOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
      const midMonth = (await days.nth(15).getAttribute('data-testid')).slice(-10);
      const steps = monthOf(day) - monthOf(midMonth);
      for (let step = 0; step < Math.abs(steps); step++) {
        await hands
          .button(steps > 0 ? 'Next' : 'Previous')
          .last()
          .click();
      }
      await days.and(page.getByTestId(`calendar.day_${day}`)).click();
    },
  };
}
