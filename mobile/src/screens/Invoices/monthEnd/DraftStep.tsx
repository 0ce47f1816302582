import { sumBy } from '@classbook/core/collections';
import { payerKeyOf } from '@classbook/core/invoices/payers';
import { endsWithLastMonth, lastMonthOf, planMonthEnd } from '@classbook/core/invoices/ranges';
import { chargeFor, type DraftPlan, type Unbilled } from '@classbook/core/invoices/ready';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDayMonth, formatRange } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { countClasses, countOf } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { Text } from '../../../components/common/Text';
import { ActionFooter } from '../../../components/invoices/ActionFooter';
import { Ledger } from '../../../components/invoices/Ledger';
import { TickLine } from '../../../components/invoices/TickLine';
import { useAccount } from '../../../data/account';
import { useHomeToday } from '../../../data/invoices';
import { draftInvoice } from '../../../data/invoiceWrites';
import { newId } from '../../../device/newId';
import { useNavigate } from '../../../navigation/routes';
import { Unconfirmed } from '../drafting/Unconfirmed';
import { usePayerColour } from '../payerLook';
import { useTicks } from '../useTicks';
import { useBatch } from './useBatch';

export interface Attempt {
  /** The id that the draft has, if it was made. */
  id: string;
  payerName: string;
  failure: string | undefined;
}

interface Props {
  help: string;
  payers: Unbilled[];
  draftCount: number;
  onReviewDrafts: () => void;
  onDrafted: (attempts: Attempt[]) => void;
}

function describePlan({ sessions, differences, overflow }: DraftPlan, zone: string): string {
  const [from, to] = [sessions[0], sessions.at(-1)].map((each) => each && dayOf(each.start, zone));
  return [
    from && to && `${countClasses(sessions.length)} · ${formatRange({ from, to })}`,
    differences.length > 0 && `${countOf(differences.length, 'change')} to paid classes`,
    overflow > 0 && `${overflow} more will need a second invoice`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function DraftStep(props: Props): ReactElement {
  const { currency, timeZone } = useAccount();
  const navigation = useNavigate();
  const colourOf = usePayerColour();
  const today = useHomeToday();
  const lastDay = lastMonthOf(today).to;
  const [chosenStop, setChosenStop] = useState<boolean>();
  const ticks = useTicks();
  const { progress, runEach } = useBatch();
  const [problem, setProblem] = useState<string>();
  // Each draft takes its classes off the list, which has to stand still until all are made.
  const [frozen, setFrozen] = useState<Unbilled[] | null>(null);
  const payers = frozen ?? props.payers;
  // Until she chooses, it follows the classes, which a sync may still bring.
  const stopsAtLastMonth = chosenStop ?? endsWithLastMonth(payers, today, timeZone);
  const { plans, unconfirmed, later, unnamed } = planMonthEnd(
    payers,
    stopsAtLastMonth ? lastDay : null,
    timeZone,
  );
  const ticked = plans.filter(({ payer }) => ticks.has(payerKeyOf(payer)));

  async function draftAll(): Promise<void> {
    setProblem(undefined);
    setFrozen(props.payers);
    const jobs = ticked.map((plan) => ({ id: newId(), plan }));
    const failures = await runEach(jobs, ({ id, plan }) => draftInvoice(id, plan));
    if (!failures) return;
    setFrozen(null);
    if (failures.size === jobs.length) return setProblem([...failures.values()][0]);
    props.onDrafted(
      jobs.map((job) => ({
        id: job.id,
        payerName: job.plan.payer.payerName,
        failure: failures.get(job),
      })),
    );
  }

  const footer = (
    <ActionFooter
      problem={problem}
      total={{
        caption: countClasses(sumBy(ticked, ({ sessions }) => sessions.length)),
        amount: formatMoney(
          sumBy(ticked, ({ total }) => total),
          currency,
        ),
      }}
    >
      <Button
        grow
        label={progress ? `Drafting ${progress}` : `Draft ${countOf(ticked.length, 'invoice')}`}
        busy={progress !== null}
        disabled={ticked.length === 0}
        onPress={() => void draftAll()}
      />
    </ActionFooter>
  );

  return (
    <Screen
      title="Month end"
      help={props.help}
      onBack={navigation.goBack}
      footer={plans[0] && footer}
    >
      <Segments
        label="Classes to invoice"
        value={stopsAtLastMonth}
        options={[
          { value: true, label: `Up to ${formatDayMonth(lastDay)}` },
          { value: false, label: 'Up to today' },
        ]}
        onChange={setChosenStop}
      />
      {props.draftCount > 0 && !frozen && (
        <Notice
          message={`You also have ${countOf(props.draftCount, 'draft')} to send.`}
          action={{ label: 'Review', onPress: props.onReviewDrafts }}
        />
      )}
      {unnamed.length > 0 && (
        <Notice
          message={`${countOf(unnamed.length, 'private session has', 'private sessions have')} no client to invoice.`}
          action={{
            label: 'Invoice',
            onPress: () => navigation.navigate('NewInvoice', { clientName: '' }),
          }}
        />
      )}
      <Unconfirmed sessions={unconfirmed} />
      <Ledger
        title="Ready to invoice"
        detail={`${ticked.length} of ${plans.length} ticked`}
        items={plans}
      >
        {(plan) => {
          const key = payerKeyOf(plan.payer);
          return (
            <TickLine
              key={key}
              title={plan.payer.payerName}
              detail={describePlan(plan, timeZone)}
              amount={formatMoney(plan.total, currency)}
              colour={colourOf(plan.payer)}
              checked={ticks.has(key)}
              onChange={(isTicked) => ticks.set([key], isTicked)}
            />
          );
        }}
      </Ledger>
      {plans.length === 0 && (
        <EmptyState
          icon="done"
          title="Nothing to invoice"
          hint="Classes appear here once they are marked taught."
        />
      )}
      {later.length > 0 && (
        <Text variant="caption" tone="secondary">
          Left for next time: {countClasses(later.length)} after {formatDayMonth(lastDay)},{' '}
          {formatMoney(chargeFor(later), currency)}.
        </Text>
      )}
    </Screen>
  );
}
