import type { TicketedEvent } from '@classbook/core/events/event';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { useEvents } from '../../data/events';
import { useNavigate } from '../../navigation/routes';

interface Props {
  id: string;
  children: (event: TicketedEvent) => ReactElement;
}

/** Stands in for an event's screen until the event is there. */
export function WithEvent({ id, children }: Props): ReactElement {
  const navigation = useNavigate();
  const state = useEvents();
  const event = state.data?.find((each) => each.id === id);
  if (event) return children(event);
  return (
    <Screen title="Event" onBack={navigation.goBack}>
      <Loaded state={state}>{() => <EmptyState icon="event" title="This event was not found" />}</Loaded>
    </Screen>
  );
}
