import { counted } from '@classbook/core/calendar/tally';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { formatLongDay } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { PressableProps } from 'react-native';

/** How a screen reader meets a day. Its classes go uncounted until they are known. */
export function dayButton(
  day: Day,
  sessions: readonly Session[] | undefined,
  { isToday, isOff, isSelected }: { isToday: boolean; isOff: boolean; isSelected: boolean },
): PressableProps & { 'aria-pressed': boolean } {
  const count = sessions && countClasses(counted(sessions).length);
  const words = [isToday && 'Today', formatLongDay(day), count, isOff && 'time off'];
  return {
    role: 'button',
    'aria-label': words.filter(Boolean).join(', '),
    'aria-pressed': isSelected,
    accessibilityState: { selected: isSelected },
  };
}
