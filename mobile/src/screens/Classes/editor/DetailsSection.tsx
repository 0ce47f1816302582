import type { PriceList } from '@classbook/core/sessions/pricing';
import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useNow, useToday } from '../../../device/clock';
import type { ClassFormHandle } from './classForm';
import { RateField } from './RateField';

interface Props {
  form: ClassFormHandle;
  session: Session | null;
  prices: PriceList;
}

export function DetailsSection({ form, session, prices }: Props): ReactElement {
  const { control } = form;
  const [today, now] = [useToday(), useNow()];
  const [type, day, repeat, isTaught, headcount] = useWatch({
    control,
    name: ['type', 'day', 'repeat', 'isTaught', 'headcount'],
  });
  const mayBeTaught = !session && repeat === 'none' && (day <= today || isTaught);
  const isCounted = session ? session.start <= now : mayBeTaught && isTaught;
  return (
    <FormSection title="Pay and details">
      <RateField form={form} session={session} prices={prices} />
      {mayBeTaught && <SwitchField control={control} name="isTaught" label="Already taught" />}
      {(isCounted || headcount !== '') && (
        <TextField control={control} name="headcount" label="Headcount" inputMode="numeric" />
      )}
      <TextField
        control={control}
        name="discipline"
        label="Discipline"
        placeholder="Such as Pilates"
        autoCapitalize="words"
      />
      {type !== 'private' && (
        <SwitchField
          control={control}
          name="isPublic"
          label="Public class"
          hint="Clients may see its title, times and studio, never its rate."
        />
      )}
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormSection>
  );
}
