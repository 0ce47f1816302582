import type { Instant } from '@classbook/core/time/days';
import { formatClock } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import { uses24Hours } from './locale';

/** An instant's time of day in a zone, on the 12- or 24-hour clock that this device uses. */
export function clockOf(instant: Instant, zone: string): string {
  return formatClock(wallClockOf(instant, zone).minutes, uses24Hours);
}
