import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, radius, space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { GradientFill } from './GradientFill';
import { Text } from './Text';

type Kind = 'main' | 'solid' | 'outlined' | 'danger' | 'text';

interface Look {
  ink: Tone;
  fill?: Tone;
  border?: Tone;
}

const LOOKS: Record<Kind, Look> = {
  main: { ink: 'onAccent', fill: 'accent' },
  solid: { ink: 'onAccent', fill: 'accent' },
  outlined: { ink: 'accentText', border: 'accentText' },
  danger: { ink: 'destructive', border: 'destructive' },
  text: { ink: 'accentText' },
};
const DISABLED: Look = { ink: 'faint', fill: 'raised', border: 'outline' };

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  disabled?: boolean;
  busy?: boolean;
  /** Takes the spare width of its row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  disabled = false,
  busy = false,
  grow = false,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { ink, fill, border } = disabled ? DISABLED : LOOKS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fill && { backgroundColor: colours[fill] },
        border && { borderWidth: 1, borderColor: colours[border] },
        grow && styles.grow,
        pressed && styles.pressed,
      ]}
    >
      {kind === 'main' && !disabled && <GradientFill />}
      {busy && <ActivityIndicator color={colours[ink]} aria-hidden />}
      <Text variant="heading" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  pressed: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  label: { flexShrink: 1, fontSize: 15, textAlign: 'center' },
});
