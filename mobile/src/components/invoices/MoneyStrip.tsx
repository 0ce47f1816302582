import type { Hundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

interface Props {
  cells: { label: string; value: Hundredths; tone: 'text' | 'owed' | 'paid' | 'destructive' }[];
  currency: string;
}

/** Two or three captioned amounts side by side. Zeros are faint. */
export function MoneyStrip({ cells, currency }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.strip, { backgroundColor: colours.raised, borderColor: colours.outline }]}>
      {cells.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${formatMoney(value, currency)}`}
          style={[styles.cell, index > 0 && styles.ruled, { borderColor: colours.outline }]}
        >
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant="heading" tone={value === 0 ? 'faint' : tone}>
            {formatMoney(value, currency)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingVertical: space.lg,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  cell: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  ruled: { borderLeftWidth: 1 },
});
