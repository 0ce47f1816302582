import { EventsScreen } from '../../screens/Events/EventsScreen';
import type { Screens } from '../screens';

export type BookingRoutes = {
  ProfileEditor: undefined;
  Followers: undefined;
  Bookings: undefined;
  Events: undefined;
  EventDetail: { id: string };
  EventEditor: { id?: string } | undefined;
};

export const BOOKING_SCREENS: Screens<BookingRoutes> = {
  ProfileEditor: { path: 'profile', component: EventsScreen },
  Followers: { path: 'followers', component: EventsScreen },
  Bookings: { path: 'bookings', component: EventsScreen },
  Events: { path: 'events', component: EventsScreen },
  EventDetail: { path: 'events/:id', component: EventsScreen },
  EventEditor: { path: 'event-editor', component: EventsScreen },
};
