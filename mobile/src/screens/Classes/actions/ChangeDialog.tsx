import type { Session } from '@classbook/core/sessions/session';
import { type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { ProblemText } from '../../../components/common/ProblemText';
import { useAction } from '../../../hooks/useAction';
import { useBillingWarning } from './useBillingWarning';

interface Props {
  title: string;
  /** The classes that would change. An invoiced or booked one brings its warning. */
  sessions: readonly Session[];
  confirmLabel: string;
  closeLabel?: string;
  isDestructive?: boolean;
  isBlocked?: boolean;
  /** While something is typed, only its own buttons close it. */
  isDirty?: boolean;
  /** Resolves to false when nothing was saved and the dialog's own fields say why. */
  onConfirm: () => Promise<boolean | void>;
  onClose: () => void;
  /** Runs in place of onClose once the change is saved. */
  onDone?: () => void;
  children?: ReactNode;
}

/** Asks about a change to classes, and stays open with the reason if it is refused. */
export function ChangeDialog({
  title,
  sessions,
  confirmLabel,
  closeLabel = 'Keep',
  isDestructive = false,
  isBlocked = false,
  isDirty = false,
  onConfirm,
  onClose,
  onDone = onClose,
  children,
}: Props): ReactElement {
  const { run, busy, problem } = useAction();
  const { warning, followUp } = useBillingWarning(sessions);

  async function confirm(): Promise<void> {
    if ((await onConfirm()) === false) return;
    onDone();
    followUp();
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={isDirty ? Keyboard.dismiss : onClose}
      actions={
        <>
          <Button label={closeLabel} kind="text" onPress={onClose} />
          <Button
            label={confirmLabel}
            kind={isDestructive ? 'danger' : 'solid'}
            disabled={isBlocked}
            busy={busy}
            onPress={() => void run(confirm)}
          />
        </>
      }
    >
      {children}
      {warning}
      <ProblemText problem={problem} />
    </Dialog>
  );
}
