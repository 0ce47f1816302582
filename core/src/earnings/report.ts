import { z } from 'zod';
import { idSchema } from '../fields';
import { toAmount, type Hundredths } from '../money/amount';
import { totalSchema } from '../money/schemas';
import type { Breakdown, Earnings } from './earnings';
import type { OtherIncome } from './otherIncome';

const breakdownSchema = z.object({
  total: totalSchema,
  classes: totalSchema,
  covers: totalSchema,
  private: totalSchema,
  byStudio: z.array(z.object({ studioId: idSchema.nullable(), total: totalSchema })),
});

export const earningsReportSchema = z.object({
  total: totalSchema.describe('actual + toConfirm + forecast'),
  actual: breakdownSchema.describe('Taught'),
  toConfirm: breakdownSchema.describe('Scheduled and already started'),
  forecast: breakdownSchema.describe('Scheduled and still ahead'),
  paid: breakdownSchema.describe('How much of the total is paid, by the date of the class'),
  received: totalSchema.describe('Money that came in, by the date of the payment'),
  otherIncome: z
    .object({
      total: totalSchema,
      tickets: totalSchema,
      fees: totalSchema.describe('Late-cancellation fees'),
      extras: totalSchema.describe('Extra lines and discounts on sent invoices'),
      differences: totalSchema.describe('Between invoice lines and the rates of their classes'),
    })
    .describe('Stands beside the total, never inside it'),
});
export type EarningsReport = z.infer<typeof earningsReportSchema>;

function inAmounts(breakdown: Breakdown): z.infer<typeof breakdownSchema> {
  return {
    total: toAmount(breakdown.total),
    classes: toAmount(breakdown.classes),
    covers: toAmount(breakdown.covers),
    private: toAmount(breakdown.private),
    byStudio: breakdown.byStudio.map(({ studioId, total }) => ({
      studioId,
      total: toAmount(total),
    })),
  };
}

/** Earnings as the API gives them. */
export function toReport(
  earnings: Earnings,
  other: OtherIncome,
  received: Hundredths,
): EarningsReport {
  return {
    total: toAmount(earnings.all.total),
    actual: inAmounts(earnings.actual),
    toConfirm: inAmounts(earnings.toConfirm),
    forecast: inAmounts(earnings.forecast),
    paid: inAmounts(earnings.paid),
    received: toAmount(received),
    otherIncome: {
      total: toAmount(other.total),
      tickets: toAmount(other.tickets),
      fees: toAmount(other.fees),
      extras: toAmount(other.extras),
      differences: toAmount(other.differences),
    },
  };
}
