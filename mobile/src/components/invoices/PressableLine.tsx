import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../theme/metrics';
import { AmountLine, spokenLine, type AmountLineProps } from './AmountLine';

interface Props extends AmountLineProps {
  /** What pressing does, spoken before the line. */
  verb: string;
  onPress: () => void;
}

export function PressableLine({ verb, onPress, ...line }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${verb} ${spokenLine(line)}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <AmountLine {...line} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
