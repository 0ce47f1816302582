import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Comparison } from './wording';

const SIDES = [
  ['mine', 'Mine, on this device'],
  ['theirs', 'Theirs, from another'],
] as const;

/** One record's two versions, side by side. */
export function ClashTable(comparison: Comparison): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={styles.table}>
      <Text variant="label">{comparison.subject}</Text>
      <View style={styles.sides}>
        {SIDES.map(([side, name]) => (
          <View
            key={side}
            role="group"
            aria-label={name}
            style={[styles.side, { backgroundColor: colours.raised }]}
          >
            <Text variant="caption" tone="secondary">
              {name}
            </Text>
            {comparison[side].map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: space.xs, padding: space.md, borderRadius: radius.field },
});
