import { isUpcoming } from '@classbook/core/events/event';
import type { ReactElement } from 'react';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useEvents } from '../../data/events';
import { useNow } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { EventRow } from './EventRow';

/** Home's card for the next event, or nothing when there is none. */
export function NextEvent(): ReactElement | null {
  const navigation = useNavigate();
  const now = useNow();
  const event = useEvents().data?.find((each) => isUpcoming(each, now));
  if (!event) return null;
  return (
    <>
      <SectionLabel title="Next event" />
      <EventRow
        event={event}
        onPress={() => navigation.navigate('EventDetail', { id: event.id })}
      />
    </>
  );
}
