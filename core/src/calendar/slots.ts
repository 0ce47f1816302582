import { addDays, MINUTES_PER_DAY, type ClockMinutes } from '../time/days';
import type { WallClock } from '../time/zones';

const SLOT_MINUTES = 30;
const DRAG_STEP = 15;

/** The half hour that a tap falls in. */
export function slotAt(minutes: number): ClockMinutes {
  return Math.floor(minutes / SLOT_MINUTES) * SLOT_MINUTES;
}

/**
 * Where a dragged class starts: on the nearest quarter hour, or at its own time if it hardly moved
 * up or down, so that 09:40 dragged to another day stays 09:40.
 */
export function draggedStart(start: WallClock, by: { days: number; minutes: number }): WallClock {
  const minutes =
    Math.abs(by.minutes) < DRAG_STEP * 0.6
      ? start.minutes
      : Math.round((start.minutes + by.minutes) / DRAG_STEP) * DRAG_STEP;
  const carried = Math.floor(minutes / MINUTES_PER_DAY);
  return {
    day: addDays(start.day, by.days + carried),
    minutes: minutes - carried * MINUTES_PER_DAY,
  };
}
