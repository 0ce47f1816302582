import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

export const SectionLabel = memo(function SectionLabel({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.tick, { backgroundColor: colours.accent }]} />
      <Text role="heading" variant="label" tone="secondary" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="faint">
          {detail}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.sm },
  tick: { width: 3, height: 14, borderRadius: 2 },
  title: { flex: 1, letterSpacing: 0.8, textTransform: 'uppercase' },
});
