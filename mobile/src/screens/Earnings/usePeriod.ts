import { nameTaxYear, taxYearOf } from '@classbook/core/earnings/taxYear';
import { addDays, type Day } from '@classbook/core/time/days';
import { formatPeriod } from '@classbook/core/time/format';
import { periodOf, type DayRange } from '@classbook/core/time/periods';
import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAccount } from '../../data/account';
import { useToday } from '../../device/clock';
import { usePlaceState } from '../../device/usePlaceState';

export type PeriodName = 'week' | 'month' | 'year' | 'taxYear';

export const PERIOD_NOUNS: Record<PeriodName, string> = {
  week: 'week',
  month: 'month',
  year: 'year',
  taxYear: 'tax year',
};

export interface Period {
  name: PeriodName;
  title: string;
  range: DayRange;
  previous: DayRange;
  holdsToday: boolean;
}

export interface PeriodPicking {
  period: Period;
  choose: (name: PeriodName) => void;
  /** Null goes back to following today. */
  goTo: (day: Day | null) => void;
}

export function usePeriod(first: PeriodName): PeriodPicking {
  const today = useToday();
  const { taxYearStart } = useAccount();
  const screen = useRoute().name;
  const [name, choose] = usePlaceState(`${screen}.period`, first);
  // Null follows today, also past midnight.
  const [pagedTo, setPagedTo] = usePlaceState<Day | null>(`${screen}.day`, null);

  return useMemo(() => {
    const rangeOf = (day: Day): DayRange =>
      name === 'taxYear' ? taxYearOf(day, taxYearStart) : periodOf(name, day);
    const holdsToday = (day: Day): boolean => rangeOf(day).from === rangeOf(today).from;
    const range = rangeOf(pagedTo ?? today);
    return {
      period: {
        name,
        title:
          name === 'taxYear' ? `Tax year ${nameTaxYear(range)}` : formatPeriod(name, range.from),
        range,
        previous: rangeOf(addDays(range.from, -1)),
        holdsToday: holdsToday(range.from),
      },
      choose,
      goTo: (day) => setPagedTo(day === null || holdsToday(day) ? null : day),
    };
  }, [name, choose, pagedTo, setPagedTo, today, taxYearStart]);
}
