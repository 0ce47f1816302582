import { indexById } from '@classbook/core/collections';
import type { InvoiceLine } from '@classbook/core/invoices/invoice';
import { coverLines } from '@classbook/core/invoices/lines';
import { toHundredths } from '@classbook/core/money/amount';
import type { Scope } from '../../database/scope';
import type { Tables } from '../../database/tables';
import { noteLinesChanged } from '../sessions/invoiced';

type LineRow = Tables['invoiceLines'];
type WithLines = Pick<Tables['invoices'], 'id' | 'status' | 'sentAt' | 'amountPaid'> & {
  lines: InvoiceLine[];
};

function toRows(instructorId: string, invoice: WithLines): LineRow[] {
  const { id, status, sentAt, amountPaid, lines } = invoice;
  const isVoid = status === 'void';
  const covered = isVoid || !sentAt ? null : coverLines(lines, amountPaid);
  return lines.map((line, position) => ({
    instructorId,
    id: line.id,
    invoiceId: id,
    position,
    sessionId: line.sessionId,
    heldSessionId: isVoid ? null : line.sessionId,
    correctsSessionId: isVoid ? null : line.correctsSessionId,
    date: line.date,
    time: line.time,
    description: line.description,
    amount: toHundredths(line.amount),
    paid: covered?.get(line.id) ?? null,
  }));
}

function without(
  rows: readonly LineRow[],
  others: readonly LineRow[],
  ignoring?: keyof LineRow,
): LineRow[] {
  const namesakes = indexById(others);
  return rows.filter((row) => {
    const other = namesakes.get(row.id);
    const columns = Object.keys(row) as (keyof LineRow)[];
    return columns.some((column) => column !== ignoring && row[column] !== other?.[column]);
  });
}

/**
 * The only writer of lines, so that what each holds and has covered always fits its invoice. One
 * that is as it was is left alone, and devices do not fetch its class's month again.
 */
export async function saveLines(scope: Scope, invoice: WithLines): Promise<void> {
  const { db, instructorId } = scope;
  const stored = await db
    .selectFrom('invoiceLines')
    .selectAll()
    .where('instructorId', '=', instructorId)
    .where('invoiceId', '=', invoice.id)
    .execute();
  const wanted = toRows(instructorId, invoice);
  // Any change but to what is paid could clash with another line's place, so such a line goes first.
  const [stale, fresh] = [without(stored, wanted, 'paid'), without(wanted, stored)];
  if (stale.length > 0) {
    const ids = stale.map(({ id }) => id);
    await db
      .deleteFrom('invoiceLines')
      .where('instructorId', '=', instructorId)
      .where('id', 'in', ids)
      .execute();
  }
  if (fresh.length > 0) {
    await db
      .insertInto('invoiceLines')
      .values(fresh)
      .onConflict((clash) =>
        clash
          .columns(['instructorId', 'id'])
          .doUpdateSet(({ ref }) => ({ paid: ref('excluded.paid') })),
      )
      .execute();
  }
  await noteLinesChanged(
    scope,
    [...stale, ...fresh].flatMap(({ heldSessionId }) => heldSessionId ?? []),
  );
}
