import { useMemo, useState } from 'react';

export interface Ticks {
  has: (id: string) => boolean;
  set: (ids: readonly string[], isTicked: boolean) => void;
}

/** Everything starts ticked, also whatever arrives later, so that nothing is missed by default. */
export function useTicks(): Ticks {
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  return useMemo(
    () => ({
      has: (id) => !unticked.has(id),
      set: (ids, isTicked) =>
        setUnticked((before) => {
          const after = new Set(before);
          for (const id of ids) {
            if (isTicked) after.delete(id);
            else after.add(id);
          }
          return after;
        }),
    }),
    [unticked],
  );
}
