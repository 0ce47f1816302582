import { needsCard, type Booking } from '@classbook/core/bookings/booking';
import { formatPrice, formatWhen, priceOfBooking } from '@classbook/core/bookings/wording';
import { formatMoney } from '@classbook/core/money/currency';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Capsule, type CapsuleTone } from '../../components/common/Capsule';
import { Card } from '../../components/common/Card';
import { ConsequenceDialog } from '../../components/common/ConsequenceDialog';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { cancelBooking } from '../../data/bookings';
import { uses24Hours } from '../../device/locale';
import { space } from '../../theme/metrics';

function statusOf(booking: Booking): { label: string; tone: CapsuleTone } {
  switch (booking.status) {
    case 'pending':
      return { label: 'Paying', tone: 'owed' };
    case 'confirmed':
      return needsCard(priceOfBooking(booking))
        ? { label: 'Paid', tone: 'paid' }
        : { label: 'Booked', tone: 'accent' };
    case 'refunded':
      return booking.awaitsProcessor
        ? { label: 'Refunding', tone: 'owed' }
        : { label: 'Refunded', tone: 'neutral' };
    case 'cancelled':
      return { label: 'Cancelled', tone: 'neutral' };
  }
}

/** Leaves out declined cards and lapsed holds, which were never bookings. */
export function isWorthListing({ status, ending }: Booking): boolean {
  return status !== 'cancelled' || ending === 'calledOff';
}

export function howTheyHear(canMail: boolean): string {
  return canMail
    ? 'They are told by e-mail.'
    : 'This server sends no e-mail, so tell them yourself.';
}

interface Props {
  booking: Booking;
  /** Shown beside the cancel button of a confirmed booking. */
  children?: ReactNode;
}

export function BookingCard({ booking, children }: Props): ReactElement {
  const { currency, timeZone, canMail } = useAccount();
  const [isAsking, setAsking] = useState(false);
  const { id, clientName } = booking;
  const price = priceOfBooking(booking);
  const isPaid = needsCard(price);
  const consequences = [
    isPaid && `${formatMoney(booking.amount, currency)} goes back to their card.`,
    howTheyHear(canMail),
    booking.kind === 'event' ? 'Their seat is freed.' : 'The session comes out of your schedule.',
  ];
  return (
    <View role="group" aria-label={clientName}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="heading" style={styles.wide}>
            {clientName}
          </Text>
          <Capsule {...statusOf(booking)} />
        </View>
        {booking.kind === 'session' && (
          <Text tone="secondary">{formatWhen(booking, timeZone, uses24Hours)}</Text>
        )}
        <Text selectable variant="caption" tone="secondary">
          {booking.clientEmail} · {formatPrice(price, currency, 'you')}
        </Text>
        {booking.status === 'confirmed' && (
          <View style={[styles.row, styles.actions]}>
            <View style={styles.wide}>{children}</View>
            <Button
              kind="text"
              label={isPaid ? 'Refund' : 'Cancel'}
              onPress={() => setAsking(true)}
            />
          </View>
        )}
      </Card>
      {isAsking && (
        <ConsequenceDialog
          title={`Cancel ${clientName}’s booking?`}
          consequence={consequences.filter(Boolean).join(' ')}
          confirmLabel={isPaid ? 'Cancel and refund' : 'Cancel booking'}
          onConfirm={() => cancelBooking(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
  actions: { marginRight: -space.md, marginBottom: -space.md },
});
