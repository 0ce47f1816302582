import type { Screens } from '../screens';

export type EarningsParams = undefined;

export type EarningsRoutes = Record<never, never>;

export const EARNINGS_SCREENS: Screens<EarningsRoutes> = {};
