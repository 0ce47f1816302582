import { z } from 'zod';
import { emailSchema } from '../fields';
import { zoneSchema } from '../time/schemas';
import { newPasswordSchema, typedPasswordSchema } from './credentials';

/** How long a sign-in link lasts, and for how long afterwards it stands in for the password. */
export const LINK_MINUTES = 15;

/** What she asked for a link in order to do, beyond signing in. */
export const errandSchema = z.enum(['password', 'delete']);
export type Errand = z.infer<typeof errandSchema>;

export const linkRequestSchema = z.object({ email: emailSchema, errand: errandSchema.optional() });
export type LinkRequest = z.infer<typeof linkRequestSchema>;

/** terminal: shown to whoever started the server. off: this server has no way to pass one on. */
export const linkDeliverySchema = z.object({ via: z.enum(['mail', 'terminal', 'off']) });
export type LinkDelivery = z.infer<typeof linkDeliverySchema>;

export const linkUseSchema = z.object({
  token: z.string().min(1, 'This link is not complete.').max(200),
  timeZone: zoneSchema.optional(),
});
export type LinkUse = z.infer<typeof linkUseSchema>;

/** The password may be left out just after signing in with a link. */
export const proofSchema = z.object({ password: typedPasswordSchema.optional() });
export type Proof = z.infer<typeof proofSchema>;

export const passwordChangeSchema = proofSchema.extend({ newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
