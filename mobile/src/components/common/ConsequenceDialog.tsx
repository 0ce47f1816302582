import type { ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { useAction } from '../../hooks/useAction';
import { ProblemText } from './ProblemText';

interface Props {
  title: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a step that cannot be undone, and stays open with the reason if it fails. */
export function ConsequenceDialog({
  title,
  consequence,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { run, busy, problem } = useAction();

  async function confirm(): Promise<void> {
    if (await run(onConfirm)) onClose();
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label="Keep it" onPress={onClose} />
          <Button kind="danger" label={confirmLabel} busy={busy} onPress={() => void confirm()} />
        </>
      }
    >
      <Text variant="body" tone="secondary">
        {consequence}
      </Text>
      <ProblemText problem={problem} />
    </Dialog>
  );
}
