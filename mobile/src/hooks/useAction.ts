import { startTransition, useRef, useState } from 'react';
import { useReport } from './useReport';

export interface Action {
  /** Resolves to whether it worked. A second press while it runs is ignored. */
  run: (work: () => Promise<unknown>) => Promise<boolean>;
  busy: boolean;
  problem: string | null;
}

export function useAction(): Action {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const report = useReport(({ message }) => setProblem(message));

  async function run(work: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    // Work that ends at once, such as a save on the device, then shows no spinner.
    startTransition(() => setBusy(true));
    setProblem(null);
    try {
      await work();
      return true;
    } catch (error) {
      report(error);
      return false;
    } finally {
      isRunning.current = false;
      startTransition(() => setBusy(false));
    }
  }

  return { run, busy, problem };
}
