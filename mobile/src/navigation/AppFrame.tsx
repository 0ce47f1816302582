import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '../components/common/Loaded';
import { Snackbar } from '../components/common/Snackbar';
import { AccountContext, useAccountLoad } from '../data/account';
import { useSignInKey } from '../data/auth';
import { Reminders } from '../notifications/Reminders';
import { SyncStatus } from '../screens/Sync/SyncStatus';
import { COLUMN_WIDTH } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppNavigator } from './AppNavigator';

function SignedIn(): ReactNode {
  const state = useAccountLoad();
  if (!state.data) return <Loaded state={state}>{() => null}</Loaded>;
  return (
    <AccountContext value={state.data}>
      <AppNavigator first={state.data.onboarded ? 'Tabs' : 'Onboarding'} footer={<SyncStatus />}>
        {state.data.onboarded && <Reminders />}
        <Snackbar />
      </AppNavigator>
    </AccountContext>
  );
}

/** The app as a centred column, showing what suits whoever is signed in. */
export function AppFrame(): ReactNode {
  const { isDark, colours } = useTheme();
  const signInKey = useSignInKey();
  return (
    <View style={[styles.page, { backgroundColor: colours.raised }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View
        style={[
          styles.column,
          { backgroundColor: colours.page, boxShadow: `0 0 0 1px ${colours.outline}` },
        ]}
      >
        {signInKey === null && <AppNavigator first="SignIn" />}
        {signInKey ? <SignedIn key={signInKey} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
