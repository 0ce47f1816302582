import type { InvoiceStatus, Payment } from '@classbook/core/invoices/invoice';
import { receivedIn } from '@classbook/core/invoices/settling';
import { toAmount } from '@classbook/core/money/amount';
import type { Scope } from '../../database/scope';
import type { Dates } from '../../http/dates';
import { Figure, toCsv } from '../../http/files';
import { getAccount } from '../account/store';
import { findPaymentEntries } from './paymentStore';
import { contextOf, contextsOf, toSummary } from './reading';
import { findInvoiceRows } from './store';

const STATUS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partPaid: 'Part paid',
  paid: 'Paid',
  void: 'Void',
};
const KIND: Record<Payment['kind'], string> = {
  payment: 'Payment',
  credit: 'Credit applied',
  refund: 'Refund',
};

/** By issue date. Invoiced and Owed leave out drafts and voids, so that each column can be summed. */
export async function invoicesCsv(scope: Scope, { from, to }: Dates = {}): Promise<string> {
  const home = await contextOf(scope, null);
  const contextFor = await contextsOf(scope, home);
  const invoices = (await findInvoiceRows(scope, { issued: { from, to } }))
    .reverse()
    .map((row) => toSummary(row, contextFor(row)))
    .filter(({ issueDate }) => issueDate >= (from ?? issueDate) && issueDate <= (to ?? issueDate));
  return toCsv(
    [
      'Number',
      'Revision',
      'Payer',
      'Reference',
      'Status',
      'Issued',
      'Due',
      'Settled',
      'Classes',
      'Currency',
      'Total',
      'Invoiced',
      'Paid',
      'Owed',
      'Credit held',
    ],
    invoices.map((invoice) => {
      const { status, total, balance } = invoice;
      const isIssued = status !== 'draft' && status !== 'void';
      const amounts = [
        total,
        isIssued ? total : '0.00',
        invoice.amountPaid,
        isIssued ? balance : '0.00',
        invoice.credit,
      ];
      return [
        invoice.number,
        invoice.revision,
        invoice.payerName,
        invoice.reference,
        invoice.overdue ? 'Overdue' : STATUS[status],
        invoice.sentAt && invoice.issueDate,
        invoice.sentAt && invoice.dueDate,
        invoice.paidOn,
        invoice.classCount,
        home.account.currency,
        ...amounts.map((amount) => new Figure(amount)),
      ];
    }),
  );
}

/** By payment date. Received sums to the money that changed hands. */
export async function paymentsCsv(scope: Scope, dates: Dates = {}): Promise<string> {
  const { currency } = await getAccount(scope);
  return toCsv(
    ['Date', 'Invoice', 'Payer', 'Kind', 'Currency', 'Amount', 'Received', 'Note'],
    (await findPaymentEntries(scope, dates)).map(({ payment, number, payerName }) => [
      payment.paidOn,
      number,
      payerName,
      KIND[payment.kind] + (payment.reversedAt ? ' (reversed)' : ''),
      currency,
      new Figure(payment.amount),
      new Figure(toAmount(receivedIn(payment))),
      payment.note,
    ]),
  );
}
