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
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { useFormSave } from '../../hooks/useFormSave';
import type { ScreenProps } from '../../navigation/routes';
import { currencyChoices } from '../Account/currencyChoices';
import { businessOf, businessSchema, type Business, type TypedBusiness } from './businessForm';
import { zoneChoices } from './zoneChoices';

export function BusinessDetailsScreen({
  navigation,
}: ScreenProps<'BusinessDetails'>): ReactElement {
  const account = useAccount();
  const isPainted = useAfterFirstPaint();
  // Only what differs from this is sent, so another device's changes to other fields hold.
  const [opened] = useState(() => businessOf(account));
  const form = useForm<TypedBusiness, unknown, Business>({
    resolver: (typed, ...rest) => zodResolver(businessSchema(typed.currency))(typed, ...rest),
    defaultValues: {
      ...opened,
      defaultRate: opened.defaultRate ?? '',
      nextInvoiceNo: String(opened.nextInvoiceNo),
    },
  });
  const { control, formState } = form;
  const currency = useWatch({ control, name: 'currency' });

  const { submit, isSaved } = useFormSave(
    form,
    (business) => updateAccount(changedFields(opened, business)),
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
    <Screen title="Business details" onBack={navigation.goBack} footer={footer}>
      <FormSection title="You">
        <TextField
          control={control}
          name="displayName"
          label="Display name"
          autoCapitalize="words"
        />
        <ChoiceField
          control={control}
          name="timeZone"
          label="Home time zone"
          hint="For invoices and your public page. The calendar follows this device."
          options={zoneChoices(opened.timeZone)}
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
      {isPainted && (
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
            name="nextInvoiceNo"
            label="Next invoice number"
            hint="Raise it to carry on from an old system. It can never go back."
            inputMode="numeric"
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
      )}
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
