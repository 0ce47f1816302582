import { z } from 'zod';

/** A private client's details as on their latest invoice. */
export const clientSchema = z.object({
  clientName: z.string(),
  clientEmail: z.string(),
  clientAddress: z.string(),
});
export type Client = z.infer<typeof clientSchema>;
