import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { keepAppOnDevice } from '../../device/releases';
import { readSecret } from '../../device/secrets';
import { watchOtherTabs } from '../../device/tabs';
import { catchUpBooks } from '../books';
import { SCHEDULE_PREFIX } from '../client/disk';
import { currentAccountId, GRANT_KEY, useGrantStore } from '../client/grant';
import { useConnection } from '../client/useConnection';
import { replica } from '../replica/current';
import {
  allowSyncing,
  catchUp,
  resetBackOff,
  startAfresh,
  stopSyncing,
  syncIn,
  syncLater,
  useSyncState,
} from '../replica/syncing';
import { stopWarmingUp, warmUpSoon } from '../warmUp';
import { OUTBOX_PREFIX } from './outbox';

/** Leaves the start to the first screen. */
const FIRST_SYNC_AFTER_MS = 500;
/** Long enough for the tab that made an edit to send it first. */
const OTHER_TAB_MS = 2000;

function onGrant(): void {
  stopWarmingUp();
  stopSyncing();
  if (!currentAccountId()) return;
  keepAppOnDevice();
  resetBackOff();
  // With a copy on the device, the first screen is drawn from it before anything is asked.
  syncIn(replica().view().head ? FIRST_SYNC_AFTER_MS : 0);
  warmUpSoon();
}

async function onOtherTabWrite(key: string): Promise<void> {
  const { grant } = useGrantStore.getState();
  if (!grant) return;
  if (key === GRANT_KEY) {
    const isSignedOut = !(await readSecret(GRANT_KEY))?.includes(grant.accountId);
    if (isSignedOut) useGrantStore.setState({ grant: null });
  } else if (
    key.startsWith(OUTBOX_PREFIX) ||
    (key.startsWith(SCHEDULE_PREFIX) && key.endsWith('/head'))
  ) {
    await replica().reload();
    // That tab may be closed before it has synced.
    if (replica().isBehind()) syncIn(OTHER_TAB_MS);
  }
}

/** Syncs on signing in, reconnecting and returning to the app, until the returned function is called. */
export function keepInSync(): () => void {
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) void startAfresh();
    else useConnection.setState({ isOffline: true });
  });
  const returns = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void startAfresh(),
  );
  const stops = [
    () => network.remove(),
    () => returns.remove(),
    stopWarmingUp,
    allowSyncing(),
    useGrantStore.subscribe(onGrant),
    watchOtherTabs((key) => void onOtherTabWrite(key)),
    useSyncState.subscribe(({ successes }, before) => {
      if (successes === before.successes) return;
      catchUpBooks().then(() => !useConnection.getState().isOffline && resetBackOff(), syncLater);
    }),
    // Any other request that fails, or gets through, is news for the sync too.
    useConnection.subscribe(({ isOffline }, before) => {
      if (isOffline === before.isOffline || useSyncState.getState().isSyncing) return;
      if (isOffline) syncLater();
      else void catchUp();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
