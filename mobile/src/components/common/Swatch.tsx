import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { CONTROL_HEIGHT, PRESSED_OPACITY } from '../../theme/metrics';
import { Icon } from './Icon';

interface Props {
  label: string;
  colour: string;
  chosen: boolean;
  onPress: () => void;
}

/** One colour to choose. Four fit a row: eight thumb-sized targets do not fit across a phone. */
export function Swatch({ label, colour, chosen, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.disc, { backgroundColor: colour }]}>
        {chosen && <Icon name="check" size={18} weight="bold" colour={inkOn(colour)} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: '25%', height: CONTROL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disc: { width: 34, height: 34, borderRadius: 17, alignItems: 'center', justifyContent: 'center' },
});
