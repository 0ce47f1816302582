import { add, update } from '@classbook/core/edits/change';
import { newStudio, type Studio } from '@classbook/core/studios/studio';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Screen } from '../../components/common/Screen';
import { AmountField } from '../../components/form/AmountField';
import { ColourField } from '../../components/form/ColourField';
import { FormActions } from '../../components/form/FormActions';
import { FormSection } from '../../components/form/FormSection';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../data/account';
import { saveEdit } from '../../data/edits';
import { decimalMark } from '../../device/locale';
import { newId } from '../../device/newId';
import { useFormSave } from '../../hooks/useFormSave';
import { useNavigate } from '../../navigation/routes';
import { studioFormSchema, valuesOf, type StudioEntry } from './studioForm';

interface Props {
  title: string;
  /** Undefined for a new studio. */
  existing: Studio | undefined;
  studios: readonly Studio[];
}

export function StudioEditor({ title, existing, studios }: Props): ReactElement {
  // Changes are measured from the studio as it was opened, so another device's are not undone.
  const [studio] = useState(() => existing ?? newStudio({ id: newId(), name: '' }, studios));
  const navigation = useNavigate();
  const { currency } = useAccount();
  const schema = useMemo(() => studioFormSchema({ currency, decimalMark }), [currency]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(studio) });
  const { control, formState } = form;

  function save(entry: StudioEntry): Promise<void> {
    return existing
      ? saveEdit(`Edit ${entry.name}`, { studios: update(studio, entry) })
      : saveEdit(`Add ${entry.name}`, { studios: [add({ ...studio, ...entry })] });
  }

  const { submit, isSaved } = useFormSave(form, save, () => navigation.goBack());

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <FormActions
          saveLabel="Save studio"
          errors={formState.errors}
          busy={formState.isSubmitting}
          onSave={submit}
          onCancel={navigation.goBack}
        />
      }
    >
      <FormSection title="Studio">
        <TextField control={control} name="name" label="Studio name" autoCapitalize="words" />
        <ColourField control={control} name="colour" label="Colour in your schedule" />
        <AmountField
          control={control}
          name="defaultRate"
          label="Default rate"
          currency={currency}
          hint="For classes you add from now on. Those already scheduled keep their rate."
        />
      </FormSection>
      <FormSection title="Billing">
        <TextField
          control={control}
          name="billingName"
          label="Billing name"
          autoCapitalize="words"
          hint="Who invoices are made out to, if not the studio’s name."
        />
        <TextField
          control={control}
          name="billingEmail"
          label="Billing e-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="address" label="Address" multiline />
        <TextField
          control={control}
          name="paymentTermsDays"
          label="Days to pay"
          inputMode="numeric"
          placeholder="14"
        />
        <TextField
          control={control}
          name="reference"
          label="Reference"
          hint="Printed on each invoice, such as your supplier number."
        />
      </FormSection>
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
