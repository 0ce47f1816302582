import type { PublicEvent, PublicProfile } from '@classbook/core/bookings/profile';
import { BOOKABLE_DAYS } from '@classbook/core/bookings/slots';
import { CARDS_OFF } from '@classbook/core/bookings/wording';
import { SOLD_OUT } from '@classbook/core/events/event';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { usePublicProfile } from '../../data/visitor';
import type { ScreenProps } from '../../navigation/routes';
import { BookingForm } from './BookingForm';
import { PROFILE_GONE, Visited } from './Visited';

interface Offer {
  profile: PublicProfile;
  event: PublicEvent | undefined;
}

function obstacleTo(
  { profile, event }: Offer,
  isTicket: boolean,
): { title: string; hint?: string } | null {
  if (isTicket && !event) return { title: 'This event is no longer on sale' };
  if (event?.soldOut) return { title: SOLD_OUT };
  if (!(event ?? profile.session).bookable)
    return { title: 'Not open for booking', hint: CARDS_OFF };
  if (isTicket || profile.slots.length > 0) return null;
  return {
    title: 'No free times',
    hint: `${profile.displayName} has none in the next ${BOOKABLE_DAYS / 7} weeks.`,
  };
}

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactElement {
  const { handle, eventId } = route.params;
  const state = usePublicProfile(handle);
  const title = eventId ? 'Book a seat' : 'Book a session';
  const toProfile = (): void => navigation.popTo('PublicProfile', { at: `@${handle}` });

  const offer = state.data && {
    profile: state.data,
    event: state.data.events.find(({ id }) => id === eventId),
  };
  const obstacle = offer && obstacleTo(offer, Boolean(eventId));
  // Once open, the form stays with what was typed in it. Sending it gives any later refusal.
  const [opened, setOpened] = useState<Offer | null>(null);
  if (offer && !obstacle && !opened) setOpened(offer);

  if (opened) {
    const event = offer?.event ?? opened.event;
    return (
      <BookingForm
        title={title}
        profile={state.data ?? opened.profile}
        event={event}
        onBack={toProfile}
      />
    );
  }
  return (
    <Screen title={title} onBack={toProfile}>
      <Visited state={state} gone={PROFILE_GONE}>
        {() => obstacle && <EmptyState icon="booking" {...obstacle} />}
      </Visited>
    </Screen>
  );
}
