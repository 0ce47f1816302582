import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts } from '../../theme/fonts';
import { space } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onType: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

/** Two large digits, to be typed or stepped up and down. */
export function Stepper({ label, value, onType, onStep }: Props): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton icon="up" label={`Later ${label.toLowerCase()}`} onPress={() => onStep(1)} />
      <Input
        aria-label={label}
        inputMode="numeric"
        maxLength={2}
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        value={value}
        onChangeText={onType}
        style={styles.dial}
        contentStyle={styles.digits}
      />
      <IconButton icon="down" label={`Earlier ${label.toLowerCase()}`} onPress={() => onStep(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', gap: space.xs },
  dial: { width: 96, height: 72, fontSize: 32, textAlign: 'center' },
  digits: { fontFamily: fonts.display, paddingHorizontal: 0 },
});
