import { minutesAt, offsetOf, type HourScale } from '@classbook/core/calendar/hours';
import type { Piece } from '@classbook/core/calendar/pieces';
import type { Day } from '@classbook/core/time/days';
import type { ViewStyle } from 'react-native';

/** The width of the hour labels beside the columns. */
export const HOUR_GUTTER = 36;
/** Room above the first hour for its label. */
export const TOP_MARGIN = 10;

/** Between blocks that sit side by side, as a percentage of the grid's width. */
const SIDE_GAP = 0.4;

/** A column for each day, and a row for each hour. */
export interface Grid {
  days: readonly Day[];
  scale: HourScale;
}

export interface Point {
  x: number;
  y: number;
}

export interface Spot {
  day: Day;
  minutes: number;
  /** From 0 at the left of the day's column to 1 at its right. */
  across: number;
}

export function frameOf(
  { days, scale }: Grid,
  place: Omit<Piece, 'session'>,
): ViewStyle & { height: number } {
  const top = offsetOf(scale, place.from);
  const width = 100 / days.length / place.lanes;
  return {
    position: 'absolute',
    top,
    height: offsetOf(scale, place.to) - top,
    left: `${(days.indexOf(place.day) * place.lanes + place.lane) * width + SIDE_GAP}%`,
    width: `${width - 1.5 * SIDE_GAP}%`,
  };
}

/** What lies under a point of a grid so wide. Points outside it give its nearest edge. */
export function spotAt({ days, scale }: Grid, width: number, { x, y }: Point): Spot {
  const columns = (Math.min(Math.max(x, 0), width - 1) / width) * days.length;
  return {
    day: days[Math.floor(columns)] ?? '',
    minutes: minutesAt(scale, y),
    across: columns % 1,
  };
}
