import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { layOutHiddenPages, Offstage } from '../components/common/Offstage.web';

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

/** Hides only the tab bar. Each tab hides itself, and hidden twice over would lose its layout. */
function TabsScene({ children }: { children: ReactNode }): ReactElement {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  useFocusEffect(layOutHiddenPages);
  return <div style={{ ...NO_BOX, visibility }}>{children}</div>;
}

/** A browser leaves the other screens beneath the open one, where they would be painted and take focus. */
export function sceneOf({ route, children }: Layout): ReactElement {
  return route.name === 'Tabs' ? <TabsScene>{children}</TabsScene> : <Scene>{children}</Scene>;
}

/** Detached, all five tabs would lose their layout each time that a screen covered them. */
export const SCENE_OPTIONS: StackNavigationOptions = { detachPreviousScreen: false };
