import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { keepAppOnDevice } from '../../device/releases';
import { readSecret } from '../../device/secrets';
import { watchOtherTabs } from '../../device/tabs';
import { catchUpBooks, readKept } from '../books';
import { useConnection } from '../client/api';
import { SCHEDULE_PREFIX } from '../client/disk';
import { currentAccountId, GRANT_KEY, useGrantStore } from '../client/grant';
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
import { OUTBOX_PREFIX } from './outbox';

/** These two leave the start to the first screen. */
const FIRST_SYNC_AFTER_MS = 200;
const WARM_UP_AFTER_MS = 800;
/** Long enough for the tab that made an edit to send it first. */
const OTHER_TAB_MS = 2000;
let warmUpTimer: ReturnType<typeof setTimeout> | undefined;

/** Unpacks the months held, one at a time between frames, so that no screen waits for one. */
async function warmUp(): Promise<void> {
  const { view, read } = replica();
  await Promise.all([read(view().months), readKept()]);
  const months = Object.keys(view().head?.held ?? {}).sort();
  (function unpackNext(): void {
    const month = months.pop();
    if (!month || !currentAccountId()) return;
    view().sessionsIn(month);
    warmUpTimer = setTimeout(unpackNext, 30);
  })();
}

function onGrant(): void {
  clearTimeout(warmUpTimer);
  stopSyncing();
  if (!currentAccountId()) return;
  keepAppOnDevice();
  resetBackOff();
  // With a copy on the device, the first screen is drawn from it before anything is asked.
  syncIn(replica().view().head ? FIRST_SYNC_AFTER_MS : 0);
  warmUpTimer = setTimeout(() => void warmUp(), WARM_UP_AFTER_MS);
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
    () => clearTimeout(warmUpTimer),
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
