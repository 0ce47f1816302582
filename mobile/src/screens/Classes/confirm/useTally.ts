import { headcountSchema } from '@classbook/core/studios/payRule';
import { useCallback, useMemo, useState } from 'react';
import { optionalTypedCount } from '../../../components/form/typedCount';

/** What the instructor has said about the waiting classes, by id. */
export interface Tally {
  /** Holding the exceptions means that a class which loads later arrives ticked too. */
  unticked: readonly string[];
  typed: Readonly<Record<string, string>>;
  headcounts: ReadonlyMap<string, number>;
  problems: ReadonlyMap<string, string | undefined>;
  tick: (id: string, isTicked: boolean) => void;
  count: (id: string, text: string) => void;
}

export function useTally(): Tally {
  const [unticked, setUnticked] = useState<readonly string[]>([]);
  const [typed, setTyped] = useState<Tally['typed']>({});
  const tick = useCallback<Tally['tick']>(
    (id, isTicked) =>
      setUnticked((ids) => (isTicked ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );
  const count = useCallback<Tally['count']>(
    (id, text) => setTyped((texts) => ({ ...texts, [id]: text })),
    [],
  );
  const read = useMemo(() => {
    const headcounts = new Map<string, number>();
    const problems = new Map<string, string | undefined>();
    for (const [id, text] of Object.entries(typed)) {
      const { data, error } = optionalTypedCount(headcountSchema).safeParse(text);
      if (error) problems.set(id, error.issues[0]?.message);
      else if (data !== null) headcounts.set(id, data);
    }
    return { headcounts, problems };
  }, [typed]);
  return { unticked, typed, ...read, tick, count };
}
