import { formatZoneTime } from '@classbook/core/bookings/wording';
import { formatClock, WEEKDAYS } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormSection } from '../../components/form/FormSection';
import { TimeField } from '../../components/form/TimeField';
import { useAccount } from '../../data/account';
import { uses24Hours } from '../../device/locale';
import { space } from '../../theme/metrics';
import type { ProfileControl } from './profileForm';

const DAYS = WEEKDAYS.map((label, index) => ({ value: String(index), label }));

/** Starts from the last row, a day later, since most weeks repeat the same hours. */
function AddHours({
  control,
  onAdd,
}: {
  control: ProfileControl;
  onAdd: (row: { weekday: string; from: string; to: string }) => void;
}): ReactElement {
  const last = useWatch({ control, name: 'availability' }).at(-1);
  const next = last
    ? { ...last, weekday: String((Number(last.weekday) + 1) % 7) }
    : {
        weekday: '0',
        from: formatClock(9 * 60, uses24Hours),
        to: formatClock(12 * 60, uses24Hours),
      };
  return <Button kind="outlined" label="Add hours" onPress={() => onAdd(next)} />;
}

export function HoursSection({ control }: { control: ProfileControl }): ReactElement {
  const { timeZone } = useAccount();
  const { fields, append, remove } = useFieldArray({ control, name: 'availability' });
  return (
    <FormSection title="Weekly hours">
      <Text variant="caption" tone="secondary">
        When clients may book you, in {formatZoneTime(timeZone)}. Your classes, events and time off
        are left out.
      </Text>
      {fields.map(({ id }, index) => (
        <View key={id} role="group" aria-label={`Hours ${index + 1}`} style={styles.stretch}>
          <View style={styles.row}>
            <View style={styles.day}>
              <ChoiceField
                control={control}
                name={`availability.${index}.weekday`}
                label="Day"
                options={DAYS}
              />
            </View>
            <IconButton icon="delete" label="Remove these hours" onPress={() => remove(index)} />
          </View>
          <FieldPair>
            <TimeField control={control} name={`availability.${index}.from`} label="From" />
            <TimeField control={control} name={`availability.${index}.to`} label="To" />
          </FieldPair>
        </View>
      ))}
      <AddHours control={control} onAdd={(row) => append(row, { shouldFocus: false })} />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  stretch: { gap: space.sm, marginBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  day: { flex: 1 },
});
