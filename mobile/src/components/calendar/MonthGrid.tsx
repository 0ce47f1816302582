import { inChunks } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { WEEKDAYS } from '@classbook/core/time/format';
import { daysIn, periodOf } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import type { StudiosById } from './classColour';
import { DayCell } from './DayCell';

interface Props {
  selected: Day;
  today: Day;
  sessionsByDay: ReadonlyMap<Day, Session[]>;
  studios: StudiosById;
  onSelect: (day: Day) => void;
}

/** The selected day's month. Other months' days are blank, so the blocks agree with the totals. */
export function MonthGrid({
  selected,
  today,
  sessionsByDay,
  studios,
  onSelect,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { from, to } = periodOf('month', selected);
  const days = daysIn({ from: periodOf('week', from).from, to: periodOf('week', to).to });
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.names}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="caption"
            tone="faint"
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {name.slice(0, 3)}
          </Text>
        ))}
      </View>
      {inChunks(days, WEEKDAYS.length).map((week) => (
        <View key={week[0]} style={[styles.week, { borderColor: colours.outline }]}>
          {week.map((day) => (
            <View key={day} style={styles.column}>
              {day >= from && day <= to && (
                <DayCell
                  day={day}
                  sessions={sessionsByDay.get(day) ?? []}
                  studios={studios}
                  isSelected={day === selected}
                  isToday={day === today}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Borrows from the gutter, which keeps a cell 44 wide on the narrowest phones.
  grid: { marginHorizontal: -space.sm - 2 },
  names: { flexDirection: 'row', paddingBottom: space.xs },
  name: { flex: 1, textAlign: 'center' },
  week: { flexDirection: 'row', paddingVertical: 1, borderTopWidth: StyleSheet.hairlineWidth },
  column: { flex: 1, flexDirection: 'row' },
});
