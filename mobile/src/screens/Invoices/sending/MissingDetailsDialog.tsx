import { accountFieldsSchema } from '@classbook/core/account/account';
import { changedFields } from '@classbook/core/edits/change';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from '../../../components/common/Text';
import { TextField } from '../../../components/form/TextField';
import { FormDialog } from '../../../components/invoices/FormDialog';
import { updateAccount, useAccount } from '../../../data/account';
import { useFormSave } from '../../../hooks/useFormSave';

export const SENDER_DETAILS = [
  { name: 'displayName', label: 'Your name', multiline: false },
  { name: 'businessDetails', label: 'Your address and phone', multiline: true },
  {
    name: 'bankDetails',
    label: 'Bank details',
    multiline: true,
    placeholder: 'Account name, sort code and account number',
  },
] as const;

const schema = accountFieldsSchema.pick({
  displayName: true,
  businessDetails: true,
  bankDetails: true,
});

interface Props {
  onDone: () => void;
  onClose: () => void;
}

export function MissingDetailsDialog({ onDone, onClose }: Props): ReactElement {
  const [opened] = useState(schema.parse(useAccount()));
  const missing = SENDER_DETAILS.filter(({ name }) => opened[name] === '');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: opened });
  const { submit } = useFormSave(
    form,
    (typed) => updateAccount(changedFields(opened, typed)),
    onDone,
  );
  const { isDirty } = form.formState;
  return (
    <FormDialog
      title="Before your first invoice"
      form={form.formState}
      submitLabel={isDirty ? 'Save and go on' : 'Go on without'}
      onSubmit={isDirty ? submit : async () => onDone()}
      onClose={onClose}
    >
      <Text tone="secondary">
        These are printed on your invoices, so that a bookkeeper can pay without asking. You can
        change them later in Settings.
      </Text>
      {missing.map((field) => (
        <TextField key={field.name} control={form.control} {...field} />
      ))}
    </FormDialog>
  );
}
