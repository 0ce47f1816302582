import { randomUUID } from 'node:crypto';
import { checkPayment } from '@classbook/core/invoices/checks';
import type { Payment, PaymentInput } from '@classbook/core/invoices/invoice';
import { statusFor } from '@classbook/core/invoices/status';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import { conflict, missing } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { saveChange } from './history';
import { findPayments, insertPayment, markReversed } from './paymentStore';
import { contextOf, toSummary } from './reading';
import { getStoredInvoice, hasInvoice, type StoredInvoice } from './store';

function withPaid(invoice: StoredInvoice, change: Hundredths): StoredInvoice {
  const amountPaid = invoice.amountPaid + change;
  return { ...invoice, amountPaid, status: statusFor(invoice.total, amountPaid) };
}

export async function listPayments(scope: Scope, invoiceId?: string): Promise<Payment[]> {
  if (invoiceId && !(await hasInvoice(scope, 'id', invoiceId))) throw missing('invoice');
  return findPayments(scope, { invoiceId });
}

export async function recordPayment(scope: Scope, input: PaymentInput): Promise<Payment> {
  const invoice = await getStoredInvoice(scope, input.invoiceId);
  const context = await contextOf(scope, invoice.studioId);
  const { id = randomUUID(), invoiceId, amount, paidOn = context.today, note } = input;
  const [existing] = await findPayments(scope, { id });
  if (existing) throw conflict('exists', 'That payment is already recorded.');

  const payment = { id, invoiceId, amount, paidOn, note: note || null, reversedAt: null };
  const { currency } = context.account;
  checkPayment({ ...toSummary(invoice, context), currency }, payment, context.today);
  await insertPayment(scope, payment, invoice.history.length);
  await saveChange(scope, withPaid(invoice, toHundredths(amount)), 'payment', amount);
  return payment;
}

/** Takes back a mistaken payment, which stays in the invoice's history. */
export async function reversePayment(scope: Scope, id: string): Promise<Payment> {
  const [payment] = await findPayments(scope, { id });
  if (!payment) throw missing('payment');
  if (payment.reversedAt) throw conflict('already_reversed', 'That payment is already reversed.');
  const { invoiceId, amount } = payment;
  const invoice = await getStoredInvoice(scope, invoiceId);
  await markReversed(scope, id);
  await saveChange(scope, withPaid(invoice, -toHundredths(amount)), 'reversal', amount);
  return { ...payment, reversedAt: scope.now };
}
