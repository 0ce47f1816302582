const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(zone: string): Intl.DateTimeFormat {
  // Names are read in any case, so this keeps the map to the zones that exist.
  const key = zone.toLowerCase();
  const clock =
    clocks.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(key, clock);
  return clock;
}

/**
 * How far a zone's clocks are ahead of UTC at a moment. Throws for an unknown zone.
 *
 * Read from plain text, because Hermes on iOS has no dependable `formatToParts`, which every
 * Temporal polyfill needs. A weekday, unlike a date, is the same in any calendar a phone is set to.
 */
export function exactOffsetMs(epochMs: number, zone: string): number {
  const shown = clockOf(zone).format(epochMs);
  const weekday = WEEKDAYS.findIndex((name) => shown.includes(name));
  const [, hour, minute, second, half] = /(\d+)\D(\d\d)\D(\d\d)\s*([ap])?/i.exec(shown) ?? [];
  if (weekday < 0 || !hour) throw new RangeError(`The time “${shown}” could not be read.`);
  // An iPhone set to the 12-hour clock may overrule `hourCycle`, and some engines give 24 for 0.
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour) % 24;

  const utc = new Date(epochMs);
  const daysAhead = ((weekday - utc.getUTCDay() + 8) % 7) - 1;
  const hoursAhead = daysAhead * 24 + hours - utc.getUTCHours();
  const minutesAhead = hoursAhead * 60 + Number(minute) - utc.getUTCMinutes();
  return (minutesAhead * 60 + Number(second) - utc.getUTCSeconds()) * 1000;
}
