import type { Piece } from '@classbook/core/calendar/pieces';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { describeClass } from '../../classes/describeClass';
import { blockLook } from '../blockLook';
import { settingOf, type Lens } from '../lens';
import { NarrowFace, SlimFace, WideFace } from './BlockFaces';
import { frameOf, type Grid } from './geometry';
import { HOLD_MS, leaveToGesture } from './useTimelineTouch';

const QUICK_ACTIONS = [{ name: 'longpress', label: 'Quick actions' }];

interface Props {
  piece: Piece;
  grid: Grid;
  lens: Lens;
  onOpen: (session: Session) => void;
  onOpenDay: (day: Day) => void;
  onHold: (session: Session) => void;
}

export const TimeBlock = memo(function TimeBlock(props: Props): ReactElement {
  const { piece, grid, lens, onOpen, onOpenDay, onHold } = props;
  const { session } = piece;
  const look = blockLook(session, lens, useTheme());
  const isNarrow = grid.days.length > 1;
  const words = describeClass(session, { ...settingOf(session, lens), showDate: isNarrow });
  const frame = frameOf(grid, piece);
  const height = frame.height - 1;
  const slop = Math.max(TOUCH_TARGET - height, 0) / 2;
  const { Face, style } = SHAPES[isNarrow ? (piece.lanes > 1 ? 'slim' : 'narrow') : 'wide'];
  // Too thin to aim at, so the whole group does what the date above it does.
  const opensDay = isNarrow && piece.lanes > 2;
  return (
    <Pressable
      testID="class-block"
      role="button"
      aria-label={words.spoken}
      accessibilityActions={QUICK_ACTIONS}
      onAccessibilityAction={() => onHold(session)}
      hitSlop={{ top: slop, bottom: slop }}
      tabIndex={opensDay ? -1 : 0}
      onPress={() => (opensDay ? onOpenDay(piece.day) : onOpen(session))}
      onLongPress={leaveToGesture}
      delayLongPress={HOLD_MS}
      style={({ pressed }) => [
        styles.block,
        style,
        look.box,
        { ...frame, height },
        pressed && styles.pressed,
      ]}
    >
      <Face piece={piece} look={look} words={words} lens={lens} height={height} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  block: { marginTop: 1, padding: 1, overflow: 'hidden' },
  slim: { paddingTop: 2, paddingHorizontal: 0, borderRadius: 4 },
  narrow: { paddingTop: 2, paddingLeft: 2, paddingRight: 0, borderRadius: 6 },
  wide: { paddingHorizontal: 10, borderRadius: 10 },
  pressed: { opacity: PRESSED_OPACITY },
});

const SHAPES = {
  slim: { Face: SlimFace, style: styles.slim },
  narrow: { Face: NarrowFace, style: styles.narrow },
  wide: { Face: WideFace, style: styles.wide },
};
