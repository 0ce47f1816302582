import { valueOf } from '@classbook/core/earnings/classValue';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { minutesBetween, type Instant } from '@classbook/core/time/days';
import { formatClock, formatDuration, formatShortDay } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { uses24Hours } from '../../device/locale';
import { PRIVATE_COLOUR } from '../../theme/contrast';
import { space } from '../../theme/metrics';
import { Capsule } from '../common/Capsule';
import { EdgeRow } from '../common/EdgeRow';
import { Text } from '../common/Text';
import { StatusCapsule } from './StatusCapsule';
import { statusOf } from './statusOf';

const BADGES = { studio: null, cover: 'Cover', private: 'Private' } as const;

interface Props {
  session: Session;
  studio?: Studio;
  now: Instant;
  isPending: boolean;
  currency: string;
  zone: string;
  showDate?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

function priceText(session: Session, currency: string): string | null {
  if (session.status === 'cancelled') {
    return session.cancellationFee && `${formatMoney(session.cancellationFee, currency)} fee`;
  }
  const price = formatMoney(valueOf(session), currency);
  return session.rateSource === 'estimate' ? `${price} estimated` : price;
}

export function ClassRow({
  session,
  studio,
  now,
  isPending,
  currency,
  zone,
  showDate = false,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const { day, minutes } = wallClockOf(session.start, zone);
  const facts = [
    showDate && formatShortDay(day),
    formatClock(minutes, uses24Hours),
    formatDuration(minutesBetween(session.start, session.end)),
    priceText(session, currency),
  ].filter(Boolean);
  const place = [studio?.name, session.clientName].filter(Boolean).join(' · ');
  const badge = BADGES[session.type];
  const spoken = [
    session.title,
    ...facts,
    place,
    badge,
    statusOf(session, now).label,
    isPending && 'Pending sync',
  ];
  return (
    <EdgeRow
      colour={studio?.colour ?? PRIVATE_COLOUR}
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <View style={styles.line}>
        <Text
          variant="heading"
          numberOfLines={2}
          style={[styles.words, session.status === 'cancelled' && styles.struck]}
        >
          {session.title}
        </Text>
        <StatusCapsule session={session} now={now} />
      </View>
      <Text variant="caption" tone="secondary">
        {facts.join(' · ')}
      </Text>
      <View style={styles.line}>
        <Text variant="caption" tone="faint" numberOfLines={1} style={styles.words}>
          {place}
        </Text>
        {badge && <Capsule label={badge} tone="neutral" />}
        {isPending && <Capsule label="Pending sync" tone="owed" />}
      </View>
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
