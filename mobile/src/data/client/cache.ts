import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { currentAccountId } from './grant';

const PREFIX = 'cache';

// A row for each query, since Android limits the size of a row.
const persister = experimental_createQueryPersister({
  prefix: PREFIX,
  maxAge: Infinity,
  refetchOnRestore: 'always',
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    // The server has this data, so a full device only costs a later fetch.
    setItem: (key, value: string) =>
      AsyncStorage.setItem(key, value).catch(() => AsyncStorage.removeItem(key)),
    removeItem: (key) => AsyncStorage.removeItem(key),
  },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      gcTime: Infinity,
      staleTime: 30_000,
      retry: false,
      // Only a request shows whether the server can be reached.
      networkMode: 'always',
    },
  },
});

/** Each account has its own entries. */
export function ownKey(key: QueryKey): QueryKey {
  return [currentAccountId(), ...key];
}

export async function storeInCache<Data>(key: QueryKey, data: Data): Promise<void> {
  queryClient.setQueryData(key, data);
  await persister.persistQueryByKey(key, queryClient);
}

/** Rewrites an entry, also one that so far is only on disk. */
export async function rewriteCached<Data>(
  key: QueryKey,
  rewrite: (data: Data) => Data,
): Promise<void> {
  const data =
    queryClient.getQueryData<Data>(key) ?? (await persister.retrieveQuery<Data>(hashKey(key)));
  if (data !== undefined) await storeInCache(key, rewrite(data));
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await freeCacheStorage();
}

export async function freeCacheStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
