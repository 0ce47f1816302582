import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from './palettes';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
