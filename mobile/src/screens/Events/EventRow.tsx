import { formatWhen } from '@classbook/core/bookings/wording';
import type { TicketedEvent } from '@classbook/core/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capsule, type CapsuleTone } from '../../components/common/Capsule';
import { EdgeRow } from '../../components/common/EdgeRow';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { uses24Hours } from '../../device/locale';
import { useTheme } from '../../theme/useTheme';

function statusOf(event: TicketedEvent): { label: string; tone: CapsuleTone } {
  if (event.cancelled) return { label: 'Cancelled', tone: 'neutral' };
  if (!event.published) return { label: 'Draft', tone: 'owed' };
  if (event.confirmed >= event.capacity) return { label: 'Sold out', tone: 'paid' };
  return { label: 'Published', tone: 'accent' };
}

interface Props {
  event: TicketedEvent;
  onPress?: () => void;
}

export function EventRow({ event, onPress }: Props): ReactElement {
  const { colours } = useTheme();
  const { timeZone } = useAccount();
  const when = formatWhen(event, timeZone, uses24Hours);
  const seats = `${event.confirmed} of ${event.capacity} booked`;
  const status = statusOf(event);
  return (
    <EdgeRow
      colour={event.cancelled ? colours.faint : colours.accent}
      label={[event.title, when, seats, status.label].join(', ')}
      onPress={onPress}
    >
      <View style={styles.words}>
        <View style={styles.top}>
          <Text variant="heading" style={styles.title}>
            {event.title}
          </Text>
          <Capsule {...status} />
        </View>
        <Text tone="secondary">{when}</Text>
        <Text variant="caption" tone="faint" numberOfLines={1}>
          {[seats, event.venue].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
});
