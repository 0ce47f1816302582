import { hashKey, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Loadable } from '../../loadable';
import { loadProblemOf } from '../problems';
import { catchUp } from '../replica/syncing';
import { ownKey, queryClient, readCached, type Kept } from './cache';

export type Read<Data> = [key: readonly unknown[], fetch: () => Promise<Data>];

/** Cached data at once, from memory or disk, then the server's. */
export function useRead<Data>(key: readonly unknown[], fetch: () => Promise<Data>): Loadable<Data> {
  const { data, error, refetch } = useQuery({ queryKey: ownKey(key), queryFn: fetch });
  return useMemo(
    () => ({
      data,
      problem: loadProblemOf(error, data !== undefined),
      retry: () => Promise.all([refetch(), catchUp()]),
    }),
    [data, error, refetch],
  );
}

/** Fetches again whatever is cached under these nouns. */
export async function refresh(...nouns: string[]): Promise<void> {
  await Promise.all([
    ...nouns.map((noun) => queryClient.invalidateQueries({ queryKey: ownKey([noun]) })),
    nouns.some((noun) => ['sessions', 'studios'].includes(noun)) && catchUp(),
  ]);
}

let prefetched: Kept['reads'] = {};

/** Fetches a read ahead of its screen, unless the copy on the device is still current. */
export async function prefetch<Data>(
  key: readonly unknown[],
  fetch: () => Promise<Data>,
  isCurrent?: (kept: Data) => boolean,
): Promise<Data> {
  const queryKey = ownKey(key);
  prefetched[hashKey(queryKey)] = !isCurrent;
  const kept = await readCached<Data>(queryKey);
  if (kept !== undefined && isCurrent?.(kept)) return kept;
  // A list that a screen has fetched again since the books changed is not fetched twice.
  const staleTime = isCurrent ? 0 : 30_000;
  return queryClient.fetchQuery({ queryKey, queryFn: fetch, staleTime });
}

/** For a read that its screen fetches again on opening, and that needs only a copy to open on. */
export function prefetchOnce<Data>(...read: Read<Data>): Promise<Data> {
  return prefetch(...read, () => true);
}

/** For seats and bookings, which are never known to be current: a hold lapses with no write to say so. */
export function prefetchAfresh<Data>(...read: Read<Data>): Promise<Data> {
  return prefetch(...read, () => false);
}

/** The reads that some work prefetches. */
export async function prefetchedBy(work: () => Promise<unknown>): Promise<Kept['reads']> {
  prefetched = {};
  await work();
  return prefetched;
}
