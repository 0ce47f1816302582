import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: colours.outline }]}
    >
      <Icon name={icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
