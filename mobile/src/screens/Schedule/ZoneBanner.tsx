import type { Instant } from '@classbook/core/time/days';
import { describeZoneGap } from '@classbook/core/time/zoneGap';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { tint } from '../../theme/contrast';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface Props {
  zone: string;
  now: Instant;
}

/** Says so while the device is in another zone than the instructor's home. */
export const ZoneBanner = memo(function ZoneBanner({ zone, now }: Props): ReactElement | null {
  const { colours } = useTheme();
  const gap = describeZoneGap(zone, useAccount().timeZone, now);
  if (gap === null) return null;
  return (
    <Text
      role="status"
      variant="caption"
      style={[styles.banner, { backgroundColor: tint(colours.owed, 0.14) }]}
    >
      {gap}
    </Text>
  );
});

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.lg, paddingVertical: 6 } });
