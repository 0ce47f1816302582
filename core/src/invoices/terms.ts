import { addDays, type Day } from '../time/days';

export const USUAL_TERMS_DAYS = 14;

export interface InvoiceDates {
  issueDate: Day;
  dueDate: Day;
}

/** Dates already typed or fixed stand. The rest follow from today and the payer's terms. */
export function datesFor(
  fixed: { issueDate: Day | null; dueDate: Day | null },
  termsDays: number | null,
  today: Day,
): InvoiceDates {
  const issueDate = fixed.issueDate ?? today;
  return { issueDate, dueDate: fixed.dueDate ?? addDays(issueDate, termsDays ?? USUAL_TERMS_DAYS) };
}

export function formatInvoiceNumber(prefix: string, serial: number): string {
  return prefix + String(serial).padStart(4, '0');
}
