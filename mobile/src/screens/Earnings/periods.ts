import { partsOf } from '@classbook/core/time/days';
import { monthName, weekdayName } from '@classbook/core/time/format';
import type { DayRange, PeriodKind } from '@classbook/core/time/periods';

export type EarningsPeriod = Exclude<PeriodKind, 'day'>;

export const PERIOD_OPTIONS: { value: EarningsPeriod; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

interface Chart {
  step: PeriodKind;
  labelOf: (range: DayRange) => string;
}

/** How each period is cut into bars. */
export const CHARTS: Record<EarningsPeriod, Chart> = {
  week: { step: 'day', labelOf: ({ from }) => weekdayName(from).slice(0, 3) },
  month: {
    step: 'week',
    labelOf: ({ from, to }) => [...new Set([from, to])].map((day) => partsOf(day).date).join('–'),
  },
  year: { step: 'month', labelOf: ({ from }) => monthName(from).charAt(0) },
};
