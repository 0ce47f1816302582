import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from './Card';
import { Text } from './Text';

const LABEL_WIDTH = 88;
const MAX_LABEL_SCALE = 1.4;

export interface Fact {
  label: string;
  value: ReactNode;
}

export function FactTable({ facts }: { facts: readonly Fact[] }): ReactElement {
  const { colours } = useTheme();
  const width = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  return (
    <Card style={styles.table}>
      {facts.map(({ label, value }, index) => (
        <View
          key={label}
          style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: colours.outline }]}
        >
          <Text
            variant="label"
            tone="secondary"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={{ width }}
          >
            {label}
          </Text>
          <View style={styles.value}>
            {typeof value === 'string' || typeof value === 'number' ? <Text>{value}</Text> : value}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  value: { flex: 1 },
});
