import { formatZoneTime } from '@classbook/core/bookings/wording';
import { changedFields } from '@classbook/core/edits/change';
import type { EventFields, TicketedEvent } from '@classbook/core/events/event';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Screen } from '../../components/common/Screen';
import { DateField } from '../../components/form/DateField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormActions } from '../../components/form/FormActions';
import { FormSection } from '../../components/form/FormSection';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { TimeField } from '../../components/form/TimeField';
import { useAccount } from '../../data/account';
import { addEvent, updateEvent } from '../../data/events';
import { decimalMark } from '../../device/locale';
import { newId } from '../../device/newId';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { useFormSave } from '../../hooks/useFormSave';
import { useNavigate } from '../../navigation/routes';
import { PriceFields } from '../Bookings/PriceFields';
import { BLANK_EVENT, eventFormSchema, valuesOf } from './eventForm';

export function EventEditor({ existing }: { existing?: TicketedEvent }): ReactElement {
  const navigation = useNavigate();
  const isPainted = useAfterFirstPaint();
  const { currency, timeZone, canMail } = useAccount();
  const [{ id, opened }] = useState(() => ({
    id: existing?.id ?? newId(),
    opened: existing ? valuesOf(existing, timeZone) : BLANK_EVENT,
  }));
  const schema = useMemo(
    () => eventFormSchema({ currency, decimalMark }, timeZone),
    [currency, timeZone],
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues: opened });
  const { control, formState } = form;

  // Only what she changed is sent, so that another device's changes stay.
  const save = (fields: EventFields): Promise<void> =>
    existing
      ? updateEvent(id, changedFields(schema.safeParse(opened).data ?? existing, fields))
      : addEvent(id, fields);
  const { submit, isSaved } = useFormSave(form, save, () =>
    existing ? navigation.goBack() : navigation.replace('EventDetail', { id }),
  );
  const isBooked = canMail && Boolean(existing?.confirmed);

  return (
    <Screen
      title={existing ? 'Edit event' : 'New event'}
      onBack={navigation.goBack}
      footer={
        <FormActions
          saveLabel="Save event"
          errors={formState.errors}
          busy={formState.isSubmitting}
          onSave={submit}
          onCancel={navigation.goBack}
        />
      }
    >
      <FormSection title="Event">
        <TextField control={control} name="title" label="Title" />
        <TextField control={control} name="description" label="Description" multiline />
        <TextField
          control={control}
          name="venue"
          label="Venue"
          hint={isBooked ? 'Ticket holders are e-mailed if the venue or time changes.' : undefined}
        />
      </FormSection>
      <FormSection title={`When, ${formatZoneTime(timeZone)}`}>
        <FieldPair>
          <DateField control={control} name="day" label="Date" placeholder="Choose" />
          <TimeField control={control} name="start" label="Start" placeholder="" />
        </FieldPair>
        <FieldPair>
          <DateField
            control={control}
            name="lastDay"
            label="Last day"
            placeholder="Same day"
            clearLabel="Same day"
          />
          <TimeField control={control} name="end" label="End" placeholder="" />
        </FieldPair>
      </FormSection>
      {isPainted && (
        <FormSection title="Tickets">
          <TextField control={control} name="capacity" label="Capacity" inputMode="numeric" />
          <PriceFields control={control} name="price" label="Ticket price" />
          <SwitchField
            control={control}
            name="published"
            label="Published"
            hint={`Puts it on sale on your profile${canMail ? ', and e-mails your followers once' : ''}.`}
          />
        </FormSection>
      )}
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
