import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const EDGE = 40;
const STEP = 10;
const TICK_MS = 30;

export interface EdgeScroll {
  scroller: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  scrolled: () => number;
  /** Scrolls while the finger, measured from the top of the view, is near an edge. */
  follow: (fingerY: number, onStep: () => void) => void;
  stop: () => void;
}

/** Lets a drag reach times that are off the screen. `floor` is the height hidden by the tab bar. */
export function useEdgeScroll(floor: number, opensAt: number): EdgeScroll {
  const scroller = useRef<ScrollView>(null);
  // A phone does not report the offset that a scroll view starts with.
  const view = useRef({ scrolled: opensAt, height: 0 });
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const direction = useRef(0);

  const stop = (): void => {
    clearInterval(timer.current);
    direction.current = 0;
  };
  useEffect(() => stop, []);

  const follow = (fingerY: number, onStep: () => void): void => {
    const wanted = fingerY < EDGE ? -1 : fingerY > view.current.height - floor - EDGE ? 1 : 0;
    if (wanted === direction.current) return;
    stop();
    if (wanted === 0) return;
    direction.current = wanted;
    timer.current = setInterval(() => {
      const y = Math.max(view.current.scrolled + wanted * STEP, 0);
      scroller.current?.scrollTo({ y, animated: false });
      onStep();
    }, TICK_MS);
  };

  return {
    scroller,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        view.current = {
          scrolled: nativeEvent.contentOffset.y,
          height: nativeEvent.layoutMeasurement.height,
        };
      },
      onLayout: ({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
      },
    },
    scrolled: () => view.current.scrolled,
    follow,
    stop,
  };
}
