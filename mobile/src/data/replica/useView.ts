import type { Month } from '@classbook/core/edits/months';
import type { Session } from '@classbook/core/sessions/session';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  useSyncExternalStore,
} from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SightContext } from '../../hooks/sight';
import type { Loadable } from '../../loadable';
import { loadProblemOf } from '../problems';
import { replica } from './current';
import { cancelRedraw, redrawWhenIdle } from './idleRedraws';
import { catchUp, useSyncState } from './syncing';
import type { View } from './view';

/**
 * A part of the schedule, which renders again only when that part changes. What is out of sight
 * catches up when the app is idle, or at the latest as it comes back.
 */
export function useView<Part>(select: (view: View) => Part): Part {
  const screen = useContext(NavigationContext);
  const sight = useContext(SightContext);
  const source = replica();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const isBehind = useRef<() => boolean>(() => false);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const catchUpUnseen = (): void => void (isBehind.current() && redraw());
      const hear = (): void =>
        screen?.isFocused() !== false && sight.getState()
          ? onChange()
          : redrawWhenIdle(catchUpUnseen);
      const stops = [
        source.subscribe(hear),
        sight.subscribe((isShown) => isShown && onChange()),
        screen?.addListener('focus', hear),
        () => cancelRedraw(catchUpUnseen),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [source, screen, sight],
  );
  const selectStably = useShallow(select);
  const part = useSyncExternalStore(subscribe, () => selectStably(source.view()));
  useEffect(() => {
    isBehind.current = () => selectStably(source.view()) !== part;
  });
  return part;
}

/** Keeps the previous list for as long as it has the same items. */
export function useSameItems<List>(list: List): List {
  return useShallow((items: List) => items)(list);
}

/** Data that the sync supplies. Its failure is a problem only for what the device lacks. */
export function useSynced<Data>(data: Data | undefined, isLacking: boolean): Loadable<Data> {
  const problem = useSyncState(({ error }) => (isLacking ? loadProblemOf(error, false) : null));
  return useMemo(() => ({ data, problem, retry: catchUp }), [data, problem]);
}

/** The classes of some months, in order: from memory, else the disk, else the server. */
export function useMonths(monthsOf: (view: View) => readonly Month[]): Loadable<Session[]> {
  const months = useView(monthsOf);
  const lists = useView(({ sessionsIn, head }) => (head ? months.map(sessionsIn) : [undefined]));
  const isLacking = useView(({ lacks, head }) => !head || months.some(lacks));
  const sessions = useMemo(
    () =>
      lists.every((list) => list !== undefined) ? ([] as Session[]).concat(...lists) : undefined,
    [lists],
  );
  const isComplete = sessions !== undefined;

  useEffect(() => replica().watch(months), [months]);
  useEffect(() => {
    if (isComplete) return;
    void (isLacking ? catchUp() : replica().read(months));
  }, [months, isComplete, isLacking]);
  return useSynced(sessions, isLacking);
}

/** The same load, with data derived from its own. */
export function useWithData<Data>(
  { problem, retry }: Loadable<unknown>,
  data: Data | undefined,
): Loadable<Data> {
  return useMemo(() => ({ data, problem, retry }), [data, problem, retry]);
}
