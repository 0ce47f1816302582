import { offsetOf } from '@classbook/core/calendar/hours';
import type { Piece } from '@classbook/core/calendar/pieces';
import type { ClockMinutes, Day } from '@classbook/core/time/days';
import { use, useEffect, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SightContext } from '../../../hooks/sight';
import { space, tabBarReach } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import type { Lens } from '../lens';
import { MarkKey } from '../MarkKey';
import { HOUR_GUTTER, TOP_MARGIN, type Grid } from './geometry';
import { Ghost } from './Ghost';
import { HourLines } from './HourLines';
import { NowLine } from './NowLine';
import { TimeBlock } from './TimeBlock';
import { useEdgeScroll } from './useEdgeScroll';
import { useOpeningOffset } from './useOpeningOffset';
import { useTimelineTouch, type TimelineActions } from './useTimelineTouch';

interface Props {
  grid: Grid;
  pieces: readonly Piece[];
  lens: Lens;
  /** The time at the top when it is first shown. */
  opensAt: ClockMinutes;
  actions: TimelineActions & { onOpenDay: (day: Day) => void };
}

/** Classes on ruled hours, in one column or seven. */
export function Timeline({ grid, pieces, lens, opensAt, actions }: Props): ReactElement {
  const { colours } = useTheme();
  const floor = tabBarReach(useSafeAreaInsets().bottom);
  const openingY = offsetOf(grid.scale, opensAt);
  const [opening] = useState({ x: 0, y: openingY });
  const scroll = useEdgeScroll(floor, opening.y);
  const { scroller, scrollProps } = scroll;
  useOpeningOffset(scroller, opening.y);
  const sight = use(SightContext);
  // While it waits out of sight, the time moves on and classes are added.
  useEffect(() => {
    if (!sight.getState()) scroller.current?.scrollTo({ y: openingY, animated: false });
  }, [sight, scroller, openingY]);
  const { gesture, groundProps, landing } = useTimelineTouch(
    { grid, pieces, zone: lens.zone },
    scroll,
    actions,
  );
  return (
    <ScrollView
      ref={scroller}
      testID="timeline"
      tabIndex={0}
      style={{ backgroundColor: colours.card }}
      contentOffset={opening}
      contentContainerStyle={{ paddingBottom: floor + space.sm }}
      {...scrollProps}
    >
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          testID="hours"
          collapsable={false}
          style={[styles.grid, { height: grid.scale.height }]}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} {...groundProps} />
          <HourLines grid={grid} timeOff={lens.timeOff} />
          {pieces.map((piece) => (
            <TimeBlock
              key={piece.session.id + piece.day}
              piece={piece}
              grid={grid}
              lens={lens}
              onOpen={actions.onOpen}
              onOpenDay={actions.onOpenDay}
              onHold={actions.onHold}
            />
          ))}
          <NowLine grid={grid} lens={lens} />
          {landing && <Ghost landing={landing} grid={grid} lens={lens} />}
        </View>
      </GestureDetector>
      <MarkKey />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: TOP_MARGIN, marginLeft: HOUR_GUTTER, marginRight: space.xs },
});
