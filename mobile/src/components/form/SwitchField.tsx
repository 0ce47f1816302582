import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import type { FieldProps } from './fieldProps';

/** The whole row is the switch, so it is easy to hit. */
export function SwitchField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Parsed>): ReactElement {
  const { colours } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const isOn = Boolean(field.value);
  const note = fieldState.error?.message ?? hint;

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => field.onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {note ? (
          <Text variant="caption" tone={fieldState.error ? 'destructive' : 'faint'}>
            {note}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? colours.accent : colours.outline }]}>
        <View
          style={[
            styles.thumb,
            isOn && styles.thumbOn,
            { backgroundColor: isOn ? inkOn(colours.accent) : colours.faint },
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: 0.7 },
  words: { flex: 1, gap: 2 },
  track: { width: 58, height: 32, padding: 4, borderRadius: 16 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  thumbOn: { alignSelf: 'flex-end' },
});
