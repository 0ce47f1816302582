import { SyncScreen } from '../../screens/Sync/SyncScreen';
import type { Screens } from '../screens';

export type SyncRoutes = { Sync: undefined };

export const SYNC_SCREENS: Screens<SyncRoutes> = {
  Sync: { path: 'sync', component: SyncScreen },
};
