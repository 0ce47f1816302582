import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { Loaded } from '../components/common/Loaded';
import type { LATER_PARTS } from './laterParts';
import { loadLaterParts } from './loadLaterParts';

type Parts = typeof LATER_PARTS;
type Part<Name extends keyof Parts> = ReturnType<Parts[Name]>;

const useLater = create<{ data: Parts | undefined; problem: string | null }>(() => ({
  data: undefined,
  problem: null,
}));

/** Gives undefined if they cannot be had. */
export async function fetchLaterParts(): Promise<Parts | undefined> {
  if (useLater.getState().data) return useLater.getState().data;
  await loadLaterParts().then(
    (data) => useLater.setState({ data, problem: null }),
    () =>
      useLater.setState({ problem: 'This part of Classbook needs a connection the first time.' }),
  );
  return useLater.getState().data;
}

const standIns = new Map<keyof Parts, ComponentType>();

/** Stands in for a part that a browser downloads after its first screen. */
export function later<Name extends keyof Parts>(name: Name): Part<Name> {
  function StandIn(props: object): ReactElement {
    const state = useLater();
    useEffect(() => void fetchLaterParts(), []);
    if (!state.data)
      return <Loaded state={{ ...state, retry: fetchLaterParts }}>{() => null}</Loaded>;
    const Component = state.data[name]() as ComponentType;
    return <Component {...props} />;
  }
  if (!standIns.has(name)) standIns.set(name, StandIn);
  return standIns.get(name) as Part<Name>;
}
