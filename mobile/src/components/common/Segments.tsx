import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PRESSED_OPACITY, radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, value, options, onChange }: Props<Value>): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colours.card, borderColor: colours.outline }]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isChosen && { backgroundColor: colours.accent },
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="label"
              tone={isChosen ? 'onAccent' : 'secondary'}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.banner, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.banner,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { textAlign: 'center' },
});
