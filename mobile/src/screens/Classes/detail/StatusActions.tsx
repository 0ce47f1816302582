import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ProblemText } from '../../../components/common/ProblemText';
import { Text } from '../../../components/common/Text';
import { space } from '../../../theme/metrics';
import type { ClassAction } from '../actions/classActions';

const DOUBLE_TAP_MS = 400;

interface Props {
  status: ClassAction;
  cancel: ClassAction | null;
  busy: boolean;
  problem: string | null;
  onTake: (action: ClassAction) => void;
}

export function StatusActions({ status, cancel, busy, problem, onTake }: Props): ReactElement {
  // The button turns into its own undo at once, which the second half of a double tap would press.
  const [isResting, setResting] = useState(false);
  function takeStatus(): void {
    setResting(true);
    setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    onTake(status);
  }

  return (
    <View style={styles.actions}>
      <ProblemText problem={problem} />
      {status.obstacle ? (
        <Text variant="caption" tone="secondary" style={styles.reason}>
          {status.obstacle}
        </Text>
      ) : null}
      <View style={[styles.buttons, isResting && styles.resting]}>
        {cancel && <Button label={cancel.label} kind="outlined" onPress={() => onTake(cancel)} />}
        <Button
          label={status.label}
          kind={status.icon === 'undo' ? 'outlined' : 'main'}
          disabled={status.obstacle !== undefined}
          busy={busy}
          grow
          onPress={takeStatus}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: space.sm },
  resting: { pointerEvents: 'none' },
  reason: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: space.md },
});
