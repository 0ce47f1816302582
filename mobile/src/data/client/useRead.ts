import { useQuery } from '@tanstack/react-query';
import type { Loadable } from '../../loadable';
import { describeProblem } from '../problems';
import { ownKey, queryClient } from './cache';

/** Cached data at once, from memory or disk, then the server's. */
export function useRead<Data>(key: readonly unknown[], fetch: () => Promise<Data>): Loadable<Data> {
  const { data, error, refetch } = useQuery({ queryKey: ownKey(key), queryFn: fetch });
  return { data, problem: error && describeProblem(error).message, retry: refetch };
}

/** Fetches again whatever is cached under these nouns. */
export async function refresh(...nouns: string[]): Promise<void> {
  await Promise.all(
    nouns.map((noun) => queryClient.invalidateQueries({ queryKey: ownKey([noun]) })),
  );
}

/** Fetches a read ahead of its screen, unless the copy on the device is still current. */
export async function prefetch<Data>(
  key: readonly unknown[],
  fetch: () => Promise<Data>,
  isCurrent?: (kept: Data) => boolean,
): Promise<Data> {
  const kept = queryClient.getQueryData<Data>(ownKey(key));
  if (kept !== undefined && isCurrent?.(kept)) return kept;
  return queryClient.fetchQuery({ queryKey: ownKey(key), queryFn: fetch });
}
