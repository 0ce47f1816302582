import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** On a phone, the scroll view's `contentOffset` already does this. */
export function useOpeningOffset(_scroller: RefObject<ScrollView | null>, _y: number): void {}
