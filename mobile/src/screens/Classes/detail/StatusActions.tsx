import type { Session } from '@classbook/core/sessions/session';
import type { Instant } from '@classbook/core/time/days';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useNow } from '../../../device/clock';
import { useAction } from '../../../hooks/useAction';
import { space } from '../../../theme/metrics';
import { saveStatus } from '../saveStatus';
import { CancelDialog } from '../CancelDialog';

const NEXT_STEPS = {
  scheduled: { label: 'Mark taught', status: 'taught', kind: 'main' },
  taught: { label: 'Undo taught', status: 'scheduled', kind: 'outlined' },
  cancelled: { label: 'Restore class', status: 'scheduled', kind: 'outlined' },
} as const;

/** Why the next step cannot be taken, if it cannot. */
function obstacleTo(
  { status, start, invoiceId, rateSource }: Session,
  now: Instant,
): string | null {
  if (status === 'taught' && invoiceId !== null)
    return 'This class is on an invoice, so it cannot go back to scheduled.';
  if (status !== 'scheduled') return null;
  if (start > now) return 'You can mark this class taught once it starts.';
  return rateSource === 'estimate'
    ? 'Its rate is an estimate. Edit the class to give the real one first.'
    : null;
}

export function StatusActions({ session }: { session: Session }): ReactElement {
  const [isCancelling, setIsCancelling] = useState(false);
  const { run, busy, problem } = useAction();
  const obstacle = obstacleTo(session, useNow());
  const next = NEXT_STEPS[session.status];
  return (
    <View style={styles.actions}>
      {problem && <Notice message={problem} />}
      {obstacle && (
        <Text variant="caption" tone="secondary" style={styles.reason}>
          {obstacle}
        </Text>
      )}
      <View style={styles.buttons}>
        {session.status !== 'cancelled' && (
          <Button label="Cancel class" kind="outlined" onPress={() => setIsCancelling(true)} />
        )}
        <Button
          label={next.label}
          kind={next.kind}
          disabled={obstacle !== null}
          busy={busy}
          grow
          onPress={() => run(() => saveStatus([session], next.status))}
        />
      </View>
      {isCancelling && <CancelDialog sessions={[session]} onClose={() => setIsCancelling(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: space.sm },
  reason: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: space.md },
});
