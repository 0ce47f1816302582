import { firstKeptMonth, monthOf, monthsIn } from '@classbook/core/edits/months';
import { ESTIMATE_HISTORY_DAYS, type PriceList } from '@classbook/core/sessions/pricing';
import { MAX_SERIES_LENGTH, type Session } from '@classbook/core/sessions/session';
import { byStart, isBillable, needsConfirming } from '@classbook/core/sessions/standing';
import { addDays, type Day } from '@classbook/core/time/days';
import { isWithin, spanOf, type DayRange } from '@classbook/core/time/periods';
import { instantAt } from '@classbook/core/time/zones';
import { useMemo } from 'react';
import { deviceZone, useNow, useToday } from '../device/clock';
import type { Loadable } from '../loadable';
import { useAccount } from './account';
import { replica } from './replica/current';
import { syncNow } from './replica/syncing';
import { useMonths, useSameItems, useView, useWithData } from './replica/useView';
import { useStudios } from './studios';

type Sessions = Loadable<Session[]>;

/** The classes that start on these days, in the device's zone. */
export function useSessions({ from, to }: DayRange): Sessions {
  const zone = deviceZone();
  const span = useMemo(() => spanOf({ from, to }, zone), [from, to, zone]);
  const months = useMemo(() => monthsIn(span), [span]);
  const all = useMonths(() => months);
  const wanted = useMemo(
    () => all.data?.filter(({ start }) => isWithin(start, span)),
    [all.data, span],
  );
  return useWithData(all, useSameItems(wanted));
}

/** Every class that starts on this day or later. */
export function useSessionsFrom(day: Day): Sessions {
  const zone = deviceZone();
  const first = useMemo(() => instantAt(day, 0, zone), [day, zone]);
  const all = useMonths(({ months }) => months.filter((month) => month >= monthOf(first)));
  const wanted = useMemo(() => all.data?.filter(({ start }) => start >= first), [all.data, first]);
  return useWithData(all, useSameItems(wanted));
}

/** Classes of any age that need confirming or invoicing. */
export function useOutstanding(): Sessions {
  const now = useNow();
  const all = useMonths(({ outstandingMonths }) => outstandingMonths(now));
  const edited = useView((view) => view.edited);
  const wanted = useMemo(
    () =>
      all.data &&
      [...all.data.filter(({ id }) => !edited.has(id)), ...edited.values()]
        .filter((session) => session !== null)
        .filter((session) => needsConfirming(session, now) || isBillable(session))
        .sort(byStart),
    [all.data, edited, now],
  );
  return useWithData(all, useSameItems(wanted));
}

/** Every class of a series. Only one that began over two years ago can need a connection. */
export async function loadSeries(session: Session): Promise<Session[]> {
  const { seriesId, seriesIndex, start } = session;
  if (seriesId === null) return [session];
  const { view, read, watch } = replica();
  const began = addDays(start.slice(0, 10), -7 * (seriesIndex ?? 0) - 1);
  const [first, last] = [monthOf(began), monthOf(addDays(began, 7 * MAX_SERIES_LENGTH))];
  const firstKept = firstKeptMonth(new Date().toISOString());
  const months = view().months.filter(
    (month) => month >= firstKept || (month >= first && month <= last),
  );
  const unwatch = watch(months);
  try {
    await read(months);
    if (months.some(view().lacks)) await syncNow();
    const { sessionsIn } = view();
    return months.flatMap(
      (month) => sessionsIn(month)?.filter((other) => other.seriesId === seriesId) ?? [],
    );
  } finally {
    unwatch();
  }
}

const NO_HISTORY: Session[] = [];

export function usePriceList(): Loadable<PriceList> {
  const { defaultRate } = useAccount();
  const studios = useStudios();
  const today = useToday();
  // Only estimates use the history, so its absence does not hold up a save.
  const history =
    useSessions({ from: addDays(today, -ESTIMATE_HISTORY_DAYS), to: today }).data ?? NO_HISTORY;
  const prices = useMemo(
    () => studios.data && { studios: studios.data, defaultRate, history },
    [studios.data, defaultRate, history],
  );
  return useWithData(studios, prices);
}
