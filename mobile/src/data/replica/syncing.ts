import { create } from 'zustand';
import { currentAccountId } from '../client/grant';
import { replica } from './current';

interface SyncState {
  isSyncing: boolean;
  /** Why the last sync failed. */
  error: unknown;
  /** How many have succeeded. */
  successes: number;
}

export const useSyncState = create<SyncState>(() => ({
  isSyncing: false,
  error: null,
  successes: 0,
}));

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
let retryMs = FIRST_RETRY_MS;
let timer: ReturnType<typeof setTimeout> | undefined;
let isHalted = false;
let running: Promise<void> | undefined;

export function syncIn(delayMs: number): void {
  clearTimeout(timer);
  if (!isHalted) timer = setTimeout(() => void catchUp(), delayMs);
}

/** Tries again after a pause, which doubles until `resetBackOff`. */
export function syncLater(): void {
  syncIn(retryMs);
  retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
}

export function resetBackOff(): void {
  retryMs = FIRST_RETRY_MS;
}

/** Lets syncs be scheduled, until the returned function is called. */
export function allowSyncing(): () => void {
  isHalted = false;
  return () => {
    isHalted = true;
    stopSyncing();
  };
}

export function stopSyncing(): void {
  clearTimeout(timer);
  useSyncState.setState({ isSyncing: false, error: null });
}

/** Rejects when the server cannot be reached, and then tries again by itself. */
export function syncNow(): Promise<void> {
  clearTimeout(timer);
  const sync = replica().sync();
  if (sync === running) return sync;
  running = sync;
  useSyncState.setState({ isSyncing: true });
  sync.then(
    () =>
      useSyncState.setState(({ successes }) => ({
        isSyncing: false,
        error: null,
        successes: successes + 1,
      })),
    (error: unknown) => {
      if (!currentAccountId()) return stopSyncing();
      useSyncState.setState({ isSyncing: false, error });
      syncLater();
    },
  );
  return sync;
}

/** Syncs on a fresh sign of life, forgetting earlier failures. */
export function startAfresh(): Promise<void> {
  resetBackOff();
  return catchUp();
}

/** Syncs, if anyone is signed in. A failure shows in the sync status. */
export async function catchUp(): Promise<void> {
  if (currentAccountId()) await syncNow().catch(() => undefined);
}
