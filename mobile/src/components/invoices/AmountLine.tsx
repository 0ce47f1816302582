import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Text } from '../common/Text';

interface Props {
  title: string;
  detail?: string;
  /** Already formatted. */
  amount?: string;
  action?: ReactNode;
}

export function AmountLine({ title, detail, amount, action }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="body">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {amount ? <Text variant="label">{amount}</Text> : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
