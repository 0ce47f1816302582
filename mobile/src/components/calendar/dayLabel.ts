import { counted } from '@classbook/core/calendar/tally';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { formatLongDay } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';

/** What a screen reader says for a day. Its classes go uncounted until they are known. */
export function dayLabel(
  day: Day,
  sessions: readonly Session[] | undefined,
  { isToday, isOff }: { isToday: boolean; isOff: boolean },
): string {
  const count = sessions && countClasses(counted(sessions).length);
  return [isToday && 'Today', formatLongDay(day), count, isOff && 'time off']
    .filter(Boolean)
    .join(', ');
}
