import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export function FirstClass(): ReactElement {
  return <EmptyState icon="schedule" title="Add your first class" hint="Tap + to begin." />;
}

/** Lies over an empty view and lets taps through to it. */
export function FirstClassCard(): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colours.card, borderColor: colours.outline }]}>
      <FirstClass />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: '42%',
    left: space.xxl + space.lg,
    right: space.xxl + space.lg,
    borderWidth: 1,
    borderRadius: radius.banner,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)',
    pointerEvents: 'none',
  },
});
