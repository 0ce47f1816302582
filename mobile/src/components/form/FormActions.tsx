import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface Props {
  saveLabel: string;
  errors: FieldErrors;
  busy: boolean;
  onSave: () => void;
  onCancel: () => void;
}

/** An editor's pinned footer, which says when a save has failed even if the cause is out of view. */
export function FormActions({ saveLabel, errors, busy, onSave, onCancel }: Props): ReactElement {
  const hasErrors = Object.keys(errors).length > 0;
  const problem = errors.root?.message ?? (hasErrors && 'Not saved. Check what is marked in red.');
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
