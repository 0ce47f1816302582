import { sumBy } from '@classbook/core/collections';
import type { Hundredths } from '@classbook/core/money/amount';
import { byStart, needsConfirming, type Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { dayOf } from '@classbook/core/time/zones';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useAccount } from '../../data/account';
import { useNow } from '../../device/clock';
import { chargeOf, payerKeyOf, payersOf, type Payer } from './payers';

interface Choices {
  payerKey: string;
  from: string;
  to: string;
}

export interface InvoiceDraft {
  control: Control<Choices>;
  payers: Payer[];
  payer: Payer | undefined;
  isRangeBackwards: boolean;
  /** The payer's billable classes in the range, and those of them that are ticked. */
  listed: Session[];
  ticked: Session[];
  total: Hundredths;
  /** The payer's past classes in the range that are not yet marked taught or cancelled. */
  unconfirmedCount: number;
  setTicked: (sessions: Session[], isTicked: boolean) => void;
}

/** Starts with everything ticked, over a range that leaves nothing out. */
export function useInvoiceDraft(
  studios: Studio[],
  sessions: Session[],
  startingKey?: string,
): InvoiceDraft {
  const { timeZone } = useAccount();
  const now = useNow();
  const payers = payersOf(studios, sessions);
  const days = [now, ...sessions.map(({ start }) => start)].map((at) => dayOf(at, timeZone)).sort();
  const ready = payers.filter(({ billable }) => billable.length > 0);
  const { control } = useForm<Choices>({
    defaultValues: {
      payerKey: startingKey ?? (ready.length === 1 ? ready[0]?.key : ''),
      from: days[0],
      to: days.at(-1),
    },
  });
  const [payerKey, from, to] = useWatch({ control, name: ['payerKey', 'from', 'to'] });
  const [untickedIds, setUntickedIds] = useState<ReadonlySet<string>>(new Set());

  function isInRange({ start }: Session): boolean {
    const day = dayOf(start, timeZone);
    return day >= from && day <= to;
  }

  function setTicked(changed: Session[], isTicked: boolean): void {
    const ids = new Set(untickedIds);
    for (const { id } of changed) {
      if (isTicked) ids.delete(id);
      else ids.add(id);
    }
    setUntickedIds(ids);
  }

  const payer = payers.find(({ key }) => key === payerKey);
  const listed = payer?.billable.filter(isInRange).sort(byStart) ?? [];
  const ticked = listed.filter(({ id }) => !untickedIds.has(id));
  const unconfirmed = sessions.filter(
    (session) =>
      payerKeyOf(session) === payerKey && needsConfirming(session, now) && isInRange(session),
  );
  return {
    control,
    payers,
    payer,
    isRangeBackwards: to < from,
    listed,
    ticked,
    total: sumBy(ticked, chargeOf),
    unconfirmedCount: unconfirmed.length,
    setTicked,
  };
}
