import { add } from '@classbook/core/edits/change';
import { extensionOf, lastOf } from '@classbook/core/sessions/extend';
import { describeSeries } from '@classbook/core/sessions/seriesWords';
import type { Session } from '@classbook/core/sessions/session';
import { countClasses, countOf } from '@classbook/core/words';
import { useMemo, useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/common/Chip';
import { ProblemText } from '../../components/common/ProblemText';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { usePriceList, useSessionsFrom } from '../../data/sessions';
import { useTimeOff } from '../../data/timeOff';
import { saveUndoable } from '../../data/undo';
import { useToday } from '../../device/clock';
import { whenOf } from './classWords';
import { ChangeDialog } from './actions/ChangeDialog';
import { useSeries } from './actions/useSeries';

const LENGTHS = [1, 4, 6, 12, 26, 52];

interface Props {
  /** Any class of the series. */
  session: Session;
  onClose: () => void;
  onDone?: () => void;
}

export function ExtendDialog({ session, ...closing }: Props): ReactElement {
  const { currency } = useAccount();
  const today = useToday();
  const [weeks, setWeeks] = useState(12);
  const { series, problem } = useSeries(session);
  const prices = usePriceList().data;
  const timeOff = useTimeOff().data;
  const later = useSessionsFrom(session.start.slice(0, 10)).data;
  const last = useMemo(() => series && lastOf(series), [series]);
  const added = useMemo(
    () =>
      last && prices && later ? extensionOf(last, weeks, prices, { series, timeOff, later }) : [],
    [last, weeks, prices, series, timeOff, later],
  );

  const save = (): Promise<void> =>
    saveUndoable(`${session.title} extended by ${countClasses(added.length)}`, {
      sessions: added.map(add),
    });

  return (
    <ChangeDialog
      title={`Extend ${session.title}`}
      sessions={[]}
      confirmLabel="Extend"
      closeLabel="Close"
      isBlocked={added.length === 0}
      onConfirm={save}
      {...closing}
    >
      {last && <Text tone="secondary">Its last class is on {whenOf(last.start)}.</Text>}
      <ChipRow label="Extend by" role="radiogroup">
        {LENGTHS.map((length) => (
          <Chip
            key={length}
            role="radio"
            label={countOf(length, 'week')}
            chosen={length === weeks}
            onPress={() => setWeeks(length)}
          />
        ))}
      </ChipRow>
      {added.length > 0 && (
        <Text variant="label">Adds {describeSeries(added, currency, today)}</Text>
      )}
      {last && prices && later && added.length === 0 && (
        <Text>You already have classes at those times.</Text>
      )}
      <ProblemText problem={problem} />
    </ChangeDialog>
  );
}
