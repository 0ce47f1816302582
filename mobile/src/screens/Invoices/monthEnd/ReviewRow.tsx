import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { formatMoney } from '@classbook/core/money/currency';
import { formatDayMonth } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { ProblemText } from '../../../components/common/ProblemText';
import { AmountLine } from '../../../components/invoices/AmountLine';
import { TickLine } from '../../../components/invoices/TickLine';
import { useAccount } from '../../../data/account';
import { useNavigate } from '../../../navigation/routes';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { usePayerColour } from '../payerLook';
import type { Ticks } from '../useTicks';

interface Props {
  summary: InvoiceSummary;
  failure: string | undefined;
  ticks: Ticks;
}

export function ReviewRow({ summary, failure, ticks }: Props): ReactElement {
  const { currency } = useAccount();
  const { colours } = useTheme();
  const navigation = useNavigate();
  const colourOf = usePayerColour();
  const { id, number, status, hasChanges, classCount, dueDate } = summary;
  const line = {
    title: summary.payerName,
    amount: formatMoney(summary.total, currency),
    colour: colourOf(summary),
  };
  return (
    <>
      <View style={styles.row}>
        {status !== 'draft' && (
          <Icon name="done" size={24} weight="fill" colour={colours.positive} />
        )}
        <View style={[styles.line, status !== 'draft' && styles.afterIcon]}>
          {status === 'draft' ? (
            <TickLine
              {...line}
              detail={`${number} · ${hasChanges ? 'a class has changed' : countClasses(classCount)}`}
              detailTone={hasChanges ? 'owed' : 'secondary'}
              checked={ticks.has(id)}
              onChange={(isTicked) => ticks.set([id], isTicked)}
            />
          ) : (
            <AmountLine {...line} detail={`${number} · due ${formatDayMonth(dueDate)}`} />
          )}
        </View>
        <IconButton
          icon="next"
          label={`Open ${number}`}
          onPress={() => navigation.navigate('InvoiceDetail', { id })}
        />
      </View>
      {status === 'draft' && <ProblemText problem={failure} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  line: { flex: 1, marginRight: -space.xs },
  afterIcon: { marginLeft: space.md },
});
