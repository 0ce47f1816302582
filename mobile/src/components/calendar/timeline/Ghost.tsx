import type { Piece } from '@classbook/core/calendar/pieces';
import type { Session } from '@classbook/core/sessions/session';
import { formatClock } from '@classbook/core/time/format';
import type { WallClock } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { uses24Hours } from '../../../device/locale';
import { inkOn } from '../../../theme/contrast';
import { useTheme } from '../../../theme/useTheme';
import { Text } from '../../common/Text';
import { colourOf } from '../classColour';
import type { Lens } from '../lens';
import { frameOf, type Grid } from './geometry';

/** Where a held class would land, or, with no class, where a new one would go. */
export interface Landing {
  session?: Session;
  start: WallClock;
  place: Pick<Piece, 'day' | 'from' | 'to'>;
}

interface Props {
  landing: Landing;
  grid: Grid;
  lens: Lens;
}

export function Ghost({ landing: { session, start, place }, grid, lens }: Props): ReactElement {
  const { colours } = useTheme();
  const colour = session ? colourOf(session, lens.studios) : colours.accent;
  const frame = frameOf(grid, { ...place, lane: 0, lanes: 1 });
  const clock = formatClock(start.minutes, uses24Hours);
  return (
    <View testID="landing" style={[frame, styles.ghost, { backgroundColor: colour }]}>
      <Text variant="caption" numberOfLines={1} style={{ color: inkOn(colour) }}>
        {session?.title ?? '+'}
      </Text>
      <Text
        variant="label"
        tone="page"
        numberOfLines={1}
        style={[styles.time, { backgroundColor: colours.text }]}
      >
        {clock}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ghost: {
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.35)',
    pointerEvents: 'none',
  },
  // Above the block, where the thumb does not hide it.
  time: {
    position: 'absolute',
    top: -26,
    minWidth: 50,
    borderRadius: 11,
    overflow: 'hidden',
    fontSize: 11,
    lineHeight: 22,
    textAlign: 'center',
  },
});
