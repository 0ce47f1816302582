import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PRESSED_OPACITY, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** One choice a line, for labels too long for segments. */
export function RadioList<Value>({ label, value, options, onChange }: Props<Value>): ReactElement {
  const { colours } = useTheme();
  const [on, off] = [
    { borderWidth: 7, borderColor: colours.accent },
    { borderColor: colours.faint },
  ];
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <View style={[styles.ring, option.value === value ? on : off]} />
          <Text style={styles.words}>{option.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: PRESSED_OPACITY },
  ring: { width: 24, height: 24, borderRadius: 12, borderWidth: 2 },
  words: { flex: 1 },
});
