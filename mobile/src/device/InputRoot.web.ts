import { useEffect, type ReactNode } from 'react';
import { isTyping } from './isTyping.web';

const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox]';
/** Less than any control takes to answer a hold. */
const HOLD_MS = 200;

const controlOf = ({ target }: Event): Element | null => (target as Element).closest(CONTROLS);

const mouse = matchMedia('(any-hover: hover)');
let lastPressed: Element | null = null;
let touchedAt = 0;

/** A browser closes a screen at once, so a double tap on Save would also press what lay beneath. */
function dropSecondTap(event: MouseEvent): void {
  if (event.detail > 1 && lastPressed?.isConnected === false) return event.stopPropagation();
  lastPressed = (event.target as Element).closest('[role=button]');
}

/** A hold may open a sheet or a screen, and lifting the finger must not then tap that. */
function dropTapAfterHold(event: TouchEvent): void {
  const control = controlOf(event);
  if (!control || !event.cancelable || event.timeStamp - touchedAt < HOLD_MS) return;
  const dialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const isCovered = dialog ? !dialog.contains(control) : control.closest('[aria-hidden=true]');
  if (isCovered) event.preventDefault();
}

/**
 * Before a tap's click, a browser would act out a mouse and move the focus, which redraws two
 * controls. That is kept to leave a field that she is typing in, and beside a real mouse, whose
 * next hold react-native-web would otherwise take for the acted one.
 */
function skipMouseOnTouch(event: PointerEvent): void {
  if (event.pointerType !== 'touch' || mouse.matches || isTyping()) return;
  if (controlOf(event)) event.preventDefault();
}

/** A browser needs neither of a phone's providers, only to treat taps as a phone does. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('pointerdown', skipMouseOnTouch, options);
    document.addEventListener('pointerdown', ({ timeStamp }) => (touchedAt = timeStamp), options);
    document.addEventListener('touchend', dropTapAfterHold, options);
    document.addEventListener('click', dropSecondTap, options);
    return () => listening.abort();
  }, []);
  return children;
}
