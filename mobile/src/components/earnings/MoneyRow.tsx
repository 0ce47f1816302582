import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ColourDot } from '../form/ColourDot';
import { Tappable } from './Tappable';

export interface Cell {
  label: string;
  amount: string;
  tone: Tone;
}

interface Props {
  name: string;
  amount: string;
  detail?: string;
  /** Captioned amounts in columns beneath. */
  cells?: readonly Cell[];
  colour?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A ruled line of a `MoneyRows` card: what it is on the left, how much on the right. */
export function MoneyRow(props: Props): ReactElement {
  const { name, amount, detail, cells = [], colour, tone, onPress } = props;
  const { colours } = useTheme();
  const column = { minWidth: `${Math.floor(100 / cells.length)}%` } as const;
  const spoken = [
    `${name}: ${amount}`,
    detail?.replace(/ · |\n/g, ', '),
    ...cells.map((cell) => `${cell.label.toLowerCase()} ${cell.amount}`),
  ];
  return (
    <Tappable
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { borderColor: colours.outline }]}
    >
      <View style={styles.line}>
        {colour ? <ColourDot colour={colour} /> : null}
        <Text numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="heading" tone={tone} style={styles.amount}>
          {amount}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" tone="faint" style={colour ? styles.indented : undefined}>
          {detail}
        </Text>
      ) : null}
      {cells.length > 0 && (
        <View style={styles.cells}>
          {cells.map((cell) => (
            <Text key={cell.label} variant="caption" tone={cell.tone} style={[styles.cell, column]}>
              {`${cell.label}\n${cell.amount}`}
            </Text>
          ))}
        </View>
      )}
    </Tappable>
  );
}

export function MoneyRows({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, overflow: 'hidden' },
  // The first row's rule is pulled out of sight.
  row: { gap: 2, marginTop: -1, paddingVertical: space.md, borderTopWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  amount: { fontSize: 15 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginTop: space.xs },
  cell: { paddingRight: 5, fontSize: 12 },
  indented: { marginLeft: 20 },
});
