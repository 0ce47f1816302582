import {
  DAY_MS,
  MINUTE_MS,
  toInstant,
  utcDayAt,
  type ClockMinutes,
  type Day,
  type Instant,
} from './days';
import { exactOffsetMs } from './zoneOffset';

export interface WallClock {
  day: Day;
  minutes: ClockMinutes;
}

const WEEK_MS = 7 * DAY_MS;
const MAX_CACHED_OFFSETS = 50_000;
const weeklyOffsets = new Map<string, number>();

function offsetAtWeek(week: number, zone: string): number {
  const key = zone + week;
  let offset = weeklyOffsets.get(key);
  if (offset === undefined) {
    if (weeklyOffsets.size >= MAX_CACHED_OFFSETS) weeklyOffsets.clear();
    offset = exactOffsetMs(week * WEEK_MS, zone);
    weeklyOffsets.set(key, offset);
  }
  return offset;
}

/** The offset that holds from a day before to a day after, or null near a clock change. */
function steadyOffsetMs(epochMs: number, zone: string): number | null {
  const before = offsetAtWeek(Math.floor((epochMs - DAY_MS) / WEEK_MS), zone);
  const after = offsetAtWeek(Math.ceil((epochMs + DAY_MS) / WEEK_MS), zone);
  return before === after ? before : null;
}

/** Cheap enough to call for every class: zone rules are only consulted near a clock change. */
export function wallClockOf(instant: Instant, zone: string): WallClock {
  const epochMs = Date.parse(instant);
  const localMs = epochMs + (steadyOffsetMs(epochMs, zone) ?? exactOffsetMs(epochMs, zone));
  const sinceMidnight = localMs - Math.floor(localMs / DAY_MS) * DAY_MS;
  return { day: utcDayAt(localMs), minutes: Math.floor(sinceMidnight / MINUTE_MS) };
}

export function dayOf(instant: Instant, zone: string): Day {
  return wallClockOf(instant, zone).day;
}

/** A time that does not exist moves forward by the gap; one that occurs twice takes the first. */
export function instantAt(day: Day, minutes: ClockMinutes, zone: string): Instant {
  const localMs = Date.parse(day) + minutes * MINUTE_MS;
  const offset = steadyOffsetMs(localMs, zone);
  if (offset !== null) return toInstant(localMs - offset);
  const before = exactOffsetMs(localMs - DAY_MS, zone);
  const after = exactOffsetMs(localMs + DAY_MS, zone);
  const fits = (each: number): boolean => exactOffsetMs(localMs - each, zone) === each;
  return toInstant(localMs - ([before, after].find(fits) ?? before));
}

export function isZone(name: string): boolean {
  try {
    return /^[a-z][\w/+-]*$/i.test(name) && Number.isFinite(offsetAtWeek(0, name));
  } catch {
    return false;
  }
}
