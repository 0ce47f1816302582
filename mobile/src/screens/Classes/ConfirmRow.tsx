import { valueOf } from '@classbook/core/earnings/classValue';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { formatClock, formatShortDay } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { TickRow } from '../../components/form/TickRow';
import { deviceZone } from '../../device/clock';
import { uses24Hours } from '../../device/locale';
import { PRIVATE_COLOUR } from '../../theme/contrast';
import { space } from '../../theme/metrics';

interface Props {
  session: Session;
  studio: Studio | undefined;
  currency: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function ConfirmRow({ session, studio, currency, checked, onChange }: Props): ReactElement {
  const { day, minutes } = wallClockOf(session.start, deviceZone());
  const when = `${formatShortDay(day)}, ${formatClock(minutes, uses24Hours)}`;
  const where = studio?.name ?? session.clientName ?? 'Private session';
  const value = formatMoney(valueOf(session), currency);
  return (
    <TickRow
      label={[session.title, when, where, value].join(', ')}
      checked={checked}
      onChange={onChange}
    >
      <View style={styles.row}>
        <View style={[styles.dot, { backgroundColor: studio?.colour ?? PRIVATE_COLOUR }]} />
        <View style={styles.words}>
          <Text variant="label">{session.title}</Text>
          <Text variant="caption" tone="secondary">
            {when} · {where}
          </Text>
        </View>
        <Text variant="label">{value}</Text>
      </View>
    </TickRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: 5 },
  words: { flex: 1 },
});
