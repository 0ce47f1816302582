import type { Amount } from '@classbook/core/money/amount';
import { optionalTypedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import { sessionFieldsSchema, type SessionType } from '@classbook/core/sessions/session';
import { headcountSchema } from '@classbook/core/studios/payRule';
import type { ClockMinutes, Day } from '@classbook/core/time/days';
import { daySchema } from '@classbook/core/time/schemas';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { typedClock } from '../../../components/form/typedClock';
import { optionalTypedCount } from '../../../components/form/typedCount';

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
  /** The minutes that the end keeps from the start, until she sets the end herself. */
  keptLength: number | null;
  /** Whether she has said when it starts, by typing or by tapping a slot in the calendar. */
  isStartChosen: boolean;
  timeZone: string;
  repeat: 'none' | 'weekly';
  /** Empty for the date's own weekday. */
  weekdays: number[];
  ends: 'afterWeeks' | 'onDate';
  weeks: string;
  untilDate: Day;
  rate: string;
  isTaught: boolean;
  headcount: string;
  isPublic: boolean;
  notes: string;
  scope: 'this' | 'later';
  includeSettled: boolean;
}

/** The same fields once read. The weeks are read when they are used, since they can be hidden. */
export interface ClassEntry extends Omit<ClassValues, 'start' | 'end' | 'rate' | 'headcount'> {
  start: ClockMinutes;
  end: ClockMinutes;
  rate: Amount | null;
  headcount: number | null;
}

export type ClassFormHandle = UseFormReturn<ClassValues, unknown, ClassEntry>;
export type ClassSchema = z.ZodType<ClassEntry, ClassValues>;

export function classFormSchema(style: AmountStyle): ClassSchema {
  const { type, title, discipline, coveredFor, clientName, timeZone, isPublic, notes } =
    sessionFieldsSchema.shape;
  return z.object({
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
    keptLength: z.number().nullable(),
    isStartChosen: z.boolean(),
    timeZone,
    repeat: z.enum(['none', 'weekly']),
    weekdays: z.array(z.number()),
    ends: z.enum(['afterWeeks', 'onDate']),
    weeks: z.string(),
    untilDate: z.string(),
    rate: optionalTypedAmount(style),
    isTaught: z.boolean(),
    headcount: optionalTypedCount(headcountSchema),
    isPublic,
    notes,
    scope: z.enum(['this', 'later']),
    includeSettled: z.boolean(),
  });
}

/** Fills fields in for her, as changes that leaving the editor would ask about. */
export function fillIn(form: ClassFormHandle, values: Partial<ClassValues>): void {
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof ClassValues, value, options);
  }
}
