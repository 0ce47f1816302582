import { sumBy } from '@classbook/core/collections';
import { valueOf } from '@classbook/core/earnings/classValue';
import { formatMoney } from '@classbook/core/money/currency';
import { inScope, planRemoval, reached, type Scope } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { isSettled } from '@classbook/core/sessions/standing';
import { countClasses, countOf } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { ProblemText } from '../../../components/common/ProblemText';
import { Text } from '../../../components/common/Text';
import { RadioList } from '../../../components/form/RadioList';
import { TickRow } from '../../../components/form/TickRow';
import { useAccount } from '../../../data/account';
import { saveUndoable } from '../../../data/undo';
import { subjectOf } from '../classWords';
import { ChangeDialog } from './ChangeDialog';
import { useSeries } from './useSeries';

const SCOPES: { value: Scope; label: string }[] = [
  { value: 'this', label: 'This class' },
  { value: 'later', label: 'This and later' },
  { value: 'series', label: 'Whole series' },
];

interface Props {
  session: Session;
  onClose: () => void;
  onDone: () => void;
}

export function DeleteDialog({ session, ...closing }: Props): ReactElement {
  const { currency } = useAccount();
  const [scope, setScope] = useState<Scope>('this');
  const [includeSettled, setIncludeSettled] = useState(false);
  const { series, problem } = useSeries(session);
  const reach = { scope, series: series ?? [], includeSettled };
  const changes = planRemoval(session, reach);
  const doomed = reached(session, reach);
  const settled = scope === 'this' ? 0 : inScope(session, reach).filter(isSettled).length;
  const worth = formatMoney(sumBy(doomed, valueOf), currency);

  return (
    <ChangeDialog
      title={`Delete ${session.title}?`}
      sessions={doomed}
      confirmLabel="Delete"
      isDestructive
      isBlocked={doomed.length === 0}
      onConfirm={() => saveUndoable(`${subjectOf(doomed)} deleted`, { sessions: changes })}
      {...closing}
    >
      {session.seriesId !== null && (
        <RadioList label="What to delete" value={scope} options={SCOPES} onChange={setScope} />
      )}
      {settled > 0 && (
        <TickRow
          label={`Include ${countOf(settled, 'taught, invoiced or booked class', 'taught, invoiced or booked classes')}`}
          checked={includeSettled}
          onChange={setIncludeSettled}
        />
      )}
      {scope === 'this' || series ? (
        <Text tone="secondary">
          {doomed.length === 0
            ? 'Nothing is deleted unless you tick the box.'
            : `${countClasses(doomed.length)} worth ${worth} will leave your schedule and earnings.`}
        </Text>
      ) : (
        <ProblemText problem={problem} />
      )}
    </ChangeDialog>
  );
}
