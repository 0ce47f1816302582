import { MAX_OCCURRENCES, tooManyOccurrences } from '@classbook/core/imports/calendarImport';
import { DAY_MS, MINUTE_MS } from '@classbook/core/time/days';
import ical, { type VEvent } from 'node-ical';
import type { Pace } from './pace';
import { dayOfLocal, localIn, midnightOf, readTime, Unreadable, type Local } from './times';

/** Both ends are included. */
export interface Window {
  from: Local;
  to: Local;
}

export interface Rule {
  frequency: string;
  interval: number;
  count: number;
  until: Local;
  /** BYDAY, WKST and the like, as written. */
  parts: Map<string, string>;
}

const HOUR_MS = 60 * MINUTE_MS;
const YEAR_MS = 366 * DAY_MS;
const STEPS_MS: Record<string, number> = { SECONDLY: 1000, MINUTELY: MINUTE_MS, HOURLY: HOUR_MS };
const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const TIME_PARTS = [
  { name: 'BYHOUR', unitMs: HOUR_MS, size: 24 },
  { name: 'BYMINUTE', unitMs: MINUTE_MS, size: 60 },
  { name: 'BYSECOND', unitMs: 1000, size: 60 },
];
const DAY_PARTS = ['BYDAY', 'BYMONTH', 'BYMONTHDAY', 'BYYEARDAY', 'BYWEEKNO', 'BYSETPOS', 'WKST'];
const RULE_PART =
  /^(FREQ=(SECONDLY|MINUTELY|HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY)|(INTERVAL|COUNT)=0*[1-9]\d*|UNTIL=.+|WKST=(MO|TU|WE|TH|FR|SA|SU)|BYDAY=(([+-]?\d\d?)?(MO|TU|WE|TH|FR|SA|SU)(,|$))+|BY(MONTH|MONTHDAY|YEARDAY|WEEKNO|SETPOS|HOUR|MINUTE|SECOND)=([+-]?\d{1,3}(,|$))+|RSCALE=GREGORIAN|X-.*)$/;

const unreadableRule = (): Unreadable => new Unreadable('Its repeat rule cannot be read.');

export function readRule(text: string, zone: string): Rule {
  const written = text.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  if (text.length > 1000 || !written.every((part) => RULE_PART.test(part))) throw unreadableRule();
  const parts = new Map(written.map((part) => part.split('=') as [string, string]));
  const [frequency, untilText] = [parts.get('FREQ'), parts.get('UNTIL')];
  if (!frequency) throw unreadableRule();
  const until = untilText === undefined ? null : readTime(untilText);
  return {
    frequency,
    interval: Number(parts.get('INTERVAL') ?? 1),
    count: Number(parts.get('COUNT') ?? Infinity),
    until: until ? localIn(zone, until) + (until.isDate ? DAY_MS - 1 : 0) : Infinity,
    parts,
  };
}

/** The times of day at which a rule falls, in order. */
function timesOfDay({ parts }: Rule, start: Local): number[] {
  const own = start - midnightOf(start);
  return TIME_PARTS.reduce(
    (times, { name, unitMs, size }) => {
      const listed = parts.get(name)?.split(',').map(Number);
      const values = [...new Set(listed ?? [Math.floor(own / unitMs) % size])];
      if (values.some((value) => value < 0 || value >= size)) throw unreadableRule();
      values.sort((a, b) => a - b);
      return times.flatMap((time) => values.map((value) => time + value * unitMs));
    },
    [0],
  );
}

/** Nearly every timetable is daily or weekly, and counting days is far faster than node-ical. */
function plainDays({ frequency, interval, parts }: Rule, first: Local, window: Window): Local[] {
  const weekdayAt = (day: Local): number => (((day / DAY_MS + 3) % 7) + 7) % 7;
  const listed = parts.get('BYDAY')?.split(',');
  const weekdays = listed?.map((name) => WEEKDAYS.indexOf(name));
  const isWeekly = frequency === 'WEEKLY';
  const daysIntoWeek = (weekdayAt(first) - WEEKDAYS.indexOf(parts.get('WKST') ?? 'MO') + 7) % 7;

  const days = [];
  for (let day = window.from; day <= window.to; day += DAY_MS) {
    const elapsed = (day - first) / DAY_MS;
    const period = isWeekly ? Math.floor((elapsed + daysIntoWeek) / 7) : elapsed;
    const isOnDay = weekdays?.includes(weekdayAt(day)) ?? (!isWeekly || elapsed % 7 === 0);
    if (isOnDay && period % interval === 0) days.push(day);
  }
  return days;
}

/** The days in a window on which a rule falls, were it endless. */
export function libraryDays(rule: Rule, first: Local, window: Window): Local[] {
  const text = [
    `FREQ=${rule.frequency};INTERVAL=${rule.interval}`,
    ...[...rule.parts].filter(([name]) => DAY_PARTS.includes(name)).map((part) => part.join('=')),
  ].join(';');
  const start = `${dayOfLocal(first).replaceAll('-', '')}T000000Z`;
  try {
    const source = `BEGIN:VEVENT\nUID:rule\nDTSTART:${start}\nRRULE:${text}\nEND:VEVENT`;
    const { rrule } = ical.sync.parseICS(source).rule as VEvent;
    return rrule?.between(new Date(window.from), new Date(window.to), true).map(Number) ?? [];
  } catch {
    throw unreadableRule();
  }
}

function isPlain({ frequency, parts }: Rule): boolean {
  const others = DAY_PARTS.filter((name) => parts.has(name) && !['BYDAY', 'WKST'].includes(name));
  const hasOrdinal = /\d/.test(parts.get('BYDAY') ?? '');
  return ['DAILY', 'WEEKLY'].includes(frequency) && others.length === 0 && !hasOrdinal;
}

function steppedStarts(rule: Rule, start: Local, stepMs: number, window: Window): Local[] {
  const firstStep = Math.max(0, Math.ceil((window.from - start) / stepMs));
  const lastStep = Math.min(rule.count - 1, Math.floor((window.to - start) / stepMs));
  const length = Math.max(0, lastStep - firstStep + 1);
  const isFiltered = [...rule.parts.keys()].some((name) => name.startsWith('BY'));
  if (length > MAX_OCCURRENCES) throw tooManyOccurrences();
  if (isFiltered && length > 0) throw unreadableRule();
  return Array.from({ length }, (_, index) => start + (firstStep + index) * stepMs);
}

/**
 * When a rule falls within a window. Days are worked out a year at a time and times of day are added
 * here, because node-ical builds every second of a dense rule before it applies any limit.
 */
export async function startsUnder(
  rule: Rule,
  start: Local,
  wanted: Window,
  pace: Pace,
): Promise<Local[]> {
  const window = { from: wanted.from, to: Math.min(wanted.to, rule.until) };
  if (window.to < Math.max(window.from, start)) return [];
  const stepMs = STEPS_MS[rule.frequency];
  if (stepMs) return steppedStarts(rule, start, stepMs * rule.interval, window);

  const first = midnightOf(start);
  const times = timesOfDay(rule, start);
  if (times.length > 1 && rule.parts.has('BYSETPOS')) throw unreadableRule();
  const daysOf = isPlain(rule) ? plainDays : libraryDays;
  const starts: Local[] = [];
  let left = rule.count;
  // Only a count depends on what came before the window.
  let from = left === Infinity ? Math.max(first, midnightOf(window.from)) : first;
  for (; from <= window.to && left > 0; from += YEAR_MS) {
    for (const day of daysOf(rule, first, { from, to: Math.min(from + YEAR_MS - 1, window.to) })) {
      const due = day === first ? times.filter((time) => day + time >= start) : times;
      if (day + DAY_MS > window.from) {
        const counted = due.slice(0, Math.max(0, left)).map((time) => day + time);
        for (const at of counted) if (at >= window.from && at <= window.to) starts.push(at);
        if (starts.length > MAX_OCCURRENCES) throw tooManyOccurrences();
      }
      left -= due.length;
    }
    await pace();
  }
  return starts;
}
