// Her own arithmetic, in pence. It imports nothing, so that it cannot share a fault with the app.

const DAY_MS = 86_400_000;
export const plusDays = (day, days) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
export const sum = (items, penceOf) => items.reduce((total, item) => total + penceOf(item), 0);
export const pounds = (pence) =>
  (pence / 100).toLocaleString('en-GB', { style: 'currency', currency: 'GBP' }).replace('-', '−');

const within =
  ([from, to]) =>
  ({ day }) =>
    day >= from && day <= to;
const whenOf = ({ day, time }) => `${day} ${time}`;
export const totalOf = (invoice) => sum(invoice.lines, ({ pence }) => pence);

export class Ledger {
  now = '';
  /** Each has a day, time, title, payer, type and pence, and `isTaught` or `isCancelled` later. */
  classes = [];
  invoices = [];
  /** Money in and out, by the day that it moved. */
  receipts = [];
  /** Tickets, fees and invoice extras. */
  otherIncome = [];

  get today() {
    return this.now.slice(0, 10);
  }

  add(lesson, weeks = 1) {
    for (let week = 0; week < weeks; week++) {
      this.classes.push({ type: 'Studio class', ...lesson, day: plusDays(lesson.day, week * 7) });
    }
    this.classes.sort((a, b) => whenOf(a).localeCompare(whenOf(b)));
  }

  find(title, day) {
    return this.classes.find((lesson) => lesson.title === title && lesson.day === day);
  }

  held(range) {
    return this.classes.filter(within(range)).filter(({ isCancelled }) => !isCancelled);
  }

  unconfirmed() {
    return this.held(['', this.today]).filter((one) => !one.isTaught && whenOf(one) <= this.now);
  }

  toInvoice(lastDay = this.today) {
    return this.classes.filter(
      (one) => one.day <= lastDay && (one.isTaught || one.fee) && !one.invoice && !one.isPrepaid,
    );
  }

  /** Sends a payer an invoice for all that they owe up to a day. */
  invoice(payer, lastDay, termsDays = 14) {
    const lessons = this.toInvoice(lastDay).filter((lesson) => lesson.payer === payer);
    const invoice = {
      number: `INV-${String(this.invoices.length + 1).padStart(4, '0')}`,
      payer,
      day: this.today,
      due: plusDays(this.today, termsDays),
      lines: lessons.map((lesson) => ({ lesson, pence: lesson.fee ?? lesson.pence })),
      paid: 0,
    };
    for (const lesson of lessons) lesson.invoice = invoice;
    this.invoices.push(invoice);
    return invoice;
  }

  void(invoice) {
    for (const { lesson } of invoice.lines) lesson.invoice = undefined;
    Object.assign(invoice, { isVoid: true, paid: 0 });
  }

  unpaid(payer) {
    return this.invoices.filter(
      (one) => !one.isVoid && one.paid < totalOf(one) && one.payer === (payer ?? one.payer),
    );
  }

  owed(invoices = this.unpaid()) {
    return sum(invoices, (invoice) => totalOf(invoice) - invoice.paid);
  }

  receive(payer, pence) {
    this.receipts.push({ day: this.today, payer, pence });
  }

  /** One transfer, which settles the oldest invoice first. */
  pay(payer, pence) {
    for (const invoice of this.unpaid(payer)) {
      const share = Math.min(pence, this.owed([invoice]));
      if (share > 0) this.receipts.push({ day: this.today, payer, pence: share, invoice });
      invoice.paid += share;
      pence -= share;
    }
  }

  paidOf(lesson) {
    if (lesson.isPrepaid) return lesson.pence;
    if (!lesson.invoice) return 0;
    const { lines, paid } = lesson.invoice;
    const discounts = -sum(lines, ({ pence }) => Math.min(0, pence));
    const place = lines.findIndex((line) => line.lesson === lesson);
    const left = paid + discounts - sum(lines.slice(0, place), ({ pence }) => pence);
    return left >= lines[place].pence ? lesson.pence : Math.max(0, left);
  }

  figures(range, isWanted = () => true) {
    const held = this.held(range).filter(isWanted);
    const worth = (test) => sum(held.filter(test), ({ pence }) => pence);
    return {
      count: held.length,
      total: worth(() => true),
      actual: worth(({ isTaught }) => isTaught),
      forecast: worth((lesson) => whenOf(lesson) > this.now),
      paid: sum(held, (lesson) => this.paidOf(lesson)),
    };
  }

  receiptsIn(range) {
    return this.receipts.filter(within(range));
  }

  otherIncomeIn(range) {
    return sum(this.otherIncome.filter(within(range)), ({ pence }) => pence);
  }
}
