import { z } from 'zod';
import { idSchema } from '../fields';
import { daySchema } from '../time/schemas';

export const timeOffFieldsSchema = z.object({
  from: daySchema,
  to: daySchema,
  /** Null for everywhere, private sessions included. */
  studioIds: z.array(idSchema).max(100).nullable(),
});

export const timeOffSchema = timeOffFieldsSchema.extend({ id: idSchema });
export type TimeOff = z.infer<typeof timeOffSchema>;
