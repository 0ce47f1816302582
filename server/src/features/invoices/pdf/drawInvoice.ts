import { buffer } from 'node:stream/consumers';
import type { Revision } from '@classbook/core/invoices/invoice';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDate, formatLongDate, formatRange, weekdayName } from '@classbook/core/time/format';
import PDFDocument from 'pdfkit';
import { FOOTER_TOP, LEFT, PAGE_WIDTH, RIGHT, Sheet, type Column, type Row } from './sheet';
import type { TextStyle } from './typesetter';

export type Stamp = 'draft' | 'void';

const WIDTH = RIGHT - LEFT;
const PADDING = 16;
const ROW_PADDING = 7;

function titleOf({ number, revision }: Revision): string {
  return revision > 1 ? `${number}, revision ${revision}` : number;
}

function drawHeading(sheet: Sheet, invoice: Revision): void {
  const { sender, payer } = invoice;
  const band = sheet.pdf.linearGradient(0, 0, PAGE_WIDTH, 0);
  band.stop(0, colours.accent).stop(0.6, '#B91C5C').stop(1, '#C65300');
  sheet.pdf.rect(0, 0, PAGE_WIDTH, 8).fill(band);

  const left = { left: LEFT, width: WIDTH / 2 - PADDING };
  const right = { left: LEFT + WIDTH / 2, width: WIDTH / 2 };
  const title: Column['paragraphs'] = [
    ['Invoice', styles.title],
    [titleOf(invoice), styles.number],
  ];
  sheet.draw(sheet.layOut([{ left: LEFT, width: WIDTH, paragraphs: title }]));
  sheet.y += 24;

  const from: Column['paragraphs'] = [
    ['FROM', styles.label],
    [sender.name, styles.name],
    [sender.details, styles.quiet],
    [sender.details.includes(sender.email) ? '' : sender.email, styles.quiet],
  ];
  const to: Column['paragraphs'] = [
    ['BILL TO', styles.label],
    [payer.name, styles.name],
    [payer.address, styles.quiet],
    [payer.email, styles.quiet],
    [payer.reference && `Reference: ${payer.reference}`, styles.quiet],
  ];
  sheet.draw(
    sheet.layOut([
      { ...left, paragraphs: from },
      { ...right, paragraphs: to },
    ]),
  );
  sheet.y += 24;
}

function drawKeyFacts(sheet: Sheet, invoice: Revision): void {
  const width = WIDTH / 4;
  const fact = (label: string, value: string, left: number): Column => ({
    left,
    width,
    paragraphs: [
      [label, styles.label],
      [value, styles.strong],
    ],
  });
  const days = invoice.lines.flatMap(({ date }) => date ?? []).sort();
  const [from, to] = [days[0], days.at(-1)];
  const period = from && to ? formatRange({ from, to }) : null;
  const row = sheet.layOut([
    fact('ISSUED', formatLongDate(invoice.issueDate), LEFT + PADDING),
    fact('DUE', formatLongDate(invoice.dueDate), LEFT + PADDING + width + 16),
    ...(period ? [{ ...fact('PERIOD', period, RIGHT - 188), width: 172 }] : []),
  ]);
  const height = row.height + 24;
  sheet.makeRoom(height);
  sheet.pdf.roundedRect(LEFT, sheet.y, WIDTH, height, 10).fill(colours.panel);
  sheet.y += 13;
  sheet.draw(row);
  sheet.y += 11 + 28;
}

function tableRow(sheet: Sheet, cells: [string, string, string], style: TextStyle): Row {
  const [date, description, amount] = cells;
  return sheet.layOut([
    { left: LEFT, width: 96, paragraphs: [[date, style]] },
    { left: LEFT + 104, width: WIDTH - 208, paragraphs: [[description, style]] },
    { left: RIGHT - 96, width: 96, alignRight: true, paragraphs: [[amount, style]] },
  ]);
}

function totalRow(sheet: Sheet, { total, amountPaid, currency }: Revision): Row {
  const paid = toHundredths(amountPaid);
  const workings = `Total ${formatMoney(total, currency)}, less ${formatMoney(paid, currency)} already paid`;
  const paragraphs: Column['paragraphs'] = [
    [paid > 0 ? `${workings}\n` : '', styles.quiet],
    [`${paid > 0 ? 'BALANCE DUE' : 'TOTAL'} (${currency})`, styles.label],
    [formatMoney(toHundredths(total) - paid, currency), styles.total],
  ];
  return sheet.layOut([{ left: LEFT, width: WIDTH, alignRight: true, paragraphs }]);
}

function drawLines(sheet: Sheet, invoice: Revision): void {
  const { lines, currency } = invoice;
  const head = tableRow(sheet, ['DATE', 'DESCRIPTION', 'AMOUNT'], styles.label);
  const sum = totalRow(sheet, invoice);

  lines.forEach(({ date, description, amount }, index) => {
    const day = date ? `${weekdayName(date).slice(0, 3)} ${formatDate(date)}` : '';
    const row = tableRow(sheet, [day, description, formatMoney(amount, currency)], styles.body);
    // The headings stay with the first line, and the total with the last.
    const above = index === 0 ? head.height + ROW_PADDING : 0;
    const below = index === lines.length - 1 ? sum.height + PADDING : 0;
    if (sheet.makeRoom(above + row.height + 2 * ROW_PADDING + below) || index === 0) {
      sheet.draw(head);
      sheet.y += ROW_PADDING;
      sheet.rule(colours.text, 0.8);
    }
    sheet.y += ROW_PADDING;
    sheet.draw(row);
    sheet.y += ROW_PADDING;
    sheet.rule(colours.outline, 0.5);
  });
  sheet.y += PADDING;
  sheet.draw(sum);
  sheet.y += 24;
}

function drawHowToPay(sheet: Sheet, { sender, number, dueDate }: Revision): void {
  const paragraphs: Column['paragraphs'] = [
    ['PAYMENT', styles.label],
    [sender.bankDetails, styles.body],
    [`Please pay by ${formatLongDate(dueDate)}, quoting ${number}. Thank you.`, styles.quiet],
  ];
  const row = sheet.layOut([{ left: LEFT, width: WIDTH, paragraphs }]);
  sheet.makeRoom(row.height);
  sheet.draw(row);
}

function drawFooters({ pdf, type }: Sheet, invoice: Revision): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    type.draw(`Invoice ${titleOf(invoice)}`, styles.footer, LEFT, FOOTER_TOP);
    type.drawEndingAt(`Page ${page + 1} of ${count}`, styles.footer, RIGHT, FOOTER_TOP);
  }
}

/** Draws from the revision alone, with no clock, so that it gives the same file every time. */
export function drawInvoice(invoice: Revision, _stamp?: Stamp): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: {
      Title: `Invoice ${titleOf(invoice)}`,
      Author: invoice.sender.name,
      Creator: 'Classbook',
      CreationDate: new Date(invoice.issueDate),
    },
  });
  const sheet = new Sheet(pdf);
  drawHeading(sheet, invoice);
  drawKeyFacts(sheet, invoice);
  drawLines(sheet, invoice);
  drawHowToPay(sheet, invoice);
  drawFooters(sheet, invoice);
  pdf.end();
  return buffer(pdf);
}

const colours = {
  text: '#201C29',
  secondary: '#514B60',
  faint: '#70697E',
  accent: '#6530C9',
  panel: '#F4F1FA',
  outline: '#DED9E8',
};

const styles = {
  title: { size: 30, weight: '600SemiBold', colour: colours.text },
  number: { size: 13, weight: '600SemiBold', colour: colours.accent },
  label: { size: 8.5, weight: '600SemiBold', colour: colours.faint },
  name: { size: 13, weight: '600SemiBold', colour: colours.text },
  strong: { size: 11.5, weight: '600SemiBold', colour: colours.text },
  body: { size: 10.5, weight: '400Regular', colour: colours.text },
  quiet: { size: 10.5, weight: '400Regular', colour: colours.secondary },
  total: { size: 22, weight: '600SemiBold', colour: colours.accent },
  footer: { size: 8.5, weight: '400Regular', colour: colours.faint },
} satisfies Record<string, TextStyle>;
