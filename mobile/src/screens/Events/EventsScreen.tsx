import { isUpcoming, type TicketedEvent } from '@classbook/core/events/event';
import type { ReactElement } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { RowSection } from '../../components/common/RowSection';
import { Screen } from '../../components/common/Screen';
import { useEvents } from '../../data/events';
import { useNow } from '../../device/clock';
import type { ScreenProps } from '../../navigation/routes';
import { EventRow } from './EventRow';

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactElement {
  const state = useEvents();
  const now = useNow();

  function rowOf(event: TicketedEvent): ReactElement {
    const { id } = event;
    return (
      <EventRow key={id} event={event} onPress={() => navigation.navigate('EventDetail', { id })} />
    );
  }

  return (
    <Screen
      title="Events"
      help="Sell seats at a workshop or retreat from your public profile. Your followers get one e-mail when you publish it. Open an event to check people in or refund a ticket."
      onBack={navigation.goBack}
      onRefresh={state.retry}
      floating={<AddButton label="Add event" onPress={() => navigation.navigate('EventEditor')} />}
    >
      <Loaded state={state}>
        {(events) => (
          <>
            {events.length === 0 && (
              <EmptyState
                icon="event"
                title="Add your first event"
                hint="Tap + to sell seats at a workshop or retreat."
              />
            )}
            <RowSection
              title="Upcoming"
              items={events.filter((event) => isUpcoming(event, now))}
              rowOf={rowOf}
            />
            <RowSection
              title="Past and cancelled"
              items={events.filter((event) => !isUpcoming(event, now)).reverse()}
              rowOf={rowOf}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
