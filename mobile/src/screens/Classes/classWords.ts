import type { Session, SessionType } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { DAY_MS, type Instant } from '@classbook/core/time/days';
import { formatClock, formatPeriod, formatShortDay } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import { countClasses } from '@classbook/core/words';
import { deviceZone } from '../../device/clock';
import { uses24Hours } from '../../device/locale';

export const TYPE_NAMES: Record<SessionType, string> = {
  studio: 'Studio class',
  cover: 'Cover',
  private: 'Private session',
};

export const CLASS_GONE = {
  icon: 'schedule',
  title: 'This class was deleted',
  hint: 'Go back to see the rest of your schedule.',
} as const;

const HALF_A_YEAR_MS = 183 * DAY_MS;

/** "Tue 30 Mar, 18:30", with the year when it is far enough away to be in doubt. */
export function whenOf(start: Instant, zone: string = deviceZone()): string {
  const { day, minutes } = wallClockOf(start, zone);
  const isFar = Math.abs(Date.parse(start) - Date.now()) > HALF_A_YEAR_MS;
  return `${isFar ? formatPeriod('day', day) : formatShortDay(day)}, ${formatClock(minutes, uses24Hours)}`;
}

/** One class by its title, and several by their number. */
export function subjectOf(sessions: readonly Session[]): string {
  const [first] = sessions;
  return first && sessions.length === 1 ? first.title : countClasses(sessions.length);
}

export function whereOf({ clientName }: Session, studio: Studio | undefined): string {
  return studio?.name ?? clientName ?? TYPE_NAMES.private;
}
