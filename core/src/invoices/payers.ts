import { compareText, groupBy, sumBy } from '../collections';
import { toAmount, toHundredths, type Amount } from '../money/amount';
import { searchKey } from '../sessions/search';
import type { Session } from '../sessions/session';
import { daysBetween } from '../time/days';
import type { InvoiceSummary } from './invoice';
import { isOpen } from './status';

/** A studio, or with no studio, a private client by name. */
export type PayerRef = Pick<InvoiceSummary, 'studioId' | 'payerName'>;

export function payerOf({
  studioId,
  clientName,
}: Pick<Session, 'studioId' | 'clientName'>): PayerRef {
  return { studioId, payerName: studioId ? '' : (clientName ?? '') };
}

/** The same for every spelling of a client's name that differs only in case or accents. */
export function payerKeyOf({ studioId, payerName }: PayerRef): string {
  return studioId ?? `client:${searchKey(payerName)}`;
}

export interface PayerAccount extends PayerRef {
  owed: Amount;
  /** The part of what is owed that is late. */
  overdue: Amount;
  credit: Amount;
  usualDaysToPay: number | null;
}

const RECENT_INVOICES = 12;

/** The median days from issue to settlement over one payer's latest paid invoices, if any. */
export function usualDaysToPay(invoices: readonly InvoiceSummary[]): number | null {
  const waits = invoices
    .flatMap(({ issueDate, paidOn }) => (paidOn ? [{ issueDate, paidOn }] : []))
    .sort((a, b) => compareText(b.issueDate, a.issueDate))
    .slice(0, RECENT_INVOICES)
    .map(({ issueDate, paidOn }) => Math.max(0, daysBetween(issueDate, paidOn)))
    .sort((a, b) => a - b);
  const [low, high] = [waits[(waits.length - 1) >> 1], waits[waits.length >> 1]];
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

function sumOf(invoices: readonly InvoiceSummary[], field: 'balance' | 'credit'): Amount {
  return toAmount(sumBy(invoices, (invoice) => toHundredths(invoice[field])));
}

/** Where each payer stands, given the invoices newest first. Drafts are not owed yet. */
export function payerAccounts(invoices: readonly InvoiceSummary[]): PayerAccount[] {
  return [...groupBy(invoices, ({ payerKey }) => payerKey).values()].map((own) => {
    const open = own.filter(({ status }) => isOpen(status));
    const { studioId = null, payerName = '' } = own[0] ?? {};
    return {
      studioId,
      payerName,
      owed: sumOf(open, 'balance'),
      overdue: sumOf(
        open.filter(({ overdue }) => overdue),
        'balance',
      ),
      credit: sumOf(own, 'credit'),
      usualDaysToPay: usualDaysToPay(own),
    };
  });
}
