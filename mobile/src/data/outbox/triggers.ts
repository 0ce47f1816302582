import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { queryClient } from '../client/cache';
import { useGrantStore } from '../client/grant';
import { sendInBackground, stopRetrying } from './send';

function catchUp(): void {
  sendInBackground();
  void queryClient.invalidateQueries();
}

/** Syncs on reconnecting and on returning to the app, until the returned function is called. */
export function keepInSync(): () => void {
  const network = addNetworkStateListener(({ isConnected }) => isConnected && catchUp());
  const returns = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stopWatchingGrant = useGrantStore.subscribe(({ grant }) => grant && sendInBackground());
  return () => {
    stopWatchingGrant();
    network.remove();
    returns.remove();
    stopRetrying();
  };
}
