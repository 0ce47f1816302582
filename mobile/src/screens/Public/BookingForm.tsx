import { clientSchema, needsCard } from '@classbook/core/bookings/booking';
import type { PublicEvent, PublicProfile } from '@classbook/core/bookings/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Screen } from '../../components/common/Screen';
import { EmailField } from '../../components/form/EmailField';
import { FormActions } from '../../components/form/FormActions';
import { FormSection } from '../../components/form/FormSection';
import { TextField } from '../../components/form/TextField';
import { book } from '../../data/visitor';
import { newId } from '../../device/newId';
import { useFormSave } from '../../hooks/useFormSave';
import { useNavigate } from '../../navigation/routes';
import { lastClient, rememberClient } from './lastClient';
import { SessionCard } from './ProfileView';
import { PublicEventCard } from './PublicEventCard';
import { SlotPicker } from './SlotPicker';

interface Props {
  title: string;
  profile: PublicProfile;
  /** Undefined for a private session. */
  event: PublicEvent | undefined;
  onBack: () => void;
}

export function BookingForm({ title, profile, event, onBack }: Props): ReactElement {
  const navigation = useNavigate();
  // Made once, so that sending again after a lost reply cannot book twice.
  const [link] = useState(() => ({ id: newId(), secret: newId() }));
  const form = useForm({
    resolver: zodResolver(clientSchema.extend({ start: z.string().min(1, 'Choose a time.') })),
    defaultValues: { ...lastClient(), start: event?.start ?? '' },
  });
  const { control, formState } = form;
  const start = useController({ control, name: 'start' });
  const { submit, isSaved } = useFormSave(
    form,
    (entry) =>
      book({
        ...entry,
        ...link,
        handle: profile.handle,
        kind: event ? 'event' : 'session',
        eventId: event?.id,
      }),
    (entry) => {
      rememberClient(entry);
      navigation.replace('ClientBooking', link);
    },
  );
  const { clientName, clientEmail } = formState.dirtyFields;

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <FormActions
          saveLabel={needsCard(event ?? profile.session) ? 'Continue to pay' : 'Confirm booking'}
          errors={formState.errors}
          busy={formState.isSubmitting}
          onSave={submit}
          onCancel={onBack}
        />
      }
    >
      {event ? (
        <PublicEventCard profile={profile} event={{ ...event, description: '' }} />
      ) : (
        <>
          <SessionCard profile={profile} />
          <FormSection title="When">
            <SlotPicker
              profile={profile}
              chosen={start.field.value}
              error={start.fieldState.error?.message}
              onChoose={start.field.onChange}
            />
          </FormSection>
        </>
      )}
      <FormSection title="You">
        <TextField
          control={control}
          name="clientName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField
          control={control}
          name="clientEmail"
          label="Your e-mail"
          autoComplete="email"
          hint={
            profile.sendsMail
              ? 'For your confirmation. Booking signs you up to nothing.'
              : undefined
          }
        />
      </FormSection>
      <DiscardGuard isDirty={Boolean(clientName || clientEmail) && !isSaved} />
    </Screen>
  );
}
