import { sumBy } from '../collections';
import { toHundredths, type Hundredths } from '../money/amount';
import type { Earner } from './classValue';
import { sumOf, type Extra } from './ledger';

/** Income that stands beside class earnings, and its sum. */
export interface OtherIncome {
  total: Hundredths;
  tickets: Hundredths;
  fees: Hundredths;
  /** Extra lines and discounts on sent invoices. */
  extras: Hundredths;
  /** What classes were invoiced for above or below their own value. */
  differences: Hundredths;
}

export function feeOf({ status, cancellationFee }: Earner): Hundredths {
  return status === 'cancelled' ? toHundredths(cancellationFee ?? '0') : 0;
}

/** Its line on a sent invoice, less its rate or fee. A draft has changed nothing yet. */
export function differenceOf(session: Earner): Hundredths {
  if (session.invoicedAmount === null || session.invoicedPaid === null) return 0;
  const due = session.status === 'cancelled' ? feeOf(session) : toHundredths(session.rate);
  return toHundredths(session.invoicedAmount) - due;
}

export function otherIncomeOf(sessions: readonly Earner[], extras: readonly Extra[]): OtherIncome {
  const parts = {
    tickets: sumOf(extras.filter(({ kind }) => kind === 'tickets')),
    fees: sumBy(sessions, feeOf),
    extras: sumOf(extras.filter(({ kind }) => kind === 'line')),
    differences: sumBy(sessions, differenceOf),
  };
  return { total: sumBy(Object.values(parts), (part) => part), ...parts };
}
