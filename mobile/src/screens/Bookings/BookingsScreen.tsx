import type { Booking } from '@classbook/core/bookings/booking';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { RowSection } from '../../components/common/RowSection';
import { Screen } from '../../components/common/Screen';
import { useBookings } from '../../data/bookings';
import { useNow } from '../../device/clock';
import type { ScreenProps } from '../../navigation/routes';
import { BookingCard, isWorthListing } from './BookingCard';

const rowOf = (booking: Booking): ReactElement => (
  <BookingCard key={booking.id} booking={booking} />
);

export function BookingsScreen({ navigation }: ScreenProps<'Bookings'>): ReactElement {
  const state = useBookings({ kind: 'session' });
  const now = useNow();
  const isAhead = ({ ending, end }: Booking): boolean => ending === null && end > now;
  return (
    <Screen
      title="Session bookings"
      help="Private sessions that clients booked from your profile. Each one is in your schedule and forecast too. Cancelling one here tells the client and refunds any card payment."
      onBack={navigation.goBack}
      onRefresh={state.retry}
    >
      <Loaded state={state}>
        {(all) => {
          const bookings = all.filter(isWorthListing);
          return bookings.length === 0 ? (
            <EmptyState
              icon="booking"
              title="No bookings yet"
              hint="Set your hours and share your profile, and clients can book you."
              action={{
                label: 'Open your profile',
                onPress: () => navigation.navigate('ProfileEditor'),
              }}
            />
          ) : (
            <>
              <RowSection title="Upcoming" items={bookings.filter(isAhead)} rowOf={rowOf} />
              <RowSection
                title="Past and cancelled"
                items={bookings.filter((booking) => !isAhead(booking)).reverse()}
                rowOf={rowOf}
              />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
