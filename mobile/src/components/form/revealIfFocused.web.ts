import type { View } from 'react-native';

/** A browser scrolls only as far as the focused input, which can leave its error out of view. */
export function revealIfFocused(frame: View | null): void {
  if (frame instanceof HTMLElement && frame.contains(document.activeElement)) {
    frame.scrollIntoView({ block: 'nearest' });
  }
}
