import { useConnection } from './client/api';

/** True from a request that got no answer until the next one that does. */
export function useIsOffline(): boolean {
  return useConnection(({ isOffline }) => isOffline);
}
