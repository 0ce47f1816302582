import { typedPasswordSchema } from '@classbook/core/account/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/common/Button';
import { ConsequenceDialog } from '../../components/common/ConsequenceDialog';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { FormSection } from '../../components/form/FormSection';
import { deleteAccount } from '../../data/auth';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButton } from './ExportButton';
import { ProofFields } from './ProofFields';
import { useProof } from './useProof';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const proof = useProof();
  const [isAsking, setIsAsking] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(
      z.object({ password: proof === 'link' ? z.string() : typedPasswordSchema }),
    ),
    defaultValues: { password: '' },
  });

  const footer = proof !== 'none' && (
    <Button
      kind="danger"
      grow
      label="Delete my account"
      onPress={handleSubmit(() => setIsAsking(true))}
    />
  );
  return (
    <Screen title="Delete account" onBack={navigation.goBack} footer={footer}>
      <Notice message="This erases your classes, invoices, profile and everything else, for good. Clients with bookings still to come are told and refunded." />
      <FormSection title="Keep a copy first">
        <ExportButton />
      </FormSection>
      {proof !== 'link' && (
        <FormSection title="Confirm it’s you">
          <ProofFields control={control} name="password" label="Password" errand="delete" />
        </FormSection>
      )}
      {isAsking && (
        <ConsequenceDialog
          title="Delete your account?"
          consequence="Nothing can be brought back afterwards."
          confirmLabel="Delete everything"
          onConfirm={() => deleteAccount({ password: getValues('password') || undefined })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
