import { earningsOf } from '@classbook/core/earnings/earnings';
import { toReport, type EarningsReport } from '@classbook/core/earnings/report';
import { invalid } from '@classbook/core/refusal';
import { daySchema } from '@classbook/core/time/days';
import { spanOf } from '@classbook/core/time/periods';
import { zoneSchema } from '@classbook/core/time/zones';
import { z } from 'zod';
import type { Scope } from '../../database/scope';
import { getAccount } from '../account/store';
import { receivedBetween } from '../invoices/paymentStore';
import { findSessions } from '../sessions/store';
import { paidDirectlyBetween } from './store';

export const earningsQuery = z.object({
  from: daySchema,
  to: daySchema,
  timeZone: zoneSchema.optional(),
});

export async function reportEarnings(
  scope: Scope,
  { from, to, timeZone }: z.infer<typeof earningsQuery>,
): Promise<EarningsReport> {
  if (to < from) throw invalid('to', 'The range cannot end before it starts.');
  const range = { from, to };
  const zone = timeZone ?? (await getAccount(scope)).timeZone;
  const sessions = await findSessions(scope, spanOf(range, zone));
  const onInvoices = await receivedBetween(scope, range);
  const directly = await paidDirectlyBetween(scope, range);
  return toReport(earningsOf(sessions, scope.now), onInvoices + directly);
}
