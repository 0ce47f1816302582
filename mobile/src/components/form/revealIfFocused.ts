import type { View } from 'react-native';

/** On a phone the screen's keyboard-aware scroll view already keeps room beneath a focused field. */
export function revealIfFocused(_frame: View | null): void {}
