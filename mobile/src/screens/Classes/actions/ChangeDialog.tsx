import type { Session } from '@classbook/core/sessions/session';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { Notice } from '../../../components/common/Notice';
import { ProblemText } from '../../../components/common/ProblemText';
import { TickRow } from '../../../components/form/TickRow';
import { useAction } from '../../../hooks/useAction';
import { useNavigate } from '../../../navigation/routes';

interface Props {
  title: string;
  /** The classes that would change. An invoiced or booked one brings its warning. */
  sessions: readonly Session[];
  confirmLabel: string;
  closeLabel?: string;
  isDestructive?: boolean;
  isBlocked?: boolean;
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
  onConfirm,
  onClose,
  onDone = onClose,
  children,
}: Props): ReactElement {
  const { navigate } = useNavigate();
  const { run, busy, problem } = useAction();
  const [willAmend, setWillAmend] = useState(false);
  const invoiced = sessions.filter(({ invoiceId }) => invoiceId !== null);
  const invoiceId = invoiced[0]?.invoiceId;

  async function confirm(): Promise<void> {
    if ((await onConfirm()) === false) return;
    onDone();
    if (willAmend && invoiceId) navigate('InvoiceDetail', { id: invoiceId });
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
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
      {invoiceId ? (
        <>
          <Notice
            message={`${sessions.length === 1 ? 'This class is' : `${countClasses(invoiced.length)} of these ${invoiced.length === 1 ? 'is' : 'are'}`} on an invoice. The invoice stays as it is until you amend it.`}
          />
          <TickRow label="Then amend the invoice" checked={willAmend} onChange={setWillAmend} />
        </>
      ) : null}
      {sessions.some(({ bookingId }) => bookingId !== null) && (
        <Notice message="A client booked this session, and is not told of changes made here." />
      )}
      <ProblemText problem={problem} />
    </Dialog>
  );
}
