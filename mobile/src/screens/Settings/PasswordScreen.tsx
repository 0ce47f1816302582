import { newPasswordSchema, typedPasswordSchema } from '@classbook/core/account/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { FormActions } from '../../components/form/FormActions';
import { PasswordField } from '../../components/form/PasswordField';
import { changePassword } from '../../data/credentials';
import { announce } from '../../hooks/announcements';
import { useFormSave } from '../../hooks/useFormSave';
import type { ScreenProps } from '../../navigation/routes';
import { ProofFields } from './ProofFields';
import { useProof } from './useProof';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactElement {
  const proof = useProof();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        password: proof === 'link' ? z.string() : typedPasswordSchema,
        newPassword: newPasswordSchema,
      }),
    ),
    defaultValues: { password: '', newPassword: '' },
  });
  const { control, formState } = form;
  const { submit } = useFormSave(
    form,
    ({ password, newPassword }) => changePassword({ password: password || undefined, newPassword }),
    () => {
      announce({ message: 'Password saved. Your other devices are signed out.' });
      navigation.goBack();
    },
  );

  const footer = proof !== 'none' && (
    <FormActions
      saveLabel="Save password"
      errors={formState.errors}
      busy={formState.isSubmitting}
      onSave={submit}
      onCancel={navigation.goBack}
    />
  );
  return (
    <Screen title="Password" onBack={navigation.goBack} footer={footer}>
      <Card>
        {proof !== 'link' && (
          <ProofFields
            control={control}
            name="password"
            label="Current password"
            errand="password"
          />
        )}
        {proof !== 'none' && (
          <PasswordField
            control={control}
            name="newPassword"
            label="New password"
            hint="8 characters or more. Saving it signs out your other devices."
            autoComplete="new-password"
          />
        )}
      </Card>
    </Screen>
  );
}
