import { z } from 'zod';
import { compareText, sumBy } from '../collections';
import { applyChanges, type Change } from '../edits/change';
import { idSchema } from '../fields';
import { toHundredths, type Amount, type Hundredths } from '../money/amount';
import { totalSchema } from '../money/schemas';
import { lineFor } from '../invoices/lines';
import type { Session } from '../sessions/session';
import { daySchema } from '../time/schemas';
import type { DayRange } from '../time/periods';

const entrySchema = z.object({
  day: daySchema,
  amount: totalSchema.describe('Negative for a discount or a refund'),
  /** Who it is from; empty for an event's tickets. */
  payer: z.string(),
  description: z.string(),
  sessionId: idSchema
    .nullable()
    .describe('A class paid directly, or deleted since it was invoiced'),
});

export const receiptSchema = entrySchema.extend({
  kind: z.enum(['invoice', 'direct', 'booking']),
});
/** Money that came in, or went back, on one day. */
export type Receipt = z.infer<typeof receiptSchema>;

export const RECEIPT_KINDS: Record<Receipt['kind'], string> = {
  invoice: 'Invoices',
  direct: 'Paid directly',
  booking: 'Bookings and tickets',
};

export const extraSchema = entrySchema.extend({
  kind: z.enum(['line', 'tickets']),
  invoiceId: idSchema.nullable(),
});
/** Income that belongs to no class: an extra invoice line, or an event's tickets. */
export type Extra = z.infer<typeof extraSchema>;

export function byDay(a: { day: string }, b: { day: string }): number {
  return compareText(a.day, b.day);
}

export function sumOf(entries: readonly { amount: Amount }[]): Hundredths {
  return sumBy(entries, ({ amount }) => toHundredths(amount));
}

export function datedIn<Entry extends { day: string }>(
  entries: readonly Entry[],
  { from, to }: DayRange,
): Entry[] {
  return entries.filter(({ day }) => day >= from && day <= to);
}

type Named = readonly { id: string; name: string }[];
export type Direct = Pick<
  Session,
  | 'id'
  | 'studioId'
  | 'title'
  | 'clientName'
  | 'status'
  | 'rate'
  | 'rateSource'
  | 'cancellationFee'
  | 'paidDirectlyOn'
>;

function payerNameOf({ studioId, clientName }: Direct, studios: Named): string {
  return studios.find(({ id }) => id === studioId)?.name ?? clientName ?? '';
}

/** What was taken without an invoice: each class's rate, or its fee if it was cancelled. */
export function directReceipts(sessions: readonly Direct[], studios: Named): Receipt[] {
  return sessions.flatMap((session): Receipt[] => {
    const isFee = session.status === 'cancelled';
    const amount = isFee ? session.cancellationFee : session.rate;
    const isGuess = !isFee && session.rateSource === 'estimate';
    if (session.paidDirectlyOn === null || amount === null || isGuess) return [];
    return [
      {
        kind: 'direct',
        day: session.paidDirectlyOn,
        amount,
        payer: payerNameOf(session, studios),
        description: isFee ? `${session.title} (cancellation fee)` : session.title,
        sessionId: session.id,
      },
    ];
  });
}

/** What a device has queued, and needs in order to show it. */
export interface Queued {
  changes: readonly Change<Session>[];
  studios: Named;
}

function untouchedBy<Entry extends { sessionId: string | null }>(
  entries: readonly Entry[],
  changes: Queued['changes'],
): Entry[] {
  const changed = new Set(changes.map(({ record }) => record.id));
  return entries.filter(({ sessionId }) => sessionId === null || !changed.has(sessionId));
}

/** The receipts that the server will give once it has these changes. */
export function receiptsAfter(stored: readonly Receipt[], { changes, studios }: Queued): Receipt[] {
  const direct = directReceipts(applyChanges([], changes), studios);
  return [...untouchedBy(stored, changes), ...direct].sort(byDay);
}

/** The same for extras: a class deleted from a sent invoice leaves its line behind as one. */
export function extrasAfter(
  stored: readonly Extra[],
  { changes, studios }: Queued,
  homeZone: string,
): Extra[] {
  const latest = new Map(changes.map((change) => [change.record.id, change]));
  const leftBehind = [...latest.values()].flatMap(({ op, record }): Extra[] => {
    const { invoiceId, invoicedAmount: amount, invoicedPaid } = record;
    if (op !== 'remove' || amount === null || invoicedPaid === null) return [];
    const { date, description, sessionId } = lineFor(record, homeZone);
    const payer = payerNameOf(record, studios);
    return [{ kind: 'line', day: date ?? '', amount, payer, description, sessionId, invoiceId }];
  });
  return [...untouchedBy(stored, changes), ...leftBehind].sort(byDay);
}
