import { lastMonthOf, splitByRange, type SplitByRange } from '@classbook/core/invoices/ranges';
import { planDraft, type DraftPlan, type Unbilled } from '@classbook/core/invoices/ready';
import type { Session } from '@classbook/core/sessions/session';
import { periodOf, type DayRange } from '@classbook/core/time/periods';
import { dayOf } from '@classbook/core/time/zones';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../../data/account';
import { useHomeToday } from '../../../data/invoices';
import { useTicks, type Ticks } from '../useTicks';

export const RANGES = [
  { value: 'everything', label: 'Everything' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'custom', label: 'Custom' },
] as const;

export interface Choices extends DayRange {
  payerKey: string;
  /** For private sessions that name no client. */
  clientName: string;
  dates: (typeof RANGES)[number]['value'];
}

export interface DraftChoices {
  form: UseFormReturn<Choices>;
  payer: Unbilled | undefined;
  dates: Choices['dates'];
  isBackwards: boolean;
  billable: SplitByRange;
  /** Those in the range or before it. */
  unconfirmed: Session[];
  ticks: Ticks;
  plan: DraftPlan;
  includeEarlier: () => void;
}

const NOBODY = { studioId: null, payerName: '' };

/** Starts with everything ticked, over a range that leaves nothing out. */
export function useDraftChoices(payers: Unbilled[], startingKey?: string): DraftChoices {
  const { timeZone } = useAccount();
  const today = useHomeToday();
  const ready = payers.filter(({ billable, differences }) => billable[0] ?? differences[0]);
  const onlyKey = ready.length === 1 ? ready[0]?.key : undefined;
  const form = useForm<Choices>({
    defaultValues: {
      payerKey: startingKey ?? onlyKey ?? '',
      clientName: '',
      dates: 'everything',
      from: lastMonthOf(today).from,
      to: today,
    },
  });
  const [payerKey, dates, from, to] = useWatch({
    control: form.control,
    name: ['payerKey', 'dates', 'from', 'to'],
  });
  const ticks = useTicks();

  // The form opens on the device's copy, and the classes may come with the next sync.
  useEffect(() => {
    if (payerKey === '' && onlyKey) form.setValue('payerKey', onlyKey);
  }, [form, payerKey, onlyKey]);

  return useMemo(() => {
    const payer = payers.find(({ key }) => key === payerKey);
    const range = {
      lastMonth: lastMonthOf(today),
      thisMonth: periodOf('month', today),
      everything: null,
      custom: { from, to },
    }[dates];
    const billable = splitByRange(payer?.billable ?? [], range, timeZone);
    const unconfirmed = splitByRange(payer?.unconfirmed ?? [], range, timeZone);

    function includeEarlier(): void {
      const [oldest] = billable.earlier;
      if (!oldest || !range) return;
      form.setValue('from', dayOf(oldest.start, timeZone));
      form.setValue('to', range.to);
      form.setValue('dates', 'custom');
    }

    return {
      form,
      payer,
      dates,
      isBackwards: dates === 'custom' && to < from,
      billable,
      unconfirmed: [...unconfirmed.earlier, ...unconfirmed.within],
      ticks,
      plan: planDraft(
        payer ?? NOBODY,
        billable.within.filter(({ id }) => ticks.has(id)),
        payer?.differences.filter(({ sessionId }) => ticks.has(sessionId)) ?? [],
      ),
      includeEarlier,
    };
  }, [form, payers, payerKey, dates, from, to, ticks, today, timeZone]);
}
