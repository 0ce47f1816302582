import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusCapsule } from '../../../components/classes/StatusCapsule';
import { Capsule } from '../../../components/common/Capsule';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { usePendingIds } from '../../../data/edits';
import { useNow } from '../../../device/clock';
import { PRIVATE_COLOUR } from '../../../theme/contrast';
import { space } from '../../../theme/metrics';
import { TYPE_NAMES } from '../classWords';

interface Props {
  session: Session;
  studio: Studio | undefined;
}

export function ClassHeading({ session, studio }: Props): ReactElement {
  const now = useNow();
  const isPending = usePendingIds().has(session.id);
  return (
    <Card style={[styles.card, { borderLeftColor: studio?.colour ?? PRIVATE_COLOUR }]}>
      <Text variant="title">{session.title}</Text>
      <View style={styles.capsules}>
        <Capsule label={TYPE_NAMES[session.type]} tone="neutral" />
        <StatusCapsule session={session} now={now} />
        {isPending && <Capsule label="Pending sync" tone="owed" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, borderLeftWidth: 4 },
  capsules: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
