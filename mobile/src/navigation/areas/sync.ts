import type { Screens } from '../screens';

export type SyncRoutes = Record<never, never>;

export const SYNC_SCREENS: Screens<SyncRoutes> = {};
