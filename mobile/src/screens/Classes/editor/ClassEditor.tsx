import type { PriceList } from '@classbook/core/sessions/pricing';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { dayOf } from '@classbook/core/time/zones';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../../components/common/DiscardGuard';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { FormActions } from '../../../components/form/FormActions';
import { FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useAccount } from '../../../data/account';
import { saveEdit } from '../../../data/edits';
import { loadSeries } from '../../../data/sessions';
import { deviceZone } from '../../../device/clock';
import { decimalMark, uses24Hours } from '../../../device/locale';
import { newId } from '../../../device/newId';
import { useFormSave } from '../../../hooks/useFormSave';
import { useNavigate } from '../../../navigation/routes';
import { planEditedClass, planNewClass, spanFrom } from './classChanges';
import { blankValues, classFormSchema, valuesOf, type ClassEntry } from './classForm';
import { RateField } from './RateField';
import { SeriesSection } from './SeriesSection';
import { WhatSection } from './WhatSection';
import { WhenSection } from './WhenSection';

interface Props {
  title: string;
  /** Null for a new class. */
  session: Session | null;
  /** The date that a new class starts with. */
  day: Day;
  minutes?: number;
  prices: PriceList;
}

export function ClassEditor({ title, session: latest, day, minutes, prices }: Props): ReactElement {
  // Changes are measured from the class as it was opened, so another device's are not undone.
  const [session] = useState(latest);
  const navigation = useNavigate();
  const { currency, timeZone } = useAccount();
  const schema = useMemo(() => classFormSchema({ currency, decimalMark }), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: session
      ? valuesOf(session, uses24Hours)
      : blankValues(day, timeZone, uses24Hours, minutes),
  });
  const { control, formState } = form;
  const type = useWatch({ control, name: 'type' });

  async function save(entry: ClassEntry): Promise<void> {
    if (!session) {
      return saveEdit(`Add ${entry.title}`, { sessions: planNewClass(newId(), entry, prices) });
    }
    const series = entry.scope === 'later' ? await loadSeries(session) : [];
    const sessions = planEditedClass(session, entry, series, prices);
    return saveEdit(`Edit ${entry.title}`, { sessions });
  }

  function leave(entry: ClassEntry): void {
    if (session) return navigation.goBack();
    const params = { day: dayOf(spanFrom(entry).start, deviceZone()) };
    navigation.popTo('Tabs', { screen: 'Schedule', params });
  }

  const { submit, isSaved } = useFormSave(form, save, leave);

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <FormActions
          saveLabel="Save class"
          errors={formState.errors}
          busy={formState.isSubmitting}
          onSave={submit}
          onCancel={navigation.goBack}
        />
      }
    >
      {latest?.invoiceId ? (
        <Notice message="This class is on an invoice. Changes here do not change the invoice." />
      ) : null}
      {session?.seriesId ? <SeriesSection form={form} session={session} /> : null}
      <WhatSection form={form} studios={prices.studios} />
      <WhenSection form={form} isNew={session === null} />
      <FormSection title="Pay and details">
        <RateField form={form} session={session} prices={prices} />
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
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
