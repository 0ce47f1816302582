import { randomUUID } from 'node:crypto';
import { sumBy } from '@classbook/core/collections';
import { deriveId } from '@classbook/core/ids';
import { checkPaidOn, checkPayment, overPayment } from '@classbook/core/invoices/checks';
import type { PaymentInput } from '@classbook/core/invoices/inputs';
import type { Payment } from '@classbook/core/invoices/invoice';
import { payerKeyOf } from '@classbook/core/invoices/payers';
import { allocate, type TransferInput } from '@classbook/core/invoices/settling';
import { statusFor } from '@classbook/core/invoices/status';
import { toAmount, toHundredths, type Hundredths } from '@classbook/core/money/amount';
import { conflict, invalid, missing } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { saveChange, type Happening } from './history';
import { findPayments, insertPayment, markReversed, type PaymentFilter } from './paymentStore';
import { contextOf, toSummary } from './reading';
import { findInvoiceRows, getStoredInvoice, hasInvoice, type StoredInvoice } from './store';

/** A sent invoice with the status and settlement date that its total and payments give it. */
export async function withStanding(scope: Scope, invoice: StoredInvoice): Promise<StoredInvoice> {
  const status = statusFor(invoice.total, invoice.amountPaid);
  const payments = status === 'paid' ? await findPayments(scope, { invoiceId: invoice.id }) : [];
  const paidOn = payments.findLast(({ reversedAt }) => !reversedAt)?.paidOn ?? null;
  return { ...invoice, status, paidOn };
}

/** Adds to or takes from the money that an invoice holds: what is paid, or once void, its credit. */
export async function moveMoney(
  scope: Scope,
  invoice: StoredInvoice,
  change: Hundredths,
  happening: Happening,
): Promise<void> {
  const moved =
    invoice.status === 'void'
      ? { ...invoice, credit: invoice.credit + change }
      : await withStanding(scope, { ...invoice, amountPaid: invoice.amountPaid + change });
  if (moved.credit < 0) {
    const message =
      'That money has since been applied to another invoice or refunded. Reverse that first.';
    throw conflict('credit_used', message);
  }
  await saveChange(scope, moved, { ...happening, amount: toAmount(Math.abs(change)) });
}

type Entry = Pick<Payment, 'kind' | 'amount' | 'paidOn'> &
  Partial<Pick<Payment, 'id' | 'note' | 'fromInvoiceId'>>;

async function checkIsNew(scope: Scope, id: string | undefined): Promise<void> {
  if (!id || (await findPayments(scope, { id })).length === 0) return;
  throw conflict('id_taken', 'That payment is already recorded.', 'id');
}

/** Puts a payment, credit or refund on an invoice. */
export async function addEntry(
  scope: Scope,
  invoice: StoredInvoice,
  entry: Entry,
  otherNumber?: string,
): Promise<Payment> {
  const { id = randomUUID(), kind, amount, paidOn, note, fromInvoiceId = null } = entry;
  await checkIsNew(scope, entry.id);
  const payment = {
    id,
    invoiceId: invoice.id,
    kind,
    fromInvoiceId,
    amount,
    paidOn,
    note: note || null,
    reversedAt: null,
  };
  await insertPayment(scope, payment, invoice.history.length);
  await moveMoney(scope, invoice, effectOf(payment), { kind, otherNumber });
  return payment;
}

function effectOf({ kind, amount }: Payment): Hundredths {
  return kind === 'refund' ? -toHundredths(amount) : toHundredths(amount);
}

export async function listPayments(scope: Scope, filter: PaymentFilter): Promise<Payment[]> {
  const { invoiceId } = filter;
  if (invoiceId && !(await hasInvoice(scope, 'id', invoiceId))) throw missing('invoice');
  return findPayments(scope, filter);
}

export async function recordPayment(scope: Scope, input: PaymentInput): Promise<Payment> {
  const invoice = await getStoredInvoice(scope, input.invoiceId);
  await checkIsNew(scope, input.id);
  const context = await contextOf(scope, invoice.studioId);
  const entry = { ...input, kind: 'payment' as const, paidOn: input.paidOn ?? context.today };
  checkPayment(
    { ...toSummary(invoice, context), currency: context.account.currency },
    entry,
    context.today,
  );
  return addEntry(scope, invoice, entry);
}

/** Spreads one transfer over a payer's unpaid invoices, oldest first, as a payment on each. */
export async function recordTransfer(scope: Scope, input: TransferInput): Promise<Payment[]> {
  const { id = randomUUID(), studioId = null, clientName = '', invoiceIds, note } = input;
  if (!studioId && !clientName) throw invalid('studioId', 'Choose the studio or client who paid.');
  const context = await contextOf(scope, studioId);
  const { paidOn = context.today } = input;
  checkPaidOn(paidOn, context.today);
  await checkIsNew(scope, id);

  const payerKey = payerKeyOf({ studioId, payerName: clientName });
  const chosen = invoiceIds && new Set(invoiceIds);
  const unpaid = (await findInvoiceRows(scope, { payerKey, status: 'sent' })).filter(
    (row) => chosen?.has(row.id) ?? true,
  );
  if (chosen && unpaid.length < chosen.size) {
    throw conflict('not_unpaid', 'One of those is not an unpaid invoice of this payer.');
  }
  const amount = toHundredths(input.amount);
  const owed = sumBy(unpaid, ({ total, amountPaid }) => total - amountPaid);
  if (amount > owed) throw overPayment(owed, context.account.currency);

  const payments: Payment[] = [];
  for (const share of allocate(
    amount,
    unpaid.map((row) => toSummary(row, context)),
  )) {
    payments.push(
      await addEntry(scope, await getStoredInvoice(scope, share.invoice.id), {
        id: payments.length === 0 ? id : deriveId(id, payments.length),
        kind: 'payment',
        amount: toAmount(share.amount),
        paidOn,
        note,
      }),
    );
  }
  return payments;
}

/** Takes back a mistaken entry, which stays in the history. Credit returns to where it came from. */
export async function reversePayment(scope: Scope, id: string): Promise<Payment> {
  const [payment] = await findPayments(scope, { id });
  if (!payment) throw missing('payment');
  if (payment.reversedAt) throw conflict('already_reversed', 'That payment is already reversed.');
  await markReversed(scope, id);
  const invoice = await getStoredInvoice(scope, payment.invoiceId);
  await moveMoney(scope, invoice, -effectOf(payment), { kind: 'reversal' });
  if (payment.fromInvoiceId) {
    const source = await getStoredInvoice(scope, payment.fromInvoiceId);
    await moveMoney(scope, source, effectOf(payment), {
      kind: 'credit',
      otherNumber: invoice.number,
    });
  }
  return { ...payment, reversedAt: scope.now };
}
