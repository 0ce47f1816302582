import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** On a phone, an active gesture already keeps the scroll views around it still. */
export function useScrollBrake(
  _scroller: RefObject<ScrollView | null>,
  _isOn: () => boolean,
): void {}
