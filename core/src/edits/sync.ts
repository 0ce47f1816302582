import { z } from 'zod';
import { errorSchema, idSchema } from '../fields';
import { sessionSchema } from '../sessions/session';
import { timeOffSchema } from '../sessions/timeOff';
import { studioSchema } from '../studios/studio';
import { editSchema } from './edit';

export const MAX_EDITS_PER_SYNC = 50;

const monthSchema = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Give a month as YYYY-MM.');

export const syncRequestSchema = z.object({
  edits: z
    .array(z.object({ id: idSchema, edit: editSchema }))
    .max(MAX_EDITS_PER_SYNC, `Send at most ${MAX_EDITS_PER_SYNC} edits at a time.`)
    .describe('Applied in order, each once for its id, up to the first that is refused'),
  since: z.int().nullable().describe('The changeCount of the last reply'),
  from: monthSchema.describe('This month and all later ones are wanted'),
  tags: z
    .record(monthSchema, z.string().max(64).nullable())
    .describe('The tag of each month that the device holds, and null for each that it asks for'),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const recordsSchema = z.object({
  studios: z.array(studioSchema),
  timeOff: z.array(timeOffSchema),
  sessions: z.array(sessionSchema),
});
export type Records = z.infer<typeof recordsSchema>;

export const editRefusalSchema = errorSchema.extend({
  stored: recordsSchema
    .optional()
    .describe('When it crossed another edit: its records as they are stored now'),
});
export type EditRefusal = z.infer<typeof editRefusalSchema>;

const monthCopySchema = z.object({
  month: monthSchema,
  tag: z.string(),
  outstandingFrom: z.string().nullable(),
  packed: z.string(),
});
export type MonthCopy = z.infer<typeof monthCopySchema>;

export const outlineSchema = recordsSchema.omit({ sessions: true }).extend({
  months: z.array(monthSchema).describe('Every month that holds a class, in order'),
});
export type Outline = z.infer<typeof outlineSchema>;

export const syncReplySchema = z.object({
  accepted: z.int().describe('How many of the edits are now applied'),
  refusal: editRefusalSchema.nullable().describe('Why the next one is not'),
  changeCount: z.int(),
  changedElsewhere: z.boolean().describe('Whether anything but these edits has been written'),
  outline: outlineSchema.nullable().describe('Null when nothing has changed'),
  copies: z.array(monthCopySchema).describe('The wanted months whose tags differ'),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
