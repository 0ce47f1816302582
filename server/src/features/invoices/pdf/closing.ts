import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { formatLongDate } from '@classbook/core/time/format';
import { countOf } from '@classbook/core/words';
import { colours, styles } from './look';
import type { Paper } from './paper';
import { LEFT, overlay, RIGHT, stack, WIDTH, type Paragraph, type Row, type Sheet } from './sheet';
import type { TextStyle } from './typesetter';

const SUMS_WIDTH = 216;
const PADDING = 12;
const MOST_CHANGES = 6;

/** The sums, how to pay and the notes, which stay together under the last line. */
export interface Closing {
  row: Row;
  /** Where the balance's panel starts, below the top of the row. */
  panelTop: number;
}

function layOutSum(sheet: Sheet, name: string, value: string, style: TextStyle): Row {
  const [left, width] = [RIGHT - SUMS_WIDTH + PADDING, SUMS_WIDTH - PADDING];
  return sheet.layOut(
    { left, width, paragraphs: [[name, style]] },
    { left, width, alignRight: true, paragraphs: [[value, style]] },
  );
}

function howToPay({ mark, sender, number, dueDate }: Paper): Paragraph[] {
  if (mark === 'void' || mark === 'paid') return [];
  return [
    ['HOW TO PAY', styles.label],
    [sender.bankDetails, styles.body],
    [`Payment reference: ${number}`, styles.strong],
    [`Please pay by ${formatLongDate(dueDate)}. Thank you.`, styles.quiet],
  ];
}

function notesOn({ note, revision, changes }: Paper): Paragraph[] {
  const more = changes.length - MOST_CHANGES;
  const listed =
    more > 1
      ? [...changes.slice(0, MOST_CHANGES), `and ${countOf(more, 'other change')}`]
      : changes;
  return [
    [note && 'NOTE', styles.label],
    [note, styles.body],
    8,
    [revision > 1 ? `REPLACES REVISION ${revision - 1}` : '', styles.label],
    [listed.join('\n'), styles.quiet],
  ];
}

export function layOutClosing(sheet: Sheet, paper: Paper): Closing {
  const { total, amountPaid, balance, currency, mark } = paper;
  const workings = stack([
    layOutSum(sheet, 'Total', formatMoney(total, currency), styles.sum),
    ...(mark === 'void'
      ? []
      : [layOutSum(sheet, 'Paid', formatMoney(-toHundredths(amountPaid), currency), styles.sum)]),
  ]);
  const panelTop = workings.height + 4;
  const due = layOutSum(sheet, 'Balance due', formatMoney(balance, currency), styles.balance);
  const payment = sheet.layOut({
    left: LEFT,
    width: WIDTH - SUMS_WIDTH - 24,
    paragraphs: howToPay(paper),
  });
  const upper = overlay([workings, 0], [due, panelTop], [payment, 3]);
  const notes = sheet.layOut({ left: LEFT, width: WIDTH, paragraphs: notesOn(paper) });
  return { row: overlay([upper, 0], [notes, upper.height + 10]), panelTop };
}

export function drawClosing(sheet: Sheet, { row, panelTop }: Closing): void {
  const height = styles.balance.leading;
  sheet.makeRoom(panelTop + height);
  sheet.pdf
    .roundedRect(RIGHT - SUMS_WIDTH, sheet.y + panelTop, SUMS_WIDTH + PADDING, height, 8)
    .fill(colours.panel);
  sheet.draw(row);
}
