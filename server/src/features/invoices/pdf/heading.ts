import { invoiceTitle } from '@classbook/core/invoices/letters';
import { periodOfLines } from '@classbook/core/invoices/lines';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDate, formatLongDate, formatRange } from '@classbook/core/time/format';
import { colours, STAMP_COLOURS, styles } from './look';
import type { Paper } from './paper';
import { LEFT, overlay, RIGHT, stack, WIDTH, type Paragraph, type Row, type Sheet } from './sheet';

const PARTY_WIDTH = 156;
const GUTTER = 16;
const FACTS_LEFT = LEFT + 2 * (PARTY_WIDTH + GUTTER);
const FACT_NAME_WIDTH = 54;

function dueNoteOf({ mark, dueDate }: Paper): string {
  if (mark === 'void') return 'This invoice is cancelled. Please do not pay it.';
  if (mark === 'draft') return 'Not yet issued';
  return mark === 'paid' ? 'Paid in full, with thanks' : `by ${formatLongDate(dueDate)}`;
}

function drawStamp({ pdf, type, y }: Sheet, mark: NonNullable<Paper['mark']>): void {
  const text = mark.toUpperCase();
  const [left, top] = [LEFT + type.widthOf('Invoice', styles.title) + 12, y + 8];
  pdf
    .roundedRect(left, top, type.widthOf(text, styles.stamp) + 18, 18, 9)
    .fill(STAMP_COLOURS[mark]);
  type.draw(text, styles.stamp, left + 9, top);
}

function drawTitle(sheet: Sheet, paper: Paper): void {
  if (paper.mark) drawStamp(sheet, paper.mark);
  const width = WIDTH / 2;
  const due: Paragraph[] = [
    [`AMOUNT DUE (${paper.currency})`, styles.label],
    [formatMoney(paper.balance, paper.currency), styles.hero],
    [dueNoteOf(paper), styles.quiet],
  ];
  const title: Paragraph[] = [
    ['Invoice', styles.title],
    [invoiceTitle(paper), styles.number],
  ];
  sheet.draw(
    overlay(
      [sheet.layOut({ left: LEFT, width, paragraphs: title }), 2],
      [sheet.layOut({ left: RIGHT - width, width, alignRight: true, paragraphs: due }), -4],
    ),
  );
}

function layOutFacts(sheet: Sheet, paper: Paper): Row {
  const period = periodOfLines(paper.lines);
  const facts: [name: string, value: string][] = [
    ['Issued', formatDate(paper.issueDate)],
    ['Due', formatDate(paper.dueDate)],
    ['Period', period ? formatRange(period) : ''],
    ['Reference', paper.reference],
    ['Your ref.', paper.payer.reference],
  ];
  const width = RIGHT - FACTS_LEFT;
  return stack([
    sheet.layOut({ left: FACTS_LEFT, width, paragraphs: [['DETAILS', styles.label]] }),
    ...facts
      .filter(([, value]) => value)
      .map(([name, value]) =>
        sheet.layOut(
          { left: FACTS_LEFT, width: FACT_NAME_WIDTH, paragraphs: [[name, styles.factName]] },
          {
            left: FACTS_LEFT + FACT_NAME_WIDTH,
            width: width - FACT_NAME_WIDTH,
            alignRight: true,
            paragraphs: [[value, styles.fact]],
          },
        ),
      ),
  ]);
}

function drawParties(sheet: Sheet, paper: Paper): void {
  const { sender, payer } = paper;
  const tradesAs = sender.name && sender.tradingName && sender.name !== sender.tradingName;
  const from: Paragraph[] = [
    ['FROM', styles.label],
    [sender.name || sender.tradingName, styles.name],
    [tradesAs ? `trading as ${sender.tradingName}` : '', styles.body],
    [sender.details, styles.quiet],
    // An address among her details is the one that she wants payers to use.
    [/\S@\S/.test(sender.details) ? '' : sender.email, styles.quiet],
  ];
  const to: Paragraph[] = [
    ['BILL TO', styles.label],
    [payer.name, styles.name],
    [payer.address, styles.quiet],
    [payer.email, styles.quiet],
  ];
  const parties = sheet.layOut(
    { left: LEFT, width: PARTY_WIDTH, paragraphs: from },
    { left: LEFT + PARTY_WIDTH + GUTTER, width: PARTY_WIDTH, paragraphs: to },
  );
  sheet.draw(overlay([parties, 0], [layOutFacts(sheet, paper), 0]));
}

/** What is due, then who it is from and to, and its dates. */
export function drawHeading(sheet: Sheet, paper: Paper): void {
  drawTitle(sheet, paper);
  sheet.y += 14;
  sheet.rule(colours.outline, 0.75);
  sheet.y += 14;
  drawParties(sheet, paper);
  sheet.y += 18;
}
