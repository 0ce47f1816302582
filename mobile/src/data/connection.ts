import { useConnection } from './client/useConnection';
import { describeProblem } from './problems';
import { useSyncState } from './replica/syncing';

export { startAfresh as retrySync } from './replica/syncing';

/** True from a request that got no answer until the next one that does. */
export function useIsOffline(): boolean {
  return useConnection(({ isOffline }) => isOffline);
}

/** Why the last sync failed, or null when it did not. */
export function useSyncProblem(): string | null {
  return useSyncState(({ error }) => (error ? describeProblem(error).message : null));
}
