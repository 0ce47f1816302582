import { BookingsScreen } from '../../screens/Bookings/BookingsScreen';
import { EventDetailScreen } from '../../screens/Events/EventDetailScreen';
import { EventEditorScreen } from '../../screens/Events/EventEditorScreen';
import { EventsScreen } from '../../screens/Events/EventsScreen';
import { FollowersScreen } from '../../screens/Profile/FollowersScreen';
import { ProfileEditorScreen } from '../../screens/Profile/ProfileEditorScreen';
import { BookScreen } from '../../screens/Public/BookScreen';
import { ClientBookingScreen } from '../../screens/Public/ClientBookingScreen';
import { FollowingScreen } from '../../screens/Public/FollowingScreen';
import { PublicProfileScreen } from '../../screens/Public/PublicProfileScreen';
import type { Screens } from '../screens';

export type BookingRoutes = {
  ProfileEditor: undefined;
  Followers: undefined;
  Bookings: undefined;
  Events: undefined;
  EventDetail: { id: string };
  EventEditor: { id?: string } | undefined;
  /** `at` is "@handle", so that the share link is also this screen's path. */
  PublicProfile: { at: string };
  Book: { handle: string; eventId?: string };
  ClientBooking: { id: string; secret: string };
  Following: { token: string };
};

export const BOOKING_SCREENS: Screens<BookingRoutes> = {
  ProfileEditor: { path: 'profile', component: ProfileEditorScreen },
  Followers: { path: 'followers', component: FollowersScreen },
  Bookings: { path: 'bookings', component: BookingsScreen },
  Events: { path: 'events', component: EventsScreen },
  EventDetail: { path: 'events/:id', component: EventDetailScreen },
  EventEditor: { path: 'event-editor', component: EventEditorScreen },
  PublicProfile: { path: ':at(@[\\w-]+)', component: PublicProfileScreen, isOpen: true },
  Book: { path: 'book/:handle', component: BookScreen, isOpen: true },
  ClientBooking: { path: 'booking/:id/:secret', component: ClientBookingScreen, isOpen: true },
  Following: { path: 'following/:token', component: FollowingScreen, isOpen: true },
};
