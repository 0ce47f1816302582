import type { Invoice } from '@classbook/core/invoices/invoice';
import { toHundredths } from '@classbook/core/money/amount';
import { formatRange } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capsule } from '../../../components/common/Capsule';
import { EdgeRow } from '../../../components/common/EdgeRow';
import { MoneyStrip } from '../../../components/common/MoneyStrip';
import { Text } from '../../../components/common/Text';
import { InvoiceCapsule } from '../../../components/invoices/InvoiceCapsule';
import { space } from '../../../theme/metrics';
import { usePayerColour } from '../payerLook';

export function InvoiceHeading({ invoice }: { invoice: Invoice }): ReactElement {
  const colourOf = usePayerColour();
  const { payerName, revision, period } = invoice;
  return (
    <>
      <EdgeRow colour={colourOf(invoice)} label={payerName}>
        <Text variant="title" style={styles.payer}>
          {payerName}
        </Text>
        <View style={styles.capsules}>
          <View testID="invoice-status">
            <InvoiceCapsule invoice={invoice} />
          </View>
          {revision > 1 && <Capsule label={`Revision ${revision}`} tone="neutral" />}
          {period && (
            <Text variant="caption" tone="secondary">
              {formatRange(period)}
            </Text>
          )}
        </View>
      </EdgeRow>
      <MoneyStrip
        currency={invoice.currency}
        cells={[
          { label: 'Total', value: toHundredths(invoice.total), tone: 'text' },
          { label: 'Paid', value: toHundredths(invoice.amountPaid), tone: 'paid' },
          { label: 'Balance', value: toHundredths(invoice.balance), tone: 'owed' },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  payer: { fontSize: 20, lineHeight: 28 },
  capsules: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
