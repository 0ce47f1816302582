import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Asks before the screen is left, by any route, while it holds unsaved changes. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setHeld(data.action));

  const stay = (): void => setHeld(null);
  const leave = (): void => {
    setHeld(null);
    if (held) navigation.dispatch(held);
  };

  return (
    <Dialog
      visible={held !== null}
      title="Discard your changes?"
      onClose={stay}
      actions={
        <>
          <Button kind="text" label="Keep editing" onPress={stay} />
          <Button kind="danger" label="Discard" onPress={leave} />
        </>
      }
    >
      <Text tone="secondary">What you typed has not been saved.</Text>
    </Dialog>
  );
}
