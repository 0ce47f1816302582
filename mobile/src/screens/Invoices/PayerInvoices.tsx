import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { payerAccounts, payerKeyOf, type PayerRef } from '@classbook/core/invoices/payers';
import { unpaidOf } from '@classbook/core/invoices/standings';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { countOf } from '@classbook/core/words';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { MoneyStrip } from '../../components/common/MoneyStrip';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { useInvoices } from '../../data/invoices';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { paramsFor } from './payerLook';
import { PaymentDialog } from './paying/PaymentDialog';
import { InvoiceRows } from './list/InvoiceRows';

interface Props {
  payer: PayerRef;
  /** Left out where the screen already says what is owed. */
  showsOwed?: boolean;
}

function PayerAccount({ payer, showsOwed, all }: Props & { all: InvoiceSummary[] }): ReactElement {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const key = payerKeyOf(payer);
  const invoices = useMemo(() => all.filter((each) => each.payerKey === key), [all, key]);
  const [paying, setPaying] = useState<InvoiceSummary[] | null>(null);
  const [account] = payerAccounts(invoices);
  const startInvoice = (): void => navigation.navigate('NewInvoice', paramsFor(payer));

  if (!account) {
    return (
      <EmptyState
        icon="invoices"
        title="No invoices yet"
        hint="Mark classes as taught, then make an invoice from them."
        action={{ label: 'New invoice', onPress: startInvoice }}
      />
    );
  }
  const unpaid = unpaidOf(invoices, key);
  const withCredit = invoices.find(({ credit }) => toHundredths(credit) > 0);
  return (
    <>
      {showsOwed && (
        <MoneyStrip
          currency={currency}
          cells={[
            { label: 'Owed', value: toHundredths(account.owed), tone: 'owed' },
            { label: 'Overdue', value: toHundredths(account.overdue), tone: 'destructive' },
          ]}
        />
      )}
      {account.usualDaysToPay !== null && (
        <Text tone="secondary" style={styles.habit}>
          Usually pays in {countOf(account.usualDaysToPay, 'day')}
        </Text>
      )}
      {withCredit && (
        <Notice
          message={`They have ${formatMoney(account.credit, currency)} of credit to apply or refund.`}
          action={{
            label: 'Open',
            onPress: () => navigation.push('InvoiceDetail', { id: (unpaid[0] ?? withCredit).id }),
          }}
        />
      )}
      <View style={styles.actions}>
        <Button grow kind="outlined" label="New invoice" onPress={startInvoice} />
        {unpaid.length > 0 && (
          <Button grow kind="solid" label="Record payment" onPress={() => setPaying(unpaid)} />
        )}
      </View>
      <InvoiceRows invoices={invoices} />
      {paying && <PaymentDialog invoices={paying} onClose={() => setPaying(null)} />}
    </>
  );
}

/** What one studio or client owes, how promptly they pay, and their invoices. */
export function PayerInvoices(props: Props): ReactElement {
  const state = useInvoices();
  return <Loaded state={state}>{(all) => <PayerAccount {...props} all={all} />}</Loaded>;
}

const styles = StyleSheet.create({
  habit: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
