import type { Measure } from '@classbook/core/earnings/earnings';
import type { Hundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { EdgeRow } from '../common/EdgeRow';
import { Text } from '../common/Text';
import { MEASURES } from './measures';

// To confirm comes last, as it is left out at zero and the others should stay in line.
const COLUMNS = ['actual', 'forecast', 'paid', 'toConfirm'] as const;

interface Props {
  name: string;
  detail?: string;
  colour: string;
  amountOf: (measure: Measure) => Hundredths;
  currency: string;
  onPress?: () => void;
}

/** One studio's, or one kind of work's, share of each figure. */
export function SplitRow({
  name,
  detail,
  colour,
  amountOf,
  currency,
  onPress,
}: Props): ReactElement {
  const money = (measure: Measure): string => formatMoney(amountOf(measure), currency);
  const measures = COLUMNS.filter((measure) => measure !== 'toConfirm' || amountOf(measure) > 0);
  const spoken = [
    `${name}: ${money('all')}`,
    detail,
    ...measures.map((measure) => `${MEASURES[measure].label.toLowerCase()} ${money(measure)}`),
  ];
  return (
    <EdgeRow colour={colour} label={spoken.filter(Boolean).join(', ')} onPress={onPress}>
      <View style={styles.heading}>
        <Text variant="heading" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="heading">{money('all')}</Text>
      </View>
      {detail ? (
        <Text variant="caption" tone="faint">
          {detail}
        </Text>
      ) : null}
      <View style={styles.figures}>
        {measures.map((measure) => (
          <View key={measure} style={styles.figure}>
            <Text variant="caption" tone="secondary">
              {MEASURES[measure].label}
            </Text>
            <Text variant="label" tone={amountOf(measure) > 0 ? MEASURES[measure].tone : 'faint'}>
              {money(measure)}
            </Text>
          </View>
        ))}
      </View>
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginTop: space.xs },
  figure: { minWidth: '33%', paddingRight: space.xs },
});
