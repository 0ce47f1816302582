import { startTransition } from 'react';

/** Long enough for the screen in front to show a change first. */
const PAUSE_MS = 150;

const waiting = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Runs all that are waiting together once changes have paused, in a drawing that gives way to a touch. */
export function redrawWhenIdle(redraw: () => void): void {
  waiting.add(redraw);
  clearTimeout(timer);
  timer = setTimeout(() => {
    const due = [...waiting];
    waiting.clear();
    due.forEach((each) => startTransition(each));
  }, PAUSE_MS);
}

export function cancelRedraw(redraw: () => void): void {
  waiting.delete(redraw);
  if (waiting.size === 0) clearTimeout(timer);
}
