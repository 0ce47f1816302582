import { timeOffOn } from '@classbook/core/calendar/days';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Day } from '@classbook/core/time/days';
import { formatRange } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { timeOffWash } from '../../components/calendar/timeOffWash';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { useNavigate } from '../../navigation/routes';
import { PRESSED_OPACITY, radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useCalendar } from './calendarContext';

/** Names any time off that covers a day, and opens it. */
export function TimeOffNote({ day }: { day: Day }): ReactElement | null {
  const { navigate } = useNavigate();
  const { colours } = useTheme();
  const { timeOff, studios } = useCalendar().lens;
  const spells = timeOffOn(day, timeOff);
  if (spells.length === 0) return null;

  const describe = ({ studioIds, ...range }: TimeOff): string => {
    const names = studioIds?.flatMap((id) => studios.get(id)?.name ?? []).join(', ');
    return `Time off${names ? ` from ${names}` : ''}, ${formatRange(range)}`;
  };
  return (
    <Pressable
      role="button"
      onPress={() => navigate('TimeOff', { day })}
      style={({ pressed }) => [
        styles.note,
        { backgroundColor: timeOffWash(colours) },
        pressed && styles.pressed,
      ]}
    >
      <Icon name="timeOff" size={20} colour={colours.positive} />
      <Text variant="caption" numberOfLines={3} style={styles.words}>
        {spells.map(describe).join('\n')}
      </Text>
      <Icon name="next" size={16} colour={colours.faint} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  pressed: { opacity: PRESSED_OPACITY },
  words: { flex: 1 },
});
