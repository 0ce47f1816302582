import type { Earnings, Measure } from '@classbook/core/earnings/earnings';
import { formatMoney } from '@classbook/core/money/currency';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { HeadlineCard } from '../common/HeadlineCard';
import { Text } from '../common/Text';
import { Figure } from './Figure';
import { MEASURES } from './measures';

interface Props {
  title: string;
  detail?: string;
  earnings: Earnings;
  /** The subtotals beneath the total. */
  measures: readonly Measure[];
  currency: string;
}

export function EarningsHeadline({
  title,
  detail,
  earnings,
  measures,
  currency,
}: Props): ReactElement {
  const total = formatMoney(earnings.all.total, currency);
  return (
    <HeadlineCard>
      <View
        accessible
        role="group"
        aria-label={[`${title}: ${total}`, detail].filter(Boolean).join(', ')}
      >
        <Text variant="label" tone="secondary">
          {title}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {total}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.figures}>
        {measures.map((measure) => (
          <Figure
            key={measure}
            {...MEASURES[measure]}
            value={formatMoney(earnings[measure].total, currency)}
          />
        ))}
      </View>
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginTop: space.sm },
});
