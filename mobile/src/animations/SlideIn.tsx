import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export const SLIDE_MS = 180;
const DISTANCE = 24;
const EASE_OUT = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

/** The side that new content comes from: −1 is left or above, 1 is right or below. */
export interface Arrival {
  x: number;
  y: number;
}

interface Props {
  /** Each new object plays the motion once. */
  arrival: Arrival | null;
  children: ReactNode;
}

/** Content is readable from the first frame, so the motion never delays it. */
export function SlideIn({ arrival, children }: Props): ReactElement {
  const isStill = useReducedMotion();
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useLayoutEffect(() => {
    if (!arrival || isStill) return;
    x.set(arrival.x * DISTANCE);
    y.set((arrival.y * DISTANCE) / 2);
    x.set(withTiming(0, EASE_OUT));
    y.set(withTiming(0, EASE_OUT));
  }, [arrival, isStill, x, y]);

  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  return (
    <Animated.View testID="slide-in" style={[styles.fill, motion]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
