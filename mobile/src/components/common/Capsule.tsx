import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '../../theme/contrast';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

const INKS = {
  accent: 'accentText',
  paid: 'paid',
  neutral: 'secondary',
  alert: 'destructive',
  owed: 'owed',
} as const;

export type CapsuleTone = keyof typeof INKS;

export const Capsule = memo(function Capsule({
  label,
  tone,
}: {
  label: string;
  tone: CapsuleTone;
}): ReactElement {
  const { colours } = useTheme();
  const ink = INKS[tone];
  return (
    <View style={[styles.capsule, { backgroundColor: tint(colours[ink], 0.11) }]}>
      <Text variant="label" tone={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  capsule: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.button,
  },
  label: { fontSize: 11, lineHeight: 16 },
});
