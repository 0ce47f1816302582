import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { OnboardingScreen } from '../screens/Account/OnboardingScreen';
import { SignInScreen } from '../screens/Account/SignInScreen';
import { SettingsScreen } from '../screens/Account/SettingsScreen';
import { ClassDetailScreen } from '../screens/Classes/ClassDetailScreen';
import { ClassEditorScreen } from '../screens/Classes/ClassEditorScreen';
import { ConfirmScreen } from '../screens/Classes/ConfirmScreen';
import { InvoiceDetailScreen } from '../screens/Invoices/InvoiceDetailScreen';
import { NewInvoiceScreen } from '../screens/Invoices/NewInvoiceScreen';
import { StudioDetailScreen } from '../screens/Studios/StudioDetailScreen';
import { StudioEditorScreen } from '../screens/Studios/StudioEditorScreen';
import { StudiosScreen } from '../screens/Studios/StudiosScreen';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

// Without flex on the card, a screen does not scroll in a browser.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function AppNavigator({
  stage,
}: {
  stage: 'signedOut' | 'onboarding' | 'ready';
}): ReactNode {
  const { isDark, colours } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={stage}
      theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
      linking={stage === 'ready' ? linking : undefined}
      documentTitle={{ formatter: () => 'Classbook' }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {stage === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
            <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
            <Stack.Screen name="Confirm" component={ConfirmScreen} />
            <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
            <Stack.Screen name="NewInvoice" component={NewInvoiceScreen} />
            <Stack.Screen name="StudioDetail" component={StudioDetailScreen} />
            <Stack.Screen name="StudioEditor" component={StudioEditorScreen} />
            <Stack.Screen name="Studios" component={StudiosScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
