import { useEffect } from 'react';

/** Long enough for a frame and a touch to get in between. */
const STEP_MS = 20;

/** Runs each step in a pause of its own, for work that a later tap would otherwise wait for. */
export function useRunAhead(steps: readonly (() => unknown)[] | undefined): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    (function runFrom(index: number): void {
      const step = steps?.[index];
      if (!step) return;
      timer = setTimeout(() => {
        step();
        runFrom(index + 1);
      }, STEP_MS);
    })(0);
    return () => clearTimeout(timer);
  }, [steps]);
}
