import type { ReactElement, ReactNode } from 'react';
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
  /** One line on what saving will do, shown while nothing is wrong. */
  summary?: ReactNode;
}

/** An editor's pinned footer, which says when a save has failed even if the cause is out of view. */
export function FormActions({
  saveLabel,
  errors,
  busy,
  onSave,
  onCancel,
  summary,
}: Props): ReactElement {
  const hasErrors = Object.keys(errors).length > 0;
  const problem = errors.root?.message ?? (hasErrors && 'Not saved. Check what is marked in red.');
  return (
    <View style={styles.footer}>
      {problem ? (
        <Text variant="caption" tone="destructive" role="alert">
          {problem}
        </Text>
      ) : (
        summary
      )}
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
