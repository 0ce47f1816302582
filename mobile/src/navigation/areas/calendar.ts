import type { Day } from '@classbook/core/time/days';
import type { Screens } from '../screens';

export type ScheduleParams = { day?: Day } | undefined;

export type CalendarRoutes = Record<never, never>;

export const CALENDAR_SCREENS: Screens<CalendarRoutes> = {};
