import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../device/preferences';
import { themeOf } from './palettes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { scheme, accent } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (scheme === 'system' ? systemScheme : scheme) === 'dark';
  const theme = useMemo(() => themeOf(isDark, accent), [isDark, accent]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
