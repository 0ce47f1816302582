import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { formatDuration } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { tallyOf } from './tally';

interface Props {
  sessions: readonly Session[];
  currency: string;
}

export function PeriodTotals({ sessions, currency }: Props): ReactElement {
  const { colours } = useTheme();
  const { count, minutes, earnings } = tallyOf(sessions);
  return (
    <View
      testID="period-totals"
      accessible
      style={[styles.strip, { backgroundColor: colours.raised }]}
    >
      <Text variant="label" tone="secondary">
        {countClasses(count)}
      </Text>
      <Text variant="label" tone="secondary">
        {formatDuration(minutes)}
      </Text>
      <Text variant="label">{formatMoney(earnings, currency)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
});
