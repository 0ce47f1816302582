import { z } from 'zod';
import { compareText } from '../collections';
import { idSchema, line } from '../fields';
import { toHundredths, type Hundredths } from '../money/amount';
import { paymentInputSchema } from './inputs';
import type { InvoiceSummary, Payment } from './invoice';
import { isOpen } from './status';

/** One bank transfer from a studio or, with no studio, a client. */
export const transferInputSchema = paymentInputSchema.omit({ invoiceId: true }).extend({
  studioId: idSchema.nullish(),
  clientName: line(120).optional(),
  /** By default, all of the payer's unpaid invoices. */
  invoiceIds: z.array(idSchema).min(1, 'Tick at least one invoice.').max(1000).optional(),
});
export type TransferInput = z.infer<typeof transferInputSchema>;

/** Without an amount, as much as there is credit for and the invoice can take. */
export const creditInputSchema = paymentInputSchema.pick({ amount: true }).partial();
export type CreditInput = z.infer<typeof creditInputSchema>;

/** Without an amount, all of the void invoice's credit. */
export const refundInputSchema = paymentInputSchema.omit({ invoiceId: true }).partial();
export type RefundInput = z.infer<typeof refundInputSchema>;

export interface Share<Target> {
  invoice: Target;
  amount: Hundredths;
}

/** Fills each invoice in turn until the money runs out. Those that get nothing are left out. */
export function fillInTurn<Target>(
  amount: Hundredths,
  invoices: readonly Target[],
  roomIn: (invoice: Target) => Hundredths,
): Share<Target>[] {
  let left = amount;
  return invoices.flatMap((invoice) => {
    const share = Math.min(left, roomIn(invoice));
    left -= share;
    return share > 0 ? [{ invoice, amount: share }] : [];
  });
}

/** How a transfer settles the unpaid ones among these invoices, oldest first. */
export function allocate(
  amount: Hundredths,
  invoices: readonly InvoiceSummary[],
): Share<InvoiceSummary>[] {
  const oldestFirst = invoices
    .filter(({ status }) => isOpen(status))
    .sort(
      (a, b) =>
        compareText(a.issueDate, b.issueDate) ||
        a.number.length - b.number.length ||
        compareText(a.number, b.number),
    );
  return fillInTurn(amount, oldestFirst, ({ balance }) => toHundredths(balance));
}

/** What an entry adds to money received. Credit was counted when it first came in. */
export function receivedIn({ kind, amount, reversedAt }: Payment): Hundredths {
  if (reversedAt !== null || kind === 'credit') return 0;
  return kind === 'refund' ? -toHundredths(amount) : toHundredths(amount);
}
