import { formatPeriod } from '@classbook/core/time/format';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { zoneName } from '@classbook/core/time/zoneGap';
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
import type { ClassFormHandle } from './classForm';
import { PlanWarnings } from './PlanNotes';
import { RepeatFields } from './RepeatFields';
import { useEndFollowsStart } from './useEndFollowsStart';

interface Props {
  form: ClassFormHandle;
  isNew: boolean;
}

function NextDaySwitch({ form: { control } }: Pick<Props, 'form'>): ReactElement | null {
  const [start, end, endsNextDay] = useWatch({ control, name: ['start', 'end', 'endsNextDay'] });
  const mayRunPastMidnight = (readTypedClock(end) ?? Infinity) < (readTypedClock(start) ?? 0);
  if (!mayRunPastMidnight && !endsNextDay) return null;
  return <SwitchField control={control} name="endsNextDay" label="Finishes the next day" />;
}

/** Says which zone times are taken in whenever that could be in doubt. */
function ZoneField({ form, isNew }: Props): ReactElement | null {
  const [homeZone, localZone] = [useAccount().timeZone, deviceZone()];
  const ownZone = form.formState.defaultValues?.timeZone ?? homeZone;
  const zones = [...new Set([homeZone, localZone, ownZone])];
  const nameOf = (zone: string): string => `${zoneName(zone)}${zone === homeZone ? ' (home)' : ''}`;
  if (zones.length === 1) return null;
  return isNew ? (
    <SegmentsField
      control={form.control}
      name="timeZone"
      label="Times are in"
      options={zones.map((value) => ({ value, label: nameOf(value) }))}
    />
  ) : (
    <Text variant="caption" tone="secondary">
      Times are in {nameOf(ownZone)}.
    </Text>
  );
}

export function WhenSection({ form, isNew }: Props): ReactElement {
  const { control } = form;
  useEndFollowsStart(form);
  return (
    <FormSection title="When">
      <DateField control={control} name="day" label="Date" format={(day) => formatPeriod('day', day)} />
      <FieldPair>
        <TimeField control={control} name="start" label="Start" />
        <TimeField control={control} name="end" label="End" />
      </FieldPair>
      <NextDaySwitch form={form} />
      <ZoneField form={form} isNew={isNew} />
      {isNew && <RepeatFields form={form} />}
      <PlanWarnings />
    </FormSection>
  );
}
