import { timeOffOn } from '@classbook/core/calendar/days';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { ClockMinutes } from '@classbook/core/time/days';
import { formatClock } from '@classbook/core/time/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { uses24Hours } from '../../../device/locale';
import { fonts } from '../../../theme/fonts';
import { useTheme } from '../../../theme/useTheme';
import { timeOffWash } from '../timeOffWash';
import { HOUR_GUTTER, type Grid } from './geometry';

function hourLabel(minutes: ClockMinutes): string {
  const clock = formatClock(minutes, uses24Hours);
  return uses24Hours ? clock : clock.replace(':00', '');
}

interface Props {
  grid: Grid;
  timeOff: readonly TimeOff[];
}

/** The ruled paper behind the classes, with days off washed in. */
export const HourLines = memo(function HourLines({ grid, timeOff }: Props): ReactElement {
  const { colours } = useTheme();
  const rule = { borderColor: colours.outline };
  const ink = { color: colours.faint };
  return (
    <View aria-hidden style={styles.paper}>
      {grid.days.map((day) => (
        <View
          key={day}
          style={[
            styles.column,
            rule,
            timeOffOn(day, timeOff).length > 0 && { backgroundColor: timeOffWash(colours) },
          ]}
        />
      ))}
      {grid.scale.rows
        .filter(({ from }) => from % 60 === 0)
        .map(({ from, top }) => (
          <View key={from} style={[styles.line, rule, { top }]}>
            <Text allowFontScaling={false} style={[styles.label, ink]}>
              {hourLabel(from)}
            </Text>
          </View>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
  column: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  line: { position: 'absolute', left: 0, right: 0, borderTopWidth: StyleSheet.hairlineWidth },
  label: {
    position: 'absolute',
    top: -7,
    left: -HOUR_GUTTER,
    width: HOUR_GUTTER - 4,
    textAlign: 'right',
    fontFamily: fonts.prose,
    fontSize: 10,
    lineHeight: 13,
  },
});
