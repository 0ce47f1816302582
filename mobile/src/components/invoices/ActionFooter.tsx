import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { ProblemText } from '../common/ProblemText';
import { Text } from '../common/Text';

interface Props {
  problem: string | null | undefined;
  /** A running total, already formatted. */
  total?: { caption: string; amount: string };
  children: ReactNode;
}

/** Pins a failure beside the buttons, where it is seen however far the lines have scrolled. */
export function ActionFooter({ problem, total, children }: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <ProblemText problem={problem} />
      <View style={[styles.buttons, total && styles.wrapping]}>
        {total && (
          <View accessible role="status" aria-label={`Total ${total.amount}`} aria-live="polite">
            <Text variant="caption" tone="secondary">
              {total.caption}
            </Text>
            <Text variant="title">{total.amount}</Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapping: { flexWrap: 'wrap' },
});
