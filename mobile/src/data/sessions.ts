import { applyChanges } from '@classbook/core/edits/change';
import { MAX_PAGE_SIZE } from '@classbook/core/fields';
import { ESTIMATE_HISTORY_DAYS, type PriceList } from '@classbook/core/sessions/pricing';
import { matcherFor } from '@classbook/core/sessions/search';
import {
  byStart,
  isBillable,
  needsConfirming,
  type Session,
} from '@classbook/core/sessions/session';
import { addDays, addMinutes, addMonths, type Day } from '@classbook/core/time/days';
import { isWithin, periodOf, spanOf, type DayRange, type Span } from '@classbook/core/time/periods';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deviceZone, useNow, useToday } from '../device/clock';
import type { Loadable } from '../loadable';
import { useAccount } from './account';
import { api } from './client/api';
import { ownKey, queryClient } from './client/cache';
import { useRead } from './client/useRead';
import { pendingEditOf, useQueuedEdits } from './edits';
import { monthKey, monthOf, OUTSTANDING_KEY } from './outbox/absorb';
import { useOutbox } from './outbox/outbox';
import { describeProblem, isRefused } from './problems';
import { useStudios } from './studios';

type Sessions = Loadable<Session[]>;

/** Stored classes with the queued edits on top, narrowed to those wanted. */
function useShown(stored: Sessions, isWanted: (session: Session) => boolean): Sessions {
  const queued = useQueuedEdits();
  const all = useMemo(
    () => stored.data && applyChanges(stored.data, pendingEditOf(queued).sessions).sort(byStart),
    [stored.data, queued],
  );
  return { ...stored, data: all?.filter(isWanted) };
}

function monthsIn({ start, end }: Span): string[] {
  const last = monthOf(addMinutes(end, -1));
  const months = [];
  for (let day = `${monthOf(start)}-01`; monthOf(day) <= last; day = addMonths(day, 1)) {
    months.push(monthOf(day));
  }
  return months;
}

function joinMonths(months: UseQueryResult<Session[]>[]): Sessions {
  const error = months.find((month) => month.error)?.error;
  const isComplete = months.every(({ data }) => data);
  return {
    data: isComplete ? months.flatMap(({ data }) => data ?? []) : undefined,
    problem: error ? describeProblem(error).message : null,
    retry: () => Promise.all(months.map(({ refetch }) => refetch())),
  };
}

/** The classes that start on these days, in the device's zone. */
export function useSessions(range: DayRange): Sessions {
  const span = spanOf(range, deviceZone());
  const stored = useQueries({
    queries: monthsIn(span).map((month) => ({
      queryKey: ownKey(monthKey(month)),
      queryFn: () =>
        api.getAll<Session>('/sessions', { ...periodOf('month', `${month}-01`), timeZone: 'UTC' }),
    })),
    combine: joinMonths,
  });
  return useShown(stored, ({ start }) => isWithin(start, span));
}

/** Classes of any age that need confirming or invoicing. */
export function useOutstanding(): Sessions {
  const now = useNow();
  const stored = useRead(OUTSTANDING_KEY, () =>
    api.getAll<Session>('/sessions', { only: 'outstanding' }),
  );
  // This week's classes fall due between fetches, and with no connection.
  const today = useToday();
  const recent = useSessions({ from: addDays(today, -7), to: today }).data ?? [];
  const data = stored.data && [
    ...recent.filter(({ status }) => status === 'scheduled'),
    ...stored.data,
  ];
  return useShown(
    { ...stored, data },
    (session) => needsConfirming(session, now) || isBillable(session),
  );
}

function seenInAnyList(id: string): Session | undefined {
  return ['month', 'list']
    .flatMap((kind) =>
      queryClient.getQueriesData<Session[]>({ queryKey: ownKey(['sessions', kind]) }),
    )
    .flatMap(([, sessions]) => sessions ?? [])
    .find((session) => session.id === id);
}

async function fetchOne(id: string): Promise<Session[]> {
  try {
    return [await api.get<Session>(`/sessions/${id}`)];
  } catch (error) {
    if (isRefused(error)) return [];
    throw error;
  }
}

/** Null when there is no such class. */
export function useSession(id: string): Loadable<Session | null> {
  const stored = useRead(['sessions', 'list', 'one', id], () => fetchOne(id));
  const seen = stored.data?.length ? undefined : seenInAnyList(id);
  const known = seen && (stored.problem || !stored.data) ? [seen] : (stored.data ?? []);
  const shown = useShown({ ...stored, data: known }, (session) => session.id === id);
  return { ...shown, data: shown.data?.[0] ?? (stored.data && null) };
}

/** A studio's classes up to today, newest first. */
export function useStudioHistory(
  studioId: string,
  { coversOnly, limit }: { coversOnly: boolean; limit: number },
): Sessions {
  const [today, timeZone] = [useToday(), deviceZone()];
  const type = coversOnly ? 'cover' : undefined;
  const params = {
    studioId,
    type,
    to: today,
    timeZone,
    order: 'newest',
    limit: Math.min(limit, MAX_PAGE_SIZE),
  };
  const stored = useRead(['sessions', 'list', 'history', studioId, coversOnly, limit], () =>
    api.getAll<Session>('/sessions', params, limit),
  );
  const { end } = spanOf({ from: today, to: today }, timeZone);
  const shown = useShown(
    stored,
    (session) =>
      session.studioId === studioId && session.start < end && (!type || session.type === type),
  );
  return { ...shown, data: shown.data?.reverse().slice(0, limit) };
}

/** Every class that starts on this day or later. */
export function useSessionsFrom(day: Day): Sessions {
  const timeZone = deviceZone();
  const stored = useRead(['sessions', 'list', 'from', day], () =>
    api.getAll<Session>('/sessions', { from: day, timeZone }),
  );
  const span = spanOf({ from: day, to: day }, timeZone);
  return useShown(stored, ({ start }) => start >= span.start);
}

/** Classes of any date that match, earliest first. Blank text matches none. */
export function useClassSearch(text: string): Sessions {
  const search = text.trim();
  const stored = useRead(['sessions', 'list', 'search', search], async () =>
    search ? api.getAll<Session>('/sessions', { search }) : [],
  );
  const matches = matcherFor(search, useStudios().data ?? []);
  return useShown(stored, (session) => search !== '' && matches(session));
}

/** Every class of a series. Needs a connection, unless the whole series is still queued. */
export async function loadSeries(session: Session): Promise<Session[]> {
  const { seriesId } = session;
  if (seriesId === null) return [session];
  const changes = pendingEditOf(useOutbox.getState().commands).sessions;
  const isQueued = changes.some(({ op, record }) => op === 'add' && record.seriesId === seriesId);
  const stored = isQueued ? [] : await api.getAll<Session>('/sessions', { seriesId });
  return applyChanges(stored, changes)
    .filter((other) => other.seriesId === seriesId)
    .sort(byStart);
}

export function usePriceList(): Loadable<PriceList> {
  const { defaultRate } = useAccount();
  const studios = useStudios();
  const today = useToday();
  // Only estimates use the history, so its absence does not hold up a save.
  const history =
    useSessions({ from: addDays(today, -ESTIMATE_HISTORY_DAYS), to: today }).data ?? [];
  return { ...studios, data: studios.data && { studios: studios.data, defaultRate, history } };
}
