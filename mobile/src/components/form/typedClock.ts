import { readTypedClock } from '@classbook/core/time/typedClock';
import { z } from 'zod';

/** Reads a TimeField's text as minutes after midnight. */
export const typedClock = z
  .string()
  .transform(readTypedClock)
  .pipe(z.number({ error: 'Enter a time such as 18:30 or 6:30 pm.' }));
