import { MINUTES_PER_DAY, type ClockMinutes } from '../time/days';
import type { Piece } from './pieces';

const ROW_MINUTES = 30;
const ROW_STARTS = Array.from(
  { length: MINUTES_PER_DAY / ROW_MINUTES },
  (_, at) => at * ROW_MINUTES,
);
const ROW_HEIGHTS = { quiet: 9, leastBusy: 22, mostBusy: 38 };
/** Always shown in a week with fewer than six busy hours, to leave somewhere to tap. */
const WORKING_DAY = [7 * 60, 20 * 60];
const FEW_ROWS = 12;

interface Row {
  from: ClockMinutes;
  top: number;
  height: number;
}

/** The half hours that a timeline shows, in order, and how tall each is. */
export interface HourScale {
  rows: Row[];
  height: number;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

function scaleOf(starts: ClockMinutes[], heightOf: (from: ClockMinutes) => number): HourScale {
  const scale: HourScale = { rows: [], height: 0 };
  for (const from of starts) {
    scale.rows.push({ from, top: scale.height, height: heightOf(from) });
    scale.height += heightOf(from);
  }
  return scale;
}

export function wholeDay(hourHeight: number): HourScale {
  return scaleOf(ROW_STARTS, () => (hourHeight * ROW_MINUTES) / 60);
}

/**
 * From just before the first class to just after the last, as near as can be to `room` tall. Times
 * when nothing is taught all week shrink first, so that mornings and evenings share a screen.
 */
export function fitHours(pieces: readonly Piece[], room: number): HourScale {
  const busy = ROW_STARTS.filter((start) =>
    pieces.some(({ from, to }) => from < start + ROW_MINUTES && to > start),
  );
  const wanted = busy.length < FEW_ROWS ? [...busy, ...WORKING_DAY] : busy;
  const first = Math.floor((Math.min(...wanted) - ROW_MINUTES) / 60) * 60;
  const last = Math.max(...wanted) + 60;
  const starts = ROW_STARTS.filter((start) => start >= first && start <= last);

  const quietCount = starts.length - busy.length;
  const share = (room - quietCount * ROW_HEIGHTS.quiet) / Math.max(busy.length, 1);
  const busyHeight = clamp(Math.floor(share), ROW_HEIGHTS.leastBusy, ROW_HEIGHTS.mostBusy);
  const rest = (room - busy.length * busyHeight) / Math.max(quietCount, 1);
  const quietHeight = clamp(Math.floor(rest), ROW_HEIGHTS.quiet, busyHeight);
  return scaleOf(starts, (start) => (busy.includes(start) ? busyHeight : quietHeight));
}

export function showsTime({ rows }: HourScale, minutes: ClockMinutes): boolean {
  return rows.some(({ from }) => from <= minutes && minutes < from + ROW_MINUTES);
}

/** Times outside the scale land on its nearer end. */
export function offsetOf({ rows, height }: HourScale, minutes: ClockMinutes): number {
  const row = rows.find(({ from }) => minutes < from + ROW_MINUTES);
  return row ? row.top + (Math.max(minutes - row.from, 0) / ROW_MINUTES) * row.height : height;
}

/** The reverse of `offsetOf`, unrounded. */
export function minutesAt({ rows, height }: HourScale, offset: number): number {
  const inside = clamp(offset, 0, height - 0.01);
  const row = rows.find((each) => inside < each.top + each.height);
  return row ? row.from + ((inside - row.top) / row.height) * ROW_MINUTES : 0;
}

const MORNING = 8 * 60;

/**
 * The time at the top when a day opens: a little before its first class. Today, given the time, that
 * is a little before now, or before a class that is under way or ended in the last two hours.
 */
export function openingTime(pieces: readonly Piece[], now: ClockMinutes | null): ClockMinutes {
  const starting = pieces.filter(({ from }) => from > 0);
  const starts =
    now === null
      ? (starting.length > 0 ? starting : pieces).map(({ from }) => from)
      : [now, ...pieces.filter(({ to }) => to > now - 2 * 60).map(({ from }) => from)];
  return Math.max((starts.length > 0 ? Math.min(...starts) : MORNING) - 30, 0);
}
