import type { Earner } from '@classbook/core/earnings/classValue';
import type { Direct, Extra } from '@classbook/core/earnings/ledger';
import { toAmount } from '@classbook/core/money/amount';
import type { DayRange, Span } from '@classbook/core/time/periods';
import { amountOrNull } from '../../database/columns';
import type { Scope } from '../../database/scope';

const ALIKE = [
  's.type',
  's.studioId',
  's.status',
  's.rate',
  's.rateSource',
  's.cancellationFee',
  's.bookedAmount',
  's.invoicedAmount',
  's.invoicedPaid',
] as const;

/**
 * One record for each class, good only for adding up: classes that earn alike are read as one row
 * and share it, since a year of separate rows takes several times as long.
 */
export async function findEarners(scope: Scope, { start, end }: Span): Promise<Earner[]> {
  const rows = await scope.db
    .selectFrom('sessions as s')
    .select(ALIKE)
    .select((row) => [
      row('s.start', '>', scope.now).as('isAhead'),
      row('s.paidDirectlyOn', 'is', null).as('isNotDirect'),
      row.fn.min('s.start').as('start'),
      row.fn.min('s.paidDirectlyOn').as('paidDirectlyOn'),
      row.fn.countAll<number>().as('count'),
    ])
    .where('s.instructorId', '=', scope.instructorId)
    .where('s.start', '>=', start)
    .where('s.start', '<', end)
    .groupBy([...ALIKE, 'isAhead', 'isNotDirect'])
    .execute();
  return rows.flatMap((row) =>
    new Array<Earner>(Number(row.count)).fill({
      type: row.type,
      studioId: row.studioId,
      start: row.start,
      status: row.status,
      rate: toAmount(row.rate),
      rateSource: row.rateSource,
      cancellationFee: amountOrNull(row.cancellationFee),
      paidDirectlyOn: row.paidDirectlyOn,
      bookedAmount: amountOrNull(row.bookedAmount),
      invoicedAmount: amountOrNull(row.invoicedAmount),
      invoicedPaid: amountOrNull(row.invoicedPaid),
    }),
  );
}

export async function findPaidDirectly(scope: Scope, { from, to }: DayRange): Promise<Direct[]> {
  const rows = await scope.db
    .selectFrom('sessions')
    .select(['id', 'studioId', 'title', 'clientName', 'status', 'rate', 'cancellationFee'])
    .select(['rateSource', 'paidDirectlyOn'])
    .where('instructorId', '=', scope.instructorId)
    .where('paidDirectlyOn', '>=', from)
    .where('paidDirectlyOn', '<=', to)
    .execute();
  return rows.map((row) => ({
    ...row,
    rate: toAmount(row.rate),
    cancellationFee: amountOrNull(row.cancellationFee),
  }));
}

/**
 * The lines of sent invoices that no class accounts for. One whose class was deleted keeps that
 * class's date, and any other takes the invoice's.
 */
export async function findExtraLines(scope: Scope, { from, to }: DayRange): Promise<Extra[]> {
  const lines = scope.db
    .selectFrom('invoiceLines as line')
    .innerJoin('invoices as invoice', (join) =>
      join
        .onRef('invoice.instructorId', '=', 'line.instructorId')
        .onRef('invoice.id', '=', 'line.invoiceId'),
    )
    .leftJoin('studios as studio', (join) =>
      join
        .onRef('studio.instructorId', '=', 'invoice.instructorId')
        .onRef('studio.id', '=', 'invoice.studioId'),
    )
    .select(['line.date', 'line.description', 'line.amount', 'line.sessionId', 'line.invoiceId'])
    .select(['invoice.issueDate', 'invoice.clientName', 'studio.name'])
    .where('line.instructorId', '=', scope.instructorId)
    .where('invoice.status', 'not in', ['draft', 'void']);
  const undated = lines
    .where('line.date', 'is', null)
    .where('invoice.issueDate', '>=', from)
    .where('invoice.issueDate', '<=', to);
  const withoutClass = lines
    .where('line.date', '>=', from)
    .where('line.date', '<=', to)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('sessions as s')
            .select('s.id')
            .whereRef('s.instructorId', '=', 'line.instructorId')
            .whereRef('s.id', '=', 'line.heldSessionId'),
        ),
      ),
    );
  return (await undated.unionAll(withoutClass).execute()).map((row) => ({
    kind: 'line',
    day: row.date ?? row.issueDate ?? from,
    amount: toAmount(row.amount),
    payer: row.name ?? row.clientName,
    description: row.description,
    sessionId: row.sessionId,
    invoiceId: row.invoiceId,
  }));
}
