import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { ProblemText } from '../../components/common/ProblemText';

interface Props {
  problem: string | null | undefined;
  children: ReactNode;
}

/** Pins a failure beside the buttons, where it is seen however far the lines have scrolled. */
export function ActionFooter({ problem, children }: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <ProblemText problem={problem} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
