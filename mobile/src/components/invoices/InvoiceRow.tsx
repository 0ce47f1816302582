import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { canAmend } from '@classbook/core/invoices/status';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDate, formatRange } from '@classbook/core/time/format';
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
  const { status, dueDate, balance, paidOn, credit } = invoice;
  if (status === 'draft') return 'Not sent';
  if (status === 'sent') return `Due ${formatDate(dueDate)}`;
  if (status === 'partPaid') return `${formatMoney(balance, currency)} due ${formatDate(dueDate)}`;
  if (status === 'paid') return paidOn ? `Paid ${formatDate(paidOn)}` : 'Nothing to pay';
  return toHundredths(credit) > 0 ? `${formatMoney(credit, currency)} credit` : '';
}

function flagOf(invoice: InvoiceSummary): string {
  if (invoice.hasChanges && canAmend(invoice.status)) return 'A class has changed';
  return invoice.hasUnsentRevision ? 'Amended, not resent' : '';
}

export function InvoiceRow({ invoice, currency, colour, onPress }: Props): ReactElement {
  const { colours } = useTheme();
  const { number, payerName, period } = invoice;
  const total = formatMoney(invoice.total, currency);
  const standing = standingOf(invoice, currency);
  const flag = flagOf(invoice);
  const spoken = [number, payerName, total, statusLabelOf(invoice), standing, flag];
  return (
    <EdgeRow
      colour={colour ?? colours.accent}
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Text variant="heading" numberOfLines={1} style={styles.fill}>
          {payerName}
        </Text>
        <Text variant="heading" tone={invoice.status === 'void' ? 'faint' : 'text'}>
          {total}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="caption" tone="secondary" style={styles.fill}>
          {period ? `${number} · ${formatRange(period)}` : number}
        </Text>
        <InvoiceCapsule invoice={invoice} />
      </View>
      {standing !== '' && (
        <Text variant="caption" tone={invoice.overdue ? 'destructive' : 'faint'}>
          {standing}
        </Text>
      )}
      {flag !== '' && (
        <Text variant="caption" tone="owed">
          {flag}
        </Text>
      )}
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
