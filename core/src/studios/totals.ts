import { z } from 'zod';
import { totalSchema } from '../money/schemas';
import { instantSchema } from '../time/schemas';

const tallySchema = z.object({ count: z.int(), total: totalSchema });

/** Everything ever taught at a studio. */
export const studioTotalsSchema = z.object({
  taught: tallySchema,
  /** The part of `taught` that was covers. */
  covers: tallySchema,
  firstTaughtAt: instantSchema.nullable(),
});
export type StudioTotals = z.infer<typeof studioTotalsSchema>;

export const payChangePreviewSchema = z.object({
  repriced: z.int(),
  difference: totalSchema,
  kept: z.object({ typed: z.int(), taught: z.int() }),
});
export type PayChangePreview = z.infer<typeof payChangePreviewSchema>;
