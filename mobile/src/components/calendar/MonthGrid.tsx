import { inChunks } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import { weekdayOf, type Day } from '@classbook/core/time/days';
import { WEEKDAYS } from '@classbook/core/time/format';
import { daysIn, periodOf } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { DayCell } from './DayCell';
import type { Lens } from './lens';

const NO_SESSIONS: readonly Session[] = [];

interface Props {
  selected: Day;
  sessionsByDay: ReadonlyMap<Day, Session[]>;
  lens: Lens;
  onSelect: (day: Day) => void;
  onOpen: (day: Day) => void;
  onHold: (day: Day) => void;
}

/** The selected day's month. Other months' days are blank, so the blocks agree with the totals. */
export function MonthGrid({ selected, sessionsByDay, ...cell }: Props): ReactElement {
  const { colours } = useTheme();
  const month = periodOf('month', selected);
  const days = daysIn(month);
  const firstWeekLength = WEEKDAYS.length - weekdayOf(month.from);
  const weeks = [
    days.slice(0, firstWeekLength),
    ...inChunks(days.slice(firstWeekLength), WEEKDAYS.length),
  ];
  return (
    <View style={[styles.grid, { backgroundColor: colours.card, borderColor: colours.outline }]}>
      <View aria-hidden style={styles.names}>
        {WEEKDAYS.map((name) => (
          <Text key={name} tone="faint" maxFontSizeMultiplier={1.3} style={styles.name}>
            {name.slice(0, 3)}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View
          key={week[0]}
          style={[styles.week, index === 0 && styles.firstWeek, { borderColor: colours.outline }]}
        >
          {week.map((day) => (
            <DayCell
              key={day}
              day={day}
              sessions={sessionsByDay.get(day) ?? NO_SESSIONS}
              isSelected={day === selected}
              {...cell}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  names: { flexDirection: 'row', paddingVertical: 2 },
  name: { flex: 1, textAlign: 'center', fontSize: 12, lineHeight: 16 },
  week: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  firstWeek: { justifyContent: 'flex-end' },
});
