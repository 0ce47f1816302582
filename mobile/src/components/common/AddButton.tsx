import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { reserveCorner } from '../../hooks/announcements';
import { CONTROL_HEIGHT, radius, space, tabBarReach } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { useIsInTabs } from './useIsInTabs';

interface Props {
  label: string;
  onPress: () => void;
  aboveTabs?: boolean;
}

export function AddButton({ label, onPress, aboveTabs }: Props): ReactElement {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isInTabs = useIsInTabs();
  const floor = (aboveTabs ?? isInTabs) ? tabBarReach(bottom) : bottom;
  useFocusEffect(reserveCorner);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { bottom: floor + space.md },
        pressed && styles.pressed,
      ]}
    >
      <GradientFill />
      <Icon name="add" colour={colours.onAccent} weight="bold" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.96 }] },
});
