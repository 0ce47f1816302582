import { earningsOf } from '@classbook/core/earnings/earnings';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { formatRange } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { EarningsHeadline } from '../../components/earnings/EarningsHeadline';
import { useAccount } from '../../data/account';
import { useNow } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { PRESSED_OPACITY } from '../../theme/metrics';

const TITLE = 'This week’s earnings';

interface Props {
  week: DayRange;
  sessions: readonly Session[];
}

export function WeekHeadline({ week, sessions }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const earnings = earningsOf(sessions, useNow());
  const count = sessions.filter(({ status }) => status !== 'cancelled').length;
  const total = formatMoney(earnings.all.total, currency);
  const paid = formatMoney(earnings.paid.total, currency);
  return (
    <Pressable
      role="button"
      aria-label={`${TITLE}: ${total}, of which ${paid} is paid`}
      onPress={() => navigate('Tabs', { screen: 'Earnings' })}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <EarningsHeadline
        title={TITLE}
        detail={`${formatRange(week)} · ${countClasses(count)}`}
        earnings={earnings}
        measures={['paid', 'forecast']}
        currency={currency}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
