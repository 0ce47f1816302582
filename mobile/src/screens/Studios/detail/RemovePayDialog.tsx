import type { Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { Loaded } from '../../../components/common/Loaded';
import { ProblemText } from '../../../components/common/ProblemText';
import { Text } from '../../../components/common/Text';
import { useAccount } from '../../../data/account';
import { saveUndoable } from '../../../data/undo';
import { useAction } from '../../../hooks/useAction';
import { PayEffect } from '../PayEffect';
import { usePayPlanner } from '../usePayPlanner';

interface Props {
  studio: Studio;
  from: Day;
  onClose: () => void;
}

export function RemovePayDialog({ studio, from, onClose }: Props): ReactElement {
  const { currency } = useAccount();
  const { run, busy, problem } = useAction();
  const planner = usePayPlanner(studio, from);
  const change = planner.data?.({ payRules: studio.payRules.filter((rule) => rule.from !== from) });

  async function remove(): Promise<void> {
    const message = `Pay from ${formatDate(from)} removed`;
    if (change && (await run(() => saveUndoable(message, change.edit)))) onClose();
  }

  return (
    <Dialog
      visible
      title={`Remove the pay from ${formatDate(from)}?`}
      onClose={onClose}
      actions={
        <>
          <Button label="Keep it" kind="text" onPress={onClose} />
          <Button
            label="Remove"
            kind="danger"
            busy={busy}
            disabled={!change}
            onPress={() => void remove()}
          />
        </>
      }
    >
      <Text tone="secondary">The pay before it carries on instead.</Text>
      <Loaded state={{ ...planner, data: change }}>
        {(planned) => <PayEffect change={planned} currency={currency} />}
      </Loaded>
      <ProblemText problem={problem} />
    </Dialog>
  );
}
