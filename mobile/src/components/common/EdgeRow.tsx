import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface Props {
  colour: string;
  /** What a screen reader says for the whole row. */
  label: string;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

export function EdgeRow({ colour, label, onPress, onLongPress, children }: Props): ReactElement {
  const { colours } = useTheme();
  const look = {
    backgroundColor: colours.card,
    borderColor: colours.outline,
    borderLeftColor: colour,
  };
  if (!onPress && !onLongPress) {
    return (
      <View role="group" aria-label={label} style={[styles.row, look]}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress?.()}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.row, look, pressed && { backgroundColor: colours.raised }]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderRadius: radius.row,
  },
});
