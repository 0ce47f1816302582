import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Offstage } from '../components/common/Offstage.web';

interface Layout {
  route: { name: string };
  children: ReactElement;
}

const NO_BOX = { display: 'contents' };

/** Once uncovered, it gives the focus back to the control that had it. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  const lastFocused = useRef<HTMLElement | null>(null);
  // Only what a key reached: focusing a field again would raise a touch screen's keyboard.
  const remember = (target: HTMLElement): void => {
    lastFocused.current = target.matches(':focus-visible:not(input, textarea)') ? target : null;
  };

  useEffect(() => {
    if (!isInFront || !lastFocused.current) return;
    // After the navigator has shown the screen, since what is hidden cannot take the focus.
    const shown = requestAnimationFrame(() => {
      const isOnTabBar = document.activeElement?.matches('[role=tab]');
      if (!isOnTabBar) lastFocused.current?.focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(shown);
  }, [isInFront]);

  useEffect(() => {
    // A caret left by a closed field has the browser search the hidden screens on every change.
    if (!document.activeElement?.matches('input, textarea')) getSelection()?.removeAllRanges();
  }, [isInFront]);

  return (
    <div style={NO_BOX} onFocus={({ target }) => remember(target)}>
      <Offstage isHidden={!isInFront}>{children}</Offstage>
    </div>
  );
}

/** A browser leaves the other tabs beneath the open one, where they would be painted and take focus. */
export function sceneOf({ route, children }: Layout): ReactElement {
  // Each tab hides itself. Hidden twice over, it would lose its layout.
  return route.name === 'Tabs' ? children : <Scene>{children}</Scene>;
}
