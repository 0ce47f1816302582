import { RECEIPT_KINDS, type Receipt } from '@classbook/core/earnings/ledger';
import { quarterOf } from '@classbook/core/earnings/taxYear';
import type { Scope } from '../../database/scope';
import { Figure, toCsv } from '../../http/files';
import { getAccount } from '../account/store';

const HEADINGS = ['Date', 'Tax quarter', 'From', 'For', 'Source', 'Amount', 'Currency'];

/** One row a payment and no total row, so that a spreadsheet's own sum of the column is right. */
export async function receiptsCsv(scope: Scope, receipts: readonly Receipt[]): Promise<string> {
  const { currency, taxYearStart } = await getAccount(scope);
  const rows = receipts.map(({ day, payer, description, kind, amount }) => [
    day,
    `Q${quarterOf(day, taxYearStart)}`,
    payer,
    description,
    RECEIPT_KINDS[kind],
    new Figure(amount),
    currency,
  ]);
  return toCsv(HEADINGS, rows);
}
