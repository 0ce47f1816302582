import { inChunks } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import { addMonths, type Day } from '@classbook/core/time/days';
import { MONTHS } from '@classbook/core/time/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Lens } from './lens';
import { MonthTile } from './MonthTile';

const COLUMNS = 3;

interface Props {
  january: Day;
  sessionsByDay: ReadonlyMap<Day, Session[]>;
  lens: Lens;
  /** Given the month's first day. */
  onOpenMonth: (month: Day) => void;
}

export const YearGrid = memo(function YearGrid({
  january,
  onOpenMonth,
  ...tile
}: Props): ReactElement {
  const months = MONTHS.map((_, index) => addMonths(january, index));
  return (
    <View style={styles.grid}>
      {inChunks(months, COLUMNS).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((month) => (
            <MonthTile key={month} month={month} onPress={() => onOpenMonth(month)} {...tile} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { gap: 6, paddingHorizontal: space.md, paddingTop: space.xs },
  row: { flexDirection: 'row', gap: 6 },
});
