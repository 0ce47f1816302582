import { update } from '@classbook/core/edits/change';
import { lineFor } from '@classbook/core/invoices/lines';
import { chargeFor } from '@classbook/core/invoices/ready';
import { formatMoney } from '@classbook/core/money/currency';
import { dayOf } from '@classbook/core/time/zones';
import { countClasses } from '@classbook/core/words';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ConsequenceDialog } from '../../../components/common/ConsequenceDialog';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Ledger } from '../../../components/invoices/Ledger';
import { TickLine } from '../../../components/invoices/TickLine';
import { useAccount } from '../../../data/account';
import { saveUndoable } from '../../../data/undo';
import { wordsFor } from '../lineWords';
import type { DraftChoices } from './useDraftChoices';

export const BillableClasses = memo(function BillableClasses({
  choices,
}: {
  choices: DraftChoices;
}): ReactElement {
  const { currency, timeZone } = useAccount();
  const { payer, billable, ticks, plan } = choices;
  const [isSettling, setSettling] = useState(false);
  const listed = billable.within;
  const differences = payer?.differences ?? [];
  const tickedCount = plan.sessions.length + plan.overflow;
  const areAllTicked = tickedCount === listed.length;
  const counted = countClasses(plan.sessions.length);

  const markPaidDirectly = (): Promise<void> =>
    saveUndoable(`${counted} marked paid directly`, {
      sessions: plan.sessions.flatMap((session) =>
        update(session, { paidDirectlyOn: dayOf(session.start, timeZone) }),
      ),
    });

  if (listed.length + differences.length === 0) {
    return (
      <EmptyState
        icon="invoices"
        title="Nothing to invoice"
        hint={
          billable.later.length > 0
            ? `There is ${formatMoney(chargeFor(billable.later), currency)} to invoice after these dates.`
            : 'Classes are listed once they are marked taught, until they are on an invoice.'
        }
      />
    );
  }
  return (
    <>
      {plan.overflow > 0 && (
        <Notice
          message={`An invoice holds 1,000 lines, so the latest ${countClasses(plan.overflow)} will wait for the next.`}
        />
      )}
      <Ledger title="Changed since they were paid" items={differences}>
        {(difference) => {
          const { sessionId, description, amount } = difference;
          const waits = ticks.has(sessionId) && !plan.differences.includes(difference);
          return (
            <TickLine
              key={sessionId}
              title={description}
              detail={
                waits ? 'Does not fit on this invoice, so it waits for a later one' : undefined
              }
              detailTone="owed"
              amount={formatMoney(amount, currency)}
              isStruck={waits}
              checked={ticks.has(sessionId)}
              onChange={(isTicked) => ticks.set([sessionId], isTicked)}
            />
          );
        }}
      </Ledger>
      <Ledger title="Classes" detail={`${tickedCount} of ${listed.length} ticked`} items={listed}>
        {(session) => (
          <TickLine
            key={session.id}
            {...wordsFor(lineFor(session, timeZone), currency)}
            checked={ticks.has(session.id)}
            onChange={(isTicked) => ticks.set([session.id], isTicked)}
          />
        )}
      </Ledger>
      <View style={styles.actions}>
        {listed.length > 1 && (
          <Button
            kind="text"
            label={areAllTicked ? 'Untick all' : 'Tick all'}
            onPress={() =>
              ticks.set(
                listed.map(({ id }) => id),
                !areAllTicked,
              )
            }
          />
        )}
        {tickedCount > 0 && (
          <Button kind="text" label="Paid directly?" onPress={() => setSettling(true)} />
        )}
      </View>
      {isSettling && (
        <ConsequenceDialog
          title={`Mark ${counted} paid directly?`}
          consequence="For cash, payroll or an old system. Each ticked class counts as paid on its own day, and leaves the list to invoice."
          confirmLabel="Mark paid"
          onConfirm={markPaidDirectly}
          onClose={() => setSettling(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
