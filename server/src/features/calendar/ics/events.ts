import { line } from '@classbook/core/fields';
import { DAY_MS } from '@classbook/core/time/days';
import ical from 'node-ical';
import { MAX_EVENT_SIZE, type EventSource } from './components';
import { instantOf, readDuration, readTime, Unreadable, type Local, type Written } from './times';
import type { ZoneFinder } from './zones';

/** What names an event, which can be read even when its times cannot. */
export interface Heading {
  uid: string;
  sequence: number;
  title: string;
  place: string;
  isCancelled: boolean;
}

export interface Timing {
  start: Local;
  zone: string;
  isAllDay: boolean;
  /** Null when it has no end. */
  lengthMs: number | null;
  rule: string | null;
  extraDates: Written[];
  exclusions: Written[];
}

export interface CalendarEvent extends Heading {
  /** The occurrence of a repeating event that this one stands in for. */
  replaces: Written | null;
  timing: Timing | Unreadable;
}

export interface Zones {
  find: ZoneFinder;
  /** For times that name none. */
  usual: string;
}

type Property = string | { params: Record<string, unknown>; val: string };
type Properties = (name: string) => Property[];

const tidyLine = line(Infinity);

const textOf = (property: Property | undefined): string =>
  (typeof property === 'object' ? property.val : (property ?? '')).trim();

function labelOf(property: Property | undefined): string {
  const label = tidyLine.parse(textOf(property).slice(0, 1000));
  return label.length > 120 ? `${label.slice(0, 119).replace(/[\ud800-\udbff]$/, '')}…` : label;
}

/**
 * The X- prefix makes node-ical hand each property over as written. It would otherwise read a time
 * with no zone, or an unknown one, in the server's zone, and merge events that share a UID.
 */
function parseLines(lines: readonly string[]): Properties {
  const parsed = ical.sync.parseICS(lines.map((text) => `X-${text}`).join('\n'));
  return (name) => [parsed[`x-${name}`] ?? []].flat() as unknown as Property[];
}

function timesIn(property: Property, zones: Zones): Written[] {
  const given = typeof property === 'object' ? property.params.TZID : undefined;
  let [name, list] = [given === undefined ? null : String(given), textOf(property)];
  // Outlook's zone names can hold a colon, which the parser takes for the start of the value.
  const overflow = name !== null && !/^\d{4}-?\d\d-?\d\d/.test(list) ? list.lastIndexOf(':') : -1;
  if (overflow >= 0)
    [name, list] = [`${name}:${list.slice(0, overflow)}`, list.slice(overflow + 1)];

  const zone = name === null ? null : zones.find(name);
  return list.split(',').flatMap((text) => {
    if (text.trim() === '') return [];
    const time = readTime(text, zone);
    if (name !== null && time.zone === null && !time.isDate) {
      throw new Unreadable(`Its time zone, “${name.slice(0, 60)}”, is not known.`);
    }
    return [time];
  });
}

function readTiming(get: Properties, zones: Zones): Timing {
  const times = (name: string): Written[] => get(name).flatMap((one) => timesIn(one, zones));
  const [[start, secondStart], [end]] = [times('dtstart'), times('dtend')];
  if (!start) throw new Unreadable('It has no start.');
  if (secondStart) throw new Unreadable('It has two starts.');
  const rules = new Set(get('rrule').map(textOf).filter(Boolean));
  if (rules.size > 1 || get('exrule').length > 0) {
    throw new Unreadable('It repeats in a way that cannot be imported.');
  }

  const zone = start.zone ?? zones.usual;
  const [duration] = get('duration');
  const msOf = (time: Written): number => Date.parse(instantOf(time.local, time.zone ?? zone));
  const fillsDays = end && end.local > start.local && !(start.local % DAY_MS || end.local % DAY_MS);
  const isAllDay =
    start.isDate ||
    Boolean(fillsDays) ||
    textOf(get('x-microsoft-cdo-alldayevent')[0]).toUpperCase() === 'TRUE';
  const statedMs = duration === undefined ? null : readDuration(textOf(duration));
  return {
    start: start.local,
    zone,
    isAllDay,
    lengthMs: end && !isAllDay ? msOf(end) - msOf(start) : statedMs,
    rule: [...rules][0] ?? null,
    extraDates: times('rdate'),
    exclusions: times('exdate'),
  };
}

export function readEvent({ lines, size, isComplete }: EventSource, zones: Zones): CalendarEvent {
  const get = parseLines(lines);
  const heading: Heading = {
    uid: textOf(get('uid')[0]).replace(/\s/g, ''),
    sequence: Number(textOf(get('sequence')[0])) || 0,
    title: labelOf(get('summary')[0]),
    place: labelOf(get('location')[0]),
    isCancelled: textOf(get('status')[0]).toUpperCase() === 'CANCELLED',
  };

  let replaces: Written | null = null;
  try {
    const [replaced] = get('recurrence-id');
    replaces = (replaced && timesIn(replaced, zones)[0]) || null;
    if (size > MAX_EVENT_SIZE) throw new Unreadable('It is too large.');
    if (!isComplete) throw new Unreadable('It is cut short in the file.');
    if (typeof replaced === 'object' && replaced.params.RANGE) {
      throw new Unreadable('It changes this and later occurrences, which cannot be imported.');
    }
    // node-ical passes over a malformed line, and a lost rule or exclusion must not go unnoticed.
    for (const name of ['RRULE', 'EXDATE', 'RDATE', 'RECURRENCE-ID']) {
      if (lines.filter((text) => text.startsWith(name)).length > get(name.toLowerCase()).length) {
        throw new Unreadable(`Its ${name} line is malformed.`);
      }
    }
    return { ...heading, replaces, timing: readTiming(get, zones) };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { ...heading, replaces, timing: error };
  }
}
