import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tint } from '../../theme/contrast';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from './Card';

export function HeadlineCard({ children }: { children: ReactNode }): ReactElement {
  const { colours, isDark } = useTheme();
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[tint(colours.accent, isDark ? 0.5 : 0.24), tint(colours.accent, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: 20, borderRadius: radius.banner, overflow: 'hidden' },
});
