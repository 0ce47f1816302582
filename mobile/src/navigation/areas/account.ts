import { ConfirmAddressScreen } from '../../screens/Account/ConfirmAddressScreen';
import { SignInLinkScreen } from '../../screens/Account/SignInLinkScreen';
import { BusinessDetailsScreen } from '../../screens/Settings/BusinessDetailsScreen';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccountScreen';
import { PasswordScreen } from '../../screens/Settings/PasswordScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import type { Screens } from '../screens';

export type AccountRoutes = {
  SignInLink: { token?: string; errand?: string } | undefined;
  ConfirmAddress: { token?: string } | undefined;
  Settings: undefined;
  BusinessDetails: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

export const ACCOUNT_SCREENS: Screens<AccountRoutes> = {
  SignInLink: { path: 'sign-in-link', component: SignInLinkScreen, isOpen: true },
  ConfirmAddress: { path: 'confirm-address', component: ConfirmAddressScreen },
  Settings: { path: 'settings', component: SettingsScreen },
  BusinessDetails: { path: 'settings/business', component: BusinessDetailsScreen },
  Password: { path: 'settings/password', component: PasswordScreen },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
};
