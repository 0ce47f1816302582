import { update } from '@classbook/core/edits/change';
import { describeWorth } from '@classbook/core/sessions/seriesWords';
import { isSettled } from '@classbook/core/sessions/standing';
import { classesAhead, planArchive, type FutureChoice } from '@classbook/core/studios/archive';
import type { Studio } from '@classbook/core/studios/studio';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { ConsequenceDialog } from '../../../components/common/ConsequenceDialog';
import { Loaded } from '../../../components/common/Loaded';
import { ProblemText } from '../../../components/common/ProblemText';
import { Text } from '../../../components/common/Text';
import { RadioList } from '../../../components/form/RadioList';
import { useAccount } from '../../../data/account';
import { useSessionsFrom } from '../../../data/sessions';
import { saveUndoable } from '../../../data/undo';
import { useNow, useToday } from '../../../device/clock';
import { useAction } from '../../../hooks/useAction';

const CHOICES: { value: FutureChoice; label: string }[] = [
  { value: 'keep', label: 'Keep them in my schedule' },
  { value: 'cancel', label: 'Cancel them' },
  { value: 'delete', label: 'Delete them' },
];

function ArchiveDialog({ studio, onClose }: { studio: Studio; onClose: () => void }): ReactElement {
  const { currency } = useAccount();
  const [choice, setChoice] = useState<FutureChoice>('keep');
  const now = useNow();
  const sessions = useSessionsFrom(useToday());
  const ahead = classesAhead(studio, sessions.data ?? [], now);

  return (
    <ConsequenceDialog
      title={`Archive ${studio.name}?`}
      consequence="It will not be offered for new classes. Its history, its invoices and anything it owes you stay, and you can restore it at any time."
      confirmLabel="Archive"
      closeLabel="Not now"
      isDestructive={false}
      isBlocked={!sessions.data}
      onConfirm={() => saveUndoable(`Archived ${studio.name}`, planArchive(studio, ahead, choice))}
      onClose={onClose}
    >
      <Loaded state={sessions}>
        {() =>
          ahead.length > 0 && (
            <>
              <Text variant="label">
                {`Still ahead: ${countClasses(ahead.length)}, ${describeWorth(ahead, currency)}`}
              </Text>
              <RadioList
                label="Classes ahead"
                value={choice}
                options={CHOICES}
                onChange={setChoice}
              />
              {choice !== 'keep' && ahead.some(isSettled) && (
                <Text variant="caption" tone="secondary">
                  Sessions that a client has booked are kept. Cancel those in Bookings.
                </Text>
              )}
            </>
          )
        }
      </Loaded>
    </ConsequenceDialog>
  );
}

/** Archives a studio after asking, or restores an archived one. */
export function ArchiveButton({ studio }: { studio: Studio }): ReactElement {
  const { run, busy, problem } = useAction();
  const [isAsking, setAsking] = useState(false);
  const restore = (): Promise<void> =>
    saveUndoable(`Restored ${studio.name}`, { studios: update(studio, { archived: false }) });

  return (
    <>
      {studio.archived ? (
        <Button label="Restore studio" kind="text" busy={busy} onPress={() => void run(restore)} />
      ) : (
        <Button label="Archive studio" kind="text" onPress={() => setAsking(true)} />
      )}
      <ProblemText problem={problem} />
      {isAsking && <ArchiveDialog studio={studio} onClose={() => setAsking(false)} />}
    </>
  );
}
