import type { Session } from '@classbook/core/sessions/session';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { useAction } from '../../hooks/useAction';
import { saveStatus } from './saveStatus';

interface Props {
  sessions: readonly Session[];
  onClose: () => void;
}

export function CancelDialog({ sessions, onClose }: Props): ReactElement {
  const { run, busy, problem } = useAction();
  const cancel = async (): Promise<void> => {
    if (await run(() => saveStatus(sessions, 'cancelled'))) onClose();
  };
  return (
    <Dialog
      visible
      title={`Cancel ${sessions.length === 1 ? 'this class' : countClasses(sessions.length)}?`}
      onClose={onClose}
      actions={
        <>
          <Button label="Keep" kind="text" onPress={onClose} />
          <Button label="Mark cancelled" kind="danger" busy={busy} onPress={cancel} />
        </>
      }
    >
      <Text tone="secondary">
        A cancelled class stays in your schedule but earns nothing. You can restore it later.
      </Text>
      {sessions.some(({ invoiceId }) => invoiceId !== null) && (
        <Notice message="This class is on an invoice. Cancelling it does not change the invoice." />
      )}
      {problem && <Notice message={problem} />}
    </Dialog>
  );
}
