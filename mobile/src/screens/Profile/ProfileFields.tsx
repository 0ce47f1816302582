import type { ReactElement } from 'react';
import { FormSection } from '../../components/form/FormSection';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { PriceFields } from '../Bookings/PriceFields';
import { HoursSection } from './HoursSection';
import { PhotoField } from './PhotoField';
import type { ProfileControl } from './profileForm';

export function ProfileFields({ control }: { control: ProfileControl }): ReactElement {
  return (
    <>
      <FormSection title="Your link">
        <TextField
          control={control}
          name="handle"
          label="Handle"
          prefix="@"
          autoCapitalize="none"
          autoCorrect={false}
          hint="3 to 30 letters, digits or hyphens. Changing it breaks links you have shared."
        />
        <SwitchField
          control={control}
          name="published"
          label="Published"
          hint="Anyone with your link can see your profile and book."
        />
      </FormSection>
      <FormSection title="About you">
        <PhotoField />
        <TextField control={control} name="displayName" label="Name" autoCapitalize="words" />
        <TextField control={control} name="bio" label="Bio" multiline />
        <TextField
          control={control}
          name="disciplines"
          label="Disciplines"
          autoCapitalize="words"
          hint="With commas between: Reformer, Mat Pilates."
        />
      </FormSection>
      <FormSection title="Private sessions">
        <TextField
          control={control}
          name="sessionMinutes"
          label="Length in minutes"
          inputMode="numeric"
        />
        <PriceFields control={control} name="sessionPrice" label="Session price" />
      </FormSection>
      <HoursSection control={control} />
    </>
  );
}
