import type { Kind, Measure } from '@classbook/core/earnings/earnings';
import type { InvoiceFilter } from '@classbook/core/invoices/invoice';
import type { Day } from '@classbook/core/time/days';
import type { DayRange, PeriodKind } from '@classbook/core/time/periods';
import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

/** Names a studio or a private client. */
export interface PayerParams {
  studioId?: string;
  clientName?: string;
}

export type TabRoutes = {
  Home: undefined;
  Schedule: { day?: Day; view?: PeriodKind } | undefined;
  Invoices: { filter?: InvoiceFilter } | undefined;
  /** `show` turns back to this week, wherever the tab was left. */
  Earnings: { show?: 'week' } | undefined;
  More: undefined;
};

/** The screens that open on top of the first. */
export type UpperRoutes = {
  SignInLink: { token?: string; errand?: string } | undefined;
  ConfirmAddress: { token?: string } | undefined;
  Settings: undefined;
  BusinessDetails: undefined;
  Password: undefined;
  DeleteAccount: undefined;

  ClassSearch: undefined;

  /** `minutes` is the start, from midnight in the device's zone. `copyOf` is a class to duplicate. */
  ClassEditor:
    { id?: string; day?: Day; minutes?: number; copyOf?: string; studioId?: string } | undefined;
  ClassDetail: { id: string };
  Confirm: undefined;
  /** `day` is in the month that its calendar opens on. */
  TimeOff: { day?: Day } | undefined;

  Studios: undefined;
  StudioDetail: { id: string };
  /** With no `id`, a new studio, which may be given its id and name beforehand. */
  StudioEditor: { id?: string; only?: 'pay'; newStudioId?: string; name?: string } | undefined;
  ImportCalendar: undefined;
  CalendarFeed: undefined;

  NewInvoice: PayerParams | undefined;
  MonthEnd: undefined;
  InvoiceDetail: { id: string };
  /** With `start`, the lines of changed classes are already brought up to date. */
  AmendInvoice: { id: string; start?: 'classes' };
  PayerInvoices: PayerParams | undefined;

  /** `studio` is an id, or "none" for private sessions that have no studio. */
  Breakdown: (DayRange & { measure?: Measure; studio?: string; kind?: Kind }) | undefined;
  OtherIncome: DayRange | undefined;
  Outlook: undefined;
  ComingIn: undefined;
  WhatIf: undefined;
  Insights: undefined;
  TaxYear: undefined;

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

  Sync: undefined;
};

export type StackRoutes = UpperRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Onboarding: undefined;
};

export type Routes = StackRoutes & TabRoutes;
export type Navigation = StackNavigationProp<StackRoutes>;

export interface ScreenProps<Name extends keyof Routes> {
  navigation: Navigation;
  route: RouteProp<Routes, Name>;
}

export function useNavigate(): Navigation {
  return useNavigation<Navigation>();
}
