import type { Change } from '@classbook/core/edits/change';
import { invalid } from '@classbook/core/refusal';
import type { PriceList } from '@classbook/core/sessions/pricing';
import type { Session } from '@classbook/core/sessions/session';
import { isSettled } from '@classbook/core/sessions/standing';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import { dayOf } from '@classbook/core/time/zones';
import { countClasses } from '@classbook/core/words';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../../components/common/DiscardGuard';
import { Screen } from '../../../components/common/Screen';
import { FormActions } from '../../../components/form/FormActions';
import { useAccount } from '../../../data/account';
import { loadSeries } from '../../../data/sessions';
import { useTimeOff } from '../../../data/timeOff';
import { saveUndoable } from '../../../data/undo';
import { deviceZone } from '../../../device/clock';
import { decimalMark } from '../../../device/locale';
import { newId } from '../../../device/newId';
import { useAfterFirstPaint } from '../../../hooks/useAfterFirstPaint';
import { useFormSave } from '../../../hooks/useFormSave';
import { useNavigate } from '../../../navigation/routes';
import { useBillingWarning } from '../actions/useBillingWarning';
import { useSeries } from '../actions/useSeries';
import { planEditedClass, planNewClass } from './classChanges';
import { classFormSchema, type ClassEntry, type ClassValues } from './classForm';
import { DetailsSection } from './DetailsSection';
import { PlanSummary } from './PlanNotes';
import { PlanProvider } from './PlanProvider';
import { SeriesSection } from './SeriesSection';
import { WhatSection } from './WhatSection';
import { WhenSection } from './WhenSection';

const HELP =
  'Tap a recent class to copy it, then change what differs. Leave the rate blank to use the studio’s pay on that date, or your own default. A weekly class can run on several days, for up to 104 weeks. Clashes are only warnings.';
const NO_TIME_OFF: TimeOff[] = [];

interface Props {
  title: string;
  /** Null for a new class. */
  session: Session | null;
  opensWith: ClassValues;
  prices: PriceList;
}

async function planEdit(
  session: Session,
  entry: ClassEntry,
  prices: PriceList,
): Promise<Change<Session>[]> {
  const isOnward = entry.scope === 'later';
  const changes = planEditedClass(
    session,
    entry,
    isOnward ? await loadSeries(session) : [],
    prices,
  );
  if (changes.length === 0 && isOnward && !entry.includeSettled && isSettled(session)) {
    throw invalid('includeSettled', 'Nothing would change. Switch this on to include this class.');
  }
  return changes;
}

export function ClassEditor({ title, session: latest, opensWith, prices }: Props): ReactElement {
  // Changes are measured from the class as it was opened, so another device's are not undone.
  const [session] = useState(latest);
  const [defaultValues] = useState(opensWith);
  const navigation = useNavigate();
  const { currency } = useAccount();
  const timeOff = useTimeOff().data ?? NO_TIME_OFF;
  const { series } = useSeries(session);
  const { warning, followUp } = useBillingWarning(latest ? [latest] : []);
  const schema = useMemo(() => classFormSchema({ currency, decimalMark }), [currency]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  // The lower sections follow a frame later, so that the editor starts to open at once.
  const isPainted = useAfterFirstPaint();
  const firstStart = useRef<string>(undefined);

  async function save(entry: ClassEntry): Promise<void> {
    const sessions = session
      ? await planEdit(session, entry, prices)
      : planNewClass(newId(), entry, prices, timeOff);
    firstStart.current = sessions[0]?.record.start;
    const count = sessions.length > 1 ? `, ${countClasses(sessions.length)}` : '';
    await saveUndoable(`${entry.title} ${session ? 'changed' : 'added'}${count}`, { sessions });
  }

  function leave(): void {
    if (session) {
      navigation.goBack();
      return followUp();
    }
    const day = firstStart.current && dayOf(firstStart.current, deviceZone());
    navigation.popTo('Tabs', { screen: 'Schedule', params: { day } });
  }

  const { submit, isSaved } = useFormSave(form, save, leave);

  return (
    <PlanProvider {...{ form, schema, session, series, prices, timeOff }}>
      <Screen
        title={title}
        help={HELP}
        onBack={navigation.goBack}
        footer={
          <FormActions
            saveLabel="Save class"
            summary={<PlanSummary />}
            errors={errors}
            busy={isSubmitting}
            onSave={submit}
            onCancel={navigation.goBack}
          />
        }
      >
        {warning}
        {session?.seriesId ? <SeriesSection form={form} session={session} series={series} /> : null}
        <WhatSection form={form} studios={prices.studios} isBlank={defaultValues.title === ''} />
        {isPainted && <WhenSection form={form} isNew={session === null} />}
        {isPainted && <DetailsSection form={form} session={session} prices={prices} />}
        <DiscardGuard isDirty={isDirty && !isSaved} />
      </Screen>
    </PlanProvider>
  );
}
