import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, PRESSED_OPACITY, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  hint?: string;
  error?: string;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ label, isOn, onChange, hint, error }: Props): ReactElement {
  const { colours } = useTheme();
  const note = error ?? hint;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {note ? (
          <Text variant="caption" tone={error ? 'destructive' : 'faint'}>
            {note}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? colours.accent : colours.outline }]}>
        <View
          style={[
            styles.thumb,
            isOn && styles.thumbOn,
            { backgroundColor: isOn ? colours.onAccent : colours.faint },
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: PRESSED_OPACITY },
  words: { flex: 1, gap: 2 },
  track: { width: 58, height: 32, padding: 4, borderRadius: 16 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  thumbOn: { alignSelf: 'flex-end' },
});
