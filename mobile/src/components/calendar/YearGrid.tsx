import { inChunks } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import { addMonths, type Day } from '@classbook/core/time/days';
import { MONTHS } from '@classbook/core/time/format';
import { daysIn, periodOf } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { StudiosById } from './classColour';
import { MonthTile } from './MonthTile';

const COLUMNS = 3;

interface Props {
  selected: Day;
  today: Day;
  sessionsByDay: ReadonlyMap<Day, Session[]>;
  studios: StudiosById;
  currency: string;
  /** Given today for the current month, and the first day for any other. */
  onOpenMonth: (day: Day) => void;
}

export function YearGrid({
  selected,
  today,
  sessionsByDay,
  studios,
  currency,
  onOpenMonth,
}: Props): ReactElement {
  const january = periodOf('year', selected).from;
  const currentMonth = periodOf('month', today).from;
  const months = MONTHS.map((_, index) => addMonths(january, index));
  return (
    <View style={styles.grid}>
      {inChunks(months, COLUMNS).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((month) => (
            <MonthTile
              key={month}
              month={month}
              sessions={daysIn(periodOf('month', month)).flatMap(
                (day) => sessionsByDay.get(day) ?? [],
              )}
              studios={studios}
              currency={currency}
              isCurrent={month === currentMonth}
              onPress={() => onOpenMonth(month === currentMonth ? today : month)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
});
