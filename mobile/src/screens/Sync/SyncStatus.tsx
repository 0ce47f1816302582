import { countOf } from '@classbook/core/words';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { discardEdit, retryEdit, useQueuedEdits } from '../../data/edits';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme/metrics';

/** Stays in view, under every screen, while the server has refused a queued edit. */
export function SyncStatus(): ReactNode {
  const refused = useQueuedEdits().filter(({ refusal }) => refusal);
  const [isOpen, setOpen] = useState(false);
  const { run, problem } = useAction();
  const [first] = refused;
  if (!first) return null;

  const decide = (choice: typeof retryEdit): void =>
    void run(() => choice(first).then(() => setOpen(false)));
  return (
    <SafeAreaView edges={['bottom']} style={styles.strip}>
      <Notice
        message={`${countOf(refused.length, 'change needs', 'changes need')} attention`}
        action={{ label: 'Review', onPress: () => setOpen(true) }}
      />
      <Dialog
        visible={isOpen}
        title={first.label}
        onClose={() => setOpen(false)}
        actions={
          <>
            <Button kind="danger" label="Discard" onPress={() => decide(discardEdit)} />
            <Button kind="solid" label="Try again" onPress={() => decide(retryEdit)} />
          </>
        }
      >
        <Text variant="body">{problem ?? first.refusal}</Text>
      </Dialog>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ strip: { padding: space.sm } });
