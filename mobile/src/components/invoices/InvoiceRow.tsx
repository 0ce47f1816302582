import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDate } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { EdgeRow } from '../common/EdgeRow';
import { Text } from '../common/Text';
import { InvoiceCapsule, statusLabelOf } from './InvoiceCapsule';

interface Props {
  invoice: InvoiceSummary;
  currency: string;
  /** Its studio's colour, where a list mixes studios. */
  colour?: string;
  onPress: () => void;
}

function standingOf(invoice: InvoiceSummary, currency: string): string {
  switch (invoice.status) {
    case 'sent':
      return `Due ${formatDate(invoice.dueDate)}`;
    case 'partPaid':
      return `${formatMoney(invoice.balance, currency)} due ${formatDate(invoice.dueDate)}`;
    default:
      return invoice.sentAt ? `Issued ${formatDate(invoice.issueDate)}` : 'Not sent';
  }
}

export function InvoiceRow({ invoice, currency, colour, onPress }: Props): ReactElement {
  const { colours } = useTheme();
  const total = formatMoney(invoice.total, currency);
  const standing = standingOf(invoice, currency);
  return (
    <EdgeRow
      colour={colour ?? colours.accent}
      label={[invoice.number, invoice.payerName, total, statusLabelOf(invoice), standing].join(
        ', ',
      )}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.facts}>
          <Text variant="heading" numberOfLines={2}>
            {invoice.payerName}
          </Text>
          <Text variant="caption" tone="secondary">
            {invoice.number}
            {invoice.revision > 1 && ` · Revision ${invoice.revision}`}
          </Text>
          <Text variant="caption" tone={invoice.overdue ? 'destructive' : 'faint'}>
            {standing}
          </Text>
        </View>
        <View style={styles.money}>
          <Text variant="heading" tone={invoice.status === 'void' ? 'faint' : 'text'}>
            {total}
          </Text>
          <View>
            <InvoiceCapsule invoice={invoice} />
          </View>
        </View>
      </View>
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1, gap: 2 },
  money: { alignItems: 'flex-end', gap: space.xs },
});
