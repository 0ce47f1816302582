import { conflict } from '@classbook/core/refusal';
import { planRemoval, type Scope } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { Notice } from '../../../components/common/Notice';
import { Segments } from '../../../components/common/Segments';
import { Text } from '../../../components/common/Text';
import { TickRow } from '../../../components/form/TickRow';
import { saveEdit } from '../../../data/edits';
import { loadSeries } from '../../../data/sessions';
import { useAction } from '../../../hooks/useAction';

const SCOPES: { value: Scope; label: string }[] = [
  { value: 'this', label: 'This class' },
  { value: 'series', label: 'Whole series' },
];

async function deleteClasses(
  session: Session,
  scope: Scope,
  includeSettled: boolean,
): Promise<void> {
  const series = scope === 'this' ? [] : await loadSeries(session);
  const sessions = planRemoval(session, { scope, series, includeSettled });
  if (sessions.length === 0) {
    throw conflict(
      'all_settled',
      'Every class in this series is taught, invoiced or booked. Tick the box to delete them.',
    );
  }
  await saveEdit(`Delete ${session.title}`, { sessions });
}

interface Props {
  session: Session;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteDialog({ session, onClose, onDeleted }: Props): ReactElement {
  const [scope, setScope] = useState<Scope>('this');
  const [includeSettled, setIncludeSettled] = useState(false);
  const { run, busy, problem } = useAction();
  const confirm = async (): Promise<void> => {
    if (await run(() => deleteClasses(session, scope, includeSettled))) onDeleted();
  };
  return (
    <Dialog
      visible
      title={`Delete ${session.title}?`}
      onClose={onClose}
      actions={
        <>
          <Button label="Keep" kind="text" onPress={onClose} />
          <Button label="Delete" kind="danger" busy={busy} onPress={confirm} />
        </>
      }
    >
      {session.seriesId !== null && (
        <Segments label="What to delete" value={scope} options={SCOPES} onChange={setScope} />
      )}
      <Text tone="secondary">
        {scope === 'this'
          ? 'It leaves your schedule and your earnings for good.'
          : 'Its classes leave your schedule for good. Taught and invoiced ones stay unless you tick the box. Invoices do not change.'}
      </Text>
      {scope === 'series' && (
        <TickRow
          label="Also delete taught and invoiced classes"
          checked={includeSettled}
          onChange={setIncludeSettled}
        />
      )}
      {scope === 'this' && session.invoiceId !== null && (
        <Notice message="This class is on an invoice. Deleting it does not change the invoice." />
      )}
      {problem && <Notice message={problem} />}
    </Dialog>
  );
}
