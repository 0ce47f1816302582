import type { Hundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

const LARGEST_OF_TWO = 24;
const LARGEST_OF_THREE = 20;
/** A digit's width in the figures' typeface, against its size. */
const DIGIT_WIDTH = 0.6;

interface Props {
  cells: { label: string; value: Hundredths; tone: 'text' | 'owed' | 'paid' | 'destructive' }[];
  currency: string;
}

/** Two or three captioned amounts side by side, as large as fits. Zeros are faint. */
export function MoneyStrip({ cells, currency }: Props): ReactElement {
  const { colours } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...cells.map(({ value }) => formatMoney(value, currency).length));
  const room = (width - 2 * space.lg) / cells.length - space.lg;
  const largest = cells.length > 2 ? LARGEST_OF_THREE : LARGEST_OF_TWO;
  const fontSize = Math.min(largest, Math.floor(room / (longest * DIGIT_WIDTH * fontScale)));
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
          <Text variant="title" tone={value === 0 ? 'faint' : tone} style={{ fontSize }}>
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

  cell: { flex: 1, alignItems: 'center' },
  ruled: { borderLeftWidth: 1 },
});
