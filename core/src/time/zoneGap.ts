import { daysBetween, MINUTES_PER_DAY, type Instant } from './days';
import { formatDuration } from './format';
import { wallClockOf } from './zones';

/** "New York" for America/New_York. */
export function zoneName(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** What to tell someone whose device is in another zone than her home. Null when it is not. */
export function describeZoneGap(zone: string, homeZone: string, now: Instant): string | null {
  if (zone === homeZone) return null;
  const [here, home] = [wallClockOf(now, zone), wallClockOf(now, homeZone)];
  const ahead = daysBetween(home.day, here.day) * MINUTES_PER_DAY + here.minutes - home.minutes;
  const gap =
    ahead === 0
      ? 'the same for now as'
      : `${formatDuration(Math.abs(ahead))} ${ahead > 0 ? 'ahead of' : 'behind'}`;
  return `Showing ${zoneName(zone)} time, ${gap} home (${zoneName(homeZone)}).`;
}
