import type { ClockMinutes } from '../time/days';
import type { Piece } from './pieces';

const HOURS_PER_DAY = 24;
const WORKING_DAY = [8, 19];
const FEW_HOURS = 6;
const HEIGHTS = { quiet: 26, leastBusy: 60, mostBusy: 84 };

export interface HourRow {
  hour: number;
  top: number;
  height: number;
}

/** The hours that a timeline shows, in order, and how tall each is. */
export interface HourScale {
  rows: HourRow[];
  height: number;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

function scaleOf(first: number, heights: number[]): HourScale {
  const rows: HourRow[] = [];
  let top = 0;
  for (const height of heights) {
    rows.push({ hour: first + rows.length, top, height });
    top += height;
  }
  return { rows, height: top };
}

export function wholeDay(hourHeight: number): HourScale {
  return scaleOf(0, Array<number>(HOURS_PER_DAY).fill(hourHeight));
}

/**
 * From an hour before the first class to an hour after the last, or the working day when there are few.
 * Hours in which nothing is taught shrink first, so that mornings and evenings share a screen.
 */
export function fitHours(pieces: readonly Piece[], room: number): HourScale {
  const isBusy = (hour: number): boolean =>
    pieces.some(({ from, to }) => from < (hour + 1) * 60 && to > hour * 60);
  const busy = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour).filter(isBusy);
  const usual = busy.length < FEW_HOURS ? WORKING_DAY : [];
  const first = Math.max(Math.min(...busy, ...usual) - 1, 0);
  const last = Math.min(Math.max(...busy, ...usual) + 1, HOURS_PER_DAY - 1);

  const count = last - first + 1;
  const quietCount = count - busy.length;
  const share = (room - quietCount * HEIGHTS.quiet) / Math.max(busy.length, 1);
  const busyHeight = clamp(Math.floor(share), HEIGHTS.leastBusy, HEIGHTS.mostBusy);
  const rest = (room - busy.length * busyHeight) / Math.max(quietCount, 1);
  const quietHeight = clamp(Math.floor(rest), HEIGHTS.quiet, busyHeight);
  return scaleOf(
    first,
    Array.from({ length: count }, (_, at) =>
      busy.includes(first + at) ? busyHeight : quietHeight,
    ),
  );
}

export function showsTime({ rows }: HourScale, minutes: ClockMinutes): boolean {
  return rows.some(({ hour }) => hour === Math.floor(minutes / 60));
}

/** Times outside the scale land on its nearer end. */
export function offsetOf({ rows, height }: HourScale, minutes: ClockMinutes): number {
  const row = rows.find(({ hour }) => minutes < (hour + 1) * 60);
  return row ? row.top + Math.max(minutes / 60 - row.hour, 0) * row.height : height;
}

/** The reverse of `offsetOf`, unrounded. */
export function minutesAt({ rows, height }: HourScale, offset: number): number {
  const inside = clamp(offset, 0, height - 1);
  const row = rows.find(({ top, height: rowHeight }) => inside < top + rowHeight);
  return row ? (row.hour + (inside - row.top) / row.height) * 60 : 0;
}
