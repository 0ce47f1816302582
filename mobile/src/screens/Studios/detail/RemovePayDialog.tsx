import type { Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { ConsequenceDialog } from '../../../components/common/ConsequenceDialog';
import { Loaded } from '../../../components/common/Loaded';
import { useAccount } from '../../../data/account';
import { saveUndoable } from '../../../data/undo';
import { PayEffect } from '../PayEffect';
import { usePayPlanner } from '../usePayPlanner';

interface Props {
  studio: Studio;
  from: Day;
  onClose: () => void;
}

export function RemovePayDialog({ studio, from, onClose }: Props): ReactElement {
  const { currency } = useAccount();
  const planner = usePayPlanner(studio, from);
  const change = planner.data?.({ payRules: studio.payRules.filter((rule) => rule.from !== from) });

  return (
    <ConsequenceDialog
      title={`Remove the pay from ${formatDate(from)}?`}
      consequence="The pay before it carries on instead."
      confirmLabel="Remove"
      isBlocked={!change}
      onConfirm={async () =>
        change && saveUndoable(`Pay from ${formatDate(from)} removed`, change.edit)
      }
      onClose={onClose}
    >
      <Loaded state={{ ...planner, data: change }}>
        {(planned) => <PayEffect change={planned} currency={currency} />}
      </Loaded>
    </ConsequenceDialog>
  );
}
