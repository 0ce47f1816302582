import { earningsOf } from '@classbook/core/earnings/earnings';
import type { Extra } from '@classbook/core/earnings/ledger';
import { otherIncomeOf } from '@classbook/core/earnings/otherIncome';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { countClasses } from '@classbook/core/words';
import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { EarningsHeadline } from '../../components/earnings/EarningsHeadline';
import { Figure } from '../../components/earnings/Figure';
import { useAccount } from '../../data/account';
import { useNow, useToday } from '../../device/clock';
import type { Loadable } from '../../loadable';
import { useNavigate } from '../../navigation/routes';
import { ChangeOnPrevious } from './ChangeOnPrevious';
import { PeriodChart } from './PeriodChart';
import { Splits } from './Splits';
import { PERIOD_NOUNS, type Period } from './usePeriod';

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
  const today = useToday();
  const { range } = period;
  const earnings = useMemo(() => earningsOf(sessions, now), [sessions, now]);
  const counted = sessions.filter(({ status }) => status !== 'cancelled');
  const estimates = counted.filter(({ rateSource }) => rateSource === 'estimate').length;
  const other = extras.data && formatMoney(otherIncomeOf(sessions, extras.data).total, currency);

  return (
    <>
      <EarningsHeadline
        earnings={earnings}
        detail={countClasses(counted.length) + (estimates > 0 ? `, ${estimates} estimated` : '')}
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
      {counted.length === 0 ? (
        <EmptyState
          icon="earnings"
          title={`Nothing earned or forecast in this ${PERIOD_NOUNS[period.name]}`}
          hint="A class counts toward your forecast as soon as it is in the schedule."
          action={{
            label: 'Add a class',
            onPress: () => navigate('ClassEditor', { day: period.holdsToday ? today : range.from }),
          }}
        />
      ) : (
        <>
          <PeriodChart period={period} sessions={sessions} studios={studios} earnings={earnings} />
          <Splits
            earnings={earnings}
            studios={studios}
            onOpen={(part) => navigate('Breakdown', { ...range, ...part })}
          />
        </>
      )}
    </>
  );
}
