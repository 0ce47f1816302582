import type { Payment } from '@classbook/core/invoices/invoice';
import { receivedIn } from '@classbook/core/invoices/settling';
import { toAmount, toHundredths, type Hundredths } from '@classbook/core/money/amount';
import type { Day } from '@classbook/core/time/days';
import type { DayRange } from '@classbook/core/time/periods';
import { sql } from 'kysely';
import type { Scope } from '../../database/scope';

export type PaymentFilter = Partial<DayRange> & { id?: string; invoiceId?: string };

/** A payment with the invoice that it is on. */
export interface PaymentEntry {
  payment: Payment;
  number: string;
  payerName: string;
}

/** In order of payment. Reversed ones are included. */
export async function findPaymentEntries(
  { db, instructorId }: Scope,
  { id, invoiceId, from, to }: PaymentFilter,
): Promise<PaymentEntry[]> {
  let query = db
    .selectFrom('payments as p')
    .leftJoin('invoices as i', (join) =>
      join.onRef('i.instructorId', '=', 'p.instructorId').onRef('i.id', '=', 'p.invoiceId'),
    )
    .leftJoin('studios as s', (join) =>
      join.onRef('s.instructorId', '=', 'i.instructorId').onRef('s.id', '=', 'i.studioId'),
    )
    .select([
      'p.id',
      'p.invoiceId',
      'p.kind',
      'p.fromInvoiceId',
      'p.amount',
      'p.paidOn',
      'p.note',
      'p.reversedAt',
    ])
    .select(['i.number', 'i.clientName', 's.name'])
    .where('p.instructorId', '=', instructorId);
  if (id) query = query.where('p.id', '=', id);
  if (invoiceId) query = query.where('p.invoiceId', '=', invoiceId);
  if (from) query = query.where('p.paidOn', '>=', from);
  if (to) query = query.where('p.paidOn', '<=', to);
  // The plain column would tempt SQLite to walk the whole date index for one invoice.
  const rows = await query
    .orderBy(sql`p."paidOn" || ''`)
    .orderBy('i.serial')
    .orderBy('p.position')
    .execute();
  return rows.map(({ number, clientName, name, ...row }) => ({
    payment: { ...row, amount: toAmount(row.amount) },
    number: number ?? '',
    payerName: name ?? clientName ?? '',
  }));
}

export async function findPayments(scope: Scope, filter: PaymentFilter): Promise<Payment[]> {
  return (await findPaymentEntries(scope, filter)).map(({ payment }) => payment);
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

/** Money that came in against invoices on these days, and as negatives, credit refunded. */
export async function receiptsBetween(
  scope: Scope,
  range: DayRange,
): Promise<{ day: Day; amount: Hundredths; payerName: string; number: string }[]> {
  return (await findPaymentEntries(scope, range))
    .map(({ payment, ...invoice }) => ({
      day: payment.paidOn,
      amount: receivedIn(payment),
      ...invoice,
    }))
    .filter(({ amount }) => amount !== 0);
}
