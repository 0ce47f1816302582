import { type ReactNode, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { useAction } from '../../hooks/useAction';
import { ProblemText } from './ProblemText';

export interface ConsequenceDialogProps {
  title: string;
  consequence?: string;
  confirmLabel: string;
  closeLabel?: string;
  isDestructive?: boolean;
  isBlocked?: boolean;
  /** While something is typed, only its own buttons close it. */
  isDirty?: boolean;
  /** Resolves to false when nothing was done and the dialog's own fields say why. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  /** Runs in place of onClose once it is done. */
  onDone?: () => void;
  children?: ReactNode;
}

/** Asks before a step. It stays open while the step runs, and with the reason if it fails. */
export function ConsequenceDialog({
  title,
  consequence,
  confirmLabel,
  closeLabel = 'Keep it',
  isDestructive = true,
  isBlocked = false,
  isDirty = false,
  onConfirm,
  onClose,
  onDone = onClose,
  children,
}: ConsequenceDialogProps): ReactElement {
  const { run, busy, problem } = useAction();

  async function confirm(): Promise<void> {
    if ((await onConfirm()) !== false) onDone();
  }

  function close(): void {
    if (!busy) onClose();
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={isDirty ? Keyboard.dismiss : close}
      actions={
        <>
          <Button kind="text" label={closeLabel} onPress={close} />
          <Button
            kind={isDestructive ? 'danger' : 'solid'}
            label={confirmLabel}
            disabled={isBlocked}
            busy={busy}
            onPress={() => void run(confirm)}
          />
        </>
      }
    >
      {consequence ? <Text tone="secondary">{consequence}</Text> : null}
      {children}
      <ProblemText problem={problem} />
    </Dialog>
  );
}
