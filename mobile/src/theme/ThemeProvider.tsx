import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Icon, isIconName } from '../components/common/Icon';
import { usePreferences } from '../device/preferences';
import { themeOf } from './palettes';
import { paperThemeOf } from './paperTheme';
import { ThemeContext } from './useTheme';

// Paper would otherwise look for an icon font that the app does not ship.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) =>
    isIconName(name) ? <Icon name={name} size={size} colour={color} /> : null,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { scheme, accent } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (scheme === 'system' ? systemScheme : scheme) === 'dark';
  const theme = useMemo(() => themeOf(isDark, accent), [isDark, accent]);
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
