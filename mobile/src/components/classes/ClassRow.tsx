import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIVATE_COLOUR } from '../../theme/contrast';
import { space } from '../../theme/metrics';
import { Capsule } from '../common/Capsule';
import { EdgeRow } from '../common/EdgeRow';
import { Text } from '../common/Text';
import { describeClass, type ClassSetting } from './describeClass';
import { StatusCapsule } from './StatusCapsule';

interface Props extends ClassSetting {
  session: Session;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ClassRow({ session, onPress, onLongPress, ...setting }: Props): ReactElement {
  const { studio, now } = setting;
  const { facts, place, badge, pending, spoken } = describeClass(session, setting);
  return (
    <EdgeRow
      colour={studio?.colour ?? PRIVATE_COLOUR}
      label={spoken}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <View style={styles.line}>
        <Text
          variant="heading"
          numberOfLines={2}
          style={[styles.words, session.status === 'cancelled' && styles.struck]}
        >
          {session.title}
        </Text>
        <StatusCapsule session={session} now={now} />
      </View>
      <Text variant="caption" tone="secondary">
        {facts}
      </Text>
      <View style={styles.line}>
        <Text variant="caption" tone="faint" numberOfLines={1} style={styles.words}>
          {place}
        </Text>
        {badge && <Capsule label={badge} tone="neutral" />}
        {pending && <Capsule label={pending} tone="owed" />}
      </View>
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
