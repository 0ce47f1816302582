import { formatMoney } from '@classbook/core/money/currency';
import { describeEffect, describeKept } from '@classbook/core/studios/payWords';
import type { RateChange } from '@classbook/core/studios/rateChange';
import { formatShortDay } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const CLASSES_LISTED = 3;

/** What a change of pay would do, before it is saved. */
export function PayEffect({
  change,
  currency,
}: {
  change: RateChange;
  currency: string;
}): ReactElement {
  const { colours } = useTheme();
  const more = change.repriced.length - CLASSES_LISTED;
  const notes = [more > 0 && `And ${more} more.`, describeKept(change)].filter(Boolean).join(' ');
  return (
    <View aria-live="polite" style={[styles.panel, { backgroundColor: colours.raised }]}>
      <Text variant="label">{describeEffect(change, currency)}</Text>
      {change.repriced.slice(0, CLASSES_LISTED).map(({ session, rate }) => (
        <View key={session.id} style={styles.line}>
          <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.what}>
            {`${formatShortDay(dayOf(session.start, session.timeZone))} · ${session.title}`}
          </Text>
          <Text variant="caption">
            {`${formatMoney(session.rate, currency)} to ${formatMoney(rate, currency)}`}
          </Text>
        </View>
      ))}
      {notes !== '' && (
        <Text variant="caption" tone="secondary">
          {notes}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, borderRadius: radius.button, gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  what: { flex: 1 },
});
