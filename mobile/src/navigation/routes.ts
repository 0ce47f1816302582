import type { Day } from '@classbook/core/time/days';
import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

export type TabRoutes = {
  Home: undefined;
  Schedule: { day?: Day } | undefined;
  Invoices: undefined;
  Earnings: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Onboarding: undefined;
  Settings: undefined;
  ClassEditor: { id?: string; day?: Day } | undefined;
  ClassDetail: { id: string };
  Confirm: undefined;
  Studios: undefined;
  StudioDetail: { id: string };
  StudioEditor: { id?: string } | undefined;
  NewInvoice: { studioId?: string; clientName?: string } | undefined;
  InvoiceDetail: { id: string };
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
