import { expect } from '../fixtures';
import { headsOn, studioNamed, WEEKDAYS } from './cast';
import { plusDays, pounds, sum } from './ledger';
import { shortDay } from './phone';

const clockAfter = (time, minutes) =>
  new Date(Date.parse(`2000-01-01T${time}Z`) + minutes * 60_000).toISOString().slice(11, 16);

/** Adds a class from Home or Schedule: once, or weekly `on` some weekdays from a Monday. */
export async function addClass(phone, { on, weeks, typed = {}, ...lesson }) {
  const { press, choose, tick, fill, submit, ledger } = phone;
  const { type, payer, title, day, time, minutes } = lesson;
  const studio = studioNamed(payer);
  await phone.openTab('Home');
  await press('Add class');
  if (type) await choose(type);
  if (studio) {
    await press(/^Studio: /);
    await choose(payer);
  }
  if (day !== ledger.today) {
    await press(/^Date: /);
    await phone.pickDay(day);
  }
  await fill({ Title: title, Start: time, End: clockAfter(time, minutes), ...typed });
  if (on) {
    await choose('Weekly');
    for (const weekday of on.filter((other) => other > 0)) await tick(WEEKDAYS[weekday]);
    if (!on.includes(0)) await tick('Monday');
    await fill({ Weeks: String(weeks) });
  }
  await submit('Save class');
  for (const weekday of on ?? [0]) ledger.add({ ...lesson, day: plusDays(day, weekday) }, weeks);
  for (const added of ledger.classes) added.pence ??= studio.pays(added);
}

/** Prices what is not yet taught at a studio. Per head, the last six at that time are the guide. */
export function reprice({ ledger }, name) {
  const own = ledger.classes.filter(({ payer, type }) => payer === name && type !== 'Private');
  const weekdayOf = ({ day }) => new Date(day).getUTCDay();
  const counted = own.filter((one) => one.isTaught && one.day >= plusDays(ledger.today, -56));
  for (const lesson of own.filter(({ isTaught }) => !isTaught)) {
    const recent = counted.filter((past) => weekdayOf(past) === weekdayOf(lesson)).slice(-6);
    lesson.heads = Math.round(sum(recent, ({ heads }) => heads) / recent.length) || 0;
    lesson.pence = studioNamed(name).pays(lesson);
  }
}

/** Marks everything that has started as taught, with the headcounts that Pulse pays by. */
export async function confirmClasses(phone) {
  const { page, press, ledger } = phone;
  const waiting = ledger.unconfirmed();
  await phone.openTab('Home');
  await phone.sees(`${waiting.length} classes need confirming`);
  await press('Confirm');
  for (const lesson of waiting.filter(({ payer }) => payer === 'Pulse')) {
    lesson.heads = headsOn(lesson.day);
    lesson.pence = studioNamed('Pulse').pays(lesson);
    const label = `Headcount for ${lesson.title}, ${shortDay(lesson.day)}`;
    await page.locator(`[aria-label^="${label}"]`).fill(String(lesson.heads));
  }
  await phone.sees(`${waiting.length} classes · ${pounds(sum(waiting, ({ pence }) => pence))}`);
  await phone.submit(`Mark ${waiting.length} taught`);
  for (const lesson of waiting) lesson.isTaught = true;
  if (!phone.isOffline) reprice(phone, 'Pulse');
}

/** Invoices everyone up to the end of last month: the studios by e-mail, and clients by sharing. */
export async function endMonth(phone) {
  const { press, ledger } = phone;
  const lastDay = plusDays(`${ledger.today.slice(0, 8)}01`, -1);
  await confirmClasses(phone);
  await press(/^Ready to invoice/);
  const owed = ledger.toInvoice(lastDay);
  const due = [...new Set(owed.map(({ payer }) => payer))].sort();
  await press(`Draft ${due.length} invoices`);
  for (const payer of due.filter(studioNamed))
    ledger.invoice(payer, lastDay, studioNamed(payer).termsDays);
  const shared = due
    .filter((payer) => !studioNamed(payer))
    .map((payer) => ledger.invoice(payer, lastDay));
  await press(/^E-mail \d/);
  await phone.submit(`Send ${due.length - shared.length} e-mails`);
  for (let left = shared.length; left > 0; left--) await phone.download('Share next');
  await phone.sees(`${pounds(sum(owed, ({ fee, pence }) => fee ?? pence))} in all.`);
  await press('Done');
}

/** Records one bank transfer from each payer, by default for all that they owe. */
export async function recordPayments(phone, payers, pence = undefined) {
  const { ledger } = phone;
  await phone.openTab('Invoices');
  for (const payer of payers) {
    const owed = ledger.owed(ledger.unpaid(payer));
    await phone.press(`Record payment from ${payer}, ${pounds(owed)} owed`);
    if (pence) await phone.fill({ Amount: String(pence / 100) });
    await phone.submit('Save payment');
    ledger.pay(payer, pence ?? owed);
  }
}

export async function openInvoice({ page, openTab, press }, { number }) {
  await openTab('Invoices');
  await page.getByRole('searchbox').fill(number);
  await press(new RegExp(`^${number}`));
  await expect(page.getByRole('heading', { name: number, exact: true })).toBeVisible();
}

export async function closeInvoice({ page, press }) {
  await press('Back');
  await page.getByRole('searchbox').clear();
}

/** Opens a class from the calendar. */
export async function openClass(phone, { title, day }) {
  await phone.openTab('Schedule');
  await phone.choose('Day');
  await phone.page.getByTestId('jump').click();
  await phone.pickDay(day);
  await phone.press(new RegExp(`^${title}, `));
}
