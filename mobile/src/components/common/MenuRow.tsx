import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PRESSED_OPACITY, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => void;
}

export function MenuRow({ icon, label, detail, onPress }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="heading">{label}</Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="next" size={18} colour={colours.faint} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: PRESSED_OPACITY },
  words: { flex: 1 },
});
