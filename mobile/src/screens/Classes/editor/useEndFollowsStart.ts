import { readTypedClock } from '@classbook/core/time/typedClock';
import { useEffect } from 'react';
import { fillIn, type ClassFormHandle } from './classForm';
import { timesFrom } from './classValues';

/** Keeps a class's length when its start is changed, until she sets the end herself. */
export function useEndFollowsStart(form: ClassFormHandle): void {
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type, values }) => {
          // Only her own changes have a type.
          if (type !== 'change') return;
          if (name === 'end') form.setValue('keptLength', null);
          if (name !== 'start') return;
          form.setValue('isStartChosen', true);
          const start = readTypedClock(values.start);
          if (start === null || values.keptLength === null) return;
          const { end, endsNextDay } = timesFrom(start, values.keptLength);
          fillIn(form, { end, endsNextDay });
        },
      }),
    [form],
  );
}
