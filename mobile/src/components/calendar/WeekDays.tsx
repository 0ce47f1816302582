import { timeOffOn } from '@classbook/core/calendar/days';
import { counted } from '@classbook/core/calendar/tally';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { weekdayName } from '@classbook/core/time/format';
import { daysIn, periodOf } from '@classbook/core/time/periods';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { colourOf } from './classColour';
import { DateDisc } from './DateDisc';
import { dayButton } from './dayButton';
import type { Lens } from './lens';

const MAX_DOTS = 6;
const NO_SESSIONS: readonly Session[] = [];

interface Shared {
  lens: Lens;
  /** A dot for each class, beneath its date. */
  hasDots?: boolean;
  onPress: (day: Day) => void;
}

interface HeadProps extends Shared {
  day: Day;
  sessions: readonly Session[] | undefined;
  isSelected: boolean;
}

const DayHead = memo(function DayHead(props: HeadProps): ReactElement {
  const { day, sessions, isSelected, lens, hasDots, onPress } = props;
  const { colours } = useTheme();
  const isToday = day === lens.today;
  const isOff = timeOffOn(day, lens.timeOff).length > 0;
  return (
    <Pressable
      {...dayButton(day, sessions, { isToday, isOff, isSelected })}
      onPress={() => onPress(day)}
      style={({ pressed }) => [styles.head, pressed && { backgroundColor: colours.raised }]}
    >
      <Text
        tone={isOff ? 'positive' : 'faint'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {isOff ? `${weekdayName(day).slice(0, 2)} off` : weekdayName(day).slice(0, 3)}
      </Text>
      <DateDisc day={day} isSelected={isSelected} isToday={isToday} size="large" />
      {hasDots && (
        <View style={styles.dots}>
          {counted(sessions ?? [])
            .slice(0, MAX_DOTS)
            .map((session) => (
              <View
                key={session.id}
                style={[styles.dot, { backgroundColor: colourOf(session, lens.studios) }]}
              />
            ))}
        </View>
      )}
    </Pressable>
  );
});

interface Props extends Shared {
  selected: Day;
  sessionsByDay: ReadonlyMap<Day, Session[]> | undefined;
}

/** The seven dates of the selected day's week, side by side. */
export function WeekDays({ selected, sessionsByDay, ...shared }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {daysIn(periodOf('week', selected)).map((day) => (
        <DayHead
          key={day}
          day={day}
          sessions={sessionsByDay && (sessionsByDay.get(day) ?? NO_SESSIONS)}
          isSelected={day === selected}
          {...shared}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  head: { flex: 1, paddingVertical: 2, borderRadius: radius.button },
  name: { textAlign: 'center', fontSize: 12, lineHeight: 16 },
  dots: {
    height: 9,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
  dot: { width: 5, height: 5, borderRadius: 3 },
});
