import { z } from 'zod';
import { sessionFieldsSchema, sessionSchema, type Session } from '../sessions/session';
import { timeOffFieldsSchema, timeOffSchema, type TimeOff } from '../sessions/timeOff';
import { studioFieldsSchema, studioSchema, type Studio } from '../studios/studio';
import { invertChange, type Change, type Identified, type Merging } from './change';

/** One action of the user's: its changes are applied together or not at all. */
export interface Edit {
  studios?: Change<Studio>[];
  timeOff?: Change<TimeOff>[];
  sessions?: Change<Session>[];
}

export const MAX_CHANGES = 2000;

function changesSchema<Item extends Identified>(
  record: z.ZodType<Item>,
  set: z.ZodType<Partial<NoInfer<Item>>>,
): z.ZodOptional<z.ZodType<Change<Item>[]>> {
  const change = z.discriminatedUnion('op', [
    z.object({ op: z.literal('add'), record }),
    z.object({ op: z.literal('update'), record, set }),
    z.object({ op: z.literal('remove'), record }),
  ]);
  return z.array(change).max(MAX_CHANGES, 'Change at most 2,000 classes at a time.').optional();
}

export const editSchema: z.ZodType<Edit> = z.object({
  studios: changesSchema(studioSchema, studioFieldsSchema.partial()),
  timeOff: changesSchema(timeOffSchema, timeOffFieldsSchema.partial()),
  sessions: changesSchema(sessionSchema, sessionFieldsSchema.partial()),
});

export interface Kind<Item extends Identified> extends Merging<Item> {
  /** Fields that only make sense together, so that a clash on one is decided for them all. */
  bound: readonly (keyof Item)[][];
}

export const STUDIO_KIND: Kind<Studio> = {
  noun: 'studio',
  editable: studioFieldsSchema.keyof().options,
  bound: [],
};
export const TIME_OFF_KIND: Kind<TimeOff> = {
  noun: 'time off',
  editable: timeOffFieldsSchema.keyof().options,
  bound: [['from', 'to']],
};
export const SESSION_KIND: Kind<Session> = {
  noun: 'class',
  editable: sessionFieldsSchema.keyof().options,
  bound: [
    ['type', 'studioId'],
    ['start', 'end', 'timeZone', 'moved'],
    ['rate', 'rateSource', 'headcount'],
    ['status', 'cancellationFee', 'timeOffId', 'paidDirectlyOn'],
  ],
  // Estimates follow the latest headcounts, so one that has moved is no clash.
  asSeenBy: (change, stored) => {
    const { rate, rateSource } = change.record;
    const isPricing = change.op !== 'update' || 'rate' in change.set || 'rateSource' in change.set;
    const isGuess = rateSource === 'estimate' && stored.rateSource === 'estimate';
    return isPricing && isGuess ? { ...stored, rate } : stored;
  },
};

/** The edit that undoes another. A studio, once added, stays: studios are archived, never removed. */
export function invertEdit({ studios = [], timeOff = [], sessions = [] }: Edit): Edit {
  return {
    studios: studios
      .filter(({ op }) => op === 'update')
      .map(invertChange)
      .reverse(),
    timeOff: timeOff.map(invertChange).reverse(),
    sessions: sessions.map(invertChange).reverse(),
  };
}

/** The ids of the records that an edit changes. */
export function idsIn({ studios = [], timeOff = [], sessions = [] }: Edit): string[] {
  return [...studios, ...timeOff, ...sessions].map(({ record }) => record.id);
}
