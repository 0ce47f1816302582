import { countClasses, countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ProblemText } from '../../components/common/ProblemText';
import { SwitchRow } from '../../components/common/SwitchRow';
import { space } from '../../theme/metrics';

interface Props {
  count: number;
  pastCount: number;
  pastPaid: boolean;
  onPastPaid: (pastPaid: boolean) => void;
  problem: string | null;
  busy: boolean;
  onAdd: () => void;
}

/** The question about past classes is pinned with the button, so that it cannot be missed. */
export function AddClassesFooter(props: Props): ReactElement {
  const { count, pastCount, pastPaid, onPastPaid, problem, busy, onAdd } = props;
  return (
    <View style={styles.footer}>
      {pastCount > 0 && (
        <SwitchRow
          label={`${countOf(pastCount, 'past class was', 'past classes were')} already paid`}
          hint={
            pastPaid ? 'Kept as history, and never invoiced.' : 'You will confirm, then invoice.'
          }
          isOn={pastPaid}
          onChange={onPastPaid}
        />
      )}
      <ProblemText problem={problem} />
      <Button
        label={count > 0 ? `Add ${countClasses(count)}` : 'Choose a studio first'}
        disabled={count === 0}
        busy={busy}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: space.sm },
});
