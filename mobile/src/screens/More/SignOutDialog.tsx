import { countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { signOut } from '../../data/auth';
import { useQueuedEdits } from '../../data/edits';
import { useAction } from '../../hooks/useAction';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const queued = useQueuedEdits().length;
  const { run, busy, problem } = useAction();
  const leave = (discardEdits: boolean): void => void run(() => signOut({ discardEdits }));
  return (
    <Dialog
      visible
      title="Sign out?"
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label="Cancel" onPress={onClose} />
          {queued > 0 && (
            <Button
              kind="danger"
              label="Discard and sign out"
              disabled={busy}
              onPress={() => leave(true)}
            />
          )}
          <Button
            kind="solid"
            label={queued > 0 ? 'Sync and sign out' : 'Sign out'}
            busy={busy}
            onPress={() => leave(false)}
          />
        </>
      }
    >
      <Text tone="secondary">
        {queued > 0
          ? `This device holds ${countOf(queued, 'change')} not yet synced. Signing out clears the device, so whatever you discard is lost.`
          : 'Everything is synced. Signing out clears your schedule and invoices from this device.'}
      </Text>
      {problem !== null && <Notice message={problem} />}
    </Dialog>
  );
}
