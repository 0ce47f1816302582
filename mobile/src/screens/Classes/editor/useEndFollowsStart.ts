import { MINUTES_PER_DAY } from '@classbook/core/time/days';
import { formatClock } from '@classbook/core/time/format';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { useEffect } from 'react';
import { uses24Hours } from '../../../device/locale';
import type { ClassFormHandle } from './classForm';

/** Keeps a class's length when its start is retyped, until the user sets the end herself. */
export function useEndFollowsStart({ subscribe, getValues, setValue }: ClassFormHandle): void {
  useEffect(() => {
    let { start: lastStart, end: lastEnd } = getValues();
    const length = (readTypedClock(lastEnd) ?? 0) - (readTypedClock(lastStart) ?? 0);
    if (length <= 0) return;

    return subscribe({
      name: 'start',
      formState: { values: true },
      callback: ({ values }) => {
        if (values.start === lastStart || values.end !== lastEnd) return;
        lastStart = values.start;
        const start = readTypedClock(values.start);
        if (start === null) return;
        lastEnd = formatClock((start + length) % MINUTES_PER_DAY, uses24Hours);
        setValue('end', lastEnd);
      },
    });
  }, [subscribe, getValues, setValue]);
}
