import { addDays } from '@classbook/core/time/days';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/common/Chip';
import { PeriodPager } from '../../components/common/PeriodPager';
import { Segments } from '../../components/common/Segments';
import type { PeriodName, PeriodPicking } from './usePeriod';

const OPTIONS: { value: PeriodName; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function PeriodArrows({ period, goTo }: PeriodPicking): ReactElement {
  return (
    <PeriodPager
      title={period.title}
      onPrevious={() => goTo(period.previous.from)}
      onNext={() => goTo(addDays(period.range.to, 1))}
      onToday={period.holdsToday ? undefined : () => goTo(null)}
    />
  );
}

export function PeriodPicker(picking: PeriodPicking): ReactElement {
  const { period, choose } = picking;
  const isTaxYear = period.name === 'taxYear';
  const segment = isTaxYear ? 'year' : period.name;
  return (
    <>
      <Segments label="Period" value={segment} options={OPTIONS} onChange={choose} />
      {segment === 'year' && (
        <ChipRow label="Kind of year">
          <Chip
            role="checkbox"
            label="Use the tax year"
            chosen={isTaxYear}
            onPress={() => choose(isTaxYear ? 'year' : 'taxYear')}
          />
        </ChipRow>
      )}
      <PeriodArrows {...picking} />
    </>
  );
}
