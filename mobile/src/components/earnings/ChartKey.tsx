import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Text } from '../common/Text';
import { ColourDot } from '../form/ColourDot';
import type { Source } from './measures';

export function ChartKey({ keys }: { keys: readonly Source[] }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {keys.map(({ name, colour }) => (
        <View key={name} style={styles.key}>
          <ColourDot colour={colour} />
          <Text variant="caption" tone="secondary">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
