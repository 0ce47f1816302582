import type { ReactElement } from 'react';
import { Divider } from '../../components/common/Divider';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { FormSection } from '../../components/form/FormSection';
import { useAccount } from '../../data/account';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmAddress } from '../Account/ConfirmAddress';
import { AppearanceSettings } from './AppearanceSettings';
import { ExportButton } from './ExportButton';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { currency, invoicePrefix, hasPassword, canMail } = useAccount();
  return (
    <Screen
      title="Settings"
      onBack={navigation.goBack}
      help="Business details belong to your account, and follow you to every device. Notifications and appearance are set for this device alone."
    >
      <FormSection title="Business">
        <MenuRow
          icon="invoices"
          label="Business details"
          detail={`Currency (${currency}), default rate, invoice numbers (${invoicePrefix || 'no prefix'}), address and bank details`}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      </FormSection>
      <ReminderSettings />
      <AppearanceSettings />
      <FormSection title="Sign-in">
        <MenuRow
          icon="lock"
          label={hasPassword ? 'Change password' : 'Choose a password'}
          onPress={() => navigation.navigate('Password')}
        />
        {canMail && <ConfirmAddress />}
      </FormSection>
      <FormSection title="Your data">
        <ExportButton />
        <Divider />
        <MenuRow
          icon="delete"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </FormSection>
    </Screen>
  );
}
