import { timeOffOn } from '@classbook/core/calendar/days';
import { counted } from '@classbook/core/calendar/tally';
import { groupBy } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import { weekdayOf, type Day } from '@classbook/core/time/days';
import { colourOf } from './classColour';
import type { Lens } from './lens';

export const MINI_MONTH = { width: 100, height: 92 };
const PITCH = 14;
const BAR = { x: 2, y: 88, width: 96, height: 3 };

// Each is drawn from the top left of a day's 12-point square.
const SQUARE = 'm3 0h6q3 0 3 3v6q0 3-3 3h-6q-3 0-3-3v-6q0-3 3-3z';
const FOOT = 'm0 8h12v1q0 3-3 3h-6q-3 0-3-3z';
const HEAD = 'm3 0h6q3 0 3 3v5h-12v-5q0-3 3-3z';
const SLASH = 'm3 9l6-6';
const RING = 'm3-1h6q4 0 4 4v6q0 4-4 4h-6q-4 0-4-4v-6q0-4 4-4z';

/** SVG path data. A year is 365 squares, which as views would take a second to draw. */
export interface MiniMonth {
  byColour: Map<string, string>;
  empty: string;
  off: string;
  today: string;
}

/** Each colour with its number of classes, most first. */
function sharesOf(sessions: readonly Session[], { studios }: Lens): [string, number][] {
  return [...groupBy(sessions, (session) => colourOf(session, studios))]
    .map(([colour, { length }]): [string, number] => [colour, length])
    .sort((a, b) => b[1] - a[1]);
}

/**
 * A square a day, Monday first, in the colours of its two busiest studios. The bar beneath shows
 * every studio's share of the month.
 */
export function miniMonthOf(
  days: readonly Day[],
  sessionsByDay: ReadonlyMap<Day, Session[]>,
  lens: Lens,
): MiniMonth {
  const paths: MiniMonth = { byColour: new Map(), empty: '', off: '', today: '' };
  const paint = (colour: string, path: string): unknown =>
    paths.byColour.set(colour, (paths.byColour.get(colour) ?? '') + path);

  const blanks = days[0] ? weekdayOf(days[0]) : 0;
  const month: Session[] = [];
  days.forEach((day, index) => {
    const place = index + blanks;
    const corner = `M${2 + (place % 7) * PITCH} ${2 + Math.floor(place / 7) * PITCH}`;
    const held = counted(sessionsByDay.get(day) ?? []);
    const [first, second] = sharesOf(held, lens);
    month.push(...held);
    if (first) paint(first[0], corner + (second ? HEAD : SQUARE));
    else paths.empty += corner + SQUARE;
    if (second) paint(second[0], corner + FOOT);
    if (timeOffOn(day, lens.timeOff).length > 0) paths.off += corner + SLASH;
    if (day === lens.today) paths.today = corner + RING;
  });

  let x = BAR.x;
  for (const [colour, count] of sharesOf(month, lens)) {
    const width = (BAR.width * count) / month.length;
    paint(colour, `M${x.toFixed(1)} ${BAR.y}h${width.toFixed(1)}v${BAR.height}H${x.toFixed(1)}z`);
    x += width;
  }
  return paths;
}
