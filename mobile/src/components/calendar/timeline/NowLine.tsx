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
    <View testID="now-line" style={[frame, styles.line, fill]}>
      <View style={[styles.dot, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Behind the blocks: across their text it would pass for the strike of a cancelled class.
  line: { height: 2, marginTop: -1, zIndex: -1, pointerEvents: 'none' },
  dot: { width: 8, height: 8, marginTop: -3, marginLeft: -7, borderRadius: 4 },
});
