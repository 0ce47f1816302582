import { z } from 'zod';
import { idSchema, line } from '../fields';
import { amountSchema } from '../money/schemas';
import { Refusal } from '../refusal';
import { sessionTypeSchema } from '../sessions/session';
import { addMonths, type Day } from '../time/days';
import { daySchema, instantSchema, zoneSchema } from '../time/schemas';
import { periodOf, type DayRange } from '../time/periods';

export const MAX_CALENDAR_BYTES = 20 * 2 ** 20;
export const MAX_OCCURRENCES = 10_000;

export function tooManyOccurrences(): Refusal {
  return new Refusal(
    'tooLarge',
    'too_many_occurrences',
    'This calendar has over 10,000 occurrences on those dates. Choose fewer dates, or export only your teaching calendar.',
  );
}

/** From the start of this month to a year ahead. */
export function usualImportRange(today: Day): DayRange {
  return { from: periodOf('month', today).from, to: addMonths(today, 12) };
}

/** One timed happening of an event. Its id is the same each time that the calendar is read. */
const occurrenceSchema = z.object({
  id: idSchema,
  start: instantSchema,
  end: instantSchema,
  /** Set under a weekly rule: which rule, the day it was due, and whether it was moved from there. */
  weekly: z
    .object({ rule: idSchema, day: daySchema, timeZone: zoneSchema, moved: z.boolean() })
    .nullable(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

/** The occurrences that share a title and a place. */
const foundGroupSchema = z.object({
  title: z.string(),
  place: z.string(),
  occurrences: z.array(occurrenceSchema),
  /** How many start when a class with another title does. */
  clashes: z.int(),
});
export type FoundGroup = z.infer<typeof foundGroupSchema>;

const skipSchema = z.object({
  code: z.enum(['allDay', 'cancelled', 'duplicate', 'unreadable']),
  title: z.string(),
  message: z.string(),
  count: z.int(),
});
export type Skip = z.infer<typeof skipSchema>;

const skipsSchema = z.object({
  skipped: z.int(),
  /** The counts add up to `skipped`. */
  reasons: z.array(skipSchema),
});

export const importPreviewSchema = skipsSchema.extend({ groups: z.array(foundGroupSchema) });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const chosenGroupSchema = z.object({
  title: line(120).min(1, 'Enter a title.'),
  type: sessionTypeSchema.default('studio'),
  studioId: idSchema.nullable(),
  /** Null asks for the studio's pay rule, or else the instructor's default. */
  rate: amountSchema.nullable().default(null),
  occurrences: z.array(occurrenceSchema).max(MAX_OCCURRENCES),
});
export type ChosenGroup = z.infer<typeof chosenGroupSchema>;

export const importChoiceSchema = z.object({
  groups: z.array(chosenGroupSchema).max(MAX_OCCURRENCES),
  /** Whether the classes that are over were paid for, so that they are never invoiced. */
  pastPaid: z.boolean().default(true),
});
export type ImportChoice = z.infer<typeof importChoiceSchema>;

export const importResultSchema = skipsSchema.extend({
  added: z.int(),
  /** The classes added, by which the import can be undone. */
  ids: z.array(idSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const undoneImportSchema = z.object({ removed: z.int(), kept: z.int() });
export type UndoneImport = z.infer<typeof undoneImportSchema>;
