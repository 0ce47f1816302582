import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreSignIn } from './src/data/auth';
import { queryClient } from './src/data/client/cache';
import { keepInSync } from './src/data/outbox/triggers';
import { InputRoot } from './src/device/InputRoot';
import { answerKeys } from './src/device/keys';
import { restorePreferences } from './src/device/preferences';
import { AppFrame } from './src/navigation/AppFrame';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { useFontsReady } from './src/theme/useFontsReady';

export function App(): ReactNode {
  const hasFonts = useFontsReady();
  useEffect(() => {
    // First, so that no screen shows in the wrong colours. Unreadable ones leave the defaults.
    void restorePreferences()
      .catch(() => undefined)
      .then(restoreSignIn);
    return keepInSync();
  }, []);
  useEffect(() => answerKeys(), []);

  return (
    <InputRoot>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>{hasFonts && <AppFrame />}</ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </InputRoot>
  );
}
