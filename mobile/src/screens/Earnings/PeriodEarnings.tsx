import { counted } from '@classbook/core/calendar/tally';
import { earningsOf } from '@classbook/core/earnings/earnings';
import type { Extra } from '@classbook/core/earnings/ledger';
import { otherIncomeOf } from '@classbook/core/earnings/otherIncome';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { countClasses } from '@classbook/core/words';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { EarningsHeadline } from '../../components/earnings/EarningsHeadline';
import { Figure } from '../../components/earnings/Figure';
import { useAccount } from '../../data/account';
import { useNow } from '../../device/clock';
import type { Loadable } from '../../loadable';
import { useNavigate } from '../../navigation/routes';
import { ChangeOnPrevious } from './ChangeOnPrevious';
import { PeriodDetails } from './PeriodDetails';
import type { Period } from './usePeriod';

interface Props {
  period: Period;
  sessions: readonly Session[];
  studios: readonly Studio[];
  extras: Loadable<Extra[]>;
}

export function PeriodEarnings({ period, sessions, studios, extras }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const now = useNow();
  const { range } = period;
  const earnings = useMemo(() => earningsOf(sessions, now), [sessions, now]);
  const shown = useMemo(
    () => ({ period, sessions, studios, earnings }),
    [period, sessions, studios, earnings],
  );
  // The figures answer a tap at once, and the chart and splits follow a frame behind.
  const details = useDeferredValue<typeof shown | null>(shown, null);
  const held = counted(sessions);
  const estimates = held.filter(({ rateSource }) => rateSource === 'estimate').length;
  const other = extras.data && formatMoney(otherIncomeOf(sessions, extras.data).total, currency);

  return (
    <>
      <EarningsHeadline
        earnings={earnings}
        detail={countClasses(held.length) + (estimates > 0 ? `, ${estimates} estimated` : '')}
        currency={currency}
        onOpen={(measure) => navigate('Breakdown', { ...range, measure })}
        change={<ChangeOnPrevious period={period} sessions={sessions} />}
        beside={
          <Figure
            label="Other income"
            value={other ?? (extras.problem === null ? '…' : 'Not loaded')}
            onPress={() => navigate('OtherIncome', range)}
          />
        }
      />
      {details && <PeriodDetails {...details} />}
    </>
  );
}
