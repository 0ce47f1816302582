import { MAX_SERIES_LENGTH } from '@classbook/core/sessions/session';
import { daysBetween, type Day } from '@classbook/core/time/days';
import { weekdayName } from '@classbook/core/time/format';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from '../../../components/common/Text';
import { DateField } from '../../../components/form/DateField';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormSection } from '../../../components/form/FormSection';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TimeField } from '../../../components/form/TimeField';
import { useAccount } from '../../../data/account';
import { deviceZone } from '../../../device/clock';
import { uses24Hours } from '../../../device/locale';
import type { ClassFormHandle } from './classForm';
import { useEndFollowsStart } from './useEndFollowsStart';

const REPEATS = [
  { value: 'none', label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
];

function describeSeries(day: Day, untilDate: Day): string {
  const every = `Every ${weekdayName(day)}`;
  if (untilDate < day) return `${every}, for up to ${MAX_SERIES_LENGTH} weeks.`;
  return `${every}: ${countClasses(Math.floor(daysBetween(day, untilDate) / 7) + 1)}.`;
}

function placeOf(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

interface Props {
  form: ClassFormHandle;
  isNew: boolean;
}

export function WhenSection({ form, isNew }: Props): ReactElement {
  const { control } = form;
  const [homeZone, localZone] = [useAccount().timeZone, deviceZone()];
  const [day, start, end, endsNextDay, timeZone, repeat, untilDate] = useWatch({
    control,
    name: ['day', 'start', 'end', 'endsNextDay', 'timeZone', 'repeat', 'untilDate'],
  });
  useEndFollowsStart(form);
  const mayRunPastMidnight = (readTypedClock(end) ?? Infinity) < (readTypedClock(start) ?? 0);

  return (
    <FormSection title="When">
      <DateField control={control} name="day" label="Date" />
      <FieldPair>
        <TimeField control={control} name="start" label="Start" uses24Hours={uses24Hours} />
        <TimeField control={control} name="end" label="End" uses24Hours={uses24Hours} />
      </FieldPair>
      {(mayRunPastMidnight || endsNextDay) && (
        <SwitchField control={control} name="endsNextDay" label="Finishes the next day" />
      )}
      {isNew && homeZone !== localZone && (
        <SegmentsField
          control={control}
          name="timeZone"
          label="Times are in"
          options={[
            { value: homeZone, label: `${placeOf(homeZone)} (home)` },
            { value: localZone, label: placeOf(localZone) },
          ]}
        />
      )}
      {!isNew && timeZone !== localZone && (
        <Text variant="caption" tone="secondary">
          These are {placeOf(timeZone)} times.
        </Text>
      )}
      {isNew && <SegmentsField control={control} name="repeat" label="Repeat" options={REPEATS} />}
      {repeat === 'weekly' && (
        <DateField
          control={control}
          name="untilDate"
          label="Until"
          opensAt={day}
          hint={describeSeries(day, untilDate)}
        />
      )}
    </FormSection>
  );
}
