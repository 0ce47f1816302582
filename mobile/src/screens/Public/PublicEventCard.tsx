import type { PublicEvent, PublicProfile } from '@classbook/core/bookings/profile';
import { formatPrice, formatWhen } from '@classbook/core/bookings/wording';
import { SOLD_OUT } from '@classbook/core/events/event';
import { countOf } from '@classbook/core/words';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capsule } from '../../components/common/Capsule';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { uses24Hours } from '../../device/locale';
import { space } from '../../theme/metrics';

function seatsOf({ soldOut, seatsLeft }: PublicEvent): string {
  if (soldOut) return SOLD_OUT;
  return seatsLeft === 0 ? 'Last seats held' : `${countOf(seatsLeft, 'seat')} left`;
}

interface Props {
  profile: PublicProfile;
  event: PublicEvent;
  children?: ReactNode;
}

export function PublicEventCard({ profile, event, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="heading">{event.title}</Text>
      <Text tone="secondary">
        {[formatWhen(event, profile.timeZone, uses24Hours), event.venue].filter(Boolean).join('\n')}
      </Text>
      {event.description ? <Text>{event.description}</Text> : null}
      <View style={styles.foot}>
        <Text variant="heading" style={styles.price}>
          {formatPrice(event, profile.currency, profile.displayName)}
        </Text>
        <Capsule label={seatsOf(event)} tone={event.seatsLeft > 0 ? 'accent' : 'neutral'} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  price: { flex: 1 },
});
