import type { TextStyle } from 'react-native';

/** Hides the lines of a text that fall below its height. */
export const CLIPPED: TextStyle = { overflow: 'hidden' };
