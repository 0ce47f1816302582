import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colours.card, borderColor: colours.outline }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.panel,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.06)',
  },
});
