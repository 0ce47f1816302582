import { isSame } from '@classbook/core/edits/change';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {
  bytesIn,
  keysUnder,
  MAX_READS_BYTES,
  readRows,
  READS_PREFIX,
  removeRows,
  tryWrite,
} from './disk';
import { currentAccountId } from './grant';

/** The reads that were fetched ahead of their screens, by hash, and the books they were read from. */
export interface Kept {
  stamp: string;
  /** The schedule's booksChangedAt when they were. */
  readAt: number | undefined;
  /** True for one that is fetched whenever the stamp changes, and so at no other time. */
  reads: Record<string, boolean>;
}

export const KEPT_KEY = ['kept'];
export const ESSENTIALS_KEY = `${READS_PREFIX}/essentials`;
const STALE_MS = 30_000;
const TRIM_EVERY_BYTES = MAX_READS_BYTES / 6;

/** Each account has its own entries. */
export function ownKey(key: QueryKey): QueryKey {
  return [currentAccountId(), ...key];
}

export const keptReads = (): Kept | undefined => queryClient.getQueryData(ownKey(KEPT_KEY));

/** What no screen can be drawn without. It shares one row, read before the first. */
const isEssential = ({ queryKey }: { queryKey: QueryKey }): boolean =>
  queryKey.length === 2 && ['account', ...KEPT_KEY].includes(String(queryKey[1]));

const essentials = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: ESSENTIALS_KEY,
  throttleTime: 0,
});

// The first trim comes with the first write, so that short runs cannot add up past the limit.
let untrimmedBytes = TRIM_EVERY_BYTES;

/** Drops rows until the rest fit: first those that nothing asked to keep, and the large before the small. */
async function trim(): Promise<void> {
  untrimmedBytes = 0;
  const { reads = {} } = keptReads() ?? {};
  const rows = await readRows(AsyncStorage, await keysUnder(AsyncStorage, `${READS_PREFIX}-`));
  let room = MAX_READS_BYTES - TRIM_EVERY_BYTES;
  const surplus = [...rows]
    .map(([key, row]) => {
      const isList = reads[key.slice(READS_PREFIX.length + 1)];
      return { key, bytes: bytesIn(row ?? ''), rank: isList === undefined ? 2 : Number(!isList) };
    })
    .sort((a, b) => a.rank - b.rank || a.bytes - b.bytes)
    .filter(({ bytes }) => (room -= bytes) < 0);
  await removeRows(
    AsyncStorage,
    surplus.map(({ key }) => key),
  );
}

async function writeRow(key: string, row: string): Promise<void> {
  // The server has this data, so a full device only costs a later fetch.
  if (!(await tryWrite(AsyncStorage, key, row))) return AsyncStorage.removeItem(key);
  untrimmedBytes += bytesIn(row);
  if (untrimmedBytes > TRIM_EVERY_BYTES) await trim();
}

// Every other read has a row of its own, since Android limits the size of a row.
const [rows, currentRows] = (['always', false] as const).map((refetchOnRestore) =>
  experimental_createQueryPersister({
    prefix: READS_PREFIX,
    maxAge: Infinity,
    refetchOnRestore,
    filters: { predicate: (query) => !isEssential(query) },
    storage: {
      getItem: AsyncStorage.getItem,
      setItem: writeRow,
      removeItem: AsyncStorage.removeItem,
    },
  }),
) as [Rows, Rows];
type Rows = ReturnType<typeof experimental_createQueryPersister<string>>;

const isKeptCurrent = (query: { queryKey: QueryKey; queryHash: string }): boolean =>
  isEssential(query) || keptReads()?.reads[query.queryHash] === true;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: (fetch, context, query) =>
        (isKeptCurrent(query) ? currentRows : rows).persisterFn(fetch, context, query),
      gcTime: Infinity,
      staleTime: (query) => (isKeptCurrent(query) ? Infinity : STALE_MS),
      retry: false,
      // Only a request shows whether the server can be reached.
      networkMode: 'always',
      refetchOnWindowFocus: false,
    },
  },
});

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  if (!isEssential(event.query) || event.query.queryKey[0] !== currentAccountId()) return;
  void persistQueryClientSave({
    queryClient,
    persister: essentials,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isEssential(query) && query.state.data !== undefined,
    },
  });
});

export async function restoreEssentials(): Promise<void> {
  // A row that cannot be read is removed, and fetched again.
  await persistQueryClientRestore({ queryClient, persister: essentials, maxAge: Infinity }).catch(
    () => undefined,
  );
}

/** An entry's data. One that so far is only on disk is brought into memory, as old as it is. */
export async function readCached<Data>(key: QueryKey): Promise<Data | undefined> {
  if (queryClient.getQueryData(key) === undefined) {
    const data = await rows.retrieveQuery<Data>(hashKey(key));
    queryClient.setQueryData<Data>(key, (newer) => (newer === undefined ? data : undefined), {
      updatedAt: 1,
    });
  }
  return queryClient.getQueryData<Data>(key);
}

/** An entry's data, unless it is due to be fetched again. */
export function readIfFresh<Data>(queryKey: QueryKey): Data | undefined {
  const query = queryClient.getQueryCache().find<Data>({ queryKey, fetchStatus: 'idle' });
  return query?.isStaleByTime(STALE_MS) ? undefined : query?.state.data;
}

export async function storeInCache<Data>(queryKey: QueryKey, data: Data): Promise<void> {
  queryClient.setQueryData(queryKey, data);
  if (!isEssential({ queryKey })) await rows.persistQueryByKey(queryKey, queryClient);
}

/** Rewrites an entry, also one that so far is only on disk. */
export async function rewriteCached<Data>(
  key: QueryKey,
  rewrite: (data: Data) => Data,
): Promise<void> {
  const data = await readCached<Data>(key);
  if (data === undefined) return;
  const rewritten = rewrite(data);
  if (!isSame(data, rewritten)) await storeInCache(key, rewritten);
}
