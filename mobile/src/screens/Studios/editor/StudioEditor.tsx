import { add, update } from '@classbook/core/edits/change';
import { isSamePay, type PayRule } from '@classbook/core/studios/payRule';
import { payPatch } from '@classbook/core/studios/rateChange';
import type { Studio } from '@classbook/core/studios/studio';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../../components/common/DiscardGuard';
import { Loaded } from '../../../components/common/Loaded';
import { Screen } from '../../../components/common/Screen';
import { ColourField } from '../../../components/form/ColourField';
import { FormActions } from '../../../components/form/FormActions';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { useAccount } from '../../../data/account';
import { saveEdit } from '../../../data/edits';
import { saveUndoable } from '../../../data/undo';
import { useToday } from '../../../device/clock';
import { decimalMark } from '../../../device/locale';
import { useAfterFirstPaint } from '../../../hooks/useAfterFirstPaint';
import { useFormSave } from '../../../hooks/useFormSave';
import { useNavigate } from '../../../navigation/routes';
import { PayEffect } from '../PayEffect';
import { usePayPlanner } from '../usePayPlanner';
import { BillingFields } from './BillingFields';
import { PayFields } from './PayFields';
import { PayStart } from './PayStart';
import { paySchema, studioFormSchema, valuesOf, type StudioEntry } from './studioForm';

interface Props {
  title: string;
  opened: Studio;
  isNew: boolean;
  isPayOnly: boolean;
}

const HELP =
  'A class takes its rate from the studio’s pay on its date. New pay changes the scheduled classes from the day it starts, but never a taught class or a rate that you typed. Per-head pay is an estimate until you give the headcount.';

export function StudioEditor({ title, opened, isNew, isPayOnly }: Props): ReactElement {
  // Changes are measured from the studio as it was opened, so another device's are not undone.
  const [studio] = useState(opened);
  const navigation = useNavigate();
  const { currency } = useAccount();
  const today = useToday();
  const isPainted = useAfterFirstPaint();
  const [defaultValues] = useState(() => valuesOf(studio, today));
  const { readPay, resolver } = useMemo(() => {
    const pay = paySchema({ currency, decimalMark }, studio.payRules.length === 0);
    return { readPay: pay, resolver: zodResolver(studioFormSchema(pay)) };
  }, [currency, studio]);
  const form = useForm({ resolver, defaultValues });
  const { control, formState } = form;

  const typedPay = useWatch({ control, name: 'pay' });
  const rule = readPay.safeParse(typedPay).data;
  const [ruleAsOpened] = useState(rule ?? null);
  const planner = usePayPlanner(studio, typedPay.from);
  const changesPay = (pay: PayRule | null): boolean => isPayOnly || !isSamePay(pay, ruleAsOpened);
  const asksForDate = !isNew && (rule === undefined ? isPayOnly : changesPay(rule));

  async function save({ pay, ...details }: StudioEntry): Promise<void> {
    if (isNew) {
      const first = payPatch(studio, pay && { ...pay, from: null });
      return saveEdit(`Add ${details.name}`, {
        studios: [add({ ...studio, ...details, ...first })],
      });
    }
    if (!changesPay(pay)) {
      return saveUndoable(`Saved ${details.name}`, { studios: update(studio, details) });
    }
    if (!planner.data)
      throw new Error('Your classes here have not loaded, so pay cannot change yet.');
    const { edit } = planner.data({ ...details, ...payPatch(studio, pay) });
    return saveUndoable(`Pay changed at ${details.name}`, edit);
  }

  const { submit, isSaved } = useFormSave(form, save, () => navigation.goBack());

  return (
    <Screen
      title={title}
      help={HELP}
      onBack={navigation.goBack}
      footer={
        <FormActions
          saveLabel={isPayOnly ? 'Save pay' : 'Save studio'}
          errors={formState.errors}
          busy={formState.isSubmitting}
          onSave={submit}
          onCancel={navigation.goBack}
        />
      }
    >
      {!isPayOnly && (
        <FormSection title="Studio">
          <TextField control={control} name="name" label="Studio name" autoCapitalize="words" />
          <ColourField control={control} name="colour" label="Colour in your schedule" />
        </FormSection>
      )}
      <FormSection title={isPayOnly ? studio.name : 'Pay'}>
        <PayFields control={control} kind={typedPay.kind} rule={rule} currency={currency} />
        {asksForDate && <PayStart control={control} rules={studio.payRules} today={today} />}
        {asksForDate && rule !== undefined && (
          <Loaded state={planner}>
            {(plan) => <PayEffect change={plan(payPatch(studio, rule))} currency={currency} />}
          </Loaded>
        )}
      </FormSection>
      {!isPayOnly && isPainted && <BillingFields control={control} />}
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
