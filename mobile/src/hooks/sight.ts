import { createContext, useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** Whether a part of a screen is showing. A store, so that showing the part redraws none of it. */
export type Sight = StoreApi<boolean>;

export const SightContext = createContext<Sight>(createStore(() => true));

export function useSightOf(isShown: boolean): Sight {
  const [sight] = useState(() => createStore(() => isShown));
  useLayoutEffect(() => sight.setState(isShown, true), [sight, isShown]);
  return sight;
}
