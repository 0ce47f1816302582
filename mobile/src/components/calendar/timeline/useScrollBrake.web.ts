import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * A browser scrolls under a dragging finger, and clicks on whatever has opened beneath it when it
 * lifts, unless listeners set before the touch refuse.
 */
export function useScrollBrake(scroller: RefObject<ScrollView | null>, isOn: () => boolean): void {
  const isBraking = useEffectEvent(isOn);
  useEffect(() => {
    const element: HTMLElement | undefined = scroller.current?.getScrollableNode();
    const listening = new AbortController();
    const options = { passive: false, capture: true, signal: listening.signal };
    const refuse = (event: Event, isRefused: boolean): void => {
      if (isRefused && event.cancelable) event.preventDefault();
    };
    // The gesture ends at pointerup, which comes before touchend.
    let wasBraking = false;
    element?.addEventListener('pointerup', () => (wasBraking = isBraking()), options);
    element?.addEventListener('touchmove', (event) => refuse(event, isBraking()), options);
    element?.addEventListener('touchend', (event) => refuse(event, wasBraking), options);
    return () => listening.abort();
  }, [scroller]);
}
