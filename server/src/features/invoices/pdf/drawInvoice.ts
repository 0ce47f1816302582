import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { InvoiceLine, Revision } from '@classbook/core/invoices/invoice';
import { invoiceTitle } from '@classbook/core/invoices/letters';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDate, weekdayName } from '@classbook/core/time/format';
import { drawClosing, layOutClosing } from './closing';
import { Document } from './document';
import { houseFont } from './fonts';
import { drawHeading } from './heading';
import { BAND, colours, styles } from './look';
import { paperOf, type Paper, type Stamp } from './paper';
import {
  FOOTER_TOP,
  LEFT,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  RIGHT,
  Sheet,
  type Paragraph,
  type Row,
} from './sheet';

const ROW_PADDING = 2.5;
const LINES_PER_TURN = 40;
const CLOSING_GAP = 10;
const WATERMARK_SCALE = 0.14;

function tableRow(
  sheet: Sheet,
  ...[date, time, text, amount]: [Paragraph, Paragraph, Paragraph, Paragraph]
): Row {
  return sheet.layOut(
    { left: LEFT, width: 92, paragraphs: [date] },
    { left: LEFT + 96, width: 40, paragraphs: [time] },
    { left: LEFT + 140, width: RIGHT - LEFT - 240, paragraphs: [text] },
    { left: RIGHT - 96, width: 96, alignRight: true, paragraphs: [amount] },
  );
}

function rowFor(
  sheet: Sheet,
  { date, time, description, amount }: InvoiceLine,
  currency: string,
): Row {
  return tableRow(
    sheet,
    [date ? `${weekdayName(date).slice(0, 3)} ${formatDate(date)}` : '', styles.quiet],
    [time ?? '', styles.time],
    [description, styles.body],
    [formatMoney(amount, currency), styles.figure],
  );
}

/** The headings stay with a page's first line, and `below` points of room with the last. */
async function drawLines(sheet: Sheet, { lines, currency }: Paper, below: number): Promise<void> {
  const { label } = styles;
  const head = tableRow(
    sheet,
    ['DATE', label],
    ['TIME', label],
    ['DESCRIPTION', label],
    ['AMOUNT', label],
  );
  for (const [index, line] of lines.entries()) {
    // A thousand lines must not hold up everyone else's requests.
    if (index % LINES_PER_TURN === LINES_PER_TURN - 1) await setImmediate();
    const row = rowFor(sheet, line, currency);
    const isLast = index === lines.length - 1;
    const above = index === 0 ? head.height + ROW_PADDING : 0;
    if (
      sheet.makeRoom(above + row.height + 2 * ROW_PADDING + (isLast ? below : 0)) ||
      index === 0
    ) {
      sheet.draw(head);
      sheet.y += ROW_PADDING;
      sheet.rule(colours.text, 0.75);
    }
    sheet.y += ROW_PADDING;
    sheet.draw(row);
    sheet.y += ROW_PADDING;
    sheet.rule(isLast ? colours.text : colours.outline, isLast ? 0.75 : 0.5);
  }
}

/** As outlines, so that it never gets into copied text. */
function drawWatermark(pdf: PDFKit.PDFDocument, word: string): void {
  const { glyphs, advanceWidth } = houseFont('600SemiBold').layout(word);
  pdf
    .save()
    .translate(PAGE_WIDTH / 2, PAGE_HEIGHT * 0.68)
    .rotate(-24);
  pdf.scale(WATERMARK_SCALE, -WATERMARK_SCALE).translate(-advanceWidth / 2, -350);
  for (const glyph of glyphs) {
    pdf.path(glyph.path.toSVG()).fill(colours.watermark).translate(glyph.advanceWidth, 0);
  }
  pdf.restore();
}

function drawBackground(pdf: PDFKit.PDFDocument, stamp: Stamp | undefined): void {
  const band = pdf.linearGradient(0, 0, PAGE_WIDTH, 0);
  BAND.forEach((colour, index) => band.stop(index / (BAND.length - 1), colour));
  pdf.rect(0, 0, PAGE_WIDTH, 6).fill(band);
  if (stamp) drawWatermark(pdf, stamp.toUpperCase());
}

function drawFooters({ pdf, type }: Sheet, title: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    type.draw(title, styles.footer, LEFT, FOOTER_TOP);
    type.drawEndingAt(`Page ${page + 1} of ${count}`, styles.footer, RIGHT, FOOTER_TOP);
  }
}

/** Draws from the revision alone, with no clock, so that it gives the same file every time. */
export async function drawInvoice(revision: Revision, stamp?: Stamp): Promise<Buffer> {
  const paper = paperOf(revision, stamp);
  const title = `Invoice ${invoiceTitle(paper)}${stamp ? ` · ${stamp.toUpperCase()}` : ''}`;
  const pdf = new Document({
    size: 'A4',
    margin: 0,
    // Otherwise Helvetica's metrics are parsed for every document.
    font: '',
    lang: 'en-GB',
    displayTitle: true,
    info: {
      Title: title,
      Author: paper.sender.name || paper.sender.tradingName,
      Creator: 'Classbook',
      CreationDate: new Date(paper.issueDate),
    },
  });
  pdf.on('pageAdded', () => drawBackground(pdf, stamp));
  pdf.addPage();

  const sheet = new Sheet(pdf);
  const closing = layOutClosing(sheet, paper);
  drawHeading(sheet, paper);
  await drawLines(sheet, paper, CLOSING_GAP + closing.row.height);
  sheet.y += CLOSING_GAP;
  drawClosing(sheet, closing);
  drawFooters(sheet, title);
  pdf.end();
  return buffer(pdf);
}
