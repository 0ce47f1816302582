import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

interface Props {
  label: string;
  value: string;
  tone: Tone;
}

/** A captioned subtotal beside a tick in its colour. */
export function Figure({ label, value, tone }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <View style={[styles.tick, { backgroundColor: colours[tone] }]} />
      <View>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="heading">{value}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '50%', paddingRight: space.sm, flexDirection: 'row', gap: space.sm },
  tick: { width: 3, borderRadius: 2 },
});
