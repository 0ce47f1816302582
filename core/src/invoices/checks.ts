import { toHundredths, type Hundredths } from '../money/amount';
import { formatMoney } from '../money/currency';
import { conflict, invalid, type Refusal } from '../refusal';
import type { Session } from '../sessions/session';
import { isBillable } from '../sessions/standing';
import type { Day } from '../time/days';
import { formatDate } from '../time/format';
import { dayOf } from '../time/zones';
import { MAX_INVOICE_LINES, TOO_MANY_LINES, type LineInput } from './inputs';
import type { Invoice, InvoiceStatus } from './invoice';
import { totalOf } from './lines';
import { isOpen } from './status';
import type { InvoiceDates } from './terms';

function whyNotBillable(session: Session, studioId: string | null): string | null {
  if (session.invoiceId !== null) return 'is already on an invoice';
  if (session.paidDirectlyOn !== null || session.bookedAmount !== null) return 'is already paid';
  if (!isBillable(session)) return 'is not marked taught';
  if (session.studioId === studioId) return null;
  return studioId ? 'was not taught at this studio' : 'is billed to its studio';
}

/** Refuses a class that cannot go on an invoice to this studio, or with null, to a client. */
export function checkBillable(session: Session, studioId: string | null, homeZone: string): void {
  const reason = whyNotBillable(session, studioId);
  if (reason === null) return;
  const day = formatDate(dayOf(session.start, homeZone));
  const code = session.invoiceId ? 'already_invoiced' : 'not_billable';
  throw conflict(code, `${session.title} on ${day} ${reason}.`);
}

export function checkLines(
  lines: readonly LineInput[],
  amountPaid: Hundredths,
  currency: string,
): void {
  if (lines.length === 0) throw invalid('sessionIds', 'Tick at least one class.');
  if (lines.length > MAX_INVOICE_LINES) throw invalid('lines', TOO_MANY_LINES);
  const seen = new Set<string>();
  lines.forEach(({ sessionId, correctsSessionId, amount }, index) => {
    const classId = sessionId ?? correctsSessionId;
    if (!classId) return;
    if (seen.has(classId)) {
      throw invalid(`lines.${index}.sessionId`, 'A class can be on an invoice only once.');
    }
    if (sessionId && toHundredths(amount) < 0) {
      const message = 'A class cannot be negative. Add a discount as a line of its own.';
      throw invalid(`lines.${index}.amount`, message);
    }
    seen.add(classId);
  });

  const total = totalOf(lines);
  if (amountPaid > 0 && total < amountPaid) {
    const paid = formatMoney(amountPaid, currency);
    throw conflict('below_paid', `The total cannot be less than the ${paid} already paid.`);
  }
  if (total < 0) throw invalid('lines', 'The total cannot be less than zero.');
}

export function checkDates({ issueDate, dueDate }: InvoiceDates): void {
  if (dueDate >= issueDate) return;
  const message = `The due date cannot be before the issue date, ${formatDate(issueDate)}.`;
  throw invalid('dueDate', message);
}

export function checkPaidOn(paidOn: Day, today: Day): void {
  if (paidOn > today) throw invalid('paidOn', 'A payment cannot be dated in the future.');
}

export function overPayment(balance: Hundredths, currency: string): Refusal {
  const message = `That would be an over-payment. Only ${formatMoney(balance, currency)} is left to pay.`;
  return conflict('over_payment', message, 'amount');
}

export function checkPayment(
  invoice: Pick<Invoice, 'status' | 'balance' | 'currency'>,
  { amount, paidOn }: { amount: string; paidOn: Day },
  today: Day,
): void {
  const { status, balance, currency } = invoice;
  checkPaidOn(paidOn, today);
  if (status === 'paid') {
    const message = 'This invoice is paid in full, so that would be an over-payment.';
    throw conflict('over_payment', message, 'amount');
  }
  if (status === 'void') throw conflict('invoice_void', 'A void invoice cannot take payments.');
  if (!isOpen(status)) throw conflict('not_sent', 'Send the invoice before recording a payment.');
  if (toHundredths(amount) > toHundredths(balance))
    throw overPayment(toHundredths(balance), currency);
}

export function checkVoidable(status: InvoiceStatus): void {
  if (status === 'void') throw conflict('invoice_void', 'This invoice is already void.');
  if (status === 'paid') throw conflict('invoice_paid', 'A paid invoice cannot be voided.');
}
