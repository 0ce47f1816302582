import { useRef, useState } from 'react';
import { describeProblem } from '../../../data/problems';

interface Batch {
  /** "2 of 5" while it runs. */
  progress: string | null;
  /** Resolves to the reason for each item that failed, or to null if a batch is already running. */
  runEach: <Item>(
    items: readonly Item[],
    work: (item: Item) => Promise<unknown>,
  ) => Promise<Map<Item, string> | null>;
}

/** Works through items in turn. One failure does not stop the others. */
export function useBatch(): Batch {
  const isRunning = useRef(false);
  const [progress, setProgress] = useState<string | null>(null);
  return {
    progress,
    async runEach(items, work) {
      if (isRunning.current) return null;
      isRunning.current = true;
      const failures = new Map();
      for (const [index, item] of items.entries()) {
        setProgress(`${index + 1} of ${items.length}`);
        await work(item).catch((error) => failures.set(item, describeProblem(error).message));
      }
      isRunning.current = false;
      setProgress(null);
      return failures;
    },
  };
}
