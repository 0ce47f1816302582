import { indexById } from '../collections';
import { formatMoney } from '../money/currency';
import { formatDate } from '../time/format';
import { countOf } from '../words';
import type { InvoiceLine, Revision } from './invoice';
import { nameOfLine } from './lines';

const MOST_LINES_NAMED = 20;

function changesToLine(was: InvoiceLine, now: InvoiceLine, currency: string): string[] {
  const changes = [];
  if (was.description !== now.description) {
    changes.push(`${nameOfLine(was)} now reads “${now.description}”`);
  }
  if (now.date && (was.date !== now.date || was.time !== now.time)) {
    changes.push(`${nameOfLine(was)} moved to ${formatDate(now.date)}, ${now.time}`);
  }
  if (was.amount !== now.amount) {
    const [from, to] = [was, now].map(({ amount }) => formatMoney(amount, currency));
    changes.push(`${nameOfLine(now)} changed from ${from} to ${to}`);
  }
  return changes;
}

function changesToLines(before: Revision, { lines, currency }: Revision): string[] {
  const [earlier, later] = [indexById(before.lines), indexById(lines)];
  const priced = (line: InvoiceLine): string =>
    `${nameOfLine(line)}, ${formatMoney(line.amount, currency)}`;
  const changes = [
    ...lines.flatMap((line) => {
      const was = earlier.get(line.id);
      return was ? changesToLine(was, line, currency) : `Added ${priced(line)}`;
    }),
    ...before.lines.filter(({ id }) => !later.has(id)).map((line) => `Removed ${priced(line)}`),
  ];
  const unnamed = changes.splice(MOST_LINES_NAMED).length;
  return unnamed ? [...changes, countOf(unnamed, 'more change')] : changes;
}

/** How one revision differs from the last, a phrase each. Empty if it would print the same. */
export function changesBetween(before: Revision, after: Revision): string[] {
  const shown = (label: string, read: (revision: Revision) => string): string[] =>
    read(before) === read(after)
      ? []
      : [`${label} changed from ${read(before) || 'none'} to ${read(after) || 'none'}`];
  const noted = (label: string, read: (revision: Revision) => unknown): string[] =>
    JSON.stringify(read(before)) === JSON.stringify(read(after)) ? [] : [`${label} changed`];
  return [
    ...changesToLines(before, after),
    ...shown('Total', ({ total, currency }) => formatMoney(total, currency)),
    ...shown('Issue date', ({ issueDate }) => formatDate(issueDate)),
    ...shown('Due date', ({ dueDate }) => formatDate(dueDate)),
    ...shown('Reference', ({ reference }) => reference),
    ...noted('Note', ({ note }) => note),
    ...noted('Bank details', ({ sender }) => sender.bankDetails),
    ...noted('Sender’s details', ({ sender }) => ({ ...sender, bankDetails: '' })),
    ...noted('Payer’s details', ({ payer }) => payer),
  ];
}
