import { Animated } from 'react-native';

/** Paper always asks for the native driver, and a browser would warn on the console that it has none. */
export function settleNativeDriver(): void {
  const { timing } = Animated;
  const timingInScript: typeof timing = (value, config) =>
    timing(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing: timingInScript });
}
