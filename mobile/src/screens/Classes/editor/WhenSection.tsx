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
import { fillIn, type ClassFormHandle } from './classForm';
import { timesFrom } from './classValues';
import { PlanWarnings } from './PlanNotes';
import { RepeatFields } from './RepeatFields';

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

  function keepLength(typedStart: string): void {
    const [start, length] = [readTypedClock(typedStart), form.getValues('keptLength')];
    form.setValue('isStartChosen', true);
    if (start === null || length === null) return;
    const { end, endsNextDay } = timesFrom(start, length);
    fillIn(form, { end, endsNextDay });
  }

  function freeEnd(typedEnd: string): void {
    const start = readTypedClock(form.getValues('start')) ?? Infinity;
    form.setValue('keptLength', null);
    // No class lasts over a day, so an end later than the start is on the same one.
    if ((readTypedClock(typedEnd) ?? 0) > start) fillIn(form, { endsNextDay: false });
  }

  return (
    <FormSection title="When">
      <DateField
        control={control}
        name="day"
        label="Date"
        format={(day) => formatPeriod('day', day)}
      />
      <FieldPair>
        <TimeField control={control} name="start" label="Start" onEdit={keepLength} />
        <TimeField control={control} name="end" label="End" onEdit={freeEnd} />
      </FieldPair>
      <NextDaySwitch form={form} />
      <ZoneField form={form} isNew={isNew} />
      {isNew && <RepeatFields form={form} />}
      <PlanWarnings />
    </FormSection>
  );
}
