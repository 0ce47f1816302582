import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { tint } from '../../theme/contrast';
import { PRESSED_OPACITY, radius, space, TOUCH_TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

interface Props {
  label: string;
  amount: string;
  caption: string;
  tone: Tone;
  onPress: () => void;
}

/** A sum that is also the way to deal with it. */
export function AmountButton({ label, amount, caption, tone, onPress }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: tint(colours[tone], 0.1) },
        pressed && styles.pressed,
      ]}
    >
      <Text variant="label" tone={tone}>
        {amount}
      </Text>
      <Text variant="caption" tone="secondary" style={styles.caption}>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 90,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
  },
  pressed: { opacity: PRESSED_OPACITY },
  caption: { fontSize: 12, lineHeight: 16 },
});
