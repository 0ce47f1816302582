import { searchKey } from '../sessions/search';
import { monthName } from '../time/format';
import type { InvoiceSummary } from './invoice';

/** Matches invoices that have every word in their number, payer, reference, total or months. */
export function invoiceMatcher(text: string): (invoice: InvoiceSummary) => boolean {
  const words = searchKey(text)
    .split(/\s+/)
    .map((word) => (/^[£€$₹]?[\d.,]+$/.test(word) ? plainFigure(word) : word));
  return ({ number, payerName, reference, total, issueDate, period }) => {
    const days = period ? [period.from, period.to] : [issueDate];
    const months = days.map((day) => `${monthName(day)} ${day.slice(0, 4)}`);
    const known = searchKey([number, payerName, reference, total, ...months].join('\n'));
    return words.every((word) => known.includes(word));
  };
}

/** "£1,250.00" and "37,50" as totals are stored. */
function plainFigure(word: string): string {
  return word.replace(/^[£€$₹]|,(?=\d{3})/g, '').replace(',', '.');
}
