import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { AccountRoutes } from './areas/account';
import type { BookingRoutes } from './areas/bookings';
import type { CalendarRoutes, ScheduleParams } from './areas/calendar';
import type { ClassRoutes } from './areas/classes';
import type { EarningsParams, EarningsRoutes } from './areas/earnings';
import type { InvoiceRoutes, InvoicesParams } from './areas/invoices';
import type { StudioRoutes } from './areas/studios';
import type { SyncRoutes } from './areas/sync';

export type TabRoutes = {
  Home: undefined;
  Schedule: ScheduleParams;
  Invoices: InvoicesParams;
  Earnings: EarningsParams;
  More: undefined;
};

export type AreaRoutes = AccountRoutes &
  BookingRoutes &
  CalendarRoutes &
  ClassRoutes &
  EarningsRoutes &
  InvoiceRoutes &
  StudioRoutes &
  SyncRoutes;

export type StackRoutes = AreaRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Onboarding: undefined;
};

type Routes = StackRoutes & TabRoutes;
export type Navigation = StackNavigationProp<StackRoutes>;

export interface ScreenProps<Name extends keyof Routes> {
  navigation: Navigation;
  route: RouteProp<Routes, Name>;
}

export function useNavigate(): Navigation {
  return useNavigation<Navigation>();
}
