import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A browser scrolls under a dragging finger unless a listener set before the touch refuses. */
export function useScrollBrake(scroller: RefObject<ScrollView | null>, isOn: () => boolean): void {
  const brake = useEffectEvent((event: TouchEvent) => {
    if (isOn() && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const element: HTMLElement | undefined = scroller.current?.getScrollableNode();
    element?.addEventListener('touchmove', brake, { passive: false });
    return () => element?.removeEventListener('touchmove', brake);
  }, [scroller]);
}
