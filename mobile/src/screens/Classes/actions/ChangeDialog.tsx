import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import {
  ConsequenceDialog,
  type ConsequenceDialogProps,
} from '../../../components/common/ConsequenceDialog';
import { useBillingWarning } from './useBillingWarning';

interface Props extends ConsequenceDialogProps {
  /** The classes that would change. */
  sessions: readonly Session[];
}

/** Asks about a change to classes, with a warning for any that is invoiced or booked. */
export function ChangeDialog({ sessions, children, ...dialog }: Props): ReactElement {
  const { warning, followUp } = useBillingWarning(sessions);
  const { onClose, onDone = onClose } = dialog;

  function finish(): void {
    onDone();
    followUp();
  }

  return (
    <ConsequenceDialog closeLabel="Keep" isDestructive={false} {...dialog} onDone={finish}>
      {children}
      {warning}
    </ConsequenceDialog>
  );
}
