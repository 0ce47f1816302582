import { changedFields } from '@classbook/core/edits/change';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormActions } from '../../components/form/FormActions';
import { FormSection } from '../../components/form/FormSection';
import { TextField } from '../../components/form/TextField';
import { updateAccount, useAccount } from '../../data/account';
import { useFormSave } from '../../hooks/useFormSave';
import type { ScreenProps } from '../../navigation/routes';
import { currencyChoices } from './currencyChoices';
import { settingsOf, settingsSchema, type Settings, type TypedSettings } from './settingsForm';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const account = useAccount();
  // Only what differs from this is sent, so another device's changes to other fields hold.
  const [opened] = useState(() => settingsOf(account));
  const form = useForm<TypedSettings, unknown, Settings>({
    resolver: (typed, ...rest) => zodResolver(settingsSchema(typed.currency))(typed, ...rest),
    defaultValues: { ...opened, defaultRate: opened.defaultRate ?? '' },
  });
  const { control, formState } = form;
  const currency = useWatch({ control, name: 'currency' });

  const { submit, isSaved } = useFormSave(
    form,
    (settings) => updateAccount(changedFields(opened, settings)),
    () => navigation.goBack(),
  );

  const footer = (
    <FormActions
      saveLabel="Save"
      errors={formState.errors}
      busy={formState.isSubmitting}
      onSave={submit}
      onCancel={navigation.goBack}
    />
  );

  return (
    <Screen title="Settings" onBack={navigation.goBack} footer={footer}>
      <FormSection title="You">
        <TextField
          control={control}
          name="displayName"
          label="Display name"
          autoCapitalize="words"
        />
      </FormSection>
      <FormSection title="Money">
        {account.currencyLocked ? (
          <FieldFrame label="Currency" hint="Fixed since your first invoice or priced booking.">
            <Text>{account.currency}</Text>
          </FieldFrame>
        ) : (
          <ChoiceField
            control={control}
            name="currency"
            label="Currency"
            options={currencyChoices(opened.currency)}
          />
        )}
        {currency !== opened.currency && (
          <Notice
            message={`Nothing is converted: your rates keep their numbers, now in ${currency}.`}
          />
        )}
        <AmountField
          control={control}
          name="defaultRate"
          label="Default rate"
          hint="For new classes, where the studio has no rate of its own."
          currency={currency}
        />
      </FormSection>
      <FormSection title="On your invoices">
        <TextField
          control={control}
          name="invoicePrefix"
          label="Invoice prefix"
          hint="Goes before each new invoice’s number."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="tradingName"
          label="Trading name"
          hint="Leave blank to invoice under your own name."
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="businessDetails"
          label="Business details"
          hint="Your address, and any tax or company number."
          multiline
        />
        <TextField
          control={control}
          name="bankDetails"
          label="Bank details"
          hint="How studios should pay you."
          autoCorrect={false}
          multiline
        />
      </FormSection>
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
