import { eventFieldsSchema, type EventFields } from '@classbook/core/events/event';
import { typedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import { daySchema } from '@classbook/core/time/schemas';
import { formatClock } from '@classbook/core/time/format';
import { instantAt, wallClockOf } from '@classbook/core/time/zones';
import { z } from 'zod';
import { typedClock } from '../../components/form/typedClock';
import { optionalTypedCount } from '../../components/form/typedCount';
import { uses24Hours } from '../../device/locale';

/** The editor's fields as typed. A blank last day means that it ends on the day it starts. */
export type EventValues = Omit<EventFields, 'capacity'> &
  Record<'capacity' | 'day' | 'lastDay', string>;

export const BLANK_EVENT: EventValues = {
  title: '',
  description: '',
  venue: '',
  day: '',
  lastDay: '',
  start: '',
  end: '',
  capacity: '',
  price: '',
  clientsPayDirectly: false,
  published: false,
};

export function eventFormSchema(
  style: AmountStyle,
  zone: string,
): z.ZodType<EventFields, EventValues> {
  return eventFieldsSchema
    .extend({
      day: z.string().min(1, 'Choose a date.').pipe(daySchema),
      lastDay: z.string(),
      start: typedClock,
      end: typedClock,
      capacity: optionalTypedCount(eventFieldsSchema.shape.capacity).pipe(
        z.number('Enter the number of seats.'),
      ),
      price: typedAmount(style),
    })
    .transform(({ day, lastDay, start, end, ...fields }) => ({
      ...fields,
      start: instantAt(day, start, zone),
      end: instantAt(lastDay || day, end, zone),
    }))
    .refine(({ start, end }) => end > start, {
      error: 'The end must be after the start.',
      path: ['end'],
    });
}

export function valuesOf(event: EventFields, zone: string): EventValues {
  const start = wallClockOf(event.start, zone);
  const end = wallClockOf(event.end, zone);
  return {
    ...eventFieldsSchema.parse(event),
    day: start.day,
    lastDay: end.day === start.day ? '' : end.day,
    start: formatClock(start.minutes, uses24Hours),
    end: formatClock(end.minutes, uses24Hours),
    capacity: String(event.capacity),
  };
}
