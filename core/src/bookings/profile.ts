import { z } from 'zod';
import { idSchema } from '../fields';
import { amountSchema } from '../money/schemas';
import { instantSchema } from '../time/schemas';

const spanSchema = z.object({ start: instantSchema, end: instantSchema });

const offerSchema = z.object({
  price: amountSchema,
  clientsPayDirectly: z.boolean(),
  /** False when it must be paid by card and this server takes none. */
  bookable: z.boolean(),
});

const publicClassSchema = spanSchema.extend({
  title: z.string(),
  discipline: z.string(),
  studioName: z.string(),
});
export type PublicClass = z.infer<typeof publicClassSchema>;

const publicEventSchema = spanSchema.extend({
  ...offerSchema.shape,
  id: idSchema,
  title: z.string(),
  description: z.string(),
  venue: z.string(),
  seatsLeft: z.int(),
  soldOut: z.boolean(),
});
export type PublicEvent = z.infer<typeof publicEventSchema>;

/** All that a visitor can learn about an instructor. */
export const publicProfileSchema = z.object({
  handle: z.string(),
  displayName: z.string(),
  bio: z.string(),
  disciplines: z.array(z.string()),
  photoUrl: z.string().nullable(),
  currency: z.string(),
  timeZone: z.string(),
  sendsMail: z.boolean(),
  session: offerSchema.extend({ minutes: z.int() }),
  classes: z.array(publicClassSchema),
  events: z.array(publicEventSchema),
  slots: z.array(spanSchema),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

/** What this server can do for a profile. */
export const profileSetupSchema = z.object({
  publicUrl: z.string(),
  takesCards: z.boolean(),
});
export type ProfileSetup = z.infer<typeof profileSetupSchema>;

export const followerSchema = z.object({
  id: idSchema,
  instructorId: idSchema,
  email: z.string(),
  confirmed: z.boolean(),
  createdAt: instantSchema,
});
export type Follower = z.infer<typeof followerSchema>;

/** A follow as its own follower sees it. */
export const followingSchema = z.object({ displayName: z.string(), confirmed: z.boolean() });
export type Following = z.infer<typeof followingSchema>;

export const MAX_PHOTO_BYTES = 10 * 2 ** 20;

export function publicNameOf(account: { displayName: string; handle: string | null }): string {
  return account.displayName || (account.handle ? `@${account.handle}` : 'Your instructor');
}

export function shareLinkOf(publicUrl: string, handle: string): string {
  return `${publicUrl}/@${handle}`;
}
