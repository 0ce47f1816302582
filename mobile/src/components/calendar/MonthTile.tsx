import { groupBy } from '@classbook/core/collections';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { formatPeriod, monthName } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { colourOf, type StudiosById } from './classColour';
import { tallyOf } from './tally';

interface Props {
  month: Day;
  sessions: readonly Session[];
  studios: StudiosById;
  currency: string;
  isCurrent: boolean;
  onPress: () => void;
}

/** A month's totals, over a bar that shows each studio's share of its classes. */
export function MonthTile({
  month,
  sessions,
  studios,
  currency,
  isCurrent,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { count, earnings } = tallyOf(sessions);
  const total = formatMoney(earnings, currency);
  const shares = groupBy(sessions, (session) => colourOf(session, studios));
  return (
    <Pressable
      role="button"
      aria-label={`${formatPeriod('month', month)}, ${countClasses(count)}, ${total}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        {
          backgroundColor: pressed ? colours.raised : colours.card,
          borderColor: isCurrent ? colours.accentText : colours.outline,
        },
      ]}
    >
      <Text variant="label" tone={isCurrent ? 'accentText' : 'text'}>
        {monthName(month).slice(0, 3)}
      </Text>
      <Text tone={count > 0 ? 'text' : 'faint'} numberOfLines={1} adjustsFontSizeToFit>
        {total}
      </Text>
      <Text variant="caption" tone="faint">
        {countClasses(count)}
      </Text>
      <View style={[styles.bar, { backgroundColor: colours.raised }]}>
        {[...shares.keys()].sort().map((colour) => (
          <View
            key={colour}
            style={{ flex: tallyOf(shares.get(colour) ?? []).count, backgroundColor: colour }}
          />
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: space.md, borderWidth: 1, borderRadius: radius.panel },
  bar: {
    flexDirection: 'row',
    height: 6,
    marginTop: space.xs,
    borderRadius: 3,
    overflow: 'hidden',
  },
});
