import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { space } from '../../theme/metrics';
import type { Amendment } from './amendment';

// The decimal keypad has no minus sign on iOS.
const SIGNED_ENTRY = {
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
  hint: 'Start with a minus sign for a discount.',
} as const;

interface Props {
  control: Control<Amendment>;
  index: number;
  date: Day | null;
  currency: string;
  /** Left out for the only line, which has to stay. */
  onRemove?: () => void;
}

export function AmendLine({ control, index, date, currency, onRemove }: Props): ReactElement {
  const name = `Line ${index + 1}`;
  return (
    <Card>
      <View role="group" aria-label={name} style={styles.fields}>
        <View style={styles.heading}>
          <Text variant="label">{date ? `${name} · ${formatDate(date)}` : name}</Text>
          {onRemove && (
            <IconButton icon="delete" label={`Remove line ${index + 1}`} onPress={onRemove} />
          )}
        </View>
        <TextField control={control} name={`lines.${index}.description`} label="Description" />
        <AmountField
          control={control}
          name={`lines.${index}.amount`}
          label="Amount"
          currency={currency}
          {...(date === null && SIGNED_ENTRY)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
