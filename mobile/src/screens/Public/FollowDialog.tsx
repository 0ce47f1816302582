import type { PublicProfile } from '@classbook/core/bookings/profile';
import { emailSchema } from '@classbook/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { ProblemText } from '../../components/common/ProblemText';
import { Text } from '../../components/common/Text';
import { EmailField } from '../../components/form/EmailField';
import { follow } from '../../data/visitor';
import { useFormSave } from '../../hooks/useFormSave';

interface Props {
  profile: PublicProfile;
  visible: boolean;
  onClose: () => void;
}

export function FollowDialog({ profile, visible, onClose }: Props): ReactElement {
  const { handle, displayName, sendsMail } = profile;
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: '' },
  });
  const { submit, isSaved } = useFormSave(
    form,
    ({ email }) => follow(handle, email),
    () => undefined,
  );
  const { errors, isSubmitting } = form.formState;
  return (
    <Dialog
      visible={visible}
      title={`Follow ${displayName}`}
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label="Close" onPress={onClose} />
          {!isSaved && <Button kind="solid" label="Follow" busy={isSubmitting} onPress={submit} />}
        </>
      }
    >
      {isSaved ? (
        <Text role="status">
          {sendsMail
            ? 'Thank you. News starts once you confirm your address from the e-mail that you will be sent.'
            : `Thank you. ${displayName} now has your address.`}
        </Text>
      ) : (
        <>
          <Text tone="secondary">Hear about new events. Only {displayName} sees your address.</Text>
          <EmailField
            control={form.control}
            name="email"
            label="Your e-mail"
            autoComplete="email"
            onSubmitEditing={submit}
          />
          <ProblemText problem={errors.root?.message} />
        </>
      )}
    </Dialog>
  );
}
