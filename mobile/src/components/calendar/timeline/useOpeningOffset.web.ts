import { useLayoutEffect, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Stands in for `contentOffset`, which react-native-web ignores. */
export function useOpeningOffset(scroller: RefObject<ScrollView | null>, y: number): void {
  useLayoutEffect(() => {
    if (y > 0) scroller.current?.scrollTo({ y, animated: false });
  }, [scroller, y]);
}
