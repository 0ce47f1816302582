import { optionalTypedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import type { Amount } from '@classbook/core/money/amount';
import {
  sessionFieldsSchema,
  type Session,
  type SessionType,
} from '@classbook/core/sessions/session';
import { daySchema, type ClockMinutes, type Day } from '@classbook/core/time/days';
import { formatClock } from '@classbook/core/time/format';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { dayOf, wallClockOf } from '@classbook/core/time/zones';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** The editor's fields as typed. They are named as core's refusals name them; '' means none. */
export interface ClassValues {
  type: SessionType;
  studioId: string;
  title: string;
  discipline: string;
  coveredFor: string;
  clientName: string;
  day: Day;
  start: string;
  end: string;
  endsNextDay: boolean;
  timeZone: string;
  repeat: 'none' | 'weekly';
  untilDate: Day;
  rate: string;
  isPublic: boolean;
  notes: string;
  scope: 'this' | 'later';
  includeSettled: boolean;
}

/** The same fields once read. */
export interface ClassEntry extends Omit<ClassValues, 'start' | 'end' | 'rate'> {
  start: ClockMinutes;
  end: ClockMinutes;
  rate: Amount | null;
}

export type ClassFormHandle = UseFormReturn<ClassValues, unknown, ClassEntry>;

const typedClock = z
  .string()
  .transform(readTypedClock)
  .pipe(z.number({ error: 'Enter a time such as 18:30 or 6:30 pm.' }));

export function classFormSchema(style: AmountStyle): z.ZodType<ClassEntry, ClassValues> {
  const { type, title, discipline, coveredFor, clientName, timeZone, isPublic, notes } =
    sessionFieldsSchema.shape;
  return z
    .object({
      type,
      studioId: z.string(),
      title,
      discipline,
      coveredFor: coveredFor.unwrap(),
      clientName: clientName.unwrap(),
      day: daySchema,
      start: typedClock,
      end: typedClock,
      endsNextDay: z.boolean(),
      timeZone,
      repeat: z.enum(['none', 'weekly']),
      untilDate: z.string(),
      rate: optionalTypedAmount(style),
      isPublic,
      notes,
      scope: z.enum(['this', 'later']),
      includeSettled: z.boolean(),
    })
    .refine(({ repeat, untilDate }) => repeat === 'none' || untilDate !== '', {
      error: 'Choose the date on which the series ends.',
      path: ['untilDate'],
    });
}

const USUAL_START: ClockMinutes = 9 * 60;

export function blankValues(
  day: Day,
  timeZone: string,
  uses24Hours: boolean,
  start: ClockMinutes = USUAL_START,
): ClassValues {
  return {
    type: 'studio',
    studioId: '',
    title: '',
    discipline: '',
    coveredFor: '',
    clientName: '',
    day,
    start: formatClock(start, uses24Hours),
    end: formatClock(start + 60, uses24Hours),
    endsNextDay: false,
    timeZone,
    repeat: 'none',
    untilDate: '',
    rate: '',
    isPublic: false,
    notes: '',
    scope: 'this',
    includeSettled: false,
  };
}

export function valuesOf(session: Session, uses24Hours: boolean): ClassValues {
  const { timeZone } = session;
  const start = wallClockOf(session.start, timeZone);
  return {
    ...blankValues(start.day, timeZone, uses24Hours),
    type: session.type,
    studioId: session.studioId ?? '',
    title: session.title,
    discipline: session.discipline,
    coveredFor: session.coveredFor ?? '',
    clientName: session.clientName ?? '',
    start: formatClock(start.minutes, uses24Hours),
    end: formatClock(wallClockOf(session.end, timeZone).minutes, uses24Hours),
    endsNextDay: dayOf(session.end, timeZone) > start.day,
    // A copied rate stays blank, so that it can still follow a change of studio.
    rate: session.rateSource === 'typed' ? session.rate : '',
    isPublic: session.isPublic,
    notes: session.notes,
  };
}
