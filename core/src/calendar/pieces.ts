import { groupBy } from '../collections';
import type { Session } from '../sessions/session';
import { addDays, daysBetween, MINUTES_PER_DAY, type ClockMinutes, type Day } from '../time/days';
import type { DayRange } from '../time/periods';
import { wallClockOf } from '../time/zones';

/** A shorter class is drawn this long, so that it can be read and tapped. */
const SHORTEST_DRAWN = 30;

/** The part of a class that is drawn in one day's column. */
export interface Piece {
  session: Session;
  day: Day;
  from: ClockMinutes;
  to: ClockMinutes;
  /** Its place among classes that overlap, from 0, and how many places there are. */
  lane: number;
  lanes: number;
}

function split(session: Session, zone: string): Piece[] {
  const start = wallClockOf(session.start, zone);
  const end = wallClockOf(session.end, zone);
  const lastMinute = daysBetween(start.day, end.day) * MINUTES_PER_DAY + end.minutes;
  const dayCount = Math.max(1, Math.ceil(lastMinute / MINUTES_PER_DAY));
  return Array.from({ length: dayCount }, (_, index) => {
    const from = Math.min(index === 0 ? start.minutes : 0, MINUTES_PER_DAY - SHORTEST_DRAWN);
    const until = Math.min(lastMinute - index * MINUTES_PER_DAY, MINUTES_PER_DAY);
    const to = Math.max(until, from + SHORTEST_DRAWN);
    return { session, day: addDays(start.day, index), from, to, lane: 0, lanes: 1 };
  });
}

/** Gives each piece the first free lane. A run of overlapping pieces shares the width equally. */
function sideBySide(pieces: Piece[]): Piece[] {
  const runs: { laneEnds: ClockMinutes[]; pieces: Piece[] }[] = [];
  for (const piece of pieces.sort((a, b) => a.from - b.from || b.to - a.to)) {
    let run = runs.at(-1);
    if (!run || run.laneEnds.every((end) => end <= piece.from)) {
      run = { laneEnds: [], pieces: [] };
      runs.push(run);
    }
    const free = run.laneEnds.findIndex((end) => end <= piece.from);
    const lane = free === -1 ? run.laneEnds.length : free;
    run.laneEnds[lane] = piece.to;
    run.pieces.push({ ...piece, lane });
  }
  return runs.flatMap((run) => run.pieces.map((each) => ({ ...each, lanes: run.laneEnds.length })));
}

/** Where classes go on a timeline, by the wall clock. One that crosses midnight is on both days. */
export function piecesIn(range: DayRange, sessions: readonly Session[], zone: string): Piece[] {
  const pieces = sessions
    .flatMap((session) => split(session, zone))
    .filter(({ day }) => day >= range.from && day <= range.to);
  return [...groupBy(pieces, ({ day }) => day).values()].flatMap(sideBySide);
}

/** `across` runs from 0 at the left of the day's column to 1 at its right. */
export function pieceAt(
  pieces: readonly Piece[],
  { day, minutes, across }: { day: Day; minutes: number; across: number },
): Piece | undefined {
  return pieces.find(
    (piece) =>
      piece.day === day &&
      piece.from <= minutes &&
      minutes < piece.to &&
      Math.floor(across * piece.lanes) === piece.lane,
  );
}
