import type { TrendStep } from '@classbook/core/earnings/trend';
import { formatMoney } from '@classbook/core/money/currency';
import { formatRange } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ColourDot } from '../form/ColourDot';
import { MEASURES, STAGES } from './measures';

const TRACK_HEIGHT = 112;

interface Props {
  steps: readonly TrendStep[];
  labelOf: (range: DayRange) => string;
  currency: string;
}

/** A bar for each step, with actual at the foot and forecast on top. */
export function TrendChart({ steps, labelOf, currency }: Props): ReactElement {
  const { colours } = useTheme();
  const highest = Math.max(...steps.map(({ earnings }) => earnings.all.total));
  const scale = highest > 0 ? TRACK_HEIGHT / highest : 0;
  const describe = ({ range, earnings }: TrendStep): string =>
    [
      formatRange(range),
      ...STAGES.map(
        (stage) => `${MEASURES[stage].label} ${formatMoney(earnings[stage].total, currency)}`,
      ),
    ].join(', ');

  return (
    <Card>
      <Text variant="caption" tone="faint">
        {`Highest ${formatMoney(highest, currency)}`}
      </Text>
      <View style={styles.bars}>
        {steps.map((step) => (
          <View
            key={step.range.from}
            accessible
            role="img"
            aria-label={describe(step)}
            style={styles.slot}
          >
            <View style={[styles.track, { backgroundColor: colours.raised }]}>
              {STAGES.map((stage) => (
                <View
                  key={stage}
                  style={{
                    height: step.earnings[stage].total * scale,
                    backgroundColor: colours[MEASURES[stage].tone],
                  }}
                />
              ))}
            </View>
            <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {labelOf(step.range)}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {STAGES.map((stage) => (
          <View key={stage} style={styles.key}>
            <ColourDot colour={colours[MEASURES[stage].tone]} />
            <Text variant="caption" tone="secondary">
              {MEASURES[stage].label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', gap: space.xs },
  track: {
    width: '70%',
    maxWidth: 18,
    height: TRACK_HEIGHT,
    flexDirection: 'column-reverse',
    borderRadius: 9,
    overflow: 'hidden',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
