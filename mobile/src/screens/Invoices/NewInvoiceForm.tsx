import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldPair } from '../../components/form/FieldPair';
import { useAccount } from '../../data/account';
import { draftInvoice } from '../../data/invoices';
import { newId } from '../../device/newId';
import { useAction } from '../../hooks/useAction';
import { useNavigate } from '../../navigation/routes';
import { ActionFooter } from './ActionFooter';
import { BillableClasses } from './BillableClasses';
import type { Payer } from './payers';
import { ProblemText } from '../../components/common/ProblemText';
import { RunningTotal } from './RunningTotal';
import { useInvoiceDraft } from './useInvoiceDraft';

interface Props {
  studios: Studio[];
  sessions: Session[];
  startingKey: string | undefined;
  onDrafted: (id: string) => void;
}

export function NewInvoiceForm({ studios, sessions, startingKey, onDrafted }: Props): ReactElement {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const draft = useInvoiceDraft(studios, sessions, startingKey);
  const { control, payer, ticked, unconfirmedCount } = draft;
  const [id] = useState(newId);
  const { run, busy, problem } = useAction();

  async function create({ studioId, name }: Payer): Promise<void> {
    const invoice = await draftInvoice({
      id,
      ...(studioId ? { studioId } : { clientName: name }),
      sessionIds: ticked.map((session) => session.id),
    });
    onDrafted(invoice.id);
  }

  return (
    <Screen
      title="New invoice"
      onBack={navigation.goBack}
      footer={
        <ActionFooter problem={problem}>
          <RunningTotal
            caption={countClasses(ticked.length)}
            total={formatMoney(draft.total, currency)}
          />
          <Button
            grow
            label="Create draft"
            busy={busy}
            disabled={ticked.length === 0}
            onPress={() => payer && void run(() => create(payer))}
          />
        </ActionFooter>
      }
    >
      <Card>
        <ChoiceField
          control={control}
          name="payerKey"
          label="Studio or client"
          placeholder="Choose who to invoice"
          options={draft.payers.map(({ key, name, colour }) => ({
            value: key,
            label: name,
            colour,
          }))}
        />
        <FieldPair>
          <DateField control={control} name="from" label="From" />
          <DateField control={control} name="to" label="To" />
        </FieldPair>
        {draft.isRangeBackwards && (
          <ProblemText problem="The last day cannot be before the first." />
        )}
      </Card>
      {unconfirmedCount > 0 && (
        <Notice
          message={`${countClasses(unconfirmedCount)} in these dates cannot be invoiced until confirmed.`}
          action={{ label: 'Confirm', onPress: () => navigation.navigate('Confirm') }}
        />
      )}
      <BillableClasses draft={draft} />
    </Screen>
  );
}
