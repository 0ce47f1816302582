import { minutesAt, offsetOf } from '@classbook/core/calendar/hours';
import { pieceAt, type Piece } from '@classbook/core/calendar/pieces';
import { draggedStart, slotAt } from '@classbook/core/calendar/slots';
import type { Session } from '@classbook/core/sessions/session';
import { daysBetween, MINUTES_PER_DAY } from '@classbook/core/time/days';
import { wallClockOf, type WallClock } from '@classbook/core/time/zones';
import { useRef, useState } from 'react';
import type { PressableProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { spotAt, TOP_MARGIN, type Grid, type Point } from './geometry';
import type { Landing } from './Ghost';
import type { EdgeScroll } from './useEdgeScroll';
import { useScrollBrake } from './useScrollBrake';

export const HOLD_MS = 350;
/** As `onLongPress`, this keeps a hold from also being a tap. */
export const leaveToGesture = (): void => {};
/** A held finger wanders this far without meaning to drag. */
const WANDER = 8;

export interface TimelineActions {
  onOpen: (session: Session) => void;
  onHold: (session: Session) => void;
  onMove: (session: Session, start: WallClock) => void;
  onAdd: (start: WallClock) => void;
}

interface Drag {
  piece: Piece;
  /** Where the finger is, and was first, on the screen. */
  finger: Point;
  origin: Point;
  scrolledAtFirst: number;
  hasMoved: boolean;
}

interface Touch {
  gesture: PanGesture;
  /** For the empty ground behind the blocks. */
  groundProps: PressableProps;
  landing: Landing | null;
}

/**
 * One gesture serves a whole timeline, which is far cheaper than one a block. Holding a class lifts
 * it: letting go there asks for its quick actions, and anywhere else moves it.
 */
export function useTimelineTouch(
  { grid, pieces, zone }: { grid: Grid; pieces: readonly Piece[]; zone: string },
  scroll: EdgeScroll,
  { onHold, onMove, onAdd }: TimelineActions,
): Touch {
  const width = useRef(1);
  const touched = useRef<Point>({ x: 0, y: 0 });
  const isHeld = useRef(false);
  const drag = useRef<Drag | null>(null);
  const [landing, setLanding] = useState<Landing | null>(null);
  useScrollBrake(scroll.scroller, () => isHeld.current);

  const touchedSlot = (): WallClock => {
    const { day, minutes } = spotAt(grid, width.current, touched.current);
    return { day, minutes: slotAt(minutes) };
  };

  const landingOf = ({ piece, finger, origin, scrolledAtFirst, hasMoved }: Drag): Landing => {
    const was = wallClockOf(piece.session.start, zone);
    if (!hasMoved) return { session: piece.session, start: was, place: piece };
    const x = touched.current.x + finger.x - origin.x;
    const down = finger.y - origin.y + scroll.scrolled() - scrolledAtFirst;
    const { day } = spotAt(grid, width.current, { x, y: 0 });
    const top = minutesAt(grid.scale, offsetOf(grid.scale, piece.from) + down);
    const days = daysBetween(piece.day, day);
    const minutes = Math.min(top, MINUTES_PER_DAY - 15) - piece.from;
    const start = draggedStart(was, { days, minutes });
    const shift =
      (daysBetween(was.day, start.day) - days) * MINUTES_PER_DAY + start.minutes - was.minutes;
    return {
      session: piece.session,
      start,
      place: { day, from: piece.from + shift, to: piece.to + shift },
    };
  };

  const showDrag = (): void => {
    const next = drag.current && landingOf(drag.current);
    setLanding((shown) => (shown && next && isSameTime(shown.start, next.start) ? shown : next));
  };

  /* eslint-disable react-hooks/refs -- The builder only stores these callbacks. */
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onBegin(({ x, y }) => {
      touched.current = { x, y };
    })
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      isHeld.current = true;
      const piece = pieceAt(pieces, spotAt(grid, width.current, touched.current));
      if (!piece) return;
      const finger = { x, y };
      const scrolledAtFirst = scroll.scrolled();
      drag.current = { piece, finger, origin: finger, scrolledAtFirst, hasMoved: false };
      showDrag();
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      const held = drag.current;
      if (!held) return;
      held.finger = { x, y };
      held.hasMoved ||= Math.hypot(x - held.origin.x, y - held.origin.y) > WANDER;
      const fingerY = touched.current.y + TOP_MARGIN - held.scrolledAtFirst + y - held.origin.y;
      if (held.hasMoved) scroll.follow(fingerY, showDrag);
      showDrag();
    })
    .onEnd((_, wasLetGo) => {
      const held = drag.current;
      if (!wasLetGo) return;
      if (!held) return onAdd(touchedSlot());
      const { session } = held.piece;
      if (!held.hasMoved) return onHold(session);
      const { start } = landingOf(held);
      if (!isSameTime(start, wallClockOf(session.start, zone))) onMove(session, start);
    })
    .onFinalize(() => {
      isHeld.current = false;
      drag.current = null;
      scroll.stop();
      setLanding(null);
    });
  /* eslint-enable react-hooks/refs */

  const groundProps: PressableProps = {
    onLayout: ({ nativeEvent }) => {
      width.current = nativeEvent.layout.width || width.current;
    },
    // Waits, so that the start of a scroll does not flash a slot.
    unstable_pressDelay: 80,
    onPressIn: () => {
      const start = touchedSlot();
      setLanding({ start, place: { day: start.day, from: start.minutes, to: start.minutes + 60 } });
    },
    onPressOut: () => showDrag(),
    onPress: () => onAdd(touchedSlot()),
    onLongPress: leaveToGesture,
    delayLongPress: HOLD_MS - 80,
  };
  return { gesture, groundProps, landing };
}

function isSameTime(a: WallClock, b: WallClock): boolean {
  return a.day === b.day && a.minutes === b.minutes;
}
