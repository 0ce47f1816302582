import { earningsOf } from '@classbook/core/earnings/earnings';
import {
  byDay,
  directReceipts,
  sumOf,
  type Extra,
  type Receipt,
} from '@classbook/core/earnings/ledger';
import { otherIncomeOf } from '@classbook/core/earnings/otherIncome';
import { toReport, type EarningsReport } from '@classbook/core/earnings/report';
import { toAmount } from '@classbook/core/money/amount';
import { daySchema, zoneSchema } from '@classbook/core/time/schemas';
import { spanOf, type DayRange } from '@classbook/core/time/periods';
import { dayOf } from '@classbook/core/time/zones';
import type { z } from 'zod';
import type { Scope } from '../../database/scope';
import { datesQuery } from '../../http/dates';
import { getHomeZone } from '../account/store';
import { bookingReceiptsBetween } from '../bookings/income';
import { findEvents } from '../events/store';
import { receiptsBetween } from '../invoices/paymentStore';
import { listStudios } from '../studios/store';
import { findEarners, findExtraLines, findPaidDirectly } from './store';

export const earningsQuery = datesQuery.safeExtend({
  from: daySchema,
  to: daySchema,
  timeZone: zoneSchema.optional(),
});

/** Some days, and the zone that they are in. */
export interface Days extends DayRange {
  zone: string;
}

export async function daysAsked(
  scope: Scope,
  { from, to, timeZone }: z.infer<typeof earningsQuery>,
): Promise<Days> {
  return { from, to, zone: timeZone ?? (await getHomeZone(scope)) };
}

export async function listExtras(scope: Scope, days: Days): Promise<Extra[]> {
  const events = await findEvents(scope, { startsWithin: spanOf(days, days.zone) });
  const tickets = events
    .filter(({ income }) => income !== '0.00')
    .map(({ start, title, income }): Extra => ({
      kind: 'tickets',
      day: dayOf(start, days.zone),
      amount: income,
      payer: '',
      description: title,
      sessionId: null,
      invoiceId: null,
    }));
  return [...(await findExtraLines(scope, days)), ...tickets].sort(byDay);
}

export async function listReceipts(scope: Scope, days: Days): Promise<Receipt[]> {
  const refund = (amount: number): string => (amount < 0 ? ' (refund)' : '');
  const onInvoices = (await receiptsBetween(scope, days)).map(
    ({ day, amount, payerName, number }): Receipt => ({
      kind: 'invoice',
      day,
      amount: toAmount(amount),
      payer: payerName,
      description: number + refund(amount),
      sessionId: null,
    }),
  );
  const onBookings = (await bookingReceiptsBetween(scope, spanOf(days, days.zone))).map(
    ({ at, amount, clientName, title }): Receipt => ({
      kind: 'booking',
      day: dayOf(at, days.zone),
      amount: toAmount(amount),
      payer: clientName,
      description: title + refund(amount),
      sessionId: null,
    }),
  );
  const direct = directReceipts(await findPaidDirectly(scope, days), await listStudios(scope));
  return [...onInvoices, ...onBookings, ...direct].sort(byDay);
}

export async function reportEarnings(scope: Scope, days: Days): Promise<EarningsReport> {
  const classes = await findEarners(scope, spanOf(days, days.zone));
  return toReport(
    earningsOf(classes, scope.now),
    otherIncomeOf(classes, await listExtras(scope, days)),
    sumOf(await listReceipts(scope, days)),
  );
}
