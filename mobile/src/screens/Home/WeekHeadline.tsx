import { counted } from '@classbook/core/calendar/tally';
import { earningsOf } from '@classbook/core/earnings/earnings';
import { startingIn } from '@classbook/core/earnings/trend';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { periodOf } from '@classbook/core/time/periods';
import { wallClockOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { Text } from '../../components/common/Text';
import { Figure, FigureRow, LargeAmount } from '../../components/earnings/Figure';
import { Tappable } from '../../components/earnings/Tappable';
import { useAccount } from '../../data/account';
import { deviceZone, useNow } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';

const TITLE = 'This week’s earnings';

function greet(minutes: number, displayName: string): string {
  const time = minutes < 12 * 60 ? 'morning' : minutes < 18 * 60 ? 'afternoon' : 'evening';
  const [name] = displayName.split(' ');
  return name ? `Good ${time}, ${name}` : `Good ${time}`;
}

export function WeekHeadline({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { navigate } = useNavigate();
  const { currency, displayName } = useAccount();
  const [now, zone] = [useNow(), deviceZone()];
  const { day, minutes } = wallClockOf(now, zone);
  const week = periodOf('week', day);
  const held = counted(startingIn(sessions, week, zone));
  const earnings = earningsOf(held, now);
  const total = formatMoney(earnings.all.total, currency);
  const paid = formatMoney(earnings.paid.total, currency);
  const today = startingIn(held, periodOf('day', day), zone).length;
  return (
    <HeadlineCard>
      <Tappable
        label={`${TITLE}: ${total}, of which ${paid} is paid`}
        onPress={() => navigate('Tabs', { screen: 'Earnings', params: { show: 'week' } })}
      >
        <Text tone="secondary" numberOfLines={1} style={styles.greeting}>
          {greet(minutes, displayName)}
        </Text>
        <Text variant="label" tone="secondary">
          {TITLE}
        </Text>
        <LargeAmount value={total} />
      </Tappable>
      <FigureRow>
        <Figure
          label="Paid"
          tone="paid"
          value={paid}
          onPress={() => navigate('Breakdown', { ...week, measure: 'paid' })}
        />
        <Figure
          label="Classes"
          tone="accentText"
          value={String(held.length)}
          onPress={() => navigate('Tabs', { screen: 'Schedule', params: { day, view: 'week' } })}
        />
        <Figure
          label="Today"
          tone="accentText"
          value={String(today)}
          onPress={() => navigate('Tabs', { screen: 'Schedule', params: { day, view: 'day' } })}
        />
      </FigureRow>
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  greeting: { marginBottom: space.sm },
});
