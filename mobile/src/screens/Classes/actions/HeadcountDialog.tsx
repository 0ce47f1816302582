import { formatMoney } from '@classbook/core/money/currency';
import type { PriceList } from '@classbook/core/sessions/pricing';
import { revised } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { headcountSchema } from '@classbook/core/studios/payRule';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '../../../components/form/TextField';
import { optionalTypedCount } from '../../../components/form/typedCount';
import { useAccount } from '../../../data/account';
import { usePriceList } from '../../../data/sessions';
import { ChangeDialog } from './ChangeDialog';
import { savePatch } from './savePatch';
import { submitted } from './submitted';

interface Props {
  session: Session;
  /** Marks the class taught as well. */
  confirms: boolean;
  onClose: () => void;
  onDone?: () => void;
}

function payHint(session: Session, text: string, prices: PriceList, currency: string): string {
  const headcount = optionalTypedCount(headcountSchema).safeParse(text).data ?? null;
  const { rate, rateSource } = revised(session, { headcount }, prices);
  const pay = formatMoney(rate, currency);
  return rateSource === 'estimate' ? `Paid per head. The estimate is ${pay}.` : `Pays ${pay}.`;
}

export function HeadcountDialog({ session, confirms, ...closing }: Props): ReactElement {
  const { currency } = useAccount();
  const { data: prices, problem } = usePriceList();
  const form = useForm({
    resolver: zodResolver(z.object({ headcount: optionalTypedCount(headcountSchema) })),
    defaultValues: { headcount: session.headcount?.toString() ?? '' },
  });
  const typed = useWatch({ control: form.control, name: 'headcount' });

  const save = (): Promise<boolean> =>
    submitted(form, ({ headcount }) =>
      confirms
        ? savePatch('marked taught', [session], { headcount, status: 'taught' }, prices)
        : savePatch('has its headcount changed', [session], { headcount }, prices),
    );

  return (
    <ChangeDialog
      title={`How many came to ${session.title}?`}
      sessions={[session]}
      confirmLabel={confirms ? 'Mark taught' : 'Save headcount'}
      closeLabel="Close"
      isBlocked={!prices}
      isDirty={form.formState.isDirty}
      onConfirm={save}
      {...closing}
    >
      <TextField
        control={form.control}
        name="headcount"
        label="Headcount"
        hint={prices ? payHint(session, typed, prices, currency) : (problem ?? undefined)}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </ChangeDialog>
  );
}
