import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, useRef, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { announce } from '../hooks/announcements';
import { useTheme } from '../theme/useTheme';
import { hasLanded, landingOn } from './landing';
import { linkingFrom, pathsAbove, type FirstScreen } from './linking';
import type { StackRoutes } from './routes';
import { screenNamed } from './screens';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

const SCREEN_OPTIONS = { headerShown: false };

interface Props {
  first: FirstScreen;
  /** Floats over every screen, and may navigate. */
  children?: ReactNode;
  /** Takes its own room beneath them. */
  footer?: ReactNode;
}

export function AppNavigator({ first, children, footer }: Props): ReactNode {
  const { isDark, colours } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.page } };
  }, [isDark, colours]);
  const linking = useMemo(() => linkingFrom(first), [first]);
  const names = [first, ...Object.keys(pathsAbove(first))] as (keyof StackRoutes)[];
  // A message follows her back from a save, but not on to another screen.
  const depth = useRef(1);
  const followDepth = (state?: NavigationState): void => {
    const reached = state?.routes.length ?? 1;
    if (reached > depth.current) announce(null);
    depth.current = reached;
  };
  return (
    <NavigationContainer
      key={first}
      theme={theme}
      linking={linking}
      initialState={landingOn(first)}
      onReady={first === 'Tabs' ? hasLanded : undefined}
      onStateChange={followDepth}
      documentTitle={{ enabled: false }}
    >
      {/* Its own provider, so that screens do not pad for a home bar that the footer covers. */}
      <SafeAreaProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {names.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={() => (name === 'Tabs' ? Tabs : screenNamed(name))}
            />
          ))}
        </Stack.Navigator>
        {children}
      </SafeAreaProvider>
      {footer}
    </NavigationContainer>
  );
}
