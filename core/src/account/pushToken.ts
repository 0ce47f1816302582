import { z } from 'zod';
import { idSchema, line } from '../fields';

export const pushTokenInputSchema = z.object({
  token: line(400).min(1, 'The token cannot be empty.'),
  platform: line(20).min(1, 'Name the platform.'),
});
export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;

export const pushTokenSchema = pushTokenInputSchema.extend({
  id: idSchema,
  instructorId: idSchema,
});
export type PushToken = z.infer<typeof pushTokenSchema>;
