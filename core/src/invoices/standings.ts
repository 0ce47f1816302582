import { toHundredths, type Hundredths } from '../money/amount';
import type { InvoiceSummary } from './invoice';
import { totalOf } from './lines';
import { payerAccounts, payerKeyOf, type PayerRef } from './payers';
import { byPayerName, chargeFor, type Unbilled } from './ready';
import { allocate } from './settling';

/** One row of the table of payers. */
export interface Standing extends PayerRef {
  key: string;
  ready: Hundredths;
  classCount: number;
  differenceCount: number;
  owed: Hundredths;
  overdue: Hundredths;
  credit: Hundredths;
  usualDaysToPay: number | null;
}

export function isReady({ classCount, differenceCount }: Standing): boolean {
  return classCount + differenceCount > 0;
}

/** The payers who have something to invoice, a debt or credit. */
export function standingsOf(
  invoices: readonly InvoiceSummary[],
  unbilled: readonly Unbilled[],
): Standing[] {
  const accounts = new Map(payerAccounts(invoices).map((each) => [payerKeyOf(each), each]));
  const waiting = new Map(unbilled.map((each) => [each.key, each]));
  return [...new Map<string, PayerRef>([...accounts, ...waiting])]
    .map(([key, { studioId, payerName }]) => {
      const { billable = [], differences = [] } = waiting.get(key) ?? {};
      const account = accounts.get(key);
      return {
        key,
        studioId,
        payerName,
        ready: chargeFor(billable) + totalOf(differences),
        classCount: billable.length,
        differenceCount: differences.length,
        owed: toHundredths(account?.owed ?? '0'),
        overdue: toHundredths(account?.overdue ?? '0'),
        credit: toHundredths(account?.credit ?? '0'),
        usualDaysToPay: account?.usualDaysToPay ?? null,
      };
    })
    .filter((standing) => isReady(standing) || standing.owed > 0 || standing.credit > 0)
    .sort(byPayerName);
}

/** A payer's unpaid invoices, in the order that a transfer would settle them. */
export function unpaidOf(invoices: readonly InvoiceSummary[], payerKey: string): InvoiceSummary[] {
  const own = invoices.filter((invoice) => invoice.payerKey === payerKey);
  return allocate(Infinity, own).map(({ invoice }) => invoice);
}
