import { groupByDay } from '@classbook/core/calendar/days';
import { filterSessions } from '@classbook/core/calendar/filter';
import { piecesIn, type Piece } from '@classbook/core/calendar/pieces';
import type { Session } from '@classbook/core/sessions/session';
import { addDays, type Day } from '@classbook/core/time/days';
import type { DayRange } from '@classbook/core/time/periods';
import { useMemo } from 'react';
import { useSessions } from '../../data/sessions';
import type { Loadable } from '../../loadable';
import { useCalendar } from './calendarContext';

/** The classes that start on these days and pass the legend's filter. */
export function useShownSessions(range: DayRange): Loadable<Session[]> {
  const { filter } = useCalendar();
  const { data, ...state } = useSessions(range);
  return { ...state, data: useMemo(() => data && filterSessions(data, filter), [data, filter]) };
}

export function useSessionsByDay(range: DayRange): Loadable<Map<Day, Session[]>> {
  const { zone } = useCalendar().lens;
  const { data, ...state } = useShownSessions(range);
  return { ...state, data: useMemo(() => data && groupByDay(data, zone), [data, zone]) };
}

/** Reads the day before as well, whose last class may run past midnight. */
export function usePieces({ from, to }: DayRange): Loadable<Piece[]> {
  const { zone } = useCalendar().lens;
  const { data, ...state } = useShownSessions({ from: addDays(from, -1), to });
  return {
    ...state,
    data: useMemo(() => data && piecesIn({ from, to }, data, zone), [data, from, to, zone]),
  };
}
