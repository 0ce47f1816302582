import type { Screens } from '../screens';

export type BookingRoutes = Record<never, never>;

export const BOOKING_SCREENS: Screens<BookingRoutes> = {};
