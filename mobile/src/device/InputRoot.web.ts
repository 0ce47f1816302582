import { useEffect, type ReactNode } from 'react';

const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox]';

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

/**
 * A tap on a control is a click and no more. Before it, a browser would act out a mouse and move
 * the focus, which redraws two controls. A field that has the focus is still left in that way.
 */
function skipMouseOnTouch(): () => void {
  function onPointerDown(event: PointerEvent): void {
    const isOnControl = (event.target as Element).closest(CONTROLS) !== null;
    const isTyping = document.activeElement?.matches('input, textarea');
    if (event.pointerType === 'touch' && isOnControl && !isTyping) event.preventDefault();
  }
  document.addEventListener('pointerdown', onPointerDown, true);
  return () => document.removeEventListener('pointerdown', onPointerDown, true);
}

/** A browser needs neither of a phone's providers. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(dropStrayTaps, []);
  useEffect(skipMouseOnTouch, []);
  return children;
}
