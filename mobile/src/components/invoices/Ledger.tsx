import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';
import { AmountLine } from './AmountLine';

interface Props {
  title: string;
  entries: ComponentProps<typeof AmountLine>[];
}

/** A headed card of ruled entries: an invoice's lines, payments or history. */
export function Ledger({ title, entries }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <>
      <SectionLabel title={title} />
      <Card style={styles.card}>
        <View role="list" aria-label={title}>
          {entries.map((entry, index) => (
            <View
              key={index}
              role="listitem"
              style={[styles.entry, index > 0 && styles.ruled, { borderColor: colours.outline }]}
            >
              <AmountLine {...entry} />
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  entry: { paddingVertical: space.md },
  ruled: { borderTopWidth: 1 },
});
