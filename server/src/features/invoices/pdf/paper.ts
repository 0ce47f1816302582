import type { Revision } from '@classbook/core/invoices/invoice';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';

export type Stamp = 'draft' | 'void';

/** A revision as it is to be printed. */
export interface Paper extends Revision {
  mark: Stamp | 'paid' | null;
  balance: Hundredths;
}

export function paperOf(revision: Revision, stamp?: Stamp): Paper {
  const balance =
    stamp === 'void' ? 0 : toHundredths(revision.total) - toHundredths(revision.amountPaid);
  return { ...revision, balance, mark: stamp ?? (balance === 0 ? 'paid' : null) };
}
