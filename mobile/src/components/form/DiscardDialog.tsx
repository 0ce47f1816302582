import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Text } from '../common/Text';

interface Props {
  visible: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ visible, onKeep, onDiscard }: Props): ReactElement {
  return (
    <Dialog
      visible={visible}
      title="Discard your changes?"
      onClose={onKeep}
      actions={
        <>
          <Button label="Keep editing" kind="text" onPress={onKeep} />
          <Button label="Discard" kind="danger" onPress={onDiscard} />
        </>
      }
    >
      <Text variant="body" tone="secondary">
        What you have entered here has not been saved.
      </Text>
    </Dialog>
  );
}
