import { useMemo, type ComponentProps } from 'react';
import { configureFonts, type PaperProvider } from 'react-native-paper';
import { fonts } from './fonts';
import { radius } from './metrics';
import type { Theme } from './palettes';
import { useTheme } from './useTheme';

type PaperTheme = ComponentProps<typeof PaperProvider>['theme'];

/** Only the colours that the components in use read: importing a stock theme bundles all of Paper. */
function paperThemeOf({ isDark, colours }: Theme): PaperTheme {
  return {
    dark: isDark,
    roundness: radius.field,
    // Each font file holds one weight; asking for another makes Android drop the family.
    fonts: configureFonts({
      config: { fontFamily: fonts.prose, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      primary: colours.accentText,
      background: colours.card,
      surface: colours.card,
      surfaceVariant: colours.raised,
      surfaceDisabled: colours.outline,
      onBackground: colours.text,
      onSurface: colours.text,
      onSurfaceVariant: colours.secondary,
      onSurfaceDisabled: colours.faint,
      outline: colours.faint,
      outlineVariant: colours.outline,
      error: colours.destructive,
      elevation: { level0: 'transparent' },
    },
  };
}

/** For a Paper component's `theme`. A provider at the root would have every start wait for Paper. */
export function usePaperTheme(): PaperTheme {
  const theme = useTheme();
  return useMemo(() => paperThemeOf(theme), [theme]);
}
