import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  /** Its accessible name, and what it shows when it has no children. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  children?: ReactNode;
}

export function TickRow({ label, checked, onChange, children }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.box,
          { borderColor: checked ? colours.accent : colours.faint },
          checked && { backgroundColor: colours.accent },
        ]}
      >
        {checked && <Icon name="check" size={16} weight="bold" colour={inkOn(colours.accent)} />}
      </View>
      <View style={styles.content}>{children ?? <Text variant="body">{label}</Text>}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: 0.7 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
  content: { flex: 1 },
});
