import { z } from 'zod';
import { instantSchema } from '../time/schemas';

/** How far back the subscription link reaches. It has every class ahead. */
export const FEED_HISTORY_DAYS = 365;

export const feedStatusSchema = z.object({
  /** Null while there is no link. */
  createdAt: instantSchema.nullable(),
  lastReadAt: instantSchema.nullable(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

/** Only a digest of the link is stored, so this is the one reply that holds it. */
export const newFeedSchema = feedStatusSchema.extend({ url: z.string() });
export type NewFeed = z.infer<typeof newFeedSchema>;
