import { formatMoney } from '@classbook/core/money/currency';
import { priceOf, type Price, type PriceList } from '@classbook/core/sessions/pricing';
import { revised } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { headcountSchema } from '@classbook/core/studios/payRule';
import { readTypedClock } from '@classbook/core/time/typedClock';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../../../components/form/AmountField';
import { optionalTypedCount } from '../../../components/form/typedCount';
import { useAccount } from '../../../data/account';
import { spanFrom } from './classChanges';
import type { ClassFormHandle } from './classForm';

interface Props {
  form: ClassFormHandle;
  session: Session | null;
  prices: PriceList;
}

/** The rate, with what a blank one would come to. */
export function RateField({ form: { control }, session, prices }: Props): ReactElement {
  const { currency } = useAccount();
  const [type, studioId, day, typedStart, typedEnd, endsNextDay, timeZone, typedCount] = useWatch({
    control,
    name: ['type', 'studioId', 'day', 'start', 'end', 'endsNextDay', 'timeZone', 'headcount'],
  });

  function priceIfBlank(): Price | null {
    const [start, end] = [readTypedClock(typedStart), readTypedClock(typedEnd)];
    if (start === null || end === null) return null;
    const span = spanFrom({ day, start, end, endsNextDay, timeZone });
    if (span.end <= span.start) return null;
    const headcount = optionalTypedCount(headcountSchema).safeParse(typedCount).data ?? null;
    const facts = { type, studioId: studioId || null, timeZone, headcount, ...span };
    return session && session.rateSource !== 'typed'
      ? revised(session, facts, prices)
      : priceOf(facts, prices);
  }

  const price = priceIfBlank();
  const kind = price?.rateSource === 'estimate' ? 'an estimate of ' : '';
  return (
    <AmountField
      control={control}
      name="rate"
      label="Rate"
      currency={currency}
      placeholder={price?.rate}
      hint={
        session?.bookedAmount
          ? `On top of the ${formatMoney(session.bookedAmount, currency)} paid online.`
          : price
            ? `Leave blank to use ${kind}${formatMoney(price.rate, currency)}.`
            : 'What you are paid for this class.'
      }
    />
  );
}
