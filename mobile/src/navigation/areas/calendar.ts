import type { Day } from '@classbook/core/time/days';
import type { PeriodKind } from '@classbook/core/time/periods';
import { ClassSearchScreen } from '../../screens/Schedule/ClassSearchScreen';
import type { Screens } from '../screens';

export type ScheduleParams = { day?: Day; view?: PeriodKind } | undefined;

export type CalendarRoutes = { ClassSearch: undefined };

export const CALENDAR_SCREENS: Screens<CalendarRoutes> = {
  ClassSearch: { path: 'search', component: ClassSearchScreen },
};
