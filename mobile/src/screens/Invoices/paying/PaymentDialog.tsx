import { sumBy } from '@classbook/core/collections';
import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { allocate } from '@classbook/core/invoices/settling';
import { toAmount, toHundredths, type Amount } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDayMonth } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Bounded } from '../../../components/common/Bounded';
import { Text } from '../../../components/common/Text';
import { FormDialog } from '../../../components/invoices/FormDialog';
import { TickLine } from '../../../components/invoices/TickLine';
import { useAccount } from '../../../data/account';
import { recordPayment, type Remittance } from '../../../data/payments';
import { announce } from '../../../hooks/announcements';
import { useTicks } from '../useTicks';
import { RemittanceFields } from './RemittanceFields';
import { useRemittance } from './useRemittance';

const FIRST_INVOICES = 6;

interface Props {
  /** One payer's unpaid invoices, oldest first. */
  invoices: readonly InvoiceSummary[];
  onClose: () => void;
}

function balanceOf(invoices: readonly InvoiceSummary[]): Amount {
  return toAmount(sumBy(invoices, ({ balance }) => toHundredths(balance)));
}

export function PaymentDialog({ invoices, onClose }: Props): ReactElement {
  const { currency } = useAccount();
  const money = (value: Amount | number): string => formatMoney(value, currency);
  const ticks = useTicks();
  const ticked = invoices.filter(({ id }) => ticks.has(id));
  const { payerName, number } = invoices[0] ?? {};

  async function save(remittance: Remittance): Promise<void> {
    await recordPayment(ticked, remittance);
    announce({ message: `${money(remittance.amount)} from ${payerName} recorded` });
  }

  const { form, submit, readAmount } = useRemittance(balanceOf(invoices), save, onClose);
  const amount = readAmount(useWatch({ control: form.control, name: 'amount' }));
  const shares = new Map(
    allocate(toHundredths(amount ?? '0'), ticked).map((share) => [share.invoice.id, share.amount]),
  );

  function tick(id: string, isTicked: boolean): void {
    ticks.set([id], isTicked);
    // An amount that she typed is what the bank shows, so it stays.
    if (form.getFieldState('amount').isDirty) return;
    const chosen = invoices.filter((each) => (each.id === id ? isTicked : ticks.has(each.id)));
    form.resetField('amount', { defaultValue: balanceOf(chosen) });
  }

  function outcomeOf({ id, balance }: InvoiceSummary): string {
    const share = shares.get(id) ?? 0;
    if (share === 0) return 'stays unpaid';
    return share === toHundredths(balance) ? 'will be settled' : `will get ${money(share)}`;
  }

  return (
    <FormDialog
      title={`Payment from ${payerName}`}
      form={form.formState}
      submitLabel="Save payment"
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="secondary">
        {invoices.length === 1
          ? `${money(balanceOf(invoices))} is left to pay on ${number}.`
          : 'One transfer settles the ticked invoices, oldest first.'}
      </Text>
      {invoices.length > 1 && (
        <View>
          <Bounded items={invoices} first={FIRST_INVOICES}>
            {(shown) =>
              shown.map((invoice) => (
                <TickLine
                  key={invoice.id}
                  title={invoice.number}
                  detail={`${formatDayMonth(invoice.issueDate)} · ${outcomeOf(invoice)}`}
                  amount={money(invoice.balance)}
                  checked={ticks.has(invoice.id)}
                  onChange={(isTicked) => tick(invoice.id, isTicked)}
                />
              ))
            }
          </Bounded>
        </View>
      )}
      <RemittanceFields form={form} dateLabel="Paid on" />
    </FormDialog>
  );
}
