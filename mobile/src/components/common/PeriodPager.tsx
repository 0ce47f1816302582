import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, space } from '../../theme/metrics';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onPrevious: () => void;
  onNext: () => void;
  onToday?: () => void;
}

// The arrows keep to the right, so that they stay under the thumb when Today comes and goes.
export function PeriodPager({ title, onPrevious, onNext, onToday }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" aria-live="polite" style={styles.title}>
        {title}
      </Text>
      {onToday && <Button kind="text" label="Today" onPress={onToday} />}
      <IconButton icon="previous" label="Previous" onPress={onPrevious} />
      <IconButton icon="next" label="Next" onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: space.xs },
});
