import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

const keyOf = (name: string): string => `classbook.place.${name}`;

/** Once a screen has opened in this page, what it kept before the reload is out of date. */
const opened = new Set<string>();

function recall<Place>(name: string): Place | undefined {
  const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (arrival?.type === 'navigate' || opened.has(name)) return undefined;
  const kept = sessionStorage.getItem(keyOf(name));
  return kept === null ? undefined : (JSON.parse(kept) as Place);
}

/** Comes back after a reload. It is kept out of the address, since each change there redraws every navigator. */
export function usePlaceState<Place>(
  name: string,
  first: Place | (() => Place),
): [Place, Dispatch<SetStateAction<Place>>] {
  const [place, setPlace] = useState(
    () => recall<Place>(name) ?? (first instanceof Function ? first() : first),
  );
  useEffect(() => {
    opened.add(name);
    try {
      sessionStorage.setItem(keyOf(name), JSON.stringify(place));
    } catch {
      // With storage full, a reload starts the screen afresh.
    }
  }, [name, place]);
  return [place, setPlace];
}
