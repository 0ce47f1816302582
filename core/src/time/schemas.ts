import { z } from 'zod';
import { toInstant } from './days';
import { isZone } from './zones';

const OUT_OF_RANGE = 'Choose a date between 1900 and 2999.';
const inRange = (text: string): boolean => text >= '1900' && text < '3000';

export const daySchema = z.iso
  .date({ error: 'Enter a real date as YYYY-MM-DD.', abort: true })
  .refine(inRange, OUT_OF_RANGE);

export const instantSchema = z
  .string()
  // ISO 8601 lets the seconds be left out.
  .overwrite((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Enter a time with its zone, such as 2027-03-16T18:30:00Z.',
      abort: true,
    }),
  )
  .overwrite((text) => toInstant(Date.parse(text)))
  // Checked in UTC, or an offset could carry a time past the end that it was accepted within.
  .refine(inRange, { error: OUT_OF_RANGE, abort: true });

export const zoneSchema = z
  .string()
  .max(64)
  .refine(isZone, 'That is not a time zone. Use a name such as Europe/London.');
