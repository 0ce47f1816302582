import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/common/Text';

export function RunningTotal({ caption, total }: { caption: string; total: string }): ReactElement {
  return (
    <View accessible role="status" aria-label={`Total ${total}`} aria-live="polite">
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
      <Text variant="title">{total}</Text>
    </View>
  );
}
