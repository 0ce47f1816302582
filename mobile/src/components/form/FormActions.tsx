import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface Props {
  saveLabel: string;
  /** A failure that belongs to no one field. It sits by the button, so it is always in view. */
  problem: string | undefined;
  busy: boolean;
  onSave: () => void;
  onCancel: () => void;
}

/** An editor's pinned footer. */
export function FormActions({ saveLabel, problem, busy, onSave, onCancel }: Props): ReactElement {
  return (
    <View style={styles.footer}>
      {problem ? (
        <Text variant="caption" tone="destructive" role="alert">
          {problem}
        </Text>
      ) : null}
      <View style={styles.buttons}>
        <Button label="Cancel" kind="text" onPress={onCancel} />
        <Button label={saveLabel} kind="main" grow busy={busy} onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.md },
});
