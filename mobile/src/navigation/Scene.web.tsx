import { useEffect, useRef, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import { Offstage } from '../components/common/Offstage.web';
import { isTyping } from '../device/isTyping.web';

interface Props {
  isInFront: boolean;
  children: ReactNode;
}

/** One of a pile of screens. Once uncovered, it gives the focus back to the control that had it. */
export function Scene({ isInFront, children }: Props): ReactElement {
  const lastFocused = useRef<HTMLElement | null>(null);
  // Only what a key reached: focusing a field again would raise a touch screen's keyboard.
  const remember = (target: HTMLElement): void => {
    lastFocused.current = target.matches(':focus-visible:not(input, textarea)') ? target : null;
  };

  useEffect(() => {
    const isOnTabBar = document.activeElement?.matches('[role=tab]');
    if (isInFront && !isOnTabBar) lastFocused.current?.focus({ preventScroll: true });
    // A caret left by a closed field has the browser search the hidden screens on every change.
    if (!isTyping()) getSelection()?.removeAllRanges();
  }, [isInFront]);

  return (
    <div
      aria-hidden={!isInFront}
      style={isInFront ? IN_FRONT : BEHIND}
      onFocus={({ target }) => remember(target)}
    >
      <Offstage isHidden={!isInFront}>{children}</Offstage>
    </div>
  );
}

const BEHIND: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', zIndex: 0 };
const IN_FRONT: CSSProperties = { ...BEHIND, zIndex: 1 };
