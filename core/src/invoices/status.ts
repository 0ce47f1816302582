import type { Hundredths } from '../money/amount';
import type { Day } from '../time/days';
import type { InvoiceStatus } from './invoice';

/** Sent, with something still to pay. Only these take payments or fall overdue. */
export function isOpen(status: InvoiceStatus): boolean {
  return status === 'sent' || status === 'partPaid';
}

export function canAmend(status: InvoiceStatus): boolean {
  return status === 'draft' || isOpen(status);
}

export function isOverdue(status: InvoiceStatus, dueDate: Day, today: Day): boolean {
  return isOpen(status) && today > dueDate;
}

/** The status of an invoice that has been sent. One that totals nothing is paid. */
export function statusFor(total: Hundredths, amountPaid: Hundredths): InvoiceStatus {
  if (amountPaid >= total) return 'paid';
  return amountPaid > 0 ? 'partPaid' : 'sent';
}
