import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../theme/metrics';

interface Props {
  /** What a screen reader says for all that is inside. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A figure that opens what is behind it, or is only read out when there is nothing to open. */
export function Tappable({ label, onPress, style, children }: Props): ReactElement {
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
