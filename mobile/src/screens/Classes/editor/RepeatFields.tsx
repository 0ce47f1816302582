import { addDays } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/common/Button';
import { DateField } from '../../../components/form/DateField';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { TextField } from '../../../components/form/TextField';
import { WeekdayPicker } from '../../../components/form/WeekdayPicker';
import { latestEndOf, weekdaysOf } from './classChanges';
import { fillIn, type ClassFormHandle } from './classForm';

const REPEATS = [
  { value: 'none', label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
];
const ENDINGS = [
  { value: 'afterWeeks', label: 'For some weeks' },
  { value: 'onDate', label: 'Until a date' },
];

export function RepeatFields({ form }: { form: ClassFormHandle }): ReactElement {
  const { control } = form;
  const [repeat, day, weekdays, ends, untilDate] = useWatch({
    control,
    name: ['repeat', 'day', 'weekdays', 'ends', 'untilDate'],
  });
  const latestEnd = latestEndOf({ day, weekdays });
  return (
    <>
      <SegmentsField control={control} name="repeat" label="Repeat" options={REPEATS} />
      {repeat === 'weekly' && (
        <>
          <WeekdayPicker
            label="On"
            chosen={weekdaysOf({ day, weekdays })}
            onChange={(chosen) => fillIn(form, { weekdays: chosen })}
          />
          <SegmentsField control={control} name="ends" label="Runs" options={ENDINGS} />
          {ends === 'afterWeeks' ? (
            <TextField
              control={control}
              name="weeks"
              label="Weeks"
              inputMode="numeric"
              selectTextOnFocus
            />
          ) : (
            <DateField control={control} name="untilDate" label="Until" opensAt={day} />
          )}
          {ends === 'onDate' && untilDate >= addDays(latestEnd, 7) && (
            <Button
              kind="outlined"
              label={`End on ${formatDate(latestEnd)}, the latest possible`}
              onPress={() => fillIn(form, { untilDate: latestEnd })}
            />
          )}
        </>
      )}
    </>
  );
}
