import { earningsOf } from '@classbook/core/earnings/earnings';
import { trendOf } from '@classbook/core/earnings/trend';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import type { DayRange } from '@classbook/core/time/periods';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { SectionLabel } from '../../components/common/SectionLabel';
import { EarningsHeadline } from '../../components/earnings/EarningsHeadline';
import { STAGES } from '../../components/earnings/measures';
import { TrendChart } from '../../components/earnings/TrendChart';
import { useAccount } from '../../data/account';
import { deviceZone, useNow, useToday } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { CHARTS, type EarningsPeriod } from './periods';
import { Splits } from './Splits';

interface Props {
  period: EarningsPeriod;
  range: DayRange;
  sessions: readonly Session[];
  studios: readonly Studio[];
}

export function PeriodEarnings({ period, range, sessions, studios }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const now = useNow();
  const today = useToday();
  const earnings = earningsOf(sessions, now);
  const counted = sessions.filter(({ status }) => status !== 'cancelled');
  const estimates = counted.filter(({ rateSource }) => rateSource === 'estimate').length;
  const { step, labelOf } = CHARTS[period];
  const addClass = (): void =>
    navigate('ClassEditor', { day: today >= range.from && today <= range.to ? today : range.from });

  return (
    <>
      <EarningsHeadline
        title="Total"
        detail={countClasses(counted.length) + (estimates > 0 ? `, ${estimates} estimated` : '')}
        earnings={earnings}
        measures={[...STAGES, 'paid']}
        currency={currency}
      />
      {counted.length === 0 ? (
        <EmptyState
          icon="earnings"
          title={`Nothing earned or forecast in this ${period}`}
          hint="A class counts toward your forecast as soon as it is in the schedule."
          action={{ label: 'Add a class', onPress: addClass }}
        />
      ) : (
        <>
          <SectionLabel title={`By ${step}`} />
          <TrendChart
            steps={trendOf(counted, { range, step, zone: deviceZone(), now })}
            labelOf={labelOf}
            currency={currency}
          />
          <Splits earnings={earnings} studios={studios} />
        </>
      )}
    </>
  );
}
