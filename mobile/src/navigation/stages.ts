import { OnboardingScreen } from '../screens/Account/OnboardingScreen';
import { SignInScreen } from '../screens/Account/SignInScreen';
import { ACCOUNT_SCREENS } from './areas/account';
import { BOOKING_SCREENS } from './areas/bookings';
import { CALENDAR_SCREENS } from './areas/calendar';
import { CLASS_SCREENS } from './areas/classes';
import { EARNINGS_SCREENS } from './areas/earnings';
import { INVOICE_SCREENS } from './areas/invoices';
import { STUDIO_SCREENS } from './areas/studios';
import { SYNC_SCREENS } from './areas/sync';
import type { AreaRoutes, StackRoutes } from './routes';
import type { ScreenEntry, Screens } from './screens';
import { Tabs } from './Tabs';

export type Stage = 'signedOut' | 'onboarding' | 'ready';
export type NamedScreen = [name: keyof StackRoutes, entry: ScreenEntry];

const AREA_SCREENS: Screens<AreaRoutes> = {
  ...ACCOUNT_SCREENS,
  ...BOOKING_SCREENS,
  ...CALENDAR_SCREENS,
  ...CLASS_SCREENS,
  ...EARNINGS_SCREENS,
  ...INVOICE_SCREENS,
  ...STUDIO_SCREENS,
  ...SYNC_SCREENS,
};

const EVERY_SCREEN = Object.entries(AREA_SCREENS) as NamedScreen[];
const OPEN_SCREENS = EVERY_SCREEN.filter(([, { isOpen }]) => isOpen);

/** What can be shown at each stage, its first screen first. */
export const SCREENS_AT: Record<Stage, [NamedScreen, ...NamedScreen[]]> = {
  signedOut: [['SignIn', { path: '', component: SignInScreen }], ...OPEN_SCREENS],
  onboarding: [['Onboarding', { path: '', component: OnboardingScreen }], ...OPEN_SCREENS],
  ready: [['Tabs', { path: '', component: Tabs }], ...EVERY_SCREEN],
};
