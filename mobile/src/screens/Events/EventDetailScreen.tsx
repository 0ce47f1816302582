import { needsCard } from '@classbook/core/bookings/booking';
import { formatPrice } from '@classbook/core/bookings/wording';
import { isUpcoming, type TicketedEvent } from '@classbook/core/events/event';
import { formatMoney } from '@classbook/core/money/currency';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { ConsequenceDialog } from '../../components/common/ConsequenceDialog';
import { FactTable } from '../../components/common/FactTable';
import { IconButton } from '../../components/common/IconButton';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { useAccount } from '../../data/account';
import { refreshBookings, useBookings } from '../../data/bookings';
import { cancelEvent, updateEvent } from '../../data/events';
import { useNow } from '../../device/clock';
import { useAction } from '../../hooks/useAction';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { howTheyHear } from '../Bookings/BookingCard';
import { CardsOffNotice } from '../Bookings/CardsOffNotice';
import { Attendees } from './Attendees';
import { EventRow } from './EventRow';
import { WithEvent } from './WithEvent';

function EventDetail({ event }: { event: TicketedEvent }): ReactElement {
  const navigation = useNavigate();
  const account = useAccount();
  const attendees = useBookings({ eventId: event.id });
  const isAhead = isUpcoming(event, useNow());
  const { run, busy, problem } = useAction();
  const [isAsking, setAsking] = useState(false);
  const { id, seatsLeft, held } = event;

  const facts = [
    { label: 'About', value: event.description },
    { label: 'Venue', value: event.venue },
    { label: 'Ticket', value: formatPrice(event, account.currency, 'you') },
    {
      label: 'Seats left',
      value: isAhead && `${seatsLeft}${held > 0 ? `, and ${held} being paid for` : ''}`,
    },
    { label: 'Income', value: formatMoney(event.income, account.currency) },
  ];

  return (
    <Screen
      title="Event"
      onBack={navigation.goBack}
      onRefresh={refreshBookings}
      actions={
        !event.cancelled && (
          <IconButton
            icon="edit"
            label="Edit event"
            onPress={() => navigation.navigate('EventEditor', { id })}
          />
        )
      }
      footer={
        isAhead &&
        !event.published && (
          <Button
            grow
            label="Publish"
            busy={busy}
            onPress={() => void run(() => updateEvent(id, { published: true }))}
          />
        )
      }
    >
      <EventRow event={event} />
      <ProblemText problem={problem} />
      {isAhead && !account.published && (
        <Notice
          message="Nobody can see this until your profile is published."
          action={{ label: 'Profile', onPress: () => navigation.navigate('ProfileEditor') }}
        />
      )}
      {isAhead && needsCard(event) && (
        <CardsOffNotice
          onPayDirectly={() => void run(() => updateEvent(id, { clientsPayDirectly: true }))}
        />
      )}
      <FactTable facts={facts.filter(({ value }) => value)} />
      <Loaded state={attendees}>{(bookings) => <Attendees bookings={bookings} />}</Loaded>
      {!event.cancelled && (
        <Button kind="danger" label="Cancel event" onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <ConsequenceDialog
          title="Cancel this event?"
          consequence={`This cannot be undone. Everyone who has booked loses their seat, and card payments are refunded. ${howTheyHear(account.canMail)}`}
          confirmLabel="Cancel event"
          onConfirm={() => cancelEvent(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  return <WithEvent id={route.params.id}>{(event) => <EventDetail event={event} />}</WithEvent>;
}
