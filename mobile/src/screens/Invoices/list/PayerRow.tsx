import { isReady, type Standing } from '@classbook/core/invoices/standings';
import { formatMoney } from '@classbook/core/money/currency';
import { countClasses, countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { ColourDot } from '../../../components/form/ColourDot';
import { AmountButton } from '../../../components/invoices/AmountButton';
import { useNavigate } from '../../../navigation/routes';
import { PRESSED_OPACITY, space, TOUCH_TARGET } from '../../../theme/metrics';
import { nameOf, paramsFor } from '../payerLook';

interface Props {
  standing: Standing;
  colour: string;
  currency: string;
  onPay: () => void;
}

export function PayerRow({ standing, colour, currency, onPay }: Props): ReactElement {
  const navigation = useNavigate();
  const { classCount, differenceCount, overdue, credit, usualDaysToPay } = standing;
  const name = nameOf(standing);
  const [ready, owed] = [
    formatMoney(standing.ready, currency),
    formatMoney(standing.owed, currency),
  ];
  const count = classCount > 0 ? countClasses(classCount) : countOf(differenceCount, 'change');
  const habit = usualDaysToPay === null ? '' : `Pays in ${countOf(usualDaysToPay, 'day')}`;
  const remark = credit > 0 ? `${formatMoney(credit, currency)} credit` : habit;
  const lateness = overdue === standing.owed ? 'overdue' : 'part overdue';

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={[`Invoices for ${name}`, remark].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PayerInvoices', paramsFor(standing))}
        style={({ pressed }) => [styles.payer, pressed && styles.pressed]}
      >
        <ColourDot colour={colour} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {remark !== '' && (
            <Text variant="caption" tone={credit > 0 ? 'positive' : 'faint'}>
              {remark}
            </Text>
          )}
        </View>
      </Pressable>
      <View style={styles.sums}>
        {standing.owed > 0 && (
          <AmountButton
            label={`Record payment from ${name}, ${owed} owed`}
            amount={owed}
            caption={overdue > 0 ? lateness : 'owed'}
            tone={overdue > 0 ? 'destructive' : 'owed'}
            onPress={onPay}
          />
        )}
        {isReady(standing) && (
          <AmountButton
            label={`Invoice ${name}, ${count}, ${ready}`}
            amount={ready}
            caption={count}
            tone="accentText"
            onPress={() => navigation.navigate('NewInvoice', paramsFor(standing))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  payer: {
    flexGrow: 1,
    flexBasis: 120,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  words: { flex: 1 },
  sums: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
