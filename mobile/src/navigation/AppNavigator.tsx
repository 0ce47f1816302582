import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTheme } from '../theme/useTheme';
import { hasLanded, landingOn } from './landing';
import { linkingAt } from './linking';
import type { StackRoutes } from './routes';
import { SCREENS_AT, type Stage } from './stages';

const Stack = createStackNavigator<StackRoutes>();

// Without flex on the card, a screen does not scroll in a browser.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

interface Props {
  stage: Stage;
  /** Floats over every screen, and may navigate. */
  children?: ReactNode;
  /** Takes its own room beneath them. */
  footer?: ReactNode;
}

export function AppNavigator({ stage, children, footer }: Props): ReactNode {
  const { isDark, colours } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  const linking = useMemo(() => linkingAt(stage), [stage]);
  return (
    <NavigationContainer
      key={stage}
      theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
      linking={linking}
      initialState={landingOn(SCREENS_AT[stage][0][0])}
      onReady={stage === 'ready' ? hasLanded : undefined}
      documentTitle={{ formatter: () => 'Classbook' }}
    >
      {/* Its own provider, so that screens do not pad for a home bar that the footer covers. */}
      <SafeAreaProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {SCREENS_AT[stage].map(([name, { component }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        {children}
      </SafeAreaProvider>
      {footer}
    </NavigationContainer>
  );
}
