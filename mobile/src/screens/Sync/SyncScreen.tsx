import { countOf } from '@classbook/core/words';
import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { retrySync, useSyncProblem } from '../../data/connection';
import { useQueuedEdits } from '../../data/edits';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { RefusedEdit } from './RefusedEdit';
import { useIsReviewing, useSyncSummary, type SyncSummary } from './useSyncSummary';
import { recordsIn, useWording } from './wording';

const HELP =
  'Changes to classes, studios and time off are saved on this device first, and sent when there ' +
  'is a connection. If two devices change the same detail, you choose which to keep.';

const HINTS: Record<SyncSummary['kind'], string> = {
  attention: 'Left out of your schedule until you decide.',
  offline: 'Carry on as usual. Changes are safe on this device, and sync when you reconnect.',
  failing: 'Changes are safe on this device, and Classbook will keep trying.',
  syncing: 'They are safe on this device meanwhile.',
  synced: 'Your schedule is saved on this device too, for when there is no signal.',
};

const MAX_REFUSED_SHOWN = 10;
const MAX_WAITING_SHOWN = 30;

function standInForStrip(): () => void {
  useIsReviewing.setState(true, true);
  return () => useIsReviewing.setState(false, true);
}

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const { colours } = useTheme();
  const { kind, icon, headline } = useSyncSummary();
  const problem = useSyncProblem();
  const { run, busy } = useAction();
  useFocusEffect(standInForStrip);
  const wording = useWording();
  const queued = useQueuedEdits();
  const refused = queued.filter(({ refusal }) => refusal);
  const waiting = queued.filter(({ refusal }) => !refusal);
  const ink =
    kind === 'attention' ? colours.owed : kind === 'synced' ? colours.positive : colours.secondary;

  return (
    <Screen
      title="Sync"
      help={HELP}
      onBack={navigation.goBack}
      onRefresh={retrySync}
      footer={
        <Button
          grow
          kind="outlined"
          label="Sync now"
          busy={busy}
          onPress={() => void run(retrySync)}
        />
      }
    >
      <View style={styles.summary}>
        <Icon name={icon} size={32} weight="duotone" colour={ink} />
        <View style={styles.words}>
          <Text variant="heading">{headline}</Text>
          <Text variant="caption" tone="secondary">
            {kind === 'failing' ? `${problem} ${HINTS.failing}` : HINTS[kind]}
          </Text>
        </View>
      </View>
      {refused.slice(0, MAX_REFUSED_SHOWN).map((command) => (
        <RefusedEdit key={command.id} command={command} wording={wording} />
      ))}
      {waiting.length > 0 && (
        <>
          <SectionLabel title="Waiting to sync" />
          <Card>
            {waiting.slice(0, MAX_WAITING_SHOWN).map(({ id, label, edit }) => (
              <View key={id}>
                <Text>{label}</Text>
                <Text variant="caption" tone="secondary">
                  {recordsIn(edit, wording)}
                </Text>
              </View>
            ))}
            {waiting.length > MAX_WAITING_SHOWN && (
              <Text tone="secondary">
                and {countOf(waiting.length - MAX_WAITING_SHOWN, 'more change')}
              </Text>
            )}
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1, gap: 2 },
});
