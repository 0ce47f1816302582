import { describePay } from '@classbook/core/studios/payWords';
import { payOn, type Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { initialsOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capsule } from '../../components/common/Capsule';
import { EdgeRow } from '../../components/common/EdgeRow';
import { Text } from '../../components/common/Text';
import { inkOn } from '../../theme/contrast';
import { space } from '../../theme/metrics';

interface Props {
  studio: Studio;
  currency: string;
  today: Day;
  isPending: boolean;
  onPress?: () => void;
}

export function StudioRow({ studio, currency, today, isPending, onPress }: Props): ReactElement {
  const { name, colour, billingName, billingEmail, archived } = studio;
  const rate = describePay(payOn(studio, today), currency);
  const contact = [billingName, billingEmail].filter(Boolean).join(' · ') || 'No billing contact';
  const status = isPending ? 'Pending sync' : archived ? 'Archived' : null;

  return (
    <EdgeRow
      colour={colour}
      label={[name, rate, contact, status].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={[styles.disc, { backgroundColor: colour }]}>
          <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color: inkOn(colour) }}>
            {initialsOf(name)}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={onPress && 2}>
            {name}
          </Text>
          <Text variant="body" tone="secondary">
            {rate}
          </Text>
          <Text variant="caption" tone="faint" numberOfLines={1}>
            {contact}
          </Text>
          {status && (
            <View style={styles.status}>
              <Capsule label={status} tone={isPending ? 'owed' : 'neutral'} />
            </View>
          )}
        </View>
      </View>
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
  status: { alignSelf: 'flex-start', marginTop: 2 },
});
