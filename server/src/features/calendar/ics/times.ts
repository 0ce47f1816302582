import { DAY_MS, MINUTE_MS, toInstant, type Day, type Instant } from '@classbook/core/time/days';
import { instantAt, wallClockOf } from '@classbook/core/time/zones';

/** Why one event cannot be imported. Its message is fit to show. */
export class Unreadable extends Error {}

/** A wall-clock time as milliseconds, counted as if its zone were UTC. */
export type Local = number;

/** A time as a calendar writes it. With no zone, it is in that of its event. */
export interface Written {
  local: Local;
  zone: string | null;
  isDate: boolean;
}

export function readTime(text: string, zone: string | null = null): Written {
  const parts = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d))?)?(Z)?$/i.exec(
    text.replace(/\s/g, ''),
  );
  const [, year, month, date, hour, minute = '00', second = '00', utc] = parts ?? [];
  const iso = `${year}-${month}-${date}T${hour ?? '00'}:${minute}:${second}.000Z`;
  const local = Date.parse(iso);
  // Date.parse rolls 30 February over into March.
  if (Number.isNaN(local) || toInstant(local) !== iso || iso < '1600') {
    throw new Unreadable(`“${text.slice(0, 40)}” is not a date or time.`);
  }
  return { local, zone: utc ? 'UTC' : zone, isDate: hour === undefined };
}

export function dayOfLocal(local: Local): Day {
  return toInstant(local).slice(0, 10);
}

export function midnightOf(local: Local): Local {
  return Math.floor(local / DAY_MS) * DAY_MS;
}

export function instantOf(local: Local, zone: string): Instant {
  const minutes = Math.floor((local - midnightOf(local)) / MINUTE_MS);
  return instantAt(dayOfLocal(local), minutes, zone);
}

/** What the clocks of another zone say at a time. */
export function localIn(zone: string, time: Written): Local {
  if (time.isDate || time.zone === null || time.zone === zone) return time.local;
  const { day, minutes } = wallClockOf(instantOf(time.local, time.zone), zone);
  return Date.parse(day) + minutes * MINUTE_MS + (time.local % MINUTE_MS);
}

export function readDuration(text: string): number {
  const parts = /^\+?P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i.exec(text);
  if (!parts) throw new Unreadable(`“${text.slice(0, 40)}” is not a length of time.`);
  const unitsMs = [7 * DAY_MS, DAY_MS, 60 * MINUTE_MS, MINUTE_MS, 1000];
  return unitsMs.reduce((total, unit, index) => total + unit * Number(parts[index + 1] ?? 0), 0);
}
