import { chargeFor, lineCountOf, type Unbilled } from '@classbook/core/invoices/ready';
import { formatMoney } from '@classbook/core/money/currency';
import { invalid } from '@classbook/core/refusal';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { DiscardGuard } from '../../../components/common/DiscardGuard';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { ProblemText } from '../../../components/common/ProblemText';
import { Screen } from '../../../components/common/Screen';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FieldPair } from '../../../components/form/FieldPair';
import { TextField } from '../../../components/form/TextField';
import { ActionFooter } from '../../../components/invoices/ActionFooter';
import { useAccount } from '../../../data/account';
import { draftInvoice } from '../../../data/invoiceWrites';
import { newId } from '../../../device/newId';
import { useFormSave } from '../../../hooks/useFormSave';
import { useNavigate } from '../../../navigation/routes';
import { nameOf, usePayerColour } from '../payerLook';
import { BillableClasses } from './BillableClasses';
import { Unconfirmed } from './Unconfirmed';
import { RANGES, useDraftChoices, type Choices } from './useDraftChoices';

const HELP =
  'Taught classes, covers, private sessions and cancellation fees are listed until they are on an invoice. Whatever you untick waits for next time. The draft can be changed before you send it: add travel, a discount, a reference or a note.';

interface Props {
  payers: Unbilled[];
  startingKey: string | undefined;
  onDrafted: (id: string) => void;
}

export function NewInvoiceForm({ payers, startingKey, onDrafted }: Props): ReactElement {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const colourOf = usePayerColour();
  const choices = useDraftChoices(payers, startingKey);
  const { form, payer, plan, billable } = choices;
  const { control } = form;
  const [id] = useState(newId);
  const { isSubmitting, errors, dirtyFields } = form.formState;

  async function create({ clientName }: Choices): Promise<void> {
    const payerName = plan.payer.payerName || clientName.trim();
    if (!payerName) throw invalid('clientName', 'Enter the client’s name.');
    await draftInvoice(id, { ...plan, payer: { studioId: plan.payer.studioId, payerName } });
  }

  const { submit, isSaved } = useFormSave(form, create, () => onDrafted(id));

  const footer = (
    <ActionFooter
      problem={errors.root?.message}
      total={{
        caption: countClasses(plan.sessions.length),
        amount: formatMoney(plan.total, currency),
      }}
    >
      <Button
        grow
        label="Create draft"
        busy={isSubmitting}
        disabled={lineCountOf(plan) === 0}
        onPress={() => void submit()}
      />
    </ActionFooter>
  );

  return (
    <Screen title="New invoice" help={HELP} onBack={navigation.goBack} footer={footer}>
      <Card>
        <ChoiceField
          control={control}
          name="payerKey"
          label="Studio or client"
          placeholder="Choose who to invoice"
          options={payers.map((each) => ({
            value: each.key,
            label: nameOf(each),
            colour: colourOf(each),
          }))}
        />
        {payer?.payerName === '' && (
          <TextField control={control} name="clientName" label="Client’s name" />
        )}
        <ChipRow label="Dates" role="radiogroup">
          {RANGES.map(({ value, label }) => (
            <View key={value} style={styles.range}>
              <Chip
                role="radio"
                label={label}
                chosen={value === choices.dates}
                onPress={() => form.setValue('dates', value)}
              />
            </View>
          ))}
        </ChipRow>
        {choices.dates === 'custom' && (
          <FieldPair>
            <DateField control={control} name="from" label="From" />
            <DateField control={control} name="to" label="To" />
          </FieldPair>
        )}
        {choices.isBackwards && <ProblemText problem="The last day cannot be before the first." />}
      </Card>
      {billable.earlier.length > 0 && !choices.isBackwards && (
        <Notice
          message={`Not yet invoiced from before these dates: ${countClasses(billable.earlier.length)}, ${formatMoney(chargeFor(billable.earlier), currency)}.`}
          action={{ label: 'Include', onPress: choices.includeEarlier }}
        />
      )}
      <Unconfirmed sessions={choices.unconfirmed} />
      {payer || payers.length === 0 ? (
        <BillableClasses choices={choices} />
      ) : (
        <EmptyState
          icon="studio"
          title="Choose who to invoice"
          hint="Their taught classes will be listed here."
        />
      )}
      <DiscardGuard isDirty={!isSaved && dirtyFields.clientName === true} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { flexGrow: 1, flexBasis: '40%' },
});
