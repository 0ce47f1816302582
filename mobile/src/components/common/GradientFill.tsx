import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/** Fills its parent, which clips it, with the accent gradient. */
export const GradientFill = memo(function GradientFill({
  opacity = 1,
}: {
  opacity?: number;
}): ReactElement {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
});
