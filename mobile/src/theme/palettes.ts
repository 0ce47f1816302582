const LIGHT = {
  page: '#F7F7FA',
  card: '#FFFFFF',
  raised: '#F0EEF5',
  outline: '#DED9E8',
  text: '#201C29',
  secondary: '#514B60',
  faint: '#6B6479',
  accent: '#7C3AED',
  onAccent: '#FFFFFF',
  accentText: '#6530C9',
  destructive: '#C62828',
  positive: '#287A3E',
  owed: '#A64F00',
  paid: '#9D174D',
  scrim: '#11101880',
};

export type Colours = typeof LIGHT;
export type Tone = keyof Colours;

const DARK: Colours = {
  page: '#111018',
  card: '#1A1724',
  raised: '#221E2E',
  outline: '#332D42',
  text: '#FFFFFF',
  secondary: '#C8C4DA',
  faint: '#9B95B5',
  accent: '#7C3AED',
  onAccent: '#FFFFFF',
  accentText: '#A78BFA',
  destructive: '#FF5252',
  positive: '#66D17A',
  owed: '#FF7A00',
  paid: '#FF3D81',
  scrim: '#000000A6',
};

const GRADIENT = ['#7C3AED', '#B91C5C', '#C65300'] as const;

export interface Theme {
  isDark: boolean;
  colours: Colours;
  gradient: typeof GRADIENT;
}

export const LIGHT_THEME: Theme = { isDark: false, colours: LIGHT, gradient: GRADIENT };
export const DARK_THEME: Theme = { isDark: true, colours: DARK, gradient: GRADIENT };
