import { update } from '@classbook/core/edits/change';
import type { Studio } from '@classbook/core/studios/studio';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { saveEdit } from '../../data/edits';
import { useAction } from '../../hooks/useAction';

/** Archives a studio after asking, or restores an archived one. */
export function ArchiveButton({ studio }: { studio: Studio }): ReactElement {
  const { run, busy, problem } = useAction();
  const [isAsking, setAsking] = useState(false);
  const { archived, name } = studio;

  function toggle(): void {
    setAsking(false);
    const studios = update(studio, { archived: !archived });
    void run(() => saveEdit(`${archived ? 'Restore' : 'Archive'} ${name}`, { studios }));
  }

  return (
    <>
      <Button
        label={archived ? 'Restore studio' : 'Archive studio'}
        kind="text"
        busy={busy}
        onPress={archived ? toggle : () => setAsking(true)}
      />
      {problem ? <Notice message={problem} /> : null}
      <Dialog
        visible={isAsking}
        title={`Archive ${name}?`}
        onClose={() => setAsking(false)}
        actions={
          <>
            <Button label="Keep" kind="text" onPress={() => setAsking(false)} />
            <Button label="Archive" kind="solid" onPress={toggle} />
          </>
        }
      >
        <Text variant="body" tone="secondary">
          It will no longer be offered for new classes. Its invoices and classes stay, including any
          still ahead, and you can restore it at any time.
        </Text>
      </Dialog>
    </>
  );
}
