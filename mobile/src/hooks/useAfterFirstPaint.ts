import { useDeferredValue } from 'react';

/** False on a screen's first render, so that what is below the fold does not hold up the rest. */
export function useAfterFirstPaint(): boolean {
  return useDeferredValue(true, false);
}
