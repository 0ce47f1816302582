import { describeZoneGap } from '@classbook/core/time/zoneGap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/account';
import { deviceZone, useNow } from '../../device/clock';
import { radius } from '../../theme/metrics';
import { ZoneBanner } from './ZoneBanner';

/** The calendar's banner about time zones, shaped for a page of cards. */
export function AwayBanner(): ReactNode {
  const [now, zone] = [useNow(), deviceZone()];
  if (describeZoneGap(zone, useAccount().timeZone, now) === null) return null;
  return (
    <View style={styles.frame}>
      <ZoneBanner zone={zone} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.button, overflow: 'hidden' } });
