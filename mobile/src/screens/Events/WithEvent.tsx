import type { TicketedEvent } from '@classbook/core/events/event';
import type { ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { useEvents } from '../../data/events';

interface Props {
  id: string;
  children: (event: TicketedEvent) => ReactElement;
}

/** Stands in for an event's screen until the event is there. */
export function WithEvent({ id, children }: Props): ReactElement {
  return (
    <WhenLoaded
      title="Event"
      state={useEvents()}
      missing={{ icon: 'event', title: 'This event was not found' }}
    >
      {(events) => {
        const event = events.find((each) => each.id === id);
        return event && children(event);
      }}
    </WhenLoaded>
  );
}
