import type { Day } from '@classbook/core/time/days';
import { formatPeriod } from '@classbook/core/time/format';
import { periodOf, stepPeriod } from '@classbook/core/time/periods';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { PeriodPager } from '../../components/common/PeriodPager';
import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { useToday } from '../../device/clock';
import { allOf } from '../../loadable';
import { PeriodEarnings } from './PeriodEarnings';
import { PERIOD_OPTIONS, type EarningsPeriod } from './periods';

const HELP =
  'Actual is what you have marked taught. To confirm has started but is not marked yet, and ' +
  'forecast is still ahead. Together they make the total. Paid is how much of that total has ' +
  'been paid, whenever the money arrived. Cancelled classes count for nothing.';

export function EarningsScreen(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState<EarningsPeriod>('week');
  // Null follows today, also past midnight.
  const [pagedTo, setPagedTo] = useState<Day | null>(null);
  const day = pagedTo ?? today;
  const range = periodOf(period, day);
  const state = allOf({ sessions: useSessions(range), studios: useStudios() });

  const isCurrent = (other: Day): boolean =>
    periodOf(period, other).from === periodOf(period, today).from;
  const page = (count: number): void => {
    const next = stepPeriod(period, day, count);
    setPagedTo(isCurrent(next) ? null : next);
  };

  return (
    <Screen title="Earnings" help={HELP} onRefresh={state.retry}>
      <Segments label="Period" value={period} options={PERIOD_OPTIONS} onChange={setPeriod} />
      <PeriodPager
        title={formatPeriod(period, day)}
        onPrevious={() => page(-1)}
        onNext={() => page(1)}
        onToday={isCurrent(day) ? undefined : () => setPagedTo(null)}
      />
      <Loaded state={state}>
        {(data) => <PeriodEarnings period={period} range={range} {...data} />}
      </Loaded>
    </Screen>
  );
}
