import type { TextStyle } from './typesetter';

export const colours = {
  text: '#201C29',
  secondary: '#514B60',
  faint: '#6B6479',
  accent: '#6530C9',
  panel: '#F5F2FB',
  outline: '#E4E0EC',
  watermark: '#F0EDF5',
  white: '#FFFFFF',
};

export const BAND = ['#7C3AED', '#B91C5C', '#C65300'];

export const STAMP_COLOURS = { draft: '#A64F00', void: '#C62828', paid: '#287A3E' };

const regular = { weight: '400Regular', size: 9.5, leading: 13.5, colour: colours.text } as const;
const bold = { ...regular, weight: '600SemiBold' } as const;

export const styles = {
  title: { ...bold, size: 28, leading: 34 },
  number: { ...bold, size: 12, leading: 18, colour: colours.accent },
  hero: { ...bold, size: 24, leading: 29 },
  stamp: { ...bold, size: 9, leading: 18, tracking: 0.6, colour: colours.white },
  label: { ...bold, size: 7.5, leading: 14, tracking: 0.5, colour: colours.faint },
  name: { ...bold, size: 11.5, leading: 16 },
  strong: bold,
  fact: { ...regular, leading: 15 },
  factName: { ...regular, leading: 15, colour: colours.secondary },
  body: regular,
  quiet: { ...regular, colour: colours.secondary },
  time: { ...regular, colour: colours.secondary, isTabular: true },
  figure: { ...regular, isTabular: true },
  sum: { ...regular, size: 10, leading: 19 },
  balance: { ...bold, size: 12, leading: 30, colour: colours.accent },
  footer: { ...regular, size: 8, colour: colours.faint },
} satisfies Record<string, TextStyle>;
