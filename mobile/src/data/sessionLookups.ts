import { firstKeptMonth, monthOf } from '@classbook/core/edits/months';
import { MAX_PAGE_SIZE } from '@classbook/core/fields';
import { matcherFor } from '@classbook/core/sessions/search';
import type { Session } from '@classbook/core/sessions/session';
import { byStart } from '@classbook/core/sessions/standing';
import { addDays } from '@classbook/core/time/days';
import { instantAt } from '@classbook/core/time/zones';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deviceZone, useToday } from '../device/clock';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { ownKey } from './client/cache';
import { isRefused, loadProblemOf } from './problems';
import { catchUp, syncNow } from './replica/syncing';
import { useMonths, useSameItems, useView } from './replica/useView';
import { useStudios } from './studios';

type Sessions = Loadable<Session[]>;

/** Asks the server about classes too old to be kept. The answer is never saved. */
function useLookup<Data>(key: unknown, fetch: (() => Promise<Data>) | false): Loadable<Data> {
  const { data, error, refetch } = useQuery({
    queryKey: ownKey(['sessions', key]),
    queryFn: fetch || skipToken,
    persister: undefined,
    staleTime: 0,
    gcTime: 60_000,
  });
  const isNeeded = fetch !== false;
  return useMemo(
    () => ({
      data,
      problem: isNeeded ? loadProblemOf(error, data !== undefined) : null,
      retry: () => Promise.all([catchUp(), isNeeded && refetch()]),
    }),
    [data, error, isNeeded, refetch],
  );
}

/** The month of a class that is not on the device, or null when there is no such class. */
async function locate(id: string): Promise<string | null> {
  try {
    const { start } = await api.get<Session>(`/sessions/${id}`);
    // It may be newer than the last sync.
    await syncNow();
    return monthOf(start);
  } catch (error) {
    if (isRefused(error)) return null;
    throw error;
  }
}

/** Null when there is no such class. */
export function useSession(id: string): Loadable<Session | null> {
  const found = useView((view) => view.session(id));
  const isUnseen = found === undefined;
  const held = useMonths(({ months, lacks }) =>
    isUnseen ? months.filter((month) => !lacks(month)) : [],
  );
  const place = useLookup(id, isUnseen && held.data !== undefined && (() => locate(id)));
  const month = found ? monthOf(found.start) : place.data;
  const own = useMonths(() => (month ? [month] : []));
  const holdsAll = useView(({ months, lacks }) => !months.some(lacks));
  const isGone =
    place.data === undefined ? holdsAll && place.problem !== null : own.data !== undefined;
  const data = isUnseen && isGone ? null : found;
  const problem = data === undefined ? (held.problem ?? place.problem ?? own.problem) : null;
  return useMemo(() => ({ data, problem, retry: place.retry }), [data, problem, place.retry]);
}

interface Search {
  matches: (session: Session) => boolean;
  /** The same test, as the server's query. Null matches nothing. */
  params: object | null;
  /** The newest this many are enough. */
  limit: number;
}

/** The classes that match, newest first: the device's own, then older ones from the server. */
function useMatches({ matches, params, limit }: Search): Sessions {
  const firstKept = firstKeptMonth(useToday());
  const recent = useMonths(({ months }) =>
    params ? months.filter((month) => month >= firstKept) : [],
  );
  const found = useMemo(() => recent.data?.filter(matches), [recent.data, matches]);
  const isShort = params !== null && found !== undefined && found.length < limit;
  const old = useView(({ months }) => (isShort ? months.filter((month) => month < firstKept) : []));
  const oldHeld = useView(({ sessionsIn }) => old.map(sessionsIn));
  const query = { ...params, to: addDays(`${firstKept}-01`, -1), timeZone: 'UTC', order: 'newest' };
  const needsServer = oldHeld.includes(undefined);
  const older = useLookup(
    [query, limit],
    needsServer &&
      (() =>
        api.getAll<Session>(
          '/sessions',
          { ...query, limit: Math.min(limit, MAX_PAGE_SIZE) },
          limit,
        )),
  );

  const all = useMemo(() => {
    if (!found || (needsServer && !older.data && found.length === 0)) return undefined;
    // A month in memory has her queued edits on it, so it is preferred.
    const oldMatches = old.flatMap(
      (month, index) =>
        oldHeld[index]?.filter(matches) ??
        older.data?.filter(({ start }) => monthOf(start) === month) ??
        [],
    );
    return [...oldMatches, ...found].sort((a, b) => byStart(b, a)).slice(0, limit);
  }, [found, needsServer, old, oldHeld, older.data, matches, limit]);
  const data = useSameItems(all);
  const problem = recent.problem ?? (older.problem && data ? OLDER_MISSING : older.problem);
  return useMemo(() => ({ data, problem, retry: older.retry }), [data, problem, older.retry]);
}

const OLDER_MISSING = 'Classes over two years old could not be loaded.';

/** Classes of any date that match, earliest first. Blank text matches none. */
export function useClassSearch(text: string): Sessions {
  const search = text.trim().slice(0, 120);
  const studios = useStudios().data;
  const matches = useMemo(() => matcherFor(search, studios ?? []), [search, studios]);
  const found = useMatches({ matches, params: search ? { search } : null, limit: Infinity });
  return useMemo(() => ({ ...found, data: found.data && [...found.data].reverse() }), [found]);
}

/** A studio's classes up to today, newest first. */
export function useStudioHistory(
  studioId: string,
  { coversOnly, limit }: { coversOnly: boolean; limit: number },
): Sessions {
  const [today, zone] = [useToday(), deviceZone()];
  const type = coversOnly ? 'cover' : undefined;
  const matches = useMemo(() => {
    const end = instantAt(addDays(today, 1), 0, zone);
    return (session: Session) =>
      session.studioId === studioId && session.start < end && (!type || session.type === type);
  }, [studioId, type, today, zone]);
  return useMatches({ matches, params: { studioId, type }, limit });
}
