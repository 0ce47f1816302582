import type { Kind, Measure } from '@classbook/core/earnings/earnings';
import type { DayRange } from '@classbook/core/time/periods';
import { BreakdownScreen } from '../../screens/Earnings/BreakdownScreen';
import { ComingInScreen } from '../../screens/Earnings/comingIn/ComingInScreen';
import { InsightsScreen } from '../../screens/Earnings/InsightsScreen';
import { OtherIncomeScreen } from '../../screens/Earnings/OtherIncomeScreen';
import { OutlookScreen } from '../../screens/Earnings/outlook/OutlookScreen';
import { TaxYearScreen } from '../../screens/Earnings/taxYear/TaxYearScreen';
import { WhatIfScreen } from '../../screens/Earnings/whatIf/WhatIfScreen';
import type { Screens } from '../screens';

/** `show` turns back to this week, wherever the tab was left. */
export type EarningsParams = { show?: 'week' } | undefined;

export type EarningsRoutes = {
  /** `studio` is an id, or "none" for private sessions that have no studio. */
  Breakdown: (DayRange & { measure?: Measure; studio?: string; kind?: Kind }) | undefined;
  OtherIncome: DayRange | undefined;
  Outlook: undefined;
  ComingIn: undefined;
  WhatIf: undefined;
  Insights: undefined;
  TaxYear: undefined;
};

export const EARNINGS_SCREENS: Screens<EarningsRoutes> = {
  Breakdown: { path: 'breakdown', component: BreakdownScreen },
  OtherIncome: { path: 'other-income', component: OtherIncomeScreen },
  Outlook: { path: 'outlook', component: OutlookScreen },
  ComingIn: { path: 'coming-in', component: ComingInScreen },
  WhatIf: { path: 'what-if', component: WhatIfScreen },
  Insights: { path: 'insights', component: InsightsScreen },
  TaxYear: { path: 'tax-year', component: TaxYearScreen },
};
