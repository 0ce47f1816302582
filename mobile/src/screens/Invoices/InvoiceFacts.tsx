import type { Invoice, InvoiceEvent } from '@classbook/core/invoices/invoice';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { formatClock, formatDate } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactTable } from '../../components/common/FactTable';
import { Text } from '../../components/common/Text';
import { InvoiceCapsule } from '../../components/invoices/InvoiceCapsule';
import { Ledger } from '../../components/invoices/Ledger';
import { MoneyStrip } from '../../components/invoices/MoneyStrip';
import { useAccount } from '../../data/account';
import { uses24Hours } from '../../device/locale';
import { space } from '../../theme/metrics';
import { PaymentList } from './PaymentList';

function titleOf({ kind, revision, status }: InvoiceEvent): string {
  switch (kind) {
    case 'drafted':
      return 'Drafted';
    case 'sent':
      return 'Sent';
    case 'resent':
      return revision > 1 ? `Resent revision ${revision}` : 'Resent';
    case 'amended':
      return revision > 1 ? `Amended to revision ${revision}` : 'Amended';
    case 'payment':
      return status === 'paid' ? 'Paid in full' : 'Part payment';
    case 'reversal':
      return 'Payment reversed';
    case 'voided':
      return 'Voided';
  }
}

export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactElement {
  const { timeZone } = useAccount();
  const { currency, payer } = invoice;
  const lines = invoice.lines.map(({ description, date, amount }) => ({
    title: description,
    detail: date ? formatDate(date) : undefined,
    amount: formatMoney(amount, currency),
  }));
  const history = invoice.history.map((event) => {
    const { day, minutes } = wallClockOf(event.at, timeZone);
    return {
      title: titleOf(event),
      detail: `${formatDate(day)} · ${formatClock(minutes, uses24Hours)}`,
      amount: event.amount ? formatMoney(event.amount, currency) : undefined,
    };
  });
  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" style={styles.payer}>
          {invoice.payerName}
        </Text>
        <View testID="invoice-status">
          <InvoiceCapsule invoice={invoice} />
        </View>
      </View>
      <MoneyStrip
        currency={currency}
        cells={[
          { label: 'Total', value: toHundredths(invoice.total), tone: 'text' },
          { label: 'Paid', value: toHundredths(invoice.amountPaid), tone: 'paid' },
          { label: 'Balance', value: toHundredths(invoice.balance), tone: 'owed' },
        ]}
      />
      <FactTable
        facts={[
          { label: 'Bill to', value: [payer.name, payer.email].filter(Boolean).join('\n') },
          { label: 'Issued', value: invoice.sentAt ? formatDate(invoice.issueDate) : 'Not sent' },
          { label: 'Due', value: formatDate(invoice.dueDate) },
          { label: 'Version', value: `Revision ${invoice.revision}` },
        ]}
      />
      <Ledger title="Lines" entries={lines} />
      {invoice.payments.length > 0 && <PaymentList invoice={invoice} />}
      <Ledger title="History" entries={history} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  payer: { flex: 1 },
});
