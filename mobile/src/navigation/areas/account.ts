import { SettingsScreen } from '../../screens/Account/SettingsScreen';
import type { Screens } from '../screens';

export type AccountRoutes = { Settings: undefined };

export const ACCOUNT_SCREENS: Screens<AccountRoutes> = {
  Settings: { path: 'settings', component: SettingsScreen },
};
