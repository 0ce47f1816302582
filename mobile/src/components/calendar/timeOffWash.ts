import { tint } from '../../theme/contrast';
import type { Colours } from '../../theme/palettes';

/** The ground of a day off, in every view. */
export function timeOffWash(colours: Colours): string {
  return tint(colours.positive, 0.09);
}
