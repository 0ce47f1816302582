import { formatMoney } from '@classbook/core/money/currency';
import { payUnder, type PayRule } from '@classbook/core/studios/payRule';
import type { ReactElement } from 'react';
import { AmountField } from '../../../components/form/AmountField';
import { FieldPair } from '../../../components/form/FieldPair';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/common/Text';
import type { StudioControl } from './studioForm';

const KINDS = [
  { value: 'flat', label: 'Flat' },
  { value: 'hourly', label: 'Hourly' },
  { value: 'perHead', label: 'Per head' },
];
const AMOUNT_LABELS = { flat: 'Default rate', hourly: 'Rate an hour', perHead: 'Base pay' };

interface Props {
  control: StudioControl;
  kind: PayRule['kind'];
  /** What is typed so far, if it can be read. */
  rule: PayRule | null | undefined;
  currency: string;
}

/** A few worked amounts, by which a slip in the rule shows at once. */
function examplesOf(rule: PayRule, currency: string): string {
  const pay = (minutes: number, heads: number): string =>
    formatMoney(payUnder(rule, minutes, heads), currency);
  const examples =
    rule.kind === 'hourly'
      ? [45, 90].map((minutes) => `${pay(minutes, 0)} for ${minutes} minutes`)
      : [2, 8].map(
          (extra) => `${pay(60, rule.threshold + extra)} for ${rule.threshold + extra} people`,
        );
  return `That is ${examples.join(' and ')}.`;
}

export function PayFields({ control, kind, rule, currency }: Props): ReactElement {
  const money = { control, currency };
  return (
    <>
      <SegmentsField control={control} name="pay.kind" label="How it pays" options={KINDS} />
      <FieldPair>
        <AmountField
          {...money}
          name="pay.amount"
          label={AMOUNT_LABELS[kind]}
          placeholder={kind === 'perHead' ? 'None' : undefined}
        />
        <AmountField {...money} name="pay.coverRate" label="Cover rate" placeholder="The same" />
      </FieldPair>
      {kind === 'perHead' && (
        <FieldPair>
          <AmountField {...money} name="pay.perHead" label="Plus, a head" />
          <TextField
            control={control}
            name="pay.threshold"
            label="Heads in the base"
            inputMode="numeric"
            placeholder="0"
          />
        </FieldPair>
      )}
      {kind !== 'flat' && (
        <FieldPair>
          <AmountField {...money} name="pay.minimum" label="Minimum" placeholder="None" />
          <AmountField {...money} name="pay.maximum" label="Maximum" placeholder="None" />
        </FieldPair>
      )}
      {rule && kind !== 'flat' && (
        <Text variant="caption" tone="secondary">
          {examplesOf(rule, currency)}
        </Text>
      )}
    </>
  );
}
