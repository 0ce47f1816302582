import type { Session } from '@classbook/core/sessions/session';
import type { Instant } from '@classbook/core/time/days';
import { sql } from 'kysely';
import { amountOrNull, toMembers } from '../../database/columns';
import type { Scope } from '../../database/scope';
import type { Tables } from '../../database/tables';
import { noteMonthsChanged } from './months';

// A class's row repeats its line on a live invoice, since joining them takes most of a list's time.

type Line = Pick<Tables['invoiceLines'], 'id' | 'invoiceId' | 'amount' | 'paid'>;
export type InvoicedColumns = Pick<
  Tables['sessions'],
  'invoiced' | 'invoicedAmount' | 'invoicedPaid'
>;

export const INVOICED_FIELDS = {
  invoiceId: true,
  invoiceLineId: true,
  invoicedAmount: true,
  invoicedPaid: true,
} as const;

function toColumns(line: Line | undefined): InvoicedColumns {
  const { id = null, invoiceId = null, amount = null, paid = null } = line ?? {};
  const fields: Pick<Session, keyof typeof INVOICED_FIELDS> = {
    invoiceId,
    invoiceLineId: id,
    invoicedAmount: amountOrNull(amount),
    invoicedPaid: amountOrNull(paid),
  };
  return { invoiced: toMembers(fields), invoicedAmount: amount, invoicedPaid: paid };
}

const NOT_INVOICED = toColumns(undefined);

/** Reads the lines that hold these classes, and gives what each class's row repeats of its own. */
export async function readInvoiced(
  { db, instructorId }: Scope,
  ids: readonly string[],
): Promise<(id: string) => InvoicedColumns> {
  const lines = await db
    .selectFrom('invoiceLines')
    .select(['heldSessionId', 'id', 'invoiceId', 'amount', 'paid'])
    .where('instructorId', '=', instructorId)
    .where('heldSessionId', 'in', ids)
    .execute();
  const columnsOf = new Map(lines.map((line) => [line.heldSessionId, toColumns(line)]));
  return (id) => columnsOf.get(id) ?? NOT_INVOICED;
}

/** Must follow, under the same lock, any write to the lines of these classes. */
export async function noteLinesChanged(scope: Scope, changed: readonly string[]): Promise<void> {
  const ids = [...new Set(changed)];
  if (ids.length === 0) return;
  const invoicedOf = await readInvoiced(scope, ids);
  const copies = ids.map((id) => {
    const { invoiced, invoicedAmount, invoicedPaid } = invoicedOf(id);
    return sql`(${id}, ${invoiced}, ${invoicedAmount}, ${invoicedPaid})`;
  });
  const { rows } = await sql<{ start: Instant }>`
    with line ("sessionId", invoiced, amount, paid) as (values ${sql.join(copies)})
    update sessions set invoiced = line.invoiced,
      "invoicedAmount" = cast(line.amount as bigint), "invoicedPaid" = cast(line.paid as bigint)
    from line where "instructorId" = ${scope.instructorId} and id = line."sessionId"
    returning start`.execute(scope.db);
  await noteMonthsChanged(
    scope,
    rows.map(({ start }) => start),
  );
}
