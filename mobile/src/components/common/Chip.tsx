import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { tint } from '../../theme/contrast';
import { PRESSED_OPACITY, radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ColourDot } from '../form/ColourDot';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** radio: one of several. checkbox: on or off by itself. */
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  colour?: string;
}

export function Chip({ label, onPress, role = 'button', chosen, colour }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(chosen)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        chosen
          ? { backgroundColor: tint(colours.accent, 0.14), borderColor: colours.accentText }
          : { backgroundColor: colours.card, borderColor: colours.outline },
        pressed && styles.pressed,
      ]}
    >
      {colour ? <ColourDot colour={colour} /> : null}
      <Text
        variant="label"
        tone={chosen ? 'accentText' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
      {chosen && role === 'checkbox' && <Icon name="check" size={14} weight="bold" />}
    </Pressable>
  );
}

/** Chips side by side, wrapping. */
export function ChipRow({
  label,
  role = 'group',
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.banner,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
