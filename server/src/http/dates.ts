import { daySchema } from '@classbook/core/time/schemas';
import { z } from 'zod';

/** A range of days in a query. Both are included, and either may be left open. */
export const datesQuery = z
  .object({ from: daySchema.optional(), to: daySchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    error: 'The range cannot end before it starts.',
    path: ['to'],
  });
export type Dates = z.infer<typeof datesQuery>;
