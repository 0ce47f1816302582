import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Text } from '../common/Text';

export interface AmountLineProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** Already formatted. */
  amount?: string;
  /** Strikes out an amount that no longer counts. */
  isStruck?: boolean;
  /** A studio's colour, shown as a bar. */
  colour?: string;
  action?: ReactNode;
}

export function spokenLine({ title, detail, amount }: AmountLineProps): string {
  return [title, detail, amount].filter(Boolean).join(', ');
}

export const AmountLine = memo(function AmountLine({
  title,
  detail,
  detailTone = 'secondary',
  amount,
  isStruck = false,
  colour,
  action,
}: AmountLineProps): ReactElement {
  return (
    <View style={styles.line}>
      {colour ? <View style={[styles.bar, { backgroundColor: colour }]} /> : null}
      <View style={styles.words}>
        <View style={styles.top}>
          <Text style={styles.title}>{title}</Text>
          {amount ? (
            <Text
              variant="label"
              tone={isStruck ? 'faint' : 'text'}
              style={isStruck && styles.struck}
            >
              {amount}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="caption" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { width: 4, alignSelf: 'stretch', marginRight: -space.xs, borderRadius: 2 },
  words: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  title: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
