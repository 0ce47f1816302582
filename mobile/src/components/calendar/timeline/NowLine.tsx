import { showsTime } from '@classbook/core/calendar/hours';
import { wallClockOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/useTheme';
import type { Lens } from '../lens';
import { frameOf, type Grid } from './geometry';

export function NowLine({ grid, lens }: { grid: Grid; lens: Lens }): ReactElement | null {
  const { colours } = useTheme();
  const { day, minutes } = wallClockOf(lens.now, lens.zone);
  if (!grid.days.includes(day) || !showsTime(grid.scale, minutes)) return null;
  const frame = frameOf(grid, { day, from: minutes, to: minutes, lane: 0, lanes: 1 });
  const fill = { backgroundColor: colours.destructive };
  return (
    <View
      testID="now-line"
      style={[frame, styles.line, fill, grid.days.length > 1 && styles.behind]}
    >
      <View style={[styles.dot, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 2, marginTop: -1, pointerEvents: 'none' },
  // Across a week's small text it would pass for the strike of a cancelled class.
  behind: { zIndex: -1 },
  dot: { width: 8, height: 8, marginTop: -3, marginLeft: -4, borderRadius: 4 },
});
