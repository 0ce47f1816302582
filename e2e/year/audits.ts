import { unzipSync } from 'fflate';
import { textOf } from '../../server/src/features/invoices/testing/pdfText';
import { expect } from '../fixtures';
import { STUDIOS, studioNamed } from './cast';
import { plusDays, pounds, sum, totalOf } from './ledger';
import { dated } from './phone';

const TYPES = { 'Studio class': 'Studio classes', Cover: 'Covers', Private: 'Private sessions' };

const monthOf = (day) => [`${day.slice(0, 8)}01`, `${day.slice(0, 8)}31`];

function weekOf(day) {
  const monday = plusDays(day, -((new Date(day).getUTCDay() + 6) % 7));
  return [monday, plusDays(monday, 6)];
}

/** Holds the start of the spoken name of the figure called `name`, so a failure shows both sums. */
function expectFigure({ page }, name, ...parts) {
  const figure = page.locator(`[aria-label^="${name}"]`).filter({ visible: true });
  const pattern = [name + parts[0], ...parts.slice(1)].join('.*').replaceAll(/\.(?=\d)/g, '\\.');
  return expect.soft(figure.last()).toHaveAttribute('aria-label', new RegExp(`^${pattern}`));
}

export async function auditHome(phone) {
  const { ledger } = phone;
  const week = ledger.figures(weekOf(ledger.today));
  const ahead = ledger.figures([plusDays(ledger.today, 1), plusDays(ledger.today, 7)]);
  const ready = sum(ledger.toInvoice(), ({ fee, pence }) => fee ?? pence);
  await phone.openTab('Home');
  await expectFigure(phone, 'This week’s earnings: ', pounds(week.total), pounds(week.paid));
  await expectFigure(phone, 'Next 7 days: ', `${pounds(ahead.total)}, ${ahead.count} class`);
  await expectFigure(phone, 'Ready to invoice: ', pounds(ready));
}

export async function auditSchedule(phone) {
  const { page, ledger } = phone;
  await phone.openTab('Schedule');
  await phone.page.getByTestId('jump').click();
  await phone.pickDay(ledger.today);
  const year = ledger.today.slice(0, 4);
  for (const [view, range] of [
    ['Week', weekOf(ledger.today)],
    ['Month', monthOf(ledger.today)],
    ['Year', [`${year}-01-01`, `${year}-12-31`]],
  ]) {
    const { count, total } = ledger.figures(range);
    await phone.choose(view);
    await expect
      .soft(page.getByTestId('period-totals').filter({ visible: true }))
      .toHaveText(new RegExp(`^${count.toLocaleString('en-GB')} classes · .* · ${pounds(total)}`));
  }
}

/** The period that Earnings is showing, with both of its splits. */
export async function auditPeriod(phone, range) {
  const { ledger } = phone;
  const { total, actual, forecast, paid } = ledger.figures(range);
  const headline = { Total: total, Actual: actual, Forecast: forecast, Paid: paid };
  for (const [name, pence] of Object.entries(headline)) {
    await expectFigure(phone, `${name}: `, pounds(pence));
  }
  await expectFigure(phone, 'Other income: ', pounds(ledger.otherIncomeIn(range)));
  for (const [name, isInRow] of [
    ...STUDIOS.map(({ name }) => [name, ({ payer }) => payer === name]),
    ['Private clients', ({ payer }) => !studioNamed(payer)],
    ...Object.entries(TYPES).map(([own, name]) => [name, ({ type }) => type === own]),
  ]) {
    const row = ledger.figures(range, isInRow);
    if (row.total === 0) continue;
    const cells = [`actual ${pounds(row.actual)}`, `paid ${pounds(row.paid)}`];
    await expectFigure(phone, `${name}: `, pounds(row.total), ...cells);
  }
}

/** This month, and as many before it as are asked for. */
export async function auditMonths(phone, earlier = 0) {
  await phone.openTab('Earnings');
  await phone.choose('Month');
  let month = monthOf(phone.ledger.today);
  await auditPeriod(phone, month);
  for (let step = 0; step < earlier; step++) {
    await phone.press('Previous');
    month = monthOf(plusDays(month[0], -1));
    await auditPeriod(phone, month);
  }
  if (earlier > 0) await phone.press('Today');
}

export async function auditOwed(phone) {
  const { ledger } = phone;
  const overdue = ledger.unpaid().filter(({ due }) => due < ledger.today);
  await phone.openTab('Invoices');
  await expectFigure(phone, 'Owed ', pounds(ledger.owed()));
  await expectFigure(phone, 'Overdue ', pounds(ledger.owed(overdue)));
}

export async function auditPdf(pdf, invoice) {
  const text = await textOf(pdf);
  const amounts = text.match(/[−-]?£[\d,]+\.\d\d/g).join(' ');
  expect(text).toContain(invoice.number);
  expect
    .soft(amounts, invoice.number)
    .toContain(invoice.lines.map(({ pence }) => pounds(pence)).join(' '));
  expect.soft(text).toContain(`Total ${pounds(totalOf(invoice))}`);
  expect.soft(text).toContain(dated(invoice.due));
}

/** The rows of a CSV file whose cells hold no line breaks, by heading. */
function rowsOf(file) {
  const lines = Buffer.from(file).toString().trim().split(/\r?\n/);
  const [headings, ...rows] = lines.map((line) => line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/));
  return rows.map((cells) => Object.fromEntries(headings.map((name, at) => [name, cells[at]])));
}

const penceIn = (text) => Math.round(Number(text) * 100);
const entry = (day, payer, pence) => `${day} ${payer} ${pence}`;
const entriesOf = (receipts) =>
  receipts.map(({ day, payer, pence }) => entry(day, payer, pence)).sort();

/** The tax year that its screen is showing, by quarter, and the CSV for her accountant. */
export async function auditTaxYear(phone, year) {
  const starts = [`${year}-04-06`, `${year}-07-06`, `${year}-10-06`, `${year + 1}-01-06`];
  const range = [starts[0], `${year + 1}-04-05`];
  const received = (days) => pounds(sum(phone.ledger.receiptsIn(days), ({ pence }) => pence));
  await expectFigure(phone, 'Received: ', received(range));
  for (const [index, start] of starts.entries()) {
    const last = index < 3 ? plusDays(starts[index + 1], -1) : range[1];
    await expectFigure(phone, `Quarter ${index + 1}: `, received([start, last]));
  }
  const rows = rowsOf(await phone.download('Share CSV'));
  expect
    .soft(rows.map((row) => entry(row.Date, row.From, penceIn(row.Amount))).sort())
    .toEqual(entriesOf(phone.ledger.receiptsIn(range)));
}

export async function auditSpreadsheets(phone) {
  const { invoices, receipts } = phone.ledger;
  await phone.openTab('Invoices');
  await phone.press('Export CSV');
  const billed = rowsOf(await phone.download(/^Invoices.*One row each/));
  expect
    .soft(billed.map((row) => [row.Number, row.Payer, penceIn(row.Invoiced), penceIn(row.Paid)]))
    .toEqual(
      invoices.map((one) => [one.number, one.payer, one.isVoid ? 0 : totalOf(one), one.paid]),
    );
  const paid = rowsOf(await phone.download(/^Payments/)).filter((row) => penceIn(row.Received));
  expect
    .soft(paid.map((row) => entry(row.Date, row.Payer, penceIn(row.Received))).sort())
    .toEqual(entriesOf(receipts.filter(({ invoice }) => invoice)));
  await phone.submit('Close');
}

/** Every class, and the latest PDF of every invoice, in the export of all her data. */
export async function auditExport(phone) {
  const { classes, invoices } = phone.ledger;
  await phone.openTab('More');
  await phone.press(/^Settings/);
  const files = unzipSync(await phone.download(/^Export my data/));
  const local = (start) => new Date(start).toLocaleString('sv', { timeZone: 'Europe/London' });
  const taught = rowsOf(files['csv/sessions.csv']).filter(({ status }) => status === 'taught');
  expect
    .soft(
      taught.map((row) => `${local(row.start)} ${penceIn(row.rate) + penceIn(row.bookedAmount)}`),
    )
    .toEqual(
      classes.filter((one) => one.isTaught).map((one) => `${one.day} ${one.time}:00 ${one.pence}`),
    );
  for (const invoice of invoices) {
    const names = Object.keys(files).filter((name) => name.includes(invoice.number));
    await auditPdf(files[names.at(-1)], invoice);
  }
}
