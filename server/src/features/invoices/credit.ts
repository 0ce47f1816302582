import { sumBy } from '@classbook/core/collections';
import { checkPaidOn, checkPayment } from '@classbook/core/invoices/checks';
import { fillInTurn, type CreditInput, type RefundInput } from '@classbook/core/invoices/settling';
import { toAmount, toHundredths, type Hundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { conflict } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { addEntry, moveMoney } from './payments';
import { contextOf, toSummary } from './reading';
import { findInvoiceRows, getStoredInvoice } from './store';

function checkCredit(wanted: Hundredths, credit: Hundredths, currency: string): void {
  if (credit === 0) throw conflict('no_credit', 'There is no credit left.');
  if (wanted <= credit) return;
  throw conflict(
    'no_credit',
    `There is only ${formatMoney(credit, currency)} of credit.`,
    'amount',
  );
}

/** Pays an invoice from its payer's credit, the oldest first. */
export async function applyCredit(scope: Scope, id: string, input: CreditInput): Promise<void> {
  const invoice = await getStoredInvoice(scope, id);
  const context = await contextOf(scope, invoice.studioId);
  const {
    today,
    account: { currency },
  } = context;
  const sources = await findInvoiceRows(scope, { payerKey: invoice.payerKey, only: 'credit' });
  const credit = sumBy(sources, (source) => source.credit);
  const amount = input.amount
    ? toHundredths(input.amount)
    : Math.min(credit, invoice.total - invoice.amountPaid);
  checkPayment(
    { ...toSummary(invoice, context), currency },
    { amount: toAmount(amount), paidOn: today },
    today,
  );
  checkCredit(amount, credit, currency);

  for (const share of fillInTurn(amount, sources.reverse(), (source) => source.credit)) {
    const source = await getStoredInvoice(scope, share.invoice.id);
    await moveMoney(scope, source, -share.amount, {
      kind: 'creditMoved',
      otherNumber: invoice.number,
    });
    await addEntry(
      scope,
      await getStoredInvoice(scope, id),
      { kind: 'credit', amount: toAmount(share.amount), paidOn: today, fromInvoiceId: source.id },
      source.number,
    );
  }
}

/** Records that a void invoice's credit was paid back. */
export async function refundCredit(scope: Scope, id: string, input: RefundInput): Promise<void> {
  const invoice = await getStoredInvoice(scope, id);
  const { today, account } = await contextOf(scope, null);
  const { amount = toAmount(invoice.credit), paidOn = today } = input;
  checkPaidOn(paidOn, today);
  checkCredit(toHundredths(amount), invoice.credit, account.currency);
  await addEntry(scope, invoice, { ...input, kind: 'refund', amount, paidOn });
}
