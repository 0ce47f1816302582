import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fonts } from './fonts';
import { radius } from './metrics';
import type { Theme } from './palettes';

export function paperThemeOf({ isDark, colours }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: radius.field,
    // Each font file holds one weight; asking for another makes Android drop the family.
    fonts: configureFonts({
      config: { fontFamily: fonts.prose, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colours.accentText,
      background: colours.card,
      surface: colours.card,
      surfaceVariant: colours.raised,
      onBackground: colours.text,
      onSurface: colours.text,
      onSurfaceVariant: colours.secondary,
      outline: colours.faint,
      outlineVariant: colours.outline,
      error: colours.destructive,
      backdrop: colours.scrim,
    },
  };
}
