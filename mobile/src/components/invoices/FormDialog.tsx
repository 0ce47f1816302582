import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ProblemText } from '../common/ProblemText';
import { Text } from '../common/Text';

interface Props {
  title: string;
  form: { isDirty: boolean; isSubmitting: boolean; errors: { root?: { message?: string } } };
  submitLabel: string;
  onSubmit: () => Promise<void>;

  onClose: () => void;
  children: ReactNode;
}

/** A short form. It stays open while saving, and asks before dropping what was typed. */
export function FormDialog({
  title,
  form: { isDirty, isSubmitting, errors },
  submitLabel,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);

  function leave(): void {
    if (isSubmitting) return;
    if (isDirty) setAsking(true);
    else onClose();
  }

  const question = (
    <>
      <Text role="alert" variant="label" style={styles.wide}>
        Discard what you typed?
      </Text>
      <Button kind="text" label="Keep editing" onPress={() => setAsking(false)} />
      <Button kind="danger" label="Discard" onPress={onClose} />
    </>
  );
  const actions = (
    <>
      {errors.root?.message ? (
        <View style={styles.wide}>
          <ProblemText problem={errors.root.message} />
        </View>
      ) : null}
      <Button kind="text" label="Cancel" onPress={leave} />
      <Button
        kind="solid"
        label={submitLabel}
        busy={isSubmitting}
        onPress={() => void onSubmit()}
      />
    </>
  );
  return (
    <Dialog visible title={title} onClose={leave} actions={isAsking ? question : actions}>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%' },
});
