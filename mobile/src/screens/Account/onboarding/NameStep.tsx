import { accountFieldsSchema } from '@classbook/core/account/account';
import { initialsOf } from '@classbook/core/words';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { updateAccount, useAccount } from '../../../data/account';
import { StepPage, type StepProps } from './StepPage';

const schema = accountFieldsSchema.pick({ displayName: true });

export function NameStep({ progress }: StepProps): ReactElement {
  const { displayName } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName },
  });
  const typed = useWatch({ control, name: 'displayName' });
  const next = handleSubmit((patch) => progress.advance(() => updateAccount(patch)));
  return (
    <StepPage
      progress={progress}
      icon="user"
      initials={initialsOf(typed)}
      title="What’s your name?"
      text="Studios will see it on your invoices."
      onNext={next}
    >
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => void next()}
      />
    </StepPage>
  );
}
