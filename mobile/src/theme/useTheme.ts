import { createContext, useContext } from 'react';
import { themeOf, type Theme } from './palettes';

export const ThemeContext = createContext<Theme>(themeOf(false, 'violet'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
