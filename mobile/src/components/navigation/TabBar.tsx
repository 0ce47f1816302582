import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { tint } from '../../theme/contrast';
import { PRESSED_OPACITY, radius, space, TAB_BAR_HEIGHT, tabBarReach } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { GradientFill } from '../common/GradientFill';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

const ICONS: Record<string, IconName> = {
  Home: 'home',
  Schedule: 'schedule',
  Invoices: 'invoices',
  Earnings: 'earnings',
  More: 'more',
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  isActive: boolean;
}

const Tab = memo(function Tab({ routeKey, name, isActive, navigation }: TabProps): ReactElement {
  const { colours } = useTheme();
  const tone = isActive ? 'accentText' : 'faint';
  function open(): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(name);
  }
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      onPress={open}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={styles.capsule}>
        {isActive && <GradientFill opacity={0.2} />}
        <Icon
          name={ICONS[name] ?? 'more'}
          colour={colours[tone]}
          weight={isActive ? 'duotone' : 'regular'}
        />
      </View>
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {name}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colours, isDark } = useTheme();
  const bottom = tabBarReach(insets.bottom) - TAB_BAR_HEIGHT;
  return (
    <View style={[styles.bar, { bottom, borderColor: colours.outline }]}>
      <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View
        role="tablist"
        style={[
          styles.tabs,
          { backgroundColor: tint(isDark ? colours.raised : colours.card, 0.9) },
        ]}
      >
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            routeKey={key}
            name={name}
            isActive={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: TAB_BAR_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.banner,
    overflow: 'hidden',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)',
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pressed: { opacity: PRESSED_OPACITY },
  capsule: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  label: { fontSize: 11, lineHeight: 16 },
});
