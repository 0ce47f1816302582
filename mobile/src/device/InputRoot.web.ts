import { useEffect, type ReactNode } from 'react';

/** A browser closes a screen at once, so a double tap on Save would also press what lay beneath. */
function dropStrayTaps(): () => void {
  let pressed: Element | null = null;
  function onClick(event: MouseEvent): void {
    if (event.detail > 1 && pressed?.isConnected === false) return event.stopPropagation();
    pressed = (event.target as Element).closest('[role=button]');
  }
  document.addEventListener('click', onClick, true);
  return () => document.removeEventListener('click', onClick, true);
}

/** A browser needs neither of a phone's providers. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(dropStrayTaps, []);
  return children;
}
