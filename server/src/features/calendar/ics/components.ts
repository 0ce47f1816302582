import { isUtf8 } from 'node:buffer';
import { groupBy } from '@classbook/core/collections';
import { invalid, Refusal } from '@classbook/core/refusal';
import { addDays } from '@classbook/core/time/days';
import type { DayRange } from '@classbook/core/time/periods';
import type { Pace } from './pace';

/** An event's lines that matter here, unfolded. */
export interface EventSource {
  lines: string[];
  /** Characters in those lines, and in any left off for being too many. */
  size: number;
  isComplete: boolean;
}

export interface Components {
  events: EventSource[];
  /** For each zone that the file defines, the offsets that it uses now, such as "+0100". */
  zoneOffsets: Map<string, string[]>;
  /** The calendar's own zone, as Google and Apple name it. */
  zoneName: string | null;
}

export const MAX_EVENT_SIZE = 100_000;
const MAX_EVENTS = 100_000;
const WANTED_LINE =
  /^(BEGIN|END|UID|SEQUENCE|STATUS|SUMMARY|LOCATION|DTSTART|DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETTO|X-WR-TIMEZONE|X-MICROSOFT-CDO-ALLDAYEVENT)([;:].*)/gim;
const FOLD = /(?:\r{1,2}\n?|\n)[ \t]/g;

function unfoldedText(file: Buffer): string {
  const mark = file.subarray(0, 2).toString('hex');
  if (mark === 'fffe' || mark === 'feff') {
    return new TextDecoder(mark === 'fffe' ? 'utf-16le' : 'utf-16be')
      .decode(file)
      .replace(FOLD, '');
  }
  // Unfolded before decoding, since a fold may fall in the middle of a letter's bytes.
  const bytes = Buffer.from(file.toString('latin1').replace(FOLD, ''), 'latin1');
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
}

function notACalendar(file: Buffer): Refusal {
  return invalid(
    'file',
    file.toString('latin1', 0, 2) === 'PK'
      ? 'That is a .zip file. Open it, then choose the .ics file inside.'
      : 'That is not a calendar. Choose an .ics file exported from your calendar app.',
  );
}

/** Cuts a file into its events, so that each is parsed alone and a broken one spoils no other. */
export async function readComponents(file: Buffer, pace: Pace): Promise<Components> {
  const text = unfoldedText(file).replace(/[\u2028\u2029]/g, ' ');
  if (!/BEGIN:VCALENDAR/i.test(text)) throw notACalendar(file);

  const found: Components = { events: [], zoneOffsets: new Map(), zoneName: null };
  let event: EventSource | null = null;
  // The innermost component, or null once it has ended: an alarm's lines are not its event's.
  let inner: string | null = null;
  let zone = { name: '', offsets: new Map<string | null, string>() };

  let linesRead = 0;
  for (const [, written = '', rest = ''] of text.matchAll(WANTED_LINE)) {
    if (++linesRead % 500 === 0) await pace();
    const name = written.toUpperCase();
    const value = rest.slice(1).trim();
    if (name === 'BEGIN' && value.toUpperCase() === 'VEVENT') {
      [event, inner] = [{ lines: [], size: 0, isComplete: false }, null];
      if (found.events.push(event) > MAX_EVENTS) {
        throw new Refusal('tooLarge', 'too_many_events', 'This calendar has over 100,000 events.');
      }
    } else if (name === 'BEGIN') {
      inner = value.toUpperCase();
      if (inner === 'VTIMEZONE') zone = { name: '', offsets: new Map() };
    } else if (name === 'END') {
      if (event && value.toUpperCase() === 'VEVENT') [event.isComplete, event] = [true, null];
      inner = null;
    } else if (name === 'X-WR-TIMEZONE') {
      found.zoneName = value;
    } else if (name === 'TZID') {
      zone.name = value.replace(/["\\]/g, '');
    } else if (name === 'TZOFFSETTO') {
      found.zoneOffsets.set(zone.name, [...zone.offsets.set(inner, value).values()].slice(0, 2));
    } else if (event && inner === null) {
      event.size += name.length + rest.length;
      if (event.size <= MAX_EVENT_SIZE) event.lines.push(name + rest.trimEnd());
    }
  }
  return found;
}

/** Most of a long-kept calendar is single events of other years, which need not be parsed. */
export function withoutDistant(events: readonly EventSource[], range: DayRange): EventSource[] {
  const [first = '', last = ''] = [addDays(range.from, -2), addDays(range.to, 2)].map((day) =>
    day.replaceAll('-', ''),
  );
  const lineOf = ({ lines }: EventSource, name: string): string | undefined =>
    lines.find((text) => text.startsWith(name));
  const sharers = groupBy(events, (event) => lineOf(event, 'UID'));
  return events.filter((event) => {
    const day = /:(\d{8})(T\d{6}Z?)?$/.exec(lineOf(event, 'DTSTART') ?? '')?.[1];
    const standsAlone =
      sharers.get(lineOf(event, 'UID'))?.length === 1 &&
      !lineOf(event, 'RRULE') &&
      !lineOf(event, 'RDATE');
    return !day || !standsAlone || (day >= first && day <= last);
  });
}
