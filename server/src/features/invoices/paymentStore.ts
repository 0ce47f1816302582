import type { Payment } from '@classbook/core/invoices/invoice';
import { toAmount, toHundredths, type Hundredths } from '@classbook/core/money/amount';
import type { DayRange } from '@classbook/core/time/periods';
import type { Scope } from '../../database/scope';

/** In order of payment. Reversed ones are included. */
export async function findPayments(
  { db, instructorId }: Scope,
  { id, invoiceId }: { id?: string; invoiceId?: string },
): Promise<Payment[]> {
  let query = db
    .selectFrom('payments')
    .select(['id', 'invoiceId', 'amount', 'paidOn', 'note', 'reversedAt'])
    .where('instructorId', '=', instructorId)
    .orderBy('paidOn')
    .orderBy('position')
    .orderBy('id');
  if (id) query = query.where('id', '=', id);
  if (invoiceId) query = query.where('invoiceId', '=', invoiceId);
  return (await query.execute()).map((row) => ({ ...row, amount: toAmount(row.amount) }));
}

export async function insertPayment(
  { db, instructorId }: Scope,
  payment: Payment,
  position: number,
): Promise<void> {
  await db
    .insertInto('payments')
    .values({ ...payment, instructorId, position, amount: toHundredths(payment.amount) })
    .execute();
}

export async function markReversed({ db, instructorId, now }: Scope, id: string): Promise<void> {
  await db
    .updateTable('payments')
    .set({ reversedAt: now })
    .where('instructorId', '=', instructorId)
    .where('id', '=', id)
    .execute();
}

/** Invoice payments dated in the range. Classes paid directly are not among them. */
export async function receivedBetween(
  { db, instructorId }: Scope,
  { from, to }: DayRange,
): Promise<Hundredths> {
  const { received } = await db
    .selectFrom('payments')
    .select(({ fn }) => fn.sum<number | null>('amount').as('received'))
    .where('instructorId', '=', instructorId)
    .where('paidOn', '>=', from)
    .where('paidOn', '<=', to)
    .where('reversedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return received ?? 0;
}
