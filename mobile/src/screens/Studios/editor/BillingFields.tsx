import { USUAL_TERMS_DAYS } from '@classbook/core/invoices/terms';
import { memo, type ReactElement } from 'react';
import { EmailField } from '../../../components/form/EmailField';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import type { StudioControl } from './studioForm';

export const BillingFields = memo(function BillingFields({
  control,
}: {
  control: StudioControl;
}): ReactElement {
  return (
    <FormSection title="Billing">
      <TextField
        control={control}
        name="billingName"
        label="Billing name"
        autoCapitalize="words"
        hint="Who invoices are made out to, if not the studio’s name."
      />
      <EmailField control={control} name="billingEmail" label="Billing e-mail" />
      <EmailField
        control={control}
        name="copyEmail"
        label="Copy invoices to"
        hint="A second e-mail address, such as the manager’s."
      />
      <TextField control={control} name="address" label="Address" multiline />
      <TextField
        control={control}
        name="paymentTermsDays"
        label="Days to pay"
        inputMode="numeric"
        placeholder={String(USUAL_TERMS_DAYS)}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        hint="Printed on each invoice, such as your supplier number."
      />
    </FormSection>
  );
});
