import type { Booking } from '@classbook/core/bookings/booking';
import { compareText } from '@classbook/core/collections';
import { searchKey } from '@classbook/core/sessions/search';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ProblemText } from '../../components/common/ProblemText';
import { RowSection } from '../../components/common/RowSection';
import { SearchBox } from '../../components/common/SearchBox';
import { Text } from '../../components/common/Text';
import { TickRow } from '../../components/form/TickRow';
import { setCheckedIn } from '../../data/bookings';
import { useAction } from '../../hooks/useAction';
import { BookingCard, isWorthListing } from '../Bookings/BookingCard';

const SEARCH_FROM = 10;

function CheckIn({ booking: { id, clientName, checkedIn } }: { booking: Booking }): ReactElement {
  const { run, busy, problem } = useAction();
  const [wanted, setWanted] = useState(checkedIn);
  const toggle = (isOn: boolean): void =>
    void run(() => {
      setWanted(isOn);
      return setCheckedIn(id, isOn);
    });
  return (
    <>
      <TickRow
        label={`Check in ${clientName}`}
        checked={busy ? wanted : checkedIn}
        onChange={toggle}
      >
        <Text>Checked in</Text>
      </TickRow>
      <ProblemText problem={problem} />
    </>
  );
}

const rowOf = (booking: Booking): ReactElement => (
  <BookingCard key={booking.id} booking={booking}>
    <CheckIn booking={booking} />
  </BookingCard>
);

export function Attendees({ bookings }: { bookings: Booking[] }): ReactElement {
  const [search, setSearch] = useState('');
  const listed = bookings.filter(isWorthListing);
  if (listed.length === 0) return <EmptyState icon="people" title="No attendees yet" />;

  const confirmed = listed.filter(({ status }) => status === 'confirmed');
  const arrived = confirmed.filter(({ checkedIn }) => checkedIn).length;
  const wanted = searchKey(search);
  const found = listed
    .map((booking) => ({ booking, key: searchKey(`${booking.clientName} ${booking.clientEmail}`) }))
    .filter(({ key }) => key.includes(wanted))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ booking }) => booking);
  return (
    <>
      {listed.length >= SEARCH_FROM && (
        <SearchBox label="Find an attendee" value={search} onChange={setSearch} />
      )}
      {found.length === 0 && <Text tone="secondary">Nobody matches that.</Text>}
      <RowSection
        title="Attendees"
        detail={`${arrived} of ${confirmed.length} checked in`}
        items={found.filter(({ ending }) => ending === null)}
        rowOf={rowOf}
      />
      <RowSection
        title="Cancelled"
        items={found.filter(({ ending }) => ending !== null)}
        rowOf={rowOf}
        first={5}
      />
    </>
  );
}
