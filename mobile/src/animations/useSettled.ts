import { startTransition, useEffect, useState } from 'react';
import { SLIDE_MS } from './SlideIn';

/** Follows a value once the screen has drawn it and stopped moving, for work that can wait. */
export function useSettled<Value>(value: Value): Value | null {
  const [settled, setSettled] = useState<Value | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
