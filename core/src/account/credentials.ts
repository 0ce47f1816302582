import { z } from 'zod';
import { emailSchema, idSchema } from '../fields';
import { zoneSchema } from '../time/schemas';

// Normalised, since two keyboards may compose the same accent differently.
export const typedPasswordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.')
  .normalize('NFKC');

export const newPasswordSchema = typedPasswordSchema.min(8, 'Use at least 8 characters.');

export const signInSchema = z.object({ email: emailSchema, password: typedPasswordSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: zoneSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const grantSchema = z.object({ token: z.string(), accountId: idSchema });
export type Grant = z.infer<typeof grantSchema>;
