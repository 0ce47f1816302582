const LIGHT = {
  page: '#F7F7FA',
  card: '#FFFFFF',
  raised: '#F0EEF5',
  outline: '#DED9E8',
  text: '#201C29',
  secondary: '#514B60',
  faint: '#6B6479',
  onAccent: '#FFFFFF',
  destructive: '#C62828',
  positive: '#1F7038',
  owed: '#A04A00',
  paid: '#1F7038',
  earned: '#C2185B',
  caution: '#FF7A00',
  scrim: '#11101880',
};

export type Colours = typeof LIGHT & { accent: string; accentText: string };
export type Tone = keyof Colours;

const DARK: typeof LIGHT = {
  page: '#111018',
  card: '#1A1724',
  raised: '#221E2E',
  outline: '#332D42',
  text: '#FFFFFF',
  secondary: '#C8C4DA',
  faint: '#9B95B5',
  onAccent: '#FFFFFF',
  destructive: '#FF5252',
  positive: '#66D17A',
  owed: '#FF7A00',
  paid: '#66D17A',
  earned: '#FF5C95',
  caution: '#FF7A00',
  scrim: '#000000A6',
};

/** The gradient starts at the accent's fill. White text keeps a contrast of 4.5 all along it. */
export const ACCENTS = {
  violet: {
    label: 'Violet',
    gradient: ['#7C3AED', '#B91C5C', '#C65300'],
    onLight: '#6530C9',
    onDark: '#A78BFA',
  },
  teal: {
    label: 'Teal',
    gradient: ['#007D8A', '#1D6FB8', '#4F46E5'],
    onLight: '#00606A',
    onDark: '#4FD1DC',
  },
  rose: {
    label: 'Rose',
    gradient: ['#CC1F66', '#C62828', '#C65300'],
    onLight: '#A31250',
    onDark: '#FF8AB8',
  },
  blue: {
    label: 'Blue',
    gradient: ['#2563EB', '#4F46E5', '#9333EA'],
    onLight: '#1A49BD',
    onDark: '#8AB4FF',
  },
} as const;

export type AccentName = keyof typeof ACCENTS;

export interface Theme {
  isDark: boolean;
  colours: Colours;
  gradient: readonly [string, string, string];
}

export function themeOf(isDark: boolean, accent: AccentName): Theme {
  const { gradient, onLight, onDark } = ACCENTS[accent];
  const accents = { accent: gradient[0], accentText: isDark ? onDark : onLight };
  return { isDark, colours: { ...(isDark ? DARK : LIGHT), ...accents }, gradient };
}
