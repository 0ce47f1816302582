import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { CONTROL_HEIGHT, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import type { ClassAction } from './classActions';

interface Props {
  action: ClassAction;
  onTake: (action: ClassAction) => void;
}

export function ActionRow({ action, onTake }: Props): ReactElement {
  const { colours } = useTheme();
  const { label, icon, obstacle } = action;
  const ink = obstacle ? 'faint' : icon === 'delete' ? 'destructive' : null;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={obstacle}
      disabled={obstacle !== undefined}
      onPress={() => onTake(action)}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colours.raised }]}
    >
      <Icon name={icon} colour={colours[ink ?? 'accentText']} />
      <View style={styles.words}>
        <Text tone={ink ?? 'text'} style={styles.label}>
          {label}
        </Text>
        {obstacle ? (
          <Text variant="caption" tone="faint">
            {obstacle}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  label: { fontSize: 16 },
});
