import { sumBy } from '@classbook/core/collections';
import type { Hundredths } from '@classbook/core/money/amount';
import type { DayRange } from '@classbook/core/time/periods';
import type { Scope } from '../../database/scope';

/** Money taken without an invoice on these days: a class's rate, or its fee if it was cancelled. */
export async function paidDirectlyBetween(
  scope: Scope,
  { from, to }: DayRange,
): Promise<Hundredths> {
  const rows = await scope.db
    .selectFrom('sessions')
    .select(['status', 'rate', 'cancellationFee'])
    .where('instructorId', '=', scope.instructorId)
    .where('paidDirectlyOn', '>=', from)
    .where('paidDirectlyOn', '<=', to)
    .execute();
  return sumBy(rows, (row) => (row.status === 'cancelled' ? (row.cancellationFee ?? 0) : row.rate));
}
